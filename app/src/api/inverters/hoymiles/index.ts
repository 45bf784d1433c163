import type { InverterDriver } from '@/api/inverters/driver';
import type { SendRequest } from '@/api/inverters/http';
import { ignoreUnsupported } from '@/api/inverters/InverterError';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { readSnapshot, STATUS_PATH, statusSchema } from './snapshot';

/** With read-only access switched off, only the start page is public. */
const readIdentity = async (
  sendRequest: SendRequest,
): Promise<string | null> => {
  const status = await ignoreUnsupported(
    requestJson(sendRequest, { path: STATUS_PATH }, statusSchema),
  );
  const serials = status?.inverters.map(({ serial }) => serial).sort() ?? [];
  const isOpenDtu =
    status !== null ||
    (await sendRequest({ path: '/' })).text.includes('OpenDTU');
  return isOpenDtu ? ['OpenDTU', ...serials].join() : null;
};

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

  readIdentity,

  createReader: context => ({ readSnapshot: () => readSnapshot(context) }),
};
