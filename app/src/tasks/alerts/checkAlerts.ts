import { isFeatureUnlocked } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';

import { selectSystems, selectTier } from '@/selectors/state';
import { alertCheckChanged } from '@/slices/alertCheck';
import type { Task } from '@/store';
import { updateClock } from '@/tasks/updateClock';
import { logger } from '@/utils/logger';

import { refreshNotificationPermission } from './permission';
import { postDueNotifications } from './postDueNotifications';
import { updateAlerts } from './updateAlerts';

/** Resolves to whether the check succeeded. */
const checkSystem =
  (system: PvSystem): Task<Promise<boolean>> =>
  async (dispatch, getState) => {
    try {
      dispatch(updateAlerts(system));
      if (getState().alertCheck.permission === 'granted') {
        await dispatch(postDueNotifications(system));
      }
      return true;
    } catch (error) {
      logger.error('alert check failed', error);
      return false;
    }
  };

/** Derives the alerts from stored data and posts what is due. Idempotent, and never rejects. */
export const checkAlerts =
  (): Task =>
  (dispatch, getState, { services, runExclusive }) =>
    runExclusive('alerts', async () => {
      await dispatch(refreshNotificationPermission());
      dispatch(updateClock());
      if (!isFeatureUnlocked('outageAlerts', selectTier(getState()))) {
        return;
      }
      const results = await Promise.all(
        selectSystems(getState()).map(system => dispatch(checkSystem(system))),
      );
      if (results.every(Boolean)) {
        dispatch(alertCheckChanged({ checkedAtMs: services.clock.now() }));
      }
    });
