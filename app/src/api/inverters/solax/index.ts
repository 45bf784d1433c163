import type { InverterDriver } from '@/api/inverters/driver';
import type { HttpRequest, SendRequest } from '@/api/inverters/http';
import { InverterError } from '@/api/inverters/InverterError';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { realTimeDataSchema, toSnapshot } from './snapshot';

/** A dongle refuses with a few bytes, where a web server sends a page. */
const MAX_REFUSAL_LENGTH = 100;

const createDataRequest = (password: string | null): HttpRequest => ({
  path: '/',
  body: `optType=ReadRealTimeData&pwd=${encodeURIComponent(password ?? '')}`,
  headers: {
    'Content-Type': 'application/x-www-form-urlencoded',
    // Some dongles answer only requests that name their own access point.
    'X-Forwarded-For': '5.8.8.8',
  },
});

/** A locked dongle has no public value, so its refusal is its identity. */
const readIdentity = async (
  sendRequest: SendRequest,
): Promise<string | null> => {
  const reply = await sendRequest(createDataRequest(null));
  if (reply.status === 405) {
    throw new InverterError('httpsRequired', '/ answered HTTP 405');
  }
  if (reply.text.includes('"Data"')) {
    return 'unlocked';
  }
  const isRefusal =
    [200, 401, 403].includes(reply.status) &&
    reply.text.length <= MAX_REFUSAL_LENGTH &&
    !reply.text.includes('<');
  return isRefusal ? `${reply.status} ${reply.text}` : null;
};

export const solaxDriver: InverterDriver = {
  descriptor: {
    displayName: 'SolaX / Qcells',
    password: 'required',
    defaultPort: 80,
    pollIntervalMs: 30_000,
    capabilities: ['yieldCounter', 'strings'],
    mdnsHint: null,
    rateLimit: { requestCount: 1, windowMs: 2000 },
  },

  // Recognizes only dongles that answer without a password.
  probeDevice: sendRequest =>
    isSupported(
      requestJson(sendRequest, createDataRequest(null), realTimeDataSchema),
    ),

  readIdentity,

  createReader: ({ sendRequest, password }) => ({
    readSnapshot: async () => {
      const refusal = password === null ? 'passwordRequired' : 'wrongPassword';
      return toSnapshot(
        await requestJson(
          sendRequest,
          createDataRequest(password),
          realTimeDataSchema,
          { 401: refusal, 403: refusal, 405: 'httpsRequired' },
        ),
      );
    },
  }),
};
