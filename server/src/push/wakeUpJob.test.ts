import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { MS_PER_HOUR } from '@sonnensoll/core/calendar';
import { startPushStandIn } from '@sonnensoll/dev/server/push/pushStandIn';
import { startAccountServer } from '@sonnensoll/test/support/accountServer';
import { insertPushTokens } from '@sonnensoll/test/support/insertPushTokens';

import { connectDatabase } from '../database/database';
import { createPushClient } from './pushClient';
import type { WakeUpJobOptions } from './wakeUpJob';
import { runWakeUpJob } from './wakeUpJob';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const { database, logger, getNowMs } = server;
const { push } = server.standIns;
const { pushClient } = server.standIns.dependencies;

const runJob = (overrides: Partial<WakeUpJobOptions> = {}) =>
  runWakeUpJob({
    database,
    logger,
    getNowMs,
    pushClient,
    requestIntervalMs: 0,
    retryDelayMs: 1,
    ...overrides,
  });

const createPendingPromise = () => new Promise<never>(() => undefined);

const expectOneMessageEach = (tokens: string[]) => {
  const messageCounts = tokens.map(token => push.takeMessages(token).length);
  expect(new Set(messageCounts)).toEqual(new Set([1]));
};

test('the message is headless and has no content', async () => {
  const [token] = await insertPushTokens(server, 1);

  await runJob();

  expect(push.takeMessages(token!)).toEqual([
    {
      to: token,
      data: { type: 'wake-up' },
      contentAvailable: true,
      _contentAvailable: true,
      priority: 'normal',
      ttl: 14_400,
    },
  ]);
});

test('sends batches of 100', async () => {
  await insertPushTokens(server, 250);
  const sendWakeUps = vi.fn(pushClient.sendWakeUps);

  const summary = await runJob({ pushClient: { ...pushClient, sendWakeUps } });

  const batchSizes = sendWakeUps.mock.calls.map(([tokens]) => tokens.length);
  expect(batchSizes).toEqual([100, 100, 50]);
  expect(summary).toEqual({ sentCount: 250, failedBatchCount: 0 });
});

test.each([
  { localTime: '23:00', elapsedHours: 11, expectedCount: 0 },
  { localTime: '00:00', elapsedHours: 12, expectedCount: 1 },
])(
  'a second run at $localTime in Berlin sends $expectedCount',
  async ({ elapsedHours, expectedCount }) => {
    await insertPushTokens(server, 1);
    await runJob();
    server.advanceClock(elapsedHours * MS_PER_HOUR);

    const summary = await runJob();

    expect(summary?.sentCount).toBe(expectedCount);
  },
);

test('concurrent runs wake each phone once', async () => {
  const tokens = await insertPushTokens(server, 750);

  await Promise.all([runJob(), runJob(), runJob()]);

  expectOneMessageEach(tokens);
});

test('another server resumes the run of a killed one', async () => {
  const tokens = await insertPushTokens(server, 350);
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('application_name', 'killed');
  const killedServer = connectDatabase(databaseUrl.href, logger);
  const sendWakeUps = vi
    .fn(pushClient.sendWakeUps)
    .mockImplementationOnce(pushClient.sendWakeUps)
    .mockImplementation(createPendingPromise);
  void runJob({
    database: killedServer.database,
    pushClient: { ...pushClient, sendWakeUps },
  });
  const countWokenPhones = async () =>
    (
      await server.pool.query(
        'SELECT FROM push_tokens WHERE ticket_id IS NOT NULL',
      )
    ).rowCount;
  await expect.poll(countWokenPhones, { timeout: 30_000 }).toBe(100);
  await server.pool.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'killed'
  `);

  const summary = await vi.waitUntil(runJob, { timeout: 30_000 });

  expect(summary.sentCount).toBe(250);
  expectOneMessageEach(tokens);
});

test.each([
  'unavailable',
  'rateLimited',
  'malformedResponse',
  'noResponse',
] as const)('retries after the fault %s', async fault => {
  const tokens = await insertPushTokens(server, 3);
  push.injectFault(fault, 1);

  await runJob({
    pushClient: createPushClient({ baseUrl: push.baseUrl, timeoutMs: 2_000 }),
  });

  expectOneMessageEach(tokens);
});

test('a run stops early while the service is down', async () => {
  await insertPushTokens(server, 2_000);
  const stoppedService = await startPushStandIn();
  await stoppedService.close();

  const summary = await runJob({
    pushClient: createPushClient({ baseUrl: stoppedService.baseUrl }),
  });

  expect(summary).toEqual({ sentCount: 0, failedBatchCount: 6 });
});

test('the next run wakes the phones that an outage left out', async () => {
  const tokens = await insertPushTokens(server, 150);
  push.injectFault('unavailable');
  await runJob();
  push.clearFault();

  await runJob();

  expectOneMessageEach(tokens);
});

test('a shutdown ends the run after the batches in flight', async () => {
  await insertPushTokens(server, 1_000);
  const shutdown = new AbortController();
  const sendWakeUps = (tokens: string[]) => {
    shutdown.abort();
    return pushClient.sendWakeUps(tokens);
  };

  const summary = await runJob({
    pushClient: { ...pushClient, sendWakeUps },
    shutdownSignal: shutdown.signal,
  });

  expect(summary?.sentCount).toBeGreaterThanOrEqual(100);
  expect(summary?.sentCount).toBeLessThanOrEqual(600);
});

test('a 400 is not retried and does not stop the other batches', async () => {
  await insertPushTokens(server, 1_000);
  push.injectFault('badRequest', 1);

  expect(await runJob()).toEqual({ sentCount: 900, failedBatchCount: 1 });
});

test.each([
  { error: 'DeviceNotRegistered', expectedCount: 0 },
  { error: 'MessageRateExceeded', expectedCount: 1 },
])(
  'after a $error ticket the next run sends $expectedCount',
  async ({ error, expectedCount }) => {
    const [token] = await insertPushTokens(server, 3);
    push.failuresByToken.set(token!, { reportedIn: 'ticket', error });
    await runJob();
    push.failuresByToken.clear();

    const summary = await runJob();

    expect(summary?.sentCount).toBe(expectedCount);
  },
);

test('beforeWakeUp completes before the tokens are read', async () => {
  const summary = await runJob({
    beforeWakeUp: () => insertPushTokens(server, 1),
  });

  expect(summary?.sentCount).toBe(1);
});

test('the wake-up proceeds when beforeWakeUp rejects', async () => {
  const tokens = await insertPushTokens(server, 1);

  await runJob({
    beforeWakeUp: () => Promise.reject(new Error('intake failed')),
  });

  expectOneMessageEach(tokens);
  expect(server.getLogText()).toContain('beforeWakeUp failed');
});
