import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import axios from 'axios';
import type { z } from 'zod';

import { errorResponseSchema } from '@sonnensoll/core/api';

import { BackendError } from './BackendError';

/** The first request for a roof face waits for PVGIS on the server. */
const REQUEST_TIMEOUT_MS = 45_000;

export interface HttpClient {
  requestJson: <Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ) => Promise<Body>;
}

export const createHttpClient = (baseUrl: string): HttpClient => {
  const axiosInstance = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  const sendRequest = async (
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> => {
    const response = await axiosInstance.request<unknown>(config).catch(() => {
      throw new BackendError('unreachable');
    });
    if (response.status >= 400) {
      const errorBody = errorResponseSchema.safeParse(response.data).data;
      throw new BackendError(
        errorBody?.code ?? 'invalid_response',
        response.status,
      );
    }
    return response;
  };

  return {
    requestJson: async (schema, config) => {
      const response = await sendRequest(config);
      const result = schema.safeParse(response.data);
      if (!result.success) {
        throw new BackendError('invalid_response', response.status);
      }
      return result.data;
    },
  };
};
