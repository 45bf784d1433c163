import { expect, jest, test } from '@jest/globals';
import { setItemAsync } from 'expo-secure-store';

import { secureKeystore } from './secureKeystore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('items are readable in the background and stay on this device', async () => {
  await secureKeystore.setItem('key', 'value');

  expect(jest.mocked(setItemAsync).mock.calls).toEqual([
    ['key', 'value', { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' }],
  ]);
});
