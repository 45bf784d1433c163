import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { registerAccountJobs } from './accounts/accountJobs';
import { accountRoutes } from './accounts/accountRoutes';
import type { AccountDependencies } from './accounts/accountSettings';
import { createJobQueue } from './database/createJobQueue';
import type { DatabaseConnection } from './database/database';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { expectationRoutes } from './expectation/routes';
import { geodataRoutes } from './geodata/routes';
import type { HttpAppOptions } from './http/createHttpApp';
import { createHttpApp } from './http/createHttpApp';
import { healthRoutes } from './http/healthRoutes';
import { registerPushJobs } from './push/pushJobs';
import type { PvgisClient } from './pvgis/pvgisClient';
import type { DwdClient } from './weather/dwd/dwdClient';
import { syncRecentWeather } from './weather/syncRecentWeather';
import { registerWeatherJob } from './weather/weatherJob';

/** The server's settings and everything that it uses outside the process. */
export interface ServerOptions extends HttpAppOptions, AccountDependencies {
  databaseUrl: string;
  logger: Logger;
  getNowMs: () => number;
  dwd: DwdClient;
  pvgis: PvgisClient;
  /** The URL that the sign-in page opens. Defaults to the app's deep link. */
  appSignInUrl?: string;
}

export interface Server extends DatabaseConnection {
  /** Not yet listening. */
  app: FastifyInstance;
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
  await app.register(geodataRoutes, dependencies);
  await app.register(accountRoutes, dependencies);

  const boss = createJobQueue(pool, logger, shutdown.signal);
  const startJobs = async (): Promise<void> => {
    await boss.start();
    await registerAccountJobs(boss, dependencies);
    await registerPushJobs(boss, {
      ...dependencies,
      beforeWakeUp: () => syncRecentWeather(dependencies),
    });
    // Last, because its first run starts at once.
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

  return { app, database, pool, startJobs, close };
};
