import assert from 'node:assert/strict';

import {
  createPlaceIndex,
  createStreetIndex,
  matchPlaces,
  matchStreets,
  PLACES_PATH,
  placesResponseSchema,
  STREETS_PATH,
  streetsResponseSchema,
} from '@sonnensoll/core/places';
import type { Address, Building, SitePlan } from '@sonnensoll/core/roofs';
import {
  AREA_PATH,
  areaResponseSchema,
  createSitePlan,
  findBuildingAt,
  locateAddress,
} from '@sonnensoll/core/roofs';

import type { GeodataServer } from './geodataServer';

/** Runs the phone's steps from a typed address to its building. */
export const findHouse = async (
  { getJson }: GeodataServer,
  text: string,
): Promise<{ address: Address; plan: SitePlan; building: Building | null }> => {
  const places = placesResponseSchema.parse(await getJson(PLACES_PATH));
  const [place] = matchPlaces(createPlaceIndex(places), text);
  assert.ok(place, `no place matches "${text}"`);

  const streets = streetsResponseSchema.parse(
    await getJson(STREETS_PATH, place),
  );
  const [street] = matchStreets(createStreetIndex(streets), text, place);
  assert.ok(street, `no street matches "${text}"`);

  const location = await locateAddress(street, async cell =>
    areaResponseSchema.parse(await getJson(AREA_PATH, cell)),
  );
  assert.ok(location?.isExact, `no house number matches "${text}"`);

  const plan = createSitePlan(location.area, location.address);
  return { address: location.address, plan, building: findBuildingAt(plan) };
};
