import { expect, jest, test } from '@jest/globals';

import { webCryptoCipher } from '@sonnensoll/dev/client/browser/webCryptoCipher';

import { nativeCipher } from './nativeCipher';

// The library's WebCrypto module has the interface of its native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const key = new Uint8Array(32).fill(7);
const plaintext = Uint8Array.of(1, 2, 3);
const additionalData = Uint8Array.of(4, 5);

test('its output is nonce, ciphertext and tag of standard AES-GCM', async () => {
  const sealed = await nativeCipher.encrypt(key, plaintext, additionalData);

  expect(
    await webCryptoCipher.decrypt(key, sealed.slice(), additionalData),
  ).toEqual(plaintext);
});

test('it decrypts standard AES-GCM', async () => {
  const sealed = await webCryptoCipher.encrypt(key, plaintext, additionalData);

  expect(
    await nativeCipher.decrypt(key, sealed.slice(), additionalData),
  ).toEqual(plaintext);
});
