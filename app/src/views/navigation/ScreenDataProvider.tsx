import type { FC, PropsWithChildren } from 'react';
import { useMemo } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ScreenSeriesContext } from '@/api/ScreenSeriesContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { debounceWhileUnfocused } from '@/utils/debounceWhileUnfocused';

/** Hidden screens stay mounted. They render a change later than the visible one. */
export const ScreenDataProvider: FC<PropsWithChildren> = ({ children }) => {
  const navigation = useStackNavigation();
  const { store, series } = useRuntime();
  const screenSeries = useMemo(
    () => debounceWhileUnfocused(series, navigation),
    [series, navigation],
  );
  const screenStore = useMemo(() => {
    const { getSnapshot, subscribe } = debounceWhileUnfocused(
      {
        getSnapshot: () => store.getState(),
        subscribe: listener => store.subscribe(listener),
      },
      navigation,
    );
    return { ...store, getState: getSnapshot, subscribe };
  }, [store, navigation]);

  return (
    <StoreProvider store={screenStore}>
      <ScreenSeriesContext value={screenSeries}>{children}</ScreenSeriesContext>
    </StoreProvider>
  );
};
