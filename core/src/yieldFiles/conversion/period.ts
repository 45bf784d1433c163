import type { DateRange } from '../../calendar';
import { fromEpochDay, isInRange } from '../../calendar';
import type { YieldQuality, YieldSpan } from '../../yields';

export interface Period extends YieldSpan {
  quality: YieldQuality;
  /** False if `kwh` covers only a part of the period. */
  isComplete: boolean;
}

/** Both bounds are inclusive. */
export const createPeriod = (
  firstEpochDay: number,
  lastEpochDay: number,
  kwh: number,
): Period => ({
  from: fromEpochDay(firstEpochDay),
  to: fromEpochDay(lastEpochDay),
  kwh,
  quality: 'measured',
  isComplete: true,
});

export const selectPeriodsInRange = (
  periods: Period[],
  range: DateRange | undefined,
): Period[] =>
  periods.filter(
    ({ from, to }) =>
      !range || (isInRange(from, range) && isInRange(to, range)),
  );
