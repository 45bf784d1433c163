import { appendToGroup } from '../collections';
import type { Coordinates } from '../location';
import type { PlacesResponse } from './placesApi';
import { decodeTextTable } from './textTable';
import { splitWords } from './words';

export interface IndexedTown extends Coordinates {
  name: string;
  state: string;
  /** The normalized words of `name`, without stop words. */
  words: string[];
  postcodes: string[];
}

interface IndexedPostcode extends Coordinates {
  postcode: string;
  town: IndexedTown;
}

/** Not serializable: store the `PlacesResponse` instead. */
export interface PlaceIndex {
  townsByWord: Map<string, IndexedTown[]>;
  /** The keys of `townsByWord`. */
  words: string[];
  postcodes: IndexedPostcode[];
}

const STOP_WORDS = new Set(
  'am an auf bei dem den der im in ob und vor vorm zu zum zur'.split(' '),
);

export const removeStopWords = (words: string[]): string[] =>
  words.filter(word => word.length > 1 && !STOP_WORDS.has(word));

export const createPlaceIndex = (response: PlacesResponse): PlaceIndex => {
  const towns = decodeTextTable(response.towns).map(
    ([name = '', stateIndex, lat, lon]): IndexedTown => ({
      name,
      state: response.states[Number(stateIndex)] ?? '',
      lat: Number(lat),
      lon: Number(lon),
      words: removeStopWords(splitWords(name)),
      postcodes: [],
    }),
  );

  const townsByWord = new Map<string, IndexedTown[]>();
  for (const town of towns) {
    for (const word of town.words) {
      appendToGroup(townsByWord, word, town);
    }
  }

  const postcodes: IndexedPostcode[] = [];
  for (const row of decodeTextTable(response.postcodes)) {
    const [postcode = '', townIndex, lat, lon] = row;
    const town = towns[Number(townIndex)];
    if (town) {
      town.postcodes.push(postcode);
      postcodes.push({
        postcode,
        town,
        lat: Number(lat ?? town.lat),
        lon: Number(lon ?? town.lon),
      });
    }
  }
  return { townsByWord, words: [...townsByWord.keys()], postcodes };
};
