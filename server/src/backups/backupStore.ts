import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type {
  BackupMetadata,
  BackupUploadQuery,
} from '@sonnensoll/core/account';

import type { AccountContext } from '../accounts/accountContext';
import { AccountError } from '../accounts/AccountError';
import type { ActiveSession } from '../accounts/sessions';
import { lockAccount } from '../accounts/sessions';
import type { Database } from '../database/database';
import type { BackupRow } from './tables';

type LastWrite = Pick<BackupRow, 'revision' | 'writerId' | 'sequenceNumber'>;

const createNotFoundError = (): AccountError =>
  new AccountError('backup_not_found', 'the account has no backup');

const createConflictError = (): AccountError =>
  new AccountError(
    'backup_conflict',
    'the stored revision differs from the revision in the request',
  );

const findLastWrite = (
  database: Database,
  uid: string,
): Promise<LastWrite | undefined> =>
  database
    .selectFrom('backups')
    .select(['revision', 'writerId', 'sequenceNumber'])
    .where('uid', '=', uid)
    .executeTakeFirst();

const isUploadAllowed = (
  upload: BackupUploadQuery,
  lastWrite: LastWrite | undefined,
): boolean => {
  if (!lastWrite) {
    return upload.baseRevision === undefined;
  }
  const supersedesOwnWrite =
    upload.writerId === lastWrite.writerId &&
    upload.sequenceNumber >= lastWrite.sequenceNumber;
  return upload.baseRevision === lastWrite.revision || supersedesOwnWrite;
};

export const writeBackup = (
  { database, getNowMs }: AccountContext,
  session: ActiveSession,
  upload: BackupUploadQuery,
  ciphertext: Buffer,
): Promise<BackupMetadata> =>
  database.transaction().execute(async transaction => {
    const { uid } = session.account;
    await lockAccount(transaction, session);
    if (!isUploadAllowed(upload, await findLastWrite(transaction, uid))) {
      throw createConflictError();
    }
    await transaction.deleteFrom('backups').where('uid', '=', uid).execute();
    await transaction
      .insertInto('backups')
      .values({
        uid,
        revision: randomUUID(),
        writerId: upload.writerId,
        sequenceNumber: upload.sequenceNumber,
        updatedAt: new Date(getNowMs()),
        ciphertext,
      })
      .execute();
    return readBackupMetadata(transaction, uid);
  });

export const readBackupMetadata = async (
  database: Database,
  uid: string,
): Promise<BackupMetadata> => {
  const { revision, sizeBytes, updatedAt } = await database
    .selectFrom('backups')
    .select([
      'revision',
      'updatedAt',
      sql<number>`octet_length(ciphertext)`.as('sizeBytes'),
    ])
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { revision, sizeBytes, updatedAt: updatedAt.toISOString() };
};

export const readBackup = async (
  database: Database,
  uid: string,
  expectedRevision: string,
): Promise<Buffer> => {
  const { revision, ciphertext } = await database
    .selectFrom('backups')
    .select(['revision', 'ciphertext'])
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (revision !== expectedRevision) {
    throw createConflictError();
  }
  return ciphertext;
};

/** Succeeds if there is no backup, so that the request can be retried. */
export const deleteBackup = (
  database: Database,
  session: ActiveSession,
  expectedRevision: string,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const { uid } = session.account;
    await lockAccount(transaction, session);
    const lastWrite = await findLastWrite(transaction, uid);
    if (lastWrite && lastWrite.revision !== expectedRevision) {
      throw createConflictError();
    }
    await transaction.deleteFrom('backups').where('uid', '=', uid).execute();
  });
