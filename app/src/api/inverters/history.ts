import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  countDays,
  countDaysBetween,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getLocalDate,
  isInRange,
  MS_PER_HOUR,
  toEpochDay,
} from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import { getElapsedShare, MAX_MISSING_SHARE } from '@sonnensoll/core/solar';

import type { LogReader, LogResolution } from './driver';
import type { LogDay, LogEntries, LogInterval } from './readings';

/** No device tells where its log ends. A shorter gap counts as an outage. */
const LOG_END_EMPTY_DAY_COUNT = 60;
const MAX_IDLE_POWER_KW = 0.1;
/**
 * On a dark day an inverter and its logger start late and stop early. They may
 * miss this share of a clear day before an idle first or after an idle last record.
 */
const MAX_SLEEP_SHARE = 0.25;

/** Plain JSON, so that a back-fill can resume after a restart. */
export interface HistoryCursor {
  /** The newest date that has not been read yet. */
  date: IsoDate;
  /** The number of consecutive days without entries just after `date`. */
  emptyDayCount: number;
}

export interface HistoryQuery {
  /** `day` omits the intervals and is faster. It may change between pages. */
  resolution: LogResolution;
  /** `nextCursor` of the previous page. Without it, paging starts today. */
  cursor?: HistoryCursor;
  /** Without it, paging continues to the end of the log. */
  oldestDate?: IsoDate;
}

export interface HistoryPage extends LogEntries {
  range: DateRange;
  /** Leads to the next older page. Null after the last page. */
  nextCursor: HistoryCursor | null;
}

export const getLogDate = (timestampMs: number): IsoDate =>
  getLocalDate(timestampMs, GERMAN_TIME_ZONE);

/** `endMs` is the midnight that follows `range.to`. */
export const getRangeBounds = ({
  from,
  to,
}: DateRange): { startMs: number; endMs: number } => ({
  startMs: getDayStartMs(from, GERMAN_TIME_ZONE),
  endMs: getDayStartMs(addDays(to, 1), GERMAN_TIME_ZONE),
});

const selectIntervals = (
  intervals: LogInterval[],
  range: DateRange,
): LogInterval[] => {
  const bounds = getRangeBounds(range);
  return intervals.filter(
    ({ startMs }) => startMs >= bounds.startMs && startMs < bounds.endMs,
  );
};

/** Adds up chronological intervals by the date on which they start. */
export const sumIntervalsByDay = (intervals: LogInterval[]): LogDay[] => {
  const days: LogDay[] = [];
  let day: LogDay | undefined;
  let dayEndMs = 0;
  for (const { startMs, yieldKwh } of intervals) {
    if (yieldKwh === null) {
      continue;
    }
    if (!day || startMs >= dayEndMs) {
      const date = getLogDate(startMs);
      dayEndMs = getRangeBounds({ from: date, to: date }).endMs;
      day = { date, yieldKwh: 0, isPartial: false };
      days.push(day);
    }
    day.yieldKwh += yieldKwh;
  }
  return days;
};

const isIdle = ({ startMs, endMs, yieldKwh }: LogInterval): boolean =>
  (yieldKwh ?? 0) < (MAX_IDLE_POWER_KW * (endMs - startMs)) / MS_PER_HOUR;

const hasDaylightGap = (
  date: IsoDate,
  allIntervals: LogInterval[],
): boolean => {
  const epochDay = toEpochDay(date);
  const intervals = selectIntervals(allIntervals, { from: date, to: date });
  const loggedShare = sumBy(intervals, interval => {
    const startShare = getElapsedShare(epochDay, interval.startMs);
    const endShare = getElapsedShare(epochDay, interval.endMs);
    const sleepShare = isIdle(interval) ? MAX_SLEEP_SHARE : 0;
    const morningShare =
      interval === intervals[0] ? Math.min(sleepShare, startShare) : 0;
    const eveningShare =
      interval === intervals.at(-1) ? Math.min(sleepShare, 1 - endShare) : 0;
    return morningShare + (endShare - startShare) + eveningShare;
  });
  return 1 - loggedShare > MAX_MISSING_SHARE;
};

/**
 * For logs without a counter, which lack the energy of a gap. An interval
 * without yield is no gap: the logger ran, so the inverter did not.
 */
export const listLoggedDays = (intervals: LogInterval[]): LogDay[] =>
  sumIntervalsByDay(intervals).map(day => ({
    ...day,
    isPartial: hasDaylightGap(day.date, intervals),
  }));

/** Today is unfinished, and logging may have begun midway through a day. */
const markPartialDays = (days: LogDay[], today: IsoDate): LogDay[] => {
  const loggedDates = new Set(days.map(({ date }) => date));
  return days.map(day => ({
    ...day,
    isPartial:
      day.isPartial ||
      day.date >= today ||
      !loggedDates.has(addDays(day.date, -1)),
  }));
};

const getPageRange = (
  to: IsoDate,
  dayCount: number,
  oldestDate: IsoDate | undefined,
): DateRange => {
  const remainingDayCount = oldestDate
    ? Math.max(1, countDays({ from: oldestDate, to }))
    : dayCount;
  return { from: addDays(to, 1 - Math.min(dayCount, remainingDayCount)), to };
};

export const readHistoryPage = async (
  logReader: LogReader,
  { resolution, cursor, oldestDate }: HistoryQuery,
  today: IsoDate,
): Promise<HistoryPage> => {
  const dayCount = logReader.pageDayCount[resolution];
  const range = getPageRange(cursor?.date ?? today, dayCount, oldestDate);
  const previousDate = addDays(range.from, -1);
  const entries = await logReader.readRange(
    { from: previousDate, to: range.to },
    resolution,
  );

  const days = markPartialDays(entries.days, today).filter(({ date }) =>
    isInRange(date, range),
  );
  const emptyDayCount = days[0]
    ? countDaysBetween(range.from, days[0].date)
    : (cursor?.emptyDayCount ?? 0) + dayCount;
  const isLastPage =
    emptyDayCount >= LOG_END_EMPTY_DAY_COUNT ||
    (oldestDate !== undefined && range.from <= oldestDate);

  return {
    range,
    yieldKind: entries.yieldKind,
    batteryInputIds: entries.batteryInputIds,
    days,
    intervals:
      resolution === 'interval'
        ? selectIntervals(entries.intervals, range)
        : [],
    nextCursor: isLastPage ? null : { date: previousDate, emptyDayCount },
  };
};
