import {
  countHoursInDay,
  fromEpochDay,
  getDayStartMs,
  getUtcOffsetMs,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '../../calendar';
import type { ParsedTimestamp } from '../cells/timestamps';
import { memoize } from '../collections';

export interface LocalTime {
  /** The local date. */
  epochDay: number;
  timestampMs: number;
}

type TimeResolver = (
  epochDay: number,
  time: ParsedTimestamp['time'],
) => LocalTime;

/** The clock skips or repeats the hour from 02:00. */
const CLOCK_CHANGE_START_MS = 2 * MS_PER_HOUR;
const CLOCK_CHANGE_END_MS = 3 * MS_PER_HOUR;

/**
 * The resolver must be called oldest row first: it takes the second occurrence
 * of a time in autumn's repeated hour as standard time.
 */
export const createTimeResolver = (timeZone: string): TimeResolver => {
  const getDay = memoize((epochDay: number) => {
    const date = fromEpochDay(epochDay);
    return {
      startMs: getDayStartMs(date, timeZone),
      clockShiftMs: (countHoursInDay(date, timeZone) - 24) * MS_PER_HOUR,
    };
  });
  const seenTimestamps = new Set<number>();

  return (epochDay, time) => {
    const clockMs = time?.clockMs ?? 0;
    if (time?.utcOffsetMs !== undefined) {
      const timestampMs = epochDay * MS_PER_DAY + clockMs - time.utcOffsetMs;
      const localMs = timestampMs + getUtcOffsetMs(timestampMs, timeZone);
      return { epochDay: Math.floor(localMs / MS_PER_DAY), timestampMs };
    }
    const { startMs, clockShiftMs } = getDay(epochDay);
    const timestampMs = startMs + clockMs;
    if (clockShiftMs === 0 || clockMs < CLOCK_CHANGE_START_MS) {
      return { epochDay, timestampMs };
    }
    const isAfterChange =
      clockMs >= CLOCK_CHANGE_END_MS || seenTimestamps.has(timestampMs);
    seenTimestamps.add(timestampMs);
    return {
      epochDay,
      timestampMs: timestampMs + (isAfterChange ? clockShiftMs : 0),
    };
  };
};
