import { alertCheckChanged } from '@/slices/alertCheck';
import type { Task } from '@/store';
import { logger } from '@/utils/logger';

/** Never rejects. A permission that cannot be read is stored as unknown. */
export const refreshNotificationPermission =
  (): Task =>
  async (dispatch, _getState, { services }) => {
    const permission = await services.notifier
      .getPermission()
      .catch((error: unknown) => {
        logger.warn('could not read the notification permission', error);
        return null;
      });
    dispatch(alertCheckChanged({ permission }));
  };

/** Call it only in response to a tap. Never rejects. */
export const requestNotificationPermission =
  (): Task =>
  async (dispatch, _getState, { services }) => {
    try {
      const permission = await services.notifier.requestPermission();
      dispatch(alertCheckChanged({ permission }));
    } catch (error) {
      logger.warn('could not request the notification permission', error);
    }
  };
