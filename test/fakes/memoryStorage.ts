import type { Keystore, KeyValueStore } from '@/types/storage';

export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
  /** The key of each successful `set`, in order. */
  writtenKeys: string[];
  /** Makes every `set` throw. */
  isFull: boolean;
}

export const createMemoryStore = (
  initialEntries: Iterable<[string, string]> = [],
): MemoryStore => {
  const entries = new Map(initialEntries);
  const store: MemoryStore = {
    entries,
    writtenKeys: [],
    isFull: false,
    getString: key => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    remove: key => entries.delete(key),
    set: (key, value) => {
      if (store.isFull) {
        throw new Error(`no space left for key "${key}"`);
      }
      entries.set(key, value);
      store.writtenKeys.push(key);
    },
  };
  return store;
};

export const createMemoryKeystore = (
  items = new Map<string, string>(),
): Keystore => ({
  getItem: key => Promise.resolve(items.get(key) ?? null),
  setItem: (key, value) => {
    items.set(key, value);
    return Promise.resolve();
  },
  deleteItem: key => {
    items.delete(key);
    return Promise.resolve();
  },
});
