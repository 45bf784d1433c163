import type { LightMyRequestResponse } from 'fastify';

import type { ExpectationDay, ExpectationQuery } from '@sonnensoll/core/api';
import {
  EXPECTATION_PATH,
  expectationResponseSchema,
} from '@sonnensoll/core/api';
import { startAccountStandIns } from '@sonnensoll/dev/server/startAccountStandIns';
import { createDwdStandIn } from '@sonnensoll/dev/server/weather/dwdStandIn';
import type { StandInHandler } from '@sonnensoll/dev/server/weather/loopbackServer';
import { startLoopbackServer } from '@sonnensoll/dev/server/weather/loopbackServer';
import { handlePvgisRequest } from '@sonnensoll/dev/server/weather/pvgisStandIn';
import type { Server, ServerOptions } from '@sonnensoll/server/createServer';
import { createServer } from '@sonnensoll/server/createServer';
import { createPvgisClient } from '@sonnensoll/server/pvgis/pvgisClient';
import { createDwdClient } from '@sonnensoll/server/weather/dwd/dwdClient';

import { silentLogger } from './testDatabase';

interface FakeUpstream {
  baseUrl: string;
  /** Replace it to change how the service behaves. */
  handleRequest: StandInHandler;
  requestUrls: URL[];
  close: () => Promise<void>;
}

export interface TestServer extends Server {
  dwd: FakeUpstream;
  pvgis: FakeUpstream;
  /** `overrides` replace parameters of DEFAULT_QUERY, and may be invalid. */
  requestExpectation: (
    overrides?: Record<string, string | number>,
  ) => Promise<LightMyRequestResponse>;
  getDays: (overrides?: Partial<ExpectationQuery>) => Promise<ExpectationDay[]>;
}

/** A south face in Würzburg. */
export const DEFAULT_QUERY = {
  lat: 49.79,
  lon: 9.93,
  tiltDeg: 30,
  azimuthDeg: 180,
  from: '2025-06-01',
  to: '2025-06-30',
};

export const getExpectationPath = (
  overrides: Record<string, string | number> = {},
): string => {
  const entries = Object.entries({ ...DEFAULT_QUERY, ...overrides });
  const parameters = new URLSearchParams(
    entries.map(([name, value]) => [name, String(value)]),
  );
  return `${EXPECTATION_PATH}?${parameters.toString()}`;
};

export const startFakeUpstream = async (
  handleRequest: StandInHandler,
): Promise<FakeUpstream> => {
  const server = await startLoopbackServer((url, response) => {
    upstream.requestUrls.push(url);
    upstream.handleRequest(url, response);
  });
  const upstream: FakeUpstream = { ...server, handleRequest, requestUrls: [] };
  return upstream;
};

/** Creates the real server, with an empty DWD and the synthetic PVGIS. */
export const createTestServer = async (
  databaseUrl: string,
  options: Partial<ServerOptions> = {},
): Promise<TestServer> => {
  const dwd = await startFakeUpstream(createDwdStandIn(() => []));
  const pvgis = await startFakeUpstream(handlePvgisRequest);
  const accounts = await startAccountStandIns({
    getPublicUrl: () => 'http://127.0.0.1',
  });
  const server = await createServer({
    ...accounts.dependencies,
    databaseUrl,
    logger: silentLogger,
    requestsPerMinute: Number.MAX_SAFE_INTEGER,
    getNowMs: Date.now,
    dwd: createDwdClient({ baseUrl: dwd.baseUrl, retryDelayMs: 1 }),
    pvgis: createPvgisClient({ baseUrl: pvgis.baseUrl, retryDelayMs: 1 }),
    ...options,
  });
  const requestExpectation: TestServer['requestExpectation'] =
    async overrides => server.app.inject(getExpectationPath(overrides));

  return {
    ...server,
    dwd,
    pvgis,
    requestExpectation,
    getDays: async overrides => {
      const response = await requestExpectation(overrides);
      return expectationResponseSchema.parse(response.json()).days;
    },
    close: async () => {
      await server.close();
      await Promise.all([dwd.close(), pvgis.close(), accounts.close()]);
    },
  };
};
