import { sql } from 'kysely';

import type { Database } from '../database/database';

/**
 * Runs `task` under a PostgreSQL advisory lock, or returns null if another
 * connection holds it. PostgreSQL releases the lock of a killed process.
 */
export const runExclusively = <Result>(
  database: Database,
  lockName: string,
  task: () => Promise<Result>,
): Promise<Result | null> =>
  database.connection().execute(async connection => {
    const lockId = sql`hashtext(${lockName})`;
    const { isAcquired } = await connection
      .selectNoFrom(
        sql<boolean>`pg_try_advisory_lock(${lockId})`.as('isAcquired'),
      )
      .executeTakeFirstOrThrow();
    if (!isAcquired) {
      return null;
    }
    try {
      return await task();
    } finally {
      await sql`SELECT pg_advisory_unlock(${lockId})`.execute(connection);
    }
  });
