import { expect, onTestFinished, test, vi } from 'vitest';

import type { AlertApp } from '@sonnensoll/test/support/alertApp';
import {
  buildTwoStringSystem,
  getDate,
  getNoonMs,
  startAlertApp,
} from '@sonnensoll/test/support/alertApp';

import { collectReportData } from '@/report/collectReportData';
import { inverterStateChanged } from '@/slices/inverters';
import { storeSnapshot } from '@/tasks/inverter/storeSnapshot';
import type { ConnectionStatus } from '@/types/inverterState';

import { watchAlertInputs } from './watchAlertInputs';

const startPremiumApp = async () => {
  const app = await startAlertApp({ system: buildTwoStringSystem() });
  app.setTier('premium');
  return app;
};

const startWatching = (app: AlertApp) => {
  vi.useFakeTimers();
  const stopWatching = app.store.dispatch(watchAlertInputs());
  onTestFinished(() => {
    stopWatching();
    vi.useRealTimers();
  });
};

const receiveReading = (
  { store }: AlertApp,
  dayIndex: number,
  powersW: number[],
) => {
  store.dispatch(
    inverterStateChanged({ systemId: 'house', status: 'connected' }),
  );
  store.dispatch(
    storeSnapshot(buildTwoStringSystem(), {
      timestampMs: getNoonMs(dayIndex),
      pvW: null,
      acW: null,
      gridW: null,
      houseW: null,
      batteryW: null,
      socPct: null,
      dcInputs: powersW.map((powerW, index) => ({
        id: `1:${index + 1}`,
        inputNumber: index + 1,
        powerW,
        voltageV: null,
        lifetimeKwh: null,
      })),
      yieldCounters: [],
      meter: null,
      battery: null,
    }),
  );
};

const queueLogDays = (
  { store }: AlertApp,
  status: ConnectionStatus,
  lastDayIndex: number,
) =>
  store.dispatch(
    inverterStateChanged({
      systemId: 'house',
      status,
      logJobs: [{ cursor: { date: getDate(lastDayIndex), emptyDayCount: 0 } }],
    }),
  );

test('acceptance 6: a reading of 0 W beside 1.2 kW raises stringFail', async () => {
  const app = await startPremiumApp();
  startWatching(app);
  receiveReading(app, 0, [1200, 0]);
  await vi.advanceTimersByTimeAsync(1000);

  expect(app.listAlerts()).toMatchObject([
    { type: 'stringFail', stringId: '1:2', status: 'open' },
  ]);
  expect(app.listTitles()).toEqual(['House: String 2 has failed']);
});

test('readings every 3 seconds cause two checks a minute', async () => {
  const app = await startPremiumApp();
  const getPermission = vi.spyOn(app.notifier, 'getPermission');
  startWatching(app);
  for (let index = 0; index < 20; index++) {
    receiveReading(app, 0, [1200 + index, 1200]);
    await vi.advanceTimersByTimeAsync(3000);
  }

  expect(getPermission).toHaveBeenCalledTimes(2);
});

test.each([
  { powersW: [500, 0], readCount: 1 },
  { powersW: [500, 500], readCount: 0 },
])(
  'a reading of $powersW W is repeated $readCount times in a minute',
  async ({ powersW, readCount }) => {
    const app = await startPremiumApp();
    const getWifi = vi.spyOn(app.services.homeNetwork, 'getWifi');
    startWatching(app);
    receiveReading(app, 0, powersW);
    await vi.advanceTimersByTimeAsync(60_000);

    expect(getWifi).toHaveBeenCalledTimes(readCount);
  },
);

const runDeadString = async (app: AlertApp) => {
  receiveReading(app, 0, [1200, 0]);
  await app.checkOnDay(0);
  app.storeRatios(0, [0.5, 0.5, 0.5]);
  await app.checkOnDay(3);
};

test('a dead string that halves the yield is notified as one fault', async () => {
  const app = await startPremiumApp();
  await runDeadString(app);
  for (const dayIndex of [3, 4, 5]) {
    receiveReading(app, dayIndex, [1200, 1200]);
    app.storeRatios(dayIndex, [1]);
    await app.checkOnDay(dayIndex + 1);
  }

  expect(app.listAlerts()).toHaveLength(2);
  expect(app.listTitles()).toEqual([
    'House: String 2 has failed',
    'House: Back to normal',
  ]);
});

test('the report lists a dead string that halves the yield once', async () => {
  const app = await startPremiumApp();
  await runDeadString(app);
  const report = await collectReportData(
    app.store.getState(),
    app.series,
    2025,
  );

  expect(report.alerts).toMatchObject([{ type: 'stringFail' }]);
});

test('a total outage after a dead string is a second fault', async () => {
  const app = await startPremiumApp();
  await runDeadString(app);
  app.storeRatios(3, [0, 0]);
  await app.checkOnDay(5);

  expect(app.listTitles()).toEqual([
    'House: String 2 has failed',
    'House: Yield clearly too low',
  ]);
});

test('with Plus, a dead string is notified as low yield', async () => {
  const app = await startAlertApp({ system: buildTwoStringSystem() });
  await runDeadString(app);

  expect(app.listTitles()).toEqual(['House: Yield clearly too low']);
});

test('an upgrade does not notify the string behind a known outage', async () => {
  const app = await startAlertApp({ system: buildTwoStringSystem() });
  await runDeadString(app);
  app.setTier('premium');
  await app.checkOnDay(3);

  expect(app.listTitles()).toEqual(['House: Yield clearly too low']);
});

test('an old outage is not notified while its later days are back-filled', async () => {
  const app = await startPremiumApp();
  app.storeRatios(0, [0.5, 0.5, 0.5]);
  queueLogDays(app, 'connected', 20);
  await app.checkOnDay(20);

  expect(app.listAlerts()).toMatchObject([{ status: 'open' }]);
  expect(app.listTitles()).toEqual([]);
});

test('the log of an unreachable inverter delays no notification', async () => {
  const app = await startPremiumApp();
  app.storeRatios(0, [0.5, 0.5, 0.5]);
  queueLogDays(app, 'unreachable', 20);
  await app.checkOnDay(20);

  expect(app.listTitles()).toHaveLength(1);
});

test('a current outage is notified while older days are back-filled', async () => {
  const app = await startPremiumApp();
  app.storeRatios(17, [0.5, 0.5, 0.5]);
  queueLogDays(app, 'connected', 16);
  await app.checkOnDay(20);

  expect(app.listTitles()).toHaveLength(1);
});

test('a string is not notified after the outage that it caused has ended', async () => {
  const app = await startAlertApp({ system: buildTwoStringSystem() });
  await runDeadString(app);
  app.setTier('premium');
  app.storeRatios(3, [1, 1]);
  await app.checkOnDay(5);

  expect(app.listTitles()).toEqual([
    'House: Yield clearly too low',
    'House: Back to normal',
  ]);
});
