import type { InverterAddress } from './address';
import { parseInverterAddress } from './address';
import { findMatchingMake } from './detectMake';
import type { Device, InverterConnection } from './device';
import { createConnection, createDevice } from './device';
import type { InverterEnvironment } from './driver';
import { InverterError } from './InverterError';
import type { InverterMake } from './registry';
import { DRIVERS, getDescriptor, INVERTER_MAKES } from './registry';

export interface InverterTarget {
  make: InverterMake;
  /** Any text that `parseInverterAddress` accepts. */
  address: string;
  /** An empty string counts as no password. */
  password?: string | null;
}

export interface InverterClient {
  /** Sends nothing. Equal targets share one connection. */
  getConnection: (target: InverterTarget) => InverterConnection;
  /**
   * Sends no password. Resolves to null if a device answers but is not
   * recognized, and rejects with `unreachable` or `httpsRequired`.
   */
  detectMake: (address: string) => Promise<InverterMake | null>;
}

const requireAddress = (text: string): InverterAddress => {
  const parsed = parseInverterAddress(text);
  if (!parsed.isValid) {
    throw new InverterError(
      'invalidAddress',
      `address must be a host on the home network (${parsed.problem})`,
    );
  }
  return parsed;
};

/** Create one client per process: it holds each device's polling limits. */
export const createInverterClient = (
  environment: InverterEnvironment,
): InverterClient => {
  const devices = new Map<string, Device>();
  const connections = new Map<string, InverterConnection>();

  const getDevice = (
    make: InverterMake,
    { host, port }: InverterAddress,
  ): Device => {
    const origin = `http://${host}:${port ?? getDescriptor(make).defaultPort}`;
    const key = `${make} ${origin}`;
    const device =
      devices.get(key) ?? createDevice(DRIVERS[make], origin, environment);
    devices.set(key, device);
    return device;
  };

  return {
    getConnection: ({ make, address, password }) => {
      const device = getDevice(make, requireAddress(address));
      const key = `${make} ${device.origin} ${password ?? ''}`;
      const connection =
        connections.get(key) ??
        createConnection(device, password || null, environment);
      connections.set(key, connection);
      return connection;
    },

    detectMake: async text => {
      const address = requireAddress(text);
      // A make's own port spares its device the probes of all other makes.
      const makesOnPort = INVERTER_MAKES.filter(
        make => getDescriptor(make).defaultPort === address.port,
      );
      const makes = makesOnPort.length > 0 ? makesOnPort : INVERTER_MAKES;
      return findMatchingMake(
        makes.map(make => ({ make, device: getDevice(make, address) })),
      );
    },
  };
};
