import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { sumBy } from '@sonnensoll/core/math';
import {
  ATTRIBUTIONS_PATH,
  attributionsResponseSchema,
  createPlaceIndex,
  matchPlaces,
  PLACES_PATH,
  placesResponseSchema,
} from '@sonnensoll/core/places';
import type { RegisterUnit } from '@sonnensoll/core/register';
import {
  decodeRegisterUnits,
  rankRegisterUnits,
  REGISTER_PATH,
  registerResponseSchema,
} from '@sonnensoll/core/register';
import type { Importer } from '@sonnensoll/server/cli/importer';
import addressImporter from '@sonnensoll/server/cli/importers/addresses';
import lod2Importer from '@sonnensoll/server/cli/importers/lod2';
import postcodeImporter from '@sonnensoll/server/cli/importers/postcodes';
import registerImporter from '@sonnensoll/server/cli/importers/register';

import { findHouse } from '../../support/geodataLookup';
import type { GeodataServer } from '../../support/geodataServer';
import { createGeodataServer } from '../../support/geodataServer';
import type { ConformanceContext, ConformanceSuite } from '../suite';

interface LookupContext extends ConformanceContext {
  server: GeodataServer;
  importSample: (importer: Importer, relativePath: string) => Promise<string>;
}

const WILDSTRASSE_SPELLINGS = [
  'Wildstr. 49, Essen',
  'wildstraße 49 45356 essen',
  'Wilstr. 49, Esen',
];

const BUILDING_IDS_BY_ADDRESS = {
  'Welkerhude 50, Essen': 'DENW22AL500004f1',
  'Von-Byland-Str. 82, Selfkant': 'DENW43AL00001j64',
  'Auf der Laak 17, Wesel': 'DENW34AL0000rDks',
  'Ganzhornstraße 113, 74172 Neckarsulm': 'DEBW_0010002n9Jv',
  'Schillerstraße 13a, Dresden': 'DESNALK0pF001gGp',
  'Osnabrücker Straße 21, Berlin': 'BLDG_0003000e00234d86',
  'Arcisstraße 21, München': 'DEBY_LOD2_4959457',
};

const checkPostcodes = async ({
  server,
  importSample,
  runCheck,
}: LookupContext): Promise<void> => {
  await runCheck(
    'GeoNames: 16,477 rows, 8,308 postcodes and their positions',
    async () => {
      assert.equal(
        await importSample(postcodeImporter, 'addresses/geonames-DE.txt'),
        '16477 records imported, 0 skipped',
      );
      const index = createPlaceIndex(
        placesResponseSchema.parse(await server.getJson(PLACES_PATH)),
      );
      const listMatches = (text: string): string[] =>
        matchPlaces(index, text).map(
          ({ town, lat, lon }) => `${town} ${lat} ${lon}`,
        );
      assert.equal(
        new Set(index.postcodes.map(entry => entry.postcode)).size,
        8308,
      );
      assert.deepEqual(listMatches('01326'), ['Dresden 51.054 13.816']);
      assert.deepEqual(listMatches('45356'), ['Essen 51.482 6.975']);
      assert.equal(listMatches('52538').length, 2);
    },
  );
};

const checkRegister = async ({
  server,
  importSample,
  runCheck,
}: LookupContext): Promise<void> => {
  await runCheck(
    'register of Cleebronn: 311 units with 9,970.752 kWp',
    async () => {
      await importSample(registerImporter, 'mastr/cleebronn-solar-units.csv');
      const response = await server.getJson(REGISTER_PATH, {
        lat: 49.045,
        lon: 9.037,
      });
      const units = decodeRegisterUnits(registerResponseSchema.parse(response));
      const countOrientation = (
        orientation: RegisterUnit['orientation'],
      ): number =>
        units.filter(unit => unit.orientation === orientation).length;
      assert.equal(units.length, 311);
      assert.equal(sumBy(units, unit => unit.kwp).toFixed(3), '9970.752');
      assert.equal(units.filter(unit => unit.isPlugIn).length, 35);
      assert.equal(countOrientation('south'), 114);
      assert.equal(countOrientation('eastWest'), 21);
      assert.equal(countOrientation(null), 31);

      const [best] = rankRegisterUnits(units, { kwp: 3.4, startYear: 2001 });
      assert.deepEqual(
        [best?.id, best?.moduleCount, best?.startDate],
        ['SEE979802546477', 28, '2001-05-29'],
      );
    },
  );
};

const checkImports = async ({
  server,
  importSample,
  runCheck,
  samplesDirectory,
}: LookupContext): Promise<void> => {
  await runCheck('addresses of Essen: 102,981 points', async () => {
    // 99,584 points have a number, and 3 of these have a placeholder street.
    assert.equal(
      await importSample(
        addressImporter,
        'addresses/hauskoordinaten_essen_2022-10-05_4326.zip',
      ),
      '99581 records imported, 3400 skipped',
    );
    const { rowCount: suffixCount } = await server.pool.query(
      "SELECT FROM addresses WHERE house_number ~ '[a-z]$'",
    );
    assert.equal(suffixCount, 9597);
  });
  await runCheck('LoD2 tiles are credited to their five states', async () => {
    const fileNames = await readdir(join(samplesDirectory, 'lod2'));
    for (const fileName of fileNames.filter(name => name.endsWith('.gz'))) {
      await importSample(lod2Importer, join('lod2', fileName));
    }
    const { attributions } = attributionsResponseSchema.parse(
      await server.getJson(ATTRIBUTIONS_PATH),
    );
    const credits = attributions.filter(({ kind }) => kind === 'lod2');
    assert.equal(credits.length, 5);
    assert.ok(credits.every(credit => credit.license !== null));
  });
};

const checkHouses = async ({
  server,
  runCheck,
}: LookupContext): Promise<void> => {
  for (const text of WILDSTRASSE_SPELLINGS) {
    await runCheck(
      `"${text}" has two faces at 34.3°, facing 89.5° and 269.5°`,
      async () => {
        const { building } = await findHouse(server, text);
        assert.equal(building?.id, 'DENW22AL500001kE');
        assert.deepEqual(
          building.faces.map(face => [face.tiltDeg, face.azimuthDeg]),
          [
            [34.3, 269.5],
            [34.3, 89.5],
          ],
        );
      },
    );
  }
  for (const [text, expectedId] of Object.entries(BUILDING_IDS_BY_ADDRESS)) {
    await runCheck(`"${text}" is ${expectedId}`, async () => {
      assert.equal((await findHouse(server, text)).building?.id, expectedId);
    });
  }
};

const runSuite: ConformanceSuite = async context => {
  const server = await createGeodataServer();
  const lookupContext: LookupContext = {
    ...context,
    server,
    importSample: (importer, relativePath) =>
      importer.importFile(join(context.samplesDirectory, relativePath), {
        ...server,
        reportProgress: () => undefined,
      }),
  };
  try {
    await checkPostcodes(lookupContext);
    await checkRegister(lookupContext);
    await checkImports(lookupContext);
    await checkHouses(lookupContext);
  } finally {
    await server.close();
  }
};

export default runSuite;
