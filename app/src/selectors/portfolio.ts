import { weakMapMemoize } from '@reduxjs/toolkit';

import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import { getYearRange, listMonths } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import type { Tariffs } from '@sonnensoll/core/prices';
import type { PvSystem } from '@sonnensoll/core/system';
import type { NoVerdictReason, Verdict } from '@sonnensoll/core/verdict';
import { computeVerdict } from '@sonnensoll/core/verdict';

import type { ReadSeries } from '@/storage/SeriesStore';
import { mergeRanges } from '@/utils/mergeRanges';

import type { SystemHistory } from './systemHistory';
import { getSystemHistory } from './systemHistory';

/** Bounds the search for the latest verdict while old weather is still loading. */
const LATEST_VERDICT_SEARCH_MONTHS = 24;

export interface MonthResult {
  month: IsoMonth;
  /** Undefined if no system has a yield in this month. */
  totalKwh: number | undefined;
  /** Whether `totalKwh` covers every day of every system. */
  isComplete: boolean;
  verdict: Verdict | undefined;
  /** Systems that had started but are not part of `verdict`. */
  omittedSystems: { system: PvSystem; reason: NoVerdictReason }[];
}

/** One or several systems, seen as a whole. */
export interface Portfolio {
  histories: SystemHistory[];
  /** From the first to the last month with a yield. */
  months: IsoMonth[];
  getMonthResult: (month: IsoMonth) => MonthResult;
}

export const getSystemTariffs = (
  system: PvSystem,
  defaults: Tariffs,
): Tariffs => ({
  electricity: system.tariffs?.electricity ?? defaults.electricity,
  feedIn: system.tariffs?.feedIn ?? defaults.feedIn,
});

const createPortfolio = weakMapMemoize(
  (
    tariffs: Tariffs,
    today: IsoDate,
    ...histories: SystemHistory[]
  ): Portfolio => {
    const computeMonthResult = (month: IsoMonth): MonthResult => {
      const summaries = histories.map(({ system, getMonthSummary }) => ({
        system,
        ...getMonthSummary(month, today),
      }));
      const comparisons = summaries.flatMap(({ system, comparison }) =>
        comparison
          ? [{ comparison, tariffs: getSystemTariffs(system, tariffs) }]
          : [],
      );
      return {
        month,
        totalKwh: summaries.some(summary => summary.yieldDayCount > 0)
          ? sumBy(summaries, summary => summary.totalKwh)
          : undefined,
        isComplete: summaries.every(
          summary => summary.yieldDayCount >= summary.activeDayCount,
        ),
        verdict:
          comparisons.length > 0
            ? computeVerdict(month, comparisons)
            : undefined,
        omittedSystems: summaries.flatMap(
          ({ system, noVerdictReason, activeDayCount }) =>
            noVerdictReason && activeDayCount > 0
              ? [{ system, reason: noVerdictReason }]
              : [],
        ),
      };
    };
    const yieldRange = mergeRanges(
      histories.map(history => history.yieldRange),
    );
    return {
      histories,
      months: yieldRange ? listMonths(yieldRange) : [],
      getMonthResult: weakMapMemoize(computeMonthResult),
    };
  },
);

export const getPortfolio = (
  readSeries: ReadSeries,
  systems: readonly PvSystem[],
  tariffs: Tariffs,
  today: IsoDate,
): Portfolio =>
  createPortfolio(
    tariffs,
    today,
    ...systems.map(system => getSystemHistory(readSeries, system)),
  );

export const listMonthResults = (
  { getMonthResult }: Portfolio,
  year: number,
): MonthResult[] =>
  listMonths(getYearRange(year)).map(month => getMonthResult(month));

/** Returns the latest month with a verdict, or else the latest with a yield. */
export const findDefaultMonth = ({
  months,
  getMonthResult,
}: Portfolio): IsoMonth | undefined =>
  months
    .slice(-LATEST_VERDICT_SEARCH_MONTHS)
    .reverse()
    .find(month => getMonthResult(month).verdict) ?? months.at(-1);
