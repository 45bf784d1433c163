// Plain arithmetic instead of moment: these functions run in per-day loops.

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type IsoDate = string;

/** A calendar month as YYYY-MM. */
export type IsoMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the number of days since 1970-01-01. */
export const toEpochDay = (date: IsoDate): number =>
  Date.parse(date) / MS_PER_DAY;

export const fromEpochDay = (epochDay: number): IsoDate =>
  new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date: IsoDate, dayCount: number): IsoDate =>
  fromEpochDay(toEpochDay(date) + dayCount);

/** Returns `end` minus `start` in days. */
export const countDaysBetween = (start: IsoDate, end: IsoDate): number =>
  toEpochDay(end) - toEpochDay(start);

export const countDays = ({ from, to }: DateRange): number =>
  countDaysBetween(from, to) + 1;

export const getYear = (date: IsoDate): number => Number(date.slice(0, 4));

export const getMonth = (date: IsoDate): IsoMonth => date.slice(0, 7);

/** Returns 0 for January and 11 for December. Also accepts an IsoMonth. */
export const getMonthIndex = (date: IsoDate): number =>
  Number(date.slice(5, 7)) - 1;

const TWO_DIGIT_SUFFIXES = Array.from(
  { length: 31 },
  (_, index) => `-${String(index + 1).padStart(2, '0')}`,
);

/** Returns the number of months since January of the year 0. */
const toMonthOrdinal = (month: IsoMonth): number =>
  12 * getYear(month) + getMonthIndex(month);

const fromMonthOrdinal = (ordinal: number): IsoMonth =>
  `${String(Math.floor(ordinal / 12)).padStart(4, '0')}${TWO_DIGIT_SUFFIXES[ordinal % 12]}`;

export const addMonths = (month: IsoMonth, monthCount: number): IsoMonth =>
  fromMonthOrdinal(toMonthOrdinal(month) + monthCount);

export const getMonthRange = (month: IsoMonth): DateRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

export const getYearRange = (year: number): DateRange => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

/** Lists every month that `range` overlaps. */
export const listMonths = ({ from, to }: DateRange): IsoMonth[] => {
  const firstOrdinal = toMonthOrdinal(from);
  return Array.from(
    { length: toMonthOrdinal(to) - firstOrdinal + 1 },
    (_, index) => fromMonthOrdinal(firstOrdinal + index),
  );
};

/** Lists every year that `range` overlaps. */
export const listYears = ({ from, to }: DateRange): number[] =>
  Array.from(
    { length: getYear(to) - getYear(from) + 1 },
    (_, index) => getYear(from) + index,
  );

export const isInRange = (date: IsoDate, { from, to }: DateRange): boolean =>
  from <= date && date <= to;

export const doRangesOverlap = (first: DateRange, second: DateRange): boolean =>
  first.from <= second.to && second.from <= first.to;

/** Appends the days to each month, because formatting a Date per day is slow. */
export const listDates = (range: DateRange): IsoDate[] =>
  listMonths(range).flatMap(month => {
    const lastDay = new Date(
      Date.UTC(getYear(month), getMonthIndex(month) + 1, 0),
    );
    return TWO_DIGIT_SUFFIXES.slice(0, lastDay.getUTCDate())
      .map(suffix => month + suffix)
      .filter(date => isInRange(date, range));
  });
