import { MS_PER_DAY } from '../calendar';
import type { CounterReading } from './counterReading';
import { isContinuous } from './counterReading';

/** Readings that deviate for longer than this count as a lasting change. */
const MAX_BRIDGED_MS = 7 * MS_PER_DAY;

/** The time between two readings whose difference is real yield. */
export interface CounterSegment {
  start: CounterReading;
  end: CounterReading;
  /** Slightly negative in a night with battery losses. */
  kwh: number;
  /** The change in the battery's charge; null if it is unknown. */
  storedKwh: number | null;
  /** Whether a battery has moved an unknown part of `kwh` between days. */
  isTimeShifted: boolean;
}

const computeStoredKwh = (
  start: CounterReading,
  end: CounterReading,
): number | null =>
  start.socPct === null ||
  end.socPct === null ||
  end.batteryCapacityKwh === null
    ? null
    : ((end.socPct - start.socPct) / 100) * end.batteryCapacityKwh;

const createSegment = (
  start: CounterReading,
  end: CounterReading,
): CounterSegment => {
  const storedKwh = computeStoredKwh(start, end);
  const correctionKwh = end.isBehindBattery ? (storedKwh ?? 0) : 0;
  return {
    start,
    end,
    kwh: end.totalKwh - start.totalKwh + correctionKwh,
    storedKwh,
    isTimeShifted: end.isBehindBattery && storedKwh === null,
  };
};

/** Drops each reading whose value is not between those of consistent neighbours. */
const removeOutliers = (
  readings: readonly CounterReading[],
  kwp: number,
): CounterReading[] =>
  readings.filter(({ counterSetId, totalKwh }, index) => {
    const previous = readings[index - 1];
    const next = readings[index + 1];
    const isOutlier =
      previous?.counterSetId === counterSetId &&
      next !== undefined &&
      isContinuous(previous, next, kwp) &&
      (totalKwh < previous.totalKwh || totalKwh > next.totalKwh);
    return !isOutlier;
  });

/** Returns the first of `laterReadings` that continues `start`. */
const findSegmentEnd = (
  start: CounterReading,
  laterReadings: readonly CounterReading[],
  kwp: number,
): CounterReading | undefined => {
  let skipped: CounterReading | undefined;
  for (const reading of laterReadings) {
    const isTooLate =
      skipped !== undefined &&
      reading.timestampMs - start.timestampMs > MAX_BRIDGED_MS;
    if (isTooLate || reading.counterCount > start.counterCount) {
      return undefined;
    }
    // After enough time, a counter that has leapt would look plausible again.
    const continuesSkipped = skipped && isContinuous(skipped, reading, kwp);
    if (isContinuous(start, reading, kwp) && !continuesSkipped) {
      return reading;
    }
    skipped = reading;
  }
  return undefined;
};

/**
 * Returns segments that do not overlap. A transient counter fault is bridged,
 * and a lasting one leaves a gap. `readings` must be in ascending time order.
 */
export const listCounterSegments = (
  readings: readonly CounterReading[],
  kwp: number,
): CounterSegment[] => {
  const validReadings = removeOutliers(readings, kwp);
  const segments: CounterSegment[] = [];
  let coveredUntilMs = -Infinity;
  for (const [index, start] of validReadings.entries()) {
    if (start.timestampMs < coveredUntilMs) {
      continue;
    }
    const end = findSegmentEnd(start, validReadings.slice(index + 1), kwp);
    if (end) {
      segments.push(createSegment(start, end));
      coveredUntilMs = end.timestampMs;
    }
  }
  return segments;
};
