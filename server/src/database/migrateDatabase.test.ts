import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '@sonnensoll/test/support/testDatabase';

import { migrateDatabase } from './migrateDatabase';

test('migrating twice keeps the data', async () => {
  const { database, pool, drop } = await createTestDatabase();
  onTestFinished(drop);
  await pool.query(
    "INSERT INTO places (postcode, town, state, lat, lon) VALUES ('97070', 'Würzburg', 'Bayern', 49.79, 9.93)",
  );

  await migrateDatabase(database);

  expect((await pool.query('SELECT town FROM places')).rows).toEqual([
    { town: 'Würzburg' },
  ]);
});
