import type { DateRange, IsoDate } from '../calendar';
import {
  addDays,
  countDays,
  doRangesOverlap,
  isInRange,
  listDates,
} from '../calendar';
import { listActiveFaces } from '../expectation';
import { sumBy } from '../math';
import type { Tariffs } from '../prices';
import type { PvSystem } from '../system';
import type { SystemTimeline } from '../verdict';
import type { DailyYield, YieldQuality, YieldSpan } from '../yields';
import type { EnergyValue } from './valuation';
import { getSelfUseShare, valueEnergy } from './valuation';

export interface HistorySource extends SystemTimeline {
  system: PvSystem;
  tariffs: Tariffs;
  spans: readonly YieldSpan[];
  /** Returns undefined unless an energy meter covers the day. */
  getFeedInKwh: (date: IsoDate, yieldKwh: number) => number | undefined;
}

/** A day with a yield. */
export interface HistoryDay {
  date: IsoDate;
  value: EnergyValue;
  quality: YieldQuality;
  /** The days that share one measured total with this day. */
  sourceRange: DateRange;
  isPartDay: boolean;
  isExcused: boolean;
  isFeedInMetered: boolean;
  kwp: number;
  expectedKwh: number | undefined;
  gridFactor: number | undefined;
}

export const hasStarted = (system: PvSystem, date: IsoDate): boolean =>
  listActiveFaces(system, date).length > 0;

/** A yield from before the start date is attributed to the whole system. */
const getInstalledKwp = (system: PvSystem, date: IsoDate): number =>
  sumBy(listActiveFaces(system, date), face => face.kwpShare) || system.kwp;

export const listHistoryDays = (
  source: HistorySource,
  range: DateRange,
): HistoryDay[] => {
  const { system, tariffs, getDailyYield } = source;
  // As in the yield ledger, a day belongs to the shortest span around it.
  const spans = source.spans
    .filter(span => doRangesOverlap(span, range))
    .sort((first, second) => countDays(first) - countDays(second));

  const getSourceRange = (date: IsoDate, day: DailyYield): DateRange => {
    if (day.quality === 'measured') {
      return { from: date, to: date };
    }
    const span =
      day.isSpanShare && spans.find(candidate => isInRange(date, candidate));
    // For a counter gap, the adjacent days tell whether it leaves the month.
    const getGapBound = (dayOffset: number): IsoDate => {
      const adjacentDate = addDays(date, dayOffset);
      return getDailyYield(adjacentDate)?.quality === day.quality
        ? adjacentDate
        : date;
    };
    return span ?? { from: getGapBound(-1), to: getGapBound(1) };
  };

  return listDates(range).flatMap(date => {
    const day = getDailyYield(date);
    if (!day) {
      return [];
    }
    const { kwh, quality } = day;
    const systemDay = source.getSystemDay(date);
    const meteredKwh = source.getFeedInKwh(date, kwh);
    // A battery can export more than the system produced on that day.
    const feedInKwh =
      meteredKwh === undefined
        ? kwh * (1 - getSelfUseShare(system))
        : Math.min(kwh, meteredKwh);
    return {
      date,
      value: valueEnergy({ kwh, feedInKwh }, tariffs, date),
      quality,
      sourceRange: getSourceRange(date, day),
      isPartDay: quality === 'provisional' && !day.isSpanShare,
      isExcused: source.isExcused(date),
      isFeedInMetered: meteredKwh !== undefined,
      kwp: systemDay?.activeKwp ?? getInstalledKwp(system, date),
      expectedKwh: systemDay?.expectedKwh,
      gridFactor: systemDay?.gridFactor,
    };
  });
};
