import type { IsoDate, IsoMonth } from '../../calendar';
import { fromEpochDay, getMonth } from '../../calendar';
import { parseDate } from '../cells/dates';

/** The parts of a date that a table states once instead of in every row. */
export interface TitleDates {
  date: IsoDate | undefined;
  month: IsoMonth | undefined;
  year: string | undefined;
}

const MAX_TITLE_LENGTH = 1000;
const DATE = /\b(\d{4}[-./]\d\d[-./]\d\d|\d\d?\.\d\d?\.\d{4}|\d{8})\b/g;
const MONTH =
  /\b(\d{4}[-/]?\d\d|\d\d[-./]\d{4}|[a-zä]{3,9} \d{4}(?![-/]\d))\b/gi;
export const YEAR_IN_TEXT = /\b(?:199|20\d)\d\b/g;

const listDatesInText = (text: string, pattern: RegExp): IsoDate[] =>
  (text.match(pattern) ?? [])
    .map(match => parseDate(match)?.epochDays.dayFirst)
    .filter(epochDay => epochDay !== undefined)
    .map(fromEpochDay);

/** Takes each part from the first of `titles` that has exactly one. */
export const findTitleDates = (titles: string[]): TitleDates => {
  const texts = titles.map(title =>
    title
      .slice(0, MAX_TITLE_LENGTH)
      .replace(/(\d)_(?=\d)/g, '$1-')
      .replace(/_/g, ' '),
  );
  const findUnique = (
    listMatches: (text: string) => string[],
  ): string | undefined =>
    texts.map(listMatches).find(matches => new Set(matches).size === 1)?.[0];

  // A full date may be that of the export, so it implies no month or year.
  return {
    date: findUnique(text => listDatesInText(text, DATE)),
    month: findUnique(text =>
      listDatesInText(text.replace(DATE, ''), MONTH).map(getMonth),
    ),
    year: findUnique(text => text.replace(DATE, '').match(YEAR_IN_TEXT) ?? []),
  };
};
