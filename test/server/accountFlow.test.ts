import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';

import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { parseSignInLink } from '@sonnensoll/core/account';
import { EXPECTATION_PATH } from '@sonnensoll/core/api';
import {
  addDays,
  GERMAN_TIME_ZONE,
  getLocalDate,
} from '@sonnensoll/core/calendar';
import { startDevBackend } from '@sonnensoll/dev/server/startDevBackend';

import { createBackendServices } from '@/api/backend/createHttpBackend';
import { createRequestSender } from '@/api/inverters/http';
import { selectIsSignedIn } from '@/selectors/account';
import { selectBackupStatus } from '@/selectors/backup';
import { deleteAccount, signOut } from '@/tasks/account/session';
import { completeMailSignIn, requestSignInMail } from '@/tasks/account/signIn';
import { backUpNow } from '@/tasks/backup/upload';
import { refreshAll } from '@/tasks/refreshAll';
import { saveSystem } from '@/tasks/systems';

import type { Phone } from '../support/backupPhone';
import {
  confirmRecoveryCode,
  listCountersKwh,
  restoreFromAccount,
  startPhone,
  writeReading,
} from '../support/backupPhone';
import { buildSystem } from '../support/builders';
import { dumpDatabaseText } from '../support/dumpDatabase';
import { createTestDatabase } from '../support/testDatabase';

const system = buildSystem({ name: 'Scheunendach' });
const COUNTER_KWH = 87_654.321;

const logLines: string[] = [];
const testDatabase = await createTestDatabase();
const backend = await startDevBackend({
  databaseUrl: testDatabase.databaseUrl,
  port: 0,
  includeHistory: false,
  logger: pino({ level: 'trace' }, { write: line => logLines.push(line) }),
});

afterAll(async () => {
  await backend.close();
  await testDatabase.drop();
});

const requestSignIn = async (email = `${randomUUID()}@example.org`) => {
  const phone = await startPhone({
    ...createBackendServices(backend.url),
    clock: { now: Date.now },
  });
  await phone.store.dispatch(requestSignInMail(email));
  const { code, link } = backend.accounts.inbox.listMessages(email)[0]!;
  return { ...phone, email, code: code!, linkToken: parseSignInLink(link!)! };
};

const signIn = async (email?: string) => {
  const phone = await requestSignIn(email);
  await phone.store.dispatch(completeMailSignIn({ code: phone.code }));
  return phone;
};

const backUpSystem = async (phone: Phone) => {
  const today = getLocalDate(Date.now(), GERMAN_TIME_ZONE);
  await phone.store.dispatch(saveSystem(system));
  writeReading(phone, addDays(today, -40), COUNTER_KWH);
  await phone.store.dispatch(refreshAll());
  const recoveryCode = await confirmRecoveryCode(phone);
  await phone.store.dispatch(backUpNow());
  return recoveryCode;
};

/** Records the Authorization header of each request that this process serves, by path. */
const recordAuthorization = () => {
  const headersByPath = new Map<string, string | undefined>();
  const recordRequest = (message: unknown) => {
    const { url, headers } = (message as { request: IncomingMessage }).request;
    headersByPath.set(url!.split('?')[0]!, headers.authorization);
  };
  subscribe('http.server.request.start', recordRequest);
  onTestFinished(
    () => void unsubscribe('http.server.request.start', recordRequest),
  );
  return headersByPath;
};

test('after a move, database and log hold no address, reading, code or token', async () => {
  const oldPhone = await signIn();
  const recoveryCode = await backUpSystem(oldPhone);
  const newPhone = await signIn(oldPhone.email);
  await restoreFromAccount(newPhone, recoveryCode);
  await newPhone.store.dispatch(refreshAll());
  const pendingPhone = await requestSignIn(oldPhone.email);
  expect(listCountersKwh(newPhone)).toEqual([COUNTER_KWH]);

  const databaseText = await dumpDatabaseText(testDatabase);
  const logText = logLines.join('');

  expect(databaseText).toContain(oldPhone.email);
  expect(logText).toContain('Server listening');
  const secrets = [
    system.name,
    system.address,
    `${system.lat}`,
    `${system.lon}`,
    `${COUNTER_KWH}`,
    recoveryCode,
    oldPhone.services.session.token!,
    newPhone.services.session.token!,
    ...[oldPhone, newPhone, pendingPhone].flatMap(phone => [
      phone.code,
      phone.linkToken,
    ]),
  ];
  // A number counts only as a whole, because its digits occur in longer ones by chance.
  const isStored = (secret: string) =>
    new RegExp(`(?<![\\w.])${secret.replaceAll('.', '\\.')}(?!\\w)`).test(
      `${databaseText}\n${logText}`,
    );
  expect(secrets.filter(isStored)).toEqual([]);
});

test('the token goes with a weather request', async () => {
  const phone = await signIn();
  const headersByPath = recordAuthorization();

  await backUpSystem(phone);

  expect(headersByPath.get(EXPECTATION_PATH)).toBe(
    `Bearer ${phone.services.session.token}`,
  );
});

test('the token does not go with an inverter request', async () => {
  await signIn();
  const headersByPath = recordAuthorization();

  await createRequestSender(backend.url)({ path: '/inverter' });

  expect([...headersByPath]).toContainEqual(['/inverter', undefined]);
});

test('a link does not sign in another phone', async () => {
  const { linkToken } = await requestSignIn();
  const { store } = await requestSignIn();

  await expect(
    store.dispatch(completeMailSignIn({ linkToken })),
  ).rejects.toMatchObject({
    code: 'wrong_link',
  });
});

test('signing out revokes the token', async () => {
  const { store, services } = await signIn();
  const { token } = services.session;

  await store.dispatch(signOut());

  services.session.token = token;
  await expect(services.backend.account.getAccount()).rejects.toMatchObject({
    statusCode: 401,
  });
});

test('a 401 signs out and keeps the local data', async () => {
  const phone = await signIn();
  await backUpSystem(phone);
  await (await signIn(phone.email)).store.dispatch(deleteAccount());

  await phone.store.dispatch(backUpNow());

  expect(selectIsSignedIn(phone.store.getState())).toBe(false);
  expect(listCountersKwh(phone)).toEqual([COUNTER_KWH]);
});

test('a refused upload pauses the second phone', async () => {
  const firstPhone = await signIn();
  await backUpSystem(firstPhone);
  const secondPhone = await signIn(firstPhone.email);

  await backUpSystem(secondPhone);

  expect(selectBackupStatus(secondPhone.store.getState())).toBe('conflict');
});

test('a push token can be registered and removed', async () => {
  const { account } = (await signIn()).services.backend;
  const listTokens = () =>
    backend.database
      .selectFrom('pushTokens')
      .selectAll()
      .where('token', '=', 'ExponentPushToken[a]')
      .execute();

  await account.registerPushToken('ExponentPushToken[a]');
  expect(await listTokens()).toHaveLength(1);

  await account.removePushToken();
  expect(await listTokens()).toEqual([]);
});
