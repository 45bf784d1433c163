import type { DateRange, IsoMonth } from '../calendar';
import {
  countDays,
  getMonthRange,
  getYearRange,
  listMonths,
} from '../calendar';
import { sumBy } from '../math';
import type { Tariffs } from '../prices';
import type { PvSystem } from '../system';
import type { AgeingMonth } from './ageingPeriods';
import { toAgeingMonth } from './ageingPeriods';
import type { HistoryDay, HistorySource } from './historyDay';
import { listHistoryDays } from './historyDay';
import type { EnergyValue } from './valuation';
import { sumEnergyValues } from './valuation';

interface SystemMonth {
  month: IsoMonth;
  days: HistoryDay[];
  value: EnergyValue;
  /** Whether every day of the month has a whole day's yield. */
  isComplete: boolean;
  ageingMonth: AgeingMonth | undefined;
}

/** One calendar year of one system: the unit that is computed and cached. */
export interface SystemYear {
  system: PvSystem;
  year: number;
  days: HistoryDay[];
  /** Always twelve. */
  months: SystemMonth[];
}

/** All years of one system, in ascending order. */
export interface SystemArchive {
  system: PvSystem;
  tariffs: Tariffs;
  years: SystemYear[];
}

export const summarizeSystemYear = (
  source: HistorySource,
  year: number,
): SystemYear => {
  const months = listMonths(getYearRange(year)).map((month): SystemMonth => {
    const range = getMonthRange(month);
    const days = listHistoryDays(source, range);
    return {
      month,
      days,
      value: sumEnergyValues(days),
      isComplete:
        days.filter(day => !day.isPartDay).length === countDays(range),
      ageingMonth: toAgeingMonth(month, days),
    };
  });
  return {
    system: source.system,
    year,
    days: months.flatMap(({ days }) => days),
    months,
  };
};

export const listArchiveMonths = ({ years }: SystemArchive): SystemMonth[] =>
  years.flatMap(({ months }) => months);

/** Returns the first and the last day with a yield. */
export const getRecordedRange = ({
  years,
}: SystemArchive): DateRange | undefined => {
  const recordedYears = years.filter(({ days }) => days.length > 0);
  const from = recordedYears[0]?.days[0]?.date;
  const to = recordedYears.at(-1)?.days.at(-1)?.date;
  return from && to ? { from, to } : undefined;
};

/** Whether a day between the first and the last yield has none. */
export const hasYieldGaps = (archive: SystemArchive): boolean => {
  const range = getRecordedRange(archive);
  return (
    range !== undefined &&
    sumBy(archive.years, ({ days }) => days.length) < countDays(range)
  );
};
