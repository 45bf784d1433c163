import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import { WAKE_UP_PUSH_DATA } from '@sonnensoll/core/account';

export const EXPO_ORIGIN = 'https://exp.host';
export const PUSH_SEND_PATH = '/--/api/v2/push/send';
export const PUSH_RECEIPTS_PATH = '/--/api/v2/push/getReceipts';

export const MAX_MESSAGES_PER_REQUEST = 100;
export const MAX_RECEIPTS_PER_REQUEST = 1000;

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;

/** A title, body or channelId would make the message visible. */
const WAKE_UP_MESSAGE = {
  data: WAKE_UP_PUSH_DATA,
  // Expo's guide uses the first spelling, and its Node SDK the second.
  contentAvailable: true,
  _contentAvailable: true,
  // APNs does not allow high priority for a background push.
  priority: 'normal',
  // In seconds. Later in the day the inverter may be switched off.
  ttl: 4 * 60 * 60,
};

const failureSchema = z.object({
  status: z.literal('error'),
  details: z.object({ error: z.string().optional() }).nullish(),
});

const ticketSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('ok'), id: z.string() }),
  failureSchema,
]);

const receiptSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('ok') }),
  failureSchema,
]);

const ticketsResponseSchema = z.object({ data: z.array(ticketSchema) });

const receiptsResponseSchema = z.object({
  data: z.record(z.string(), receiptSchema),
});

/** `details` maps each Expo project in the request to its tokens. */
const mixedProjectsResponseSchema = z.object({
  errors: z.tuple([
    z.object({
      code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
      details: z.record(z.string(), z.array(z.string())),
    }),
  ]),
});

export type PushTicket = z.infer<typeof ticketSchema>;
export type PushReceipt = z.infer<typeof receiptSchema>;

/** Each call is one HTTP request. The caller paces and retries. */
export interface PushClient {
  /** Returns the tickets by push token. */
  sendWakeUps: (tokens: string[]) => Promise<Map<string, PushTicket>>;
  /** Returns the receipts by ticket id, omitting those not yet available. */
  getReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
}

interface PushClientOptions {
  baseUrl: string;
  accessToken?: string;
  timeoutMs?: number;
}

/** True unless the service rejected the request with a 4xx other than 429. */
export const isTransientError = (error: unknown): boolean => {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  const isClientError = status !== undefined && status >= 400 && status < 500;
  return !isClientError || status === 429;
};

/** Returns the tokens grouped by project, if `error` rejects their mixture. */
export const parseMixedProjectsError = (error: unknown): string[][] | null => {
  const result = mixedProjectsResponseSchema.safeParse(
    isAxiosError(error) ? error.response?.data : undefined,
  );
  return result.success ? Object.values(result.data.errors[0].details) : null;
};

/** Uses Expo's HTTP API: its SDK has no base URL or timeout option. */
export const createPushClient = ({
  baseUrl,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PushClientOptions): PushClient => {
  const postJson = async (path: string, body: unknown): Promise<unknown> => {
    const response = await axios.post<unknown>(path, body, {
      baseURL: baseUrl,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      maxContentLength: MAX_RESPONSE_BYTES,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return response.data;
  };

  return {
    sendWakeUps: async tokens => {
      const messages = tokens.map(to => ({ to, ...WAKE_UP_MESSAGE }));
      const { data: tickets } = ticketsResponseSchema.parse(
        await postJson(PUSH_SEND_PATH, messages),
      );
      return new Map(
        tokens.map((token, index) => {
          const ticket = tickets[index];
          if (!ticket) {
            throw new Error(`the response has no ticket at index ${index}`);
          }
          return [token, ticket];
        }),
      );
    },
    getReceipts: async ticketIds => {
      const { data: receipts } = receiptsResponseSchema.parse(
        await postJson(PUSH_RECEIPTS_PATH, { ids: ticketIds }),
      );
      return new Map(Object.entries(receipts));
    },
  };
};
