import { useCallback } from 'react';

import { useFocusEffect } from '@react-navigation/native';

import { useRuntime } from '@/hooks/useRuntime';
import { selectInverterState } from '@/selectors/inverterState';
import { syncInverter } from '@/tasks/inverter/syncInverters';

const POLL_INTERVAL_MS = 15_000;

/** Reads a connected inverter repeatedly while the screen has the focus. */
export const useStringPolling = (systemId: string): void => {
  const { store, services } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      const pollInverter = (): void => {
        const { status } = selectInverterState(store.getState(), systemId);
        if (services.isInForeground() && status === 'connected') {
          void store.dispatch(syncInverter(systemId));
        }
      };
      pollInverter();
      const timer = setInterval(pollInverter, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [store, services, systemId]),
  );
};
