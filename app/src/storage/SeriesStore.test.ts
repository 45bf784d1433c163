import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { addDays } from '@sonnensoll/core/calendar';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';

import type { SeriesDefinition } from './Series';
import { SeriesStore } from './SeriesStore';

const definition: SeriesDefinition<number, [number]> = {
  name: 'counts',
  chunkPeriod: 'year',
  encode: value => [value],
  decode: ([value]) => value,
};

const openStore = (keyValueStore = createMemoryStore(), onDamage = vi.fn()) =>
  new SeriesStore({ keyValueStore, onDamage });

const createFilledStore = () => {
  const keyValueStore = createMemoryStore();
  openStore(keyValueStore).write(definition, 'owner', [
    ['2025-05-01', 1],
    ['2026-05-01', 2],
  ]);
  keyValueStore.writtenKeys.length = 0;
  return keyValueStore;
};

test('a write touches only the chunk of its date', () => {
  const keyValueStore = createFilledStore();
  openStore(keyValueStore).write(definition, 'owner', [['2026-06-01', 3]]);
  expect(keyValueStore.writtenKeys).toEqual(['series/counts/owner/2026']);
});

test('writing an unchanged value writes nothing', () => {
  const keyValueStore = createFilledStore();
  openStore(keyValueStore).write(definition, 'owner', [['2026-05-01', 2]]);
  expect(keyValueStore.writtenKeys).toEqual([]);
});

test('a failed write leaves the series unchanged', () => {
  const keyValueStore = createFilledStore();
  const store = openStore(keyValueStore);
  keyValueStore.isFull = true;

  expect(() => store.write(definition, 'owner', [['2026-05-01', 9]])).toThrow(
    'no space',
  );
  expect(store.read(definition, 'owner').get('2026-05-01')).toBe(2);
});

test.each(['{"-05-01":[1', '[]', '{"-05-01":7}'])(
  'the damaged chunk %s is reported and affects no other',
  text => {
    const keyValueStore = createFilledStore();
    keyValueStore.set('series/counts/owner/2025', text);
    const onDamage = vi.fn();

    const entries = openStore(keyValueStore, onDamage)
      .read(definition, 'owner')
      .listEntries();

    expect(entries).toEqual([['2026-05-01', 2]]);
    expect(onDamage).toHaveBeenCalledOnce();
    expect(keyValueStore.getString('damaged/series/counts/owner/2025')).toBe(
      text,
    );
  },
);

test('after any writes and a restart, a series equals a sorted map', () => {
  const arbitraryChange = fc.tuple(
    fc.nat(30).map(step => addDays('2025-12-01', step * 5)),
    fc.option(fc.nat(), { nil: undefined }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('year', 'month', 'day'),
      fc.array(fc.array(arbitraryChange)),
      (chunkPeriod, batches) => {
        const chunkedDefinition = { ...definition, chunkPeriod };
        const keyValueStore = createMemoryStore();
        const store = openStore(keyValueStore);
        batches.forEach(batch =>
          store.write(chunkedDefinition, 'owner', batch),
        );

        const expected = [...new Map(batches.flat())]
          .filter(([, value]) => value !== undefined)
          .sort();
        expect(
          openStore(keyValueStore)
            .read(chunkedDefinition, 'owner')
            .listEntries(),
        ).toEqual(expected);
      },
    ),
  );
});
