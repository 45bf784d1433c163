import type { DevBackend } from '@sonnensoll/dev/server/startDevBackend';
import { startDevBackend } from '@sonnensoll/dev/server/startDevBackend';

import { createTestDatabase, silentLogger } from './testDatabase';
import { serveWebBuild } from './webBuild';

export interface TestStack {
  /** Opens the web build, connected to `backend`. */
  appUrl: string;
  backend: DevBackend;
  close: () => Promise<void>;
}

/** Starts the real server on a database of its own, and serves the web build. */
export const startTestStack = async ({
  includeHistory = false,
} = {}): Promise<TestStack> => {
  const { databaseUrl, drop } = await createTestDatabase();
  const webServer = await serveWebBuild();
  const backend = await startDevBackend({
    databaseUrl,
    port: 0,
    includeHistory,
    logger: silentLogger,
  });
  return {
    appUrl: `${webServer.url}/?apiUrl=${backend.url}`,
    backend,
    close: async () => {
      await Promise.all([webServer.close(), backend.close()]);
      await drop();
    },
  };
};
