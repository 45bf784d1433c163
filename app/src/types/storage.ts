/** Synchronous string storage. `set` throws when the device is full. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
}

export interface DeviceStorage {
  open: () => Promise<KeyValueStore>;
  /** Deletes a store whose encryption key is lost. */
  erase: () => void;
}

/** Holds tokens, keys and passwords of up to 2 kB. Keys match /^[\w.-]+$/. */
export interface Keystore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}
