import { once } from 'node:events';
import type {
  IncomingHttpHeaders,
  IncomingMessage,
  ServerResponse,
} from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

export interface DeviceRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface DeviceReply {
  status?: number;
  headers?: Record<string, string>;
  /** A string or stream is sent as it is, anything else as JSON. */
  body: unknown;
}

/** Returns null to drop the connection. */
export type DeviceHandler = (request: DeviceRequest) => DeviceReply | null;

export interface DeviceServer {
  address: string;
  close: () => Promise<void>;
}

export const NOT_FOUND: DeviceReply = { status: 404, body: 'Not Found' };

const HOST = '127.0.0.1';

// The browser build calls the devices from another origin.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*, Authorization',
};

const serveRequest = async (
  handleRequest: DeviceHandler,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> => {
  const { method = 'GET', url = '/', headers } = request;
  const { pathname: path, searchParams: query } = new URL(
    url,
    `http://${HOST}`,
  );
  const reply: DeviceReply | null =
    method === 'OPTIONS'
      ? { body: '' }
      : handleRequest({
          method,
          path,
          query,
          headers,
          body: await text(request),
        });
  if (!reply) {
    response.destroy();
    return;
  }
  const { status = 200, body } = reply;
  response.writeHead(status, { ...CORS_HEADERS, ...reply.headers });
  if (body instanceof Readable) {
    await pipeline(body, response);
  } else {
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }
};

/** Listens on loopback. `port` 0 selects a free port. */
export const startDeviceServer = async (
  handleRequest: DeviceHandler,
  port = 0,
): Promise<DeviceServer> => {
  const server = createServer((request, response) => {
    serveRequest(handleRequest, request, response).catch((error: unknown) => {
      if (!response.headersSent) {
        response.writeHead(500, CORS_HEADERS).end(String(error));
      }
    });
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    address: `${HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
