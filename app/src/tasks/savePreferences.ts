import type { Preferences } from '@/slices/preferences';
import { preferencesChanged } from '@/slices/preferences';
import type { Task } from '@/store';

/** Rejects if the changes could not be written. */
export const savePreferences =
  (changes: Partial<Preferences>): Task =>
  (dispatch, _getState, { flushState }) => {
    dispatch(preferencesChanged(changes));
    return flushState();
  };
