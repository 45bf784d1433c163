import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';

import * as api from '@sonnensoll/core/account';
import { errorResponseSchema } from '@sonnensoll/core/api';
import {
  getAuthHeaders,
  getOutcome,
  startAccountServer,
} from '@sonnensoll/test/support/accountServer';

const server = await startAccountServer();
afterAll(server.close);

const authHeaders = getAuthHeaders(await server.signIn());
const { requestSecret, code, linkToken } = await server.requestSignIn();

const RUN_OPTIONS = { numRuns: 40 };

const arbitraryText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', 'x'.repeat(10_000)),
);
const arbitraryValue = fc.oneof(arbitraryText, fc.jsonValue());

/** Generates copies of `validFields` with one field replaced. */
const corruptOneField = <Value>(
  validFields: Record<string, Value>,
  replacement: fc.Arbitrary<Value>,
) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(validFields)), replacement)
    .map(([fieldName, value]) => ({ ...validFields, [fieldName]: value }));

const expectClientError = async (request: InjectOptions) => {
  const response = await server.app.inject({
    ...request,
    headers: { ...authHeaders, ...request.headers },
  });

  expect(getOutcome(response)).toMatch(/^4\d\d [a-z_]+$/);
  expect(errorResponseSchema.parse(response.json()).message).not.toBe('');
};

describe.each([
  ['POST', api.EMAIL_SIGN_IN_PATH, { email: 'a@example.org', language: 'de' }],
  ['POST', api.CODE_SIGN_IN_PATH, { requestSecret, code }],
  ['POST', api.LINK_SIGN_IN_PATH, { requestSecret, linkToken }],
  [
    'POST',
    api.APPLE_SIGN_IN_PATH,
    { identityToken: 'a.b.c', authorizationCode: 'a' },
  ],
  ['PUT', api.PUSH_TOKEN_PATH, { pushToken: 'ExponentPushToken[a]' }],
] as const)('%s %s', (method, url, fields) => {
  test('rejects an arbitrary value in any field', () =>
    fc.assert(
      fc.asyncProperty(corruptOneField<unknown>(fields, arbitraryValue), body =>
        expectClientError({ method, url, body }),
      ),
      RUN_OPTIONS,
    ));

  test('rejects arbitrary bytes under any content headers', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uint8Array(),
        fc.record(
          {
            'content-type': fc.constantFrom(
              'application/json',
              'text/plain',
              api.BACKUP_CONTENT_TYPE,
              ';',
            ),
            'content-encoding': fc.constantFrom(
              'identity',
              'gzip',
              'br',
              'unknown',
            ),
          },
          { requiredKeys: [] },
        ),
        (bytes, headers) =>
          expectClientError({ method, url, headers, body: Buffer.from(bytes) }),
      ),
      RUN_OPTIONS,
    ));
});

test.each([
  [
    'PUT',
    { baseRevision: randomUUID(), writerId: randomUUID(), sequenceNumber: '1' },
  ],
  ['GET', { revision: randomUUID() }],
  ['DELETE', { revision: randomUUID() }],
] as const)(
  '%s of the backup rejects an arbitrary query value',
  (method, fields) =>
    fc.assert(
      fc.asyncProperty(corruptOneField<string>(fields, arbitraryText), query =>
        expectClientError({
          method,
          url: api.BACKUP_PATH,
          query,
          headers: { 'content-type': api.BACKUP_CONTENT_TYPE },
          body: Buffer.from('ciphertext'),
        }),
      ),
      RUN_OPTIONS,
    ),
);

test.each([
  ['POST', api.APPLE_NONCE_PATH],
  ['DELETE', api.SESSION_PATH],
  ['DELETE', api.ACCOUNT_PATH],
  ['DELETE', api.PUSH_TOKEN_PATH],
] as const)('%s %s rejects malformed JSON', (method, url) =>
  fc.assert(
    fc.asyncProperty(fc.json(), json =>
      expectClientError({
        method,
        url,
        headers: { 'content-type': 'application/json' },
        body: `[${json}`,
      }),
    ),
    RUN_OPTIONS,
  ),
);

test.each([
  ['GET', api.ACCOUNT_PATH],
  ['DELETE', api.ACCOUNT_PATH],
  ['DELETE', api.SESSION_PATH],
  ['PUT', api.BACKUP_PATH],
  ['GET', api.BACKUP_PATH],
  ['DELETE', api.BACKUP_PATH],
  ['GET', api.BACKUP_METADATA_PATH],
  ['PUT', api.PUSH_TOKEN_PATH],
  ['DELETE', api.PUSH_TOKEN_PATH],
] as const)('%s %s rejects an arbitrary authorization header', (method, url) =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'Bearer ', 'Basic '),
      fc.string(),
      async (scheme, token) => {
        const headers = { authorization: scheme + token };

        const response = await server.app.inject({ method, url, headers });

        expect(getOutcome(response)).toBe('401 invalid_session');
      },
    ),
    RUN_OPTIONS,
  ),
);

test('the OpenAPI document includes the routes', () => {
  expect(server.app.swagger().paths).toHaveProperty([api.BACKUP_PATH, 'put']);
});
