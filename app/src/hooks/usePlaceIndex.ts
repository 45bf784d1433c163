import { useCallback } from 'react';

import type { PlaceIndex } from '@sonnensoll/core/places';
import { createPlaceIndex } from '@sonnensoll/core/places';

import type { GeodataApi } from '@/api/backend/geodataApi';

import type { AsyncValue } from './useAsyncValue';
import { useAsyncValue } from './useAsyncValue';
import { useRuntime } from './useRuntime';

const loadedIndexes = new WeakMap<GeodataApi, PlaceIndex>();

const loadPlaceIndex = async (api: GeodataApi): Promise<PlaceIndex> => {
  const index =
    loadedIndexes.get(api) ?? createPlaceIndex(await api.getPlaces());
  loadedIndexes.set(api, index);
  return index;
};

/** Downloads the list of all places once per launch, to match on the phone. */
export const usePlaceIndex = (): AsyncValue<PlaceIndex> => {
  const { geodata } = useRuntime().services.backend;
  return useAsyncValue(useCallback(() => loadPlaceIndex(geodata), [geodata]));
};
