import type { HomeNetwork } from '@/types/homeNetwork';

/** The phone is at home, has access and discovers nothing. */
export const createFakeHomeNetwork = (): HomeNetwork => ({
  getWifi: () => Promise.resolve({ ssid: 'Home', subnet: '127.0.0.0' }),
  checkAccess: () => Promise.resolve('granted'),
  openAccessSettings: () => Promise.resolve(),
  discoverInverters: () => () => undefined,
});
