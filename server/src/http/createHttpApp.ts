import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyBaseLogger, FastifyError, FastifyInstance } from 'fastify';
import fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { HttpError } from './HttpError';

export interface HttpAppOptions {
  logger: FastifyBaseLogger;
  requestsPerMinute?: number;
}

const DEFAULT_REQUESTS_PER_MINUTE = 600;

/** Creates Fastify with everything that the subjects' routes share. */
export const createHttpApp = async ({
  logger,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
}: HttpAppOptions): Promise<FastifyInstance> => {
  // Fastify's request log holds the query string, and so the location.
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (error instanceof HttpError) {
      return reply
        .code(statusCode)
        .send({ code: error.code, message: error.message });
    }
    if (statusCode < 500) {
      return reply
        .code(statusCode)
        .send({ code: 'invalid_request', message: error.message });
    }
    request.log.error({ route: request.routeOptions.url }, error.message);
    return reply
      .code(500)
      .send({ code: 'internal_error', message: 'Internal server error' });
  });
  await app.register(rateLimit, { max: requestsPerMinute });
  await app.register(compress);
  await app.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
  return app;
};
