import { expect, test, vi } from 'vitest';

import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import type { AlertApp } from '@sonnensoll/test/support/alertApp';
import {
  getDate,
  getNoonMs,
  startAlertApp,
} from '@sonnensoll/test/support/alertApp';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { collectReportData } from '@/report/collectReportData';
import { getSlowDecline } from '@/selectors/activeAlerts';
import { getSystemHistory } from '@/selectors/systemHistory';
import { backupChanged } from '@/slices/backup';
import { DEFAULT_PREFERENCES, preferencesChanged } from '@/slices/preferences';
import { createBackupBlob } from '@/tasks/backup/createBackupBlob';
import { getOrCreateRecoveryCode } from '@/tasks/backup/recoveryCode';
import { openBackup, restoreBackup } from '@/tasks/backup/restore';
import { refreshAll } from '@/tasks/refreshAll';

import { setExcuseReason } from './setExcuseReason';

const OPENED = 'House: Yield clearly too low';
const REMINDER = 'House: Alert still open';
const CLOSED = 'House: Back to normal';
const OUTAGE_RANGE = { from: getDate(0), to: getDate(2) };

const startWithOutage = async () => {
  const app = await startAlertApp();
  app.storeRatios(0, [0.5, 0.5, 0.5]);
  return app;
};

test('an outage is notified when it opens, after 7 days, and when it closes', async () => {
  const app = await startAlertApp();
  const ratios = [...Array<number>(12).fill(0.5), 1, 1, 1];
  for (const [dayIndex, ratio] of ratios.entries()) {
    app.storeRatios(dayIndex, [ratio]);
    await app.checkOnDay(dayIndex + 1);
  }

  expect(app.listTitles()).toEqual([OPENED, REMINDER, CLOSED]);
});

test('the loss is valued at the price of each day', async () => {
  const app = await startWithOutage();
  const electricity = {
    initialEurPerKwh: 0.3,
    changes: [{ fromDate: getDate(2), eurPerKwh: 0.5 }],
  };
  app.store.dispatch(
    preferencesChanged({
      tariffs: { ...DEFAULT_PREFERENCES.tariffs, electricity },
    }),
  );
  await app.checkOnDay(3);

  expect(app.notifier.posted[0]?.body).toContain('36\u00a0kWh (€13.20)');
});

test('concurrent checks post once', async () => {
  const app = await startWithOutage();
  await Promise.all([app.checkOnDay(3), app.checkOnDay(3)]);

  expect(app.listTitles()).toEqual([OPENED]);
});

test('an outage that has already ended is stored without a notification', async () => {
  const app = await startWithOutage();
  app.storeRatios(3, [1, 1]);
  await app.checkOnDay(5);

  expect(app.listAlerts()).toMatchObject([{ status: 'closed' }]);
  expect(app.listTitles()).toEqual([]);
});

test('a clock that is set back into a past outage notifies nothing', async () => {
  const app = await startWithOutage();
  app.storeRatios(3, [1, 1]);
  await app.checkOnDay(5);

  await app.checkOnDay(3);
  await app.checkOnDay(6);

  expect(app.listTitles()).toEqual([]);
});

test('a clock that is set back and corrected does not repeat a notification', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(3);

  await app.checkOnDay(-30);
  await app.checkOnDay(4);

  expect(app.listAlerts()).toMatchObject([{ status: 'open' }]);
  expect(app.listTitles()).toEqual([OPENED]);
});

test('an old alert survives a clock that is set back to before it', async () => {
  const app = await startWithOutage();
  app.storeRatios(3, [1, 1]);
  await app.checkOnDay(5);

  await app.checkOnDay(-30);
  await app.checkOnDay(400);

  expect(app.listAlerts()).toMatchObject([{ status: 'closed' }]);
});

test('an open alert whose data ends months ago is not notified', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(90);

  expect(app.listAlerts()).toMatchObject([{ status: 'open' }]);
  expect(app.listTitles()).toEqual([]);
});

test('an alert whose start moves into the next year stays one alert', async () => {
  const app = await startAlertApp();
  app.storeRatios(2, [0.5, 0.5, 0.5, 0.5]);
  await app.checkOnDay(6);
  app.storeRatios(2, [1]);
  await app.checkOnDay(6);

  expect(app.listAlerts()).toMatchObject([{ startDate: '2026-01-01' }]);
  expect(app.listTitles()).toEqual([OPENED]);
});

test('a check killed at any write neither loses nor doubles the notification', async () => {
  const app = await startWithOutage();
  const killPoints: { entries: Map<string, string>; postedIds: string[] }[] =
    [];
  const recordKillPoint = () =>
    killPoints.push({
      entries: new Map(app.keyValueStore.entries),
      postedIds: app.notifier.posted.map(({ id }) => id),
    });
  const { set } = app.keyValueStore;
  app.keyValueStore.set = (key, value) => {
    recordKillPoint();
    set(key, value);
    recordKillPoint();
  };
  await app.checkOnDay(3);
  await app.flushState();

  expect(killPoints.length).toBeGreaterThan(4);
  for (const { entries, postedIds } of killPoints) {
    const restarted = await startAlertApp({
      keyValueStore: createMemoryStore(entries),
    });
    await restarted.checkOnDay(3);
    const visibleIds = new Set([
      ...postedIds,
      ...restarted.notifier.posted.map(({ id }) => id),
    ]);
    expect(visibleIds.size).toBe(1);
  }
});

