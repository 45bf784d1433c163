import type { SendRequest } from './http';
import { createRequestSender } from './http';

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
