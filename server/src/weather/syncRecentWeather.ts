import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import { DWD_FEEDS } from './dwd/feeds';
import type { SyncDependencies } from './syncWeather';
import { syncWeather } from './syncWeather';

/** A slow DWD must not hold back the daily wake-up. */
const TIMEOUT_MS = 3 * MS_PER_MINUTE;

/** Takes in the newest days, so that a woken phone finds yesterday's weather. */
export const syncRecentWeather = async (
  dependencies: SyncDependencies,
): Promise<void> => {
  await syncWeather(dependencies, {
    feeds: [DWD_FEEDS.duettRecent, DWD_FEEDS.tenMinutesRecent],
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
};
