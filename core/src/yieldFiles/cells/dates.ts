import { MS_PER_DAY } from '../../calendar';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  text: string;
  precision: 'day' | 'month';
  /** The date by field order, where it is valid. A month has its first day. */
  epochDays: Partial<Record<DateOrder, number>>;
}

const MIN_YEAR = 1990;
const MAX_YEAR = 2089;
const MAX_DATE_LENGTH = 40;

// German, English and Dutch. "..?" matches an umlaut in any encoding.
const MONTH_PATTERNS = [
  /^(jan(uar[iy]?)?|j[^u]e?n(ner)?)$/,
  /^feb(r|ruar[iy]?)?$/,
  /^(m..?rz?|march|mrz|mrt|maart)$/,
  /^apr(il)?$/,
  /^(ma[iy]|mei)$/,
  /^jun[ei]?$/,
  /^jul[iy]?$/,
  /^aug(ust(us)?)?$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^de[cz](ember)?$/,
];
const WEEKDAY =
  /\b((mon|diens|donners|frei|sams|sonn)tag|mittwoch|(mon|tues|wednes|thurs|fri|satur|sun)day|mon?|di|mi|do|fri?|sat?|so|tue|wed|thu|sun)\b[.,]*/;
const THREE_NUMBERS = /^(\d{4}|\d\d?)[-./ ] ?(\d\d?)[-./ ] ?(\d{4}|\d\d?)\.?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)?$/;
const YEAR_AND_MONTH = /^(\d{4})(?:[-/]|\.(?=\d\d))(\d\d?)$/;
const MONTH_AND_YEAR = /^(\d\d?)[-./](\d{4})$/;
const DAY_AND_NAME =
  /^(?:(\d\d?)(?:st|nd|rd|th)?[-./ ]*)?([^-./ \d]+)[-./,' ]*(\d{4}|\d\d)$/;
const NAME_AND_DAY =
  /^([^-./ \d]+)[-./ ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;
const YEAR_AND_NAME = /^(\d{4})[-./ ]+([^-./ \d]+)\.?(?:[-/ ](\d\d?))?$/;

/** Returns 1 to 12. */
export const parseMonthName = (text: string): number | undefined => {
  const name = text.toLowerCase().replace(/[.,]$/, '');
  const index = MONTH_PATTERNS.findIndex(pattern => pattern.test(name));
  return index < 0 ? undefined : index + 1;
};

const expandYear = (yearText: string): number => {
  const year = Number(yearText);
  if (yearText.length !== 2) {
    return year;
  }
  return year + (year + 2000 > MAX_YEAR ? 1900 : 2000);
};

const getEpochDay = (
  yearText = '',
  monthText = '',
  dayText = '1',
): number | undefined => {
  const year = expandYear(yearText);
  const month = Number(monthText) || (parseMonthName(monthText) ?? 0);
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === Number(dayText);
  return isValid ? date.getTime() / MS_PER_DAY : undefined;
};

/** Returns [year, month, day] for a spelling whose field order is evident. */
const matchOrderedFields = (text: string): (string | undefined)[] => {
  const yearFirst =
    COMPACT_DATE.exec(text) ??
    YEAR_AND_MONTH.exec(text) ??
    YEAR_AND_NAME.exec(text);
  if (yearFirst) {
    return yearFirst.slice(1);
  }
  const yearLast = MONTH_AND_YEAR.exec(text) ?? DAY_AND_NAME.exec(text);
  if (yearLast) {
    return yearLast.slice(1).reverse();
  }
  const [, month, day, year] = NAME_AND_DAY.exec(text) ?? [];
  return [year, month, day];
};

/** Parses a day or a month, without a time of day. */
export const parseDate = (text: string): ParsedDate | undefined => {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  const normalized = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/\s+/g, ' ')
    .replace(/^ |[, ]+$/g, '');

  const [, first, second, third] = THREE_NUMBERS.exec(normalized) ?? [];
  if (first) {
    const yearFirst = getEpochDay(first, second, third);
    const hasLeadingYear = first.length === 4;
    const dayFirst = hasLeadingYear
      ? yearFirst
      : getEpochDay(third, second, first);
    const monthFirst = hasLeadingYear
      ? yearFirst
      : getEpochDay(third, first, second);
    return (dayFirst ?? monthFirst ?? yearFirst) === undefined
      ? undefined
      : {
          text,
          precision: 'day',
          epochDays: { dayFirst, monthFirst, yearFirst },
        };
  }

  const [year, month, day] = matchOrderedFields(normalized);
  const epochDay =
    year === undefined ? undefined : getEpochDay(year, month, day);
  if (epochDay === undefined) {
    return undefined;
  }
  return {
    text,
    precision: day === undefined ? 'month' : 'day',
    epochDays: {
      dayFirst: epochDay,
      monthFirst: epochDay,
      yearFirst: epochDay,
    },
  };
};
