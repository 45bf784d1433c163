import * as SecureStore from 'expo-secure-store';

import type { Keystore } from '@/types/storage';

// Background tasks read these while the phone is locked, and no item may reach
// another device through a cloud backup.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureKeystore: Keystore = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
