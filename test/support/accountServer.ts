import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import type { Logger } from 'pino';
import { pino } from 'pino';

import type { MailLanguage, Session } from '@sonnensoll/core/account';
import {
  CODE_SIGN_IN_PATH,
  EMAIL_SIGN_IN_PATH,
  emailSignInResponseSchema,
  parseSignInLink,
  sessionSchema,
} from '@sonnensoll/core/account';
import type { AccountStandIns } from '@sonnensoll/dev/server/startAccountStandIns';
import { startAccountStandIns } from '@sonnensoll/dev/server/startAccountStandIns';
import type { AccountRoutesOptions } from '@sonnensoll/server/accounts/accountRoutes';
import { accountRoutes } from '@sonnensoll/server/accounts/accountRoutes';
import { createHttpApp } from '@sonnensoll/server/http/createHttpApp';

import type { TestDatabase } from './testDatabase';
import { createTestDatabase } from './testDatabase';

interface PendingSignIn {
  requestSecret: string;
  code: string;
  link: string;
  linkToken: string | null;
}

interface AccountServer extends Omit<TestDatabase, 'drop'> {
  app: FastifyInstance;
  standIns: AccountStandIns;
  logger: Logger;
  getLogText: () => string;
  getNowMs: () => number;
  advanceClock: (durationMs: number) => void;
  /** Creates another app on the same database, like a second server process. */
  createApp: (
    overrides?: Partial<AccountRoutesOptions>,
  ) => Promise<FastifyInstance>;
  postJson: (url: string, body?: object) => Promise<LightMyRequestResponse>;
  /** Requests a sign-in mail and reads it from the SMTP inbox. */
  requestSignIn: (
    email?: string,
    language?: MailLanguage,
  ) => Promise<PendingSignIn>;
  signIn: (email?: string) => Promise<Session>;
  /** Resets the tables, the clock, the log and the injected faults. */
  resetState: () => Promise<void>;
  close: () => Promise<void>;
}

export const TEST_EMAIL = 'anna@example.org';

const START_TIME_MS = Date.parse('2026-06-15T10:00:00Z');

export const getAuthHeaders = (session: Session): Record<string, string> => ({
  authorization: `Bearer ${session.sessionToken}`,
});

/** Returns the status and any error code, such as "200" or "400 wrong_code". */
export const getOutcome = (response: LightMyRequestResponse): string =>
  response.statusCode < 400
    ? String(response.statusCode)
    : `${response.statusCode} ${response.json<{ code: string }>().code}`;

/** Starts the account routes on a new database, with a manual clock. */
export const startAccountServer = async (): Promise<AccountServer> => {
  let nowMs = START_TIME_MS;
  let logLines: string[] = [];
  const getNowMs = (): number => nowMs;
  const logger = pino(
    { level: 'trace' },
    { write: line => logLines.push(line) },
  );
  const { drop, ...connection } = await createTestDatabase();
  const { database, pool } = connection;
  // With a cold pool, connection setup would serialise concurrent requests.
  await Promise.all([pool.query('SELECT 1'), pool.query('SELECT 1')]);
  const standIns = await startAccountStandIns({
    getPublicUrl: () => 'https://sonnensoll.test',
    getNowMs,
  });

  const createApp: AccountServer['createApp'] = async overrides => {
    const newApp = await createHttpApp({ logger, requestsPerMinute: 100_000 });
    await newApp.register(accountRoutes, {
      ...standIns.dependencies,
      database,
      getNowMs,
      ...overrides,
    });
    await newApp.register(standIns.devRoutes, { database });
    return newApp;
  };
  const app = await createApp();

  const postJson: AccountServer['postJson'] = (url, body) =>
    app.inject({ method: 'POST', url, body });

  const requestSignIn: AccountServer['requestSignIn'] = async (
    email = TEST_EMAIL,
    language = 'de',
  ) => {
    const response = await postJson(EMAIL_SIGN_IN_PATH, { email, language });
    const { requestSecret } = emailSignInResponseSchema.parse(response.json());
    const { code, link } = standIns.inbox.listMessages()[0] ?? {};
    if (!code || !link) {
      throw new Error(`the inbox has no sign-in mail for ${email}`);
    }
    return { requestSecret, code, link, linkToken: parseSignInLink(link) };
  };

  return {
    ...connection,
    app,
    standIns,
    logger,
    getNowMs,
    createApp,
    postJson,
    requestSignIn,
    getLogText: () => logLines.join(''),
    advanceClock: durationMs => {
      nowMs += durationMs;
    },
    signIn: async email => {
      const pendingSignIn = await requestSignIn(email);
      const response = await postJson(CODE_SIGN_IN_PATH, pendingSignIn);
      return sessionSchema.parse(response.json());
    },
    resetState: async () => {
      nowMs = START_TIME_MS;
      logLines = [];
      standIns.apple.clearFault();
      standIns.push.clearFault();
      await pool.query(`
        DELETE FROM accounts;
        DELETE FROM sign_in_requests;
        DELETE FROM apple_nonces;
        DELETE FROM rate_limit_counters;
      `);
    },
    close: async () => {
      await app.close();
      await standIns.close();
      await drop();
    },
  };
};
