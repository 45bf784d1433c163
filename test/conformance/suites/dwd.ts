import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sumBy, sumValues } from '@sonnensoll/core/math';
import dwdImporter from '@sonnensoll/server/cli/importers/dwd';
import { parseGrid } from '@sonnensoll/server/weather/dwd/parseGrid';
import { parseListing } from '@sonnensoll/server/weather/dwd/parseListing';
import { readDwdFile } from '@sonnensoll/server/weather/dwd/readDwdFile';
import {
  gridProjection,
  loadGridTotals,
  saveGrid,
} from '@sonnensoll/server/weather/gridStore';
import { loadStationDays } from '@sonnensoll/server/weather/stationStore';

import { summarizeProductFile } from '../../inspect/summarizeProductFile';
import type { TestDatabase } from '../../support/testDatabase';
import { createTestDatabase } from '../../support/testDatabase';
import { assertClose } from '../assertClose';
import type { ConformanceContext, ConformanceSuite } from '../suite';

const STATION_LISTS = [
  {
    fileName: 'zehn_min_sd_Beschreibung_Stationen.txt',
    stationCount: 316,
    stationId: 5705,
    position: [49.7703, 9.9577],
  },
  {
    fileName: 'ST_Tageswerte_Beschreibung_Stationen.txt',
    stationCount: 56,
    stationId: 5906,
    position: [49.5062, 8.5585],
  },
];

const PRODUCT_FILES = [
  {
    fileName: 'produkt_st_tag_19790101_20220831_05906.txt',
    day: { date: '2011-06-27', kwhM2: 8.6194 },
    counts: { rowCount: 13_757, missingValueCount: 132 },
    period: { prefix: '2020', kwhM2: 1253.3, tolerance: 0.05 },
  },
  {
    fileName: 'stundenwerte_ST_05906_row.zip',
    day: { date: '2011-06-27', kwhM2: 8.6194 },
    counts: { rowCount: 289_272, missingValueCount: 491 },
  },
  {
    fileName: 'produkt_zehn_min_sd_20200101_20201231_05705.txt',
    day: { date: '2020-06-01', kwhM2: 8.3247 },
    counts: { rowCount: 52_704, missingValueCount: 33 },
    period: { prefix: '2020-04', kwhM2: 163.293, tolerance: 0.0005 },
  },
  {
    fileName: '10minutenwerte_SOLAR_01766_akt.zip',
    day: { date: '2023-06-09', kwhM2: 7.3228 },
    period: { prefix: '2023-06-10', kwhM2: 7.9819, tolerance: 0.00005 },
  },
];

const GRID_CELLS = [
  { lat: 49.5062, lon: 8.5585, x: 3_468_098, y: 5_485_578, kwhM2: 1290 },
  { lat: 53.55, lon: 10, x: 3_566_350, y: 5_935_857, kwhM2: 1153 },
];

const checkStationFiles = async (
  { samplesDirectory, runCheck }: ConformanceContext,
  { database, pool }: TestDatabase,
): Promise<void> => {
  const getPath = (fileName: string): string =>
    join(samplesDirectory, 'dwd', fileName);
  const importSample = (fileName: string): Promise<string> =>
    dwdImporter.importFile(getPath(fileName), {
      database,
      pool,
      reportProgress: () => undefined,
    });

  for (const { fileName, stationCount, stationId, position } of STATION_LISTS) {
    await runCheck(fileName, async () => {
      const [document] = await readDwdFile(await readFile(getPath(fileName)));
      assert.equal(document?.kind, 'stationList');
      const station = document.stations.find(
        candidate => candidate.stationId === stationId,
      );
      assert.equal(document.stations.length, stationCount);
      assert.deepEqual([station?.lat, station?.lon], position);
      await importSample(fileName);
    });
  }

  for (const { fileName, day, counts, period } of PRODUCT_FILES) {
    await runCheck(`${fileName}: parsed and stored`, async () => {
      const documents = await readDwdFile(await readFile(getPath(fileName)));
      const file = documents.find(
        document => document.kind === 'product',
      )?.file;
      assert.ok(file);
      const { days, rowCount, missingValueCount } = summarizeProductFile(file);
      const sumPeriod = (prefix: string): number =>
        sumBy(
          days.filter(({ date }) => date.startsWith(prefix)),
          ({ kwhM2 }) => kwhM2,
        );
      assertClose(sumPeriod(day.date), day.kwhM2, 0.00005);
      if (period) {
        assertClose(sumPeriod(period.prefix), period.kwhM2, period.tolerance);
      }
      if (counts) {
        assert.deepEqual({ rowCount, missingValueCount }, counts);
      }

      await importSample(fileName);
      const [storedDay] = await loadStationDays(database, file, {
        from: day.date,
        to: day.date,
      });
      assertClose(storedDay?.totalWhM2, day.kwhM2 * 1000, 1);
    });
  }

  await runCheck(
    'Meta_Daten_zehn_min_sd_01766.zip: a position and no measurements',
    async () => {
      const bytes = await readFile(getPath('Meta_Daten_zehn_min_sd_01766.zip'));
      assert.deepEqual(await readDwdFile(bytes), [
        {
          kind: 'geography',
          station: {
            stationId: 1766,
            elevationM: 47.8,
            lat: 52.1344,
            lon: 7.6969,
          },
        },
      ]);
    },
  );

  await runCheck('Metadaten_Parameter_st_tag_05906.txt: refused', () =>
    assert.rejects(
      importSample('Metadaten_Parameter_st_tag_05906.txt'),
      /unknown format/,
    ),
  );

  await runCheck('dwd_opendata_index.html', async () => {
    const files = parseListing(
      await readFile(getPath('dwd_opendata_index.html'), 'utf8'),
    );
    assert.equal(
      files.filter(({ name }) => name.startsWith('stunden')).length,
      9,
    );
    assert.ok(files.every(({ fingerprint }) => fingerprint !== ''));
  });
};

const checkGrid = (
  { samplesDirectory, runCheck }: ConformanceContext,
  { database }: TestDatabase,
): Promise<void> => {
  const fileName = 'grids_germany_annual_radiation_global_2022.asc';
  return runCheck(`${fileName}: parsed, projected and looked up`, async () => {
    const grid = parseGrid(
      await readFile(join(samplesDirectory, 'dwd', fileName), 'utf8'),
    );
    const values = grid.rows.flat().filter(kwhM2 => kwhM2 !== null);
    assert.equal(values.length, 359_586);
    assertClose(sumValues(values) / values.length, 1227.41, 0.005);

    // The importer takes only monthly grids, so this one is stored directly.
    const month = '2022-01';
    await saveGrid(database, month, grid);
    for (const cell of GRID_CELLS) {
      const { x, y } = gridProjection.forward({ x: cell.lon, y: cell.lat });
      assertClose(x, cell.x, 5);
      assertClose(y, cell.y, 5);
      assert.equal(
        (await loadGridTotals(database, cell, [month])).get(month),
        cell.kwhM2,
      );
    }
  });
};

const suite: ConformanceSuite = async context => {
  const testDatabase = await createTestDatabase();
  await checkStationFiles(context, testDatabase);
  await checkGrid(context, testDatabase);
  await testDatabase.drop();
};

export default suite;
