import { createMMKV } from 'react-native-mmkv';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '@/types/notifications';

/** What a phone's operating system keeps about the app's notifications. */
interface NotificationCenter {
  permission: NotificationPermission;
  pushToken: string | null;
  posted: LocalNotification[];
  reminders: LocalNotification[];
  /** A tap that the app has not received yet. */
  tappedTarget: NotificationTarget | null;
}

const STATE_KEY = 'state';
const storage = createMMKV({ id: 'sonnensoll-notifications' });

let state: NotificationCenter = {
  permission: 'undetermined',
  pushToken: null,
  posted: [],
  reminders: [],
  tappedTarget: null,
  ...(JSON.parse(
    storage.getString(STATE_KEY) ?? '{}',
  ) as Partial<NotificationCenter>),
};

export const getNotificationCenter = (): NotificationCenter => state;

export const updateNotificationCenter = (
  changes: Partial<NotificationCenter>,
): void => {
  state = { ...state, ...changes };
  storage.set(STATE_KEY, JSON.stringify(state));
};

export const subscribeToNotificationCenter = (
  listener: () => void,
): (() => void) => storage.addOnValueChangedListener(listener).remove;

export const omitNotification = (
  notifications: LocalNotification[],
  id: string,
): LocalNotification[] =>
  notifications.filter(notification => notification.id !== id);
