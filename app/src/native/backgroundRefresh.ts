import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getRuntime } from '@/runtime';
import { refreshInBackground } from '@/tasks/alerts/refreshInBackground';
import type { AppServices } from '@/types/services';
import { logger } from '@/utils/logger';

const TASK_NAME = 'refresh';
/** The shortest that Android allows. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module level: a background launch mounts no component. */
export const registerBackgroundRefresh = (services: AppServices): void => {
  defineTask(TASK_NAME, async () => {
    try {
      const { store } = await getRuntime(services);
      await store.dispatch(refreshInBackground());
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.error('background refresh failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    (error: unknown) =>
      logger.warn('could not register the background refresh', error),
  );
};
