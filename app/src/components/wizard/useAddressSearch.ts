import { useEffect, useMemo, useState } from 'react';

import type {
  AddressSuggestion,
  Place,
  PlaceIndex,
} from '@sonnensoll/core/places';
import {
  matchPlaces,
  suggestStreets,
  toPlaceSuggestion,
} from '@sonnensoll/core/places';

import { useGeodataCache } from '@/hooks/useGeodataCache';

interface AddressSearch {
  /** Streets, then places. While searching, the streets are those of the previous text. */
  suggestions: AddressSuggestion[];
  isSearching: boolean;
  hasFailed: boolean;
  retry: () => void;
}

interface StreetResult {
  places: Place[];
  /** `null` if the streets could not be loaded. */
  streets: AddressSuggestion[] | null;
}

/** Avoids downloading the streets of every town that a partial word matches. */
const DEBOUNCE_DELAY_MS = 250;

export const useAddressSearch = (
  placeIndex: PlaceIndex,
  text: string,
): AddressSearch => {
  const { loadStreetIndex } = useGeodataCache();
  const [result, setResult] = useState<StreetResult>();
  const places = useMemo(
    () => matchPlaces(placeIndex, text),
    [placeIndex, text],
  );
  const isSearching = result?.places !== places;

  useEffect(() => {
    if (!isSearching) {
      return undefined;
    }
    let isCurrent = true;
    const searchStreets = async (): Promise<void> => {
      const streets = await suggestStreets(text, places, loadStreetIndex).catch(
        () => null,
      );
      if (isCurrent) {
        setResult({ places, streets });
      }
    };
    const timer = setTimeout(() => void searchStreets(), DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isSearching, text, places, loadStreetIndex]);

  const suggestions = useMemo(
    () => [...(result?.streets ?? []), ...places.map(toPlaceSuggestion)],
    [result, places],
  );
  return {
    suggestions,
    isSearching,
    hasFailed: result?.streets === null,
    retry: () => setResult(undefined),
  };
};
