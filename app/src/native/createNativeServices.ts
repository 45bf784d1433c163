import { Appearance, AppState } from 'react-native';

import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createBackendServices } from '@/api/backend/createHttpBackend';
import type { AppServices } from '@/types/services';
import { sleep } from '@/utils/sleep';

import { deviceFiles } from './deviceFiles';
import { deviceHomeNetwork } from './deviceHomeNetwork';
import { deviceLocation } from './deviceLocation';
import { deviceNotifier } from './deviceNotifier';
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
  homeNetwork: deviceHomeNetwork,
  isInForeground: () => AppState.currentState !== 'background',
  keystore: secureKeystore,
  location: deviceLocation,
  network: createNetInfoMonitor(),
  notifier: deviceNotifier,
  printer: devicePrinter,
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
  sleep,
  storage: createEncryptedStorage(secureKeystore),
});
