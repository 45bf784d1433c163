import { afterAll, beforeEach, expect, test } from 'vitest';

import { createDwdStandIn } from '@sonnensoll/dev/server/weather/dwdStandIn';
import type { StandInHandler } from '@sonnensoll/dev/server/weather/loopbackServer';
import {
  createTestDatabase,
  silentLogger,
} from '@sonnensoll/test/support/testDatabase';
import { startFakeUpstream } from '@sonnensoll/test/support/testServer';
import {
  clearWeather,
  createDuettFiles,
  createStation,
  JUNE,
  UPSTREAM_FAULTS,
} from '@sonnensoll/test/support/weatherFixtures';

import { createDwdClient } from './dwd/dwdClient';
import { DWD_FEEDS } from './dwd/feeds';
import { syncWeather } from './syncWeather';

const STATIONS = [createStation(18_001, 10), createStation(18_002, 20)];
const FAULT_TIMEOUT_MS = 50;

const testDatabase = await createTestDatabase();
const { database } = testDatabase;
beforeEach(() => clearWeather(testDatabase));
afterAll(testDatabase.drop);

const serveDuett = (kwhM2: number) =>
  createDwdStandIn(() => createDuettFiles(STATIONS, kwhM2));

const injectFault =
  (pathPattern: RegExp, fault: StandInHandler): StandInHandler =>
  (url, response) =>
    (pathPattern.test(url.pathname) ? fault : serveDuett(6))(url, response);

/** Runs one sync and returns the number of archives that it requested. */
const runSync = async (
  handleRequest: StandInHandler,
  { timeoutMs, signal }: { timeoutMs?: number; signal?: AbortSignal } = {},
) => {
  const { baseUrl, requestUrls, close } =
    await startFakeUpstream(handleRequest);
  const dwd = createDwdClient({ baseUrl, timeoutMs, retryDelayMs: 1 });
  await syncWeather(
    { database, dwd, getNowMs: Date.now, logger: silentLogger },
    { feeds: [DWD_FEEDS.duettRecent], signal },
  );
  await close();
  return requestUrls.filter(url => url.pathname.endsWith('.zip')).length;
};

const loadKwhM2ByStation = async () => {
  const days = await database
    .selectFrom('weatherDays')
    .selectAll()
    .where('date', '=', JUNE.from)
    .execute();
  return Object.fromEntries(
    days.map(day => [day.stationId, Math.round(day.totalWhM2 / 1000)]),
  );
};

test('does not download unchanged files again', async () => {
  expect(await runSync(serveDuett(4))).toBe(2);
  expect(await runSync(serveDuett(4))).toBe(0);
});

test('imports corrected files', async () => {
  await runSync(serveDuett(4));
  await runSync(serveDuett(6));

  expect(await loadKwhM2ByStation()).toEqual({ 18001: 6, 18002: 6 });
});

test.each(UPSTREAM_FAULTS)(
  'keeps the stored values while the DWD %s, then catches up',
  async (_, fault) => {
    await runSync(serveDuett(4));

    await runSync(fault, { timeoutMs: FAULT_TIMEOUT_MS });
    await runSync(injectFault(/\.zip$/, fault), {
      timeoutMs: FAULT_TIMEOUT_MS,
    });
    expect(await loadKwhM2ByStation()).toEqual({ 18001: 4, 18002: 4 });

    await runSync(serveDuett(6));
    expect(await loadKwhM2ByStation()).toEqual({ 18001: 6, 18002: 6 });
  },
);

test('one invalid file does not stop the others', async () => {
  await runSync(injectFault(/18002/, (_, response) => response.end('PK')));

  expect(await loadKwhM2ByStation()).toEqual({ 18001: 6 });
});

test('known stations are updated while the station list is unavailable', async () => {
  await runSync(serveDuett(4));
  await runSync(
    injectFault(/Stationen/, (_, response) => response.writeHead(404).end()),
  );

  expect(await loadKwhM2ByStation()).toEqual({ 18001: 6, 18002: 6 });
});

test('the signal interrupts a download that hangs', async () => {
  const controller = new AbortController();

  await runSync(
    injectFault(/\.zip$/, () => controller.abort()),
    { signal: controller.signal },
  );

  expect(await loadKwhM2ByStation()).toEqual({});
});
