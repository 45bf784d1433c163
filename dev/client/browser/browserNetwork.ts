import type { NetworkMonitor } from '@/types/services';

export const browserNetwork: NetworkMonitor = {
  subscribe: listener => {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};
