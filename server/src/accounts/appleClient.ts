import type { KeyObject } from 'node:crypto';

import axios from 'axios';
import type { JWTVerifyGetKey } from 'jose';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
} from 'jose';
import { z } from 'zod';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

const DEFAULT_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME_MS = 300_000;

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().optional(),
});

const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

export type AppleIdentityClaims = z.infer<typeof identityClaimsSchema>;

/** Apple's public keys could not be fetched, so the token may well be valid. */
export class AppleKeysUnavailableError extends Error {}

export interface AppleClient {
  /** Checks signature, issuer, audience and expiry. The caller checks `nonce`. */
  verifyIdentityToken: (identityToken: string) => Promise<AppleIdentityClaims>;
  /** Returns a refresh token. Throws if the code is not that of `subject`. */
  exchangeCode: (authorizationCode: string, subject: string) => Promise<string>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

export interface AppleClientOptions {
  baseUrl: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  getNowMs: () => number;
  timeoutMs?: number;
}

export const createAppleClient = ({
  baseUrl,
  clientId,
  teamId,
  keyId,
  privateKey,
  getNowMs,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: AppleClientOptions): AppleClient => {
  // jose caches the key set and fetches it again for an unknown "kid".
  const getRemoteKey = createRemoteJWKSet(new URL('/auth/keys', baseUrl), {
    timeoutDuration: timeoutMs,
  });

  const getPublicKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (error) {
      const hasInvalidKeyId =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw hasInvalidKeyId
        ? error
        : new AppleKeysUnavailableError(String(error));
    }
  };

  const signClientSecret = (): Promise<string> =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt(new Date(getNowMs()))
      .setExpirationTime(new Date(getNowMs() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);

  const postForm = async (
    path: string,
    fields: Record<string, string>,
  ): Promise<unknown> => {
    const form = new URLSearchParams({
      client_id: clientId,
      client_secret: await signClientSecret(),
      ...fields,
    });
    const response = await axios.post<unknown>(path, form, {
      baseURL: baseUrl,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return response.data;
  };

  return {
    verifyIdentityToken: async identityToken => {
      const { payload } = await jwtVerify(identityToken, getPublicKey, {
        algorithms: ['RS256'],
        issuer: APPLE_ORIGIN,
        audience: clientId,
        requiredClaims: ['exp'],
        currentDate: new Date(getNowMs()),
      });
      return identityClaimsSchema.parse(payload);
    },
    exchangeCode: async (authorizationCode, subject) => {
      const tokens = tokenResponseSchema.parse(
        await postForm('/auth/token', {
          grant_type: 'authorization_code',
          code: authorizationCode,
        }),
      );
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new Error('authorizationCode belongs to another subject');
      }
      return tokens.refresh_token;
    },
    revokeRefreshToken: async refreshToken => {
      await postForm('/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
};
