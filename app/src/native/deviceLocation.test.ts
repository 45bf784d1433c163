import { expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location');

const setPermission = (granted: boolean) =>
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted } as Location.LocationPermissionResponse);

test('a granted permission gives the coordinates', async () => {
  setPermission(true);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
    coords: { latitude: 50.1, longitude: 8.7, accuracy: 6 },
  } as Location.LocationObject);

  expect(await deviceLocation.getPosition()).toEqual({
    lat: 50.1,
    lon: 8.7,
    accuracyM: 6,
  });
});

test('a refused permission gives "denied"', async () => {
  setPermission(false);

  expect(await deviceLocation.getPosition()).toBe('denied');
});

test('disabled location services give "unavailable"', async () => {
  setPermission(true);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockRejectedValue(new Error('services are disabled'));

  expect(await deviceLocation.getPosition()).toBe('unavailable');
});
