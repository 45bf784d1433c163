import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sumValues } from '@sonnensoll/core/math';
import { startLoopbackServer } from '@sonnensoll/dev/server/weather/loopbackServer';
import {
  parseHorizonReply,
  parseMrCalcReply,
  parsePvCalcReply,
} from '@sonnensoll/server/pvgis/parseReplies';
import { createPvgisClient } from '@sonnensoll/server/pvgis/pvgisClient';

import { assertClose } from '../assertClose';
import type { ConformanceSuite } from '../suite';

const YEAR_KWH_PER_KWP = {
  'pvcalc_45_8_flat.json': 1125.47,
  'pvcalc_east.json': 1367.23,
  'pvcalc_south.json': 1114.84,
  'pvcalc_north.json': 1678.77,
};

const CLIENT_ERRORS = {
  'error_sea.json': /lies in the sea/,
  'error_coverage.json': /HTTP status 400/,
};

const suite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  const readSample = (fileName: string): Promise<string> =>
    readFile(join(samplesDirectory, 'pvgis', fileName), 'utf8');

  for (const [fileName, expected] of Object.entries(YEAR_KWH_PER_KWP)) {
    await runCheck(fileName, async () => {
      const { monthlyKwhPerKwp } = parsePvCalcReply(await readSample(fileName));
      assertClose(sumValues(monthlyKwhPerKwp), expected, 0.005);
    });
  }

  await runCheck('mrcalc_45_8.json', async () => {
    const { monthlyHorizontalKwhM2 } = parseMrCalcReply(
      await readSample('mrcalc_45_8.json'),
    );
    assertClose(sumValues(monthlyHorizontalKwhM2), 1476.53, 0.005);
  });

  await runCheck('printhorizon_45_8.json', async () => {
    const horizon = parseHorizonReply(
      await readSample('printhorizon_45_8.json'),
    );
    assert.equal(horizon.length, 49);
    assert.equal(Math.max(...horizon.map(point => point.elevationDeg)), 12.6);
  });

  for (const [fileName, expectedError] of Object.entries(CLIENT_ERRORS)) {
    await runCheck(`${fileName}: recognized by the client`, async () => {
      const body = await readSample(fileName);
      const { baseUrl, close } = await startLoopbackServer((_, response) =>
        response.writeHead(400).end(body),
      );
      const site = createPvgisClient({ baseUrl }).fetchSite({
        lat: 54.5,
        lon: 8,
      });
      await assert.rejects(site.finally(close), expectedError);
    });
  }
};

export default suite;
