import type { IsoDate } from '@sonnensoll/core/calendar';
import { listYears } from '@sonnensoll/core/calendar';
import type {
  Ageing,
  Lifetime,
  Payback,
  SystemArchive,
  YearFigures,
} from '@sonnensoll/core/history';
import {
  computeAgeing,
  computeLifetime,
  computePayback,
} from '@sonnensoll/core/history';

import { mergeRanges } from '@/utils/mergeRanges';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { HistoryScope } from './historyYears';
import {
  getSystemYear,
  getYearFigures,
  listSystemArchives,
} from './historyYears';
import { getSystemHistory } from './systemHistory';

const SLICE_DURATION_MS = 8;

export interface AllTimeFigures {
  archives: SystemArchive[];
  /** The years that have a yield, in ascending order. */
  years: YearFigures[];
  lifetime: Lifetime;
  payback: Payback | undefined;
  ageing: Ageing;
}

/** Fills the cache of years in short slices, so that touches are handled between them. */
export const loadAllTimeFigures = async (
  scope: HistoryScope,
  today: IsoDate,
): Promise<AllTimeFigures> => {
  const yieldRange = mergeRanges(
    scope.systems.map(
      system => getSystemHistory(scope.series.getSnapshot(), system).yieldRange,
    ),
  );
  const calendarYears = yieldRange ? listYears(yieldRange) : [];

  let sliceEndMs = 0;
  const runInSlice = async <Result>(compute: () => Result): Promise<Result> => {
    if (performance.now() >= sliceEndMs) {
      await yieldToEventLoop();
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    return compute();
  };
  for (const year of calendarYears) {
    for (const system of scope.systems) {
      await runInSlice(() => getSystemYear(scope, system, year));
    }
    await runInSlice(() => getYearFigures(scope, year));
  }

  // Read again in one step, because a write may have come between two slices.
  const archives = listSystemArchives(scope, calendarYears);
  const years = calendarYears.flatMap(
    year => getYearFigures(scope, year) ?? [],
  );
  return {
    archives,
    years,
    lifetime: computeLifetime(archives, years),
    payback: await runInSlice(() => computePayback(archives, today)),
    ageing: await runInSlice(() => computeAgeing(archives)),
  };
};
