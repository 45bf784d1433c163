import { mailLanguageSchema } from '@sonnensoll/core/account';

import { BackendError } from '@/api/backend/BackendError';
import { pendingSignInChanged } from '@/slices/account';
import type { Task } from '@/store';
import { i18n } from '@/translations/i18n';
import type { AppleSignIn } from '@/types/accountServices';
import { logger } from '@/utils/logger';

import { startSession } from './session';

export const requestSignInMail =
  (email: string): Task =>
  async (dispatch, _getState, { services: { backend, clock }, flushState }) => {
    const { requestSecret } = await backend.account.requestSignInMail({
      email,
      language: mailLanguageSchema.parse(i18n.language),
    });
    dispatch(
      pendingSignInChanged({
        email,
        requestSecret,
        requestedAtMs: clock.now(),
      }),
    );
    await flushState();
  };

/** Completes the pending sign-in with the code or the link from its mail. */
export const completeMailSignIn =
  (proof: { code: string } | { linkToken: string }): Task =>
  async (dispatch, getState, { services: { backend } }) => {
    const requestSecret = getState().account.pendingSignIn?.requestSecret;
    if (requestSecret === undefined) {
      // The backend would give the same answer to a link that this phone did not request.
      throw new BackendError('wrong_link', 400);
    }
    const session = await ('code' in proof
      ? backend.account.signInWithCode({ requestSecret, ...proof })
      : backend.account.signInWithLink({ requestSecret, ...proof }));
    await dispatch(startSession(session));
  };

/** Does nothing if the owner cancels Apple's sheet. */
export const signInWithApple =
  (appleSignIn: AppleSignIn): Task =>
  async (dispatch, _getState, { services: { backend } }) => {
    const { nonce } = await backend.account.createAppleNonce();
    const credential = await appleSignIn
      .requestCredential(nonce)
      .catch((error: unknown) => {
        logger.warn('Apple returned no credential', error);
        throw new BackendError('invalid_apple_token', 400);
      });
    if (credential) {
      const session = await backend.account.signInWithApple(credential);
      await dispatch(startSession(session));
    }
  };
