import type { DriverContext } from '@/api/inverters/driver';
import type { SendRequest } from '@/api/inverters/http';
import { createJsonPost } from '@/api/inverters/http';
import { InverterError } from '@/api/inverters/InverterError';

import { logIn } from './plenticoreLogin';

/** Always logs out, since a phone app can be killed between two reads. */
export const runInSession = async <Result>(
  context: DriverContext,
  read: (sendInSession: SendRequest) => Promise<Result>,
): Promise<Result> => {
  let sessionId = await logIn(context);
  const sendAuthorized: SendRequest = request =>
    context.sendRequest({
      ...request,
      headers: { ...request.headers, Authorization: `Session ${sessionId}` },
    });

  // A restarted device has forgotten its sessions.
  const sendWithRenewal: SendRequest = async request => {
    const reply = await sendAuthorized(request);
    if (reply.status !== 401) {
      return reply;
    }
    sessionId = await logIn(context);
    const secondReply = await sendAuthorized(request);
    if (secondReply.status === 401) {
      throw new InverterError('busy', 'The device rejected a new session');
    }
    return secondReply;
  };

  try {
    return await read(sendWithRenewal);
  } finally {
    // A failed logout must replace neither the result nor the original error.
    await sendAuthorized(createJsonPost('/api/v1/auth/logout', {})).catch(
      () => null,
    );
  }
};
