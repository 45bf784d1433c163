import type { AddressSuggestion } from '@sonnensoll/core/places';
import { getAddressLines } from '@sonnensoll/core/places';
import { locateAddress } from '@sonnensoll/core/roofs';

import type { GeodataCache } from '@/api/backend/geodataCache';

import type { FormLocation } from './setupFields';

interface ResolvedSuggestion {
  location: FormLocation;
  /** The house could not be loaded, so `location` is only that of the street. */
  hasFailed: boolean;
}

export const resolveSuggestion = async (
  suggestion: AddressSuggestion,
  loadArea: GeodataCache['loadArea'],
): Promise<ResolvedSuggestion> => {
  const { id, place, street } = suggestion;
  const { lat, lon } = street?.cells[0] ?? place;
  const areaLocation: FormLocation = {
    lat,
    lon,
    origin: 'address',
    precision: 'area',
    suggestionId: id,
    officialAddress: street
      ? getAddressLines(suggestion).join(', ')
      : undefined,
  };
  try {
    const house = street && (await locateAddress(street, loadArea));
    const location: FormLocation = house
      ? {
          ...areaLocation,
          lat: house.address.lat,
          lon: house.address.lon,
          precision: house.isExact ? 'house' : 'nearby',
        }
      : areaLocation;
    return { location, hasFailed: false };
  } catch {
    return { location: areaLocation, hasFailed: true };
  }
};
