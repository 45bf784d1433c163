import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyPluginCallback } from 'fastify';

import type { ExpectationQuery } from '@sonnensoll/core/api';
import {
  errorResponseSchema,
  EXPECTATION_PATH,
  expectationQuerySchema,
  expectationResponseSchema,
} from '@sonnensoll/core/api';
import { isInGermany } from '@sonnensoll/core/location';

import { HttpError } from '../http/HttpError';
import type { ClimateDependencies } from '../pvgis/climateLoader';
import { createExpectationCache } from './expectationCache';

export const expectationRoutes: FastifyPluginCallback<ClimateDependencies> = (
  app,
  dependencies,
  done,
) => {
  const getEncodedBody = createExpectationCache(dependencies);

  app.get<{ Querystring: ExpectationQuery }>(
    EXPECTATION_PATH,
    {
      // The cache holds bodies that are already serialized and compressed.
      compress: false,
      schema: {
        summary: 'Measured irradiation and typical yield of one roof face',
        querystring: expectationQuerySchema,
        response: {
          200: expectationResponseSchema,
          default: errorResponseSchema,
        },
      },
    },
    async ({ query, headers }, reply) => {
      if (!isInGermany(query)) {
        throw new HttpError(
          400,
          'outside_germany',
          'The location is outside Germany',
        );
      }
      const body = await getEncodedBody(query);
      reply
        .type('application/json; charset=utf-8')
        .header('vary', 'accept-encoding');
      if (negotiate(headers['accept-encoding'] ?? '', ['gzip']) === null) {
        return body.identity;
      }
      reply.header('content-encoding', 'gzip');
      return body.gzip;
    },
  );
  done();
};
