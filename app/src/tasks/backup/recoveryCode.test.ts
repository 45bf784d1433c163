import { expect, test, vi } from 'vitest';

import {
  confirmRecoveryCode,
  restartPhone,
  startPhone,
} from '@sonnensoll/test/support/backupPhone';

import { getOrCreateRecoveryCode } from './recoveryCode';

const damageBackupSlice = async () => {
  const phone = await startPhone();
  const recoveryCode = await confirmRecoveryCode(phone);
  await phone.flushState();
  phone.keyValueStore.set('state/backup', '{"rec');
  phone.keyValueStore.set('state/backup.mirror', '{"rec');
  return { phone, recoveryCode };
};

test('the recovery code survives damage to both copies of the backup slice', async () => {
  const { phone, recoveryCode } = await damageBackupSlice();

  const { store } = await restartPhone(phone);

  expect(await store.dispatch(getOrCreateRecoveryCode())).toBe(recoveryCode);
  expect(store.getState().backup.recoveryCodeState).toBe('unconfirmed');
});

test('a keystore that is locked at the start after the damage keeps its code', async () => {
  const { phone, recoveryCode } = await damageBackupSlice();
  vi.spyOn(phone.services.keystore, 'getItem').mockRejectedValueOnce(
    new Error('locked'),
  );

  const { store } = await restartPhone(phone);

  expect(await store.dispatch(getOrCreateRecoveryCode())).toBe(recoveryCode);
});
