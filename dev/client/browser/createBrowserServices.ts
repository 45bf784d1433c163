import { createMMKV } from 'react-native-mmkv';

import { createBackendServices } from '@/api/backend/createHttpBackend';
import { deviceLocation } from '@/native/deviceLocation';
import type { AppServices } from '@/types/services';

import { createBrowserAccountServices } from './browserAccountServices';
import { browserFiles } from './browserFiles';
import { browserHomeNetwork, sleepBriefly } from './browserHomeNetwork';
import { browserKeystore } from './browserKeystore';
import { browserNetwork } from './browserNetwork';
import { browserNotifier } from './browserNotifier';
import { createBrowserPrinter } from './browserPrinter';

export const createBrowserServices = (apiUrl: string): AppServices => {
  // In a browser, MMKV is localStorage, and cannot encrypt.
  const keyValueStore = createMMKV({ id: 'sonnensoll' });
  return {
    ...createBrowserAccountServices(apiUrl),
    ...createBackendServices(apiUrl),
    clock: { now: () => Date.now() },
    createUuid: () => crypto.randomUUID(),
    files: browserFiles,
    getLanguageCodes: () =>
      navigator.languages.map(tag => new Intl.Locale(tag).language),
    homeNetwork: browserHomeNetwork,
    isInForeground: () => !document.hidden,
    keystore: browserKeystore,
    location: deviceLocation,
    network: browserNetwork,
    notifier: browserNotifier,
    printer: createBrowserPrinter(apiUrl),
    setColorScheme: colorScheme => {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
    sleep: sleepBriefly,
    storage: {
      open: () => Promise.resolve(keyValueStore),
      erase: () => keyValueStore.clearAll(),
    },
  };
};
