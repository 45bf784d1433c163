import { Platform } from 'react-native';

import { beforeEach, expect, jest, test } from '@jest/globals';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

import type { LocalNotification } from '@/types/notifications';

import { deviceNotifier } from './deviceNotifier';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const library = jest.mocked(Notifications);

const NOTIFICATION: LocalNotification = {
  id: 'outage:opened',
  title: 'Title',
  body: 'Body',
  target: { type: 'alert', systemId: 'house', alertId: 'outage' },
};

const setPermission = (status: string, canAskAgain: boolean) =>
  library.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus);

const buildResponse = (data: object) =>
  ({
    notification: { request: { content: { data } } },
  }) as Notifications.NotificationResponse;

beforeEach(() => {
  jest.resetAllMocks();
  setPermission('granted', true);
});

test.each<[string, boolean, string]>([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])(
  'status %s with canAskAgain %s is %s',
  async (status, canAskAgain, expected) => {
    setPermission(status, canAskAgain);

    expect(await deviceNotifier.getPermission()).toBe(expected);
  },
);

test('a blocked channel is a refusal on Android only', async () => {
  library.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel);

  expect(await deviceNotifier.getPermission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
});

test('a notification is posted under its id, with its target', async () => {
  await deviceNotifier.postNotification(NOTIFICATION);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'outage:opened',
    content: {
      title: 'Title',
      body: 'Body',
      data: NOTIFICATION.target,
      sound: true,
    },
    trigger: { channelId: 'alerts' },
  });
});

test('posting without permission rejects', async () => {
  setPermission('denied', false);

  await expect(deviceNotifier.postNotification(NOTIFICATION)).rejects.toThrow(
    '"denied"',
  );
});

test('a reminder repeats on the first of the month', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  await deviceNotifier.scheduleMonthlyReminder(NOTIFICATION);

  expect(
    library.scheduleNotificationAsync.mock.lastCall?.[0].trigger,
  ).toMatchObject({ type: 'monthly', day: 1 });
});

test('a scheduled reminder is not scheduled again', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    {
      identifier: NOTIFICATION.id,
      content: { body: 'Body' },
    } as Notifications.NotificationRequest,
  ]);
  await deviceNotifier.scheduleMonthlyReminder(NOTIFICATION);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a build without an Expo project has no push token', async () => {
  Constants.expoConfig!.extra = {};

  expect(await deviceNotifier.getPushToken()).toBeNull();
});

test('a build with an Expo project returns its push token', async () => {
  Constants.expoConfig!.extra = { eas: { projectId: 'project' } };
  library.getExpoPushTokenAsync.mockResolvedValue({
    type: 'expo',
    data: 'ExponentPushToken[a]',
  });

  expect(await deviceNotifier.getPushToken()).toBe('ExponentPushToken[a]');
});

test('the tap that launched the app is reported and cleared', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(
    buildResponse(NOTIFICATION.target),
  );
  deviceNotifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(NOTIFICATION.target);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('later taps are reported if their target is valid', () => {
  const listener = jest.fn();
  deviceNotifier.subscribeToTaps(listener);
  const [emitResponse] =
    library.addNotificationResponseReceivedListener.mock.lastCall!;
  emitResponse(buildResponse({ type: 'unknown' }));
  emitResponse(buildResponse(NOTIFICATION.target));

  expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
});
