import { expect, test } from 'vitest';

import {
  createMemoryKeystore,
  createMemoryStore,
} from '@sonnensoll/test/fakes/memoryStorage';
import { startPhone } from '@sonnensoll/test/support/backupPhone';
import {
  EXPECTED_FACE_DAYS,
  EXPECTED_SYSTEM_SERIES,
} from '@sonnensoll/test/support/formatFixtureValues';

// Every later version must open this file, so it is never regenerated.
import fixture from './fixtures/format-1.json';
import { SYSTEM_SERIES } from './series/systemSeries';

const phone = await startPhone(
  { keystore: createMemoryKeystore(new Map(Object.entries(fixture.keystore))) },
  createMemoryStore(
    Object.entries(fixture.storage).map(([key, json]) => [
      key,
      JSON.stringify(json),
    ]),
  ),
);
const { status, ...persistedSlices } = phone.store.getState();
const jsonByKey: Record<string, unknown> = fixture.storage;

test('storage of format 1 opens without damage', () => {
  expect(status.hasDamagedData).toBe(false);
});

test.each(Object.entries(persistedSlices))(
  'slice %s of format 1 keeps every field',
  (sliceName, state) => {
    expect(state).toMatchObject(jsonByKey[`state/${sliceName}`] as object);
  },
);

test.each([...EXPECTED_SYSTEM_SERIES, EXPECTED_FACE_DAYS])(
  'series $definition.name of format 1 keeps every value',
  ({ definition, ownerId, valuesByDate }) => {
    expect(phone.series.read(definition, ownerId).listEntries()).toEqual(
      Object.entries(valuesByDate),
    );
  },
);

test('the fixtures cover every series of a system', () => {
  expect(
    new Set(EXPECTED_SYSTEM_SERIES.map(({ definition }) => definition)),
  ).toEqual(new Set(SYSTEM_SERIES));
});
