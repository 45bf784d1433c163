import { equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Bytes, Cipher } from '@/types/accountServices';

import { BackupError } from './BackupError';

const FORMAT_VERSION = 1;

// The header's layout is the same in every format version.
const MAGIC = utf8ToBytes('SONNENSOLL');
const KEY_ID_LENGTH = 8;
const CHECKSUM_LENGTH = 4;
const VERSION_OFFSET = MAGIC.length;
const KEY_ID_OFFSET = VERSION_OFFSET + 1;
const CHECKSUM_OFFSET = KEY_ID_OFFSET + KEY_ID_LENGTH;
const HEADER_LENGTH = CHECKSUM_OFFSET + CHECKSUM_LENGTH;

const KEY_LENGTH = 32;
const HKDF_INFO = utf8ToBytes('sonnensoll backup');

/** `keyId` is stored in the header, to tell a wrong code from a damaged blob. */
const deriveKey = (recoveryCode: string): { key: Bytes; keyId: Bytes } => {
  const output = hkdf(
    sha256,
    utf8ToBytes(recoveryCode),
    undefined,
    HKDF_INFO,
    KEY_LENGTH + KEY_ID_LENGTH,
  );
  return { key: output.slice(0, KEY_LENGTH), keyId: output.slice(KEY_LENGTH) };
};

const appendChecksum = (fields: Uint8Array): Bytes =>
  concatBytes(fields, sha256(fields).subarray(0, CHECKSUM_LENGTH));

/** Returns the header of `blob`. Throws unless this version can read the blob. */
export const readHeader = (blob: Bytes): Bytes => {
  const header = blob.slice(0, HEADER_LENGTH);
  if (!equalBytes(header.subarray(0, MAGIC.length), MAGIC)) {
    throw new BackupError('notABackup', 'the magic bytes are missing');
  }
  if (
    !equalBytes(header, appendChecksum(header.subarray(0, CHECKSUM_OFFSET)))
  ) {
    throw new BackupError('damaged', 'the header checksum does not match');
  }
  if (header[VERSION_OFFSET] !== FORMAT_VERSION) {
    throw new BackupError(
      'tooNew',
      `the format version exceeds ${FORMAT_VERSION}`,
    );
  }
  return header;
};

export const encryptPayload = async (
  cipher: Cipher,
  recoveryCode: string,
  payload: Bytes,
): Promise<Bytes> => {
  const { key, keyId } = deriveKey(recoveryCode);
  const header = appendChecksum(
    concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), keyId),
  );
  return concatBytes(header, await cipher.encrypt(key, payload, header));
};

export const decryptPayload = async (
  cipher: Cipher,
  recoveryCode: string,
  blob: Bytes,
): Promise<Uint8Array> => {
  const header = readHeader(blob);
  const { key, keyId } = deriveKey(recoveryCode);
  if (!equalBytes(header.subarray(KEY_ID_OFFSET, CHECKSUM_OFFSET), keyId)) {
    throw new BackupError('wrongCode', 'the key id does not match');
  }
  return cipher.decrypt(key, blob.slice(HEADER_LENGTH), header).catch(() => {
    throw new BackupError('damaged', 'the authentication tag does not match');
  });
};
