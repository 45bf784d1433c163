import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { afterAll, expect, test } from 'vitest';

import { errorResponseSchema, EXPECTATION_PATH } from '@sonnensoll/core/api';
import {
  ATTRIBUTIONS_PATH,
  PLACES_PATH,
  STREETS_PATH,
} from '@sonnensoll/core/places';
import { REGISTER_PATH } from '@sonnensoll/core/register';
import { AREA_PATH } from '@sonnensoll/core/roofs';
import { importDemoGeodata } from '@sonnensoll/dev/server/demoTown/importDemoGeodata';
import { getSignInPagePath } from '@sonnensoll/server/accounts/signInPage';

import { createTestDatabase } from '../support/testDatabase';
import { createTestServer, getExpectationPath } from '../support/testServer';

const RUN_OPTIONS = { numRuns: 40 };
const LOOKUP_PATHS = [STREETS_PATH, AREA_PATH, REGISTER_PATH];
const PARAMETERLESS_PATHS = [
  PLACES_PATH,
  ATTRIBUTIONS_PATH,
  getSignInPagePath('de'),
  '/health',
  '/openapi.json',
];

const testDatabase = await createTestDatabase();
const server = await createTestServer(testDatabase.databaseUrl);
await importDemoGeodata(server);
afterAll(async () => {
  await server.close();
  await testDatabase.drop();
});

const arbitraryText = fc.string({ unit: 'binary' });

/** Mostly well-formed, so that values reach the code behind the validation. */
const arbitraryCoordinate = (minDeg: number, maxDeg: number) =>
  fc.oneof(arbitraryText, fc.double().map(String), {
    arbitrary: fc
      .integer({ min: minDeg * 100, max: maxDeg * 100 })
      .map(hundredths => (hundredths / 100).toFixed(2)),
    weight: 6,
  });

const arbitraryLocation = fc.record({
  lat: arbitraryCoordinate(45, 57),
  lon: arbitraryCoordinate(4, 17),
});

const arbitraryHeaders = fc.dictionary(
  fc.constantFrom(
    'accept',
    'accept-encoding',
    'authorization',
    'content-type',
    'if-none-match',
    'x-forwarded-for',
  ),
  fc.oneof(fc.string(), fc.constantFrom('*', 'br', 'gzip;q=0', 'gzip;q=', ';')),
);

const expectSuccessOrRefusal = async (request: InjectOptions) => {
  const response = await server.app.inject(request);

  expect(response.statusCode).toBeOneOf([200, 400]);
  if (response.statusCode === 400) {
    expect(errorResponseSchema.parse(response.json()).message).not.toBe('');
  }
};

test.each(LOOKUP_PATHS)('%s serves or refuses an arbitrary location', url =>
  fc.assert(
    fc.asyncProperty(arbitraryLocation, query =>
      expectSuccessOrRefusal({ url, query }),
    ),
    RUN_OPTIONS,
  ),
);

test.each([...PARAMETERLESS_PATHS, ...LOOKUP_PATHS, EXPECTATION_PATH])(
  '%s serves or refuses an arbitrary query',
  url =>
    fc.assert(
      fc.asyncProperty(fc.dictionary(arbitraryText, arbitraryText), query =>
        expectSuccessOrRefusal({ url, query }),
      ),
      RUN_OPTIONS,
    ),
);

test.each([
  ...PARAMETERLESS_PATHS,
  ...LOOKUP_PATHS.map(path => `${path}?lat=49.79&lon=9.95`),
  getExpectationPath(),
])('%s serves or refuses arbitrary headers', url =>
  fc.assert(
    fc.asyncProperty(arbitraryHeaders, headers =>
      expectSuccessOrRefusal({ url, headers }),
    ),
    RUN_OPTIONS,
  ),
);
