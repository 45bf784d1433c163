import type { Task } from '@/store';
import { logger } from '@/utils/logger';

import { refreshSession } from './account/session';
import { syncBackup } from './backup/upload';
import { refreshEntitlement } from './subscription';
import { syncExpectations } from './syncExpectations';
import { updateClock } from './updateClock';

/** Brings everything up to date. Idempotent, and never rejects. */
export const refreshAll =
  ({ isForced } = { isForced: false }): Task =>
  async (dispatch, _getState, { flushState }) => {
    dispatch(updateClock());
    const steps: Record<string, Task> = {
      entitlement: refreshEntitlement(),
      expectations: syncExpectations({ isForced }),
      session: refreshSession(),
      flush: flushState,
      backup: syncBackup(),
    };
    for (const [name, step] of Object.entries(steps)) {
      await dispatch(step).catch((error: unknown) =>
        logger.warn(`refresh step "${name}" failed`, error),
      );
    }
  };
