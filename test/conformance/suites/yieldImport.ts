import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getYear } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';

import type { AppRuntime } from '@/runtime';
import { loadAllTimeFigures } from '@/selectors/allTimeFigures';
import { getPortfolio } from '@/selectors/portfolio';
import { syncExpectations } from '@/tasks/syncExpectations';

import { buildFace, buildSystem } from '../../support/builders';
import {
  createImportEnvironment,
  createPickedFile,
  IMPORT_DATE,
} from '../../support/importEnvironment';
import { assertClose } from '../assertClose';
import type { ConformanceSuite } from '../suite';

const FILE_NAME = 'solarlog-months.txt';
const TOLERANCE_KWH = 0.001;
/** The regression of the file's 20 August-to-July totals ÷ 4 kWh/kWp a day. */
const EXPECTED_SLOPE_PCT_PER_YEAR = 0.009;

const system = buildSystem({ kwp: 6.2, faces: [buildFace({ kwpShare: 6.2 })] });

/** The samples lack the plant's weather, so every day expects 4 kWh/kWp. */
const importSample = async (samplesDirectory: string): Promise<AppRuntime> => {
  const app = await createImportEnvironment(system);
  const { expectation } = app.services.backend;
  const { getDays } = expectation;
  expectation.getDays = async query => {
    const { days } = await getDays(query);
    return { days: days.map(day => ({ ...day, gridFactor: 1 })) };
  };

  const content = await readFile(
    join(samplesDirectory, 'yield-exports', FILE_NAME),
    'utf8',
  );
  let drafts = await app.openFiles(createPickedFile(FILE_NAME, content));
  // The expected total includes the system's first month, which is low, and its last.
  for (const confirmedCode of ['lowFirstPeriod', 'openLastPeriod'] as const) {
    drafts = await app.editFirstDraft(drafts, { confirmedCode });
  }
  app.storeDrafts(drafts);
  await app.store.dispatch(syncExpectations());
  return app;
};

const runSuite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  const { series, store } = await importSample(samplesDirectory);
  const { tariffs } = store.getState().preferences;

  await runCheck(`${FILE_NAME} gives History yields in every year`, () => {
    const { months, getMonthResult } = getPortfolio(
      series.getSnapshot(),
      [system],
      tariffs,
      IMPORT_DATE,
    );
    const getMonthKwh = (month: string): number =>
      getMonthResult(month).totalKwh ?? NaN;
    const getYearKwh = (year: number): number =>
      sumBy(
        months.filter(month => getYear(month) === year),
        getMonthKwh,
      );
    for (let year = 2006; year <= 2026; year += 1) {
      assert.ok(getYearKwh(year) > 0, `${year} has no yield`);
    }
    assertClose(getYearKwh(2008), 6560.287, TOLERANCE_KWH);
    assertClose(sumBy(months, getMonthKwh), 133479.412, TOLERANCE_KWH);
  });

  await runCheck(
    `${FILE_NAME} gives an ageing trend over 20 years`,
    async () => {
      const { ageing } = await loadAllTimeFigures(
        { series, systems: [system], gridMembers: [], tariffs },
        IMPORT_DATE,
      );
      assert.ok(ageing.status === 'trend', JSON.stringify(ageing));
      assert.equal(ageing.periods.length, 20);
      assertClose(ageing.slopePctPerYear, EXPECTED_SLOPE_PCT_PER_YEAR, 0.001);
    },
  );
};

export default runSuite;
