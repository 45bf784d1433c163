import { expect, test } from 'vitest';

import { MS_PER_HOUR } from '@sonnensoll/core/calendar';

import { createLogInterval } from '@/api/inverters/readings';
import { getEnergyHours, getRunningYield } from '@/selectors/inverterHours';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { storeLogPage } from '@/tasks/inverter/storeLogPage';

import { buildReading } from '../support/buildReading';
import { startInverterApp } from '../support/inverterApp';

const DATE = '2024-03-01';
const MIDNIGHT_MS = Date.parse(`${DATE}T00:00+01:00`);

/** The log has an output of 1 kWh in each of 22 hours. The PV counter rose by 12 kWh. */
const startHybrid = async () => {
  const { store, series, system } = await startInverterApp({
    make: 'sma',
    address: '127.0.0.1:1',
  });
  const getHourMs = (hourIndex: number) =>
    MIDNIGHT_MS + hourIndex * MS_PER_HOUR;
  series.write(inverterCounterSeries, system.id, [
    [DATE, [buildReading(MIDNIGHT_MS, 100), buildReading(getHourMs(22), 112)]],
  ]);
  store.dispatch(
    storeLogPage(system, {
      range: { from: DATE, to: DATE },
      nextCursor: null,
      yieldKind: 'acWithBattery',
      days: [{ date: DATE, yieldKwh: 22, isPartial: true }],
      intervals: Array.from({ length: 22 }, (_, hourIndex) =>
        createLogInterval({
          startMs: getHourMs(hourIndex),
          endMs: getHourMs(hourIndex + 1),
          yieldKwh: 1,
          gridImportKwh: 0.3,
        }),
      ),
    }),
  );
  return { readSeries: series.getSnapshot(), system };
};

test("a hybrid's logged output at night is not PV yield", async () => {
  const { readSeries, system } = await startHybrid();

  expect(getEnergyHours(readSeries, system, DATE)[2]?.pvKwh).toBeCloseTo(0);
});

test("a hybrid's hour combines the logged grid with the counter's PV", async () => {
  const { readSeries, system } = await startHybrid();

  expect(getEnergyHours(readSeries, system, DATE)[12]).toMatchObject({
    pvKwh: expect.closeTo(1.8, 0),
    gridImportKwh: 0.3,
    isEstimated: true,
  });
});

test("a hybrid's yield today comes from its counter", async () => {
  const { readSeries, system } = await startHybrid();

  expect(getRunningYield(readSeries, system, DATE)?.kwh).toBeCloseTo(12);
});
