import { selectIsRecoveryCodeConfirmed } from '@/selectors/backup';
import { selectSystem, selectSystems } from '@/selectors/state';
import { packBackup } from '@/storage/backup/backupBlob';
import type { Task } from '@/store';
import type { Bytes } from '@/types/accountServices';
import { createYielder } from '@/utils/createYielder';

import { readRecoveryCode } from './recoveryCode';

/** Packs the phone's data under its recovery code, which must be confirmed. */
export const createBackupBlob =
  (): Task<Promise<Bytes>> =>
  async (dispatch, getState, { services, series }) => {
    const recoveryCode = await dispatch(readRecoveryCode());
    const state = getState();
    if (recoveryCode === null || !selectIsRecoveryCodeConfirmed(state)) {
      throw new Error('the keystore holds no confirmed recovery code');
    }
    const systems = selectSystems(state);
    const blob = await packBackup(
      services.cipher,
      recoveryCode,
      {
        createdAtMs: services.clock.now(),
        systems,
        preferences: state.preferences,
      },
      series,
      // Android stops timers in the background, where no screen needs a yield.
      services.isInForeground() ? createYielder() : () => Promise.resolve(),
    );
    // Packing yields, so a system deleted meanwhile would lack part of its series.
    const isConsistent = systems.every(({ id }) =>
      selectSystem(getState(), id),
    );
    return isConsistent ? blob : dispatch(createBackupBlob());
  };
