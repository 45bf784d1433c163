import { expect, test } from 'vitest';

import { ACCOUNT_ENVIRONMENT } from '@sonnensoll/test/support/accountEnvironment';

import { parseSettings } from './settings';

const REQUIRED_SETTINGS = {
  ...ACCOUNT_ENVIRONMENT,
  DATABASE_URL: 'postgres://127.0.0.1/sonnensoll',
};

test.each([undefined, ''])(
  'names a required setting whose value is %j',
  value => {
    expect(() =>
      parseSettings({ ...REQUIRED_SETTINGS, DATABASE_URL: value }),
    ).toThrow('The setting DATABASE_URL is missing.');
  },
);

test('names every invalid setting at once', () => {
  expect(() =>
    parseSettings({
      ...REQUIRED_SETTINGS,
      PORT: 'http',
      TRUSTED_PROXIES: 'true',
    }),
  ).toThrow(/PORT is invalid.*\n.*TRUSTED_PROXIES is invalid/);
});

test('splits the list of trusted proxies', () => {
  const settings = parseSettings({
    ...REQUIRED_SETTINGS,
    TRUSTED_PROXIES: '127.0.0.0/8, ::1',
  });

  expect(settings.TRUSTED_PROXIES).toEqual(['127.0.0.0/8', '::1']);
});

test('appends the slash that a base URL needs', () => {
  const settings = parseSettings({
    ...REQUIRED_SETTINGS,
    DWD_BASE_URL: 'http://127.0.0.1:8080/mirror',
  });

  expect(settings.DWD_BASE_URL).toBe('http://127.0.0.1:8080/mirror/');
});
