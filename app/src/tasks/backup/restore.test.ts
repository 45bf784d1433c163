import { readFileSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { MAX_BACKUP_BYTES } from '@sonnensoll/core/account';
import { MAX_SYSTEM_COUNT } from '@sonnensoll/core/system';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import type { Phone } from '@sonnensoll/test/support/backupPhone';
import {
  confirmRecoveryCode,
  listCountersKwh,
  startPhone,
  writeReading,
} from '@sonnensoll/test/support/backupPhone';
import { buildSystem } from '@sonnensoll/test/support/builders';
import { EXPECTED_SYSTEM_SERIES } from '@sonnensoll/test/support/formatFixtureValues';

import { systemSaved } from '@/slices/systems';
import storageFixture from '@/storage/fixtures/format-1.json';
import { excusedDaySeries } from '@/storage/series/excusedDays';

import { pickBackupFile } from './backupSources';
import { readRecoveryCode } from './recoveryCode';
import { openBackup, restoreBackup } from './restore';

// Every later version must open these files, so they are never regenerated.
const readFixture = (fileName: string) =>
  new Uint8Array(
    readFileSync(new URL(`fixtures/${fileName}`, import.meta.url)),
  );
const smallBlob = readFixture('format-1.sonnensoll');
const allSeriesBlob = readFixture('format-1-all-series.sonnensoll');
const RECOVERY_CODE = '0123-4567-89AB-CDEF-GHJK-MNPQ';

const openFixture = ({ store }: Phone, blob = smallBlob) =>
  store.dispatch(openBackup({ blob, metadata: null }, RECOVERY_CODE));

const restoreFixture = async (phone: Phone, blob = smallBlob) =>
  phone.store.dispatch(
    restoreBackup(await openFixture(phone, blob), { isEnabled: false }),
  );

const listSystemNames = ({ store }: Phone) =>
  store.getState().systems.list.map(({ name }) => name);

const startPhoneWithData = async () => {
  const phone = await startPhone();
  phone.store.dispatch(systemSaved(buildSystem({ name: 'Renamed' })));
  phone.store.dispatch(
    systemSaved(buildSystem({ id: 'garage', name: 'Garage' })),
  );
  writeReading(phone, '2026-01-01', 222);
  writeReading(phone, '2026-02-01', 300);
  await phone.flushState();
  return phone;
};

test('a file of format 1 restores systems, series and preferences', async () => {
  const phone = await startPhone();

  await restoreFixture(phone);

  const { systems, preferences } = phone.store.getState();
  expect(systems.list).toMatchObject([
    { id: 'house', address: 'Domstraße 5, 97070 Würzburg', kwp: 6 },
  ]);
  expect(listCountersKwh(phone)).toEqual([100, 200]);
  expect(phone.series.read(excusedDaySeries, 'house').get('2025-12-24')).toBe(
    'snow',
  );
  expect(preferences.co2KgPerKwh).toBe(0.4);
});

test('a file of format 1 restores every field of its systems', async () => {
  const phone = await startPhone();

  await restoreFixture(phone, allSeriesBlob);

  expect(phone.store.getState().systems.list).toMatchObject(
    storageFixture.storage['state/systems'].list,
  );
});

test.each(EXPECTED_SYSTEM_SERIES)(
  'a file of format 1 restores every value of series $definition.name',
  async ({ definition, ownerId, valuesByDate }) => {
    const phone = await startPhone();

    await restoreFixture(phone, allSeriesBlob);

    expect(phone.series.read(definition, ownerId).listEntries()).toEqual(
      Object.entries(valuesByDate),
    );
  },
);

test('a restore adds to existing data, and the local side stays', async () => {
  const phone = await startPhoneWithData();

  await restoreFixture(phone);

  expect(listSystemNames(phone)).toEqual(['Renamed', 'Garage']);
  expect(listCountersKwh(phone)).toEqual([100, 222, 300]);
});

test('the preview names what is added and what differs', async () => {
  const { preview } = await openFixture(await startPhoneWithData());

  expect(preview).toMatchObject({
    systems: [
      {
        isNew: false,
        hasDifferentSetup: true,
        addedDayCount: 2,
        addedRange: { from: '2025-12-01', to: '2025-12-24' },
        keptDayCount: 1,
      },
    ],
    localSystems: [{ id: 'garage' }],
    addsPreferences: true,
  });
});

test('the preview of a restored backup shows no change', async () => {
  const phone = await startPhone();
  await restoreFixture(phone);

  expect((await openFixture(phone)).preview).toMatchObject({
    systems: [{ hasDifferentSetup: false, addedDayCount: 0, keptDayCount: 0 }],
    addsPreferences: false,
    hasDifferentPreferences: false,
  });
});

test('opening a backup writes nothing', async () => {
  const phone = await startPhoneWithData();
  const expectedEntries = new Map(phone.keyValueStore.entries);

  await openFixture(phone);

  expect(phone.keyValueStore.entries).toEqual(expectedEntries);
});

test('a restore that runs out of storage adds nothing and can be repeated', async () => {
  const phone = await startPhone();
  const unsubscribe = phone.series.subscribe(() => {
    phone.keyValueStore.isFull = true;
  });
  await expect(restoreFixture(phone)).rejects.toThrow('no space left');
  expect([listSystemNames(phone), listCountersKwh(phone)]).toEqual([[], []]);

  unsubscribe();
  phone.keyValueStore.isFull = false;
  await restoreFixture(phone);

  expect(listCountersKwh(phone)).toEqual([100, 200]);
});

test('a restore that is killed after its first chunk can be repeated', async () => {
  const phone = await startPhone();
  let storeAtKill;
  phone.series.subscribe(() => {
    storeAtKill ??= createMemoryStore(phone.keyValueStore.entries);
  });
  await restoreFixture(phone);
  const restartedPhone = await startPhone({}, storeAtKill);
  expect(listSystemNames(restartedPhone)).toEqual([]);

  await restoreFixture(restartedPhone);

  expect(listSystemNames(restartedPhone)).toEqual(['House']);
  expect(listCountersKwh(restartedPhone)).toEqual([100, 200]);
});

test('a file does not replace the recovery code that the owner has saved', async () => {
  const phone = await startPhone();
  const expectedCode = await confirmRecoveryCode(phone);

  await restoreFixture(phone);

  expect(await phone.store.dispatch(readRecoveryCode())).toBe(expectedCode);
});

test('a restore beyond the limit of systems is refused', async () => {
  const phone = await startPhone();
  for (let index = 0; index < MAX_SYSTEM_COUNT; index += 1) {
    phone.store.dispatch(systemSaved(buildSystem({ id: `system-${index}` })));
  }

  await expect(openFixture(phone)).rejects.toMatchObject({
    reason: 'tooManySystems',
  });
});

test('an oversized file is refused without being read', async () => {
  const { store, services } = await startPhone();
  const readBytes = vi.fn();
  vi.spyOn(services.files, 'pickFiles').mockResolvedValue([
    { fileName: 'film.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes },
  ]);

  await expect(store.dispatch(pickBackupFile())).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});
