import type { Logger } from 'pino';

import type { Coordinates } from '@sonnensoll/core/location';

import type { Database } from '../database/database';
import { deduplicateCalls } from '../deduplicateCalls';
import { getErrorMessage } from '../getErrorMessage';
import { HttpError } from '../http/HttpError';
import type { PvgisFace } from './parseReplies';
import type { PvgisClient, PvgisSite } from './pvgisClient';
import type { FaceKey } from './tables';

export interface ClimateDependencies {
  database: Database;
  pvgis: PvgisClient;
  logger: Logger;
}

export type ClimateLoader = (key: FaceKey) => Promise<PvgisSite & PvgisFace>;

/** Fetches each location and each face from PVGIS once, and stores it for good. */
export const createClimateLoader = ({
  database,
  pvgis,
  logger,
}: ClimateDependencies): ClimateLoader => {
  const throwUnavailable = (error: unknown): never => {
    if (error instanceof HttpError) {
      throw error;
    }
    logger.warn(`PVGIS call failed: ${getErrorMessage(error)}`);
    throw new HttpError(
      503,
      'upstream_unavailable',
      'PVGIS is unavailable, retry later',
    );
  };

  const loadSite = deduplicateCalls(
    async (coordinates: Coordinates): Promise<PvgisSite> => {
      const stored = await database
        .selectFrom('pvgisSites')
        .select('site')
        .where(builder => builder.and(coordinates))
        .executeTakeFirst();
      if (stored) {
        return stored.site;
      }
      const site = await pvgis.fetchSite(coordinates).catch(throwUnavailable);
      await database
        .insertInto('pvgisSites')
        .values({ ...coordinates, site: JSON.stringify(site) })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return site;
    },
  );

  const loadFace = async (
    key: FaceKey,
    site: PvgisSite,
  ): Promise<PvgisFace> => {
    const stored = await database
      .selectFrom('pvgisFaces')
      .select('face')
      .where(builder => builder.and(key))
      .executeTakeFirst();
    if (stored) {
      return stored.face;
    }
    const face = await pvgis
      .fetchFace(site.landCoordinates, key)
      .catch(throwUnavailable);
    await database
      .insertInto('pvgisFaces')
      .values({ ...key, face: JSON.stringify(face) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return face;
  };

  return deduplicateCalls(async (key: FaceKey) => {
    const site = await loadSite({ lat: key.lat, lon: key.lon });
    return { ...site, ...(await loadFace(key, site)) };
  });
};
