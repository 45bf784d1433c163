import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { createJobQueue } from './database/createJobQueue';
import type { Database } from './database/database';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { expectationRoutes } from './expectation/routes';
import type { HttpAppOptions } from './http/createHttpApp';
import { createHttpApp } from './http/createHttpApp';
import { healthRoutes } from './http/healthRoutes';
import type { PvgisClient } from './pvgis/pvgisClient';
import type { DwdClient } from './weather/dwd/dwdClient';
import { registerWeatherJob } from './weather/weatherJob';

/** The server's settings and everything that it uses outside the process. */
export interface ServerOptions extends HttpAppOptions {
  databaseUrl: string;
  logger: Logger;
  getNowMs: () => number;
  dwd: DwdClient;
  pvgis: PvgisClient;
}

export interface Server {
  /** Not yet listening. */
  app: FastifyInstance;
  database: Database;
  startJobs: () => Promise<void>;
  /** Finishes open requests, interrupts jobs, then closes the database. */
  close: () => Promise<void>;
}

const JOB_STOP_TIMEOUT_MS = 10_000;

/** Migrates the database and assembles every subject's routes and jobs. */
export const createServer = async (options: ServerOptions): Promise<Server> => {
  const { databaseUrl, logger } = options;
  const { database, pool } = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const shutdown = new AbortController();
  const dependencies = {
    ...options,
    database,
    shutdownSignal: shutdown.signal,
  };

  const app = await createHttpApp(options);
  await app.register(healthRoutes, dependencies);
  await app.register(expectationRoutes, dependencies);

  const boss = createJobQueue(pool, logger, shutdown.signal);
  const startJobs = async (): Promise<void> => {
    await boss.start();
    await registerWeatherJob(boss, dependencies);
  };

  const close = async (): Promise<void> => {
    shutdown.abort();
    await Promise.all([
      app.close(),
      boss.stop({ timeout: JOB_STOP_TIMEOUT_MS }),
    ]);
    await database.destroy();
  };

  return { app, database, startJobs, close };
};
