import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import {
  APPLE_NONCE_PATH,
  APPLE_SIGN_IN_PATH,
  appleNonceResponseSchema,
  appleSignInRequestSchema,
  CODE_SIGN_IN_PATH,
  codeSignInRequestSchema,
  EMAIL_SIGN_IN_PATH,
  emailSignInRequestSchema,
  emailSignInResponseSchema,
  LINK_SIGN_IN_PATH,
  linkSignInRequestSchema,
  sessionSchema,
} from '@sonnensoll/core/account';

import type { AccountContext } from './accountContext';
import { issueAppleNonce, signInWithApple } from './appleSignIn';
import {
  requestEmailSignIn,
  signInWithCode,
  signInWithLink,
} from './emailSignIn';
import { consumeRateLimit } from './rateLimits';

const sessionResponse = { 200: sessionSchema };

export const signInRoutes: FastifyPluginCallbackZod<AccountContext> = (
  app,
  context,
  done,
) => {
  // normalizeIP maps an IPv6 address to its /64, which one client controls.
  const consumeClientLimit = (request: FastifyRequest): Promise<void> =>
    consumeRateLimit(context, 'requestsPerClient', normalizeIP(request.ip));

  app.post(
    EMAIL_SIGN_IN_PATH,
    {
      schema: {
        body: emailSignInRequestSchema,
        response: { 200: emailSignInResponseSchema },
      },
    },
    async request => {
      await consumeClientLimit(request);
      return { requestSecret: await requestEmailSignIn(context, request.body) };
    },
  );

  app.post(
    CODE_SIGN_IN_PATH,
    { schema: { body: codeSignInRequestSchema, response: sessionResponse } },
    request => signInWithCode(context, request.body),
  );

  app.post(
    LINK_SIGN_IN_PATH,
    { schema: { body: linkSignInRequestSchema, response: sessionResponse } },
    request => signInWithLink(context, request.body),
  );

  app.post(
    APPLE_NONCE_PATH,
    { schema: { response: { 200: appleNonceResponseSchema } } },
    async request => {
      await consumeClientLimit(request);
      return { nonce: await issueAppleNonce(context) };
    },
  );

  app.post(
    APPLE_SIGN_IN_PATH,
    { schema: { body: appleSignInRequestSchema, response: sessionResponse } },
    request => signInWithApple(context, request.body),
  );

  done();
};
