import PgBoss from 'pg-boss';
import { afterAll, expect, test } from 'vitest';

import { startAccountServer } from '@sonnensoll/test/support/accountServer';
import { insertPushTokens } from '@sonnensoll/test/support/insertPushTokens';

import { registerAccountJobs } from '../accounts/accountJobs';
import { registerPushJobs, WAKE_UP_QUEUE } from './pushJobs';

const server = await startAccountServer();
const { database, logger, getNowMs, standIns } = server;
const { pushClient } = standIns.dependencies;

const boss = new PgBoss({
  connectionString: server.databaseUrl,
  schedule: false,
});
await boss.start();
await registerPushJobs(boss, { database, logger, getNowMs, pushClient });
await registerAccountJobs(boss, { database, getNowMs });

afterAll(async () => {
  await boss.stop();
  await server.close();
});

test('schedules the wake-up in Berlin time, the receipts and the purge', async () => {
  expect(await boss.getSchedules()).toMatchObject([
    {
      name: WAKE_UP_QUEUE,
      cron: '*/20 12-14 * * *',
      timezone: 'Europe/Berlin',
    },
    { name: 'push-receipts' },
    { name: 'account-purge' },
  ]);
});

test('a queued job wakes the phones', async () => {
  const [token] = await insertPushTokens(server, 1);

  await boss.send(WAKE_UP_QUEUE, {});

  await expect
    .poll(() => standIns.push.takeMessages(token!), { timeout: 30_000 })
    .toHaveLength(1);
});
