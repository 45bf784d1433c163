import type { Task } from '@/store';
import { logger } from '@/utils/logger';

import { refreshSession } from './account/session';
import { checkAlerts } from './alerts/checkAlerts';
import { refreshNotificationPermission } from './alerts/permission';
import { registerPushToken } from './alerts/registerPushToken';
import { startBackupSync, syncBackup } from './backup/upload';
import { syncInverters } from './inverter/syncInverters';
import { refreshEntitlement } from './subscription';
import { syncExpectations } from './syncExpectations';
import { updateClock } from './updateClock';

/** Brings everything up to date. Idempotent, and never rejects. */
export const refreshAll =
  ({ isForced } = { isForced: false }): Task =>
  async (dispatch, _getState, { services, flushState }) => {
    dispatch(updateClock());
    const inverterSync = dispatch(syncInverters());
    // A background run is short, and only the inverters cannot be read later.
    if (!services.isInForeground()) {
      await inverterSync;
    }
    // Not awaited: iOS withholds the token for as long as APNs is unreachable.
    void dispatch(registerPushToken());
    const steps: Record<string, Task> = {
      permission: refreshNotificationPermission(),
      entitlement: refreshEntitlement(),
      expectations: syncExpectations({ isForced }),
      inverters: () => inverterSync,
      alerts: checkAlerts(),
      session: refreshSession(),
      flush: flushState,
      // The owner waits for a forced refresh, and an upload can take minutes.
      backup:
        isForced && services.isInForeground()
          ? startBackupSync()
          : syncBackup(),
    };
    for (const [name, step] of Object.entries(steps)) {
      await dispatch(step).catch((error: unknown) =>
        logger.warn(`refresh step "${name}" failed`, error),
      );
    }
  };
