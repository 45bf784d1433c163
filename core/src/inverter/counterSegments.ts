import { MS_PER_DAY } from '../calendar';
import type { CounterReading } from './counterReading';
import { isContinuous } from './counterReading';
import type { PvSite } from './yieldLimits';
import { computeMaxYieldKwh } from './yieldLimits';

/** Readings that deviate for longer than this count as a lasting change. */
const MAX_BRIDGED_MS = 7 * MS_PER_DAY;
/** A battery's estimate of its charge drifts by less than this. */
const MAX_SOC_DRIFT_PCT = 5;
const NIGHT_CHARGE_WINDOW_MS = 7 * MS_PER_DAY;

/** The time between two readings whose difference is real yield. */
export interface CounterSegment {
  start: CounterReading;
  end: CounterReading;
  /** Slightly negative if battery losses exceed the yield. */
  kwh: number;
  /** The change in the battery's charge; null if it is unknown. */
  storedKwh: number | null;
  /** Whether a battery has moved an unknown part of `kwh` between days. */
  isTimeShifted: boolean;
  /** Set if the battery's charge rose without daylight, and so from the grid. */
  isNightCharge?: boolean;
  /** Set within a week of a night charge, when other charges are likely too. */
  isNearNightCharge?: boolean;
}

const computeSocRisePct = (
  start: CounterReading,
  end: CounterReading,
): number | null =>
  start.socPct === null || end.socPct === null
    ? null
    : end.socPct - start.socPct;

const computeStoredKwh = (
  start: CounterReading,
  end: CounterReading,
): number | null => {
  const risePct = computeSocRisePct(start, end);
  return risePct === null || end.batteryCapacityKwh === null
    ? null
    : (risePct / 100) * end.batteryCapacityKwh;
};

const createSegment = (
  start: CounterReading,
  end: CounterReading,
  site: PvSite,
): CounterSegment => {
  const storedKwh = computeStoredKwh(start, end);
  const kwh = end.totalKwh - start.totalKwh;
  const segment = { start, end, kwh, storedKwh, isTimeShifted: false };
  if (!end.isBehindBattery) {
    return segment;
  }
  const isNight =
    computeMaxYieldKwh(site, start.timestampMs, end.timestampMs) === 0;
  const isNightCharge =
    isNight && (computeSocRisePct(start, end) ?? 0) > MAX_SOC_DRIFT_PCT;
  if (storedKwh === null) {
    return { ...segment, isTimeShifted: true, isNightCharge };
  }
  // At night the balance holds only battery losses and charging from the grid.
  return { ...segment, kwh: isNight ? 0 : kwh + storedKwh, isNightCharge };
};

const markNearNightCharges = (segments: CounterSegment[]): CounterSegment[] => {
  const chargeTimesMs = segments
    .filter(segment => segment.isNightCharge)
    .map(segment => segment.end.timestampMs);
  const isNear = ({ start, end }: CounterSegment): boolean =>
    chargeTimesMs.some(
      timeMs =>
        timeMs >= start.timestampMs - NIGHT_CHARGE_WINDOW_MS &&
        timeMs <= end.timestampMs + NIGHT_CHARGE_WINDOW_MS,
    );
  return segments.map(segment =>
    isNear(segment) ? { ...segment, isNearNightCharge: true } : segment,
  );
};

/** Drops each reading whose value is not between those of consistent neighbours. */
const removeOutliers = (
  readings: readonly CounterReading[],
  site: PvSite,
): CounterReading[] =>
  readings.filter(({ counterSetId, totalKwh }, index) => {
    const previous = readings[index - 1];
    const next = readings[index + 1];
    const isOutlier =
      previous?.counterSetId === counterSetId &&
      next !== undefined &&
      (totalKwh < previous.totalKwh || totalKwh > next.totalKwh) &&
      isContinuous(previous, next, site);
    return !isOutlier;
  });

/** Returns the first of `laterReadings` that continues `start`. */
const findSegmentEnd = (
  start: CounterReading,
  laterReadings: readonly CounterReading[],
  site: PvSite,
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
    const continuesSkipped = skipped && isContinuous(skipped, reading, site);
    if (isContinuous(start, reading, site) && !continuesSkipped) {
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
  site: PvSite,
): CounterSegment[] => {
  const validReadings = removeOutliers(readings, site);
  const segments: CounterSegment[] = [];
  let coveredUntilMs = -Infinity;
  for (const [index, start] of validReadings.entries()) {
    if (start.timestampMs < coveredUntilMs) {
      continue;
    }
    const end = findSegmentEnd(start, validReadings.slice(index + 1), site);
    if (end) {
      segments.push(createSegment(start, end, site));
      coveredUntilMs = end.timestampMs;
    }
  }
  return markNearNightCharges(segments);
};
