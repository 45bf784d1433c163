import type { InverterDriver } from '@/api/inverters/driver';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { readSnapshot, STATUS_PATH, statusSchema } from './snapshot';

export const hoymilesDriver: InverterDriver = {
  descriptor: {
    displayName: 'Hoymiles (OpenDTU)',
    password: 'optional',
    defaultPort: 80,
    pollIntervalMs: 5000,
    capabilities: ['yieldCounter', 'strings'],
    mdnsHint: { serviceType: 'opendtu', namePattern: /./ },
    // The box answers HTTP 429 when requests exhaust its memory.
    rateLimit: { requestCount: 4, windowMs: 1000 },
  },

  probeDevice: sendRequest =>
    isSupported(requestJson(sendRequest, { path: STATUS_PATH }, statusSchema)),

  createReader: context => ({ readSnapshot: () => readSnapshot(context) }),
};
