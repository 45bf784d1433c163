import type { ServerResponse } from 'node:http';

import type { LoopbackService } from '../loopbackService';
import { startLoopbackService } from '../loopbackService';

export type StandInHandler = (url: URL, response: ServerResponse) => void;

/** Serves every path through `handleRequest`. The `baseUrl` ends with a slash. */
export const startLoopbackServer = async (
  handleRequest: StandInHandler,
): Promise<LoopbackService> => {
  const service = await startLoopbackService(app => {
    app.get('*', (request, reply) => {
      reply.hijack();
      handleRequest(new URL(request.url, 'http://127.0.0.1'), reply.raw);
    });
  });
  return { ...service, baseUrl: `${service.baseUrl}/` };
};
