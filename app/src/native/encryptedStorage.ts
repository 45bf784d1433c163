import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { base64 } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

import { StoreKeyMissingError } from '@/storage/errors';
import type { DeviceStorage, Keystore } from '@/types/storage';

const STORE_ID = 'sonnensoll';
const KEYSTORE_ITEM = 'storage.encryptionKey';
/** In base64 this is 32 characters, the longest key that MMKV takes. */
const KEY_BYTE_COUNT = 24;

const getEncryptionKey = async (keystore: Keystore): Promise<string> => {
  const storedKey = await keystore.getItem(KEYSTORE_ITEM);
  if (storedKey !== null) {
    return storedKey;
  }
  // MMKV discards a file that it cannot decrypt, so never open it with a new key.
  if (existsMMKV(STORE_ID)) {
    throw new StoreKeyMissingError(
      `keystore item "${KEYSTORE_ITEM}" is missing`,
    );
  }
  const newKey = base64.encode(getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  await keystore.setItem(KEYSTORE_ITEM, newKey);
  return newKey;
};

export const createEncryptedStorage = (keystore: Keystore): DeviceStorage => ({
  open: async () =>
    createMMKV({
      id: STORE_ID,
      encryptionKey: await getEncryptionKey(keystore),
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    }),
  erase: () => deleteMMKV(STORE_ID),
});
