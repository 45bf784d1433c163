import { expect, test, vi } from 'vitest';

import type { MemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';

import { replayRedoLog, runWithRedoLog } from './redoLog';

/** Returns the store as a kill leaves it between adding "to" and removing "from". */
const createInterruptedStore = () => {
  const keyValueStore = createMemoryStore([['from', 'value']]);
  let storeAtKill = keyValueStore;
  runWithRedoLog(
    keyValueStore,
    [
      { key: 'to', oldText: null, newText: 'value' },
      { key: 'from', oldText: 'value', newText: null },
    ],
    () => {
      keyValueStore.set('to', 'value');
      storeAtKill = createMemoryStore(keyValueStore.entries);
    },
  );
  return storeAtKill;
};

const replayAndListEntries = (keyValueStore: MemoryStore) => {
  replayRedoLog({ keyValueStore, onDamage: vi.fn() });
  return Object.fromEntries(keyValueStore.entries);
};

test('a replay completes an interrupted write', () => {
  expect(replayAndListEntries(createInterruptedStore())).toEqual({
    to: 'value',
  });
});

test('a replay does not overwrite a later write', () => {
  const keyValueStore = createInterruptedStore();
  keyValueStore.set('from', 'edited');

  expect(replayAndListEntries(keyValueStore)).toEqual({
    from: 'edited',
    to: 'value',
  });
});

test('a replay that finds storage full can be repeated', () => {
  const keyValueStore = createInterruptedStore();
  keyValueStore.isFull = true;
  replayAndListEntries(keyValueStore);
  keyValueStore.isFull = false;

  expect(replayAndListEntries(keyValueStore)).toEqual({ to: 'value' });
});
