import type { InverterMake } from '@/api/inverters/registry';

import type { DeviceHandler, DeviceServer } from './deviceServer';
import { NOT_FOUND, startDeviceServer } from './deviceServer';
import type { Fault, FaultType } from './faults';
import type { InverterModel } from './models';
import { INVERTER_MODELS } from './models';
import type { SimulatedDevice } from './simulatedDevice';
import { createSimulatedDevice } from './simulatedDevice';

export interface SimulatedInverter {
  id: string;
  make: InverterMake;
  label: string;
  address: string;
  password?: string;
}

export interface SimulatedInverters {
  inverters: SimulatedInverter[];
  /**
   * Replaces the inverter's faults and recomputes its past. To end a fault
   * and keep its effect on counters and log, pass it again with `until`.
   */
  setFaults: (id: string, faults: Fault[]) => void;
  getFaults: (id: string) => Fault[];
  getActiveFaults: (id: string) => FaultType[];
  /** Drops every connection, as a phone does without the local network permission. */
  setBlocked: (isBlocked: boolean) => void;
  getTimeMs: () => number;
  /** Shifts the clock of all inverters. It keeps running with `now`. */
  setTimeMs: (timestampMs: number) => void;
  close: () => Promise<void>;
}

interface SimulatorOptions {
  /** Returns the Unix time in milliseconds. */
  now?: () => number;
  /** The first of consecutive ports. By default all ports are ephemeral. */
  firstPort?: number;
}

const createFaultyHandler = (
  { createHandler, faultReplies = {} }: InverterModel,
  device: SimulatedDevice,
): DeviceHandler => {
  const handleRequest = createHandler(device);
  return request => {
    if (device.hasFault('offline')) {
      return null;
    }
    const Location = `https://${request.headers.host ?? ''}${request.path}`;
    const replies: InverterModel['faultReplies'] = {
      apiDisabled: NOT_FOUND,
      httpsOnly: { status: 307, headers: { Location }, body: '' },
      ...faultReplies,
    };
    const [faultReply] = device
      .getActiveFaults()
      .flatMap(type => replies[type] ?? []);
    return faultReply ?? handleRequest(request);
  };
};

export const startSimulatedInverters = async ({
  now = Date.now,
  firstPort,
}: SimulatorOptions = {}): Promise<SimulatedInverters> => {
  let clockOffsetMs = 0;
  let isBlocked = false;
  const getTimeMs = (): number => now() + clockOffsetMs;
  const devices = new Map<string, SimulatedDevice>();
  const faultsById = new Map<string, Fault[]>();
  const servers: DeviceServer[] = [];
  const inverters: SimulatedInverter[] = [];

  const close = async (): Promise<void> => {
    await Promise.all(servers.map(server => server.close()));
  };

  try {
    for (const [index, model] of INVERTER_MODELS.entries()) {
      const { id, make, label, password, hasBattery = false } = model;
      const device = createSimulatedDevice(hasBattery, getTimeMs);
      const handleRequest = createFaultyHandler(model, device);
      const server = await startDeviceServer(
        request => (isBlocked ? null : handleRequest(request)),
        firstPort ? firstPort + index : 0,
      );
      devices.set(id, device);
      servers.push(server);
      inverters.push({ id, make, label, address: server.address, password });
    }
  } catch (error) {
    await close();
    throw error;
  }

  const getDevice = (id: string): SimulatedDevice => {
    const device = devices.get(id);
    if (!device) {
      throw new RangeError(`id "${id}" is not a simulated inverter`);
    }
    return device;
  };

  return {
    inverters,
    setFaults: (id, faults) => {
      const from = new Date(getTimeMs()).toISOString();
      const datedFaults = faults.map(fault => ({ from, ...fault }));
      getDevice(id).setFaults(datedFaults);
      faultsById.set(id, datedFaults);
    },
    getFaults: id => faultsById.get(id) ?? [],
    setBlocked: value => {
      isBlocked = value;
    },
    getActiveFaults: id => getDevice(id).getActiveFaults(),
    getTimeMs,
    setTimeMs: timestampMs => {
      clockOffsetMs = timestampMs - now();
    },
    close,
  };
};
