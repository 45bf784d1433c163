import type { WifiIdentity } from '@sonnensoll/core/inverter';

import type { InverterMake } from '@/api/inverters/registry';

export interface DiscoveredInverter {
  name: string;
  address: string;
  make: InverterMake;
}

export interface HomeNetwork {
  /** Resolves to null if the device is on neither Wi-Fi nor Ethernet. */
  getWifi: () => Promise<WifiIdentity | null>;
  /** May show the system's permission prompt, so call it in the foreground. */
  checkAccess: () => Promise<'granted' | 'denied' | 'unknown'>;
  /** Opens the system's page on which the owner can grant access. */
  openAccessSettings: () => Promise<void>;
  /** Reports inverters that announce themselves. Returns the function that stops. */
  discoverInverters: (
    onFound: (inverter: DiscoveredInverter) => void,
  ) => () => void;
}
