import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '@/types/notifications';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** Every post in order, including those that replace an earlier one. */
  posted: LocalNotification[];
  remindersById: Map<string, LocalNotification>;
}

export const FAKE_PUSH_TOKEN = 'ExponentPushToken[fake]';

export const createFakeNotifier = (): FakeNotifier => {
  const notifier: FakeNotifier = {
    permission: 'granted',
    posted: [],
    remindersById: new Map(),
    getPermission: () => Promise.resolve(notifier.permission),
    requestPermission: () => Promise.resolve(notifier.permission),
    openSettings: () => Promise.resolve(),
    postNotification: notification => {
      notifier.posted.push(notification);
      return Promise.resolve();
    },
    scheduleMonthlyReminder: notification => {
      notifier.remindersById.set(notification.id, notification);
      return Promise.resolve();
    },
    cancelReminder: id => {
      notifier.remindersById.delete(id);
      return Promise.resolve();
    },
    getPushToken: () => Promise.resolve(FAKE_PUSH_TOKEN),
    subscribeToTaps: () => () => undefined,
  };
  return notifier;
};
