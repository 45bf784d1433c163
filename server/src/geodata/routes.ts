import { constants } from 'node:zlib';

import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  errorResponseSchema,
  roundedLocationQuerySchema,
} from '@sonnensoll/core/api';
import type { Coordinates } from '@sonnensoll/core/location';
import {
  ATTRIBUTIONS_PATH,
  attributionsResponseSchema,
  PLACES_PATH,
  placesResponseSchema,
  STREETS_PATH,
  streetsResponseSchema,
} from '@sonnensoll/core/places';
import {
  REGISTER_PATH,
  registerResponseSchema,
} from '@sonnensoll/core/register';
import { AREA_PATH, areaResponseSchema } from '@sonnensoll/core/roofs';

import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';
import { findStreets } from '../places/findStreets';
import { createPlaceListCache } from '../places/placeListCache';
import { findRegisterUnits } from '../register/findRegisterUnits';
import { findArea } from '../roofs/findArea';
import { isPlausiblePosition } from './fields';
import { listAttributions } from './listAttributions';

/** At the default levels, compressing a city's cell takes longer than its query. */
const FAST_COMPRESSION = {
  syncThreshold: 1_000_000,
  zlibOptions: { level: constants.Z_BEST_SPEED },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** The bodies are typed, and validating a thousand rows again would delay each reply. */
const serializeUnchecked = (body: unknown): string => JSON.stringify(body);

export const geodataRoutes: FastifyPluginCallbackZod<{ database: Database }> = (
  app,
  { database },
  done,
) => {
  const addLookupRoute = <Body>(
    path: string,
    responseSchema: z.ZodType<Body>,
    findBody: (database: Database, cell: Coordinates) => Promise<Body>,
  ): void => {
    const response: Record<200 | '4xx', z.ZodType> = {
      200: responseSchema,
      '4xx': errorResponseSchema,
    };
    const schema = { querystring: roundedLocationQuerySchema, response };
    const options = {
      schema,
      compress: FAST_COMPRESSION,
      serializerCompiler: () => serializeUnchecked,
    };
    app.get(path, options, ({ query }) => {
      if (!isPlausiblePosition(query)) {
        throw new HttpError(
          400,
          'outside_germany',
          'lat and lon must lie in Germany',
        );
      }
      return findBody(database, query);
    });
  };
  addLookupRoute(STREETS_PATH, streetsResponseSchema, findStreets);
  addLookupRoute(AREA_PATH, areaResponseSchema, findArea);
  addLookupRoute(REGISTER_PATH, registerResponseSchema, findRegisterUnits);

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

  app.get(
    ATTRIBUTIONS_PATH,
    { schema: { response: { 200: attributionsResponseSchema } } },
    () => listAttributions(database),
  );

  done();
};
