import type { AxiosRequestConfig } from 'axios';
import axios from 'axios';
import type { z } from 'zod';

import { errorResponseSchema } from '@sonnensoll/core/api';

import type { Bytes } from '@/types/accountServices';

import { BackendError } from './BackendError';
import type { BackendSession } from './BackendSession';
import { transferBytes } from './transferBytes';

/** The first request for a roof face waits for PVGIS on the server. */
const REQUEST_TIMEOUT_MS = 45_000;

type RequestHeaders = Record<string, string>;

export interface HttpClient {
  requestJson: <Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig & { headers?: RequestHeaders },
  ) => Promise<Body>;
  /** Uploads `body`, or downloads if there is none. */
  requestBinary: <Body>(
    schema: z.ZodType<Body>,
    config: Pick<AxiosRequestConfig, 'url' | 'params'> & { body?: Bytes },
  ) => Promise<Body>;
}

export const getAuthHeaders = (token: string | null): RequestHeaders =>
  token === null ? {} : { Authorization: `Bearer ${token}` };

export const createHttpClient = (
  baseUrl: string,
  session: BackendSession,
): HttpClient => {
  const axiosInstance = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  const sendRequest = async <Body>(
    schema: z.ZodType<Body>,
    send: (
      headers: RequestHeaders,
    ) => Promise<{ status: number; data: unknown }>,
  ): Promise<Body> => {
    const { token } = session;
    const { status, data } = await send(getAuthHeaders(token)).catch(() => {
      throw new BackendError('unreachable');
    });
    // A late 401 for an earlier token must not end the current session.
    if (status === 401 && token !== null && token === session.token) {
      session.onRejected?.();
    }
    if (status >= 400) {
      const errorBody = errorResponseSchema.safeParse(data).data;
      throw new BackendError(errorBody?.code ?? 'invalid_response', status);
    }
    const result = schema.safeParse(data);
    if (!result.success) {
      throw new BackendError('invalid_response', status);
    }
    return result.data;
  };

  return {
    requestJson: (schema, config) => {
      const ownHeaders: RequestHeaders | undefined = config.headers;
      return sendRequest(schema, authHeaders =>
        axiosInstance.request<unknown>({
          ...config,
          headers: { ...authHeaders, ...ownHeaders },
        }),
      );
    },
    requestBinary: (schema, { body, ...config }) =>
      sendRequest(schema, authHeaders =>
        transferBytes(axiosInstance.getUri(config), authHeaders, body),
      ),
  };
};
