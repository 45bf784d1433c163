import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Insertable, Transaction } from 'kysely';

import type { Account, Session } from '@sonnensoll/core/account';
import { MS_PER_DAY } from '@sonnensoll/core/calendar';

import type { Tables } from '../database/database';
import type { AccountContext } from './accountContext';
import { AccountError } from './AccountError';
import { generateToken, hashToken } from './secrets';

export interface ActiveSession {
  sessionId: string;
  account: Account;
}

/** Long enough for an owner who opens the app once a year. */
const SESSION_IDLE_TIMEOUT_MS = 400 * MS_PER_DAY;

const SESSION_DECORATOR = 'activeSession';

const createInvalidSessionError = (): AccountError =>
  new AccountError(
    'invalid_session',
    'the bearer token is missing, expired or revoked',
  );

/** Starts a session for `identity`, creating its account on first use. */
export const createSession = async (
  transaction: Transaction<Tables>,
  identity: Insertable<Tables['accounts']>,
  nowMs: number,
): Promise<Session> => {
  const account = await transaction
    .insertInto('accounts')
    .values(identity)
    .onConflict(conflict =>
      conflict.columns(['provider', 'subject']).doUpdateSet(identity),
    )
    .returning(['uid', 'email', 'provider'])
    .executeTakeFirstOrThrow();
  const sessionToken = generateToken();
  await transaction
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(sessionToken),
      uid: account.uid,
      expiresAt: new Date(nowMs + SESSION_IDLE_TIMEOUT_MS),
    })
    .execute();
  return { sessionToken, account };
};

/** Looks up the session of `sessionToken` and restarts its idle timeout. */
const resumeSession = async (
  { database, getNowMs }: AccountContext,
  sessionToken: string,
): Promise<ActiveSession> => {
  const { sessionId, ...account } = await database
    .updateTable('sessions')
    .set({ expiresAt: new Date(getNowMs() + SESSION_IDLE_TIMEOUT_MS) })
    .from('accounts')
    .whereRef('accounts.uid', '=', 'sessions.uid')
    .where('tokenHash', '=', hashToken(sessionToken))
    .where('expiresAt', '>', new Date(getNowMs()))
    .returning(['id as sessionId', 'accounts.uid', 'email', 'provider'])
    .executeTakeFirstOrThrow(createInvalidSessionError);
  return { sessionId, account };
};

/** Authenticates every route in the scope of `app` before its body is read. */
export const requireSession = (
  app: FastifyInstance,
  context: AccountContext,
): void => {
  app.decorateRequest(SESSION_DECORATOR, null);
  // Runs after all onRequest hooks, so that a 401 carries their headers too.
  app.addHook('preParsing', async request => {
    const { authorization = '' } = request.headers;
    const sessionToken = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!sessionToken) {
      throw createInvalidSessionError();
    }
    const session = await resumeSession(context, sessionToken);
    request.setDecorator(SESSION_DECORATOR, session);
  });
};

/** Only for routes in the scope of `requireSession`. */
export const getSession = (request: FastifyRequest): ActiveSession =>
  request.getDecorator<ActiveSession>(SESSION_DECORATOR);

/**
 * Serialises the account's writes until `transaction` ends. Throws if the
 * session was revoked after authentication, such as during a long upload.
 */
export const lockAccount = async (
  transaction: Transaction<Tables>,
  { sessionId, account }: ActiveSession,
): Promise<void> => {
  // Same lock order as the cascade of an account deletion, to avoid deadlocks.
  await transaction
    .selectFrom('accounts')
    .select('uid')
    .where('uid', '=', account.uid)
    .forNoKeyUpdate()
    .execute();
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createInvalidSessionError);
};
