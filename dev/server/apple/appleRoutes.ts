import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { AppleStandIn } from './appleStandIn';

const claimsSchema = z.object({
  nonce: z.string(),
  sub: z.string().optional(),
  email: z.string().optional(),
});

/** Replaces Apple's sign-in sheet for the browser build. */
export const appleRoutes: FastifyPluginCallbackZod<{ apple: AppleStandIn }> = (
  app,
  { apple },
  done,
) => {
  app.post(
    '/dev/apple/credential',
    { schema: { body: claimsSchema } },
    request => apple.createCredential(request.body),
  );
  done();
};
