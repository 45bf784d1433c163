import { expect, test } from 'vitest';

import { APP_SIGN_IN_URL, formatSignInLink, parseSignInLink } from './signIn';

test('parses the token of a formatted link', () => {
  const linkToken = `${'a'.repeat(41)}-_`;

  const link = formatSignInLink(APP_SIGN_IN_URL, linkToken);

  expect(parseSignInLink(link)).toBe(linkToken);
});

test.each(['', APP_SIGN_IN_URL, `${APP_SIGN_IN_URL}#token=truncated`])(
  'returns null for %j',
  url => {
    expect(parseSignInLink(url)).toBeNull();
  },
);
