import {
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
} from 'node:crypto';

import { compactDecrypt, CompactEncrypt } from 'jose';

import { SIGN_IN_CODE_LENGTH } from '@sonnensoll/core/account';

const SECRET_BYTES = 32;

export const generateToken = (): string =>
  randomBytes(SECRET_BYTES).toString('base64url');

export const generateSignInCode = (): string =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

/** For values from `generateToken`, which are too long to enumerate. */
export const hashToken = (token: string): Buffer =>
  createHash('sha256').update(token).digest();

/** For enumerable values. `key` must not be stored in the database. */
export const hashWithKey = (value: string, key: string | Buffer): Buffer =>
  createHmac('sha256', key).update(value).digest();

export const deriveKey = (
  accountSecret: string,
  purpose: 'rate-limit' | 'token-encryption',
): Buffer =>
  Buffer.from(hkdfSync('sha256', accountSecret, '', purpose, SECRET_BYTES));

export const encryptToken = (
  token: string,
  accountSecret: string,
): Promise<string> =>
  new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(accountSecret, 'token-encryption'));

export const decryptToken = async (
  encryptedToken: string,
  accountSecret: string,
): Promise<string> => {
  const { plaintext } = await compactDecrypt(
    encryptedToken,
    deriveKey(accountSecret, 'token-encryption'),
  );
  return Buffer.from(plaintext).toString();
};
