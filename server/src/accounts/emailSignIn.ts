import { timingSafeEqual } from 'node:crypto';

import type {
  CodeSignInRequest,
  EmailSignInRequest,
  LinkSignInRequest,
  Session,
} from '@sonnensoll/core/account';
import {
  formatSignInLink,
  SIGN_IN_LIFETIME_MINUTES,
} from '@sonnensoll/core/account';
import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import type { Tables } from '../database/database';
import type { Mail } from '../mail/mailer';
import { RecipientRejectedError } from '../mail/mailer';
import { renderSignInMail } from '../mail/signInMail';
import type { AccountContext } from './accountContext';
import { AccountError } from './AccountError';
import { consumeRateLimit, refundRateLimit } from './rateLimits';
import {
  generateSignInCode,
  generateToken,
  hashToken,
  hashWithKey,
} from './secrets';
import { createSession } from './sessions';
import { getSignInPagePath } from './signInPage';

type SignInRequestRow = Tables['signInRequests'];

const createExpiredError = (): AccountError =>
  new AccountError(
    'sign_in_expired',
    'requestSecret is expired, already used or unknown',
  );

const sendSignInMail = async (
  context: AccountContext,
  mail: Mail,
): Promise<void> => {
  await consumeRateLimit(context, 'requestsPerAddress', mail.to);
  try {
    await context.mailer.sendMail(mail);
  } catch (error) {
    context.logger.warn(`sign-in mail not sent: ${String(error)}`);
    if (error instanceof RecipientRejectedError) {
      throw new AccountError('email_rejected', error.message);
    }
    // Retries during an SMTP outage must not lock the address out afterwards.
    await refundRateLimit(context, 'requestsPerAddress', mail.to);
    throw new AccountError('mail_unavailable', 'SMTP delivery failed');
  }
};

/** Mails a code and a link, and returns the request secret that both need. */
export const requestEmailSignIn = async (
  context: AccountContext,
  { email, language }: EmailSignInRequest,
): Promise<string> => {
  const { database, getNowMs, getPublicUrl } = context;
  const requestSecret = generateToken();
  const linkToken = generateToken();
  const code = generateSignInCode();
  const pageUrl = new URL(getSignInPagePath(language), getPublicUrl()).href;
  const link = formatSignInLink(pageUrl, linkToken);

  await sendSignInMail(context, {
    to: email,
    ...renderSignInMail(language, code, link),
  });
  // Keyed with requestSecret: a database dump cannot test the million codes.
  await database
    .insertInto('signInRequests')
    .values({
      secretHash: hashToken(requestSecret),
      email,
      codeHash: hashWithKey(code, requestSecret),
      linkTokenHash: hashWithKey(linkToken, requestSecret),
      expiresAt: new Date(
        getNowMs() + SIGN_IN_LIFETIME_MINUTES * MS_PER_MINUTE,
      ),
    })
    .execute();
  return requestSecret;
};

const getPendingRequest = (
  { database, getNowMs }: AccountContext,
  requestSecret: string,
): Promise<SignInRequestRow> =>
  database
    .selectFrom('signInRequests')
    .selectAll()
    .where('secretHash', '=', hashToken(requestSecret))
    .where('expiresAt', '>', new Date(getNowMs()))
    .executeTakeFirstOrThrow(createExpiredError);

/** Of concurrent calls, only the one that deletes the row gets a session. */
const redeemRequest = (
  { database, getNowMs }: AccountContext,
  { secretHash, email }: SignInRequestRow,
): Promise<Session> =>
  database.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('signInRequests')
      .where('secretHash', '=', secretHash)
      .returning('secretHash')
      .executeTakeFirstOrThrow(createExpiredError);
    return createSession(
      transaction,
      { provider: 'email', subject: email, email },
      getNowMs(),
    );
  });

export const signInWithCode = async (
  context: AccountContext,
  { requestSecret, code }: CodeSignInRequest,
): Promise<Session> => {
  const request = await getPendingRequest(context, requestSecret);
  // Counted before the comparison, so concurrent attempts cannot exceed a limit.
  await consumeRateLimit(context, 'attemptsPerCode', requestSecret);
  await consumeRateLimit(context, 'attemptsPerAddress', request.email);
  if (!timingSafeEqual(hashWithKey(code, requestSecret), request.codeHash)) {
    throw new AccountError('wrong_code', 'code does not match requestSecret');
  }
  return redeemRequest(context, request);
};

/**
 * Has no attempt limit: `linkToken` cannot be guessed, and the owner can still
 * sign in after somebody else has used up the address's code attempts.
 */
export const signInWithLink = async (
  context: AccountContext,
  { requestSecret, linkToken }: LinkSignInRequest,
): Promise<Session> => {
  const request = await getPendingRequest(context, requestSecret);
  const linkTokenHash = hashWithKey(linkToken, requestSecret);
  if (!timingSafeEqual(linkTokenHash, request.linkTokenHash)) {
    throw new AccountError(
      'wrong_link',
      'linkToken does not match requestSecret',
    );
  }
  return redeemRequest(context, request);
};
