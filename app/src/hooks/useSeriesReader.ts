import { useContext, useSyncExternalStore } from 'react';

import { ScreenSeriesContext } from '@/api/ScreenSeriesContext';
import type { ReadSeries } from '@/storage/SeriesStore';

import { useRuntime } from './useRuntime';

/** Returns the series reader, and renders again after every write. */
export const useSeriesReader = (): ReadSeries => {
  const runtime = useRuntime();
  const series = useContext(ScreenSeriesContext) ?? runtime.series;
  return useSyncExternalStore(series.subscribe, series.getSnapshot);
};
