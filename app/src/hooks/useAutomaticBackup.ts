import { useEffect } from 'react';
import { AppState } from 'react-native';

import { selectUploadDueAtMs } from '@/selectors/backup';
import { startBackupSync } from '@/tasks/backup/upload';

import { useRuntime } from './useRuntime';
import { useStoreSelector } from './useStoreSelector';

/** Counts from the first change, so that continual changes cannot starve the upload. */
const DEBOUNCE_MS = 10_000;

/** Uploads after changes while the app is open. `refreshAll` retries failures. */
export const useAutomaticBackup = (): void => {
  const { store, services } = useRuntime();
  const dueAtMs = useStoreSelector(state =>
    state.backup.lastError === null ? selectUploadDueAtMs(state) : null,
  );

  useEffect(() => {
    if (dueAtMs === null) {
      return;
    }
    const startSync = (): void => void store.dispatch(startBackupSync());
    const delayMs = Math.max(0, dueAtMs - services.clock.now()) + DEBOUNCE_MS;
    const timer = setTimeout(startSync, delayMs);
    // Timers stop in the background, and owners often leave right after a reading.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        startSync();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, services, dueAtMs]);
};
