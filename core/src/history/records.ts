import type { DateRange, IsoDate, IsoMonth } from '../calendar';
import {
  getMonthRange,
  getYearRange,
  isInRange,
  listMonths,
} from '../calendar';
import { sumBy } from '../math';
import type { CombinedDay } from './combinedDay';
import { coversRange } from './combinedDay';
import { arePossibleDays } from './plausibility';
import type { SystemYear } from './systemYear';

export interface Records {
  day: { date: IsoDate; kwh: number } | undefined;
  month: { month: IsoMonth; kwh: number } | undefined;
  year: { year: number; kwh: number } | undefined;
}

/** Returns the first candidate with the most energy, if that is above zero. */
const findBest = <Candidate extends { kwh: number }>(
  candidates: readonly (Candidate | undefined)[],
): Candidate | undefined =>
  candidates.reduce(
    (best, candidate) =>
      candidate && candidate.kwh > (best?.kwh ?? 0) ? candidate : best,
    undefined,
  );

/** Whether `days` fill `range`, and none is cut out of a span that leaves it. */
const isWhollyKnown = (
  days: readonly CombinedDay[],
  range: DateRange,
): boolean =>
  coversRange(days, range) &&
  days.every(({ systemDays }) =>
    systemDays.every(
      ({ sourceRange }) =>
        isInRange(sourceRange.from, range) && isInRange(sourceRange.to, range),
    ),
  );

const isMeasuredDay = ({ systemDays, missingSystems }: CombinedDay): boolean =>
  missingSystems.length === 0 &&
  systemDays.every(day => day.quality === 'measured') &&
  arePossibleDays(systemDays);

export const findYearRecords = (
  year: number,
  systemYears: readonly SystemYear[],
  days: readonly CombinedDay[],
): Records => {
  const months = listMonths(getYearRange(year)).map((month, monthIndex) => {
    const range = getMonthRange(month);
    const monthDays = days.filter(day => isInRange(day.date, range));
    return {
      record: { month, kwh: sumBy(monthDays, day => day.kwh) },
      isKnown: isWhollyKnown(monthDays, range),
      isPossible: systemYears.every(systemYear =>
        arePossibleDays(systemYear.months[monthIndex]?.days ?? []),
      ),
    };
  });
  const isYearEligible =
    isWhollyKnown(days, getYearRange(year)) &&
    months.every(month => month.isPossible);
  return {
    day: findBest(
      days.filter(isMeasuredDay).map(({ date, kwh }) => ({ date, kwh })),
    ),
    month: findBest(
      months
        .filter(month => month.isKnown && month.isPossible)
        .map(month => month.record),
    ),
    year: isYearEligible
      ? { year, kwh: sumBy(days, day => day.kwh) }
      : undefined,
  };
};

export const mergeRecords = (records: readonly Records[]): Records => ({
  day: findBest(records.map(({ day }) => day)),
  month: findBest(records.map(({ month }) => month)),
  year: findBest(records.map(({ year }) => year)),
});
