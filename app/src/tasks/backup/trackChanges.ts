import { shallowEqual } from 'react-redux';

import { selectSystems } from '@/selectors/state';
import type { PauseReason } from '@/slices/backup';
import { backupChanged } from '@/slices/backup';
import { SYSTEM_SERIES } from '@/storage/series/systemSeries';
import type { SeriesStore } from '@/storage/SeriesStore';
import type { AppStore, Task } from '@/store';

/** The mirror is read only if the first copy is unusable. */
const PREFERENCES_MIRROR_KEY = 'state/preferences.mirror';

/** Keeps the existing backup from being replaced until the owner decides. */
const protectBackup =
  (reason: PauseReason): Task<void> =>
  (dispatch, getState) => {
    const { lastBackup, pauseReason } = getState().backup;
    if (lastBackup && pauseReason === null) {
      dispatch(backupChanged({ pauseReason: reason }));
    }
  };

const markUploadPending = (): Task<void> => (dispatch, getState) => {
  if (getState().backup.uploadState !== 'pending') {
    dispatch(backupChanged({ uploadState: 'pending' }));
  }
};

/** Pauses automatic backup if the damaged value at `storageKey` is part of it. */
export const pauseBackupOnDamage =
  (storageKey: string): Task<void> =>
  dispatch => {
    if (
      storageKey === PREFERENCES_MIRROR_KEY ||
      SYSTEM_SERIES.some(({ name }) => storageKey.startsWith(`series/${name}/`))
    ) {
      dispatch(protectBackup('damagedData'));
    }
  };

/** Records in the backup state whenever data that belongs in the backup changes. */
export const trackBackupChanges = (
  store: AppStore,
  series: SeriesStore,
): void => {
  let previousState = store.getState();
  if (previousState.backup.uploadState === 'uploading') {
    // The previous process ended during an upload.
    store.dispatch(markUploadPending());
  }

  const handleStateChange = (): void => {
    const state = store.getState();
    const hasChanged =
      selectSystems(state) !== selectSystems(previousState) ||
      // Every flush of redux-persist replaces the slice's object.
      !shallowEqual(state.preferences, previousState.preferences);
    previousState = state;
    if (hasChanged) {
      store.dispatch(markUploadPending());
    }
    if (selectSystems(state).length === 0) {
      store.dispatch(protectBackup('noSystems'));
    }
  };
  handleStateChange();
  store.subscribe(handleStateChange);

  series.subscribe(definition => {
    if (SYSTEM_SERIES.includes(definition)) {
      store.dispatch(markUploadPending());
    }
  });
};
