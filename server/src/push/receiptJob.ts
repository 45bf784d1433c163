import type { NotNull } from 'kysely';

import { MS_PER_DAY, MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import { handlePushFailures } from './handlePushFailures';
import { paginateByToken } from './paginateByToken';
import type { PushReceipt } from './pushClient';
import { MAX_RECEIPTS_PER_REQUEST } from './pushClient';
import type { PushJobContext } from './pushJobContext';

const RECEIPT_DELAY_MS = 15 * MS_PER_MINUTE;
const RECEIPT_RETENTION_MS = MS_PER_DAY;

const processReceipts = async (
  context: PushJobContext,
  tickets: { token: string; ticketId: string }[],
): Promise<void> => {
  const receiptsByTicketId = await context.pushClient.getReceipts(
    tickets.map(ticket => ticket.ticketId),
  );
  const receiptsByToken = new Map<string, PushReceipt>();
  for (const { token, ticketId } of tickets) {
    const receipt = receiptsByTicketId.get(ticketId);
    if (receipt) {
      receiptsByToken.set(token, receipt);
    }
  }
  if (receiptsByToken.size === 0) {
    return;
  }
  await handlePushFailures(context, receiptsByToken);
  await context.database
    .updateTable('pushTokens')
    .set({ ticketId: null })
    .where('token', 'in', [...receiptsByToken.keys()])
    .execute();
};

/** Reads the due receipts. A ticket without one stays for the next run. */
export const runReceiptJob = async (context: PushJobContext): Promise<void> => {
  const { database, logger, getNowMs } = context;
  const dueTickets = database
    .selectFrom('pushTokens')
    .select(['token', 'ticketId'])
    .where('ticketId', 'is not', null)
    .where('ticketIssuedAt', '<=', new Date(getNowMs() - RECEIPT_DELAY_MS))
    .where('ticketIssuedAt', '>', new Date(getNowMs() - RECEIPT_RETENTION_MS))
    .$narrowType<{ ticketId: NotNull }>();
  const batches = paginateByToken(dueTickets, MAX_RECEIPTS_PER_REQUEST);
  try {
    for await (const tickets of batches) {
      await processReceipts(context, tickets);
    }
  } catch (error) {
    // Not rethrown: pg-boss would store the axios error, access token included.
    logger.error(`receipt job failed: ${String(error)}`);
  }
};
