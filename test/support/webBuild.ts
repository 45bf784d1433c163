import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { runExpoCli } from './expoCli';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../dev/dist', import.meta.url),
);

/** Builds the dev entry point for the browser, in production mode. */
export const exportWebBuild = async ({
  isMinified = true,
} = {}): Promise<void> => {
  await runExpoCli('dev', [
    'export',
    '--platform',
    'web',
    '--output-dir',
    OUTPUT_DIRECTORY,
    // The default leaves one of two cores idle.
    `--max-workers=${availableParallelism()}`,
    ...(isMinified ? [] : ['--no-minify']),
  ]);
};

export const serveWebBuild = async (): Promise<{
  url: string;
  close: () => Promise<void>;
}> => {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    close: () => server.close(),
  };
};
