import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Coordinates } from '@sonnensoll/core/location';
import { roundCoordinates } from '@sonnensoll/core/location';
import type { PlaceIndex, StreetIndex } from '@sonnensoll/core/places';
import { createPlaceIndex, createStreetIndex } from '@sonnensoll/core/places';
import type { RegisterUnit } from '@sonnensoll/core/register';
import { decodeRegisterUnits } from '@sonnensoll/core/register';
import type { AreaResponse } from '@sonnensoll/core/roofs';

import { getOrCreate } from '@/utils/getOrCreate';

import type { GeodataApi } from './geodataApi';

export interface GeodataCache {
  loadPlaceIndex: () => Promise<PlaceIndex>;
  loadStreetIndex: (location: Coordinates) => Promise<StreetIndex>;
  loadArea: (location: Coordinates) => Promise<AreaResponse>;
  loadRegisterUnits: (location: Coordinates) => Promise<RegisterUnit[]>;
}

const MAX_ENTRY_COUNT = 8;

/** Memoizes `load` by the rounded location. A rejection is not cached. */
const memoizeByCell = <Args extends Coordinates[], Value>(
  load: (...args: Args) => Promise<Value>,
): ((...args: Args) => Promise<Value>) => {
  const promises = new Map<string, Promise<Value>>();
  return (...args) => {
    const key = JSON.stringify(args.map(roundCoordinates));
    if (!promises.has(key) && promises.size >= MAX_ENTRY_COUNT) {
      promises.clear();
    }
    return getOrCreate(promises, key, () =>
      load(...args).catch((error: unknown) => {
        promises.delete(key);
        throw error;
      }),
    );
  };
};

/** Keeps decoded responses in memory, so that typing repeats no download. */
export const getGeodataCache = weakMapMemoize(
  (api: GeodataApi): GeodataCache => ({
    loadPlaceIndex: memoizeByCell(() => api.getPlaces().then(createPlaceIndex)),
    loadStreetIndex: memoizeByCell((location: Coordinates) =>
      api.getStreets(location).then(createStreetIndex),
    ),
    loadArea: memoizeByCell(api.getArea),
    loadRegisterUnits: memoizeByCell((location: Coordinates) =>
      api.getRegister(location).then(decodeRegisterUnits),
    ),
  }),
);
