import { generateKeyPairSync, randomUUID } from 'node:crypto';

import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { JWTPayload } from 'jose';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { AppleSignInRequest } from '@sonnensoll/core/account';
import type { AppleClientOptions } from '@sonnensoll/server/accounts/appleClient';
import { APPLE_ORIGIN } from '@sonnensoll/server/accounts/appleClient';

import type { LoopbackService } from '../loopbackService';
import { startLoopbackService } from '../loopbackService';

export interface AppleStandIn extends LoopbackService {
  clientOptions: AppleClientOptions;
  /** Mints the result of Apple's sign-in sheet. `claims` override the defaults. */
  createCredential: (claims: JWTPayload) => Promise<AppleSignInRequest>;
  /** The refresh tokens that were issued and not revoked. */
  activeRefreshTokens: ReadonlySet<string>;
}

const CLIENT_ID = 'test.sonnensoll.app';
const TEAM_ID = 'DEVTEAM001';
const CLIENT_KEY_ID = 'DEVKEY0001';
const SIGNING_KEY_ID = 'dev-signing-key';
const IDENTITY_TOKEN_LIFETIME_SECONDS = 600;

const DEFAULT_USER_CLAIMS = {
  sub: '000001.development.0001',
  email: 'apple-user@example.org',
};

const clientFormSchema = z.object({
  client_id: z.literal(CLIENT_ID),
  client_secret: z.string(),
});

const tokenFormSchema = z.object({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
});

const revokeFormSchema = z.object({
  token: z.string(),
  token_type_hint: z.literal('refresh_token'),
});

const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const publicSigningJwk = {
  ...signingKeys.publicKey.export({ format: 'jwk' }),
  kid: SIGNING_KEY_ID,
  alg: 'RS256',
  use: 'sig',
};

/** Serves the key, token and revoke endpoints of Sign in with Apple. */
export const startAppleStandIn = async (
  getNowMs: () => number,
): Promise<AppleStandIn> => {
  const identityTokensByCode = new Map<string, string>();
  const activeRefreshTokens = new Set<string>();

  const authenticateClient = async (
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> => {
    try {
      const form = clientFormSchema.parse(request.body);
      await jwtVerify(form.client_secret, clientKeys.publicKey, {
        algorithms: ['ES256'],
        issuer: TEAM_ID,
        subject: CLIENT_ID,
        audience: APPLE_ORIGIN,
        requiredClaims: ['iat', 'exp'],
        currentDate: new Date(getNowMs()),
      });
    } catch {
      await reply.code(400).send({ error: 'invalid_client' });
    }
  };

  const service = await startLoopbackService(app => {
    const clientRouteOptions = { preHandler: [authenticateClient] };
    app.register(formbody);

    app.get('/auth/keys', () => ({ keys: [publicSigningJwk] }));

    app.post('/auth/token', clientRouteOptions, (request, reply) => {
      const { code } = tokenFormSchema.parse(request.body);
      const identityToken = identityTokensByCode.get(code);
      if (!identityToken) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      identityTokensByCode.delete(code);
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      return reply.send({
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: refreshToken,
        id_token: identityToken,
      });
    });

    app.post('/auth/revoke', clientRouteOptions, (request, reply) => {
      activeRefreshTokens.delete(revokeFormSchema.parse(request.body).token);
      return reply.send();
    });
  });

  return {
    ...service,
    activeRefreshTokens,
    clientOptions: {
      baseUrl: service.baseUrl,
      clientId: CLIENT_ID,
      teamId: TEAM_ID,
      keyId: CLIENT_KEY_ID,
      privateKey: clientKeys.privateKey,
      getNowMs,
    },
    createCredential: async claims => {
      const nowSeconds = Math.floor(getNowMs() / 1000);
      const identityToken = await new SignJWT({
        iss: APPLE_ORIGIN,
        aud: CLIENT_ID,
        iat: nowSeconds,
        exp: nowSeconds + IDENTITY_TOKEN_LIFETIME_SECONDS,
        ...DEFAULT_USER_CLAIMS,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
        .sign(signingKeys.privateKey);
      const authorizationCode = randomUUID();
      identityTokensByCode.set(authorizationCode, identityToken);
      return { identityToken, authorizationCode };
    },
  };
};
