import { expect, test, vi } from 'vitest';

import { FAKE_SESSION } from '@sonnensoll/test/fakes/fakeAccountBackend';
import { FAKE_PUSH_TOKEN } from '@sonnensoll/test/fakes/fakeNotifier';
import { startAlertApp } from '@sonnensoll/test/support/alertApp';

import { startSession } from '@/tasks/account/session';

import { registerPushToken } from './registerPushToken';

const startApp = async () => {
  const { store, services } = await startAlertApp();
  return {
    sendToken: vi.spyOn(services.backend.account, 'registerPushToken'),
    registerToken: () => store.dispatch(registerPushToken()),
    signIn: (sessionToken: string) =>
      store.dispatch(startSession({ ...FAKE_SESSION, sessionToken })),
  };
};

test('no token leaves the phone while signed out', async () => {
  const { sendToken, registerToken } = await startApp();
  await registerToken();

  expect(sendToken).not.toHaveBeenCalled();
});

test('the token is sent once per session', async () => {
  const { sendToken, registerToken, signIn } = await startApp();
  for (const sessionToken of ['first', 'second']) {
    await signIn(sessionToken);
    await registerToken();
    await registerToken();
  }

  expect(sendToken.mock.calls).toEqual([[FAKE_PUSH_TOKEN], [FAKE_PUSH_TOKEN]]);
});

test('a failed registration is repeated', async () => {
  const { sendToken, registerToken, signIn } = await startApp();
  sendToken.mockRejectedValueOnce(new Error('unreachable'));
  await signIn('first');
  await registerToken();
  await registerToken();

  expect(sendToken).toHaveBeenCalledTimes(2);
});
