import { describe, expect, test } from 'vitest';

import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import type { MemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { buildFace, buildSystem } from '@sonnensoll/test/support/builders';

import { getRuntime } from './runtime';
import { listMeterReadings } from './selectors/meterSource';
import { getPortfolio } from './selectors/portfolio';
import type { Task } from './store';
import { deleteMeterReading, saveMeterReading } from './tasks/meterReadings';
import { refreshAll } from './tasks/refreshAll';
import { savePreferences } from './tasks/savePreferences';
import { saveTypedMonths } from './tasks/saveTypedMonths';
import { deleteSystem, saveSystem } from './tasks/systems';
import { importYields } from './tasks/yieldImports';

const TODAY = '2026-02-10';
const clock = { now: () => Date.parse(`${TODAY}T10:00Z`) };
const system = buildSystem();
const price = { initialEurPerKwh: 0.5, changes: [] };
const november = { date: '2025-11-01', counterKwh: 100 };
const exchange = {
  date: '2025-12-01',
  counterKwh: 0,
  exchange: { oldCounterKwh: 600 },
};
const january = { date: '2026-01-01', counterKwh: 700 };

const TASKS: [string, Task<unknown>][] = [
  ['adding a system', saveSystem(buildSystem({ id: 'garage', lat: 50 }))],
  [
    'editing a roof',
    saveSystem({
      ...system,
      kwp: 8,
      faces: [buildFace({ tiltDeg: 45, kwpShare: 8 })],
    }),
  ],
  ['deleting a system', deleteSystem(system.id)],
  [
    'changing the price',
    savePreferences({ tariffs: { electricity: price, feedIn: price } }),
  ],
  [
    'adding a reading',
    saveMeterReading(system.id, { date: '2026-02-01', counterKwh: 1300 }),
  ],
  [
    'moving a reading to another year',
    saveMeterReading(system.id, { ...january, date: '2025-12-31' }, january),
  ],
  ['deleting a meter exchange', deleteMeterReading(system.id, exchange)],
  ['typing a month', saveTypedMonths(system.id, [['2025-10', 400]])],
  [
    'importing two years',
    importYields(system, [
      {
        fileName: 'yields.csv',
        periods: [
          { from: '2024-12-01', to: '2024-12-31', kwh: 300, quality: 'spread' },
          { from: '2025-01-01', to: '2025-01-31', kwh: 350, quality: 'spread' },
        ],
      },
    ]),
  ],
];

const startApp = (keyValueStore: MemoryStore) =>
  getRuntime(createFakeServices(clock, keyValueStore));

/** Runs `task` and the refresh after it. Returns false if `task` failed. */
const runTask = async (keyValueStore: MemoryStore, task: Task<unknown>) => {
  const { store } = await startApp(keyValueStore);
  try {
    await store.dispatch(task);
    return true;
  } catch {
    return false;
  } finally {
    await store.dispatch(refreshAll());
  }
};

/** Restarts on a copy of `entries` and returns what the owner then sees. */
const loadVisibleState = async ({ entries }: MemoryStore) => {
  const { store, series } = await startApp(createMemoryStore(entries));
  await store.dispatch(refreshAll());
  const { systems, preferences, status } = store.getState();
  const readSeries = series.getSnapshot();
  const { months, getMonthResult } = getPortfolio(
    readSeries,
    systems.list,
    preferences.tariffs,
    TODAY,
  );
  return {
    systems: systems.list,
    hasDamagedData: status.hasDamagedData,
    readings: systems.list.flatMap(({ id }) =>
      listMeterReadings(readSeries, id),
    ),
    verdicts: months.flatMap(month => getMonthResult(month).verdict ?? []),
  };
};

const initialStore = createMemoryStore();
await runTask(initialStore, saveSystem(system));
for (const reading of [november, exchange, january]) {
  await runTask(initialStore, saveMeterReading(system.id, reading));
}
const initialState = await loadVisibleState(initialStore);

/** Returns the state that a kill before each write of `task` leaves, and the final one. */
const recordStates = async (task: Task<unknown>) => {
  const keyValueStore = createMemoryStore(initialStore.entries);
  const snapshots: MemoryStore[] = [];
  const takeSnapshot = () =>
    snapshots.push(createMemoryStore(keyValueStore.entries));
  await runTask(
    {
      ...keyValueStore,
      set: (key, value) => {
        takeSnapshot();
        keyValueStore.set(key, value);
      },
      remove: key => {
        takeSnapshot();
        return keyValueStore.remove(key);
      },
    },
    task,
  );
  return {
    killedStates: await Promise.all(snapshots.map(loadVisibleState)),
    finalState: await loadVisibleState(keyValueStore),
  };
};

const createStoreFullAfter = (writeCount: number) => {
  const keyValueStore = createMemoryStore(initialStore.entries);
  const { set } = keyValueStore;
  keyValueStore.set = (key, value) => {
    keyValueStore.isFull = keyValueStore.writtenKeys.length >= writeCount;
    set(key, value);
  };
  return keyValueStore;
};

describe.each(TASKS)('%s', (_title, task) => {
  test('a kill at any write leaves the state before or after it', async () => {
    const { killedStates, finalState } = await recordStates(task);

    expect(finalState).not.toEqual(initialState);
    for (const state of killedStates) {
      expect([initialState, finalState]).toContainEqual(state);
    }
  });

  test('storage that is full at any write saves all of it or reports a failure', async () => {
    const { killedStates, finalState } = await recordStates(task);

    for (const writeCount of killedStates.keys()) {
      const keyValueStore = createStoreFullAfter(writeCount);
      const hasSucceeded = await runTask(keyValueStore, task);

      expect(
        hasSucceeded ? [finalState] : [initialState, finalState],
      ).toContainEqual(await loadVisibleState(keyValueStore));
    }
  });
});
