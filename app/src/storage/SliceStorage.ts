import type { Reducer } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import { persistReducer } from 'redux-persist';
import type { z } from 'zod';

import { logger } from '@/utils/logger';

import type { JsonSource } from './readJson';
import { readJson } from './readJson';

const KEY_PREFIX = 'state/';
// Series are unusable without their system, so each slice is stored twice.
const MIRROR_SUFFIX = '.mirror';

/** Connects redux-persist to the key-value store, one key per slice. */
export class SliceStorage {
  private readonly unsavedTextByKey = new Map<string, string>();

  constructor(
    private readonly source: JsonSource,
    private readonly onWriteResult: (hasUnsavedChanges: boolean) => void,
  ) {}

  persist<State extends object>(
    slice: { name: string; reducer: Reducer<State> },
    schema: z.ZodType<State>,
  ): Reducer<State> {
    const key = KEY_PREFIX + slice.name;
    const readCopy = (copyKey: string): State | undefined =>
      readJson(this.source, copyKey, json => schema.parse(json));
    const config = {
      key: slice.name,
      keyPrefix: KEY_PREFIX,
      // After its timeout, redux-persist would overwrite the stored state.
      timeout: 0,
      serialize: false,
      deserialize: false,
      storage: {
        getItem: () =>
          Promise.resolve(readCopy(key) ?? readCopy(key + MIRROR_SUFFIX)),
        setItem: (
          _key: string,
          { _persist, ...state }: State & NonNullable<PersistedState>,
        ) => {
          this.unsavedTextByKey.set(key, JSON.stringify(state));
          this.writeUnsaved();
          return Promise.resolve();
        },
        removeItem: () =>
          Promise.reject(new Error(`slice "${slice.name}" must not be purged`)),
      },
    };
    return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
  }

  /** Writes what is pending, including earlier failures. Returns success. */
  writeUnsaved(): boolean {
    const { keyValueStore } = this.source;
    for (const [key, text] of this.unsavedTextByKey) {
      try {
        for (const copyKey of [key, key + MIRROR_SUFFIX]) {
          if (keyValueStore.getString(copyKey) !== text) {
            keyValueStore.set(copyKey, text);
          }
        }
        this.unsavedTextByKey.delete(key);
      } catch (error) {
        logger.error(`could not write key "${key}"`, error);
      }
    }
    const hasUnsavedChanges = this.unsavedTextByKey.size > 0;
    this.onWriteResult(hasUnsavedChanges);
    return !hasUnsavedChanges;
  }
}
