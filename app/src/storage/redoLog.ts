import { z } from 'zod';

import type { KeyValueStore } from '@/types/storage';
import { logger } from '@/utils/logger';

import type { JsonSource } from './readJson';
import { readJson } from './readJson';

const REDO_LOG_KEY = 'redoLog';

/** A text of null means that the key is absent. */
const redoEntrySchema = z.object({
  key: z.string(),
  oldText: z.string().nullable(),
  newText: z.string().nullable(),
});

type RedoEntry = z.infer<typeof redoEntrySchema>;

/** Keeps `entries` stored until `applyEntries` has written all of them, in order. */
export const runWithRedoLog = (
  keyValueStore: KeyValueStore,
  entries: RedoEntry[],
  applyEntries: () => void,
): void => {
  keyValueStore.set(REDO_LOG_KEY, JSON.stringify(entries));
  applyEntries();
  keyValueStore.remove(REDO_LOG_KEY);
};

/** False if the write never began, or if a later write has changed one of its keys. */
const isResumable = (
  keyValueStore: KeyValueStore,
  entries: RedoEntry[],
): boolean =>
  entries.every(({ key, oldText, newText }, index) => {
    const storedText = keyValueStore.getString(key) ?? null;
    return storedText === newText || (index > 0 && storedText === oldText);
  });

/** Completes a write that a kill or full storage has interrupted. */
export const replayRedoLog = (source: JsonSource): void => {
  const { keyValueStore } = source;
  const entries = readJson(source, REDO_LOG_KEY, json =>
    z.array(redoEntrySchema).parse(json),
  );
  if (!entries) {
    return;
  }
  try {
    if (isResumable(keyValueStore, entries)) {
      for (const { key, newText } of entries) {
        if (newText === null) {
          keyValueStore.remove(key);
        } else {
          keyValueStore.set(key, newText);
        }
      }
    }
    keyValueStore.remove(REDO_LOG_KEY);
  } catch (error) {
    // Full storage must not prevent start-up. The next start tries again.
    logger.error('could not replay the redo log', error);
  }
};
