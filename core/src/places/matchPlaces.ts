import { computeDistanceKm } from '../location';
import type { IndexedTown, PlaceIndex } from './placeIndex';
import type { Place } from './placesApi';
import { scoreTowns } from './scoreTowns';
import { splitAddress } from './splitAddress';

const MAX_PLACE_COUNT = 6;
const POSTCODE_LENGTH = 5;
const MAX_DISTRICT_DISTANCE_KM = 30;

/** A town this far below the best one matches one typed word less. */
const MAX_SCORE_GAP = 8;

const listTownPlaces = (townScores: Map<IndexedTown, number>): Place[] => {
  const minScore = Math.max(...townScores.values()) - MAX_SCORE_GAP;
  return [...townScores]
    .filter(([, score]) => score >= minScore)
    .sort((first, second) => second[1] - first[1])
    .map(([{ name, state, lat, lon, postcodes }]) => ({
      postcode: postcodes.length === 1 ? (postcodes[0] ?? null) : null,
      town: name,
      state,
      lat,
      lon,
    }));
};

/** GeoNames lists a district as its own place: "Hamburg Bramfeld". */
const isDistrictOf = (place: Place, parent: Place): boolean =>
  place.town.startsWith(`${parent.town} `) &&
  computeDistanceKm(place, parent) <= MAX_DISTRICT_DISTANCE_KM;

const selectSuggestions = (rankedPlaces: Place[]): Place[] => {
  const suggestions: Place[] = [];
  for (const place of rankedPlaces) {
    if (!suggestions.some(suggestion => isDistrictOf(place, suggestion))) {
      suggestions.push(place);
    }
    if (suggestions.length === MAX_PLACE_COUNT) {
      break;
    }
  }
  return suggestions;
};

/** Finds the postcode or town in a typed address. The best match is first. */
export const matchPlaces = (index: PlaceIndex, text: string): Place[] => {
  const { postcode, otherWords } = splitAddress(text);
  const townScores = scoreTowns(index, otherWords);
  const townPlaces = listTownPlaces(townScores);
  if (postcode === null) {
    return selectSuggestions(townPlaces);
  }

  const getScore = (town: IndexedTown): number => townScores.get(town) ?? 0;
  const entries = index.postcodes
    .filter(entry => entry.postcode.startsWith(postcode))
    .sort(
      ({ town: first }, { town: second }) =>
        getScore(second) - getScore(first) ||
        second.postcodes.length - first.postcodes.length ||
        first.words.length - second.words.length,
    );
  const postcodePlaces = entries.map(({ town, ...entry }) => ({
    ...entry,
    town: town.name,
    state: town.state,
  }));
  if (entries.some(entry => townScores.has(entry.town))) {
    return selectSuggestions(postcodePlaces);
  }
  // Postcode and town disagree, and either may hold the typo.
  return selectSuggestions(
    postcode.length === POSTCODE_LENGTH
      ? [
          ...postcodePlaces.slice(0, 1),
          ...townPlaces.slice(0, 1),
          ...postcodePlaces.slice(1),
          ...townPlaces.slice(1),
        ]
      : [...townPlaces, ...postcodePlaces],
  );
};
