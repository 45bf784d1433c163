import { z } from 'zod';

import type { HttpRequest, SendRequest } from '@/api/inverters/http';
import { InverterError } from '@/api/inverters/InverterError';
import { parseReply } from '@/api/inverters/replies';

/** Timeout, and error or timeout on the bus between logger and inverter. */
const TRANSIENT_STATUS_CODES = [5, 7, 8];

const headSchema = z.object({
  Head: z.object({ Status: z.object({ Code: z.number() }) }),
});

/** Returns `Body.Data` of the call at `request.path`, below the API's base. */
export const callSolarApi = async <Data>(
  sendRequest: SendRequest,
  request: HttpRequest,
  dataSchema: z.ZodType<Data>,
): Promise<Data> => {
  const reply = await sendRequest({
    ...request,
    path: `/solar_api/v1/${request.path}`,
  });
  const { Head, Body } = parseReply(
    reply,
    headSchema.extend({
      // A reply with an error status has no valid data.
      Body: z.object({ Data: dataSchema }).nullable().catch(null),
    }),
  );
  const { Code } = Head.Status;
  if (Code !== 0) {
    throw new InverterError(
      TRANSIENT_STATUS_CODES.includes(Code) ? 'busy' : 'unsupportedDevice',
      `${reply.endpoint} answered with Solar API status ${Code}`,
    );
  }
  if (!Body) {
    throw new InverterError(
      'invalidReply',
      `Body.Data of ${reply.endpoint} does not have the expected format`,
    );
  }
  return Body.Data;
};
