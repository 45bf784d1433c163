import { randomUUID } from 'node:crypto';

import { BackendSession } from '@/api/backend/BackendSession';
import { createHttpBackend } from '@/api/backend/createHttpBackend';
import type { AppServices, Clock } from '@/types/services';
import type { KeyValueStore } from '@/types/storage';

import { createFakeAccountBackend } from './fakeAccountBackend';
import { fakeAccountServices } from './fakeAccountServices';
import { createFakeExpectationApi } from './fakeExpectationApi';
import { createFakeHomeNetwork } from './fakeHomeNetwork';
import { createFakeNotifier } from './fakeNotifier';
import { createMemoryKeystore, createMemoryStore } from './memoryStorage';

const CLOSED_LOOPBACK_URL = 'http://127.0.0.1:1';

/** Services for running the app's tasks in Node. A second set on the same store is a restart. */
export const createFakeServices = (
  clock: Clock,
  keyValueStore: KeyValueStore = createMemoryStore(),
): AppServices => ({
  ...fakeAccountServices,
  backend: {
    ...createHttpBackend(CLOSED_LOOPBACK_URL),
    ...createFakeAccountBackend(),
    expectation: createFakeExpectationApi(clock),
  },
  clock,
  createUuid: randomUUID,
  files: {
    shareFile: () => Promise.resolve(),
    pickFiles: () => Promise.resolve([]),
  },
  getLanguageCodes: () => ['en'],
  homeNetwork: createFakeHomeNetwork(),
  isInForeground: () => true,
  keystore: createMemoryKeystore(),
  location: { getPosition: () => Promise.resolve('denied') },
  network: { subscribe: () => () => undefined },
  notifier: createFakeNotifier(),
  session: new BackendSession(),
  printer: {
    printToPdf: html => Promise.resolve(new TextEncoder().encode(html)),
  },
  setColorScheme: () => undefined,
  sleep: () => Promise.resolve(),
  storage: {
    open: () => Promise.resolve(keyValueStore),
    erase: () => keyValueStore.getAllKeys().forEach(keyValueStore.remove),
  },
});
