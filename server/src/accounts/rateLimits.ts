import { sql } from 'kysely';

import type { AccountErrorCode } from '@sonnensoll/core/account';
import { MS_PER_DAY, MS_PER_HOUR } from '@sonnensoll/core/calendar';

import type { AccountContext } from './accountContext';
import { AccountError } from './AccountError';
import { deriveKey, hashWithKey } from './secrets';

interface RateLimit {
  maxHitCount: number;
  /** The window starts at the first hit. */
  windowMs: number;
  errorCode: AccountErrorCode;
}

const RATE_LIMITS = {
  // Mobile carriers put many phones behind one IPv4 address.
  requestsPerClient: {
    maxHitCount: 60,
    windowMs: MS_PER_HOUR,
    errorCode: 'too_many_sign_in_requests',
  },
  requestsPerAddress: {
    maxHitCount: 6,
    windowMs: MS_PER_HOUR,
    errorCode: 'too_many_sign_in_requests',
  },
  // The window outlasts the code, so this counter never resets.
  attemptsPerCode: {
    maxHitCount: 5,
    windowMs: MS_PER_HOUR,
    errorCode: 'too_many_code_attempts',
  },
  attemptsPerAddress: {
    maxHitCount: 15,
    windowMs: MS_PER_DAY,
    errorCode: 'too_many_code_attempts',
  },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof RATE_LIMITS;

const hashCounterKey = (
  accountSecret: string,
  limitName: RateLimitName,
  key: string,
): Buffer =>
  hashWithKey(`${limitName}:${key}`, deriveKey(accountSecret, 'rate-limit'));

/**
 * Counts one hit for `key` and throws if that exceeds the limit. The upsert is
 * atomic, so the limit holds across concurrent requests and server processes.
 */
export const consumeRateLimit = async (
  { database, getNowMs, accountSecret }: AccountContext,
  limitName: RateLimitName,
  key: string,
): Promise<void> => {
  const { maxHitCount, windowMs, errorCode } = RATE_LIMITS[limitName];
  const keyHash = hashCounterKey(accountSecret, limitName, key);
  await database
    .deleteFrom('rateLimitCounters')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '<=', new Date(getNowMs()))
    .execute();
  const { hitCount, expiresAt } = await database
    .insertInto('rateLimitCounters')
    .values({
      keyHash,
      hitCount: 1,
      expiresAt: new Date(getNowMs() + windowMs),
    })
    .onConflict(conflict =>
      conflict
        .column('keyHash')
        .doUpdateSet({ hitCount: sql`rate_limit_counters.hit_count + 1` }),
    )
    .returning(['hitCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (hitCount > maxHitCount) {
    throw new AccountError(
      errorCode,
      `${limitName} is limited to ${maxHitCount} until ${expiresAt.toISOString()}`,
    );
  }
};

/** Reverts one `consumeRateLimit` call. */
export const refundRateLimit = async (
  { database, accountSecret }: AccountContext,
  limitName: RateLimitName,
  key: string,
): Promise<void> => {
  await database
    .updateTable('rateLimitCounters')
    .set({ hitCount: sql`hit_count - 1` })
    .where('keyHash', '=', hashCounterKey(accountSecret, limitName, key))
    .execute();
};
