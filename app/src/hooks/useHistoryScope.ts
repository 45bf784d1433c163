import { useMemo } from 'react';

import { selectGridMembers } from '@/selectors/gridConnections';
import type { HistoryScope } from '@/selectors/historyYears';
import { selectVisibleSystems } from '@/selectors/state';

import { useRuntime } from './useRuntime';
import { useSeriesReader } from './useSeriesReader';
import { useStoreSelector } from './useStoreSelector';

/** Returns a new object after every write, since any system's data can affect the figures. */
export const useHistoryScope = (): HistoryScope => {
  const { series } = useRuntime();
  const readSeries = useSeriesReader();
  const systems = useStoreSelector(selectVisibleSystems);
  const gridMembers = useStoreSelector(selectGridMembers);
  const tariffs = useStoreSelector(state => state.preferences.tariffs);
  return useMemo(
    () => ({ series, readSeries, systems, gridMembers, tariffs }),
    [series, readSeries, systems, gridMembers, tariffs],
  );
};
