import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorResponse } from '@sonnensoll/core/api';

import { isConnectionError } from '../database/isConnectionError';
import { getErrorMessage } from '../getErrorMessage';
import { HttpError } from './HttpError';

const toHttpError = (
  error: FastifyError | HttpError,
  request: FastifyRequest,
): HttpError => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = error.statusCode === 429 ? 'rate_limited' : 'invalid_request';
    return new HttpError(error.statusCode, code, error.message);
  }
  // Not the error object or the URL: both can hold a location.
  request.log.error(
    { route: request.routeOptions.url, stack: error.stack },
    getErrorMessage(error),
  );
  return isConnectionError(error)
    ? new HttpError(
        503,
        'service_unavailable',
        'The service is unavailable, retry later',
      )
    : new HttpError(500, 'internal_error', 'Internal server error');
};

/** Answers any error in the shape of `errorResponseSchema`. */
export const sendError = (
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const { statusCode, code, message } = toHttpError(error, request);
  reply.code(statusCode).send({ code, message } satisfies ErrorResponse);
};
