import { expect, jest, test } from '@jest/globals';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import type { TaskManagerTaskBody } from 'expo-task-manager';
import { defineTask } from 'expo-task-manager';

import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { getRuntime } from '@/runtime';
import { systemSaved } from '@/slices/systems';

import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}));

const NOW_MS = Date.parse('2026-05-10T10:00Z');

const registerTask = () => {
  const services = createFakeServices({ now: () => NOW_MS });
  registerBackgroundRefresh(services);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  const runTask = () => executeTask({} as TaskManagerTaskBody);
  return { services, taskName, runTask };
};

test('the defined task is registered with an interval in minutes', () => {
  const { taskName } = registerTask();

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, {
    minimumInterval: 15,
  });
});

test('the task refreshes without any component', async () => {
  const { services, runTask } = registerTask();
  const { store } = await getRuntime(services);
  store.dispatch(systemSaved(buildSystem()));

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(store.getState().expectationCache.updatedAtMs).toBe(NOW_MS);
});

test('the task reports a failure while the store cannot be opened', async () => {
  const { services, runTask } = registerTask();
  services.storage.open = () => Promise.reject(new Error('keystore is locked'));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
