import { afterAll, beforeEach, expect, test } from 'vitest';

import type { Session } from '@sonnensoll/core/account';
import {
  ACCOUNT_PATH,
  PUSH_TOKEN_PATH,
  SESSION_PATH,
  WAKE_UP_PUSH_DATA,
} from '@sonnensoll/core/account';
import {
  getAuthHeaders,
  startAccountServer,
} from '@sonnensoll/test/support/accountServer';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const PUSH_TOKEN = 'ExponentPushToken[first]';

const putPushToken = (session: Session, pushToken = PUSH_TOKEN) =>
  server.app.inject({
    method: 'PUT',
    url: PUSH_TOKEN_PATH,
    headers: getAuthHeaders(session),
    body: { pushToken },
  });

const sendDelete = (session: Session, url: string) =>
  server.app.inject({
    method: 'DELETE',
    url,
    headers: getAuthHeaders(session),
  });

const listStoredTokens = async () =>
  (await server.pool.query('TABLE push_tokens')).rows.map(row => row.token);

test("a new token replaces the session's previous one", async () => {
  const session = await server.signIn();
  await putPushToken(session);

  await putPushToken(session, 'ExponentPushToken[second]');

  expect(await listStoredTokens()).toEqual(['ExponentPushToken[second]']);
});

test('a token moves to the last session that registers it', async () => {
  const previousSession = await server.signIn();
  await putPushToken(previousSession);
  await putPushToken(await server.signIn('ben@example.org'));

  await sendDelete(previousSession, SESSION_PATH);

  expect(await listStoredTokens()).toEqual([PUSH_TOKEN]);
});

test.each([PUSH_TOKEN_PATH, SESSION_PATH, ACCOUNT_PATH])(
  'DELETE %s removes only the token of its caller',
  async url => {
    const session = await server.signIn();
    await putPushToken(session);
    await putPushToken(
      await server.signIn('ben@example.org'),
      'ExponentPushToken[other]',
    );

    await sendDelete(session, url);

    expect(await listStoredTokens()).toEqual(['ExponentPushToken[other]']);
  },
);

test('registering again does not cause a second wake-up that day', async () => {
  const session = await server.signIn();
  await putPushToken(session);
  await server.postJson('/dev/push/run');

  await putPushToken(session);
  await server.postJson('/dev/push/run');

  const response = await server.app.inject({
    url: '/dev/push/messages',
    query: { token: PUSH_TOKEN },
  });
  expect(response.json()).toMatchObject([{ data: WAKE_UP_PUSH_DATA }]);
});
