import { getRuntime } from '@/runtime';
import type { AppServices } from '@/types/services';
import { logger } from '@/utils/logger';

import { refreshInBackground } from './refreshInBackground';

/** Answers the backend's daily push without any UI. Resolves to whether it could. */
export const handleWakeUp = async (services: AppServices): Promise<boolean> => {
  try {
    const { store } = await getRuntime(services);
    // The backend has just imported new weather, so the cache is stale.
    await store.dispatch(refreshInBackground({ isForced: true }));
    return true;
  } catch (error) {
    logger.error('wake-up failed', error);
    return false;
  }
};
