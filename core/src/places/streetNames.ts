import { splitWords } from './words';

const EXPANSIONS = new Map([
  ['bgm', 'buergermeister'],
  ['dr', 'doktor'],
  ['prof', 'professor'],
  ['st', 'sankt'],
]);

const expandWord = (word: string, index: number, words: string[]): string =>
  // A final "st" is an incomplete "strasse", not "sankt".
  (index < words.length - 1 ? EXPANSIONS.get(word) : undefined) ??
  word.replace(/str$/, 'strasse').replace(/pl$/, 'platz');

export const joinStreetWords = (normalizedWords: string[]): string =>
  normalizedWords.map(expandWord).join('');

/** Returns one key for all spellings: "Wildstr.", "Wild-Straße", "WILDSTRASSE". */
export const toStreetKey = (street: string): string =>
  joinStreetWords(splitWords(street));

/** Turns "49 A" and "049a" into "49a". */
export const normalizeHouseNumber = (houseNumber: string): string =>
  houseNumber.toLowerCase().replace(/\s/g, '').replace(/^0+/, '');
