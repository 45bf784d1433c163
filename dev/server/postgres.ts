import { userInfo } from 'node:os';

import pg from 'pg';

/** An existing database whose role may create others. */
const ADMIN_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

const INSUFFICIENT_PRIVILEGE = '42501';

export const getDatabaseUrl = (databaseName: string): string => {
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  return url.href;
};

const runAdminQuery = async (
  text: string,
  values?: string[],
): Promise<pg.QueryResult> => {
  const client = new pg.Client(ADMIN_URL);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(ADMIN_URL).host}: start it, or set DATABASE_URL to a role that may create databases.`,
      { cause: error },
    );
  }
  try {
    return await client.query(text, values);
  } catch (error) {
    throw error instanceof pg.DatabaseError &&
      error.code === INSUFFICIENT_PRIVILEGE
      ? new Error(
          'The PostgreSQL role may not create databases: grant it CREATEDB, or set DATABASE_URL to one that may.',
          { cause: error },
        )
      : error;
  } finally {
    await client.end();
  }
};

export const ensureDatabase = async (databaseName: string): Promise<void> => {
  const { rowCount } = await runAdminQuery(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
};

export const dropDatabase = async (databaseName: string): Promise<void> => {
  await runAdminQuery(
    `DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
};
