import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';
import pRetry from 'p-retry';

import type { PushClient, PushTicket } from './pushClient';
import { isTransientError, parseMixedProjectsError } from './pushClient';

export interface PacingOptions {
  /** The minimum time between the starts of two requests. */
  requestIntervalMs?: number;
  /** The delay before the first retry. It doubles with each further one. */
  retryDelayMs?: number;
}

/** 100 messages per 180 ms stays below Expo's limit of 600 per second. */
const DEFAULT_REQUEST_INTERVAL_MS = 180;
const DEFAULT_RETRY_DELAY_MS = 1_000;
const RETRY_COUNT = 3;

const REJECTED_PROJECT_TICKET: PushTicket = {
  status: 'error',
  details: { error: 'ProjectRejected' },
};

/** Wraps `pushClient.sendWakeUps` with pacing and retries. */
export const createWakeUpSender = (
  pushClient: PushClient,
  {
    requestIntervalMs = DEFAULT_REQUEST_INTERVAL_MS,
    retryDelayMs = DEFAULT_RETRY_DELAY_MS,
  }: PacingOptions,
): PushClient['sendWakeUps'] => {
  // The delays run in series, while the requests after them may overlap.
  const delayQueue = new PQueue({ concurrency: 1 });

  const sendWithRetries: PushClient['sendWakeUps'] = tokens =>
    pRetry(
      async () => {
        await delayQueue.add(() => sleep(requestIntervalMs));
        return pushClient.sendWakeUps(tokens);
      },
      {
        retries: RETRY_COUNT,
        minTimeout: retryDelayMs,
        shouldRetry: isTransientError,
      },
    );

  /** A project that the service rejects gets error tickets. */
  const sendPerProject = async (
    tokenGroups: string[][],
  ): Promise<Map<string, PushTicket>> => {
    const tickets = new Map<string, PushTicket>(
      tokenGroups.flat().map(token => [token, REJECTED_PROJECT_TICKET]),
    );
    for (const projectTokens of tokenGroups) {
      try {
        for (const [token, ticket] of await sendWithRetries(projectTokens)) {
          tickets.set(token, ticket);
        }
      } catch (error) {
        if (isTransientError(error)) {
          throw error;
        }
      }
    }
    return tickets;
  };

  return async tokens => {
    try {
      return await sendWithRetries(tokens);
    } catch (error) {
      // One token of another Expo project must not block the rest of its batch.
      const tokenGroups = parseMixedProjectsError(error);
      if (!tokenGroups) {
        throw error;
      }
      return sendPerProject(tokenGroups);
    }
  };
};
