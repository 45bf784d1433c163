import type { IsoMonth } from '../calendar';
import {
  addMonths,
  countDays,
  getMonthIndex,
  getMonthRange,
  isInRange,
} from '../calendar';
import { isAtLeast, sumBy } from '../math';
import type { HistoryDay } from './historyDay';
import { arePossibleDays } from './plausibility';

const MIN_DAY_COVERAGE = 0.8;
const MIN_MONTHS_PER_PERIOD = 9;
/** A span of several years has one ratio throughout, which would hide a trend. */
const MAX_SPAN_DAYS = 400;

interface EnergyPair {
  actualKwh: number;
  /** On the level of the monthly 1 km grid. */
  expectedKwh: number;
}

export interface AgeingMonth extends EnergyPair {
  month: IsoMonth;
}

/** Twelve successive months. */
export interface AgeingPeriod {
  from: IsoMonth;
  to: IsoMonth;
  /** Actual ÷ expected. */
  ratio: number;
}

/** Returns undefined unless most of the month has a yield and a grid value. */
export const toAgeingMonth = (
  month: IsoMonth,
  days: readonly HistoryDay[],
): AgeingMonth | undefined => {
  const longSpans = [
    ...new Set(
      days.filter(day => day.quality === 'spread').map(day => day.sourceRange),
    ),
  ].filter(span => countDays(span) > MAX_SPAN_DAYS);
  const pairs = days
    .filter(
      day =>
        day.quality !== 'provisional' &&
        !day.isExcused &&
        !longSpans.includes(day.sourceRange),
    )
    .flatMap(({ value, expectedKwh, gridFactor }) =>
      expectedKwh && gridFactor
        ? { actualKwh: value.kwh, expectedKwh: expectedKwh * gridFactor }
        : [],
    );
  const coverage = pairs.length / countDays(getMonthRange(month));
  return isAtLeast(coverage, MIN_DAY_COVERAGE) && arePossibleDays(days)
    ? { month, ...sumEnergyPairs(pairs) }
    : undefined;
};

export const sumEnergyPairs = (pairs: readonly EnergyPair[]): EnergyPair => ({
  actualKwh: sumBy(pairs, pair => pair.actualKwh),
  expectedKwh: sumBy(pairs, pair => pair.expectedKwh),
});

const computeRatio = (pairs: readonly EnergyPair[]): number => {
  const { actualKwh, expectedKwh } = sumEnergyPairs(pairs);
  return actualKwh / expectedKwh;
};

/** Returns the mean January, February and so on; zeros where there is none. */
const computeMeanYear = (months: readonly AgeingMonth[]): EnergyPair[] =>
  Array.from({ length: 12 }, (_, monthIndex) => {
    const samples = months.filter(
      ({ month }) => getMonthIndex(month) === monthIndex,
    );
    return {
      actualKwh: sumBy(samples, pair => pair.actualKwh / samples.length),
      expectedKwh: sumBy(samples, pair => pair.expectedKwh / samples.length),
    };
  });

/**
 * Lists the whole periods that have enough of `months` (ascending), counting
 * back from the last month so that the newest data is always included.
 */
export const listPeriodRanges = (
  months: readonly IsoMonth[],
): Omit<AgeingPeriod, 'ratio'>[] => {
  const [firstMonth, lastMonth] = [months[0], months.at(-1)];
  if (!firstMonth || !lastMonth) {
    return [];
  }
  const ranges = [];
  for (
    let from = addMonths(lastMonth, -11);
    from >= firstMonth;
    from = addMonths(from, -12)
  ) {
    ranges.unshift({ from, to: addMonths(from, 11) });
  }
  return ranges.filter(
    range =>
      months.filter(month => isInRange(month, range)).length >=
      MIN_MONTHS_PER_PERIOD,
  );
};

/**
 * A roof's ratio varies with the season, so a period without its December would
 * look too good. Its ratio is divided by the bias that the same gap causes in
 * the mean year. That bias is 1 for a period without gaps.
 */
export const listAgeingPeriods = (
  months: readonly AgeingMonth[],
): AgeingPeriod[] => {
  const meanYear = computeMeanYear(months);
  return listPeriodRanges(months.map(({ month }) => month)).map(range => {
    const periodMonths = months.filter(({ month }) => isInRange(month, range));
    const ratio = computeRatio(periodMonths);
    const seasonalBias =
      computeRatio(
        periodMonths.flatMap(
          ({ month }) => meanYear[getMonthIndex(month)] ?? [],
        ),
      ) / computeRatio(meanYear);
    return { ...range, ratio: ratio === 0 ? 0 : ratio / seasonalBias };
  });
};
