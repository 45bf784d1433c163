import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import {
  PUSH_TOKEN_PATH,
  pushTokenRequestSchema,
} from '@sonnensoll/core/account';

import type { AccountContext } from '../accounts/accountContext';
import type { ActiveSession } from '../accounts/sessions';
import { getSession, lockAccount } from '../accounts/sessions';
import type { Database } from '../database/database';

/** A session has one token, and a token moves to the last session to set it. */
const setPushToken = (
  database: Database,
  session: ActiveSession,
  token: string,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    const { sessionId } = session;
    await lockAccount(transaction, session);
    await transaction
      .deleteFrom('pushTokens')
      .where('sessionId', '=', sessionId)
      .where('token', '!=', token)
      .execute();
    // Clearing ticketId stops an old receipt from removing the renewed token.
    await transaction
      .insertInto('pushTokens')
      .values({ token, sessionId })
      .onConflict(conflict =>
        conflict.column('token').doUpdateSet({ sessionId, ticketId: null }),
      )
      .execute();
  });

export const pushTokenRoutes: FastifyPluginCallbackZod<AccountContext> = (
  app,
  { database },
  done,
) => {
  app.put(
    PUSH_TOKEN_PATH,
    { schema: { body: pushTokenRequestSchema } },
    async (request, reply) => {
      await setPushToken(database, getSession(request), request.body.pushToken);
      return reply.code(204).send();
    },
  );

  app.delete(PUSH_TOKEN_PATH, async (request, reply) => {
    await database
      .deleteFrom('pushTokens')
      .where('sessionId', '=', getSession(request).sessionId)
      .execute();
    return reply.code(204).send();
  });

  done();
};
