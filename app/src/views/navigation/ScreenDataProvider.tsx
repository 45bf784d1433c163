import type { FC, PropsWithChildren } from 'react';
import { useMemo } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ScreenSeriesContext } from '@/api/ScreenSeriesContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { FocusSource } from '@/utils/debounceWhileUnfocused';
import { debounceWhileUnfocused } from '@/utils/debounceWhileUnfocused';
import { runAfterFrame } from '@/utils/runAfterFrame';

/** Hidden screens stay mounted. They render a change later than the visible one. */
export const ScreenDataProvider: FC<PropsWithChildren> = ({ children }) => {
  const navigation = useStackNavigation();
  const { store, series } = useRuntime();
  const { screenSeries, screenStore } = useMemo(() => {
    const screen: FocusSource = {
      isFocused: navigation.isFocused,
      // A stack's transition starts first, and covers the render of the new data.
      subscribeToFocus: listener =>
        navigation.addListener('focus', () => runAfterFrame(listener)),
    };
    const { getSnapshot, subscribe } = debounceWhileUnfocused(
      {
        getSnapshot: () => store.getState(),
        subscribe: listener => store.subscribe(listener),
      },
      screen,
    );
    return {
      screenSeries: debounceWhileUnfocused(series, screen),
      screenStore: { ...store, getState: getSnapshot, subscribe },
    };
  }, [store, series, navigation]);

  return (
    <StoreProvider store={screenStore}>
      <ScreenSeriesContext value={screenSeries}>{children}</ScreenSeriesContext>
    </StoreProvider>
  );
};
