import { z } from 'zod';

import { DEFAULT_RATE_LIMIT } from '@/api/inverters/channel';
import type { InverterDriver } from '@/api/inverters/driver';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { createLogReader } from './logger';
import { DASHBOARD_REQUEST, readSnapshot } from './snapshot';

/** With the public dashboard switched off, the reply is an `err`. */
const probeSchema = z.union([
  z.object({ result: z.record(z.string(), z.unknown()) }),
  z.object({ err: z.number() }),
]);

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
