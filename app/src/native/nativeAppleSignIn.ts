import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { z } from 'zod';

import { appleSignInRequestSchema } from '@sonnensoll/core/account';

import type { AppleSignIn } from '@/types/accountServices';

import { NativeAppleButton } from './NativeAppleButton';

const cancellationSchema = z.object({
  code: z.literal('ERR_REQUEST_CANCELED'),
});

export const nativeAppleSignIn: AppleSignIn = {
  Button: NativeAppleButton,
  requestCredential: async nonce => {
    try {
      const credential = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      return appleSignInRequestSchema.parse(credential);
    } catch (error) {
      if (cancellationSchema.safeParse(error).success) {
        return null;
      }
      throw error;
    }
  },
};
