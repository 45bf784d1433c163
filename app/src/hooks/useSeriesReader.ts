import { useSyncExternalStore } from 'react';

import type { ReadSeries } from '@/storage/SeriesStore';

import { useRuntime } from './useRuntime';

/** Returns the series reader, and renders again after every write. */
export const useSeriesReader = (): ReadSeries => {
  const { series } = useRuntime();
  return useSyncExternalStore(series.subscribe, series.getSnapshot);
};
