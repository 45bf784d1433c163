import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  accountSettingsSchema,
  createAccountDependencies,
} from './accountSettings';

const generatePem = (namedCurve: string) =>
  generateKeyPairSync('ec', { namedCurve })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();

const ENVIRONMENT = {
  PUBLIC_URL: 'https://sonnensoll.test',
  ACCOUNT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'anmeldung@sonnensoll.test',
  APPLE_CLIENT_ID: 'test.sonnensoll.app',
  APPLE_TEAM_ID: 'TEAM000001',
  APPLE_KEY_ID: 'KEY0000001',
  APPLE_PRIVATE_KEY: generatePem('P-256'),
};

test('creates the dependencies from a complete environment', () => {
  const dependencies = createAccountDependencies(
    accountSettingsSchema.parse(ENVIRONMENT),
  );

  expect(dependencies.getPublicUrl()).toBe(ENVIRONMENT.PUBLIC_URL);
});

test('accepts a private key with escaped line breaks', () => {
  const result = accountSettingsSchema.safeParse({
    ...ENVIRONMENT,
    APPLE_PRIVATE_KEY: ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n'),
  });

  expect(result.success).toBe(true);
});

test.each([
  ['PUBLIC_URL', 'without TLS', 'http://sonnensoll.test'],
  ['ACCOUNT_SECRET', 'that is too short', 'secret'],
  ['SMTP_URL', 'without a scheme', 'mail.sonnensoll.test'],
  ['APPLE_PRIVATE_KEY', 'that is a file name', 'AuthKey.p8'],
  ['APPLE_PRIVATE_KEY', 'on another curve', generatePem('P-384')],
])('rejects %s %s', (settingName, _, value) => {
  const { error } = accountSettingsSchema.safeParse({
    ...ENVIRONMENT,
    [settingName]: value,
  });

  expect(error?.issues).toMatchObject([{ path: [settingName] }]);
});
