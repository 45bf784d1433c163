import { expect, onTestFinished, test, vi } from 'vitest';

import { MS_PER_DAY } from '@sonnensoll/core/calendar';
import { FAKE_SESSION } from '@sonnensoll/test/fakes/fakeAccountBackend';
import type { Phone } from '@sonnensoll/test/support/backupPhone';
import {
  confirmRecoveryCode,
  listCountersKwh,
  restartPhone,
  restoreFromAccount,
  startBackedUpPhone,
  startSecondPhone,
  writeReading,
} from '@sonnensoll/test/support/backupPhone';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { BackendError } from '@/api/backend/BackendError';
import { selectBackupStatus } from '@/selectors/backup';
import { backupChanged } from '@/slices/backup';
import { signOut, startSession } from '@/tasks/account/session';
import { refreshAll } from '@/tasks/refreshAll';
import { deleteSystem, saveSystem } from '@/tasks/systems';

import { backUpNow, discardBackup, resumeBackup, syncBackup } from './upload';

const CHUNK_KEY = 'series/meterReadings/house/2025';

const getStatus = ({ store }: Phone) => selectBackupStatus(store.getState());

const spyOnUpload = ({ services }: Phone) =>
  vi.spyOn(services.backend.backup, 'uploadBlob');

const refreshNextDay = (phone: Phone) => {
  phone.advanceClock(MS_PER_DAY);
  return phone.store.dispatch(refreshAll());
};

const addReadingAndRefresh = (phone: Phone) => {
  writeReading(phone, '2026-02-01', 300);
  return refreshNextDay(phone);
};

const listBackedUpCounters = async (
  phone: Phone & { recoveryCode: string },
) => {
  const secondPhone = await startSecondPhone(phone);
  await restoreFromAccount(secondPhone, phone.recoveryCode);
  return listCountersKwh(secondPhone);
};

test('a refresh uploads a new reading', async () => {
  const phone = await startBackedUpPhone();

  await addReadingAndRefresh(phone);

  expect(await listBackedUpCounters(phone)).toEqual([100, 200, 300]);
});

test('new weather alone causes no upload', async () => {
  const phone = await startBackedUpPhone();
  const uploadBlob = spyOnUpload(phone);

  await refreshNextDay(phone);

  expect(uploadBlob).not.toHaveBeenCalled();
});

test('changes every five seconds cause one upload a minute', async () => {
  const phone = await startBackedUpPhone();
  const uploadBlob = spyOnUpload(phone);

  for (let changeIndex = 0; changeIndex < 24; changeIndex += 1) {
    writeReading(phone, '2026-02-01', 300 + changeIndex);
    phone.advanceClock(5000);
    await phone.store.dispatch(refreshAll());
  }

  expect(uploadBlob).toHaveBeenCalledTimes(2);
});

test('a change made offline is uploaded after a restart', async () => {
  const phone = await startBackedUpPhone();
  spyOnUpload(phone).mockRejectedValueOnce(new BackendError('unreachable'));
  await addReadingAndRefresh(phone);
  expect(getStatus(phone)).toBe('unreachable');

  await (await restartPhone(phone)).store.dispatch(refreshAll());

  expect(await listBackedUpCounters(phone)).toEqual([100, 200, 300]);
});

test('a lost response causes no conflict', async () => {
  const phone = await startBackedUpPhone();
  const { uploadBlob } = phone.services.backend.backup;
  spyOnUpload(phone).mockImplementationOnce(async (...args) => {
    await uploadBlob(...args);
    throw new BackendError('unreachable');
  });
  await addReadingAndRefresh(phone);

  await refreshNextDay(phone);

  expect(getStatus(phone)).toBe('upToDate');
});

test('a change during an upload stays pending', async () => {
  const phone = await startBackedUpPhone();
  const { uploadBlob } = phone.services.backend.backup;
  spyOnUpload(phone).mockImplementationOnce((...args) => {
    writeReading(phone, '2026-02-01', 300);
    return uploadBlob(...args);
  });

  await phone.store.dispatch(backUpNow());

  expect(getStatus(phone)).toBe('pending');
});

test('nothing is uploaded while signed out', async () => {
  const phone = await startBackedUpPhone();
  await phone.store.dispatch(signOut());

  await addReadingAndRefresh(phone);

  expect(await listBackedUpCounters(phone)).toEqual([100, 200]);
});

test.each([
  { uid: FAKE_SESSION.account.uid, expectedUploadCount: 1 },
  { uid: 'neighbour', expectedUploadCount: 0 },
])(
  'signing in again as "$uid" causes $expectedUploadCount uploads',
  async ({ uid, expectedUploadCount }) => {
    const phone = await startBackedUpPhone();
    const uploadBlob = spyOnUpload(phone);
    const account = { ...FAKE_SESSION.account, uid };
    await phone.store.dispatch(signOut());
    await phone.store.dispatch(startSession({ ...FAKE_SESSION, account }));

    await addReadingAndRefresh(phone);

    expect(uploadBlob).toHaveBeenCalledTimes(expectedUploadCount);
  },
);

