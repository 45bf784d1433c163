import type { Coordinates } from '@sonnensoll/core/location';
import { roundCoordinates } from '@sonnensoll/core/location';
import { geodataRoutes } from '@sonnensoll/server/geodata/routes';
import { createHttpApp } from '@sonnensoll/server/http/createHttpApp';

import type { TestDatabase } from './testDatabase';
import { createTestDatabase, silentLogger } from './testDatabase';

export interface GeodataServer extends Omit<TestDatabase, 'drop'> {
  app: Awaited<ReturnType<typeof createHttpApp>>;
  /** Requests `path`, with `position` rounded as the phone rounds it. */
  getJson: (path: string, position?: Coordinates) => Promise<unknown>;
  close: () => Promise<void>;
}

/** Serves the geodata routes in process, on an empty database. */
export const createGeodataServer = async (): Promise<GeodataServer> => {
  const { drop, ...connection } = await createTestDatabase();
  const app = await createHttpApp({
    logger: silentLogger,
    requestsPerMinute: 100_000,
  });
  await app.register(geodataRoutes, { database: connection.database });
  return {
    ...connection,
    app,
    getJson: async (path, position) => {
      const cell = position && roundCoordinates(position);
      const url = cell ? `${path}?lat=${cell.lat}&lon=${cell.lon}` : path;
      const response = await app.inject(url);
      if (response.statusCode !== 200) {
        throw new Error(`${url}: ${response.statusCode} ${response.body}`);
      }
      return response.json<unknown>();
    },
    close: async () => {
      await app.close();
      await drop();
    },
  };
};
