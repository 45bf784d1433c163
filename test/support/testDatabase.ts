import { randomBytes } from 'node:crypto';

import { pino } from 'pino';

import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
} from '@sonnensoll/dev/server/postgres';
import type { DatabaseConnection } from '@sonnensoll/server/database/database';
import { connectDatabase } from '@sonnensoll/server/database/database';
import { migrateDatabase } from '@sonnensoll/server/database/migrateDatabase';

export interface TestDatabase extends DatabaseConnection {
  databaseUrl: string;
  drop: () => Promise<void>;
}

export const silentLogger = pino({ level: 'silent' });

/** Creates a database with a random name and no tables. */
export const createUnmigratedDatabase = async (): Promise<TestDatabase> => {
  const databaseName = `sonnensoll_test_${randomBytes(6).toString('hex')}`;
  await ensureDatabase(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const connection = connectDatabase(databaseUrl, silentLogger);
  return {
    ...connection,
    databaseUrl,
    drop: async () => {
      await connection.database.destroy();
      await dropDatabase(databaseName);
    },
  };
};

/** Creates an empty, migrated database with a random name. */
export const createTestDatabase = async (): Promise<TestDatabase> => {
  const testDatabase = await createUnmigratedDatabase();
  await migrateDatabase(testDatabase.database);
  return testDatabase;
};
