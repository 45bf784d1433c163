import { sumBy } from '../math';
import type { IndexedTown, PlaceIndex } from './placeIndex';
import { removeStopWords } from './placeIndex';
import { isMisspellingOf } from './words';

/** Maps the index words that one typed word may stand for to their scores. */
type WordScores = Map<string, number>;

const EXACT_SCORE = 10;
const PREFIX_SCORE = 6;
const TYPO_SCORE = 5;

/** Ranks "Frankfurt" as "Frankfurt am Main" above "Neu Frankfurt". */
const MISSING_FIRST_WORD_PENALTY = 2;
const MISSING_LATER_WORD_PENALTY = 0.5;

/** The postcode count stands in for the population. */
const SIZE_WEIGHT = 0.7;

const MAX_TYPED_WORD_COUNT = 8;

const COUNTRY_WORDS = new Set(['deutschland', 'germany']);

const scoreWords = (index: PlaceIndex, typedWord: string): WordScores => {
  const isKnownWord = index.townsByWord.has(typedWord);
  const scores: WordScores = new Map();
  for (const word of index.words) {
    if (word.startsWith(typedWord)) {
      scores.set(word, word === typedWord ? EXACT_SCORE : PREFIX_SCORE);
    } else if (!isKnownWord && isMisspellingOf(typedWord, word)) {
      scores.set(word, TYPO_SCORE);
    }
  }
  return scores;
};

/** Each typed word counts for at most one word of the town's name. */
const scoreName = (town: IndexedTown, typedWords: WordScores[]): number => {
  let unusedWords = typedWords;
  return sumBy(town.words, word => {
    const match = unusedWords.find(scores => scores.has(word));
    unusedWords = unusedWords.filter(scores => scores !== match);
    const penalty =
      word === town.words[0]
        ? MISSING_FIRST_WORD_PENALTY
        : MISSING_LATER_WORD_PENALTY;
    return match?.get(word) ?? -penalty;
  });
};

/** Scores every town whose name contains one of `typedWords`. Higher is better. */
export const scoreTowns = (
  index: PlaceIndex,
  typedWords: string[],
): Map<IndexedTown, number> => {
  const wordScores = removeStopWords(typedWords)
    .filter(word => !COUNTRY_WORDS.has(word))
    .slice(0, MAX_TYPED_WORD_COUNT)
    .map((word, wordIndex, words) =>
      word === 'st' && wordIndex < words.length - 1 ? 'sankt' : word,
    )
    .map(word => scoreWords(index, word));
  const towns = new Set(
    wordScores
      .flatMap(scores => [...scores.keys()])
      .flatMap(word => index.townsByWord.get(word) ?? []),
  );
  return new Map(
    [...towns].map(town => [
      town,
      scoreName(town, wordScores) +
        SIZE_WEIGHT * Math.log(town.postcodes.length),
    ]),
  );
};
