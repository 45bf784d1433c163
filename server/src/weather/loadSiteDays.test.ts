import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import {
  formatDailyFile,
  formatGrid,
  formatStationList,
} from '@sonnensoll/dev/server/weather/dwdFormats';
import { createTestDatabase } from '@sonnensoll/test/support/testDatabase';
import {
  clearWeather,
  createDuettText,
  createStation,
  importText,
  JUNE,
} from '@sonnensoll/test/support/weatherFixtures';

import { gridProjection } from './gridStore';
import { loadSiteDays } from './loadSiteDays';
import type { Station } from './tables';

type GetKwhM2 = (date: string) => number | null;

const SITE = createStation(0, 0);
const GAP_DATE = '2025-06-02';

const testDatabase = await createTestDatabase();
const { database } = testDatabase;
beforeEach(() => clearWeather(testDatabase));
afterAll(testDatabase.drop);

const importDuett = async (station: Station, getKwhM2: GetKwhM2) => {
  await importText(database, formatStationList([station]));
  await importText(database, createDuettText(station, getKwhM2));
};

const importDaily = async (station: Station, getKwhM2: GetKwhM2) => {
  await importText(database, formatStationList([station]));
  await importText(
    database,
    formatDailyFile(station.stationId, listDates(JUNE), getKwhM2),
  );
};

/** Imports a June grid whose north-west cell contains SITE. */
const importGrid = (rows: (number | null)[][]) => {
  const { x, y } = gridProjection.forward({ x: SITE.lon, y: SITE.lat });
  const grid = { westM: x - 500, northM: y + 500, cellSizeM: 1000, rows };
  return importText(
    database,
    formatGrid(grid),
    'grids_germany_monthly_radiation_global_202506.asc',
  );
};

const createSeriesWithGap =
  (kwhM2: number): GetKwhM2 =>
  date =>
    date === GAP_DATE ? null : kwhM2;

const loadDays = (range = JUNE) => loadSiteDays(database, SITE, range);

describe('choice of stations', () => {
  test('weights stations by inverse squared distance', async () => {
    await importDuett(createStation(1, 10), () => 4);
    await importDuett(createStation(2, -20), () => 6);

    const [day] = await loadDays();

    expect(day?.totalKwhM2).toBeCloseTo(4.4, 2);
    expect(day?.distanceKm).toBeCloseTo(10, 1);
  });

  test('uses only the three nearest stations', async () => {
    for (const stationId of [1, 2, 3, 4]) {
      await importDaily(createStation(stationId, 10 + stationId), () =>
        stationId === 4 ? 8 : 4,
      );
    }

    expect((await loadDays())[0]?.totalKwhM2).toBeCloseTo(4);
  });

  test('a nearer ground station serves only the day that DUETT lacks', async () => {
    await importDuett(createStation(1, 20), createSeriesWithGap(4));
    await importDaily(createStation(2, 5), () => 6);

    expect((await loadDays()).slice(0, 2)).toMatchObject([
      { source: 'duett', totalKwhM2: expect.closeTo(4) },
      { source: 'daily', totalKwhM2: expect.closeTo(6) },
    ]);
  });

  test('prefers a station at a similar elevation to a nearer summit', async () => {
    await importDuett({ ...createStation(1, 5), elevationM: 1400 }, () => 8);
    await importDuett(createStation(2, 25), () => 4);

    expect((await loadDays())[0]?.totalKwhM2).toBeCloseTo(4);
  });

  test('omits a day that no station has', async () => {
    await importDuett(createStation(1, 10), createSeriesWithGap(4));

    expect((await loadDays()).map(day => day.date)).toEqual(
      listDates(JUNE).filter(date => date !== GAP_DATE),
    );
  });

  test('ignores a station beyond 150 km', async () => {
    await importDaily(createStation(1, 151), () => 4);

    expect(await loadDays()).toEqual([]);
  });
});

describe('monthly grids', () => {
  test('scales station days to the total of the grid cell', async () => {
    await importDaily(createStation(1, 60), date =>
      date === GAP_DATE ? 2 : 4,
    );
    await importGrid([
      [177, 100],
      [100, 100],
    ]);

    const days = await loadDays();

    expect(sumBy(days, day => day.totalKwhM2)).toBeCloseTo(177);
    expect(days[1]).toMatchObject({
      totalKwhM2: expect.closeTo(3),
      gridFactor: 1,
    });
  });

  test('the value of a day does not depend on the requested range', async () => {
    await importDaily(createStation(1, 60), () => 4);
    await importGrid([[150]]);

    expect(await loadDays({ from: GAP_DATE, to: GAP_DATE })).toEqual([
      (await loadDays())[1],
    ]);
  });

  test('DUETT days keep their values and carry the ratio to the grid', async () => {
    await importDuett(createStation(1, 10), () => 4);
    await importGrid([[126]]);

    expect((await loadDays())[0]).toMatchObject({
      totalKwhM2: expect.closeTo(4),
      gridFactor: expect.closeTo(1.05, 3),
    });
  });

  test('the energy of a missing day is not added to the other days', async () => {
    await importDaily(createStation(1, 60), createSeriesWithGap(4));
    await importGrid([[150]]);

    expect((await loadDays())[0]?.totalKwhM2).toBeCloseTo(5);
  });

  test('a month with under 80 % coverage is not scaled', async () => {
    await importDaily(createStation(1, 60), date =>
      date <= '2025-06-20' ? 4 : null,
    );
    await importGrid([[150]]);

    const [day] = await loadDays();

    expect(day?.totalKwhM2).toBeCloseTo(4);
    expect(day?.gridFactor).toBeUndefined();
  });

  test('a station beyond 150 km distributes the total of the grid cell', async () => {
    await importDaily(createStation(1, 230), () => 4);
    await importGrid([[150]]);

    expect(sumBy(await loadDays(), day => day.totalKwhM2)).toBeCloseTo(150);
  });

  test('a station beyond 150 km is ignored in a month that is not scaled', async () => {
    await importDaily(createStation(1, 230), date =>
      date <= '2025-06-20' ? 4 : null,
    );
    await importGrid([[150]]);

    expect(await loadDays()).toEqual([]);
  });

  test('a cell without data takes the value of its nearest neighbour', async () => {
    await importDaily(createStation(1, 60), () => 4);
    await importGrid([
      [null, 150],
      [null, 90],
    ]);

    expect((await loadDays())[0]?.totalKwhM2).toBeCloseTo(5);
  });
});
