import { expect, test } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';
import { createEnergyHour } from '@sonnensoll/core/inverter';
import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { getRuntime } from '@/runtime';
import { inverterStateChanged } from '@/slices/inverters';
import { DEFAULT_PREFERENCES } from '@/slices/preferences';
import { systemSaved } from '@/slices/systems';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import type { SeriesStore } from '@/storage/SeriesStore';
import { syncExpectations } from '@/tasks/syncExpectations';
import { importYields, undoYieldImport } from '@/tasks/yieldImports';

import { loadAllTimeFigures } from './allTimeFigures';
import { selectGridMembers } from './gridConnections';
import { getYearFigures } from './historyYears';

const TODAY = '2026-05-10';
const system = buildSystem();
const garage = buildSystem({ id: 'garage' });

/** Has a reading on each 1 January from 2020 to 2026, 5,000 kWh apart. */
const startApp = async () => {
  const { store, series } = await getRuntime(
    createFakeServices({ now: () => Date.parse(TODAY) }),
  );
  const writeReading = (date: string, counterKwh: number | undefined) =>
    series.write(meterReadingSeries, system.id, [
      [date, counterKwh === undefined ? undefined : { date, counterKwh }],
    ]);
  store.dispatch(systemSaved(system));
  for (let year = 2020; year <= 2026; year += 1) {
    writeReading(`${year}-01-01`, 5000 * (year - 2020));
  }
  const scope = {
    series,
    systems: [system],
    gridMembers: selectGridMembers(store.getState()),
    tariffs: DEFAULT_PREFERENCES.tariffs,
  };
  return { store, scope, writeReading };
};

test('a new reading does not recompute earlier years', async () => {
  const { scope, writeReading } = await startApp();
  const figures = getYearFigures(scope, 2024);

  writeReading('2026-05-01', 31_500);

  expect(getYearFigures(scope, 2024)).toBe(figures);
});

test('a corrected reading changes the year before it', async () => {
  const { scope, writeReading } = await startApp();
  getYearFigures(scope, 2021);

  writeReading('2022-01-01', 11_000);

  expect(getYearFigures(scope, 2021)?.value.kwh).toBeCloseTo(6000);
});

test('a correction at the far end of a long span changes its first year', async () => {
  const { scope, writeReading } = await startApp();
  ['2021-01-01', '2022-01-01', '2023-01-01'].forEach(date =>
    writeReading(date, undefined),
  );
  const previousKwh = getYearFigures(scope, 2020)?.value.kwh ?? NaN;

  writeReading('2024-01-01', 10_000);

  expect(getYearFigures(scope, 2020)?.value.kwh).toBeCloseTo(previousKwh / 2);
});

test('weather that arrives later reaches a cached year', async () => {
  const { store, scope } = await startApp();
  await loadAllTimeFigures(scope, TODAY);

  await store.dispatch(syncExpectations());

  const { archives } = await loadAllTimeFigures(scope, TODAY);
  expect(archives[0]?.years[0]?.days[0]?.expectedKwh).toBe(24);
});

test('the lifetime total is the meter’s difference', async () => {
  const { scope } = await startApp();

  const { lifetime } = await loadAllTimeFigures(scope, TODAY);

  expect(lifetime.value.kwh).toBeCloseTo(30_000);
});

const writeDayYield = (series: SeriesStore, systemId: string, kwh: number) =>
  series.write(inverterLogDaySeries, systemId, [
    ['2026-05-01', { kwh, quality: 'measured' }],
  ]);

/** From 28 April to 1 May 2026, each hour imports and exports `gridKwh`. */
const writeHours = (series: SeriesStore, systemId: string, gridKwh: number) => {
  const hours = Array.from({ length: 24 }, () =>
    createEnergyHour(channel => (channel === 'pvKwh' ? 1 : gridKwh), false),
  );
  series.write(
    inverterHourSeries,
    systemId,
    listDates({ from: '2026-04-28', to: '2026-05-01' }).map(date => [
      date,
      hours,
    ]),
  );
};

/** On 1 May 2026 the house yields 24 kWh, and its meter sees 6 kWh of export. */
const createMeteredScope = async (
  allSystems = [system],
  meterIds: string[] = [],
) => {
  const { store, scope } = await startApp();
  allSystems.forEach((member, index) => {
    const meterId = meterIds[index] ?? null;
    store.dispatch(systemSaved(member));
    store.dispatch(
      inverterStateChanged({
        systemId: member.id,
        equipment: { hasMeter: meterId !== null, hasBattery: false, meterId },
      }),
    );
  });
  writeHours(scope.series, system.id, 0.25);
  writeDayYield(scope.series, system.id, 24);
  return { ...scope, gridMembers: selectGridMembers(store.getState()) };
};

test('the inverter’s metered export is the feed-in of its day', async () => {
  expect(getYearFigures(await createMeteredScope(), 2026)).toMatchObject({
    value: { kwh: 24, feedInKwh: 6 },
    feedInBasis: 'meter',
  });
});

test.each([
  ['at the same site takes its share', {}, 4],
  ['at another site takes none', { lat: system.lat + 1 }, 6],
  ['without self-use takes none', { selfUseShare: 0 }, 6],
])('a second system %s of the export', async (_, overrides, expectedKwh) => {
  const scope = await createMeteredScope([system, { ...garage, ...overrides }]);
  writeDayYield(scope.series, garage.id, 12);

  expect(getYearFigures(scope, 2026)?.value.feedInKwh).toBe(expectedKwh);
});

test('a neighbouring system whose meter disagrees takes none of the export', async () => {
  const scope = await createMeteredScope([system, garage], ['a', 'b']);
  writeHours(scope.series, garage.id, 1);
  writeDayYield(scope.series, garage.id, 12);

  expect(getYearFigures(scope, 2026)?.value.feedInKwh).toBe(6);
});

test('a distant system that reports the same meter takes its share', async () => {
  const distantGarage = { ...garage, lat: system.lat + 0.002 };
  const scope = await createMeteredScope([system, distantGarage], ['a', 'a']);
  writeDayYield(scope.series, garage.id, 12);

  expect(getYearFigures(scope, 2026)?.value.feedInKwh).toBe(4);
});

test('the systems of one site together feed in what the meter saw', async () => {
  const scope = await createMeteredScope([system, garage]);
  writeDayYield(scope.series, garage.id, 12);

  const figures = getYearFigures({ ...scope, systems: [system, garage] }, 2026);

  expect(figures?.value.feedInKwh).toBe(6);
});

test('the meter is not used while the second system’s yield is unknown', async () => {
  const scope = await createMeteredScope([system, garage]);

  expect(getYearFigures(scope, 2026)?.feedInBasis).toBe('share');
});

test('an undone import leaves a cached year', async () => {
  const { store, scope } = await startApp();
  const period = {
    from: '2012-06-01',
    to: '2012-06-01',
    kwh: 30,
    quality: 'measured' as const,
  };
  const records = store.dispatch(
    importYields(system, [{ fileName: 'a.csv', periods: [period] }]),
  );
  expect(getYearFigures(scope, 2012)?.value.kwh).toBe(30);

  records.forEach(record => store.dispatch(undoYieldImport(system.id, record)));

  expect(getYearFigures(scope, 2012)).toBeUndefined();
});
