import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import {
  PLACES_PATH,
  placesResponseSchema,
  STREETS_PATH,
  streetsResponseSchema,
} from '@sonnensoll/core/places';
import {
  REGISTER_PATH,
  registerResponseSchema,
} from '@sonnensoll/core/register';
import { AREA_PATH, areaResponseSchema } from '@sonnensoll/core/roofs';
import { formatAddressFile } from '@sonnensoll/dev/server/demoTown/addressFile';
import { formatCityGmlFile } from '@sonnensoll/dev/server/demoTown/cityGmlFile';
import { importContent } from '@sonnensoll/dev/server/demoTown/importContent';
import {
  DEMO_BUILDINGS,
  DEMO_TOWN,
} from '@sonnensoll/dev/server/demoTown/layout';
import { formatPostcodeFile } from '@sonnensoll/dev/server/demoTown/postcodeFile';
import {
  DEMO_UNITS,
  formatRegisterFile,
} from '@sonnensoll/dev/server/demoTown/registerFile';
import { createGeodataServer } from '@sonnensoll/test/support/geodataServer';
import { arbitraryCorruption } from '@sonnensoll/test/support/textCorruption';

import addressImporter from '../cli/importers/addresses';
import lod2Importer from '../cli/importers/lod2';
import postcodeImporter from '../cli/importers/postcodes';
import registerImporter from '../cli/importers/register';

const server = await createGeodataServer();
afterAll(server.close);
await importContent(server, postcodeImporter, 'DE.txt', formatPostcodeFile());

const { center } = DEMO_TOWN;
const GEO_JSON = JSON.stringify({
  features: [
    {
      properties: { street: 'Ring', number: 7, postcode: DEMO_TOWN.postcode },
      geometry: { coordinates: [center.lon, center.lat] },
    },
  ],
});
const REGISTER_CSV = `MaStR-Nr. der Einheit;Postleitzahl;Bruttoleistung der Einheit;Inbetriebnahmedatum der Einheit;Anzahl der Solar-Module;Energieträger
SEE900000000001;${DEMO_TOWN.postcode};9,8;31.7.2019;28;Solare Strahlungsenergie
`;
const REGISTER_XML = formatRegisterFile(DEMO_UNITS.slice(0, 2)).toString(
  'utf16le',
);

const assertValidLookups = async () => {
  placesResponseSchema.parse(await server.getJson(PLACES_PATH));
  streetsResponseSchema.parse(await server.getJson(STREETS_PATH, center));
  areaResponseSchema.parse(await server.getJson(AREA_PATH, center));
  registerResponseSchema.parse(await server.getJson(REGISTER_PATH, center));
};

test.each([
  ['EinheitenSolar_1.xml', registerImporter, REGISTER_XML, 'utf16le'],
  ['units.csv', registerImporter, REGISTER_CSV, 'utf8'],
  ['addresses.txt', addressImporter, formatAddressFile(), 'utf8'],
  ['addresses.geojson', addressImporter, GEO_JSON, 'utf8'],
  [
    'town.gml',
    lod2Importer,
    formatCityGmlFile(DEMO_BUILDINGS.slice(0, 2)),
    'utf8',
  ],
  ['DE.txt', postcodeImporter, formatPostcodeFile(), 'utf8'],
] as const)(
  'a corrupted %s is refused or leaves every lookup valid',
  (fileName, importer, text, encoding) =>
    fc.assert(
      fc.asyncProperty(arbitraryCorruption, corruptText =>
        importContent(
          server,
          importer,
          fileName,
          Buffer.from(corruptText(text), encoding),
        ).then(assertValidLookups, (error: Error) => {
          // A TypeError or a database error would be a crash, not a refusal.
          expect(error.name, error.message).toBe('Error');
        }),
      ),
      { numRuns: 12 },
    ),
);
