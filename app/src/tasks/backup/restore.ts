import { selectIsRecoveryCodeConfirmed } from '@/selectors/backup';
import { selectSystem } from '@/selectors/state';
import { backupChanged } from '@/slices/backup';
import { preferencesChanged } from '@/slices/preferences';
import { systemSaved } from '@/slices/systems';
import { unpackBackup } from '@/storage/backup/backupBlob';
import { isBackupError } from '@/storage/backup/BackupError';
import type { BackupContents } from '@/storage/backup/contents';
import { readHeader } from '@/storage/backup/envelope';
import { mergeChunk, mergePreferences } from '@/storage/backup/merge';
import { SYSTEM_SERIES } from '@/storage/series/systemSeries';
import type { Task } from '@/store';
import { resumeBackfill } from '@/tasks/inverter/resumeBackfill';
import { refreshAll } from '@/tasks/refreshAll';
import { createYielder } from '@/utils/createYielder';

import type { EncryptedBackup } from './backupSources';
import type { RestorePreview } from './previewRestore';
import { previewRestore } from './previewRestore';
import { readRecoveryCode, storeRecoveryCode } from './recoveryCode';
import { BACKUP_LOCK_KEY } from './upload';

export interface OpenedBackup extends Pick<EncryptedBackup, 'metadata'> {
  recoveryCode: string;
  /** The restore replaces a code that the owner has saved for this phone. */
  replacesRecoveryCode: boolean;
  contents: BackupContents;
  preview: RestorePreview;
}

/** Changes nothing. Rejects with a `BackupError`. */
export const openBackup =
  (
    { blob, metadata }: EncryptedBackup,
    recoveryCode: string,
  ): Task<Promise<OpenedBackup>> =>
  async (dispatch, getState, { services }) => {
    const contents = await unpackBackup(services.cipher, recoveryCode, blob);
    const preview = await dispatch(previewRestore(contents));
    const replacesRecoveryCode =
      metadata !== null &&
      selectIsRecoveryCodeConfirmed(getState()) &&
      (await dispatch(readRecoveryCode())) !== recoveryCode;
    return { metadata, recoveryCode, replacesRecoveryCode, contents, preview };
  };

/** Resolves to null if the owner has to enter the recovery code. */
export const openBackupWithStoredCode =
  (backup: EncryptedBackup): Task<Promise<OpenedBackup | null>> =>
  async dispatch => {
    // An unusable blob is refused before the owner types a code.
    readHeader(backup.blob);
    const recoveryCode = await dispatch(readRecoveryCode());
    if (recoveryCode === null) {
      return null;
    }
    return dispatch(openBackup(backup, recoveryCode)).catch(
      (error: unknown) => {
        if (isBackupError(error, 'wrongCode')) {
          return null;
        }
        throw error;
      },
    );
  };

/** Idempotent. A new system appears only once all its series are stored. */
const addContents =
  ({ systems, preferences, chunks }: BackupContents): Task =>
  async (dispatch, getState, { series, flushState }) => {
    const newSystems = systems.filter(
      ({ id }) => !selectSystem(getState(), id),
    );
    const yieldIfDue = createYielder();
    try {
      for (const chunk of chunks) {
        const { definition, systemId, period } = chunk;
        const localRows = series.readChunk(definition, systemId, period);
        const { rows } = mergeChunk(localRows, chunk);
        series.saveChunk(definition, systemId, period, rows);
        await yieldIfDue();
      }
    } catch (error) {
      // Storage is full, and series without their system would only occupy it.
      for (const { id } of newSystems) {
        SYSTEM_SERIES.forEach(definition => series.remove(definition, id));
      }
      throw error;
    }
    for (const system of newSystems) {
      await dispatch(resumeBackfill(system.id));
      dispatch(systemSaved(system));
    }
    dispatch(
      preferencesChanged(mergePreferences(getState().preferences, preferences)),
    );
    await flushState();
  };

/**
 * Adds the backup to the phone's data. After restoring the account's backup,
 * this phone may replace it, under the same recovery code. `isEnabled` then
 * switches automatic backup on or off; it is ignored for a file.
 */
export const restoreBackup =
  (
    { contents, metadata, recoveryCode }: OpenedBackup,
    { isEnabled }: { isEnabled: boolean },
  ): Task =>
  async (dispatch, getState, { runExclusive, flushState }) => {
    await runExclusive(BACKUP_LOCK_KEY, async () => {
      await dispatch(addContents(contents));
      if (metadata) {
        await dispatch(storeRecoveryCode(recoveryCode, 'confirmed'));
        dispatch(
          backupChanged({
            isEnabled,
            lastBackup: metadata,
            uploadState: 'pending',
            lastError: null,
            pauseReason: null,
          }),
        );
        await flushState();
      } else if (!selectIsRecoveryCodeConfirmed(getState())) {
        // The owner keeps one code, and confirms it at this phone's first backup.
        await dispatch(storeRecoveryCode(recoveryCode, 'unconfirmed'));
      }
    });
    void dispatch(refreshAll());
  };
