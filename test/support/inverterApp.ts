import { onTestFinished } from 'vitest';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { DailyYield } from '@sonnensoll/core/yields';
import type { SimulatedInverters } from '@sonnensoll/dev/server/inverters/simulatedInverters';
import { startSimulatedInverters } from '@sonnensoll/dev/server/inverters/simulatedInverters';

import type { InverterTarget } from '@/api/inverters/client';
import type { AppRuntime } from '@/runtime';
import { getRuntime } from '@/runtime';
import type { InverterSystem } from '@/selectors/inverterState';
import { selectInverterState } from '@/selectors/inverterState';
import { getSystemHistory } from '@/selectors/systemHistory';
import { systemSaved } from '@/slices/systems';
import { saveInverterAccess } from '@/tasks/inverter/access';
import { readInverter } from '@/tasks/inverter/readInverter';
import { syncExpectations } from '@/tasks/syncExpectations';
import type { InverterState } from '@/types/inverterState';

import { createFakeServices } from '../fakes/fakeServices';
import type { MemoryStore } from '../fakes/memoryStorage';
import { createMemoryStore } from '../fakes/memoryStorage';
import { buildSystem } from './builders';

interface TestClock {
  now: () => number;
  setTime: (time: string) => void;
}

/** The app without screens, with one 6 kWp system on an inverter. */
export interface InverterApp extends AppRuntime {
  system: InverterSystem;
  clock: TestClock;
  keyValueStore: MemoryStore;
  /** Takes one snapshot and fetches the weather. It does not read the log. */
  readAt: (time: string) => Promise<void>;
  getDay: (date: IsoDate) => DailyYield | undefined;
  getInverterState: () => InverterState;
}

const createTestClock = (): TestClock => {
  let nowMs = Date.parse('2024-03-01T12:00+01:00');
  return {
    now: () => nowMs,
    setTime: time => {
      nowMs = Date.parse(time);
    },
  };
};

export const startInverterApp = async (
  { make, address, password }: InverterTarget,
  clock = createTestClock(),
): Promise<InverterApp> => {
  const keyValueStore = createMemoryStore();
  const runtime = await getRuntime(createFakeServices(clock, keyValueStore));
  const { store, series } = runtime;
  const system: InverterSystem = {
    ...buildSystem({ source: 'inverter' }),
    inverter: {
      make,
      address,
      hasPassword: Boolean(password),
      strings: [],
      unusedInputIds: [],
    },
  };
  await store.dispatch(saveInverterAccess(system, password ?? ''));
  store.dispatch(systemSaved(system));
  return {
    ...runtime,
    system,
    clock,
    keyValueStore,
    readAt: async time => {
      clock.setTime(time);
      await store.dispatch(readInverter(system.id));
      await store.dispatch(syncExpectations());
      await runtime.flushState();
    },
    getDay: date =>
      getSystemHistory(series.getSnapshot(), system).getDailyYield(date),
    getInverterState: () => selectInverterState(store.getState(), system.id),
  };
};

/** The simulators share the app's clock, and stop when the current test ends. */
export const startSimulatedApp = async (
  simulatorId: string,
): Promise<InverterApp & { simulators: SimulatedInverters }> => {
  const clock = createTestClock();
  const simulators = await startSimulatedInverters({ now: clock.now });
  onTestFinished(simulators.close);
  const simulator = simulators.inverters.find(({ id }) => id === simulatorId);
  if (!simulator) {
    throw new RangeError(`"${simulatorId}" is not a simulated inverter`);
  }
  return { ...(await startInverterApp(simulator, clock)), simulators };
};
