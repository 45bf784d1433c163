import { createHash, randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  ACCOUNT_PATH,
  APPLE_NONCE_PATH,
  APPLE_SIGN_IN_PATH,
  BACKUP_CONTENT_TYPE,
  BACKUP_PATH,
  PUSH_TOKEN_PATH,
} from '@sonnensoll/core/account';
import { MS_PER_DAY, MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import {
  getAuthHeaders,
  startAccountServer,
} from '@sonnensoll/test/support/accountServer';
import {
  dumpDatabase,
  dumpDatabaseText,
} from '@sonnensoll/test/support/dumpDatabase';

import { purgeExpiredRows } from './accountJobs';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

/** Creates a row in every table of accounts, backups and push. */
const populateTables = async () => {
  const session = await server.signIn();
  const headers = getAuthHeaders(session);
  await server.app.inject({
    method: 'PUT',
    url: BACKUP_PATH,
    query: { writerId: randomUUID(), sequenceNumber: '1' },
    headers: { ...headers, 'content-type': BACKUP_CONTENT_TYPE },
    body: Buffer.from('ciphertext'),
  });
  await server.app.inject({
    method: 'PUT',
    url: PUSH_TOKEN_PATH,
    headers,
    body: { pushToken: 'ExponentPushToken[a]' },
  });
  const pendingSignIn = await server.requestSignIn();
  const { nonce } = (await server.postJson(APPLE_NONCE_PATH)).json();
  return { session, pendingSignIn, nonce };
};

const tablesSeededByMigrations = Object.keys(await dumpDatabase(server));

const listNonEmptyTables = async () =>
  Object.keys(await dumpDatabase(server))
    .filter(tableName => !tablesSeededByMigrations.includes(tableName))
    .sort();

test('the database and the log hold no secret and no client IP', async () => {
  const { apple } = server.standIns;
  const { session, pendingSignIn, nonce } = await populateTables();
  const credential = await apple.createCredential({ nonce });
  await server.postJson(APPLE_SIGN_IN_PATH, credential);

  const storedText = (await dumpDatabaseText(server)) + server.getLogText();

  expect(storedText).toContain(session.account.uid);
  expect(apple.activeRefreshTokens.size).toBe(1);
  expect(storedText.split(/\W/)).not.toContain(pendingSignIn.code);
  const secrets = [
    createHash('sha256').update(pendingSignIn.code).digest('hex'),
    pendingSignIn.requestSecret,
    pendingSignIn.linkToken!,
    session.sessionToken,
    credential.identityToken,
    ...apple.activeRefreshTokens,
    '127.0.0.1',
  ];
  expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
});

test('account deletion leaves only anonymous, expiring rows', async () => {
  const { session } = await populateTables();

  const response = await server.app.inject({
    method: 'DELETE',
    url: ACCOUNT_PATH,
    headers: getAuthHeaders(session),
  });

  expect(response.json()).toEqual({ requiresManualAppleRevocation: false });
  expect(await listNonEmptyTables()).toEqual([
    'apple_nonces',
    'rate_limit_counters',
  ]);
});

test.each([
  {
    age: '14 minutes',
    ageMs: 14 * MS_PER_MINUTE,
    expectedTables: [
      'accounts',
      'apple_nonces',
      'backups',
      'push_tokens',
      'rate_limit_counters',
      'sessions',
      'sign_in_requests',
    ],
  },
  {
    age: '1 day',
    ageMs: MS_PER_DAY,
    expectedTables: ['accounts', 'backups', 'push_tokens', 'sessions'],
  },
  {
    age: '400 days',
    ageMs: 400 * MS_PER_DAY,
    expectedTables: ['accounts', 'backups'],
  },
])(
  'the purge after $age deletes only the expired rows',
  async ({ ageMs, expectedTables }) => {
    await populateTables();
    server.advanceClock(ageMs);

    await purgeExpiredRows(server);

    expect(await listNonEmptyTables()).toEqual(expectedTables);
  },
);
