import type { FastifyPluginAsync } from 'fastify';

import { APP_SIGN_IN_URL } from '@sonnensoll/core/account';

import { backupRoutes } from '../backups/backupRoutes';
import { pushTokenRoutes } from '../push/pushTokenRoutes';
import type { AccountContext } from './accountContext';
import { sessionRoutes } from './sessionRoutes';
import { requireSession } from './sessions';
import { signInPageRoutes } from './signInPage';
import { signInRoutes } from './signInRoutes';

export interface AccountRoutesOptions extends Omit<AccountContext, 'logger'> {
  /** The URL that the sign-in page opens. Defaults to the app's deep link. */
  appSignInUrl?: string;
}

/** Sign-in, sessions, account deletion, backups and push tokens. */
export const accountRoutes: FastifyPluginAsync<AccountRoutesOptions> = async (
  app,
  { appSignInUrl = APP_SIGN_IN_URL, ...dependencies },
) => {
  const context: AccountContext = { ...dependencies, logger: app.log };

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(signInPageRoutes, { appSignInUrl });
  await app.register(signInRoutes, context);
  await app.register(async authenticatedScope => {
    requireSession(authenticatedScope, context);
    await authenticatedScope.register(sessionRoutes, context);
    await authenticatedScope.register(backupRoutes, context);
    await authenticatedScope.register(pushTokenRoutes, context);
  });
};
