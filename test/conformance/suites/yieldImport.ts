import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getYear } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';

import { getPortfolio } from '@/selectors/portfolio';

import { buildSystem } from '../../support/builders';
import {
  createImportEnvironment,
  createPickedFile,
  IMPORT_DATE,
} from '../../support/importEnvironment';
import { assertClose } from '../assertClose';
import type { ConformanceSuite } from '../suite';

const FILE_NAME = 'solarlog-months.txt';
const TOLERANCE_KWH = 0.001;

const runSuite: ConformanceSuite = ({ samplesDirectory, runCheck }) =>
  runCheck(`${FILE_NAME} gives the app yields in every year`, async () => {
    const system = buildSystem();
    const app = await createImportEnvironment(system);
    const content = await readFile(
      join(samplesDirectory, 'yield-exports', FILE_NAME),
      'utf8',
    );
    const drafts = await app.openFiles(createPickedFile(FILE_NAME, content));
    // The expected total includes the system's first month, which is low.
    app.storeDrafts(
      await app.editFirstDraft(drafts, { confirmedCode: 'lowFirstPeriod' }),
    );

    const { months, getMonthResult } = getPortfolio(
      app.series.getSnapshot(),
      [system],
      app.store.getState().preferences.tariffs,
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

export default runSuite;
