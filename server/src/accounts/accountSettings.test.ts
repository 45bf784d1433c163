import { expect, test } from 'vitest';

import {
  ACCOUNT_ENVIRONMENT,
  generatePem,
} from '@sonnensoll/test/support/accountEnvironment';

import {
  accountSettingsSchema,
  createAccountDependencies,
} from './accountSettings';

test('creates the dependencies from a complete environment', () => {
  const dependencies = createAccountDependencies(
    accountSettingsSchema.parse(ACCOUNT_ENVIRONMENT),
  );

  expect(dependencies.getPublicUrl()).toBe(ACCOUNT_ENVIRONMENT.PUBLIC_URL);
});

test('accepts a private key with escaped line breaks', () => {
  const result = accountSettingsSchema.safeParse({
    ...ACCOUNT_ENVIRONMENT,
    APPLE_PRIVATE_KEY: ACCOUNT_ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll(
      '\n',
      '\\n',
    ),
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
    ...ACCOUNT_ENVIRONMENT,
    [settingName]: value,
  });

  expect(error?.issues).toMatchObject([{ path: [settingName] }]);
});
