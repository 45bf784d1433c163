import { expect, test, vi } from 'vitest';

import { sumBy } from '@sonnensoll/core/math';

import { getRuntime } from '@/runtime';
import { getInverterAlertData } from '@/selectors/inverterAlertData';
import { getEnergyHours, getRunningYield } from '@/selectors/inverterHours';
import { systemSaved } from '@/slices/systems';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { inverterSampleSeries } from '@/storage/series/inverterSamples';
import { saveInverterAccess } from '@/tasks/inverter/access';
import { backfillLog } from '@/tasks/inverter/backfillLog';
import { refreshAll } from '@/tasks/refreshAll';
import { deleteSystem } from '@/tasks/systems';

import { createFakeServices } from '../fakes/fakeServices';
import type { InverterApp } from '../support/inverterApp';
import { startSimulatedApp } from '../support/inverterApp';

const ARCHIVE_PAUSE_MS = 120_000;

const syncAt = async (app: InverterApp, time: string) => {
  await app.readAt(time);
  await app.store.dispatch(backfillLog(app.system.id));
};

/** Starts a back-fill that stops in the pause after its first page. */
const startPausedBackfill = async () => {
  const app = await startSimulatedApp('fronius-symo');
  let endPause: (() => void) | undefined;
  app.services.sleep = durationMs =>
    durationMs === ARCHIVE_PAUSE_MS
      ? new Promise(resolve => (endPause = resolve))
      : Promise.resolve();
  app.clock.setTime('2024-02-10T12:00+01:00');
  await app.store.dispatch(refreshAll());
  return { ...app, endPause: await vi.waitUntil(() => endPause, 20_000) };
};

test.each(['fronius-symo', 'kostal', 'sma'])(
  'the first connection to %s takes its whole log',
  async simulatorId => {
    const app = await startSimulatedApp(simulatorId);

    await syncAt(app, '2024-01-20T12:00+01:00');

    expect(app.getDay('2024-01-03')?.quality).toBe('measured');
    expect(app.getDay('2024-01-20')?.quality).toBe('provisional');
    expect(app.getInverterState().logJobs).toEqual([]);
  },
);

test('a week away is filled in from the log', async () => {
  const app = await startSimulatedApp('sma');
  await syncAt(app, '2024-01-05T12:00+01:00');

  await syncAt(app, '2024-01-13T12:00+01:00');

  expect(app.getDay('2024-01-05')?.quality).toBe('measured');
  expect(app.getDay('2024-01-12')?.quality).toBe('measured');
});

test('days that a mistyped power made impossible return once it is corrected', async () => {
  const app = await startSimulatedApp('sma');
  app.store.dispatch(systemSaved({ ...app.system, kwp: 0.06 }));
  await syncAt(app, '2024-01-05T12:00+01:00');
  expect(app.getDay('2024-01-03')).toBeUndefined();

  await app.store.dispatch(saveInverterAccess(app.system, ''));
  app.store.dispatch(systemSaved(app.system));
  await syncAt(app, '2024-01-05T12:10+01:00');

  expect(app.getDay('2024-01-03')?.quality).toBe('measured');
});

test('syncing twice changes nothing', async () => {
  const app = await startSimulatedApp('kostal');
  await syncAt(app, '2024-01-05T12:00+01:00');
  const entries = new Map(app.keyValueStore.entries);

  await syncAt(app, '2024-01-05T12:00+01:00');

  expect(app.keyValueStore.entries).toEqual(entries);
});

test('refreshAll does not wait for the back-fill', async () => {
  const app = await startPausedBackfill();

  await app.store.dispatch(refreshAll());

  expect(app.getInverterState().logJobs).toMatchObject([
    { cursor: { date: '2024-01-27' } },
  ]);
});

test('a back-fill resumes after a restart', async () => {
  const { clock, keyValueStore, system } = await startPausedBackfill();
  const { store, series } = await getRuntime(
    createFakeServices(clock, keyValueStore),
  );

  await store.dispatch(backfillLog(system.id));

  expect(series.read(inverterLogDaySeries, system.id).getRange()).toEqual({
    from: '2024-01-01',
    to: '2024-02-10',
  });
});

test('a page that arrives after the system was deleted is not stored', async () => {
  const app = await startPausedBackfill();
  await app.store.dispatch(deleteSystem(app.system.id));

  app.endPause();
  await app.store.dispatch(backfillLog(app.system.id));

  expect(app.keyValueStore.getAllKeys().join()).not.toContain(
    'series/inverter',
  );
  expect(app.store.getState().inverters.bySystemId).toEqual({});
});

test("a logged day's hours add up to the day and have every channel", async () => {
  const app = await startSimulatedApp('kostal');
  await syncAt(app, '2024-01-05T12:00+01:00');

  const hours = getEnergyHours(
    app.series.getSnapshot(),
    app.system,
    '2024-01-04',
  );

  expect(sumBy(hours, ({ pvKwh }) => pvKwh ?? NaN)).toBeCloseTo(
    app.getDay('2024-01-04')!.kwh,
    1,
  );
  expect(hours.flatMap(hour => Object.values(hour))).not.toContain(null);
  expect(hours.some(hour => hour.isEstimated)).toBe(false);
});

test("the counter continues today's yield after the log was read", async () => {
  const app = await startSimulatedApp('sma');
  const getTodayKwh = () =>
    getRunningYield(app.series.getSnapshot(), app.system, '2024-01-05')!.kwh;
  await syncAt(app, '2024-01-05T11:00+01:00');
  await app.readAt('2024-01-05T14:00+01:00');
  const continuedKwh = getTodayKwh();

  await syncAt(app, '2024-01-05T14:00+01:00');

  expect(continuedKwh).toBeCloseTo(app.getDay('2024-01-05')!.kwh, 1);
});

test("a Datamanager's string samples are those of its two logged trackers", async () => {
  const app = await startSimulatedApp('fronius-symo');
  await syncAt(app, '2024-01-05T12:00+01:00');

  const inputIds = getInverterAlertData(app.series.getSnapshot(), app.system)
    ?.stringSamples.flatMap(sample => sample.inputs)
    .map(input => input.inputId);

  expect(new Set(inputIds)).toEqual(new Set(['1:1', '1:2']));
});

test('samples are kept for 42 days', async () => {
  const app = await startSimulatedApp('fronius-symo');
  await syncAt(app, '2024-01-10T12:00+01:00');

  await app.readAt('2024-02-15T12:00+01:00');

  expect(
    app.series.read(inverterSampleSeries, app.system.id).getRange()?.from,
  ).toBe('2024-01-05');
});
