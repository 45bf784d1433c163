import {
  linearRegression,
  linearRegressionLine,
  sumNthPowerDeviations,
} from 'simple-statistics';

import { addMonths, getYear } from '../calendar';
import { groupBy } from '../collections';
import { sumBy } from '../math';
import type { PvSystem } from '../system';
import type { AgeingMonth, AgeingPeriod } from './ageingPeriods';
import {
  listAgeingPeriods,
  listPeriodRanges,
  sumEnergyPairs,
} from './ageingPeriods';
import type { SystemArchive } from './systemYear';
import { listArchiveMonths } from './systemYear';

export const MIN_AGEING_MONTHS = 24;
const MIN_PERIOD_COUNT = 2;
const MIN_FINAL_PERIOD_COUNT = 5;
/** Standard deviation of a healthy roof's yearly ratio; see docs/history.md. */
const MIN_RATIO_DEVIATION = 0.012;
const STANDARD_ERRORS_IN_MARGIN = 2;
/** Modules usually lose about half as much. */
const MAX_USUAL_LOSS_PCT_PER_YEAR = 1;

export interface AgeingTrend {
  status: 'trend';
  /** Change of the ratio in percentage points. Negative for a decline. */
  slopePctPerYear: number;
  /** The range is the slope plus or minus this. */
  marginPctPerYear: number;
  finding: 'noDecline' | 'usualDecline' | 'steepDecline';
  isProvisional: boolean;
  periods: (AgeingPeriod & { fittedRatio: number })[];
  /** Systems that have no trend of their own yet. */
  omittedSystems: PvSystem[];
}

export interface PendingAgeing {
  status: 'pending';
  remainingMonthCount: number;
  /** Complete months that will count once their grid value has arrived. */
  gridlessMonthCount: number;
}

export type Ageing = AgeingTrend | PendingAgeing;

const countGridlessMonths = (archives: readonly SystemArchive[]): number =>
  new Set(
    archives
      .flatMap(listArchiveMonths)
      .filter(
        month => month.isComplete && !month.days.some(day => day.gridFactor),
      )
      .map(({ month }) => month),
  ).size;

/** Counts the further usable months after which there will be a trend. */
const countRemainingMonths = (usable: readonly AgeingMonth[]): number => {
  const months = usable.map(({ month }) => month);
  const lastMonth = months.at(-1);
  if (!lastMonth) {
    return MIN_AGEING_MONTHS;
  }
  while (
    months.length < MIN_AGEING_MONTHS ||
    listPeriodRanges(months).length < MIN_PERIOD_COUNT
  ) {
    months.push(addMonths(lastMonth, months.length - usable.length + 1));
  }
  return months.length - usable.length;
};

/** Keeps only months that all systems have: a changing mix would look like ageing. */
const sumCommonMonths = (systems: readonly AgeingMonth[][]): AgeingMonth[] =>
  [...groupBy(systems.flat(), sample => sample.month)]
    .filter(([, samples]) => samples.length === systems.length)
    .map(([month, samples]) => ({ month, ...sumEnergyPairs(samples) }));

/** Judges by the most favourable slope within the range. */
const classifyDecline = (maxPctPerYear: number): AgeingTrend['finding'] => {
  if (maxPctPerYear >= 0) {
    return 'noDecline';
  }
  return maxPctPerYear < -MAX_USUAL_LOSS_PCT_PER_YEAR
    ? 'steepDecline'
    : 'usualDecline';
};

const fitTrend = (
  periods: readonly AgeingPeriod[],
): Omit<AgeingTrend, 'omittedSystems'> => {
  const line = linearRegression(
    periods.map(({ to, ratio }) => [getYear(to), ratio]),
  );
  const fittedPeriods = periods.map(period => ({
    ...period,
    fittedRatio: linearRegressionLine(line)(getYear(period.to)),
  }));
  // Two periods leave no residual, and a few can line up by chance.
  const ratioVariance = Math.max(
    MIN_RATIO_DEVIATION ** 2,
    sumBy(fittedPeriods, period => (period.ratio - period.fittedRatio) ** 2) /
      Math.max(1, periods.length - 2),
  );
  const years = periods.map(({ to }) => getYear(to));
  const standardError = Math.sqrt(
    ratioVariance / sumNthPowerDeviations(years, 2),
  );
  const slopePctPerYear = 100 * line.m;
  const marginPctPerYear = 100 * STANDARD_ERRORS_IN_MARGIN * standardError;
  return {
    status: 'trend',
    slopePctPerYear,
    marginPctPerYear,
    finding: classifyDecline(slopePctPerYear + marginPctPerYear),
    isProvisional: periods.length < MIN_FINAL_PERIOD_COUNT,
    periods: fittedPeriods,
  };
};

/** Regresses the yearly ratio of actual to expected yield on time. */
export const computeAgeing = (archives: readonly SystemArchive[]): Ageing => {
  const systems = archives.map(({ system, years }) => {
    const months = years.flatMap(year =>
      year.months.flatMap(({ ageingMonth }) => ageingMonth ?? []),
    );
    return { system, months, remainingCount: countRemainingMonths(months) };
  });
  const included = systems.filter(({ remainingCount }) => remainingCount === 0);
  const months = sumCommonMonths(included.map(system => system.months));
  const remainingMonthCount =
    included.length > 0
      ? countRemainingMonths(months)
      : Math.min(...systems.map(({ remainingCount }) => remainingCount));
  if (remainingMonthCount > 0) {
    return {
      status: 'pending',
      remainingMonthCount,
      gridlessMonthCount: countGridlessMonths(archives),
    };
  }
  return {
    ...fitTrend(listAgeingPeriods(months)),
    omittedSystems: systems
      .filter(({ remainingCount }) => remainingCount > 0)
      .map(({ system }) => system),
  };
};
