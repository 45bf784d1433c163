import type { Persistor } from 'redux-persist';
import { persistStore } from 'redux-persist';

import { statusChanged } from '@/slices/status';
import { ensureFormatVersion, isNewStore } from '@/storage/formatVersion';
import type { JsonSource } from '@/storage/readJson';
import { SeriesStore } from '@/storage/SeriesStore';
import { SliceStorage } from '@/storage/SliceStorage';
import type { AppStore, TaskContext } from '@/store';
import { createAppStore } from '@/store';
import { initializeAccount } from '@/tasks/account/initializeAccount';
import { pauseBackupOnDamage } from '@/tasks/backup/trackChanges';
import { bindLanguage } from '@/translations/i18n';
import type { AppServices } from '@/types/services';
import { createKeyedMutex } from '@/utils/createKeyedMutex';
import { getOrCreate } from '@/utils/getOrCreate';
import { logger } from '@/utils/logger';

/** The app without its screens. Background tasks run on this alone. */
export interface AppRuntime extends TaskContext {
  store: AppStore;
}

const rehydrateStore = (store: AppStore): Promise<Persistor> =>
  new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });

const createRuntime = async (services: AppServices): Promise<AppRuntime> => {
  const keyValueStore = await services.storage.open();
  const isFirstStart = isNewStore(keyValueStore);
  ensureFormatVersion(keyValueStore);

  const source: JsonSource = {
    keyValueStore,
    onDamage: key => {
      // The rest of the key can hold a location, which must stay out of the log.
      logger.error(`damaged value in "${key.split('/', 2).join('/')}"`);
      // Chunks load while React renders, when a dispatch is not allowed.
      queueMicrotask(() => {
        store.dispatch(statusChanged({ hasDamagedData: true }));
        // A damaged slice is reported before the backup's state has loaded.
        void rehydration.then(() => store.dispatch(pauseBackupOnDamage(key)));
      });
    },
  };
  const sliceStorage = new SliceStorage(source, hasUnsavedChanges =>
    // redux-persist flushes from inside a reducer.
    queueMicrotask(() => store.dispatch(statusChanged({ hasUnsavedChanges }))),
  );
  const context: TaskContext = {
    services,
    series: new SeriesStore(source),
    runExclusive: createKeyedMutex(),
    flushState: async () => {
      await persistor.flush();
      if (!sliceStorage.writeUnsaved()) {
        throw new Error('could not write the persisted state');
      }
    },
  };
  const store: AppStore = createAppStore(sliceStorage, context);
  const rehydration = rehydrateStore(store);
  const persistor = await rehydration;

  store.dispatch(statusChanged({ nowMs: services.clock.now() }));
  try {
    services.files.deleteSharedFiles?.();
  } catch (error) {
    logger.warn('could not delete previously shared files', error);
  }
  bindLanguage(store, services.getLanguageCodes());
  await initializeAccount(store, context.series, isFirstStart);
  return { ...context, store };
};

const runtimes = new Map<AppServices, Promise<AppRuntime>>();

/** Returns the one runtime that screens and background tasks share. */
export const getRuntime = (services: AppServices): Promise<AppRuntime> =>
  getOrCreate(runtimes, services, () =>
    createRuntime(services).catch((error: unknown) => {
      // A locked keystore may open on the next attempt.
      runtimes.delete(services);
      throw error;
    }),
  );
