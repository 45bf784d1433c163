import type { ComponentType } from 'react';

import type { AppleSignInRequest } from '@sonnensoll/core/account';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface AppleSignIn {
  /** Apple's guidelines demand its own button. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Shows Apple's sheet. Resolves to null if the user cancels. */
  requestCredential: (nonce: string) => Promise<AppleSignInRequest | null>;
}

/** AES-256-GCM. `sealed` is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  getRandomBytes: (byteCount: number) => Bytes;
  encrypt: (
    key: Bytes,
    plaintext: Bytes,
    additionalData: Bytes,
  ) => Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decrypt: (
    key: Bytes,
    sealed: Bytes,
    additionalData: Bytes,
  ) => Promise<Uint8Array>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export interface IncomingLinks {
  /** Reports the URL that launched the app and each later one. Returns the unsubscriber. */
  subscribe: (listener: (url: string) => void) => () => void;
}

/** The device services that sign-in and backup need. */
export interface AccountServices {
  /** Absent on Android. */
  appleSignIn?: AppleSignIn;
  cipher: Cipher;
  clipboard: Clipboard;
  incomingLinks: IncomingLinks;
}
