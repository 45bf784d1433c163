import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  APPLE_NONCE_PATH,
  CODE_SIGN_IN_PATH,
  EMAIL_SIGN_IN_PATH,
  LINK_SIGN_IN_PATH,
} from '@sonnensoll/core/account';
import { MS_PER_HOUR } from '@sonnensoll/core/calendar';
import {
  getOutcome,
  startAccountServer,
  TEST_EMAIL,
} from '@sonnensoll/test/support/accountServer';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const secondApp = await server.createApp();

const MAIL_REQUEST = { email: TEST_EMAIL, language: 'de' };

/** Alternates between two servers, and returns the count of each outcome. */
const postConcurrently = async (
  requestCount: number,
  request: { url: string; body?: object; remoteAddress?: string },
) => {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => {
      const app = index % 2 === 0 ? server.app : secondApp;
      return app.inject({ method: 'POST', ...request });
    }),
  );
  const outcomeCounts: Record<string, number> = {};
  for (const outcome of responses.map(getOutcome)) {
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return outcomeCounts;
};

const submitWrongCodes = (
  { requestSecret, code }: { requestSecret: string; code: string },
  attemptCount: number,
) =>
  postConcurrently(attemptCount, {
    url: CODE_SIGN_IN_PATH,
    body: { requestSecret, code: code === '000000' ? '000001' : '000000' },
  });

const exhaustAddressAttempts = async () => {
  for (let index = 0; index < 3; index += 1) {
    await submitWrongCodes(await server.requestSignIn(), 5);
  }
};

test('a code gets 5 attempts, also under concurrency', async () => {
  const outcomeCounts = await submitWrongCodes(
    await server.requestSignIn(),
    20,
  );

  expect(outcomeCounts).toEqual({
    '400 wrong_code': 5,
    '429 too_many_code_attempts': 15,
  });
});

test.each([
  [4, '200'],
  [5, '429 too_many_code_attempts'],
])(
  'after %i wrong codes the correct one gives %s',
  async (attemptCount, expectedOutcome) => {
    const pendingSignIn = await server.requestSignIn();
    await submitWrongCodes(pendingSignIn, attemptCount);

    const response = await server.postJson(CODE_SIGN_IN_PATH, pendingSignIn);

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

test('a new code does not reset the attempts of its address', async () => {
  await exhaustAddressAttempts();

  const response = await server.postJson(
    CODE_SIGN_IN_PATH,
    await server.requestSignIn(),
  );

  expect(getOutcome(response)).toBe('429 too_many_code_attempts');
});

test('the link works when the address has no code attempts left', async () => {
  await exhaustAddressAttempts();

  const response = await server.postJson(
    LINK_SIGN_IN_PATH,
    await server.requestSignIn(),
  );

  expect(getOutcome(response)).toBe('200');
});

test('an address gets 6 mails, also under concurrency', async () => {
  const outcomeCounts = await postConcurrently(10, {
    url: EMAIL_SIGN_IN_PATH,
    body: MAIL_REQUEST,
  });

  expect(outcomeCounts).toEqual({
    '200': 6,
    '429 too_many_sign_in_requests': 4,
  });
});

test('the limit of an address resets after an hour', async () => {
  await postConcurrently(7, { url: EMAIL_SIGN_IN_PATH, body: MAIL_REQUEST });
  server.advanceClock(MS_PER_HOUR);

  const response = await server.postJson(EMAIL_SIGN_IN_PATH, MAIL_REQUEST);

  expect(getOutcome(response)).toBe('200');
});

// inject() only labels a request with remoteAddress; it opens no socket.
test.each([
  ['192.0.2.1', '192.0.2.1', '429 too_many_sign_in_requests'],
  ['192.0.2.1', '192.0.2.2', '200'],
  ['2001:db8::1', '2001:db8::2', '429 too_many_sign_in_requests'],
])(
  'after 60 requests from %s, one from %s gives %s',
  async (firstAddress, secondAddress, expectedOutcome) => {
    await postConcurrently(60, {
      url: APPLE_NONCE_PATH,
      remoteAddress: firstAddress,
    });

    const response = await server.app.inject({
      method: 'POST',
      url: EMAIL_SIGN_IN_PATH,
      body: MAIL_REQUEST,
      remoteAddress: secondAddress,
    });

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);
