import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import {
  ACCOUNT_PATH,
  accountDeletionSchema,
  accountSchema,
  SESSION_PATH,
} from '@sonnensoll/core/account';

import type { AccountContext } from './accountContext';
import { deleteAccount } from './deleteAccount';
import { getSession } from './sessions';

export const sessionRoutes: FastifyPluginCallbackZod<AccountContext> = (
  app,
  context,
  done,
) => {
  app.get(
    ACCOUNT_PATH,
    { schema: { response: { 200: accountSchema } } },
    request => getSession(request).account,
  );

  app.delete(
    ACCOUNT_PATH,
    { schema: { response: { 200: accountDeletionSchema } } },
    request => deleteAccount(context, getSession(request).account),
  );

  app.delete(SESSION_PATH, async (request, reply) => {
    await context.database
      .deleteFrom('sessions')
      .where('id', '=', getSession(request).sessionId)
      .execute();
    return reply.code(204).send();
  });

  done();
};
