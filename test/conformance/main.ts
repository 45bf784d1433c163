import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import {
  importDefault,
  listModuleNames,
} from '@sonnensoll/server/cli/moduleDirectory';

import type { ConformanceContext, ConformanceSuite } from './suite';

const SUITES_URL = new URL('suites/', import.meta.url);

const [samplesDirectory, ...selectedNames] = process.argv.slice(2);
if (!samplesDirectory || !existsSync(samplesDirectory)) {
  console.error('Usage: npm run conformance -- SAMPLES_DIRECTORY [SUITE…]');
  process.exit(1);
}

let passedCount = 0;
let failedCount = 0;

const context: ConformanceContext = {
  samplesDirectory: resolve(samplesDirectory),
  reportMiss: title => console.log(`  MISS  ${title}`),
  runCheck: async (title, assertion) => {
    try {
      await assertion();
      passedCount += 1;
      console.log(`  ok    ${title}`);
    } catch (error) {
      failedCount += 1;
      console.log(`  FAIL  ${title}\n${String(error)}`);
    }
  },
};

const suiteNames =
  selectedNames.length > 0 ? selectedNames : await listModuleNames(SUITES_URL);
for (const name of suiteNames) {
  console.log(name);
  const runSuite = await importDefault<ConformanceSuite>(SUITES_URL, name);
  await runSuite(context);
}

console.log(`conformance: ${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 || passedCount === 0 ? 1 : 0;
