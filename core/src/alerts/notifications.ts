import { z } from 'zod';

import type { IsoDate } from '../calendar';
import { countDaysBetween } from '../calendar';
import type { Alert } from './alert';
import {
  getAlertIdPrefix,
  hasCountedDayAfter,
  hasCountedDayDuring,
} from './alert';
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

const getNotificationId = (alertId: string, stage: NotificationStage): string =>
  `${alertId}:${stage}`;

export const isNotified = ({ id }: Alert, log: NotificationLog): boolean =>
  log[getNotificationId(id, 'opened')] !== undefined;

const findLifeCycleStage = (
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

/** A dead inverter opens `noContact`, and `underperform` once it answers again. */
const isSameOutage = (contactAlert: Alert, yieldAlert: Alert): boolean =>
  contactAlert.type === 'noContact' &&
  yieldAlert.type === 'underperform' &&
  hasCountedDayDuring(yieldAlert, contactAlert);

/** Reads only `log`, because the `underperform` alert may since be withdrawn or muted. */
const isRecoveryNotified = (
  { id, systemId, endDate }: Alert,
  log: NotificationLog,
): boolean =>
  log[getNotificationId(id, 'closed')] !== undefined ||
  Object.entries(log).some(
    ([loggedId, date]) =>
      date >= endDate &&
      loggedId.startsWith(getAlertIdPrefix(systemId, 'underperform')) &&
      loggedId.endsWith(':closed'),
  );

const findDueStage = (
  alert: Alert,
  alerts: readonly Alert[],
  log: NotificationLog,
  today: IsoDate,
): NotificationStage | undefined => {
  // `underperform` reports the end of a shared outage, since it has the loss.
  if (
    alert.type === 'noContact' &&
    alert.status === 'closed' &&
    (alerts.some(other => isSameOutage(alert, other)) ||
      isRecoveryNotified(alert, log))
  ) {
    return undefined;
  }
  const contactAlert = alerts.find(
    other => isSameOutage(other, alert) && isNotified(other, log),
  );
  if (!contactAlert || isNotified(alert, log)) {
    return findLifeCycleStage(alert, log, today);
  }
  if (alert.status === 'closed') {
    return isRecoveryNotified(contactAlert, log) ? undefined : 'closed';
  }
  return hasCountedDayAfter(alert, contactAlert.endDate) ? 'opened' : undefined;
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
      const stage = findDueStage(alert, alerts, log, today);
      return stage
        ? [{ id: getNotificationId(alert.id, stage), stage, alert }]
        : [];
    })
    .filter(({ id }) => log[id] === undefined);
