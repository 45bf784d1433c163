import { expect, test } from 'vitest';

import { silentLogger } from '@sonnensoll/test/support/testDatabase';

import { createHttpApp } from './createHttpApp';

const createApp = async (trustedProxies?: string[]) => {
  const app = await createHttpApp({
    logger: silentLogger,
    requestsPerMinute: 1,
    trustedProxies,
  });
  app.get('/ip', request => request.ip);
  app.get('/failure', () => Promise.reject(new Error('internal detail')));
  return app;
};

test.each([
  ['/unknown', 404, 'not_found'],
  ['/%zz', 400, 'invalid_request'],
])('%s answers %i with the code %s', async (url, statusCode, code) => {
  const response = await (await createApp()).inject(url);

  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toEqual({ code, message: expect.any(String) });
});

test('an unexpected error reveals no detail', async () => {
  const response = await (await createApp()).inject('/failure');

  expect(response.json()).toEqual({
    code: 'internal_error',
    message: 'Internal server error',
  });
});

test('a request above the rate limit gets 429 and Retry-After', async () => {
  const app = await createApp();
  await app.inject('/ip');

  const response = await app.inject('/ip');

  expect(response.statusCode).toBe(429);
  expect(response.headers).toHaveProperty('retry-after');
  expect(response.json()).toEqual({
    code: 'rate_limited',
    message: expect.any(String),
  });
});

test.each([
  [undefined, '127.0.0.1'],
  [['127.0.0.1'], '127.0.0.9'],
])(
  'with trustedProxies %j the client is %s',
  async (trustedProxies, expectedIp) => {
    const app = await createApp(trustedProxies);

    const response = await app.inject({
      url: '/ip',
      headers: { 'x-forwarded-for': '127.0.0.9' },
    });

    expect(response.body).toBe(expectedIp);
  },
);
