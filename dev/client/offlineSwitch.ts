import { BackendError } from '@/api/backend/BackendError';
import type { Backend } from '@/types/backend';
import type { NetworkMonitor } from '@/types/services';

import { getDevSettings, subscribeToDevSettings } from './devSettings';

type Api = Record<string, (...args: unknown[]) => Promise<unknown>>;

const addOfflineSwitchToApi = (api: Api): Api =>
  Object.fromEntries(
    Object.entries(api).map(([name, sendRequest]) => [
      name,
      (...args: unknown[]) =>
        getDevSettings().isOffline
          ? Promise.reject(new BackendError('unreachable'))
          : sendRequest(...args),
    ]),
  );

export const addOfflineSwitchToBackend = (backend: Backend): Backend => ({
  ...backend,
  ...Object.fromEntries(
    Object.entries(backend).map(([name, api]) => [
      name,
      addOfflineSwitchToApi(api as Api),
    ]),
  ),
});

export const addOfflineSwitchToNetwork = (
  network: NetworkMonitor,
): NetworkMonitor => ({
  ...network,
  subscribe: listener => {
    let isDeviceOnline = true;
    const notifyListener = (): void =>
      listener(isDeviceOnline && !getDevSettings().isOffline);
    const unsubscribeSettings = subscribeToDevSettings(notifyListener);
    const unsubscribeNetwork = network.subscribe(isOnline => {
      isDeviceOnline = isOnline;
      notifyListener();
    });
    return () => {
      unsubscribeSettings();
      unsubscribeNetwork();
    };
  },
});
