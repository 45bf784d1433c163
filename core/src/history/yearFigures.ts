import { countDays, getYearRange } from '../calendar';
import { sumBy } from '../math';
import type { PvSystem } from '../system';
import { combineDays, coversRange, isWholeDay } from './combinedDay';
import type { HistoryDay } from './historyDay';
import type { Records } from './records';
import { findYearRecords } from './records';
import type { SystemYear } from './systemYear';
import type { EnergyValue } from './valuation';
import { sumEnergyValues } from './valuation';

type FeedInBasis = 'meter' | 'share' | 'mixed';

/** The totals of one calendar year, for one or several systems. */
export interface YearFigures {
  year: number;
  value: EnergyValue;
  feedInBasis: FeedInBasis;
  /** Each day counts by the power that was installed and has a yield. */
  kwhPerKwp: number;
  isComplete: boolean;
  recordedDayCount: number;
  calendarDayCount: number;
  /** Systems that lack a day which another system has. */
  incompleteSystems: PvSystem[];
  records: Records;
}

const getFeedInBasis = (days: readonly HistoryDay[]): FeedInBasis => {
  if (!days.some(day => day.isFeedInMetered)) {
    return 'share';
  }
  return days.every(day => day.isFeedInMetered) ? 'meter' : 'mixed';
};

/** Returns undefined for a year without any yield. */
export const computeYearFigures = (
  year: number,
  systemYears: readonly SystemYear[],
): YearFigures | undefined => {
  const days = combineDays(systemYears);
  if (days.length === 0) {
    return undefined;
  }
  return {
    year,
    value: sumEnergyValues(systemYears.flatMap(({ months }) => months)),
    feedInBasis: getFeedInBasis(
      systemYears.flatMap(systemYear => systemYear.days),
    ),
    kwhPerKwp: sumBy(
      days,
      ({ kwh, systemDays }) => kwh / sumBy(systemDays, day => day.kwp),
    ),
    isComplete: coversRange(days, getYearRange(year)),
    recordedDayCount: days.filter(isWholeDay).length,
    calendarDayCount: countDays(getYearRange(year)),
    incompleteSystems: [...new Set(days.flatMap(day => day.missingSystems))],
    records: findYearRecords(year, systemYears, days),
  };
};
