import { MS_PER_HOUR } from '../calendar';
import type { PvSite } from './yieldLimits';
import { computeMaxYieldKwh } from './yieldLimits';

/** Some counters advance only every five minutes, or in steps of 0.1 kWh. */
const COUNTER_STEP_KWH_PER_KWP = 0.25;
const ASSUMED_BATTERY_KWH_PER_KWP = 3;

/** The lifetime counters behind one address at one instant. */
export interface CounterReading {
  timestampMs: number;
  /** Equal for readings of the same devices with the same kinds of counter. */
  counterSetId: string;
  counterCount: number;
  /** The sum of the yield counters. */
  totalKwh: number;
  /**
   * Whether stored energy reaches `totalKwh` only when it is discharged. Null
   * if the device cannot tell whether a battery feeds it.
   */
  isBehindBattery: boolean | null;
  socPct: number | null;
  batteryCapacityKwh: number | null;
  gridImportKwh: number | null;
  gridExportKwh: number | null;
}

/** Returns an upper bound of what a battery adds to the counter in one night. */
export const computeMaxDischargeKwh = (
  { isBehindBattery, batteryCapacityKwh }: CounterReading,
  kwp: number,
): number =>
  isBehindBattery === false
    ? 0
    : Math.max(batteryCapacityKwh ?? 0, ASSUMED_BATTERY_KWH_PER_KWP * kwp);

/** False after a reset, a wrap, a leap or a change of the devices. */
export const isContinuous = (
  earlier: CounterReading,
  later: CounterReading,
  site: PvSite,
): boolean => {
  const increaseKwh = later.totalKwh - earlier.totalKwh;
  return (
    earlier.counterSetId === later.counterSetId &&
    increaseKwh >= 0 &&
    increaseKwh <=
      computeMaxYieldKwh(site, earlier.timestampMs, later.timestampMs) +
        computeMaxDischargeKwh(later, site.kwp) +
        COUNTER_STEP_KWH_PER_KWP * site.kwp
  );
};

const isAtDiscontinuity = (
  readings: readonly CounterReading[],
  index: number,
  site: PvSite,
): boolean =>
  [index - 1, index].some(earlierIndex => {
    const earlier = readings[earlierIndex];
    const later = readings[earlierIndex + 1];
    return earlier && later && !isContinuous(earlier, later, site);
  });

/**
 * Keeps the first reading of each hour, the last reading, and both sides of
 * each discontinuity. `readings` must be in ascending time order.
 */
export const thinCounterReadings = (
  readings: readonly CounterReading[],
  site: PvSite,
): CounterReading[] => {
  const hourIndexes = readings.map(({ timestampMs }) =>
    Math.floor(timestampMs / MS_PER_HOUR),
  );
  return readings.filter(
    (_, index) =>
      hourIndexes[index] !== hourIndexes[index - 1] ||
      index === readings.length - 1 ||
      isAtDiscontinuity(readings, index, site),
  );
};

/**
 * Reduces one day's readings to the two that enclose its daylight most closely,
 * and both sides of each discontinuity. Each night then stays its own segment.
 */
export const compactCounterReadings = (
  readings: readonly CounterReading[],
  site: PvSite,
): CounterReading[] => {
  const followsDaylight = readings.map(
    ({ timestampMs }, index) =>
      computeMaxYieldKwh(
        site,
        readings[index - 1]?.timestampMs ?? timestampMs,
        timestampMs,
      ) > 0,
  );
  const dawnIndex = Math.max(0, followsDaylight.indexOf(true) - 1);
  const duskIndex = followsDaylight.lastIndexOf(true);
  return readings.filter(
    (_, index) =>
      index === dawnIndex ||
      index === duskIndex ||
      isAtDiscontinuity(readings, index, site),
  );
};
