import { sql } from 'kysely';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';

import { handlePushFailures } from './handlePushFailures';
import { paginateByToken } from './paginateByToken';
import type { PushTicket } from './pushClient';
import { isTransientError, MAX_MESSAGES_PER_REQUEST } from './pushClient';
import type { PushJobContext } from './pushJobContext';
import { runExclusively } from './runExclusively';
import type { PacingOptions } from './wakeUpSender';
import { createWakeUpSender } from './wakeUpSender';

export interface WakeUpJobOptions extends PushJobContext, PacingOptions {
  /** Runs first, and needs its own timeout. The wake-up proceeds if it rejects. */
  beforeWakeUp?: () => Promise<unknown>;
  /** Ends the run after the batches in flight. */
  shutdownSignal?: AbortSignal;
}

export interface WakeUpSummary {
  /** Messages that the push service accepted. */
  sentCount: number;
  /** Batches that remain due for the next run. */
  failedBatchCount: number;
}

/** Sustains the paced rate at response times of up to one second. */
const WORKER_COUNT = 6;

const runBeforeWakeUp = async ({
  beforeWakeUp,
  logger,
}: WakeUpJobOptions): Promise<void> => {
  try {
    await beforeWakeUp?.();
  } catch (error) {
    logger.error(`beforeWakeUp failed: ${String(error)}`);
  }
};

/** Marks the accepted tokens as woken on `date`, and returns their count. */
const saveAcceptedTickets = async (
  { database, getNowMs }: PushJobContext,
  ticketsByToken: Map<string, PushTicket>,
  date: IsoDate,
): Promise<number> => {
  const tokens: string[] = [];
  const ticketIds: string[] = [];
  for (const [token, ticket] of ticketsByToken) {
    if (ticket.status === 'ok') {
      tokens.push(token);
      ticketIds.push(ticket.id);
    }
  }
  await sql`
    UPDATE push_tokens
    SET last_wake_up_date = ${date},
        ticket_id = ticket.id,
        ticket_issued_at = ${new Date(getNowMs())}
    FROM unnest(${tokens}::text[], ${ticketIds}::text[]) AS ticket (token, id)
    WHERE push_tokens.token = ticket.token
  `.execute(database);
  return tokens.length;
};

const sendDueWakeUps = async (
  options: WakeUpJobOptions,
): Promise<WakeUpSummary> => {
  const { database, pushClient, logger, getNowMs } = options;
  const today = getLocalDate(getNowMs(), GERMAN_TIME_ZONE);
  const sendWakeUps = createWakeUpSender(pushClient, options);
  const dueBatches = paginateByToken(
    database
      .selectFrom('pushTokens')
      .select('token')
      .where('lastWakeUpDate', 'is distinct from', today),
    MAX_MESSAGES_PER_REQUEST,
  );
  const summary: WakeUpSummary = { sentCount: 0, failedBatchCount: 0 };

  const runWorker = async (): Promise<void> => {
    for await (const batch of dueBatches) {
      if (options.shutdownSignal?.aborted) {
        break;
      }
      try {
        const tickets = await sendWakeUps(batch.map(row => row.token));
        const sentCount = await saveAcceptedTickets(options, tickets, today);
        summary.sentCount += sentCount;
        await handlePushFailures(options, tickets);
      } catch (error) {
        summary.failedBatchCount += 1;
        logger.error(`wake-up batch failed: ${String(error)}`);
        if (isTransientError(error)) {
          // An outage. Leaving the loop closes dueBatches for all workers.
          break;
        }
      }
    }
  };

  // Wait for every worker, so that no request is in flight without the lock.
  const workers = Array.from({ length: WORKER_COUNT }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return summary;
};

/**
 * Wakes every phone that has not been woken today, so a rerun resumes an
 * interrupted run. Returns null if another server is running the job.
 */
export const runWakeUpJob = (
  options: WakeUpJobOptions,
): Promise<WakeUpSummary | null> =>
  runExclusively(options.database, 'push-wake-up', async () => {
    await runBeforeWakeUp(options);
    const summary = await sendDueWakeUps(options);
    options.logger.info(summary, 'wake-up job finished');
    return summary;
  });
