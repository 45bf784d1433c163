import { expect, test } from 'vitest';

import {
  buildTwoStringSystem,
  startAlertApp,
} from '@sonnensoll/test/support/alertApp';

import { DEFAULT_PREFERENCES, preferencesChanged } from '@/slices/preferences';
import { systemSaved } from '@/slices/systems';

import { requestNotificationPermission } from './permission';
import { syncMeterReminder } from './syncMeterReminder';

const startWithReminder = async () => {
  const app = await startAlertApp();
  app.setTier('none');
  app.store.dispatch(
    preferencesChanged({
      notifications: {
        ...DEFAULT_PREFERENCES.notifications,
        meterReminder: true,
      },
    }),
  );
  await app.store.dispatch(requestNotificationPermission());
  await app.store.dispatch(syncMeterReminder());
  return app;
};

test('the reminder needs no subscription', async () => {
  const { notifier } = await startWithReminder();

  expect(notifier.remindersById.size).toBe(1);
});

test('the reminder is cancelled once no system has manual entry', async () => {
  const { notifier, store } = await startWithReminder();
  store.dispatch(systemSaved(buildTwoStringSystem()));
  await store.dispatch(syncMeterReminder());

  expect(notifier.remindersById.size).toBe(0);
});
