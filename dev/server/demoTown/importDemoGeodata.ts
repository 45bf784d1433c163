import addressImporter from '@sonnensoll/server/cli/importers/addresses';
import lod2Importer from '@sonnensoll/server/cli/importers/lod2';
import postcodeImporter from '@sonnensoll/server/cli/importers/postcodes';
import registerImporter from '@sonnensoll/server/cli/importers/register';
import type { DatabaseConnection } from '@sonnensoll/server/database/database';

import { formatAddressFile } from './addressFile';
import { formatCityGmlFile } from './cityGmlFile';
import { importContent } from './importContent';
import { DEMO_BUILDINGS } from './layout';
import { formatPostcodeFile } from './postcodeFile';
import { DEMO_UNITS, formatRegisterFile } from './registerFile';

/** Loads the demo data through the production importers. Idempotent. */
export const importDemoGeodata = async (
  connection: DatabaseConnection,
): Promise<void> => {
  const files = [
    [postcodeImporter, 'DE.txt', formatPostcodeFile()],
    [addressImporter, 'sonnenfeld.txt', formatAddressFile()],
    [lod2Importer, 'Sonnenfeld_BY.gml', formatCityGmlFile(DEMO_BUILDINGS)],
    [registerImporter, 'EinheitenSolar_1.xml', formatRegisterFile(DEMO_UNITS)],
  ] as const;
  for (const [importer, fileName, content] of files) {
    await importContent(connection, importer, fileName, content);
  }
};
