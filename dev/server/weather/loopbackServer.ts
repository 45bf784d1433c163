import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export type StandInHandler = (url: URL, response: ServerResponse) => void;

export interface LoopbackServer {
  baseUrl: string;
  close: () => Promise<void>;
}

const HOST = '127.0.0.1';

/** Serves `handleRequest` over HTTP on an ephemeral loopback port. */
export const startLoopbackServer = async (
  handleRequest: StandInHandler,
): Promise<LoopbackServer> => {
  const server = createServer((request, response) =>
    handleRequest(new URL(request.url ?? '/', `http://${HOST}`), response),
  );
  await once(server.listen(0, HOST), 'listening');
  return {
    baseUrl: `http://${HOST}:${(server.address() as AddressInfo).port}/`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
