import type { AppRuntime } from '@/runtime';
import { getRuntime } from '@/runtime';
import { backupChanged } from '@/slices/backup';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import { startSession } from '@/tasks/account/session';
import { downloadBackup } from '@/tasks/backup/backupSources';
import { getOrCreateRecoveryCode } from '@/tasks/backup/recoveryCode';
import { openBackup, restoreBackup } from '@/tasks/backup/restore';
import { backUpNow } from '@/tasks/backup/upload';
import { refreshAll } from '@/tasks/refreshAll';
import { saveSystem } from '@/tasks/systems';
import type { AppServices } from '@/types/services';

import { FAKE_SESSION } from '../fakes/fakeAccountBackend';
import { createFakeServices } from '../fakes/fakeServices';
import type { MemoryStore } from '../fakes/memoryStorage';
import { createMemoryStore } from '../fakes/memoryStorage';
import { buildSystem } from './builders';

/** The app without screens, for tests of sign-in and backup. */
export interface Phone extends AppRuntime {
  keyValueStore: MemoryStore;
  advanceClock: (durationMs: number) => void;
}

export const startPhone = async (
  overrides: Partial<AppServices> = {},
  keyValueStore = createMemoryStore(),
): Promise<Phone> => {
  let nowMs = Date.parse('2026-05-10T10:00Z');
  const services = createFakeServices({ now: () => nowMs }, keyValueStore);
  return {
    ...(await getRuntime({ ...services, ...overrides })),
    keyValueStore,
    advanceClock: durationMs => {
      nowMs += durationMs;
    },
  };
};

/** Starts a new process on a copy of what `phone` has stored so far. */
export const restartPhone = ({
  services: { backend, clock, keystore },
  keyValueStore,
}: Phone): Promise<Phone> =>
  startPhone(
    { backend, clock, keystore },
    createMemoryStore(keyValueStore.entries),
  );

export const writeReading = (
  { series }: Phone,
  date: string,
  counterKwh: number,
): void =>
  series.write(meterReadingSeries, buildSystem().id, [
    [date, { date, counterKwh }],
  ]);

export const listCountersKwh = ({ series }: Phone): number[] =>
  series
    .read(meterReadingSeries, buildSystem().id)
    .listEntries()
    .map(([, { counterKwh }]) => counterKwh);

export const confirmRecoveryCode = async ({
  store,
}: Phone): Promise<string> => {
  const recoveryCode = await store.dispatch(getOrCreateRecoveryCode());
  store.dispatch(backupChanged({ recoveryCodeState: 'confirmed' }));
  return recoveryCode;
};

/** Has one system with readings of 100 and 200 kWh, all in the account's backup. */
export const startBackedUpPhone = async (): Promise<
  Phone & { recoveryCode: string }
> => {
  const phone = await startPhone();
  await phone.store.dispatch(saveSystem(buildSystem()));
  writeReading(phone, '2025-12-01', 100);
  writeReading(phone, '2026-01-01', 200);
  await phone.store.dispatch(refreshAll());
  await phone.store.dispatch(startSession(FAKE_SESSION));
  const recoveryCode = await confirmRecoveryCode(phone);
  await phone.store.dispatch(backUpNow());
  return { ...phone, recoveryCode };
};

/** A fresh install that is signed in to the account of `phone`. */
export const startSecondPhone = async ({ services }: Phone): Promise<Phone> => {
  const phone = await startPhone({ backend: services.backend });
  await phone.store.dispatch(startSession(FAKE_SESSION));
  return phone;
};

export const restoreFromAccount = async (
  { store }: Phone,
  recoveryCode: string,
  options = { isEnabled: false },
): Promise<void> => {
  const backup = await store.dispatch(downloadBackup());
  if (!backup) {
    throw new Error('the account has no backup');
  }
  const openedBackup = await store.dispatch(openBackup(backup, recoveryCode));
  await store.dispatch(restoreBackup(openedBackup, options));
};
