import { fork } from 'node:child_process';
import { once } from 'node:events';

import { pino } from 'pino';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { ACCOUNT_PATH } from '@sonnensoll/core/account';
import { AREA_PATH } from '@sonnensoll/core/roofs';
import { formatStationList } from '@sonnensoll/dev/server/weather/dwdFormats';
import { createDwdStandIn } from '@sonnensoll/dev/server/weather/dwdStandIn';
import { handlePvgisRequest } from '@sonnensoll/dev/server/weather/pvgisStandIn';
import { generateToken } from '@sonnensoll/server/accounts/secrets';

import { createTestDatabase } from '../support/testDatabase';
import { createTestServer, getExpectationPath } from '../support/testServer';
import {
  clearWeather,
  createDuettFiles,
  createDuettText,
  createScopedServer,
  createStation,
  importText,
} from '../support/weatherFixtures';
import { startDatabaseProxy } from './databaseProxy';

const STATION = createStation(18_001, 10);
const POLLING = { timeout: 40_000 };
const handleDwdRequest = createDwdStandIn(() => createDuettFiles([STATION], 4));

const testDatabase = await createTestDatabase();
const { database, databaseUrl, pool } = testDatabase;
beforeEach(async () => {
  await clearWeather(testDatabase);
  await pool.query('DROP SCHEMA IF EXISTS pgboss CASCADE');
});
afterAll(testDatabase.drop);

const waitForRow = (query: string) =>
  vi.waitUntil(async () => (await pool.query(query)).rowCount, POLLING);

const waitForCompletedSync = () =>
  waitForRow(
    "SELECT FROM pgboss.job WHERE name = 'weather-sync' AND state = 'completed'",
  );

const importJune = async (kwhM2: number) => {
  await importText(database, formatStationList([STATION]));
  await importText(
    database,
    createDuettText(STATION, () => kwhM2),
  );
};

describe('a database outage', () => {
  const startProxy = async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.close);
    return proxy;
  };

  test.each([getExpectationPath(), `${AREA_PATH}?lat=50&lon=10`, '/health'])(
    '%s answers 503, then recovers',
    async url => {
      const proxy = await startProxy();
      const { app } = await createScopedServer(proxy);
      await app.inject(url);

      proxy.setAvailable(false);
      expect((await app.inject(url)).statusCode).toBe(503);

      proxy.setAvailable(true);
      expect((await app.inject(url)).statusCode).toBe(200);
    },
  );

  test('a session check answers 503, because a 401 would sign the phone out', async () => {
    const proxy = await startProxy();
    const { app } = await createScopedServer(proxy);
    proxy.setAvailable(false);

    const response = await app.inject({
      url: ACCOUNT_PATH,
      headers: { authorization: `Bearer ${generateToken()}` },
    });

    expect(response.statusCode).toBe(503);
  });

  test('a job that ends during the outage is completed afterwards', async () => {
    const proxy = await startProxy();
    const logLines: string[] = [];
    const logger = pino({}, { write: line => logLines.push(line) });
    const server = await createScopedServer(proxy, { logger });
    server.dwd.handleRequest = (url, response) => {
      proxy.setAvailable(false);
      handleDwdRequest(url, response);
    };

    await server.startJobs();
    await vi.waitUntil(
      () => logLines.join().includes('DWD sync ended'),
      POLLING,
    );
    await server.app.inject('/health');
    proxy.setAvailable(true);

    expect(await waitForCompletedSync()).toBeGreaterThan(0);
  });
});

describe('two servers on one database', () => {
  const createServerPair = () =>
    Promise.all([
      createScopedServer(testDatabase),
      createScopedServer(testDatabase),
    ]);

  test('download each DWD file once', async () => {
    const servers = await createServerPair();
    for (const server of servers) {
      server.dwd.handleRequest = handleDwdRequest;
    }

    await Promise.all(servers.map(server => server.startJobs()));
    await waitForCompletedSync();

    const urls = servers.flatMap(server => server.dwd.requestUrls);
    expect(urls.filter(url => url.pathname.endsWith('.zip'))).toHaveLength(1);
  });

  test('share the PVGIS data that one of them fetched', async () => {
    const [first, second] = await createServerPair();

    await first.getDays();
    await second.getDays();

    expect(second.pvgis.requestUrls).toEqual([]);
  });

  test('both serve a correction as soon as it is imported elsewhere', async () => {
    const servers = await createServerPair();
    await importJune(4);
    await Promise.all(servers.map(server => server.getDays()));

    await importJune(6);

    for (const server of servers) {
      expect((await server.getDays())[0]?.irradiationKwhM2).toBeCloseTo(6);
    }
  });
});

test('a sync that is killed within a file is completed by the next job', async () => {
  const server = await createScopedServer(testDatabase);
  server.dwd.handleRequest = handleDwdRequest;
  // The lock suspends the import after it has written the series, before the days.
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE weather_days');
  const child = fork(
    new URL('syncProcess.ts', import.meta.url),
    [databaseUrl, server.dwd.baseUrl],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  await waitForRow(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );

  child.kill('SIGKILL');
  await once(child, 'exit');
  await lockHolder.query('COMMIT');
  lockHolder.release();
  expect((await pool.query('SELECT FROM weather_series')).rowCount).toBe(0);

  await server.startJobs();
  await waitForCompletedSync();
  expect(await server.getDays()).toHaveLength(30);
});

test('shutdown lets a running request finish', async () => {
  await importJune(4);
  const server = await createTestServer(databaseUrl);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  let closed: Promise<void> | undefined;
  server.pvgis.handleRequest = (pvgisUrl, response) => {
    closed ??= server.close();
    handlePvgisRequest(pvgisUrl, response);
  };

  const response = await fetch(url + getExpectationPath());

  expect((await response.json()).days).toHaveLength(30);
  await closed;
});
