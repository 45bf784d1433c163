import type { DateRange } from '../calendar';
import { isAtLeast, sumBy } from '../math';
import type { PvSystem } from '../system';
import type { HistoryDay } from './historyDay';
import type { SystemArchive, SystemYear } from './systemYear';
import type { EnergyValue } from './valuation';
import { sumEnergyValues } from './valuation';

const MIN_WEATHER_COVERAGE = 0.9;

export interface YearComparison {
  value: EnergyValue;
  referenceValue: EnergyValue;
  /** The part of the difference in kWh that is weather, if enough is known. */
  weatherKwh: number | undefined;
  /** The first and the last compared day, as dates of the chosen year. */
  range: DateRange;
  dayCount: number;
  /** Systems with a yield in either year, but no day common to both. */
  omittedSystems: PvSystem[];
}

/** The same calendar days of two years. */
interface DayMatch {
  days: HistoryDay[];
  referenceDays: HistoryDay[];
}

const getDayOfMonth = ({ date }: HistoryDay): string => date.slice(8);

/** Matches day by day. Two whole Februaries match with the leap day. */
const matchDays = (year?: SystemYear, reference?: SystemYear): DayMatch[] =>
  (year?.months ?? []).flatMap((month, monthIndex) => {
    const referenceMonth = reference?.months[monthIndex];
    if (
      month.isComplete &&
      referenceMonth?.isComplete &&
      month.days.length !== referenceMonth.days.length
    ) {
      return { days: month.days, referenceDays: referenceMonth.days };
    }
    const referenceDays = new Map(
      referenceMonth?.days.map(day => [getDayOfMonth(day), day]),
    );
    return month.days.flatMap(day => {
      const referenceDay = referenceDays.get(getDayOfMonth(day));
      return referenceDay && !referenceDay.isPartDay && !day.isPartDay
        ? { days: [day], referenceDays: [referenceDay] }
        : [];
    });
  });

const mergeMatches = (matches: readonly DayMatch[]): DayMatch => ({
  days: matches.flatMap(match => match.days),
  referenceDays: matches.flatMap(match => match.referenceDays),
});

const hasWeather = ({ days, referenceDays }: DayMatch): boolean =>
  [...days, ...referenceDays].every(day => day.expectedKwh !== undefined);

const sumExpectedKwh = (days: readonly HistoryDay[]): number =>
  sumBy(days, day => day.expectedKwh ?? 0);

const getMeanKwp = (days: readonly HistoryDay[]): number =>
  sumBy(days, day => day.kwp) / days.length;

/**
 * Returns how much more one system, with the size and performance that it had
 * in the reference year, would have produced in the chosen year's weather.
 */
const computeWeatherKwh = (matches: readonly DayMatch[]): number => {
  const { referenceDays } = mergeMatches(matches);
  const referenceExpectedKwh = sumExpectedKwh(referenceDays);
  const expectedKwh = sumBy(
    matches,
    match =>
      (sumExpectedKwh(match.days) * getMeanKwp(match.referenceDays)) /
      getMeanKwp(match.days),
  );
  return referenceExpectedKwh > 0
    ? sumBy(referenceDays, day => day.value.kwh) *
        (expectedKwh / referenceExpectedKwh - 1)
    : 0;
};

/** Compares the days that each system has in both years, if there are any. */
export const compareYears = (
  archives: readonly SystemArchive[],
  year: number,
  referenceYear: number,
): YearComparison | undefined => {
  const systems = archives.map(({ system, years }) => {
    const chosen = years.find(candidate => candidate.year === year);
    const reference = years.find(candidate => candidate.year === referenceYear);
    return {
      system,
      hasYield: [chosen, reference].some(candidate => candidate?.days.length),
      matches: matchDays(chosen, reference),
    };
  });
  const { days, referenceDays } = mergeMatches(
    systems.flatMap(({ matches }) => matches),
  );
  const dates = [...new Set(days.map(day => day.date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) {
    return undefined;
  }
  const weatherMatches = systems.map(({ matches }) =>
    matches.filter(hasWeather),
  );
  const weatherDayCount = sumBy(
    weatherMatches.flat(),
    match => match.days.length,
  );
  return {
    value: sumEnergyValues(days),
    referenceValue: sumEnergyValues(referenceDays),
    weatherKwh: isAtLeast(weatherDayCount / days.length, MIN_WEATHER_COVERAGE)
      ? sumBy(weatherMatches, computeWeatherKwh)
      : undefined,
    range: { from, to },
    dayCount: dates.length,
    omittedSystems: systems
      .filter(({ hasYield, matches }) => hasYield && matches.length === 0)
      .map(({ system }) => system),
  };
};