test('a fresh phone cannot overwrite the backup', async () => {
  const freshPhone = await startSecondPhone(await startBackedUpPhone());
  await freshPhone.store.dispatch(saveSystem(buildSystem({ id: 'garage' })));
  await confirmRecoveryCode(freshPhone);

  await freshPhone.store.dispatch(resumeBackup());

  expect(getStatus(freshPhone)).toBe('conflict');
});

test('an outdated phone cannot overwrite a newer backup', async () => {
  const phone = await startBackedUpPhone();
  const newPhone = await startSecondPhone(phone);
  await restoreFromAccount(newPhone, phone.recoveryCode, { isEnabled: true });
  await addReadingAndRefresh(newPhone);

  await phone.store.dispatch(backUpNow());

  expect(getStatus(phone)).toBe('conflict');
});

test('a backup discarded elsewhere is recreated only on request', async () => {
  const phone = await startBackedUpPhone();
  const { revision } = phone.store.getState().backup.lastBackup!;
  await (await startSecondPhone(phone)).store.dispatch(discardBackup(revision));

  await addReadingAndRefresh(phone);
  expect(getStatus(phone)).toBe('discarded');

  await phone.store.dispatch(resumeBackup());
  expect(await listBackedUpCounters(phone)).toEqual([100, 200, 300]);
});

test('damage found while packing keeps the good backup', async () => {
  const phone = await startBackedUpPhone();
  phone.keyValueStore.set(CHUNK_KEY, '{"-12');

  await phone.store.dispatch(backUpNow());

  expect(getStatus(phone)).toBe('damagedData');
  expect(await listBackedUpCounters(phone)).toEqual([100, 200]);
});

test('damage found before a restart keeps the good backup', async () => {
  const phone = await startBackedUpPhone();
  phone.keyValueStore.set(CHUNK_KEY, '{"-12');
  const damagedPhone = await restartPhone(phone);
  expect(listCountersKwh(damagedPhone)).toEqual([200]);
  await damagedPhone.store.dispatch(refreshAll());

  await (await restartPhone(damagedPhone)).store.dispatch(backUpNow());

  expect(await listBackedUpCounters(phone)).toEqual([100, 200]);
});

test.each([
  [['state/preferences'], 'upToDate'],
  [['state/preferences', 'state/preferences.mirror'], 'damagedData'],
])('damage to %j leaves the backup %s', async (keys, expectedStatus) => {
  const phone = await startBackedUpPhone();
  keys.forEach(key => phone.keyValueStore.set(key, '{"tar'));
  const damagedPhone = await restartPhone(phone);

  await damagedPhone.store.dispatch(backUpNow());

  expect(getStatus(damagedPhone)).toBe(expectedStatus);
});

test.each([
  [900_000, 'upToDate'],
  [4_500_000, 'pending'],
])(
  'a background run leaves a backup of %i bytes %s',
  async (sizeBytes, expectedStatus) => {
    const phone = await startBackedUpPhone();
    const { lastBackup } = phone.store.getState().backup;
    phone.store.dispatch(
      backupChanged({ lastBackup: { ...lastBackup!, sizeBytes } }),
    );
    phone.services.isInForeground = () => false;

    await addReadingAndRefresh(phone);

    expect(getStatus(phone)).toBe(expectedStatus);
  },
);

test('an upload in the background finishes although timers have stopped', async () => {
  const phone = await startBackedUpPhone();
  writeReading(phone, '2026-02-01', 300);
  phone.advanceClock(MS_PER_DAY);
  phone.services.isInForeground = () => false;
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  let elapsedMs = 0;
  const slowClock = vi
    .spyOn(performance, 'now')
    .mockImplementation(() => (elapsedMs += 50));
  onTestFinished(() => {
    slowClock.mockRestore();
    vi.useRealTimers();
  });

  await phone.store.dispatch(syncBackup());

  expect(getStatus(phone)).toBe('upToDate');
});

test('pull-to-refresh does not wait for the upload', async () => {
  const phone = await startBackedUpPhone();
  spyOnUpload(phone).mockReturnValue(new Promise(() => undefined));
  writeReading(phone, '2026-02-01', 300);
  phone.advanceClock(MS_PER_DAY);

  await phone.store.dispatch(refreshAll({ isForced: true }));

  await expect.poll(() => getStatus(phone)).toBe('uploading');
});

test('a restore repairs the damage and resumes the backup', async () => {
  const phone = await startBackedUpPhone();
  phone.keyValueStore.set(CHUNK_KEY, '{"-12');
  await phone.store.dispatch(backUpNow());

  await restoreFromAccount(phone, phone.recoveryCode, { isEnabled: true });
  await addReadingAndRefresh(phone);

  expect(await listBackedUpCounters(phone)).toEqual([100, 200, 300]);
});

test('deleting the last system keeps the backup, also after adding another', async () => {
  const phone = await startBackedUpPhone();

  await phone.store.dispatch(deleteSystem('house'));
  await phone.store.dispatch(saveSystem(buildSystem({ id: 'garage' })));
  await refreshNextDay(phone);

  expect(getStatus(phone)).toBe('noSystems');
  expect(await listBackedUpCounters(phone)).toEqual([100, 200]);
});
