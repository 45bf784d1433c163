import { expect, jest, test } from '@jest/globals';
import type { Notification } from 'expo-notifications';
import {
  BackgroundNotificationTaskResult,
  registerTaskAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { TaskManagerTaskBody } from 'expo-task-manager';
import { defineTask } from 'expo-task-manager';

import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { getRuntime } from '@/runtime';
import { systemSaved } from '@/slices/systems';

import { registerNotificationHandlers } from './notificationHandlers';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOW_MS = Date.parse('2026-05-10T10:00Z');

const registerHandlers = () => {
  const services = createFakeServices({ now: () => NOW_MS });
  registerNotificationHandlers(services);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return {
    services,
    taskName,
    wakeUp: () => executeTask({} as TaskManagerTaskBody),
  };
};

test('the defined task is registered for pushes', () => {
  const { taskName } = registerHandlers();

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName);
});

test('each wake-up fetches the weather, however fresh the cache is', async () => {
  const { services, wakeUp } = registerHandlers();
  (await getRuntime(services)).store.dispatch(systemSaved(buildSystem()));
  await wakeUp();
  const getDays = jest.spyOn(services.backend.expectation, 'getDays');

  expect(await wakeUp()).toBe(BackgroundNotificationTaskResult.NewData);
  expect(getDays).toHaveBeenCalled();
});

test('a wake-up fails while the keystore is locked', async () => {
  const { services, wakeUp } = registerHandlers();
  services.storage.open = () => Promise.reject(new Error('keystore is locked'));

  expect(await wakeUp()).toBe(BackgroundNotificationTaskResult.Failed);
});

test.each([
  { title: 'House: Back to normal', isShown: true },
  { title: null, isShown: false },
])(
  'in the foreground, title $title shows a banner: $isShown',
  async ({ title, isShown }) => {
    registerHandlers();
    const [handler] = jest.mocked(setNotificationHandler).mock.lastCall!;
    const behavior = await handler!.handleNotification({
      request: { content: { title } },
    } as Notification);

    expect(behavior.shouldShowBanner).toBe(isShown);
  },
);
