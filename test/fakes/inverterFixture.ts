import { onTestFinished } from 'vitest';

import type {
  DeviceHandler,
  DeviceRequest,
} from '@sonnensoll/dev/server/inverters/deviceServer';

import type { InverterClient } from '@/api/inverters/client';
import { createInverterClient } from '@/api/inverters/client';
import type { InverterConnection } from '@/api/inverters/device';
import type { InverterEnvironment } from '@/api/inverters/driver';
import type { InverterMake } from '@/api/inverters/registry';

import { startFakeInverter } from './fakeInverter';
import { createFakeTimeEnvironment } from './inverterEnvironment';

interface InverterFixture {
  address: string;
  client: InverterClient;
  connection: InverterConnection;
  environment: InverterEnvironment;
  secrets: Map<string, string>;
  requests: DeviceRequest[];
  countRequests: (pathSuffix: string) => number;
}

/** Connects to a fake inverter that stops when the current test ends. */
export const connectFakeInverter = async (
  make: InverterMake,
  handleRequest: DeviceHandler,
  password?: string,
): Promise<InverterFixture> => {
  const { address, requests, close } = await startFakeInverter(handleRequest);
  onTestFinished(close);
  const secrets = new Map<string, string>();
  const environment = createFakeTimeEnvironment('2026-06-15T10:00Z', secrets);
  const client = createInverterClient(environment);
  return {
    address,
    client,
    connection: client.getConnection({ make, address, password }),
    environment,
    secrets,
    requests,
    countRequests: pathSuffix =>
      requests.filter(({ path }) => path.endsWith(pathSuffix)).length,
  };
};
