import { Linking, Platform } from 'react-native';

import { PermissionStatus } from 'expo';
import Constants from 'expo-constants';
import type {
  NotificationPermissionsStatus,
  NotificationResponse,
  NotificationTriggerInput,
} from 'expo-notifications';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/translations/i18n';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '@/types/notifications';
import { notificationTargetSchema } from '@/types/notifications';

type ChannelId = 'alerts' | 'reminders';

/** Early, because a meter reading counts from the start of its date. */
const REMINDER_TIME = { day: 1, hour: 8, minute: 0 };

/** Creates or renames an Android channel, which the owner may have blocked. */
const prepareChannel = async (
  channelId: ChannelId,
): Promise<'enabled' | 'blocked'> => {
  if (Platform.OS !== 'android') {
    return 'enabled';
  }
  const channel = await setNotificationChannelAsync(channelId, {
    name: i18n.t(`alerts.channels.${channelId}`),
    importance:
      channelId === 'alerts'
        ? AndroidImportance.HIGH
        : AndroidImportance.DEFAULT,
  });
  return channel?.importance === AndroidImportance.NONE ? 'blocked' : 'enabled';
};

/** Android reports "denied" before the first prompt, so `canAskAgain` decides. */
const toPermission = ({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission => {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
};

const getPermission = async (): Promise<NotificationPermission> =>
  (await prepareChannel('alerts')) === 'blocked'
    ? 'denied'
    : toPermission(await getPermissionsAsync());

const scheduleNotification = async (
  { id, title, body, target }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> => {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger,
  });
};

export const deviceNotifier: Notifier = {
  getPermission,

  requestPermission: async () => {
    // Android 13 shows no prompt until a channel exists.
    await prepareChannel('alerts');
    await requestPermissionsAsync();
    return getPermission();
  },

  openSettings: () => Linking.openSettings(),

  postNotification: async notification => {
    // The system drops a notification without an error if it is not allowed.
    const permission = await getPermission();
    if (permission !== 'granted') {
      throw new Error(`notification permission is "${permission}"`);
    }
    await scheduleNotification(notification, { channelId: 'alerts' });
  },

  scheduleMonthlyReminder: async notification => {
    await prepareChannel('reminders');
    // Scheduling again would skip a reminder that Android is still deferring.
    const isScheduled = (await getAllScheduledNotificationsAsync()).some(
      ({ identifier, content }) =>
        identifier === notification.id && content.body === notification.body,
    );
    if (!isScheduled) {
      await scheduleNotification(notification, {
        type: SchedulableTriggerInputTypes.MONTHLY,
        channelId: 'reminders',
        ...REMINDER_TIME,
      });
    }
  },

  cancelReminder: id => cancelScheduledNotificationAsync(id),

  getPushToken: async () => {
    const hasExpoProject = Constants.expoConfig?.extra?.eas !== undefined;
    return hasExpoProject ? (await getExpoPushTokenAsync()).data : null;
  },

  subscribeToTaps: listener => {
    const handleResponse = ({ notification }: NotificationResponse): void => {
      clearLastNotificationResponse();
      const target = notificationTargetSchema.safeParse(
        notification.request.content.data,
      );
      if (target.success) {
        listener(target.data);
      }
    };
    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
