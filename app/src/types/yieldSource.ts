import type { DateRange } from '@sonnensoll/core/calendar';
import type { GetDailyYield, YieldSpan } from '@sonnensoll/core/yields';

/** One origin of a system's yields. Memoize it: histories depend on its identity. */
export interface YieldSource {
  /** From the first to the last day that it covers. */
  range: DateRange | undefined;
  spans: readonly YieldSpan[];
  /** Loads further spans on demand: those that overlap `year`. */
  loadSpans?: (year: number) => readonly YieldSpan[];
  getRecordedDay?: GetDailyYield;
}
