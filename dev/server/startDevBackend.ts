import cors from '@fastify/cors';
import type { Logger } from 'pino';
import { pino } from 'pino';

import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';
import { createServer } from '@sonnensoll/server/createServer';
import type { Database } from '@sonnensoll/server/database/database';
import { createPvgisClient } from '@sonnensoll/server/pvgis/pvgisClient';
import { DWD_LIVE_URL, PVGIS_LIVE_URL } from '@sonnensoll/server/settings';
import { createDwdClient } from '@sonnensoll/server/weather/dwd/dwdClient';
import { syncRecentWeather } from '@sonnensoll/server/weather/syncRecentWeather';
import { syncWeather } from '@sonnensoll/server/weather/syncWeather';

import { importDemoGeodata } from './demoTown/importDemoGeodata';
import { simulatedInverterRoutes } from './inverters/routes';
import type { SimulatedInverters } from './inverters/simulatedInverters';
import { startSimulatedInverters } from './inverters/simulatedInverters';
import { pdfRoutes } from './pdfRoutes';
import type { AccountStandIns } from './startAccountStandIns';
import { startAccountStandIns } from './startAccountStandIns';
import { createDwdStandIn } from './weather/dwdStandIn';
import { startLoopbackServer } from './weather/loopbackServer';
import { handlePvgisRequest } from './weather/pvgisStandIn';
import { listSyntheticDwdFiles } from './weather/syntheticDwdFiles';

interface DevBackendOptions {
  databaseUrl: string;
  /** 0 picks an ephemeral port. */
  port: number;
  /** The first of the simulated inverters' ports. By default they are ephemeral. */
  firstInverterPort?: number;
  /** The URL that a sign-in link opens, such as the browser build's. */
  appSignInUrl?: string;
  /** Uses the real DWD and PVGIS. The weather then loads in the background. */
  live?: boolean;
  /** False saves the CPU time of the years before the last 14 months, and runs no jobs. */
  includeHistory?: boolean;
  getNowMs?: () => number;
  logger?: Logger;
}

export interface DevBackend {
  url: string;
  database: Database;
  accounts: AccountStandIns;
  simulators: SimulatedInverters;
  /** Resolves once the stand-in's years back to 2005 can be served. */
  historyLoaded: Promise<void>;
  close: () => Promise<void>;
}

/** All browser tests share one IP address. */
const REQUESTS_PER_MINUTE = 100_000;
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Starts the real server on stand-ins. Resolves once 14 months can be served. */
export const startDevBackend = async ({
  databaseUrl,
  port,
  firstInverterPort,
  appSignInUrl,
  live = false,
  includeHistory = true,
  getNowMs = Date.now,
  logger = pino({ level: 'warn' }),
}: DevBackendOptions): Promise<DevBackend> => {
  const dwdStandIn = await startLoopbackServer(
    createDwdStandIn(() =>
      listSyntheticDwdFiles(getLocalDate(getNowMs(), GERMAN_TIME_ZONE)),
    ),
  );
  const pvgisStandIn = await startLoopbackServer(handlePvgisRequest);
  const dwd = createDwdClient({
    baseUrl: live ? DWD_LIVE_URL : dwdStandIn.baseUrl,
  });
  const pvgis = createPvgisClient({
    baseUrl: live ? PVGIS_LIVE_URL : pvgisStandIn.baseUrl,
  });

  const accounts = await startAccountStandIns({
    getPublicUrl: () => url,
    getNowMs,
  });
  const simulators = await startSimulatedInverters({
    now: getNowMs,
    firstPort: firstInverterPort,
  });

  const server = await createServer({
    ...accounts.dependencies,
    appSignInUrl,
    databaseUrl,
    requestsPerMinute: REQUESTS_PER_MINUTE,
    logger,
    getNowMs,
    dwd,
    pvgis,
  });
  const { app, database } = server;
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: '*',
    exposedHeaders: '*',
  });

  const syncDependencies = { database, dwd, getNowMs, logger };
  await app.register(simulatedInverterRoutes, { simulators });
  await app.register(pdfRoutes);
  await app.register(accounts.devRoutes, {
    database,
    beforeWakeUp: () => syncRecentWeather(syncDependencies),
  });
  await importDemoGeodata(server);
  if (!live) {
    await syncRecentWeather(syncDependencies);
  }
  const url: string = await app.listen({ host: '127.0.0.1', port });

  const shutdown = new AbortController();
  const loadHistory = async (): Promise<void> => {
    if (!live) {
      await syncWeather(syncDependencies, { signal: shutdown.signal });
    }
    if (!shutdown.signal.aborted) {
      await server.startJobs();
    }
  };
  const historyLoaded = includeHistory ? loadHistory() : Promise.resolve();

  return {
    url,
    database,
    accounts,
    simulators,
    historyLoaded,
    close: async () => {
      shutdown.abort();
      await historyLoaded;
      await server.close();
      await Promise.all(
        [dwdStandIn, pvgisStandIn, accounts, simulators].map(standIn =>
          standIn.close(),
        ),
      );
    },
  };
};
