import pg from 'pg';
import { expect, test } from 'vitest';

import { isConnectionError } from './isConnectionError';

test('a missing Unix socket is a connection error', async () => {
  const client = new pg.Client({ host: import.meta.dirname });

  await expect(client.connect()).rejects.toSatisfy(isConnectionError);
});

test.each([
  ['getaddrinfo', 'ENOTFOUND', true],
  ['open', 'ENOENT', false],
])('for %s %s it returns %s', (syscall, code, expected) => {
  const error = Object.assign(new Error(code), { syscall, code });

  expect(isConnectionError(error)).toBe(expected);
});
