import type { BackupMetadata } from '@sonnensoll/core/account';
import {
  BACKUP_CONTENT_TYPE,
  MAX_BACKUP_BYTES,
} from '@sonnensoll/core/account';

import { selectToday } from '@/selectors/state';
import { assertSizeLimit } from '@/storage/backup/BackupError';
import type { Task } from '@/store';
import type { Bytes } from '@/types/accountServices';

import { createBackupBlob } from './createBackupBlob';

export interface EncryptedBackup {
  blob: Bytes;
  /** Set for the account's backup, null for a file. */
  metadata: BackupMetadata | null;
}

/** Resolves to null if the account has no backup. */
export const downloadBackup =
  (): Task<Promise<EncryptedBackup | null>> =>
  async (_dispatch, _getState, { services: { backend } }) => {
    const metadata = await backend.backup.getMetadata();
    if (!metadata) {
      return null;
    }
    return {
      blob: await backend.backup.downloadBlob(metadata.revision),
      metadata,
    };
  };

/** Resolves to null if the owner cancels the picker. */
export const pickBackupFile =
  (): Task<Promise<EncryptedBackup | null>> =>
  async (_dispatch, _getState, { services }) => {
    const [file] = await services.files.pickFiles({ allowsMultiple: false });
    if (!file) {
      return null;
    }
    assertSizeLimit(file.sizeBytes, MAX_BACKUP_BYTES);
    return { blob: await file.readBytes(), metadata: null };
  };

export const shareBackupFile =
  (): Task =>
  async (dispatch, getState, { services }) =>
    services.files.shareFile({
      fileName: `Sonnensoll-${selectToday(getState())}.sonnensoll`,
      mimeType: BACKUP_CONTENT_TYPE,
      content: await dispatch(createBackupBlob()),
    });
