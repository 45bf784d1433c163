import { isBackendUnreachable } from '@/api/backend/BackendError';
import { hasErrorCode } from '@/api/backend/hasErrorCode';
import { selectCanUpload, selectUploadDueAtMs } from '@/selectors/backup';
import { selectSystems } from '@/selectors/state';
import type { BackupState } from '@/slices/backup';
import { backupChanged, backupReset } from '@/slices/backup';
import { isBackupError } from '@/storage/backup/BackupError';
import type { StoreState, Task } from '@/store';
import { logger } from '@/utils/logger';

import { createBackupBlob } from './createBackupBlob';

/** Serializes uploads, discards and restores. */
export const BACKUP_LOCK_KEY = 'backup';

/** Packing this much takes about 2 s of a background run's 30 s. */
const MAX_BACKGROUND_BYTES = 1_000_000;

const hasDataToUpload = (state: StoreState): boolean =>
  selectCanUpload(state) && selectSystems(state).length > 0;

const classifyFailure = (error: unknown): Partial<BackupState> => {
  if (hasErrorCode(error, 'backup_conflict')) {
    return { pauseReason: 'conflict' };
  }
  if (
    hasErrorCode(error, 'backup_too_large') ||
    isBackupError(error, 'tooLarge')
  ) {
    return { pauseReason: 'tooLarge' };
  }
  return { lastError: isBackendUnreachable(error) ? 'unreachable' : 'failed' };
};

/** Resolves to the resulting changes of the backup state. */
const packAndUpload =
  (): Task<Promise<Partial<BackupState>>> =>
  async (dispatch, getState, { services, flushState }) => {
    const { backup } = getState();
    // This small request comes first, so that no CPU time is spent while offline.
    const remoteBackup = await services.backend.backup.getMetadata();
    if (backup.lastBackup && !remoteBackup) {
      return { pauseReason: 'discarded', lastBackup: null };
    }

    const blob = await dispatch(createBackupBlob());
    const writer = {
      writerId: backup.writerId ?? services.createUuid(),
      sequenceNumber: backup.sequenceNumber + 1,
    };
    dispatch(backupChanged(writer));
    await flushState();
    // Packing takes seconds: it may have found damage, or the account may have changed.
    if (!hasDataToUpload(getState()) || getState().backup.uid !== backup.uid) {
      return {};
    }
    const lastBackup = await services.backend.backup.uploadBlob(
      { ...writer, baseRevision: backup.lastBackup?.revision },
      blob,
    );
    // A change during the upload has set the state back to "pending".
    const isUpToDate = getState().backup.uploadState === 'uploading';
    return {
      lastBackup,
      uploadedAtMs: services.clock.now(),
      uploadState: isUpToDate ? 'upToDate' : 'pending',
    };
  };

const uploadBackup = (): Task => async (dispatch, getState) => {
  if (!hasDataToUpload(getState())) {
    return;
  }
  const { uid } = getState().backup;
  dispatch(backupChanged({ uploadState: 'uploading' }));
  const changes = await dispatch(packAndUpload()).catch((error: unknown) => {
    logger.warn('backup upload failed', error);
    return classifyFailure(error);
  });
  if (getState().backup.uid === uid) {
    dispatch(
      backupChanged({ uploadState: 'pending', lastError: null, ...changes }),
    );
  }
};

/**
 * Uploads pending changes once they are due. A large backup waits until the app
 * is open. Failures go to the backup state.
 */
export const syncBackup =
  (): Task =>
  async (dispatch, getState, { services, runExclusive, flushState }) => {
    const sizeBytes = getState().backup.lastBackup?.sizeBytes ?? 0;
    if (!services.isInForeground() && sizeBytes > MAX_BACKGROUND_BYTES) {
      return;
    }
    await runExclusive(BACKUP_LOCK_KEY, async () => {
      const dueAtMs = selectUploadDueAtMs(getState());
      const nowMs = services.clock.now();
      const wasClockSetBack = nowMs < getState().backup.uploadedAtMs;
      if (dueAtMs !== null && (nowMs >= dueAtMs || wasClockSetBack)) {
        await dispatch(uploadBackup());
        await flushState();
      }
    });
  };

/** Starts `syncBackup` without waiting for it. Never rejects. */
export const startBackupSync = (): Task => dispatch => {
  dispatch(syncBackup()).catch((error: unknown) =>
    logger.warn('backup sync failed', error),
  );
  return Promise.resolve();
};

/** Switches automatic backup on and uploads at once, unless it is paused. */
export const backUpNow =
  (): Task =>
  async (dispatch, _getState, { runExclusive, flushState }) => {
    dispatch(backupChanged({ isEnabled: true, lastError: null }));
    await runExclusive(BACKUP_LOCK_KEY, () => dispatch(uploadBackup()));
    await flushState();
  };

/** The owner's decision to upload despite a pause. It cannot override a conflict. */
export const resumeBackup = (): Task => dispatch => {
  dispatch(backupChanged({ pauseReason: null }));
  return dispatch(backUpNow());
};

/**
 * Deletes the account's backup if it is still `revision`, and switches backup
 * off. `revision` is undefined if the backup is already gone.
 */
export const discardBackup =
  (revision: string | undefined): Task =>
  (dispatch, _getState, { services, runExclusive, flushState }) =>
    runExclusive(BACKUP_LOCK_KEY, async () => {
      if (revision !== undefined) {
        await services.backend.backup.deleteBlob(revision);
      }
      dispatch(backupReset());
      await flushState();
    });
