import type { PlacesResponse } from '@sonnensoll/core/places';
import { PLACES_PATH, placesResponseSchema } from '@sonnensoll/core/places';

import type { HttpClient } from './httpClient';

export interface GeodataApi {
  getPlaces: () => Promise<PlacesResponse>;
}

export const createGeodataApi = (client: HttpClient): GeodataApi => ({
  getPlaces: () =>
    client.requestJson(placesResponseSchema, { url: PLACES_PATH }),
});
