import { afterAll, expect, test } from 'vitest';

import { expectationResponseSchema } from '@sonnensoll/core/api';
import { getYearRange, listYears } from '@sonnensoll/core/calendar';
import { toFaceDay } from '@sonnensoll/core/expectation';
import { sumBy } from '@sonnensoll/core/math';
import { createTestDatabase } from '@sonnensoll/test/support/testDatabase';
import { getExpectationPath } from '@sonnensoll/test/support/testServer';

import { startDevBackend } from './startDevBackend';

const TODAY = '2025-06-15';

const { databaseUrl, drop } = await createTestDatabase();
const backend = await startDevBackend({
  databaseUrl,
  port: 0,
  getNowMs: () => Date.parse(TODAY),
});
afterAll(async () => {
  await backend.close();
  await drop();
});

const fetchDays = async (overrides: Record<string, string | number>) => {
  const response = await fetch(backend.url + getExpectationPath(overrides));
  return expectationResponseSchema
    .parse(await response.json())
    .days.map(toFaceDay);
};

test.each([
  ['List on Sylt', 55.02, 8.43],
  ['Borkum', 53.59, 6.67],
  ['Heringsdorf', 53.95, 14.17],
  ['Görlitz', 51.15, 14.98],
  ['Oberstdorf', 47.41, 10.28],
  ['Weil am Rhein', 47.59, 7.62],
])('serves today in %s', async (_, lat, lon) => {
  expect(await fetchDays({ lat, lon, from: TODAY, to: TODAY })).toHaveLength(1);
});

test('the weather of 2005 to 2023 has no bias against the typical yield', async () => {
  await backend.historyLoaded;
  const years = listYears({ from: '2005-01-01', to: '2023-12-31' });

  const days = (
    await Promise.all(years.map(year => fetchDays({ ...getYearRange(year) })))
  ).flat();

  const ratio =
    sumBy(days, day => day.expectedKwhPerKwp) /
    sumBy(days, day => day.typicalKwhPerKwp);
  expect(days).toHaveLength(6939);
  expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
});

test('allows requests from a page on localhost', async () => {
  const origin = 'http://localhost:8081';

  const response = await fetch(`${backend.url}/health`, {
    headers: { origin },
  });

  expect(response.headers.get('access-control-allow-origin')).toBe(origin);
});
