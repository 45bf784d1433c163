import type { Fault, FaultType } from '../../server/inverters/faults';
import type { SimulatedInverter } from '../../server/inverters/simulatedInverters';
import { API_URL } from '../apiUrl';

export interface SimulatorStatus extends SimulatedInverter {
  activeFaults: FaultType[];
  faults: Fault[];
}

const callSimulators = async (
  path: string,
  changes?: object,
): Promise<SimulatorStatus[]> => {
  const response = await fetch(
    `${API_URL}/dev/inverters${path}`,
    changes && {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(changes),
    },
  );
  if (!response.ok) {
    throw new Error(`/dev/inverters${path} answered HTTP ${response.status}`);
  }
  const reply = (await response.json()) as { inverters: SimulatorStatus[] };
  return reply.inverters;
};

export const listSimulators = (): Promise<SimulatorStatus[]> =>
  callSimulators('');

export const setSimulatorEnvironment = (
  nowMs: number,
  isBlocked: boolean,
): Promise<SimulatorStatus[]> =>
  callSimulators('', { now: new Date(nowMs).toISOString(), isBlocked });

export const setSimulatorFaults = (
  id: string,
  faults: Fault[],
  now: string,
): Promise<SimulatorStatus[]> => callSimulators(`/${id}`, { now, faults });
