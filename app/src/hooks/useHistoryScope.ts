import { useMemo } from 'react';

import { selectGridMembers } from '@/selectors/gridConnections';
import type { HistoryScope } from '@/selectors/historyYears';
import { selectVisibleSystems } from '@/selectors/state';

import { useRuntime } from './useRuntime';
import { useStoreSelector } from './useStoreSelector';

export const useHistoryScope = (): HistoryScope => {
  const { series } = useRuntime();
  const systems = useStoreSelector(selectVisibleSystems);
  const gridMembers = useStoreSelector(selectGridMembers);
  const tariffs = useStoreSelector(state => state.preferences.tariffs);
  return useMemo(
    () => ({ series, systems, gridMembers, tariffs }),
    [series, systems, gridMembers, tariffs],
  );
};
