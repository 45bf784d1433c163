import { afterAll, beforeEach, expect, test } from 'vitest';

import type { Session } from '@sonnensoll/core/account';
import { ACCOUNT_PATH, SESSION_PATH } from '@sonnensoll/core/account';
import { MS_PER_DAY } from '@sonnensoll/core/calendar';
import {
  getAuthHeaders,
  getOutcome,
  startAccountServer,
} from '@sonnensoll/test/support/accountServer';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const getAccount = (session: Session) =>
  server.app.inject({ url: ACCOUNT_PATH, headers: getAuthHeaders(session) });

const signOut = (session: Session) =>
  server.app.inject({
    method: 'DELETE',
    url: SESSION_PATH,
    headers: getAuthHeaders(session),
  });

test('the bearer token identifies the account', async () => {
  const session = await server.signIn();

  expect((await getAccount(session)).json()).toEqual(session.account);
});

test('responses are not cacheable', async () => {
  const response = await getAccount(await server.signIn());

  expect(response.headers['cache-control']).toBe('no-store');
});

test('sign-out revokes the token', async () => {
  const session = await server.signIn();

  await signOut(session);

  expect(getOutcome(await getAccount(session))).toBe('401 invalid_session');
});

test("sign-out keeps the account's other sessions", async () => {
  const otherSession = await server.signIn();

  await signOut(await server.signIn());

  expect(getOutcome(await getAccount(otherSession))).toBe('200');
});

test('a session expires after 400 idle days', async () => {
  const session = await server.signIn();

  server.advanceClock(400 * MS_PER_DAY);

  expect(getOutcome(await getAccount(session))).toBe('401 invalid_session');
});

test('a request restarts the idle timeout', async () => {
  const session = await server.signIn();
  server.advanceClock(399 * MS_PER_DAY);
  await getAccount(session);

  server.advanceClock(399 * MS_PER_DAY);

  expect(getOutcome(await getAccount(session))).toBe('200');
});
