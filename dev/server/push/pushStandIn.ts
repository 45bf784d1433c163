import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type {
  PushReceipt,
  PushTicket,
} from '@sonnensoll/server/push/pushClient';
import {
  MAX_MESSAGES_PER_REQUEST,
  MAX_RECEIPTS_PER_REQUEST,
  PUSH_RECEIPTS_PATH,
  PUSH_SEND_PATH,
} from '@sonnensoll/server/push/pushClient';

import type { LoopbackService } from '../loopbackService';
import { startLoopbackService } from '../loopbackService';

const messageSchema = z.looseObject({ to: z.string() });
const sendRequestSchema = z.array(messageSchema).max(MAX_MESSAGES_PER_REQUEST);
const receiptsRequestSchema = z.object({
  ids: z.array(z.string()).max(MAX_RECEIPTS_PER_REQUEST),
});

type PushMessage = z.infer<typeof messageSchema>;

interface TokenFailure {
  reportedIn: 'ticket' | 'receipt';
  /** One of Expo's error codes, such as "DeviceNotRegistered". */
  error: string;
}

export interface PushStandIn extends LoopbackService {
  /** Returns the messages accepted for `token` since the previous call. */
  takeMessages: (token: string) => PushMessage[];
  /** Add an entry to make the messages to that token fail. */
  failuresByToken: Map<string, TokenFailure>;
}

/** Serves the send and receipt endpoints of Expo's push service. */
export const startPushStandIn = async (): Promise<PushStandIn> => {
  const messagesByToken = new Map<string, PushMessage[]>();
  const receiptsByTicketId = new Map<string, PushReceipt>();
  const failuresByToken = new Map<string, TokenFailure>();

  const issueTicket = (receipt: PushReceipt): PushTicket => {
    const id = randomUUID();
    receiptsByTicketId.set(id, receipt);
    return { status: 'ok', id };
  };

  const receiveMessage = (message: PushMessage): PushTicket => {
    const failure = failuresByToken.get(message.to);
    if (failure) {
      const { reportedIn, error } = failure;
      const result = { status: 'error', details: { error } } as const;
      return reportedIn === 'ticket' ? result : issueTicket(result);
    }
    const queuedMessages = messagesByToken.get(message.to) ?? [];
    messagesByToken.set(message.to, [...queuedMessages, message]);
    return issueTicket({ status: 'ok' });
  };

  const service = await startLoopbackService(app => {
    app.post(PUSH_SEND_PATH, request => ({
      data: sendRequestSchema.parse(request.body).map(receiveMessage),
    }));

    app.post(PUSH_RECEIPTS_PATH, request => {
      const { ids } = receiptsRequestSchema.parse(request.body);
      const entries = ids.map(id => [id, receiptsByTicketId.get(id)] as const);
      return { data: Object.fromEntries(entries) };
    });
  });

  return {
    ...service,
    failuresByToken,
    takeMessages: token => {
      const messages = messagesByToken.get(token) ?? [];
      messagesByToken.delete(token);
      return messages;
    },
  };
};
