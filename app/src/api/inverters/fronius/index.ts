import type { InverterDriver } from '@/api/inverters/driver';

import { findArchiveReader } from './archive';
import { readPowerFlow, readSnapshot } from './snapshot';

export const froniusDriver: InverterDriver = {
  descriptor: {
    displayName: 'Fronius',
    password: 'none',
    defaultPort: 80,
    pollIntervalMs: 4000,
    capabilities: ['yieldCounter', 'strings', 'meter', 'battery', 'history'],
    mdnsHint: { serviceType: 'http', namePattern: /fronius|datamanager/i },
    rateLimit: { requestCount: 2, windowMs: 4000 },
    logRateLimit: { requestCount: 1, windowMs: 120_000 },
  },

  probeDevice: async sendRequest => {
    const { text } = await sendRequest({
      path: '/solar_api/GetAPIVersion.cgi',
    });
    // A GEN24 whose API is off says so in the body of its 404.
    return /"APIVersion"\s*:\s*1\b|Solar ?API disabled/.test(text);
  },

  createReader: context => ({
    readSnapshot: () => readSnapshot(context.sendRequest),
    readPowerFlow: () => readPowerFlow(context.sendRequest),
    findLogReader: () => findArchiveReader(context),
  }),
};
