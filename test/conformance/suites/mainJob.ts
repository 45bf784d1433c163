import assert from 'node:assert/strict';
import { join } from 'node:path';

import type { ExpectationDay } from '@sonnensoll/core/api';
import { getMonth, getYearRange } from '@sonnensoll/core/calendar';
import type { GetSystemDay } from '@sonnensoll/core/expectation';
import { computeSystemDay, toFaceDay } from '@sonnensoll/core/expectation';
import { sumBy } from '@sonnensoll/core/math';
import { listMeterSpans } from '@sonnensoll/core/meter';
import type { Verdict } from '@sonnensoll/core/verdict';
import { computeVerdict, summarizeMonth } from '@sonnensoll/core/verdict';
import { createYieldLedger } from '@sonnensoll/core/yields';
import dwdImporter from '@sonnensoll/server/cli/importers/dwd';

import { createTestDatabase } from '../../support/testDatabase';
import { createTestServer } from '../../support/testServer';
import { assertClose } from '../assertClose';
import type { ConformanceSuite } from '../suite';

const FILE_NAMES = [
  'zehn_min_sd_Beschreibung_Stationen.txt',
  'produkt_zehn_min_sd_20200101_20201231_05705.txt',
];
const MONTH = '2020-04';
const PRICE_EUR_PER_KWH = 0.3;
const FACE = {
  id: 'south',
  tiltDeg: 30,
  azimuthDeg: 180,
  kwpShare: 6,
  detected: false,
};

const judgeApril = (days: ExpectationDay[], aprilKwh: number): Verdict => {
  const faceDays = new Map(days.map(day => [day.date, toFaceDay(day)]));
  const getSystemDay: GetSystemDay = date =>
    computeSystemDay({ faces: [FACE] }, date, () => faceDays.get(date));
  const isActiveOn = (): boolean => true;
  const getDailyYield = createYieldLedger({
    getRecordedDay: () => undefined,
    spans: listMeterSpans([
      { date: '2020-04-01', counterKwh: 10_000 },
      { date: '2020-05-01', counterKwh: 10_000 + aprilKwh },
    ]),
    getSystemDay,
    isActiveOn,
  });
  const timeline = {
    getDailyYield,
    getSystemDay,
    isActiveOn,
    isExcused: (): boolean => false,
  };
  const { comparison, noVerdictReason } = summarizeMonth(
    timeline,
    MONTH,
    '2020-05-01',
  );
  assert.ok(comparison, noVerdictReason);
  const price = { initialEurPerKwh: PRICE_EUR_PER_KWH, changes: [] };
  return computeVerdict(MONTH, [
    { comparison, tariffs: { electricity: price, feedIn: price } },
  ]);
};

/** Würzburg's measured weather, with typical values from the PVGIS stand-in. */
const suite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  const testDatabase = await createTestDatabase();
  const server = await createTestServer(testDatabase.databaseUrl);
  const getDays = (): Promise<ExpectationDay[]> =>
    server.getDays(getYearRange(2020));

  await runCheck(
    'April 2020 passes importer, PostgreSQL and endpoint unchanged',
    async () => {
      for (const fileName of FILE_NAMES) {
        await dwdImporter.importFile(join(samplesDirectory, 'dwd', fileName), {
          ...testDatabase,
          reportProgress: () => undefined,
        });
      }
      const aprilDays = (await getDays()).filter(
        day => getMonth(day.date) === MONTH,
      );
      assert.equal(aprilDays.length, 30);
      // Each day is stored in whole Wh/m².
      assertClose(
        sumBy(aprilDays, day => day.irradiationKwhM2),
        163.293,
        30 * 0.0005,
      );
    },
  );

  await runCheck('950 kWh from 6 kWp is normal', async () => {
    assert.equal(judgeApril(await getDays(), 950).state, 'normal');
  });

  await runCheck(
    '720 kWh beats a typical April, but is conspicuous in that sunny one',
    async () => {
      const verdict = judgeApril(await getDays(), 720);
      assert.ok(
        verdict.typicalKwh < 720,
        `typicalKwh is ${verdict.typicalKwh}`,
      );
      assert.equal(verdict.state, 'conspicuous');
      assertClose(
        verdict.shortfallEur,
        (verdict.expectedKwh - 720) * PRICE_EUR_PER_KWH,
        0.005,
      );
    },
  );

  await server.close();
  await testDatabase.drop();
};

export default suite;
