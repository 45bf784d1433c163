import pRetry from 'p-retry';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { isConnectionError } from './isConnectionError';

const MAX_RECONNECT_DELAY_MS = 5000;
/** Occurs when two new servers create their queues at the same time. */
const DEADLOCK_DETECTED = '40P01';

const isTransient = (error: Error & { code?: string }): boolean =>
  isConnectionError(error) || error.code === DEADLOCK_DETECTED;

/** Creates pg-boss on `pool`, not yet started. */
export const createJobQueue = (
  pool: pg.Pool,
  logger: Logger,
  shutdownSignal: AbortSignal,
): PgBoss => {
  // A job fetched during shutdown can end after the pool has. Its completion must
  // not reject, so it stays pending, and the job expires as after a kill.
  const runQuery = (
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> =>
    pool.ending ? new Promise(() => undefined) : pool.query(text, values);
  // pg-boss does not await the query that completes a job. If that query failed
  // during a database restart, the unhandled rejection would end the process.
  const executeSql = (
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> =>
    pRetry(() => runQuery(text, values), {
      forever: true,
      maxTimeout: MAX_RECONNECT_DELAY_MS,
      shouldRetry: error => isTransient(error) && !shutdownSignal.aborted,
    });
  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', error => logger.warn(`job queue error: ${error.message}`));
  return boss;
};
