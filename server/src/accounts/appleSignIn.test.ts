import {
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import type { Session } from '@sonnensoll/core/account';
import {
  ACCOUNT_PATH,
  APPLE_NONCE_PATH,
  APPLE_SIGN_IN_PATH,
} from '@sonnensoll/core/account';
import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import {
  getAuthHeaders,
  getOutcome,
  startAccountServer,
  TEST_EMAIL,
} from '@sonnensoll/test/support/accountServer';

import { createAppleClient } from './appleClient';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const { apple } = server.standIns;

const requestNonce = async () =>
  (await server.postJson(APPLE_NONCE_PATH)).json().nonce;

const createCredential = async (claims = {}) =>
  apple.createCredential({ nonce: await requestNonce(), ...claims });

const submitCredential = (credential: object) =>
  server.postJson(APPLE_SIGN_IN_PATH, credential);

const signInWithClaims = async (claims = {}) =>
  (await submitCredential(await createCredential(claims))).json<Session>();

test('a valid identity token signs in', async () => {
  const { account } = await signInWithClaims({ email: TEST_EMAIL });

  expect(account).toMatchObject({ provider: 'apple', email: TEST_EMAIL });
});

test('a later token without an email claim keeps account and address', async () => {
  const firstSession = await signInWithClaims({ email: TEST_EMAIL });

  const secondSession = await signInWithClaims({ email: undefined });

  expect(secondSession.account).toEqual(firstSession.account);
});

test('the email claim gives no access to the e-mail account', async () => {
  const emailSession = await server.signIn(TEST_EMAIL);

  const appleSession = await signInWithClaims({ email: TEST_EMAIL });

  expect(appleSession.account.uid).not.toBe(emailSession.account.uid);
});

test.each([
  ['a foreign audience', { aud: 'org.example.other' }],
  ['a foreign issuer', { iss: 'https://issuer.example' }],
  ['an expiry in the past', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('rejects a token with %s', async (_, claims) => {
  const response = await submitCredential(await createCredential(claims));

  expect(getOutcome(response)).toBe('400 invalid_apple_token');
});

const rsaKey = (await generateKeyPair('RS256')).privateKey;

test.each([
  ['another RSA key', { alg: 'RS256' }, rsaKey],
  ['an unknown key id', { alg: 'RS256', kid: 'unknown' }, rsaKey],
  ['HS256', { alg: 'HS256' }, new Uint8Array(32)],
])('rejects a token forged with %s', async (_, header, signingKey) => {
  const credential = await createCredential();
  const identityToken = await new SignJWT(decodeJwt(credential.identityToken))
    .setProtectedHeader({
      ...decodeProtectedHeader(credential.identityToken),
      ...header,
    })
    .sign(signingKey);

  const response = await submitCredential({ ...credential, identityToken });

  expect(getOutcome(response)).toBe('400 invalid_apple_token');
});

test('rejects an unsigned token', async () => {
  const credential = await createCredential();
  const identityToken = new UnsecuredJWT(
    decodeJwt(credential.identityToken),
  ).encode();

  const response = await submitCredential({ ...credential, identityToken });

  expect(getOutcome(response)).toBe('400 invalid_apple_token');
});

test('rejects a nonce that the server did not issue', async () => {
  const response = await submitCredential(
    await createCredential({ nonce: 'unknown' }),
  );

  expect(getOutcome(response)).toBe('400 sign_in_expired');
});

test('rejects an expired nonce', async () => {
  const nonce = await requestNonce();
  server.advanceClock(15 * MS_PER_MINUTE);

  const response = await submitCredential(
    await apple.createCredential({ nonce }),
  );

  expect(getOutcome(response)).toBe('400 sign_in_expired');
});

test('a nonce is single-use, also under concurrency', async () => {
  const credential = await createCredential();

  const responses = await Promise.all([
    submitCredential(credential),
    submitCredential(credential),
  ]);

  expect(responses.map(getOutcome).sort()).toEqual([
    '200',
    '400 sign_in_expired',
  ]);
});

test.each(['unavailable', 'malformedResponse', 'noResponse'] as const)(
  'a sign-in can be retried after the key endpoint fault %s',
  async fault => {
    const app = await server.createApp({
      appleClient: createAppleClient({
        ...apple.clientOptions,
        timeoutMs: 2_000,
      }),
    });
    const body = await createCredential();
    const request = { method: 'POST', url: APPLE_SIGN_IN_PATH, body } as const;
    apple.injectFault(fault, 1);

    const responses = [await app.inject(request), await app.inject(request)];

    expect(responses.map(getOutcome)).toEqual(['503 apple_unavailable', '200']);
  },
);

test('the dev route mints a credential that signs in', async () => {
  const credentialResponse = await server.postJson('/dev/apple/credential', {
    nonce: await requestNonce(),
  });

  const response = await submitCredential(credentialResponse.json());

  expect(getOutcome(response)).toBe('200');
});

describe('account deletion', () => {
  const deleteAccount = async (session: Session) => {
    const headers = getAuthHeaders(session);
    const response = await server.app.inject({
      method: 'DELETE',
      url: ACCOUNT_PATH,
      headers,
    });
    return response.json();
  };

  test('revokes the refresh token', async () => {
    const session = await signInWithClaims();
    const activeTokenCount = apple.activeRefreshTokens.size;

    const deletion = await deleteAccount(session);

    expect(deletion).toEqual({ requiresManualAppleRevocation: false });
    expect(apple.activeRefreshTokens.size).toBe(activeTokenCount - 1);
  });

  test('proceeds and requires manual revocation when Apple is down', async () => {
    const session = await signInWithClaims();
    apple.injectFault('unavailable');

    const deletion = await deleteAccount(session);

    expect(deletion).toEqual({ requiresManualAppleRevocation: true });
    expect((await server.pool.query('TABLE accounts')).rows).toEqual([]);
  });

  test('requires manual revocation after a failed code exchange', async () => {
    const credential = await createCredential();
    const response = await submitCredential({
      ...credential,
      authorizationCode: 'expired',
    });

    const deletion = await deleteAccount(response.json());

    expect(deletion).toEqual({ requiresManualAppleRevocation: true });
  });

  test("does not revoke the grant of another subject's code", async () => {
    const { identityToken } = await createCredential({ sub: 'anna' });
    const { authorizationCode } = await createCredential({ sub: 'ben' });
    const response = await submitCredential({
      identityToken,
      authorizationCode,
    });

    const deletion = await deleteAccount(response.json());

    expect(deletion).toEqual({ requiresManualAppleRevocation: true });
  });
});
