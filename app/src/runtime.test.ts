import { expect, test, vi } from 'vitest';

import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import type { MemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { getRuntime } from './runtime';
import { StoreTooNewError } from './storage/errors';
import { saveMeterReading } from './tasks/meterReadings';
import { refreshAll } from './tasks/refreshAll';
import { deleteSystem, saveSystem } from './tasks/systems';

const clock = { now: () => Date.parse('2026-05-10T10:00Z') };
const system = buildSystem();

const startApp = async (keyValueStore: MemoryStore) =>
  (await getRuntime(createFakeServices(clock, keyValueStore))).store;

const createStoreWithSystem = async () => {
  const keyValueStore = createMemoryStore();
  const store = await startApp(keyValueStore);
  await store.dispatch(saveSystem(system));
  store.dispatch(
    saveMeterReading(system.id, { date: '2026-05-01', counterKwh: 7 }),
  );
  await store.dispatch(refreshAll());
  return createMemoryStore(keyValueStore.entries);
};

test('a saved system survives a restart', async () => {
  const store = await startApp(await createStoreWithSystem());
  expect(store.getState().systems.list).toEqual([system]);
});

test('a damaged slice is recovered from its mirror', async () => {
  const keyValueStore = await createStoreWithSystem();
  keyValueStore.set('state/systems', '{"list":[{"id');

  expect((await startApp(keyValueStore)).getState().systems.list).toEqual([
    system,
  ]);
});

test('the owner is told of a damaged chunk of readings', async () => {
  const keyValueStore = await createStoreWithSystem();
  keyValueStore.set(`series/meterReadings/${system.id}/2026`, '{"-05');
  const store = await startApp(keyValueStore);

  await store.dispatch(refreshAll());

  expect(store.getState().status.hasDamagedData).toBe(true);
});

test('a save that failed on full storage is written by the next refresh', async () => {
  const keyValueStore = createMemoryStore();
  const store = await startApp(keyValueStore);
  keyValueStore.isFull = true;
  await expect(store.dispatch(saveSystem(system))).rejects.toThrow(
    'could not write',
  );

  keyValueStore.isFull = false;
  await store.dispatch(refreshAll());

  expect((await startApp(keyValueStore)).getState().systems.list).toEqual([
    system,
  ]);
});

test('deleting a system removes all its series', async () => {
  const keyValueStore = await createStoreWithSystem();
  const store = await startApp(keyValueStore);

  await store.dispatch(deleteSystem(system.id));
  await store.dispatch(refreshAll());

  expect(
    keyValueStore.getAllKeys().filter(key => key.startsWith('series/')),
  ).toEqual([]);
});

test('a store from a later version is refused and left untouched', async () => {
  const keyValueStore = createMemoryStore([['formatVersion', '2']]);

  await expect(startApp(keyValueStore)).rejects.toThrow(StoreTooNewError);
  expect(keyValueStore.writtenKeys).toEqual([]);
});

test('a start that failed on a locked keystore can be retried', async () => {
  const services = createFakeServices(clock, await createStoreWithSystem());
  vi.spyOn(services.storage, 'open').mockRejectedValueOnce(
    new Error('keystore is locked'),
  );
  await expect(getRuntime(services)).rejects.toThrow('keystore is locked');

  expect((await getRuntime(services)).store.getState().systems.list).toEqual([
    system,
  ]);
});
