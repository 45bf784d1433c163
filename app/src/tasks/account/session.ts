import type { AccountDeletion, Session } from '@sonnensoll/core/account';
import { MS_PER_DAY } from '@sonnensoll/core/calendar';

import { hasErrorCode } from '@/api/backend/hasErrorCode';
import { selectIsSignedIn } from '@/selectors/account';
import {
  sessionLost,
  sessionVerified,
  signedIn,
  signedOut,
} from '@/slices/account';
import { backupReset } from '@/slices/backup';
import type { Task } from '@/store';
import { logger } from '@/utils/logger';

const TOKEN_ITEM = 'account.sessionToken';
const LOCK_KEY = 'session';

/**
 * Revokes and deletes a token that the keystore holds while signed out. It is
 * left from a sign-out, a 401 or an earlier installation. If that fails, the
 * token stays unused until the next attempt.
 */
const revokeUnusedToken =
  (): Task =>
  (_dispatch, getState, { services: { backend, keystore }, runExclusive }) =>
    runExclusive(LOCK_KEY, async () => {
      const token = await keystore.getItem(TOKEN_ITEM);
      if (token === null || selectIsSignedIn(getState())) {
        return;
      }
      await backend.account.revokeSession(token).catch((error: unknown) => {
        if (!hasErrorCode(error, 'invalid_session')) {
          throw error;
        }
      });
      await keystore.deleteItem(TOKEN_ITEM);
    }).catch((error: unknown) =>
      logger.warn('could not revoke the session token', error),
    );

/** Hands the stored token to the HTTP client. Runs once, at start. */
export const resumeSession =
  (): Task =>
  async (dispatch, getState, { services: { keystore, session } }) => {
    const handleSessionLoss = (): void => {
      session.token = null;
      dispatch(sessionLost());
    };
    session.onRejected = handleSessionLoss;
    if (selectIsSignedIn(getState())) {
      session.token = await keystore.getItem(TOKEN_ITEM);
      if (session.token === null) {
        handleSessionLoss();
      }
    }
  };

export const startSession =
  ({ sessionToken, account }: Session): Task =>
  async (dispatch, _getState, { services, runExclusive, flushState }) => {
    await dispatch(revokeUnusedToken());
    await runExclusive(LOCK_KEY, async () => {
      await services.keystore.setItem(TOKEN_ITEM, sessionToken);
      services.session.token = sessionToken;
      dispatch(
        signedIn({ current: account, verifiedAtMs: services.clock.now() }),
      );
    });
    await flushState();
  };

/** Verifies the session once a day, which also keeps it from expiring. */
export const refreshSession =
  (): Task =>
  async (dispatch, getState, { services: { backend, clock } }) => {
    const state = getState();
    if (!selectIsSignedIn(state)) {
      await dispatch(revokeUnusedToken());
    } else if (
      Math.abs(clock.now() - state.account.verifiedAtMs) >= MS_PER_DAY
    ) {
      await backend.account.getAccount();
      dispatch(sessionVerified(clock.now()));
    }
  };

/** Takes effect at once, also offline. The phone keeps its data. */
export const signOut =
  (): Task =>
  async (dispatch, _getState, { services, flushState }) => {
    services.session.token = null;
    dispatch(signedOut());
    await Promise.all([flushState(), dispatch(revokeUnusedToken())]);
  };

/** Deletes the account with its backup and sessions. The phone keeps its data. */
export const deleteAccount =
  (): Task<Promise<AccountDeletion>> =>
  async (dispatch, _getState, { services }) => {
    const deletion = await services.backend.account.deleteAccount();
    dispatch(backupReset());
    await dispatch(signOut());
    return deletion;
  };
