import type { KeyValueStore } from '@/types/storage';
import { logger } from '@/utils/logger';

const QUARANTINE_PREFIX = 'damaged/';

export interface JsonSource {
  keyValueStore: KeyValueStore;
  onDamage: (key: string) => void;
}

const quarantineValue = (
  keyValueStore: KeyValueStore,
  key: string,
  text: string,
): void => {
  try {
    keyValueStore.set(QUARANTINE_PREFIX + key, text);
    keyValueStore.remove(key);
  } catch (error) {
    logger.warn('could not quarantine a damaged value', error);
  }
};

/**
 * Reads the JSON value at `key`. If it is malformed or `validate` throws, the
 * text is moved aside, so that no later write destroys what support could save.
 */
export const readJson = <Value>(
  { keyValueStore, onDamage }: JsonSource,
  key: string,
  validate: (json: unknown) => Value,
): Value | undefined => {
  const text = keyValueStore.getString(key);
  if (text === undefined) {
    return undefined;
  }
  try {
    return validate(JSON.parse(text));
  } catch {
    quarantineValue(keyValueStore, key, text);
    onDamage(key);
    return undefined;
  }
};
