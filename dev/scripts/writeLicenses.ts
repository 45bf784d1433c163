import { writeFileSync } from 'node:fs';

import { LICENSES_URL, readDependencyLicenses } from './dependencyLicenses';

writeFileSync(
  LICENSES_URL,
  `${JSON.stringify(readDependencyLicenses(), null, 2)}\n`,
);
