import { z } from 'zod';

import type { IsoDate } from '../calendar';
import { countDaysBetween } from '../calendar';
import type { Alert } from './alert';
import { SAMPLE_WINDOW_DAY_COUNT } from './inputs';

const REMINDER_DELAY_DAYS = 7;

export type NotificationStage = 'opened' | 'reminder' | 'closed';

/** Maps a notification's id to the local date on which it was posted. */
export const notificationLogSchema = z.record(z.string(), z.iso.date());

export type NotificationLog = z.infer<typeof notificationLogSchema>;

export interface PlannedNotification {
  /**
   * Pass it to the OS as the identifier: a check that is killed between posting
   * and logging then replaces its notification instead of adding one.
   */
  id: string;
  stage: NotificationStage;
  alert: Alert;
}

export const getNotificationId = (
  alertId: string,
  stage: NotificationStage,
): string => `${alertId}:${stage}`;

const findDueStage = (
  alert: Alert,
  log: NotificationLog,
  today: IsoDate,
): NotificationStage | undefined => {
  const notifiedDate = log[getNotificationId(alert.id, 'opened')];
  if (notifiedDate === undefined) {
    return alert.status === 'open' ? 'opened' : undefined;
  }
  if (alert.status === 'open') {
    const isDue = countDaysBetween(notifiedDate, today) >= REMINDER_DELAY_DAYS;
    return isDue ? 'reminder' : undefined;
  }
  return alert.status === 'closed' ? 'closed' : undefined;
};

/** Notifications that were switched off for months must not deliver stale alerts. */
const hasRecentData = (alert: Alert, today: IsoDate): boolean =>
  countDaysBetween(alert.days.at(-1)?.date ?? alert.endDate, today) <
  SAMPLE_WINDOW_DAY_COUNT;

/**
 * Returns the notifications that are due, at most one per alert. Store `alerts`
 * first, then post each notification, then add it to `log`.
 */
export const planNotifications = (
  alerts: readonly Alert[],
  log: NotificationLog,
  today: IsoDate,
): PlannedNotification[] =>
  alerts
    .filter(alert => hasRecentData(alert, today))
    .flatMap(alert => {
      const stage = findDueStage(alert, log, today);
      return stage
        ? [{ id: getNotificationId(alert.id, stage), stage, alert }]
        : [];
    })
    .filter(({ id }) => log[id] === undefined);
