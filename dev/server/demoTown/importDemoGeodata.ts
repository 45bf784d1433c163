import postcodeImporter from '@sonnensoll/server/cli/importers/postcodes';
import type { DatabaseConnection } from '@sonnensoll/server/database/database';

import { importContent } from './importContent';
import { formatPostcodeFile } from './postcodeFile';

/** Loads the demo data through the production importers. Idempotent. */
export const importDemoGeodata = async (
  connection: DatabaseConnection,
): Promise<void> => {
  await importContent(
    connection,
    postcodeImporter,
    'DE.txt',
    formatPostcodeFile(),
  );
};
