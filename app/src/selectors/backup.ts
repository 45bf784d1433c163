import { getBackupIntervalMs } from '@sonnensoll/core/account';

import type { BackupState, PauseReason } from '@/slices/backup';
import type { StoreState } from '@/store';

import { selectIsSignedIn } from './account';

export type BackupStatus =
  | 'off'
  | 'sessionLost'
  | PauseReason
  | NonNullable<BackupState['lastError']>
  | BackupState['uploadState'];

export const selectCanUpload = (state: StoreState): boolean =>
  selectIsSignedIn(state) &&
  state.backup.isEnabled &&
  state.backup.pauseReason === null;

/** The earliest time of the next automatic upload, or null if none is pending. */
export const selectUploadDueAtMs = (state: StoreState): number | null => {
  const { uploadState, uploadedAtMs, lastBackup } = state.backup;
  return selectCanUpload(state) && uploadState === 'pending'
    ? uploadedAtMs + getBackupIntervalMs(lastBackup?.sizeBytes ?? 0)
    : null;
};

export const selectBackupStatus = (state: StoreState): BackupStatus => {
  const { isEnabled, pauseReason, lastError, uploadState } = state.backup;
  if (isEnabled && state.account.isSessionLost) {
    return 'sessionLost';
  }
  if (!isEnabled || !selectIsSignedIn(state)) {
    return 'off';
  }
  return pauseReason ?? lastError ?? uploadState;
};

export const selectIsRecoveryCodeConfirmed = (state: StoreState): boolean =>
  state.backup.recoveryCodeState === 'confirmed';
