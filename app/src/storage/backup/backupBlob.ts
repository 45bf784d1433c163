import { MAX_BACKUP_BYTES } from '@sonnensoll/core/account';

import type { SeriesStore } from '@/storage/SeriesStore';
import type { Bytes, Cipher } from '@/types/accountServices';

import { assertSizeLimit, BackupError } from './BackupError';
import { compressLines, decompressLines } from './compressedLines';
import type { BackupContents, BackupManifest } from './contents';
import { parseContents, serializeContents } from './contents';
import { decryptPayload, encryptPayload } from './envelope';

export const packBackup = async (
  cipher: Cipher,
  recoveryCode: string,
  manifest: BackupManifest,
  series: SeriesStore,
  yieldIfDue?: () => Promise<void>,
): Promise<Bytes> => {
  const payload = await compressLines(
    serializeContents(manifest, series),
    yieldIfDue,
  );
  const blob = await encryptPayload(cipher, recoveryCode, payload);
  assertSizeLimit(blob.length, MAX_BACKUP_BYTES);
  return blob;
};

/** Decrypts and validates all of `blob`. Rejects with a `BackupError`. */
export const unpackBackup = async (
  cipher: Cipher,
  recoveryCode: string,
  blob: Bytes,
): Promise<BackupContents> => {
  const payload = await decryptPayload(cipher, recoveryCode, blob);
  try {
    return await parseContents(await decompressLines(payload));
  } catch (error) {
    // A parser's message can quote the owner's data, so it is not passed on.
    throw error instanceof BackupError
      ? error
      : new BackupError('damaged', 'the decrypted payload is malformed');
  }
};
