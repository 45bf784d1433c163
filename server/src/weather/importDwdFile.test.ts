import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import {
  formatDailyFile,
  formatGrid,
  formatStationList,
} from '@sonnensoll/dev/server/weather/dwdFormats';
import { createTestDatabase } from '@sonnensoll/test/support/testDatabase';
import {
  clearWeather,
  createStation,
  importText,
} from '@sonnensoll/test/support/weatherFixtures';

import importer from '../cli/importers/dwd';

const STATION_LIST = formatStationList([createStation(7, 10)]);

const testDatabase = await createTestDatabase();
const { database } = testDatabase;
beforeEach(async () => {
  await clearWeather(testDatabase);
  await importText(database, STATION_LIST);
  await importText(database, formatDays({ '2025-06-01': 4, '2025-06-02': 5 }));
});
afterAll(testDatabase.drop);

const formatDays = (
  kwhM2ByDate: Record<string, number | null>,
  stationId = 7,
) =>
  formatDailyFile(
    stationId,
    Object.keys(kwhM2ByDate),
    date => kwhM2ByDate[date] ?? null,
  );

const loadTotalsWhM2 = async () => {
  const days = await database
    .selectFrom('weatherDays')
    .select('totalWhM2')
    .orderBy('date')
    .execute();
  return days.map(day => day.totalWhM2);
};

test('a corrected value replaces the stored one and keeps the other days', async () => {
  await importText(database, formatDays({ '2025-06-02': 6 }));

  expect(await loadTotalsWhM2()).toEqual([4000, 6000]);
});

test('a value that a corrected file marks as missing is deleted', async () => {
  await importText(database, formatDays({ '2025-06-02': null }));

  expect(await loadTotalsWhM2()).toEqual([4000]);
});

test('a truncated file changes nothing', async () => {
  const text = formatDays({ '2025-06-01': 1, '2025-06-02': 1 }).slice(0, -14);

  await expect(importText(database, text)).rejects.toThrow(/line 3: truncated/);
  expect(await loadTotalsWhM2()).toEqual([4000, 5000]);
});

test('days before 2005 and in the future are not stored', async () => {
  await importText(database, formatDays({ '2004-12-31': 1, '2999-01-01': 1 }));

  expect(await loadTotalsWhM2()).toEqual([4000, 5000]);
});

test('names a station whose position is unknown', async () => {
  await expect(
    importText(database, formatDays({ '2025-06-01': 4 }, 8)),
  ).rejects.toThrow(/position of station 00008 is unknown/);
});

test.each([
  ['grids_germany_annual_radiation_global_2022.asc', /only monthly grids/],
  [
    'grids_germany_monthly_radiation_global_202206.asc',
    /impossible for one month/,
  ],
])('rejects an annual grid named %s', async (fileName, message) => {
  const text = formatGrid({
    westM: 0,
    northM: 0,
    cellSizeM: 1000,
    rows: [[1200]],
  });

  await expect(importText(database, text, fileName)).rejects.toThrow(message);
});

test('the importer puts a station list first, whatever its name', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'sonnensoll-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dataPath = join(directory, 'a.txt');
  const listPath = join(directory, 'b.txt');
  await writeFile(dataPath, formatDays({ '2025-06-01': 4 }));
  await writeFile(listPath, STATION_LIST);

  expect(importer.sortPaths?.([dataPath, listPath])).toEqual([
    listPath,
    dataPath,
  ]);
});
