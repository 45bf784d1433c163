import { Axios, isAxiosError } from 'axios';
import { z } from 'zod';

import { InverterError } from './InverterError';

export interface RequestLimits {
  /** Covers the whole exchange, up to the last byte of the reply. */
  timeoutMs: number;
  maxReplyBytes: number;
}

export interface HttpRequest {
  /** Includes the query. */
  path: string;
  /** A request with a body is a POST, any other a GET. */
  body?: string;
  headers?: Record<string, string>;
  limits?: RequestLimits;
}

export interface HttpReply {
  /** The path without its query, which may hold a session id. */
  endpoint: string;
  status: number;
  text: string;
}

/** Resolves for every HTTP status, and rejects with an InverterError. */
export type SendRequest = (request: HttpRequest) => Promise<HttpReply>;

const LIVE_LIMITS: RequestLimits = {
  timeoutMs: 10_000,
  maxReplyBytes: 1_000_000,
};

export const LOG_LIMITS: RequestLimits = {
  timeoutMs: 360_000,
  maxReplyBytes: 16_000_000,
};

// React Native follows a redirect to HTTPS by itself. It then reports a bare
// network error, with the system's localized message in `responseText`.
const tlsFailureSchema = z.object({
  responseText: z.string().regex(/[cz]ertifi[ck]at|\bSSL|\bTLS/i),
});

const createSizeError = (endpoint: string, maxBytes: number): InverterError =>
  new InverterError(
    'invalidReply',
    `The reply of ${endpoint} exceeds ${maxBytes} bytes`,
  );

const createTimeoutError = (
  endpoint: string,
  timeoutMs: number,
): InverterError =>
  new InverterError(
    'timeout',
    `${endpoint} did not answer within ${timeoutMs} ms`,
  );

const createHttpsError = (endpoint: string): InverterError =>
  new InverterError('httpsRequired', `${endpoint} redirects to HTTPS`);

const toInverterError = (
  error: unknown,
  endpoint: string,
  { timeoutMs, maxReplyBytes }: RequestLimits,
): InverterError => {
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') {
    return createTimeoutError(endpoint, timeoutMs);
  }
  if (isAxiosError(error) && error.message.includes('maxContentLength')) {
    return createSizeError(endpoint, maxReplyBytes);
  }
  if (
    isAxiosError(error) &&
    tlsFailureSchema.safeParse(error.request).success
  ) {
    return createHttpsError(endpoint);
  }
  return new InverterError(
    'unreachable',
    `The connection for ${endpoint} failed`,
  );
};

export const createRequestSender = (origin: string): SendRequest => {
  // Unlike axios.create(), this inherits no global header such as a token.
  const client = new Axios({
    adapter: ['xhr', 'http'],
    responseType: 'text',
    withCredentials: false,
    maxRedirects: 0,
    proxy: false,
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ path, body, headers = {}, limits = LIVE_LIMITS }) => {
    const { timeoutMs, maxReplyBytes } = limits;
    const endpoint = path.replace(/\?.*/, '');
    const controller = new AbortController();
    let abortError: InverterError | undefined;
    const abortRequest = (error: InverterError): void => {
      abortError = error;
      controller.abort();
    };
    // In Node, axios's own `timeout` restarts with every byte received.
    const timer = setTimeout(
      () => abortRequest(createTimeoutError(endpoint, timeoutMs)),
      timeoutMs,
    );

    const response = await client
      .request<string>({
        url: origin + path,
        method: body === undefined ? 'GET' : 'POST',
        data: body,
        headers,
        signal: controller.signal,
        timeout: timeoutMs,
        maxContentLength: maxReplyBytes,
        // The XHR adapter ignores `maxContentLength`.
        onDownloadProgress: ({ loaded }) => {
          if (loaded > maxReplyBytes) {
            abortRequest(createSizeError(endpoint, maxReplyBytes));
          }
        },
      })
      .catch((error: unknown) => {
        throw abortError ?? toInverterError(error, endpoint, limits);
      })
      .finally(() => clearTimeout(timer));

    if (response.data.length > maxReplyBytes) {
      throw createSizeError(endpoint, maxReplyBytes);
    }
    if (/^https:/i.test(String(response.headers.location))) {
      throw createHttpsError(endpoint);
    }
    return { endpoint, status: response.status, text: response.data };
  };
};

export const createJsonPost = (
  path: string,
  payload: unknown,
): HttpRequest => ({
  path,
  body: JSON.stringify(payload),
  headers: { 'Content-Type': 'application/json' },
});
