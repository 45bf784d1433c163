import type { Coordinates } from '../location';
import type { StreetMatch } from './matchStreets';
import { areSameTown, matchStreets } from './matchStreets';
import type { Place } from './placesApi';
import { splitAddress } from './splitAddress';
import type { StreetIndex } from './streetIndex';
import { toStreetKey } from './streetNames';

export interface AddressSuggestion {
  id: string;
  place: Place;
  /** `null` suggests only the town or postcode. */
  street: StreetMatch | null;
}

/** Towns share names, so a complete address is searched in several. */
const MAX_SEARCHED_PLACE_COUNT = 3;
const MAX_STREET_SUGGESTION_COUNT = 4;

export const toPlaceSuggestion = (place: Place): AddressSuggestion => ({
  id: [place.postcode, place.town, place.lat, place.lon].join(),
  place,
  street: null,
});

/** Returns the two lines of a postal address. The street line may be empty. */
export const getAddressLines = ({
  place,
  street,
}: AddressSuggestion): [streetLine: string, townLine: string] => {
  const joinParts = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(' ');
  return [
    joinParts(street?.street, street?.houseNumber),
    joinParts((street ?? place).postcode, street?.town ?? place.town),
  ];
};

const isInPlace = ({ place, street }: AddressSuggestion): boolean =>
  street !== null &&
  (areSameTown(street.town ?? place.town, place.town) ||
    (street.postcode !== null && street.postcode === place.postcode));

const hasTypedName = ({ street }: AddressSuggestion, text: string): boolean =>
  street !== null && toStreetKey(text).includes(toStreetKey(street.street));

const hasTypedPostcode = (
  { place, street }: AddressSuggestion,
  text: string,
): boolean => {
  const { postcode } = street ?? place;
  return postcode !== null && text.includes(postcode);
};

/** `places` are the results of `matchPlaces` for `text`. */
export const suggestStreets = async (
  text: string,
  places: readonly Place[],
  loadStreetIndex: (center: Coordinates) => Promise<StreetIndex>,
): Promise<AddressSuggestion[]> => {
  const placeCount = splitAddress(text).houseNumber
    ? MAX_SEARCHED_PLACE_COUNT
    : 1;
  const suggestions: AddressSuggestion[] = [];
  for (const place of places.slice(0, placeCount)) {
    const index = await loadStreetIndex(place);
    for (const street of matchStreets(index, text, place)) {
      const cellKeys = street.cells.map(({ lat, lon }) => `${lat},${lon}`);
      const id = [
        toStreetKey(street.street),
        street.town,
        cellKeys.sort(),
      ].join();
      if (!suggestions.some(suggestion => suggestion.id === id)) {
        suggestions.push({ id, place, street });
      }
    }
  }
  // A stable sort: the exact name in a second town precedes typos in the first.
  const getRank = (suggestion: AddressSuggestion): number =>
    isInPlace(suggestion) && hasTypedName(suggestion, text) ? 0 : 1;
  return suggestions
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_STREET_SUGGESTION_COUNT);
};

/** Returns the suggestion that `text` identifies without a choice, if any. */
export const findUnambiguousSuggestion = (
  suggestions: readonly AddressSuggestion[],
  text: string,
): AddressSuggestion | undefined => {
  const streets = suggestions.filter(isInPlace);
  if (streets.length > 0) {
    const nameMatches = streets.filter(street => hasTypedName(street, text));
    const fullMatches = nameMatches.filter(street =>
      hasTypedPostcode(street, text),
    );
    return [streets, nameMatches, fullMatches].find(
      candidates => candidates.length === 1,
    )?.[0];
  }
  const [best, ...others] = suggestions.filter(({ street }) => !street);
  return best && (others.length === 0 || hasTypedPostcode(best, text))
    ? best
    : undefined;
};
