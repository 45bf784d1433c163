import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { PLACES_PATH, placesResponseSchema } from '@sonnensoll/core/places';

import type { Database } from '../database/database';
import { createPlaceListCache } from '../places/placeListCache';

export const geodataRoutes: FastifyPluginCallbackZod<{ database: Database }> = (
  app,
  { database },
  done,
) => {
  const getPlaceList = createPlaceListCache(database);

  app.get(
    PLACES_PATH,
    { schema: { response: { 200: placesResponseSchema, 304: z.undefined() } } },
    async (request, reply) => {
      const { etag, response } = await getPlaceList();
      reply.headers({ etag, 'cache-control': 'public, no-cache' });
      return request.headers['if-none-match']?.includes(etag)
        ? reply.code(304).send()
        : reply.send(response);
    },
  );

  done();
};
