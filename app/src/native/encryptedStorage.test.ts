import { createMMKV, existsMMKV } from 'react-native-mmkv';

import { beforeEach, expect, jest, test } from '@jest/globals';

import { createMemoryKeystore } from '@sonnensoll/test/fakes/memoryStorage';

import { StoreKeyMissingError } from '@/storage/errors';

import { createEncryptedStorage } from './encryptedStorage';

jest.mock('react-native-mmkv');
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.map(() => 256 * Math.random()),
}));

beforeEach(() => {
  jest.resetAllMocks();
});

test('every start uses the 32-character key that the first start generated', async () => {
  const storage = createEncryptedStorage(createMemoryKeystore());
  await storage.open();
  await storage.open();

  const [firstKey, secondKey] = jest
    .mocked(createMMKV)
    .mock.calls.map(([config]) => config?.encryptionKey);
  expect(firstKey).toHaveLength(32);
  expect(secondKey).toBe(firstKey);
});

test('a locked keystore leaves the store unopened', async () => {
  const keystore = {
    ...createMemoryKeystore(),
    getItem: () => Promise.reject(new Error('locked')),
  };

  await expect(createEncryptedStorage(keystore).open()).rejects.toThrow(
    'locked',
  );
  expect(createMMKV).not.toHaveBeenCalled();
});

test('an existing store is never opened with a new key', async () => {
  jest.mocked(existsMMKV).mockReturnValue(true);

  await expect(
    createEncryptedStorage(createMemoryKeystore()).open(),
  ).rejects.toThrow(StoreKeyMissingError);
  expect(createMMKV).not.toHaveBeenCalled();
});
