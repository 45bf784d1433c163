import type { Migration } from 'kysely';
import { Migrator } from 'kysely';

import { importDefault, listModuleNames } from '../cli/moduleDirectory';
import { getErrorMessage } from '../getErrorMessage';
import type { Database } from './database';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

const getMigrations = async (): Promise<Record<string, Migration>> => {
  const migrations: Record<string, Migration> = {};
  for (const name of await listModuleNames(MIGRATIONS_URL)) {
    migrations[name] = await importDefault<Migration>(MIGRATIONS_URL, name);
  }
  return migrations;
};

/** Applies pending migrations. Kysely's lock lets several servers call it. */
export const migrateDatabase = async (database: Database): Promise<void> => {
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error(`database migration failed: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
};