test('a notification that could not be posted is posted by the next check', async () => {
  const app = await startWithOutage();
  vi.spyOn(app.notifier, 'postNotification').mockRejectedValueOnce(
    new Error('refused'),
  );
  await app.checkOnDay(3);
  await app.checkOnDay(3);

  expect(app.listTitles()).toEqual([OPENED]);
});

test('full storage does not repeat a notification that it cannot log', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(3);
  app.keyValueStore.isFull = true;
  await app.checkOnDay(10);
  await app.checkOnDay(10);

  expect(app.listTitles()).toEqual([OPENED, REMINDER]);
});

test('a failed check does not advance the time of the last check', async () => {
  const app = await startAlertApp();
  await app.checkOnDay(6);
  app.storeRatios(3, [0.5, 0.5, 0.5]);
  app.keyValueStore.isFull = true;
  await app.checkOnDay(7);

  expect(app.store.getState().alertCheck.checkedAtMs).toBe(getNoonMs(6));
});

test.each<[string, (app: AlertApp, isEnabled: boolean) => void]>([
  ['the tier', (app, isEnabled) => app.setTier(isEnabled ? 'plus' : 'basic')],
  [
    'the permission',
    (app, isEnabled) => {
      app.notifier.permission = isEnabled ? 'granted' : 'denied';
    },
  ],
  [
    'the switch',
    (app, underperform) =>
      app.store.dispatch(
        preferencesChanged({
          notifications: { ...DEFAULT_PREFERENCES.notifications, underperform },
        }),
      ),
  ],
])(
  'once %s allows it, only the open outage is notified',
  async (_name, setEnabled) => {
    const app = await startWithOutage();
    setEnabled(app, false);
    await app.checkOnDay(3);
    app.storeRatios(3, [1, 1, ...Array<number>(12).fill(0.5)]);
    await app.checkOnDay(17);
    expect(app.listTitles()).toEqual([]);

    setEnabled(app, true);
    await app.checkOnDay(17);
    await app.checkOnDay(18);
    expect(app.listTitles()).toEqual([OPENED]);
  },
);

test('excusing its days withdraws an alert', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(3);
  await app.store.dispatch(setExcuseReason(['house'], OUTAGE_RANGE, 'snow'));

  expect(app.listAlerts()).toMatchObject([{ status: 'withdrawn' }]);
});

test('undoing an excuse reopens the alert without a second notification', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(3);
  await app.store.dispatch(setExcuseReason(['house'], OUTAGE_RANGE, 'snow'));
  await app.store.dispatch(setExcuseReason(['house'], OUTAGE_RANGE, undefined));

  expect(app.listAlerts()).toMatchObject([{ status: 'open' }]);
  expect(app.listTitles()).toEqual([OPENED]);
});

test('the report receives the stored alerts', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(3);
  const report = await collectReportData(
    app.store.getState(),
    app.series,
    2025,
  );

  expect(report.alerts).toMatchObject([{ type: 'underperform' }]);
});

const restoreOnNewPhone = async ({ store }: AlertApp) => {
  const recoveryCode = await store.dispatch(getOrCreateRecoveryCode());
  store.dispatch(backupChanged({ recoveryCodeState: 'confirmed' }));
  const blob = await store.dispatch(createBackupBlob());
  const newApp = await startAlertApp();
  const backup = await newApp.store.dispatch(
    openBackup({ blob, metadata: null }, recoveryCode),
  );
  await newApp.store.dispatch(restoreBackup(backup, { isEnabled: false }));
  // The refresh after a restore resets the tier, since the fakes have no billing.
  await newApp.store.dispatch(refreshAll());
  newApp.setTier('plus');
  return newApp;
};

test('a restore on a new phone repeats no notification', async () => {
  const app = await startWithOutage();
  await app.checkOnDay(3);
  const newApp = await restoreOnNewPhone(app);
  await newApp.checkOnDay(4);

  expect(newApp.listAlerts()).toMatchObject([{ status: 'open' }]);
  expect(newApp.listTitles()).toEqual([]);
});

test('a restore carries the notification switches', async () => {
  const app = await startAlertApp();
  const notifications = { ...DEFAULT_PREFERENCES.notifications, bypass: false };
  app.store.dispatch(preferencesChanged({ notifications }));
  const newApp = await restoreOnNewPhone(app);

  expect(newApp.store.getState().preferences.notifications).toEqual(
    notifications,
  );
});

test('a slow decline is a hint without a notification', async () => {
  const app = await startAlertApp();
  app.storeRatios(0, [
    ...Array<number>(60).fill(1),
    ...Array<number>(14).fill(0.8),
  ]);
  await app.checkOnDay(74);
  const history = getSystemHistory(app.series.getSnapshot(), buildSystem());

  expect(
    getSlowDecline(history, app.listAlerts(), getDate(74))?.recentRatio,
  ).toBeCloseTo(0.8);
  expect(app.listTitles()).toEqual([]);
});
