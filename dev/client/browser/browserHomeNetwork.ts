import type { HomeNetwork } from '@/types/homeNetwork';
import { sleep } from '@/utils/sleep';

import { updateDevSettings } from '../devSettings';

const RATE_LIMIT_SPEEDUP = 100;

export const browserHomeNetwork: HomeNetwork = {
  getWifi: () =>
    Promise.resolve(
      navigator.onLine ? { ssid: 'Sonnenfeld', subnet: '127.0.0.0' } : null,
    ),
  checkAccess: () => Promise.resolve('granted'),
  openAccessSettings: () => {
    updateDevSettings({ isLocalNetworkDenied: false });
    return Promise.resolve();
  },
  discoverInverters: () => () => undefined,
};

/** A browser reaches only simulated inverters, which need no pauses. */
export const sleepBriefly = (durationMs: number): Promise<void> =>
  sleep(durationMs / RATE_LIMIT_SPEEDUP);
