import { readFileSync } from 'node:fs';

import { afterAll, expect, test } from 'vitest';

import { BACKUP_PATH } from '@sonnensoll/core/account';
import { dumpDatabase } from '@sonnensoll/test/support/dumpDatabase';
import { createUnmigratedDatabase } from '@sonnensoll/test/support/testDatabase';
import { createTestServer } from '@sonnensoll/test/support/testServer';

const testDatabase = await createUnmigratedDatabase();
await testDatabase.pool.query(
  readFileSync(new URL('fixtures/schema-006.sql', import.meta.url), 'utf8'),
);
const expectedRowsByTable = await dumpDatabase(testDatabase);
// The server applies all later migrations when it starts.
const server = await createTestServer(testDatabase.databaseUrl, {
  getNowMs: () => Date.parse('2026-05-10T10:00Z'),
});
const migratedRowsByTable = await dumpDatabase(testDatabase);

afterAll(async () => {
  await server.close();
  await testDatabase.drop();
});

test('migrating schema 006 keeps every row', () => {
  expect(migratedRowsByTable).toMatchObject(expectedRowsByTable);
});

test('a session of schema 006 downloads its backup', async () => {
  const response = await server.app.inject({
    url: BACKUP_PATH,
    query: { revision: '00000000-0000-4000-8000-000000000003' },
    headers: { authorization: 'Bearer fixture-session-token' },
  });

  expect(response.body).toBe('ciphertext');
});

test('the weather and climate of schema 006 are served without PVGIS', async () => {
  const days = await server.getDays({ from: '2026-05-01', to: '2026-05-02' });

  expect(days.map(day => day.irradiationKwhM2)).toEqual([6.753, 4.172]);
  expect(server.pvgis.requestUrls).toEqual([]);
});
