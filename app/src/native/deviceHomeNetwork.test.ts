import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';

import { expect, jest, test } from '@jest/globals';
import type { NetInfoState } from '@react-native-community/netinfo';
import NetInfo from '@react-native-community/netinfo';

import { deviceHomeNetwork } from './deviceHomeNetwork';

// The library's own JavaScript runs. It reads its native module on import.
jest.mock('react-native-zeroconf', () => {
  const reactNative = jest.requireActual<{ NativeModules: object }>(
    'react-native',
  );
  Object.assign(reactNative.NativeModules, {
    RNZeroconf: {
      scan: jest.fn(),
      stop: jest.fn(),
      checkLocalNetworkAccess: () => Promise.resolve('denied'),
    },
  });
  return jest.requireActual('react-native-zeroconf');
});

const announceService = (serviceType: string, name: string, port = 80) => {
  const scans: unknown[][] = NativeModules.RNZeroconf.scan.mock.calls;
  const scanId = scans.filter(([, type]) => type === serviceType).at(-1)?.[0];
  DeviceEventEmitter.emit('RNZeroconfResolved', {
    scanId,
    name,
    port,
    addresses: ['::1', '127.0.0.1'],
  });
};

test('discovery reports inverters and ignores other services', () => {
  const onFound = jest.fn();
  const stopDiscovery = deviceHomeNetwork.discoverInverters(onFound);

  announceService('http', 'Printer');
  announceService('http', 'Fronius Symo');
  announceService('opendtu', 'Balkon', 8080);
  stopDiscovery();

  expect(onFound.mock.calls.flat()).toEqual([
    { name: 'Fronius Symo', make: 'fronius', address: '127.0.0.1' },
    { name: 'Balkon', make: 'hoymiles', address: '127.0.0.1:8080' },
  ]);
});

test('a stopped discovery reports nothing', () => {
  const onFound = jest.fn();
  deviceHomeNetwork.discoverInverters(onFound)();

  announceService('http', 'Fronius Symo');

  expect(onFound).not.toHaveBeenCalled();
});

test('a refused permission is reported as denied', async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  expect(await deviceHomeNetwork.checkAccess()).toBe('denied');
});

test.each([
  ['wifi', { ssid: null, subnet: '127.0.4.0' }],
  ['cellular', null],
])('a %s connection has the identity %j', async (type, expected) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({
    type,
    details: { ipAddress: '127.0.5.23', subnet: '255.255.254.0' },
  } as NetInfoState);

  expect(await deviceHomeNetwork.getWifi()).toEqual(expected);
});
