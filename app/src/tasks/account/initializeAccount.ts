import type { SeriesStore } from '@/storage/SeriesStore';
import type { AppStore } from '@/store';
import {
  deleteLeftoverRecoveryCode,
  repairRecoveryCodeState,
} from '@/tasks/backup/recoveryCode';
import { trackBackupChanges } from '@/tasks/backup/trackChanges';
import { logger } from '@/utils/logger';

import { resumeSession } from './session';

/** Prepares session and backup. Runs once, after the store is rehydrated. */
export const initializeAccount = (
  store: AppStore,
  series: SeriesStore,
  isFirstStart: boolean,
): Promise<void> => {
  trackBackupChanges(store, series);
  store
    .dispatch(
      isFirstStart ? deleteLeftoverRecoveryCode() : repairRecoveryCodeState(),
    )
    .catch((error: unknown) =>
      logger.warn('could not check the stored recovery code', error),
    );
  return store.dispatch(resumeSession());
};
