import 'react-native-gesture-handler/jestSetup';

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

// Hermes has no Buffer, and libraries that find one take the runtime for Node.
Reflect.deleteProperty(globalThis, 'Buffer');
