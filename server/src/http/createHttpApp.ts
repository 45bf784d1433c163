import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { HttpError } from './HttpError';
import { sendError } from './sendError';

export interface HttpAppOptions {
  logger: FastifyBaseLogger;
  /** Per client IP address. */
  requestsPerMinute?: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
}

const DEFAULT_REQUESTS_PER_MINUTE = 600;
const IDLE_CHECK_INTERVAL_MS = 100;
const REQUEST_TIMEOUT_MS = 120_000;

/** Creates Fastify with everything that the subjects' routes share. */
export const createHttpApp = async ({
  logger,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
  trustedProxies,
}: HttpAppOptions): Promise<FastifyInstance> => {
  const app = fastify({
    loggerInstance: logger,
    // Fastify's request log holds the query string, and so the location.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Requests on open connections are still answered during shutdown.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  await app.register(rateLimit, { max: requestsPerMinute });
  await app.register(compress, { globalDecompression: false });
  await app.register(swagger, {
    openapi: { info: { title: 'Sonnensoll API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new HttpError(404, 'not_found', 'No such endpoint');
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  // Node closes only the connections that are idle when shutdown begins. One
  // that finishes its request later would stay open until its keep-alive ends.
  app.addHook('preClose', done => {
    if (app.server.listening) {
      const timer = setInterval(
        () => app.server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      app.server.once('close', () => clearInterval(timer));
    }
    done();
  });
  return app;
};
