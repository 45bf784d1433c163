import type PgBoss from 'pg-boss';

import type { AccountContext } from './accountContext';

type PurgeOptions = Pick<AccountContext, 'database' | 'getNowMs'>;

const PURGE_QUEUE = 'account-purge';
const PURGE_CRON = '10 * * * *';

const EXPIRING_TABLES = [
  'signInRequests',
  'appleNonces',
  'rateLimitCounters',
  'sessions',
] as const;

export const purgeExpiredRows = async ({
  database,
  getNowMs,
}: PurgeOptions): Promise<void> => {
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expiresAt', '<=', new Date(getNowMs()))
      .execute();
  }
};

export const registerAccountJobs = async (
  boss: PgBoss,
  options: PurgeOptions,
): Promise<void> => {
  await boss.createQueue(PURGE_QUEUE);
  await boss.schedule(PURGE_QUEUE, PURGE_CRON);
  await boss.work(PURGE_QUEUE, () => purgeExpiredRows(options));
};
