import type { KeyObject } from 'node:crypto';
import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { createSmtpMailer } from '../mail/mailer';
import type { PushClient } from '../push/pushClient';
import { createPushClient, EXPO_ORIGIN } from '../push/pushClient';
import type { AccountContext } from './accountContext';
import { APPLE_ORIGIN, createAppleClient } from './appleClient';

const MIN_ACCOUNT_SECRET_LENGTH = 32;

/** Accepts a literal "\n" for each line break, as in a one-line variable. */
const parsePrivateKey = (pem: string): KeyObject | null => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
};

const applePrivateKeySchema = z
  .string()
  .transform(parsePrivateKey)
  .refine(
    (key): key is KeyObject =>
      key?.asymmetricKeyDetails?.namedCurve === 'prime256v1',
    'must be a P-256 private key in PEM format (.p8 file)',
  );

/** The environment variables of accounts, mail and push. */
export const accountSettingsSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  ACCOUNT_SECRET: z.string().min(MIN_ACCOUNT_SECRET_LENGTH),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp or smtps URL',
  }),
  MAIL_FROM: z.email(),
  APPLE_CLIENT_ID: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1),
  APPLE_KEY_ID: z.string().min(1),
  APPLE_PRIVATE_KEY: applePrivateKeySchema,
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

export interface AccountDependencies extends Pick<
  AccountContext,
  'mailer' | 'appleClient' | 'accountSecret' | 'getPublicUrl'
> {
  pushClient: PushClient;
}

/** Creates the clients of the real services. Opens no connection yet. */
export const createAccountDependencies = (
  settings: z.output<typeof accountSettingsSchema>,
): AccountDependencies => ({
  getPublicUrl: () => settings.PUBLIC_URL,
  accountSecret: settings.ACCOUNT_SECRET,
  mailer: createSmtpMailer({
    smtpUrl: settings.SMTP_URL,
    senderAddress: settings.MAIL_FROM,
  }),
  appleClient: createAppleClient({
    baseUrl: APPLE_ORIGIN,
    clientId: settings.APPLE_CLIENT_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_PRIVATE_KEY,
    getNowMs: Date.now,
  }),
  pushClient: createPushClient({
    baseUrl: EXPO_ORIGIN,
    accessToken: settings.EXPO_ACCESS_TOKEN,
  }),
});
