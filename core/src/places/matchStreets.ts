import { groupConnected } from '../collections';
import type { Coordinates } from '../location';
import { computeDistanceKm } from '../location';
import type { Place } from './placesApi';
import type { AddressParts } from './splitAddress';
import { splitAddress } from './splitAddress';
import type { StreetIndex, StreetSegment } from './streetIndex';
import { computeNumberGap } from './streetIndex';
import { joinStreetWords, normalizeHouseNumber } from './streetNames';
import { countEdits, isMisspellingOf, splitWords } from './words';

export interface StreetMatch {
  street: string;
  town: string | null;
  postcode: string | null;
  /** As typed, normalized. Only the cell's addresses show whether it exists. */
  houseNumber: string | null;
  /** The rounded cells that may hold the house, most likely first. Not empty. */
  cells: Coordinates[];
}

const MAX_MATCH_COUNT = 6;
const MAX_RANKED_KEY_COUNT = 40;
const MIN_PREFIX_LENGTH = 2;
const MIN_SUBSTRING_LENGTH = 4;

/** Segments of one name that lie further apart are different streets. */
const MAX_SEGMENT_GAP_KM = 2.5;

/** The terms of a match's rank. The lowest sum comes first. */
const COSTS = {
  prefix: 1.5,
  typo: 1.4,
  perEdit: 0.6,
  substring: 2.5,
  otherTown: 1,
  otherPostcode: 0.4,
  unknownHouseNumber: 0.5,
  perKm: 0.01,
};

/** Removes one typed word, preferably the last, for each word of `town`. */
const removeTownWords = (typedWords: string[], town: string): string[] => {
  const words = [...typedWords];
  for (const townWord of splitWords(town)) {
    const wordIndex = words.includes(townWord)
      ? words.lastIndexOf(townWord)
      : words.map(word => isMisspellingOf(word, townWord)).lastIndexOf(true);
    if (wordIndex >= 0) {
      words.splice(wordIndex, 1);
    }
  }
  return words;
};

const computeNameCost = (typedKey: string, key: string): number => {
  if (key.startsWith(typedKey)) {
    return key === typedKey ? 0 : COSTS.prefix;
  }
  if (isMisspellingOf(typedKey, key)) {
    return COSTS.typo + COSTS.perEdit * countEdits(typedKey, key);
  }
  return typedKey.length >= MIN_SUBSTRING_LENGTH && key.includes(typedKey)
    ? COSTS.substring
    : Infinity;
};

/** Returns the best street keys, each with its name cost. */
const findKeys = (
  index: StreetIndex,
  { streetWords, allWords }: AddressParts,
  town: string,
): [string, number][] => {
  const typedKeys = [streetWords, removeTownWords(allWords, town)]
    .map(joinStreetWords)
    .filter(typedKey => typedKey.length >= MIN_PREFIX_LENGTH);
  // "Ulm Alte Poststr. 1" must not prefer "Poststraße".
  const [exactKey] = typedKeys
    .filter(typedKey => index.segmentsByKey.has(typedKey))
    .sort((first, second) => second.length - first.length);

  // A misspelled "str" was not expanded: "neutr" must meet "neustrasse".
  const expandedKeys = typedKeys.map(typedKey =>
    typedKey.replace(/[str]{2}$/, '$&asse'),
  );
  const searchKeys = exactKey ? [exactKey] : [...typedKeys, ...expandedKeys];

  const costsByKey = new Map<string, number>();
  for (const typedKey of new Set(searchKeys)) {
    for (const key of index.keys) {
      const cost = computeNameCost(typedKey, key);
      if (cost < Infinity) {
        costsByKey.set(key, Math.min(cost, costsByKey.get(key) ?? cost));
      }
    }
  }
  return [...costsByKey]
    .sort((first, second) => first[1] - second[1])
    .slice(0, MAX_RANKED_KEY_COUNT);
};

const areSameStreet = (first: StreetSegment, second: StreetSegment): boolean =>
  (first.town === second.town || !first.town || !second.town) &&
  computeDistanceKm(first, second) <= MAX_SEGMENT_GAP_KM;

/** Tolerates additions, as in "Halle (Saale)" or "Berlin Kreuzberg". */
export const areSameTown = (first: string, second: string): boolean =>
  first === second ||
  first.startsWith(`${second} `) ||
  second.startsWith(`${first} `);

const rateStreet = (
  segments: [StreetSegment, ...StreetSegment[]],
  houseNumber: string | null,
  place: Place,
): { match: StreetMatch; cost: number } => {
  const getNumberGap = (segment: StreetSegment): number =>
    houseNumber ? computeNumberGap(segment, parseInt(houseNumber, 10)) : 0;
  const [best] = segments.sort(
    (first, second) =>
      getNumberGap(first) - getNumberGap(second) ||
      computeDistanceKm(first, place) - computeDistanceKm(second, place),
  );
  const likelySegments = segments.filter(
    segment => getNumberGap(segment) === getNumberGap(best),
  );
  const cellsByName = new Map(
    likelySegments.map(({ lat, lon }) => [`${lat},${lon}`, { lat, lon }]),
  );
  const town = segments.find(segment => segment.town)?.town ?? null;
  const { street, postcode } = best;
  const isOtherPostcode =
    postcode !== null && place.postcode !== null && postcode !== place.postcode;
  return {
    match: {
      street,
      town,
      postcode,
      houseNumber,
      cells: [...cellsByName.values()],
    },
    cost:
      (town && !areSameTown(town, place.town) ? COSTS.otherTown : 0) +
      (isOtherPostcode ? COSTS.otherPostcode : 0) +
      (getNumberGap(best) > 0 ? COSTS.unknownHouseNumber : 0) +
      COSTS.perKm * computeDistanceKm(best, place),
  };
};

/**
 * Finds the street in a typed address, given the `place` that `matchPlaces`
 * found in it. The best match is first.
 */
export const matchStreets = (
  index: StreetIndex,
  text: string,
  place: Place,
): StreetMatch[] => {
  const parts = splitAddress(text);
  const houseNumber = normalizeHouseNumber(parts.houseNumber ?? '') || null;
  return findKeys(index, parts, place.town)
    .flatMap(([key, nameCost]) =>
      groupConnected(index.segmentsByKey.get(key) ?? [], areSameStreet)
        .map(segments => rateStreet(segments, houseNumber, place))
        .map(({ match, cost }) => ({ match, cost: cost + nameCost })),
    )
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ match }) => match);
};
