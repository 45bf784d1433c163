import { z } from 'zod';

/** GET returns the `Account`; DELETE returns an `AccountDeletion`. */
export const ACCOUNT_PATH = '/v1/account';
/** DELETE signs out. */
export const SESSION_PATH = '/v1/session';

/** 256 random bits in base64url: the format of every secret the server issues. */
export const secretTokenSchema = z
  .string()
  .regex(/^[\w-]{43}$/, 'must be 43 base64url characters');

export const accountSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  provider: z.enum(['email', 'apple']),
});

export type Account = z.infer<typeof accountSchema>;

/** The response to every successful sign-in. */
export const sessionSchema = z.object({
  sessionToken: secretTokenSchema,
  account: accountSchema,
});

export type Session = z.infer<typeof sessionSchema>;

export const accountDeletionSchema = z.object({
  /** The user must withdraw the app's access in their Apple settings. */
  requiresManualAppleRevocation: z.boolean(),
});

export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
