import pRetry from 'p-retry';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { isConnectionError } from './isConnectionError';

const MAX_RECONNECT_DELAY_MS = 5000;
/** Occurs when two new servers create their queues at the same time. */
const DEADLOCK_DETECTED = '40P01';

type QueryResult = Pick<pg.QueryResult, 'rows'>;

const isTransient = (error: Error & { code?: string }): boolean =>
  isConnectionError(error) || error.code === DEADLOCK_DETECTED;

/** Creates pg-boss on `pool`, not yet started. */
export const createJobQueue = (
  pool: pg.Pool,
  logger: Logger,
  shutdownSignal: AbortSignal,
): PgBoss => {
  // pg-boss's timers can fire once more after it has stopped.
  const runQuery = (
    text: string,
    values: unknown[],
  ): Promise<QueryResult> | QueryResult =>
    pool.ending ? { rows: [] } : pool.query(text, values);
  // pg-boss does not await the query that completes a job. If that query failed
  // during a database restart, the unhandled rejection would end the process.
  const executeSql = (text: string, values: unknown[]): Promise<QueryResult> =>
    pRetry(() => runQuery(text, values), {
      forever: true,
      maxTimeout: MAX_RECONNECT_DELAY_MS,
      shouldRetry: error => isTransient(error) && !shutdownSignal.aborted,
    });
  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', error => logger.warn(`job queue error: ${error.message}`));
  return boss;
};
