import { Linking } from 'react-native';
import type { Service } from 'react-native-zeroconf';
import Zeroconf from 'react-native-zeroconf';

import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import { getDescriptor, INVERTER_MAKES } from '@/api/inverters/registry';
import type { DiscoveredInverter, HomeNetwork } from '@/types/homeNetwork';
import { logger } from '@/utils/logger';

/** iOS browses only the types that NSBonjourServices in app.json lists. */
const SERVICE_TYPES = new Set(
  INVERTER_MAKES.flatMap(
    make => getDescriptor(make).mdnsHint?.serviceType ?? [],
  ),
);

const getNetworkAddress = (
  ipAddress: string | null,
  mask: string | null,
): string | null => {
  if (!ipAddress || !mask) {
    return null;
  }
  const maskOctets = mask.split('.').map(Number);
  return ipAddress
    .split('.')
    .map((octet, index) => Number(octet) & (maskOctets[index] ?? 0))
    .join('.');
};

const toInverter = (
  { name, ipv4: [host], port }: Service,
  serviceType: string,
): DiscoveredInverter | undefined => {
  const make = INVERTER_MAKES.find(candidate => {
    const hint = getDescriptor(candidate).mdnsHint;
    return hint?.serviceType === serviceType && hint.namePattern.test(name);
  });
  if (!make || !host) {
    return undefined;
  }
  const isDefaultPort = port === getDescriptor(make).defaultPort;
  return { name, make, address: isDefaultPort ? host : `${host}:${port}` };
};

export const deviceHomeNetwork: HomeNetwork = {
  getWifi: async () => {
    // `fetch` returns a cached state, which is outdated in a background run.
    const { type, details } = await NetInfo.refresh();
    if (type !== NetInfoStateType.wifi && type !== NetInfoStateType.ethernet) {
      return null;
    }
    // Only Android names the network, and only with the location permission.
    const ssid = type === NetInfoStateType.wifi ? details.ssid : null;
    return {
      ssid: ssid || null,
      subnet: getNetworkAddress(details.ipAddress, details.subnet),
    };
  },

  checkAccess: async () => {
    const zeroconf = new Zeroconf();
    try {
      return await zeroconf.checkLocalNetworkAccess();
    } catch (error) {
      logger.warn('local network check failed', error);
      return 'unknown';
    } finally {
      zeroconf.removeDeviceListeners();
    }
  },

  openAccessSettings: () => Linking.openSettings(),

  discoverInverters: onFound => {
    // One instance runs one scan.
    const scanners = [...SERVICE_TYPES].map(serviceType => {
      const zeroconf = new Zeroconf();
      zeroconf.on('resolved', service => {
        const inverter = toInverter(service, serviceType);
        if (inverter) {
          onFound(inverter);
        }
      });
      zeroconf.on('error', ({ code }) =>
        logger.warn(`mDNS scan for "${serviceType}" failed with code ${code}`),
      );
      zeroconf.scan({ type: serviceType });
      return zeroconf;
    });
    return () => {
      for (const zeroconf of scanners) {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      }
    };
  },
};
