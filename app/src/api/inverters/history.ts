import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  countDays,
  countDaysBetween,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getLocalDate,
  isInRange,
} from '@sonnensoll/core/calendar';

import type { LogReader, LogResolution } from './driver';
import type { LogDay, LogEntries, LogInterval } from './readings';

/** No device tells where its log ends. A shorter gap counts as an outage. */
const LOG_END_EMPTY_DAY_COUNT = 60;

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

export const selectIntervals = (
  intervals: LogInterval[],
  range: DateRange,
): LogInterval[] => {
  const bounds = getRangeBounds(range);
  return intervals.filter(
    ({ startMs }) => startMs >= bounds.startMs && startMs < bounds.endMs,
  );
};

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
