import { randomUUID } from 'node:crypto';

import type {
  AccountErrorCode,
  BackupMetadata,
  Session,
} from '@sonnensoll/core/account';
import { ACCOUNT_ERROR_STATUS } from '@sonnensoll/core/account';

import { BackendError } from '@/api/backend/BackendError';
import type { BackupApi } from '@/api/backend/backupApi';
import type { Bytes } from '@/types/accountServices';
import type { Backend } from '@/types/backend';

export const FAKE_SESSION: Session = {
  sessionToken: 'fixed-session-token'.padEnd(43, '0'),
  account: { uid: 'owner', email: 'owner@example.org', provider: 'email' },
};

interface StoredBackup {
  blob: Bytes;
  metadata: BackupMetadata;
  writerId: string;
}

const rejectWith = (code: AccountErrorCode): Promise<never> =>
  Promise.reject(new BackendError(code, ACCOUNT_ERROR_STATUS[code]));

const createFakeBackupApi = (): BackupApi => {
  let stored: StoredBackup | undefined;
  return {
    getMetadata: () => Promise.resolve(stored?.metadata ?? null),
    uploadBlob: ({ baseRevision, writerId }, blob) => {
      if (
        baseRevision !== stored?.metadata.revision &&
        writerId !== stored?.writerId
      ) {
        return rejectWith('backup_conflict');
      }
      const metadata = {
        revision: randomUUID(),
        sizeBytes: blob.length,
        updatedAt: new Date().toISOString(),
      };
      stored = { blob, metadata, writerId };
      return Promise.resolve(metadata);
    },
    downloadBlob: () =>
      stored ? Promise.resolve(stored.blob) : rejectWith('backup_not_found'),
    deleteBlob: () => {
      stored = undefined;
      return Promise.resolve();
    },
  };
};

/** One account: every sign-in returns a fixed token, and the blob stays in memory. */
export const createFakeAccountBackend = (): Pick<
  Backend,
  'account' | 'backup'
> => ({
  account: {
    requestSignInMail: () => Promise.resolve({ requestSecret: 'secret' }),
    signInWithCode: () => Promise.resolve(FAKE_SESSION),
    signInWithLink: () => Promise.resolve(FAKE_SESSION),
    createAppleNonce: () => Promise.resolve({ nonce: 'nonce' }),
    signInWithApple: () => Promise.resolve(FAKE_SESSION),
    getAccount: () => Promise.resolve(FAKE_SESSION.account),
    deleteAccount: () =>
      Promise.resolve({ requiresManualAppleRevocation: false }),
    revokeSession: () => Promise.resolve(),
    registerPushToken: () => Promise.resolve(),
    removePushToken: () => Promise.resolve(),
  },
  backup: createFakeBackupApi(),
});
