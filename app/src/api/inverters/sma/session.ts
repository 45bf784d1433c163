import { z } from 'zod';

import type { HttpRequest, SendRequest } from '@/api/inverters/http';
import { createJsonPost } from '@/api/inverters/http';
import type { InverterErrorReason } from '@/api/inverters/InverterError';
import { hasReason, InverterError } from '@/api/inverters/InverterError';
import { parseReply } from '@/api/inverters/replies';

type ReasonByCode = Partial<Record<number, InverterErrorReason>>;

const LOGIN_REASONS: ReasonByCode = {
  401: 'wrongPassword',
  403: 'locked',
  404: 'httpsRequired',
  503: 'sessionsFull',
};

/** Returns `result`. WebConnect reports errors as `err` with HTTP 200. */
export const callWebConnect = async <Result>(
  sendRequest: SendRequest,
  request: HttpRequest,
  resultSchema: z.ZodType<Result>,
  reasonByCode: ReasonByCode = {},
): Promise<Result> => {
  const reply = await sendRequest(request);
  const body = parseReply(
    reply,
    z.union([
      z.object({ err: z.number() }),
      z.object({ result: resultSchema }),
    ]),
  );
  if ('err' in body) {
    throw new InverterError(
      reasonByCode[body.err] ?? 'busy',
      `${reply.endpoint} answered with error ${body.err}`,
    );
  }
  return body.result;
};

/** Returns a sender that adds the new session's id to each request. */
const logIn = async (
  sendRequest: SendRequest,
  password: string,
): Promise<SendRequest> => {
  const { sid } = await callWebConnect(
    sendRequest,
    createJsonPost('/dyn/login.json', { right: 'usr', pass: password }),
    z.object({ sid: z.string().nullish() }),
    LOGIN_REASONS,
  );
  if (!sid) {
    throw new InverterError(
      'wrongPassword',
      'The login returned no session id',
    );
  }
  const query = `?sid=${encodeURIComponent(sid)}`;
  return request => sendRequest({ ...request, path: request.path + query });
};

/** A failed logout must replace neither the result nor the original error. */
const logOut = (sendInSession: SendRequest): Promise<unknown> =>
  sendInSession(createJsonPost('/dyn/logout.json', {})).catch(() => null);

/**
 * Always logs out, because a device has about four sessions and keeps them for
 * hours. If the device drops the session, `read` runs once more in a new one.
 */
export const runInSession = async <Result>(
  sendRequest: SendRequest,
  password: string,
  read: (sendInSession: SendRequest) => Promise<Result>,
  retryCount = 1,
): Promise<Result> => {
  const sendInSession = await logIn(sendRequest, password);
  try {
    return await read(sendInSession);
  } catch (error) {
    if (retryCount === 0 || !hasReason(error, 'busy')) {
      throw error;
    }
  } finally {
    await logOut(sendInSession);
  }
  return runInSession(sendRequest, password, read, retryCount - 1);
};
