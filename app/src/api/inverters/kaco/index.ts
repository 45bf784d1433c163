import type { InverterDriver } from '@/api/inverters/driver';
import { isSupported } from '@/api/inverters/replies';

import { listInverters, readSnapshot } from './snapshot';

export const kacoDriver: InverterDriver = {
  descriptor: {
    displayName: 'KACO / Solplanet',
    password: 'none',
    defaultPort: 8484,
    pollIntervalMs: 30_000,
    capabilities: ['yieldCounter', 'strings'],
    mdnsHint: null,
    // Faster requests can hang the dongle for ten minutes.
    rateLimit: { requestCount: 1, windowMs: 5000 },
  },

  probeDevice: sendRequest => isSupported(listInverters(sendRequest)),

  createReader: ({ sendRequest }) => ({
    readSnapshot: () => readSnapshot(sendRequest),
  }),
};
