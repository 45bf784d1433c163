import { z } from 'zod';

import { ALERT_TYPES } from '@sonnensoll/core/alerts';

export const NOTIFICATION_KINDS = [...ALERT_TYPES, 'meterReminder'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `undetermined`: the app may ask. `denied`: only the system's settings can allow it. */
export const notificationPermissionSchema = z.enum([
  'granted',
  'undetermined',
  'denied',
]);

export type NotificationPermission = z.infer<
  typeof notificationPermissionSchema
>;

export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('alert'),
    systemId: z.string(),
    alertId: z.string(),
  }),
  z.object({ type: z.literal('meterEntry') }),
]);

/** What a tap on the notification opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows that. */
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Rejects if the system does not accept the notification. */
  postNotification: (notification: LocalNotification) => Promise<void>;
  /** Repeats on the morning of each month's first day. Idempotent. */
  scheduleMonthlyReminder: (notification: LocalNotification) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Resolves to null in a build without an Expo project id. */
  getPushToken: () => Promise<string | null>;
  /** Also reports the tap that launched the app, once. Returns the unsubscriber. */
  subscribeToTaps: (
    listener: (target: NotificationTarget) => void,
  ) => () => void;
}
