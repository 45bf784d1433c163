import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SecretStore } from './driver';
import { hasReason, InverterError } from './InverterError';

export const hashText = (text: string): string =>
  bytesToHex(sha256(utf8ToBytes(text)));

interface PasswordGuard {
  secretStore: SecretStore;
  /** Holds the hash of the password that the device last rejected. */
  rejectionKey: string;
  password: string | null;
}

/**
 * Runs `operation` unless the device has rejected `password` before. Devices
 * lock the account after a few failures, so the rejection outlives the process.
 */
export const runUnlessRejected = async <Result>(
  { secretStore, rejectionKey, password }: PasswordGuard,
  operation: () => Promise<Result>,
): Promise<Result> => {
  if (password === null) {
    return operation();
  }
  const passwordHash = hashText(rejectionKey + password);
  if ((await secretStore.getItem(rejectionKey)) === passwordHash) {
    throw new InverterError(
      'wrongPassword',
      'The device has rejected this password before, so it was not sent',
    );
  }
  try {
    return await operation();
  } catch (error) {
    if (hasReason(error, 'wrongPassword')) {
      await secretStore.setItem(rejectionKey, passwordHash);
    }
    throw error;
  }
};
