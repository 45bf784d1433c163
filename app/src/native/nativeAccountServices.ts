import { Platform } from 'react-native';

import { setStringAsync } from 'expo-clipboard';

import type { AccountServices } from '@/types/accountServices';

import { nativeAppleSignIn } from './nativeAppleSignIn';
import { nativeCipher } from './nativeCipher';
import { nativeIncomingLinks } from './nativeIncomingLinks';

export const nativeAccountServices: AccountServices = {
  appleSignIn: Platform.OS === 'ios' ? nativeAppleSignIn : undefined,
  cipher: nativeCipher,
  clipboard: {
    copyText: async text => {
      await setStringAsync(text);
    },
  },
  incomingLinks: nativeIncomingLinks,
};
