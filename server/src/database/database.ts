import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

/** Each subject adds its tables by declaration merging, in its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  /** The pool behind `database`, for COPY. `database.destroy()` ends it. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg turns a DATE into midnight in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, isoDate => isoDate);

export const connectDatabase = (
  databaseUrl: string,
  logger: Logger,
): DatabaseConnection => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled "error" event would end the process when PostgreSQL restarts.
  const logConnectionError = (error: Error): void =>
    logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
};
