import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/database';
import type { Mailer } from '../mail/mailer';
import type { AppleClient } from './appleClient';

/** The dependencies of the account, backup and push token routes. */
export interface AccountContext {
  database: Database;
  logger: FastifyBaseLogger;
  /** Returns the Unix time in milliseconds. */
  getNowMs: () => number;
  mailer: Mailer;
  appleClient: AppleClient;
  /** Keys the rate limit hashes and encrypts Apple's refresh tokens. */
  accountSecret: string;
  /** The origin of sign-in links. Lazy, since port 0 is resolved on listen. */
  getPublicUrl: () => string;
}
