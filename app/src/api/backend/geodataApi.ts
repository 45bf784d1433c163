import type { z } from 'zod';

import type { Coordinates } from '@sonnensoll/core/location';
import { roundCoordinates } from '@sonnensoll/core/location';
import type {
  AttributionsResponse,
  PlacesResponse,
  StreetsResponse,
} from '@sonnensoll/core/places';
import {
  ATTRIBUTIONS_PATH,
  attributionsResponseSchema,
  PLACES_PATH,
  placesResponseSchema,
  STREETS_PATH,
  streetsResponseSchema,
} from '@sonnensoll/core/places';
import type { RegisterResponse } from '@sonnensoll/core/register';
import {
  REGISTER_PATH,
  registerResponseSchema,
} from '@sonnensoll/core/register';
import type { AreaResponse } from '@sonnensoll/core/roofs';
import { AREA_PATH, areaResponseSchema } from '@sonnensoll/core/roofs';

import type { HttpClient } from './httpClient';

/** Every `location` is rounded before it is sent. */
export interface GeodataApi {
  getPlaces: () => Promise<PlacesResponse>;
  getStreets: (location: Coordinates) => Promise<StreetsResponse>;
  getArea: (location: Coordinates) => Promise<AreaResponse>;
  getRegister: (location: Coordinates) => Promise<RegisterResponse>;
  getAttributions: () => Promise<AttributionsResponse>;
}

export const createGeodataApi = (client: HttpClient): GeodataApi => {
  const requestCell = <Body>(
    schema: z.ZodType<Body>,
    url: string,
    location: Coordinates,
  ): Promise<Body> =>
    client.requestJson(schema, { url, params: roundCoordinates(location) });

  return {
    getPlaces: () =>
      client.requestJson(placesResponseSchema, { url: PLACES_PATH }),
    getStreets: location =>
      requestCell(streetsResponseSchema, STREETS_PATH, location),
    getArea: location => requestCell(areaResponseSchema, AREA_PATH, location),
    getRegister: location =>
      requestCell(registerResponseSchema, REGISTER_PATH, location),
    getAttributions: () =>
      client.requestJson(attributionsResponseSchema, {
        url: ATTRIBUTIONS_PATH,
      }),
  };
};
