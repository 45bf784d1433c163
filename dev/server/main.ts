import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { ensureDatabase, getDatabaseUrl } from './postgres';
import { startDevBackend } from './startDevBackend';

const BACKEND_PORT = 3000;
const FIRST_INVERTER_PORT = 3101;
const APP_PORT = 8081;
const APP_URL = `http://localhost:${APP_PORT}/`;

/** Rejects with EADDRINUSE if another process listens on `port`. */
const assertPortAvailable = async (port: number): Promise<void> => {
  const server = createServer();
  await once(server.listen(port), 'listening');
  await once(server.close(), 'close');
};

/** Runs Expo's dev server until it exits, and returns its exit code. */
const runExpo = async (apiUrl: string): Promise<number> => {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCliPath, 'start', '--web'], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
};

const runDevEnvironment = async (): Promise<number> => {
  const { live } = parseArgs({
    options: { live: { type: 'boolean', default: false } },
  }).values;
  // Expo would offer another port, but sign-in links open APP_URL.
  await assertPortAvailable(APP_PORT);
  // Separate databases, so that synthetic weather never mixes with real weather.
  const databaseName = live ? 'sonnensoll_dev_live' : 'sonnensoll_dev';
  await ensureDatabase(databaseName);
  const backend = await startDevBackend({
    databaseUrl: getDatabaseUrl(databaseName),
    port: BACKEND_PORT,
    firstInverterPort: FIRST_INVERTER_PORT,
    appSignInUrl: APP_URL,
    live,
  });
  console.log(
    `The backend runs at ${backend.url} with ${live ? 'real' : 'synthetic'} weather.`,
  );
  try {
    return await runExpo(backend.url);
  } finally {
    await backend.close();
  }
};

try {
  process.exit(await runDevEnvironment());
} catch (error) {
  const { code, message, port } = error as NodeJS.ErrnoException & {
    port: number;
  };
  console.error(
    code === 'EADDRINUSE'
      ? `Port ${port} is in use: stop the program that listens on it.`
      : message,
  );
  process.exit(1);
}
