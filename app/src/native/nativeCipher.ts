import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Bytes, Cipher } from '@/types/accountServices';

const importKey = (key: Bytes): Promise<AESEncryptionKey> =>
  // expo-crypto declares its own factory with the unexported base class.
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment
  AESEncryptionKey.import(key);

/** Runs off the JavaScript thread. */
export const nativeCipher: Cipher = {
  getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  encrypt: async (key, plaintext, additionalData) => {
    const sealedData = await aesEncryptAsync(plaintext, await importKey(key), {
      additionalData,
    });
    return sealedData.combined();
  },
  decrypt: async (key, sealed, additionalData) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), await importKey(key), {
      additionalData,
    }),
};
