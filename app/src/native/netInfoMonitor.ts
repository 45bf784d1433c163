import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/types/services';

export const createNetInfoMonitor = (): NetworkMonitor => {
  // By default NetInfo polls a Google URL to test internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
};
