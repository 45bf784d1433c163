import { normalizeText, splitWords } from './words';

/** A typed address. All words are normalized. */
export interface AddressParts {
  /** Five digits, or fewer while it is being typed. */
  postcode: string | null;
  /** With its suffix, such as "49a". */
  houseNumber: string | null;
  /** Words that their position or ending marks as part of the street. */
  streetWords: string[];
  /** The remaining words, which contain the town if one was typed. */
  otherWords: string[];
  /** `streetWords` and `otherWords` in typed order. */
  allWords: string[];
}

const MAX_ADDRESS_LENGTH = 200;
const SEPARATOR = ',';

const TOKEN_PATTERN = new RegExp(
  [
    /\d{5,}/,
    // A house number: "49", "49 a", "49-51" or "12/1".
    /\d+(?: ?[a-z](?![a-z.-]))?(?: ?[-/] ?\d{1,3}(?!\d))?/,
    /[a-z]+(?:\.?-[a-z]+)*/,
    /,/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const STREET_TYPE_PATTERN =
  /^(str|strasse|weg|platz|pl|allee|gasse|ring|damm|ufer|chaussee|landstr|landstrasse)$/;
/** Excludes endings that town names share, such as "ring" in "Germering". */
const STREET_ENDING_PATTERN = /(str|strasse|allee|gasse|-weg|-platz|-ring)$/;
/** As in "Neustadt an der Weinstraße". */
const REGION_PATTERN = /^(wein|berg)str(asse)?$/;

const isNumber = (token = ''): boolean => /^\d/.test(token);
const isWord = (token = ''): boolean => /^[a-z]/.test(token);

const findPostcodeIndex = (tokens: string[]): number => {
  const completeIndex = tokens.findIndex(token => /^\d{5}$/.test(token));
  if (completeIndex >= 0) {
    return completeIndex;
  }
  const lastIndex = tokens.length - 1;
  const lastToken = tokens[lastIndex] ?? '';
  const previousToken = tokens[lastIndex - 1] ?? SEPARATOR;
  const isIncompletePostcode =
    (previousToken === SEPARATOR && /^\d{2,4}$/.test(lastToken)) ||
    (isNumber(previousToken) && /^\d{3,4}$/.test(lastToken));
  return isIncompletePostcode ? lastIndex : -1;
};

/** Returns the street's token range, with an exclusive end. */
const findStreetRange = (
  tokens: string[],
  houseNumberIndex: number,
): [number, number] => {
  const endsAtHouseNumber =
    houseNumberIndex > 0 && tokens[houseNumberIndex - 1] !== SEPARATOR;
  const end = endsAtHouseNumber
    ? houseNumberIndex
    : tokens.findIndex(
        token =>
          STREET_TYPE_PATTERN.test(token) ||
          (STREET_ENDING_PATTERN.test(token) && !REGION_PATTERN.test(token)),
      ) + 1;
  if (end === 0) {
    return [0, 0];
  }
  const segmentStart = tokens.lastIndexOf(SEPARATOR, end - 1) + 1;
  if ([...tokens.slice(0, segmentStart), ...tokens.slice(end)].some(isWord)) {
    return [segmentStart, end];
  }
  // The town may precede the street without a comma: "Essen Berliner Str. 3".
  const tokenCount = STREET_TYPE_PATTERN.test(tokens[end - 1] ?? '') ? 2 : 1;
  return [Math.max(segmentStart, end - tokenCount), end];
};

/** Splits an address whose parts were typed in any order. */
export const splitAddress = (text: string): AddressParts => {
  const tokens: string[] =
    normalizeText(text.slice(0, MAX_ADDRESS_LENGTH))
      .replace(/[;\n]/g, SEPARATOR)
      .match(TOKEN_PATTERN) ?? [];
  const extractToken = (index: number): string | null =>
    index < 0 ? null : tokens.splice(index, 1, SEPARATOR).join('');

  const postcode = extractToken(findPostcodeIndex(tokens));
  // An earlier number belongs to the name: "Straße des 17. Juni 135".
  const houseNumberIndex = tokens.map(isNumber).lastIndexOf(true);
  const houseNumber = extractToken(houseNumberIndex);
  const [start, end] = findStreetRange(tokens, houseNumberIndex);
  const otherTokens = [...tokens.slice(0, start), ...tokens.slice(end)];
  return {
    postcode,
    houseNumber: houseNumber?.replace(/ /g, '') ?? null,
    streetWords: splitWords(tokens.slice(start, end).join(' ')),
    otherWords: splitWords(otherTokens.join(' ')),
    allWords: splitWords(tokens.join(' ')),
  };
};
