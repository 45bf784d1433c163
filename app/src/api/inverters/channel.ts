import type { SendRequest } from './http';
import { createRequestSender } from './http';
import { InverterError } from './InverterError';

/** At most `requestCount` requests within any `windowMs`. */
export interface RateLimit {
  requestCount: number;
  windowMs: number;
}

/** For devices whose maker documents no limit. */
export const DEFAULT_RATE_LIMIT: RateLimit = {
  requestCount: 20,
  windowMs: 2000,
};

interface Timing {
  now: () => number;
  sleep: (durationMs: number) => Promise<void>;
}

/** All traffic to one device passes its channel, whoever the caller is. */
export interface Channel {
  /** Starts `operation` after all earlier operations have settled. */
  runExclusive: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Waits for the rate limit. Call it sequentially, inside an operation. */
  sendRequest: SendRequest;
}

export const createChannel = (
  origin: string,
  { requestCount, windowMs }: RateLimit,
  { now, sleep }: Timing,
): Channel => {
  const sendImmediately = createRequestSender(origin);
  const completionTimesMs: number[] = [];
  let queueTail: Promise<unknown> = Promise.resolve();

  const waitForRateLimit = async (): Promise<void> => {
    const oldestMs =
      completionTimesMs.length >= requestCount
        ? completionTimesMs.shift()
        : undefined;
    if (oldestMs !== undefined && now() < oldestMs + windowMs) {
      // The upper bound matters when the clock was set back.
      await sleep(Math.min(windowMs, oldestMs + windowMs - now()));
    }
  };

  return {
    runExclusive: operation => {
      const result = queueTail.then(operation);
      queueTail = result.catch(() => undefined);
      return result;
    },
    sendRequest: async request => {
      await waitForRateLimit();
      try {
        return await sendImmediately(request);
      } finally {
        completionTimesMs.push(now());
      }
    },
  };
};

export type Timestamped<Reading> = Reading & { timestampMs: number };

/** Above what the slowest rate limit and the request timeouts explain. */
const MAX_READ_DURATION_MS = 180_000;
const MAX_READ_ATTEMPT_COUNT = 2;

/**
 * Repeats a read that the app's suspension has interrupted. Its counter may be
 * days older than its timestamp, which would look like days without yield.
 */
export const readWithTimestamp = async <Reading extends object>(
  read: () => Promise<Reading>,
  now: () => number,
): Promise<Timestamped<Reading>> => {
  for (let attempt = 1; attempt <= MAX_READ_ATTEMPT_COUNT; attempt++) {
    const startMs = now();
    const reading = await read();
    if (Math.abs(now() - startMs) <= MAX_READ_DURATION_MS) {
      return { ...reading, timestampMs: now() };
    }
  }
  throw new InverterError(
    'timeout',
    `The reading took longer than ${MAX_READ_DURATION_MS} ms`,
  );
};

/**
 * Concurrent callers share one call of `read`, and its result is reused for
 * `maxAgeMs`. A failure is not reused.
 */
export const cacheReading = <Reading extends object>(
  read: () => Promise<Timestamped<Reading>>,
  maxAgeMs: number,
  now: () => number,
): (() => Promise<Timestamped<Reading>>) => {
  let pending: Promise<Timestamped<Reading>> | null = null;
  let latest: Timestamped<Reading> | null = null;

  return async () => {
    if (latest && Math.abs(now() - latest.timestampMs) < maxAgeMs) {
      return latest;
    }
    pending ??= read().finally(() => {
      pending = null;
    });
    latest = await pending;
    return latest;
  };
};
