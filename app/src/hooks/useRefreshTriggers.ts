import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import { statusChanged } from '@/slices/status';
import { refreshAll } from '@/tasks/refreshAll';
import { updateClock } from '@/tasks/updateClock';

import { useRuntime } from './useRuntime';

const REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;
/** The cached ring is drawn before the first refresh takes the thread. */
const START_DELAY_MS = 100;

/** Refreshes at start, on return to the foreground or the network, and periodically. */
export const useRefreshTriggers = (): void => {
  const { store, services } = useRuntime();

  useEffect(() => {
    const refreshInForeground = (): void => {
      if (AppState.currentState !== 'background') {
        void store.dispatch(refreshAll());
      }
    };
    const unsubscribeNetwork = services.network.subscribe(isOnline => {
      const wasOnline = store.getState().status.isOnline;
      store.dispatch(statusChanged({ isOnline }));
      if (isOnline && !wasOnline) {
        refreshInForeground();
      }
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          refreshInForeground();
        }
      },
    );
    const clockTimer = setInterval(
      () => store.dispatch(updateClock()),
      MS_PER_MINUTE,
    );
    const refreshTimer = setInterval(refreshInForeground, REFRESH_INTERVAL_MS);
    const startTimer = setTimeout(refreshInForeground, START_DELAY_MS);

    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
      clearTimeout(startTimer);
      clearInterval(clockTimer);
      clearInterval(refreshTimer);
    };
  }, [store, services]);
};
