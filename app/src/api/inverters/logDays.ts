import type { IsoDate } from '@sonnensoll/core/calendar';
import { MS_PER_HOUR, toEpochDay } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import { getElapsedShare, MAX_MISSING_SHARE } from '@sonnensoll/core/solar';

import { getLogDate, getRangeBounds, selectIntervals } from './history';
import type { LogDay, LogInterval } from './readings';

const MAX_IDLE_POWER_KW = 0.1;
/**
 * On a dark day an inverter and its logger start late and stop early. They may
 * miss this share of a clear day before an idle first or after an idle last record.
 */
const MAX_SLEEP_SHARE = 0.25;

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
