import {
  BackgroundNotificationTaskResult,
  registerTaskAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { handleWakeUp } from '@/tasks/alerts/handleWakeUp';
import type { AppServices } from '@/types/services';
import { logger } from '@/utils/logger';

const TASK_NAME = 'wake-up';

/** Call it at module level: a wake-up push mounts no component. */
export const registerNotificationHandlers = (services: AppServices): void => {
  defineTask(TASK_NAME, async () =>
    (await handleWakeUp(services))
      ? BackgroundNotificationTaskResult.NewData
      : BackgroundNotificationTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME).catch((error: unknown) =>
    logger.warn('could not register the wake-up task', error),
  );

  // Without a handler, nothing is shown while the app is in the foreground.
  setNotificationHandler({
    handleNotification: ({ request }) => {
      const hasContent = Boolean(request.content.title);
      return Promise.resolve({
        shouldShowBanner: hasContent,
        shouldShowList: hasContent,
        // Android shows no banner for a silent notification.
        shouldPlaySound: hasContent,
        shouldSetBadge: false,
      });
    },
  });
};
