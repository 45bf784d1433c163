import {
  createRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '@sonnensoll/core/account';

import { backupChanged } from '@/slices/backup';
import type { Task } from '@/store';

const CODE_ITEM = 'backup.recoveryCode';
const LOCK_KEY = 'recoveryCode';

export const readRecoveryCode =
  (): Task<Promise<string | null>> =>
  (_dispatch, _getState, { services }) =>
    services.keystore.getItem(CODE_ITEM);

export const storeRecoveryCode =
  (
    recoveryCode: string,
    recoveryCodeState: 'unconfirmed' | 'confirmed',
  ): Task =>
  async (dispatch, _getState, { services, flushState }) => {
    await services.keystore.setItem(CODE_ITEM, recoveryCode);
    dispatch(backupChanged({ recoveryCodeState }));
    await flushState();
  };

export const getOrCreateRecoveryCode =
  (): Task<Promise<string>> =>
  (dispatch, _getState, { services, runExclusive }) =>
    runExclusive(LOCK_KEY, async () => {
      const storedCode = await dispatch(readRecoveryCode());
      if (storedCode !== null) {
        return storedCode;
      }
      const newCode = createRecoveryCode(
        services.cipher.getRandomBytes(RECOVERY_CODE_LENGTH),
      );
      await dispatch(storeRecoveryCode(newCode, 'unconfirmed'));
      return newCode;
    });

/** On iOS, keystore items outlive the installation that wrote them. */
export const deleteLeftoverRecoveryCode =
  (): Task =>
  (_dispatch, _getState, { services, runExclusive }) =>
    runExclusive(LOCK_KEY, () => services.keystore.deleteItem(CODE_ITEM));

/** A damaged backup slice restarts as "none", while backups still need the code. */
export const repairRecoveryCodeState =
  (): Task =>
  (dispatch, getState, { runExclusive }) =>
    runExclusive(LOCK_KEY, async () => {
      if (
        getState().backup.recoveryCodeState === 'none' &&
        (await dispatch(readRecoveryCode())) !== null
      ) {
        dispatch(backupChanged({ recoveryCodeState: 'unconfirmed' }));
      }
    });
