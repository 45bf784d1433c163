import { expect, test, vi } from 'vitest';

import { FAKE_SESSION } from '@sonnensoll/test/fakes/fakeAccountBackend';
import { createMemoryKeystore } from '@sonnensoll/test/fakes/memoryStorage';
import {
  confirmRecoveryCode,
  restartPhone,
  startBackedUpPhone,
  startPhone,
} from '@sonnensoll/test/support/backupPhone';

import { BackendError } from '@/api/backend/BackendError';
import { refreshAll } from '@/tasks/refreshAll';

import { signOut, startSession } from './session';

test('the session survives a restart', async () => {
  const { services } = await restartPhone(await startBackedUpPhone());
  expect(services.session.token).toBe(FAKE_SESSION.sessionToken);
});

test('token and recovery code stay out of the key-value store', async () => {
  const { keyValueStore, recoveryCode } = await startBackedUpPhone();

  const storedText = [...keyValueStore.entries.values()].join();

  expect(storedText).not.toContain(FAKE_SESSION.sessionToken);
  expect(storedText).not.toContain(recoveryCode);
});

test('a reinstall discards the token and the code left in the keystore', async () => {
  const items = new Map<string, string>();
  const keystore = createMemoryKeystore(items);
  const firstInstall = await startPhone({ keystore });
  await firstInstall.store.dispatch(startSession(FAKE_SESSION));
  await confirmRecoveryCode(firstInstall);
  expect(items.size).toBe(2);

  const { store, services } = await startPhone({ keystore });
  await store.dispatch(refreshAll());

  expect(services.session.token).toBeNull();
  expect(items.size).toBe(0);
});

test('a sign-out made offline is revoked by a later refresh', async () => {
  const phone = await startBackedUpPhone();
  const revokeSession = vi
    .spyOn(phone.services.backend.account, 'revokeSession')
    .mockRejectedValueOnce(new BackendError('unreachable'));
  await phone.store.dispatch(signOut());

  await (await restartPhone(phone)).store.dispatch(refreshAll());

  expect(revokeSession).toHaveBeenNthCalledWith(2, FAKE_SESSION.sessionToken);
});
