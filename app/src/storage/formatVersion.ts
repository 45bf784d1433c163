import type { KeyValueStore } from '@/types/storage';

import { StoreTooNewError } from './errors';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

/** True until `ensureFormatVersion` has stamped the store. */
export const isNewStore = (keyValueStore: KeyValueStore): boolean =>
  keyValueStore.getString(FORMAT_VERSION_KEY) === undefined;

/** Stamps a new store, and refuses one that this version would misread. */
export const ensureFormatVersion = (keyValueStore: KeyValueStore): void => {
  const storedVersion = keyValueStore.getString(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    keyValueStore.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new StoreTooNewError(
      `stored formatVersion ${storedVersion} exceeds ${FORMAT_VERSION}`,
    );
  }
};
