import { z } from 'zod';

import { emailAddressSchema } from './emailAddress';
import { secretTokenSchema } from './session';

export const EMAIL_SIGN_IN_PATH = '/v1/sign-in/email';
export const CODE_SIGN_IN_PATH = '/v1/sign-in/code';
export const LINK_SIGN_IN_PATH = '/v1/sign-in/link';
export const APPLE_NONCE_PATH = '/v1/sign-in/apple/nonce';
export const APPLE_SIGN_IN_PATH = '/v1/sign-in/apple';

/** The deep link that the mail's web page opens, followed by the fragment. */
export const APP_SIGN_IN_URL = 'sonnensoll://sign-in';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LIFETIME_MINUTES = 15;

export const mailLanguageSchema = z.enum(['de', 'en']);

export type MailLanguage = z.infer<typeof mailLanguageSchema>;

export const emailSignInRequestSchema = z.object({
  email: emailAddressSchema,
  language: mailLanguageSchema,
});

export type EmailSignInRequest = z.infer<typeof emailSignInRequestSchema>;

/** Only the requesting phone holds `requestSecret`; code and link both need it. */
export const emailSignInResponseSchema = z.object({
  requestSecret: secretTokenSchema,
});

export const codeSignInRequestSchema = z.object({
  requestSecret: secretTokenSchema,
  code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/, 'must be digits'),
});

export type CodeSignInRequest = z.infer<typeof codeSignInRequestSchema>;

export const linkSignInRequestSchema = z.object({
  requestSecret: secretTokenSchema,
  linkToken: secretTokenSchema,
});

export type LinkSignInRequest = z.infer<typeof linkSignInRequestSchema>;

export const appleNonceResponseSchema = z.object({ nonce: secretTokenSchema });

/** The server reads the nonce and the address from the signed token only. */
export const appleSignInRequestSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  authorizationCode: z.string().min(1).max(512),
});

export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

const LINK_FRAGMENT_PREFIX = '#token=';

/** Browsers never send the fragment, so `linkToken` reaches no access log. */
export const formatSignInLink = (pageUrl: string, linkToken: string): string =>
  `${pageUrl}${LINK_FRAGMENT_PREFIX}${linkToken}`;

/** Returns the link token in `url`, or null if `url` is not a sign-in link. */
export const parseSignInLink = (url: string): string | null => {
  const [, linkToken] = url.split(LINK_FRAGMENT_PREFIX);
  return secretTokenSchema.safeParse(linkToken).data ?? null;
};
