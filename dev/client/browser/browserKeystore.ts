import type { Keystore } from '@/types/storage';

const KEY_PREFIX = 'keystore/';

/** Unprotected: a browser has no keystore. */
export const browserKeystore: Keystore = {
  getItem: key => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => {
    localStorage.setItem(KEY_PREFIX + key, value);
    return Promise.resolve();
  },
  deleteItem: key => {
    localStorage.removeItem(KEY_PREFIX + key);
    return Promise.resolve();
  },
};
