import { z } from 'zod';

import { DEFAULT_RATE_LIMIT } from '@/api/inverters/channel';
import type { DriverContext, InverterDriver } from '@/api/inverters/driver';
import type { SendRequest } from '@/api/inverters/http';
import {
  ignoreUnsupported,
  InverterError,
} from '@/api/inverters/InverterError';
import type { Snapshot } from '@/api/inverters/readings';
import { isSupported, requestJson } from '@/api/inverters/replies';

import { readPikoSnapshot } from './piko';
import { readPikoMpSnapshot } from './pikoMp';
import { createPlenticoreLogReader } from './plenticoreLog';
import { runInSession } from './plenticoreSession';
import { readPlenticoreSnapshot } from './plenticoreSnapshot';

/** Each family has its own protocol. PIKO IQ belongs to `plenticore`. */
type Family = 'plenticore' | 'piko' | 'pikoMp';

const SNAPSHOT_READERS: Record<
  Family,
  (context: DriverContext) => Promise<Snapshot>
> = {
  plenticore: context => runInSession(context, readPlenticoreSnapshot),
  piko: ({ sendRequest }) => readPikoSnapshot(sendRequest),
  pikoMp: ({ sendRequest }) => readPikoMpSnapshot(sendRequest),
};

const readPlenticoreVersion = (
  sendRequest: SendRequest,
): Promise<{ hostname: string }> =>
  requestJson(
    sendRequest,
    { path: '/api/v1/info/version' },
    z.object({
      name: z.string(),
      sw_version: z.string(),
      hostname: z.string().default(''),
    }),
  );

const detectFamily = async (
  sendRequest: SendRequest,
): Promise<Family | null> => {
  if (await isSupported(readPlenticoreVersion(sendRequest))) {
    return 'plenticore';
  }
  if (await isSupported(readPikoSnapshot(sendRequest))) {
    return 'piko';
  }
  return (await isSupported(readPikoMpSnapshot(sendRequest))) ? 'pikoMp' : null;
};

/** A Plenticore tells its host name without a login, but not its serial. */
const readIdentity = async (
  sendRequest: SendRequest,
): Promise<string | null> => {
  const version = await ignoreUnsupported(readPlenticoreVersion(sendRequest));
  return version ? `plenticore ${version.hostname}` : detectFamily(sendRequest);
};

export const kostalDriver: InverterDriver = {
  descriptor: {
    displayName: 'Kostal',
    password: 'optional',
    defaultPort: 80,
    pollIntervalMs: 10_000,
    capabilities: ['yieldCounter', 'strings', 'meter', 'battery', 'history'],
    mdnsHint: {
      serviceType: 'http',
      namePattern: /kostal|plenticore|piko|^scb/i,
    },
    rateLimit: DEFAULT_RATE_LIMIT,
  },

  probeDevice: async sendRequest => (await detectFamily(sendRequest)) !== null,

  readIdentity,

  createReader: context => {
    let detectedFamily: Family | null = null;

    const getFamily = async (): Promise<Family> => {
      detectedFamily ??= await detectFamily(context.sendRequest);
      if (!detectedFamily && context.password === null) {
        throw new InverterError(
          'unsupportedDevice',
          'The device is not a Plenticore, PIKO or PIKO MP',
        );
      }
      // Only this family takes a password.
      return detectedFamily ?? 'plenticore';
    };

    return {
      readSnapshot: async () => {
        try {
          return await SNAPSHOT_READERS[await getFamily()](context);
        } catch (error) {
          // Another model may have replaced the device.
          detectedFamily = null;
          throw error;
        }
      },
      findLogReader: async () =>
        (await getFamily()) === 'plenticore'
          ? createPlenticoreLogReader(context)
          : null,
    };
  },
};
