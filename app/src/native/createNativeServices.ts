import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createBackendServices } from '@/api/backend/createHttpBackend';
import type { AppServices } from '@/types/services';

import { deviceFiles } from './deviceFiles';
import { deviceLocation } from './deviceLocation';
import { devicePrinter } from './devicePrinter';
import { createEncryptedStorage } from './encryptedStorage';
import { nativeAccountServices } from './nativeAccountServices';
import { createNetInfoMonitor } from './netInfoMonitor';
import { secureKeystore } from './secureKeystore';

/** The real adapters for iOS and Android. */
export const createNativeServices = (apiUrl: string): AppServices => ({
  ...nativeAccountServices,
  ...createBackendServices(apiUrl),
  clock: { now: () => Date.now() },
  createUuid: randomUUID,
  files: deviceFiles,
  getLanguageCodes: () =>
    getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  keystore: secureKeystore,
  location: deviceLocation,
  network: createNetInfoMonitor(),
  printer: devicePrinter,
  storage: createEncryptedStorage(secureKeystore),
});
