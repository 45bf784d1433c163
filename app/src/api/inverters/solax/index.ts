import type { InverterDriver } from '@/api/inverters/driver';
import type { HttpRequest } from '@/api/inverters/http';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { realTimeDataSchema, toSnapshot } from './snapshot';

const createDataRequest = (password: string | null): HttpRequest => ({
  path: '/',
  body: `optType=ReadRealTimeData&pwd=${encodeURIComponent(password ?? '')}`,
  headers: {
    'Content-Type': 'application/x-www-form-urlencoded',
    // Some dongles answer only requests that name their own access point.
    'X-Forwarded-For': '5.8.8.8',
  },
});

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
