import { handleWakeUp } from '@/tasks/alerts/handleWakeUp';
import type { AppServices } from '@/types/services';
import { logger } from '@/utils/logger';

import { API_URL } from '../apiUrl';
import { getDevSettings } from '../devSettings';
import { getNotificationCenter } from './notificationCenter';

const POLL_INTERVAL_MS = 1000;

const receiveWakeUps = async (services: AppServices): Promise<void> => {
  const { pushToken } = getNotificationCenter();
  if (pushToken === null || getDevSettings().isOffline || !navigator.onLine) {
    return;
  }
  const response = await fetch(
    `${API_URL}/dev/push/messages?token=${encodeURIComponent(pushToken)}`,
  );
  const messages = (await response.json()) as unknown[];
  if (messages.length > 0) {
    await handleWakeUp(services);
  }
};

/** A browser gets no push, so it collects its wake-ups from the push stand-in. */
export const pollWakeUps = (services: AppServices): void => {
  setInterval(() => {
    receiveWakeUps(services).catch((error: unknown) =>
      logger.warn('could not collect wake-ups', error),
    );
  }, POLL_INTERVAL_MS);
};
