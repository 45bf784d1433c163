import type { IsoDate } from '../calendar';
import { getDayStartMs, MS_PER_HOUR } from '../calendar';
import type { SystemDay } from '../expectation';
import type { Coordinates } from '../location';
import { sumValues } from '../math';
import { computeClearSkyHoursKwhM2 } from '../solar';
import type { CounterSegment } from './counterSegments';

/** Keeps weights positive, so that a segment at night is split by time. */
export const MIN_WEIGHT = 1e-6;

/** How a day's expected yield is distributed over its hours. */
export interface DayProfile {
  startMs: number;
  /** One value per hour from local midnight. They add up to 1. */
  hourShares: number[];
}

/** Uses the hourly expectation, or the sun's height until that has arrived. */
export const computeDayProfile = (
  date: IsoDate,
  systemDay: SystemDay | undefined,
  coordinates: Coordinates,
  timeZone: string,
): DayProfile => {
  const weights = (
    systemDay?.hours?.expectedKwh ??
    computeClearSkyHoursKwhM2(date, coordinates, timeZone)
  ).map(weight => Math.max(weight, MIN_WEIGHT));
  const totalWeight = sumValues(weights);
  return {
    startMs: getDayStartMs(date, timeZone),
    hourShares: weights.map(weight => weight / totalWeight),
  };
};

/** Returns the fraction of the hour that lies within `segment`. */
export const computeHourOverlap = (
  { start, end }: CounterSegment,
  hourStartMs: number,
): number => {
  const startMs = Math.max(start.timestampMs, hourStartMs);
  const endMs = Math.min(end.timestampMs, hourStartMs + MS_PER_HOUR);
  return Math.max(0, endMs - startMs) / MS_PER_HOUR;
};

export const computeDayCoverage = (
  segment: CounterSegment,
  { startMs, hourShares }: DayProfile,
): number =>
  sumValues(
    hourShares.map(
      (share, hourIndex) =>
        share * computeHourOverlap(segment, startMs + hourIndex * MS_PER_HOUR),
    ),
  );
