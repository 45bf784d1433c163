import { Linking, Platform } from 'react-native';

import { expect, jest, test } from '@jest/globals';
import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { setStringAsync } from 'expo-clipboard';

import { nativeAccountServices } from './nativeAccountServices';
import { nativeAppleSignIn } from './nativeAppleSignIn';

jest.mock('expo-apple-authentication');
jest.mock('expo-clipboard');

test('Sign in with Apple is offered on iOS only', () => {
  expect(nativeAccountServices.appleSignIn !== undefined).toBe(
    Platform.OS === 'ios',
  );
});

test('Apple gets the nonce, and only its token and code are passed on', async () => {
  const expectedCredential = {
    identityToken: 'jwt',
    authorizationCode: 'code',
  };
  jest.mocked(signInAsync).mockResolvedValue({
    ...expectedCredential,
    email: 'a@example.org',
  } as never);

  expect(await nativeAppleSignIn.requestCredential('nonce')).toEqual(
    expectedCredential,
  );
  expect(signInAsync).toHaveBeenCalledWith({
    nonce: 'nonce',
    requestedScopes: [AppleAuthenticationScope.EMAIL],
  });
});

test('cancelling the Apple sheet gives no credential', async () => {
  jest
    .mocked(signInAsync)
    .mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }),
    );

  expect(await nativeAppleSignIn.requestCredential('nonce')).toBeNull();
});

test('the launch URL and later URLs are reported', async () => {
  const listener = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue('sonnensoll://first');

  nativeAccountServices.incomingLinks.subscribe(listener);
  await new Promise(resolve => setTimeout(resolve, 0));
  const [, handleEvent] = jest.mocked(Linking.addEventListener).mock.calls[0]!;
  handleEvent({ url: 'sonnensoll://second' });

  expect(listener.mock.calls).toEqual([
    ['sonnensoll://first'],
    ['sonnensoll://second'],
  ]);
});

test('text is copied to the clipboard', async () => {
  await nativeAccountServices.clipboard.copyText('code');
  expect(setStringAsync).toHaveBeenCalledWith('code');
});
