import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  errorResponseSchema,
  EXPECTATION_PATH,
  expectationResponseSchema,
} from '@sonnensoll/core/api';
import { listDates } from '@sonnensoll/core/calendar';
import { toFaceDay } from '@sonnensoll/core/expectation';
import { sumValues } from '@sonnensoll/core/math';
import { formatStationList } from '@sonnensoll/dev/server/weather/dwdFormats';
import { handlePvgisRequest } from '@sonnensoll/dev/server/weather/pvgisStandIn';
import { createTestDatabase } from '@sonnensoll/test/support/testDatabase';
import {
  DEFAULT_QUERY,
  getExpectationPath,
} from '@sonnensoll/test/support/testServer';
import {
  clearWeather,
  createDuettText,
  createScopedServer,
  createStation,
  importText,
  JUNE,
} from '@sonnensoll/test/support/weatherFixtures';

const STATION = createStation(18_001, 12);

const testDatabase = await createTestDatabase();
const { database } = testDatabase;
beforeEach(async () => {
  await clearWeather(testDatabase);
  await importText(database, formatStationList([STATION]));
  await importText(
    database,
    createDuettText(STATION, () => 6),
  );
});
afterAll(testDatabase.drop);

test('returns only the days that have weather', async () => {
  const server = await createScopedServer(testDatabase);

  const days = await server.getDays({ from: '2025-01-01', to: '2025-12-31' });

  expect(days).toMatchObject(
    listDates(JUNE).map(date => ({
      date,
      irradiationKwhM2: expect.closeTo(6),
      source: 'duett',
      distanceKm: 12,
    })),
  );
});

test('omits hours unless they are requested', async () => {
  const server = await createScopedServer(testDatabase);

  expect((await server.getDays())[0]).not.toHaveProperty('hours');
});

test.each([
  ['2025-06-01', 24],
  ['2025-03-30', 23],
  ['2025-10-26', 25],
])(
  'on %s, %i hours sum to the expected yield of the day',
  async (date, hourCount) => {
    const range = { from: date, to: date };
    await importText(
      database,
      createDuettText(STATION, () => 2, range),
    );
    const server = await createScopedServer(testDatabase);

    const [day] = await server.getDays({ ...range, resolution: 'hour' });

    const hours = day!.hours!.expectedKwhPerKwp;
    expect(hours).toHaveLength(hourCount);
    expect(sumValues(hours)).toBeCloseTo(toFaceDay(day!).expectedKwhPerKwp);
  },
);

test.each<[Record<string, string | number>, string, RegExp]>([
  [{ lat: 49.791 }, 'invalid_request', /two decimals/],
  [{ lat: 48.86, lon: 2.35 }, 'outside_germany', /outside Germany/],
  [{ from: '2024-01-01' }, 'invalid_request', /366 days/],
  [{ to: '2025-05-31' }, 'invalid_request', /before "from"/],
  [{ to: '2025-06-31' }, 'invalid_request', /date/],
  [{ tiltDeg: 91 }, 'invalid_request', /tiltDeg/],
])('refuses %j without calling PVGIS', async (overrides, code, message) => {
  const server = await createScopedServer(testDatabase);

  const response = await server.requestExpectation(overrides);

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code,
    message: expect.stringMatching(message),
  });
  expect(server.pvgis.requestUrls).toEqual([]);
});

test('an arbitrary parameter gets a valid response or status 400', async () => {
  const server = await createScopedServer(testDatabase);
  const names = fc.oneof(
    fc.constantFrom('resolution', ...Object.keys(DEFAULT_QUERY)),
    fc.string(),
  );
  const values = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.integer(),
  );

  await fc.assert(
    fc.asyncProperty(names, values, async (name, value) => {
      const response = await server.requestExpectation({ [name]: value });
      const schema =
        response.statusCode === 400
          ? errorResponseSchema
          : expectationResponseSchema;
      expect(schema.safeParse(response.json()).error).toBeUndefined();
    }),
  );
});

test.each(['0000', '0099', '1900', '9999'])(
  'the year %s has no days',
  async year => {
    const server = await createScopedServer(testDatabase);

    expect(
      await server.getDays({ from: `${year}-01-01`, to: `${year}-12-31` }),
    ).toEqual([]);
  },
);

test('1,000 simultaneous requests for a new face cause one set of PVGIS calls', async () => {
  const server = await createScopedServer(testDatabase);
  const dates = listDates(JUNE);

  const responses = await Promise.all(
    Array.from({ length: 1000 }, (_, index) =>
      server.requestExpectation({ to: dates[index % dates.length]! }),
    ),
  );

  expect(new Set(responses.map(response => response.statusCode))).toEqual(
    new Set([200]),
  );
  expect(server.pvgis.requestUrls.map(url => url.pathname)).toEqual([
    '/MRcalc',
    '/printhorizon',
    '/PVcalc',
  ]);
});

test('answers 503 while PVGIS sends invalid replies, then recovers', async () => {
  const server = await createScopedServer(testDatabase);

  server.pvgis.handleRequest = (_, response) => response.end('{}');
  const response = await server.requestExpectation();
  expect([response.statusCode, response.json().code]).toEqual([
    503,
    'upstream_unavailable',
  ]);

  server.pvgis.handleRequest = handlePvgisRequest;
  expect(await server.getDays()).toHaveLength(30);
});

test('the gzip body equals the plain body', async () => {
  const server = await createScopedServer(testDatabase);

  const response = await server.app.inject({
    url: getExpectationPath(),
    headers: { 'accept-encoding': 'br, gzip' },
  });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(response.rawPayload).toString()).toBe(
    (await server.requestExpectation()).body,
  );
});

test('logs no location, even when a request fails', async () => {
  const logLines: string[] = [];
  const logger = pino(
    { level: 'trace' },
    { write: line => logLines.push(line) },
  );
  const server = await createScopedServer(testDatabase, { logger });

  await server.requestExpectation();
  await server.requestExpectation({ lat: 49.791 });
  await server.app.inject('/unknown?lat=49.79');
  server.pvgis.handleRequest = (url, response) => response.end(url.search);
  await server.requestExpectation({ tiltDeg: 45 });

  expect(logLines.join()).toContain('PVGIS call failed');
  expect(logLines.join()).not.toMatch(/49\.79|9\.93/);
});

test('the health endpoint reports the latest day with weather', async () => {
  const { app } = await createScopedServer(testDatabase);

  expect((await app.inject('/health')).json()).toEqual({
    status: 'ok',
    latestWeatherDate: JUNE.to,
  });
});

test('the OpenAPI document lists the query parameters', async () => {
  const { app } = await createScopedServer(testDatabase);

  const { paths } = (await app.inject('/openapi.json')).json();

  expect(paths[EXPECTATION_PATH].get.parameters).toMatchObject(
    [...Object.keys(DEFAULT_QUERY), 'resolution'].map(name => ({ name })),
  );
});
