import { Linking } from 'react-native';

import type { IncomingLinks } from '@/types/accountServices';

export const nativeIncomingLinks: IncomingLinks = {
  subscribe: listener => {
    const reportInitialUrl = async (): Promise<void> => {
      const initialUrl = await Linking.getInitialURL();
      if (initialUrl) {
        listener(initialUrl);
      }
    };
    void reportInitialUrl();
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
