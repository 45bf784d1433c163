import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  GERMAN_TIME_ZONE,
  getUtcOffsetMs,
  getYear,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
} from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import type { Direction } from '@sonnensoll/core/solar';
import {
  computeCrossingTimes,
  computeSunDirection,
  computeSunPath,
  computeSunTimes,
} from '@sonnensoll/core/solar';

export const MINUTES_PER_HOUR = 60;
export const MINUTE_STEP = 5;

const NOON_MINUTE = 12 * MINUTES_PER_HOUR;

const ARC_SEGMENT_COUNT = 24;

/** Converts a German wall-clock time after 03:00, when any clock change is over. */
export const toTimestampMs = (date: IsoDate, minuteOfDay: number): number => {
  const utcMidnightMs = toEpochDay(date) * MS_PER_DAY;
  const offsetMs = getUtcOffsetMs(
    utcMidnightMs + MS_PER_DAY / 2,
    GERMAN_TIME_ZONE,
  );
  return utcMidnightMs + minuteOfDay * MS_PER_MINUTE - offsetMs;
};

export const getSolstices = (
  date: IsoDate,
): [summer: IsoDate, winter: IsoDate] => [
  `${getYear(date)}-06-21`,
  `${getYear(date)}-12-21`,
];

/** Samples the sun's direction from horizon to horizon. */
export const listArcDirections = (
  date: IsoDate,
  location: Coordinates,
): Direction[] => {
  const path = computeSunPath(toTimestampMs(date, NOON_MINUTE), location);
  const { sunriseMs, sunsetMs } = computeCrossingTimes(path, 0);
  const stepMs = (sunsetMs - sunriseMs) / ARC_SEGMENT_COUNT;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    computeSunDirection(path, sunriseMs + index * stepMs),
  );
};

/** Returns the current minute of the day in daylight, and noon at night. */
export const getInitialMinute = (
  today: IsoDate,
  nowMs: number,
  location: Coordinates,
): number => {
  const { sunriseMs, sunsetMs } = computeSunTimes(
    today,
    location,
    GERMAN_TIME_ZONE,
  );
  if (nowMs < sunriseMs || nowMs > sunsetMs) {
    return NOON_MINUTE;
  }
  const minuteOfDay = (nowMs - toTimestampMs(today, 0)) / MS_PER_MINUTE;
  return Math.round(minuteOfDay / MINUTE_STEP) * MINUTE_STEP;
};
