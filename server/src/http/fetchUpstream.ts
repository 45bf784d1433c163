import axios from 'axios';
import pRetry from 'p-retry';

export interface UpstreamOptions {
  /** Ends with a slash. */
  baseUrl: string;
  /** Limit for one attempt, including its response body. */
  timeoutMs?: number;
  /** Delay before the first retry. It doubles with each further one. */
  retryDelayMs?: number;
}

interface UpstreamRequest {
  url: URL;
  timeoutMs: number;
  maxBytes: number;
  signal?: AbortSignal;
}

const USER_AGENT = 'Sonnensoll-Server';
const RETRY_COUNT = 2;
const DEFAULT_RETRY_DELAY_MS = 1000;

export class UpstreamStatusError extends Error {
  constructor(
    readonly status: number,
    readonly body: string,
  ) {
    super(`HTTP status ${status}`);
  }
}

/** Sends one GET request. Errors omit the URL, which can hold a location. */
export const fetchUpstream = async ({
  url,
  timeoutMs,
  maxBytes,
  signal,
}: UpstreamRequest): Promise<Buffer> => {
  // Unlike axios's own timeout, this also ends a body that arrives slowly.
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const response = await axios
    .get<Buffer>(url.href, {
      headers: { 'User-Agent': USER_AGENT },
      responseType: 'arraybuffer',
      maxContentLength: maxBytes,
      validateStatus: null,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    })
    .catch((error: unknown) => {
      throw timeoutSignal.aborted
        ? new Error(`timeout after ${timeoutMs} ms`)
        : error;
    });
  if (response.status !== 200) {
    throw new UpstreamStatusError(response.status, response.data.toString());
  }
  return response.data;
};

const isRetryable = (error: Error): boolean =>
  !(error instanceof UpstreamStatusError) ||
  error.status === 429 ||
  error.status >= 500;

/** Retries network errors, overload and invalid bodies with back-off. */
export const retryUpstream = <Result>(
  attempt: () => Promise<Result>,
  retryDelayMs = DEFAULT_RETRY_DELAY_MS,
  signal?: AbortSignal,
): Promise<Result> =>
  pRetry(attempt, {
    retries: RETRY_COUNT,
    minTimeout: retryDelayMs,
    randomize: true,
    shouldRetry: isRetryable,
    signal,
  });
