import { useMemo } from 'react';

import type { HistoryScope } from '@/selectors/historyYears';
import { selectSystems, selectVisibleSystems } from '@/selectors/state';

import { useRuntime } from './useRuntime';
import { useStoreSelector } from './useStoreSelector';

export const useHistoryScope = (): HistoryScope => {
  const { series } = useRuntime();
  const systems = useStoreSelector(selectVisibleSystems);
  const allSystems = useStoreSelector(selectSystems);
  const tariffs = useStoreSelector(state => state.preferences.tariffs);
  return useMemo(
    () => ({ series, systems, allSystems, tariffs }),
    [series, systems, allSystems, tariffs],
  );
};
