import { createHash } from 'node:crypto';

import type { PlacesResponse } from '@sonnensoll/core/places';
import { encodePlaces } from '@sonnensoll/core/places';

import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';

interface PlaceList {
  etag: string;
  response: PlacesResponse;
}

const loadPlaceList = async (database: Database): Promise<PlaceList> => {
  const response = encodePlaces(
    await database
      .selectFrom('places')
      .selectAll()
      .orderBy('postcode')
      .orderBy('town')
      .execute(),
  );
  const hash = createHash('sha256').update(JSON.stringify(response));
  return { etag: `W/"${hash.digest('base64url')}"`, response };
};

/** Returns a getter that encodes the list again only after an import. */
export const createPlaceListCache = (
  database: Database,
): (() => Promise<PlaceList>) => {
  let cache: { importedAtMs: number; placeList: PlaceList } | undefined;
  return async () => {
    const lastImport = await database
      .selectFrom('attributions')
      .select('importedAt')
      .where('kind', '=', 'postcodes')
      .executeTakeFirst();
    // With an empty list, the app would report every address as unknown.
    if (!lastImport) {
      throw new HttpError(
        503,
        'places_not_imported',
        'No postcodes are imported',
      );
    }
    const importedAtMs = lastImport.importedAt.getTime();
    if (cache?.importedAtMs !== importedAtMs) {
      cache = { importedAtMs, placeList: await loadPlaceList(database) };
    }
    return cache.placeList;
  };
};
