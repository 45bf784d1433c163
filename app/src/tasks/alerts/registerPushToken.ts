import type { BackendSession } from '@/api/backend/BackendSession';
import type { Task } from '@/store';
import { logger } from '@/utils/logger';

/** Kept in memory only: the push token can change between two starts. */
const registeredSessionTokens = new WeakMap<BackendSession, string>();

/**
 * Registers this phone for the daily wake-up, once per start and sign-in. A
 * wake-up is invisible, so it needs no permission. Never rejects.
 */
export const registerPushToken =
  (): Task =>
  async (
    _dispatch,
    _getState,
    { services: { backend, notifier, session } },
  ) => {
    const sessionToken = session.token;
    if (
      sessionToken === null ||
      registeredSessionTokens.get(session) === sessionToken
    ) {
      return;
    }
    registeredSessionTokens.set(session, sessionToken);
    try {
      const pushToken = await notifier.getPushToken();
      if (pushToken !== null && session.token === sessionToken) {
        await backend.account.registerPushToken(pushToken);
      }
    } catch (error) {
      registeredSessionTokens.delete(session);
      logger.warn('could not register the push token', error);
    }
  };
