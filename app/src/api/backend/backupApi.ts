import { z } from 'zod';

import type {
  BackupMetadata,
  BackupUploadQuery,
} from '@sonnensoll/core/account';
import {
  BACKUP_METADATA_PATH,
  BACKUP_PATH,
  backupMetadataSchema,
} from '@sonnensoll/core/account';

import type { Bytes } from '@/types/accountServices';

import { hasErrorCode } from './hasErrorCode';
import type { HttpClient } from './httpClient';

export interface BackupApi {
  /** Resolves to null if the account has no backup. */
  getMetadata: () => Promise<BackupMetadata | null>;
  uploadBlob: (
    query: BackupUploadQuery,
    blob: Bytes,
  ) => Promise<BackupMetadata>;
  downloadBlob: (revision: string) => Promise<Bytes>;
  deleteBlob: (revision: string) => Promise<void>;
}

export const createBackupApi = (client: HttpClient): BackupApi => ({
  getMetadata: () =>
    client
      .requestJson(backupMetadataSchema, { url: BACKUP_METADATA_PATH })
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'backup_not_found')) {
          return null;
        }
        throw error;
      }),
  uploadBlob: (query, blob) =>
    client.requestBinary(backupMetadataSchema, {
      url: BACKUP_PATH,
      params: query,
      body: blob,
    }),
  downloadBlob: revision =>
    client.requestBinary(z.instanceof(Uint8Array), {
      url: BACKUP_PATH,
      params: { revision },
    }),
  deleteBlob: async revision => {
    await client.requestJson(z.unknown(), {
      method: 'DELETE',
      url: BACKUP_PATH,
      params: { revision },
    });
  },
});
