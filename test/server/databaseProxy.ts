import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

interface DatabaseProxy {
  databaseUrl: string;
  /** False drops every open connection and each new one. */
  setAvailable: (isAvailable: boolean) => void;
  close: () => void;
}

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards to the test database, so that a test can simulate its restart. */
export const startDatabaseProxy = async (
  databaseUrl: string,
): Promise<DatabaseProxy> => {
  const target = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let acceptsConnections = true;

  const server = createServer(client => {
    if (!acceptsConnections) {
      client.destroy();
      return;
    }
    clients.add(client);
    const postgres = connect(
      Number(target.port || DEFAULT_POSTGRES_PORT),
      target.hostname,
    );
    pipeline(client, postgres, client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    setAvailable: isAvailable => {
      acceptsConnections = isAvailable;
      if (!isAvailable) {
        clients.forEach(client => client.destroy());
      }
    },
    close: () => {
      server.close();
    },
  };
};
