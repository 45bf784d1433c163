import { expect, onTestFinished, test, vi } from 'vitest';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';

import { getEnergyHours } from '@/selectors/inverterHours';
import { inverterStateChanged } from '@/slices/inverters';
import { backfillLog } from '@/tasks/inverter/backfillLog';

import { startSimulatedApp } from '../support/inverterApp';

/** Reads the counter in the nights before and after `date`, and then its log. */
const syncDay = async (simulatorId: string, date: IsoDate) => {
  const app = await startSimulatedApp(simulatorId);
  const systemId = app.system.id;
  const readCounterKwh = async (eveningDate: IsoDate) => {
    await app.readAt(`${eveningDate}T23:30Z`);
    return app.getInverterState().snapshot!.yieldCounters[0]!.lifetimeKwh!;
  };
  const startKwh = await readCounterKwh(addDays(date, -1));
  app.store.dispatch(
    inverterStateChanged({ systemId, logPlannedAtMs: app.clock.now() }),
  );
  const endKwh = await readCounterKwh(date);
  await app.store.dispatch(backfillLog(systemId));
  return {
    app,
    countedKwh: endKwh - startKwh,
    hours: getEnergyHours(app.series.getSnapshot(), app.system, date),
  };
};

test.each([
  ['2024-02-29', 24],
  ['2024-03-31', 23],
  ['2024-10-27', 25],
])(
  'the log of %s has %i hours that add up to the counter',
  async (date, hourCount) => {
    const { hours, countedKwh } = await syncDay('fronius-symo', date);

    expect(hours).toHaveLength(hourCount);
    expect(hours.some(hour => hour.isEstimated)).toBe(false);
    expect(sumBy(hours, ({ pvKwh }) => pvKwh ?? 0)).toBeCloseTo(countedKwh, 1);
  },
);

test.each(['fronius-symo', 'kostal', 'sma', 'kaco'])(
  "the hours of %s do not depend on the phone's time zone",
  async simulatorId => {
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv('TZ', 'Pacific/Honolulu');
    const inHonolulu = await syncDay(simulatorId, '2024-01-05');
    vi.stubEnv('TZ', 'Pacific/Auckland');
    const inAuckland = await syncDay(simulatorId, '2024-01-05');

    expect(new Date('2024-01-05').getHours()).toBe(13);
    expect(inAuckland.hours).toEqual(inHonolulu.hours);
  },
);

/** Returns a finished day before and after the next one's readings are dated into it. */
const syncWithClockSetBack = async (simulatorId: string) => {
  const { app } = await syncDay(simulatorId, '2024-01-05');
  const dayBefore = app.getDay('2024-01-05');
  app.clock.setTime('2024-01-05T11:00Z');
  app.simulators.setTimeMs(Date.parse('2024-01-06T11:00Z'));
  await app.readAt('2024-01-05T11:00Z');
  await app.readAt('2024-01-05T12:00Z');
  await app.store.dispatch(backfillLog(app.system.id));
  return { dayBefore, dayAfter: app.getDay('2024-01-05') };
};

test('a clock that is set back leaves a logged day unchanged', async () => {
  const { dayBefore, dayAfter } = await syncWithClockSetBack('sma');

  expect(dayAfter).toEqual({ kwh: dayBefore?.kwh, quality: 'measured' });
});

test('a day whose counter falls after a clock was set back is not judged', async () => {
  const { dayAfter } = await syncWithClockSetBack('kaco');

  expect(dayAfter?.quality).toBe('provisional');
});
