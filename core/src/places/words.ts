import { distance } from 'fastest-levenshtein';

const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
};

const NON_ASCII_PATTERN = /[^ -~]/;

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 12;

/** Lower-cases `text`, transliterates umlauts and removes other diacritics. */
export const normalizeText = (text: string): string =>
  NON_ASCII_PATTERN.test(text)
    ? text
        .toLowerCase()
        .normalize('NFC')
        .replace(/[äöüß]/g, letter => TRANSLITERATIONS[letter] ?? letter)
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
    : text.toLowerCase();

export const splitWords = (text: string): string[] =>
  normalizeText(text).match(/[a-z]+|\d+/g) ?? [];

const sortLetters = (word: string): string => word.split('').sort().join('');

/** The Levenshtein distance, except that one transposition counts as 1. */
export const countEdits = (typed: string, word: string): number => {
  const editCount = distance(typed, word);
  return editCount === 2 && sortLetters(typed) === sortLetters(word)
    ? 1
    : editCount;
};

/**
 * Whether `typed` is `word` with one edit, or with two edits in a long word.
 * Both parameters are normalized.
 */
export const isMisspellingOf = (typed: string, word: string): boolean => {
  const maxEditCount = typed.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  // These checks spare most words of a large index the edit distance.
  if (
    typed.length < MIN_LENGTH_FOR_ONE_TYPO ||
    Math.abs(typed.length - word.length) > maxEditCount ||
    !(word.startsWith(typed.charAt(0)) || word.endsWith(typed.slice(2)))
  ) {
    return false;
  }
  return countEdits(typed, word) <= maxEditCount;
};
