import { z } from 'zod';

import type { HttpReply, HttpRequest, SendRequest } from './http';
import type { InverterErrorReason } from './InverterError';
import { ignoreUnsupported, InverterError } from './InverterError';

type ReasonByStatus = Partial<Record<number, InverterErrorReason>>;

/** A measurement that the device may omit or report as null. */
export const optionalNumberSchema = z.number().nullable().default(null);

const getDefaultReason = (status: number): InverterErrorReason =>
  [429, 500, 502, 503, 504].includes(status) ? 'busy' : 'unsupportedDevice';

export const assertSuccess = (
  { endpoint, status }: HttpReply,
  reasonByStatus: ReasonByStatus = {},
): void => {
  if (status < 200 || status >= 300) {
    throw new InverterError(
      reasonByStatus[status] ?? getDefaultReason(status),
      `${endpoint} answered HTTP ${status}`,
    );
  }
};

/** Decodes and validates a successful reply. Errors never quote its text. */
export const parseReply = <Value>(
  reply: HttpReply,
  schema: z.ZodType<Value>,
  decodeText: (text: string) => unknown = JSON.parse,
): Value => {
  assertSuccess(reply);
  try {
    return schema.parse(decodeText(reply.text));
  } catch {
    throw new InverterError(
      'invalidReply',
      `The reply of ${reply.endpoint} does not have the expected format`,
    );
  }
};

export const requestJson = async <Value>(
  sendRequest: SendRequest,
  request: HttpRequest,
  schema: z.ZodType<Value>,
  reasonByStatus?: ReasonByStatus,
): Promise<Value> => {
  const reply = await sendRequest(request);
  assertSuccess(reply, reasonByStatus);
  return parseReply(reply, schema);
};

/** Tells whether the device has the endpoint that `operation` reads. */
export const isSupported = async (
  operation: Promise<unknown>,
): Promise<boolean> => (await ignoreUnsupported(operation)) !== null;

const hasOnlyFiniteNumbers = (value: unknown): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).every(hasOnlyFiniteNumbers)
    : typeof value !== 'number' || Number.isFinite(value);

/** Products of reply values can overflow, and JSON would store them as null. */
export const requireFiniteValues = <Reading>(reading: Reading): Reading => {
  if (!hasOnlyFiniteNumbers(reading)) {
    throw new InverterError('invalidReply', 'A reading is not a finite number');
  }
  return reading;
};
