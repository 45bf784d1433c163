import { z } from 'zod';

import type {
  Account,
  AccountDeletion,
  AppleSignInRequest,
  CodeSignInRequest,
  EmailSignInRequest,
  LinkSignInRequest,
  Session,
} from '@sonnensoll/core/account';
import {
  ACCOUNT_PATH,
  accountDeletionSchema,
  accountSchema,
  APPLE_NONCE_PATH,
  APPLE_SIGN_IN_PATH,
  appleNonceResponseSchema,
  CODE_SIGN_IN_PATH,
  EMAIL_SIGN_IN_PATH,
  emailSignInResponseSchema,
  LINK_SIGN_IN_PATH,
  PUSH_TOKEN_PATH,
  SESSION_PATH,
  sessionSchema,
} from '@sonnensoll/core/account';

import type { HttpClient } from './httpClient';
import { getAuthHeaders } from './httpClient';

export interface AccountApi {
  requestSignInMail: (
    request: EmailSignInRequest,
  ) => Promise<{ requestSecret: string }>;
  signInWithCode: (request: CodeSignInRequest) => Promise<Session>;
  signInWithLink: (request: LinkSignInRequest) => Promise<Session>;
  createAppleNonce: () => Promise<{ nonce: string }>;
  signInWithApple: (request: AppleSignInRequest) => Promise<Session>;
  getAccount: () => Promise<Account>;
  deleteAccount: () => Promise<AccountDeletion>;
  /** Takes the token, because the app has already signed out by then. */
  revokeSession: (sessionToken: string) => Promise<void>;
  /** The push token belongs to the session, and ends with it. */
  registerPushToken: (pushToken: string) => Promise<void>;
  removePushToken: () => Promise<void>;
}

const noContentSchema = z.literal('').transform(() => undefined);

export const createAccountApi = ({ requestJson }: HttpClient): AccountApi => {
  const postJson = <Body>(
    schema: z.ZodType<Body>,
    url: string,
    data: object,
  ): Promise<Body> => requestJson(schema, { method: 'POST', url, data });

  return {
    requestSignInMail: request =>
      postJson(emailSignInResponseSchema, EMAIL_SIGN_IN_PATH, request),
    signInWithCode: request =>
      postJson(sessionSchema, CODE_SIGN_IN_PATH, request),
    signInWithLink: request =>
      postJson(sessionSchema, LINK_SIGN_IN_PATH, request),
    createAppleNonce: () =>
      postJson(appleNonceResponseSchema, APPLE_NONCE_PATH, {}),
    signInWithApple: request =>
      postJson(sessionSchema, APPLE_SIGN_IN_PATH, request),
    getAccount: () => requestJson(accountSchema, { url: ACCOUNT_PATH }),
    deleteAccount: () =>
      requestJson(accountDeletionSchema, {
        method: 'DELETE',
        url: ACCOUNT_PATH,
      }),
    revokeSession: sessionToken =>
      requestJson(noContentSchema, {
        method: 'DELETE',
        url: SESSION_PATH,
        headers: getAuthHeaders(sessionToken),
      }),
    registerPushToken: pushToken =>
      requestJson(noContentSchema, {
        method: 'PUT',
        url: PUSH_TOKEN_PATH,
        data: { pushToken },
      }),
    removePushToken: () =>
      requestJson(noContentSchema, { method: 'DELETE', url: PUSH_TOKEN_PATH }),
  };
};
