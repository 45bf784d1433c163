import { appleSignInRequestSchema } from '@sonnensoll/core/account';

import type {
  AccountServices,
  AppleSignIn,
  IncomingLinks,
} from '@/types/accountServices';

import { BrowserAppleButton } from './BrowserAppleButton';
import { webCryptoCipher } from './webCryptoCipher';

/** The dev backend mints the credential that Apple's sheet would return. */
const createBrowserAppleSignIn = (apiUrl: string): AppleSignIn => ({
  Button: BrowserAppleButton,
  requestCredential: async nonce => {
    const response = await fetch(`${apiUrl}/dev/apple/credential`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ nonce }),
    });
    return appleSignInRequestSchema.parse(await response.json());
  },
});

/** A fragment in the page's URL stands in for a deep link. */
const browserIncomingLinks: IncomingLinks = {
  subscribe: listener => {
    const consumeFragment = (): void => {
      const { href, hash, pathname, search } = location;
      if (hash !== '') {
        history.replaceState(null, '', pathname + search);
        listener(href);
      }
    };
    addEventListener('hashchange', consumeFragment);
    consumeFragment();
    return () => removeEventListener('hashchange', consumeFragment);
  },
};

export const createBrowserAccountServices = (
  apiUrl: string,
): AccountServices => ({
  appleSignIn: createBrowserAppleSignIn(apiUrl),
  cipher: webCryptoCipher,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  incomingLinks: browserIncomingLinks,
});
