import { createHash } from 'node:crypto';

import type { PlacesResponse } from '@sonnensoll/core/places';
import { encodePlaces } from '@sonnensoll/core/places';

import type { Database } from '../database/database';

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
  let cache: { importedAtMs?: number; placeList: PlaceList } | undefined;
  return async () => {
    const lastImport = await database
      .selectFrom('attributions')
      .select('importedAt')
      .where('kind', '=', 'postcodes')
      .executeTakeFirst();
    const importedAtMs = lastImport?.importedAt.getTime();
    if (!cache || cache.importedAtMs !== importedAtMs) {
      cache = { importedAtMs, placeList: await loadPlaceList(database) };
    }
    return cache.placeList;
  };
};
