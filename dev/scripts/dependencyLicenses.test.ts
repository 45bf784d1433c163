import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { LICENSES_URL, readDependencyLicenses } from './dependencyLicenses';

test('the licence list matches the lockfile (update it with "npm run licenses")', () => {
  expect(JSON.parse(readFileSync(LICENSES_URL, 'utf8'))).toEqual(
    readDependencyLicenses(),
  );
});
