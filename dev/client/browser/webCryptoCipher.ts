import type { Bytes, Cipher } from '@/types/accountServices';

const ALGORITHM = 'AES-GCM';
const NONCE_LENGTH = 12;

const getRandomBytes = (byteCount: number): Bytes =>
  crypto.getRandomValues(new Uint8Array(byteCount));

const importKey = (key: Bytes): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', key, ALGORITHM, false, ['encrypt', 'decrypt']);

/** Writes the same format as the phone's cipher. It also runs in Node. */
export const webCryptoCipher: Cipher = {
  getRandomBytes,
  encrypt: async (key, plaintext, additionalData) => {
    const nonce = getRandomBytes(NONCE_LENGTH);
    const ciphertext = await crypto.subtle.encrypt(
      { name: ALGORITHM, iv: nonce, additionalData },
      await importKey(key),
      plaintext,
    );
    const sealed = new Uint8Array(NONCE_LENGTH + ciphertext.byteLength);
    sealed.set(nonce);
    sealed.set(new Uint8Array(ciphertext), NONCE_LENGTH);
    return sealed;
  },
  decrypt: async (key, sealed, additionalData) =>
    new Uint8Array(
      await crypto.subtle.decrypt(
        {
          name: ALGORITHM,
          iv: sealed.subarray(0, NONCE_LENGTH),
          additionalData,
        },
        await importKey(key),
        sealed.subarray(NONCE_LENGTH),
      ),
    ),
};
