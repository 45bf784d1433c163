import { userInfo } from 'node:os';

import pg from 'pg';

import { isConnectionError } from '@sonnensoll/server/database/isConnectionError';

/** An existing database whose role may create others. */
const ADMIN_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

export const getDatabaseUrl = (databaseName: string): string => {
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  return url.href;
};

const describeConnectionError = (error: Error): string => {
  const { host } = new URL(ADMIN_URL);
  return isConnectionError(error)
    ? `Cannot connect to PostgreSQL at ${host}: start it, or set DATABASE_URL to a running server.`
    : `Cannot log in to PostgreSQL at ${host} (${error.message}): set DATABASE_URL to postgres://ROLE:PASSWORD@${host}/postgres with a role that may create databases.`;
};

const runAdminQuery = async (
  text: string,
  values?: string[],
): Promise<pg.QueryResult> => {
  const client = new pg.Client(ADMIN_URL);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(describeConnectionError(error as Error), { cause: error });
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
};

export const assertCanCreateDatabases = async (): Promise<void> => {
  const { rowCount } = await runAdminQuery(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  if (rowCount === 0) {
    throw new Error(
      'The PostgreSQL role may not create databases: grant it CREATEDB, or set DATABASE_URL to one that may.',
    );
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
