import { z } from 'zod';

import { DEFAULT_RATE_LIMIT } from '@/api/inverters/channel';
import type { InverterDriver } from '@/api/inverters/driver';
import type { SendRequest } from '@/api/inverters/http';
import { ignoreErrors, ignoreUnsupported } from '@/api/inverters/InverterError';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { createLogReader } from './logger';
import { DASHBOARD_REQUEST, readDashboard, readSnapshot } from './snapshot';

/** With the public dashboard switched off, the reply is an `err`. */
const probeSchema = z.union([
  z.object({ result: z.record(z.string(), z.unknown()) }),
  z.object({ err: z.number() }),
]);

/** The ids hold the serials. They are unknown with the dashboard switched off. */
const readDeviceIds = async (sendRequest: SendRequest): Promise<string> => {
  const devices = await ignoreErrors(
    ['passwordRequired'],
    readDashboard(sendRequest),
  );
  return ['WebConnect', ...Object.keys(devices ?? {}).sort()].join();
};

export const smaDriver: InverterDriver = {
  descriptor: {
    displayName: 'SMA',
    password: 'optional',
    defaultPort: 80,
    pollIntervalMs: 10_000,
    capabilities: ['yieldCounter', 'strings', 'history'],
    mdnsHint: { serviceType: 'http', namePattern: /\bSMA[\s\d-]/i },
    rateLimit: DEFAULT_RATE_LIMIT,
  },

  probeDevice: sendRequest =>
    isSupported(requestJson(sendRequest, DASHBOARD_REQUEST, probeSchema)),

  readIdentity: sendRequest => ignoreUnsupported(readDeviceIds(sendRequest)),

  createReader: context => ({
    readSnapshot: () => readSnapshot(context),
    findLogReader: () =>
      Promise.resolve(
        context.password === null
          ? null
          : createLogReader(context.sendLogRequest, context.password),
      ),
  }),
};
