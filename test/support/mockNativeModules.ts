import 'react-native-gesture-handler/jestSetup';

import { View } from 'react-native';

import { jest } from '@jest/globals';

// jest-expo mocks Expo's own native modules. These libraries bring their own mocks.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// Under Jest, MMKV keeps its data in memory, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));

// React Native's mock of a view lacks the DOM node API that real views have.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ top: 0 }) });

// Hermes has no Buffer, and libraries that find one take the runtime for Node.
Reflect.deleteProperty(globalThis, 'Buffer');

// jest-expo has no mock of Android's notification channels, so the import would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  BackgroundNotificationTaskResult: { NewData: 0, Failed: 2 },
  SchedulableTriggerInputTypes: { MONTHLY: 'monthly' },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(() =>
    Promise.resolve({ status: 'undetermined', canAskAgain: true }),
  ),
  registerTaskAsync: jest.fn(() => Promise.resolve(null)),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
