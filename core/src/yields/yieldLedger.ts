import type { IsoDate } from '../calendar';
import {
  countDaysBetween,
  doRangesOverlap,
  getYear,
  getYearRange,
  isInRange,
  listDates,
  toEpochDay,
} from '../calendar';
import type { GetSystemDay } from '../expectation';
import { sumValues } from '../math';
import type {
  DailyYield,
  DailyYields,
  GetDailyYield,
  YieldSpan,
} from './dailyYield';
import { computeSpanWeights, reduceExcusedWeights } from './spanWeights';

export interface YieldSources {
  /** Days from an inverter or an imported file. */
  getRecordedDay: GetDailyYield;
  /** Between spans of the same range, the first wins. */
  spans: readonly YieldSpan[];
  /** Loads further spans: those that overlap `year`. They follow `spans`. */
  loadSpans?: (year: number) => readonly YieldSpan[];
  getSystemDay: GetSystemDay;
  isActiveOn: (date: IsoDate) => boolean;
  isExcused?: (date: IsoDate) => boolean;
}

interface RankedSpan extends YieldSpan {
  rank: number;
}

/** Above every epoch day, so that a span's length outweighs its start. */
const RANK_PER_DAY = 1_000_000;

/** Lowest for the shortest span, which says most about each of its days. */
const getRank = ({ from, to }: YieldSpan): number =>
  countDaysBetween(from, to) * RANK_PER_DAY + toEpochDay(from);

/**
 * Merges a system's sources so that overlapping energy counts once. Recorded
 * days come first, then spans from the shortest to the longest: each spreads
 * what the finer sources leave of its total over the days they leave open.
 * Spans are spread on first use, so cost does not grow with the history.
 */
export const createYieldLedger = ({
  getRecordedDay,
  spans,
  loadSpans,
  getSystemDay,
  isActiveOn,
  isExcused = () => false,
}: YieldSources): GetDailyYield => {
  const spansByYear = new Map<number, RankedSpan[]>();
  const sharesByRank = new Map<number, DailyYields>();

  const listRankedSpans = (year: number): RankedSpan[] => {
    const cachedSpans = spansByYear.get(year);
    if (cachedSpans) {
      return cachedSpans;
    }
    const yearRange = getYearRange(year);
    const yearSpans = spans
      .filter(span => doRangesOverlap(span, yearRange))
      .concat(loadSpans?.(year) ?? [])
      .map(span => ({ ...span, rank: getRank(span) }))
      .sort((first, second) => first.rank - second.rank);
    spansByYear.set(year, yearSpans);
    return yearSpans;
  };

  const spreadSpan = (span: RankedSpan): DailyYields => {
    let remainingKwh = span.kwh;
    const openDates: IsoDate[] = [];
    for (const date of listDates(span)) {
      const finerDay = findDay(date, span.rank);
      if (finerDay) {
        remainingKwh -= finerDay.kwh;
      } else {
        openDates.push(date);
      }
    }
    const activeDates = openDates.filter(isActiveOn);
    const dates = activeDates.length > 0 ? activeDates : openDates;
    const { weights: expectedWeights, hasEnoughWeather } = computeSpanWeights(
      dates,
      getSystemDay,
    );
    const weights = reduceExcusedWeights(
      expectedWeights,
      dates.map(isExcused),
      remainingKwh,
    );
    const totalWeight = sumValues(weights);
    const getShare = (index: number): number =>
      totalWeight > 0 ? (weights[index] ?? 0) / totalWeight : 1 / dates.length;
    return new Map(
      dates.map((date, index) => [
        date,
        {
          kwh: Math.max(0, remainingKwh) * getShare(index),
          quality: hasEnoughWeather ? 'spread' : 'provisional',
          isSpanShare: true,
        },
      ]),
    );
  };

  const findDay = (
    date: IsoDate,
    rankLimit: number,
  ): DailyYield | undefined => {
    const recordedDay = getRecordedDay(date);
    if (recordedDay && recordedDay.quality !== 'provisional') {
      return recordedDay;
    }
    const span = listRankedSpans(getYear(date)).find(
      candidate => candidate.rank < rankLimit && isInRange(date, candidate),
    );
    if (!span) {
      return undefined;
    }
    const shares = sharesByRank.get(span.rank) ?? spreadSpan(span);
    sharesByRank.set(span.rank, shares);
    return shares.get(date);
  };

  return date => findDay(date, Infinity) ?? getRecordedDay(date);
};
