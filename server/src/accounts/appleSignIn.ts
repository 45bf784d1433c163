import type { AppleSignInRequest, Session } from '@sonnensoll/core/account';
import { SIGN_IN_LIFETIME_MINUTES } from '@sonnensoll/core/account';
import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import type { AccountContext } from './accountContext';
import { AccountError } from './AccountError';
import type { AppleIdentityClaims } from './appleClient';
import { AppleKeysUnavailableError } from './appleClient';
import { encryptToken, generateToken, hashToken } from './secrets';
import { createSession } from './sessions';

export const issueAppleNonce = async ({
  database,
  getNowMs,
}: AccountContext): Promise<string> => {
  const nonce = generateToken();
  await database
    .insertInto('appleNonces')
    .values({
      nonceHash: hashToken(nonce),
      expiresAt: new Date(
        getNowMs() + SIGN_IN_LIFETIME_MINUTES * MS_PER_MINUTE,
      ),
    })
    .execute();
  return nonce;
};

const consumeNonce = async (
  { database, getNowMs }: AccountContext,
  nonce: string,
): Promise<void> => {
  const { numDeletedRows } = await database
    .deleteFrom('appleNonces')
    .where('nonceHash', '=', hashToken(nonce))
    .where('expiresAt', '>', new Date(getNowMs()))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new AccountError(
      'sign_in_expired',
      'the nonce in identityToken is expired, already used or unknown',
    );
  }
};

const verifyIdentity = async (
  { appleClient, logger }: AccountContext,
  identityToken: string,
): Promise<AppleIdentityClaims> => {
  try {
    return await appleClient.verifyIdentityToken(identityToken);
  } catch (error) {
    if (error instanceof AppleKeysUnavailableError) {
      logger.warn(`Apple JWKS request failed: ${error.message}`);
      throw new AccountError('apple_unavailable', 'Apple JWKS request failed');
    }
    throw new AccountError(
      'invalid_apple_token',
      'identityToken has an invalid signature or invalid claims',
    );
  }
};

/** Returns null on failure: only account deletion needs the refresh token. */
const fetchEncryptedRefreshToken = async (
  { appleClient, accountSecret, logger }: AccountContext,
  authorizationCode: string,
  subject: string,
): Promise<string | null> => {
  try {
    const token = await appleClient.exchangeCode(authorizationCode, subject);
    return await encryptToken(token, accountSecret);
  } catch (error) {
    logger.warn(`Apple code exchange failed: ${String(error)}`);
    return null;
  }
};

export const signInWithApple = async (
  context: AccountContext,
  { identityToken, authorizationCode }: AppleSignInRequest,
): Promise<Session> => {
  const { sub, nonce, email } = await verifyIdentity(context, identityToken);
  await consumeNonce(context, nonce);
  // Null replaces a stored token too, which may belong to a withdrawn grant.
  const encryptedAppleToken = await fetchEncryptedRefreshToken(
    context,
    authorizationCode,
    sub,
  );
  return context.database
    .transaction()
    .execute(transaction =>
      createSession(
        transaction,
        { provider: 'apple', subject: sub, email, encryptedAppleToken },
        context.getNowMs(),
      ),
    );
};
