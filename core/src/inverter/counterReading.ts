import { MS_PER_DAY, MS_PER_HOUR } from '../calendar';

// Well above what modules can deliver, so that only a counter fault exceeds them.
const MAX_KWH_PER_KWP_AND_DAY = 10;
const MAX_KWH_PER_KWP_AND_HOUR = 1.5;
/** Some counters advance only every five minutes, or in steps of 0.1 kWh. */
const COUNTER_STEP_KWH_PER_KWP = 0.25;

/** The lifetime counters behind one address at one instant. */
export interface CounterReading {
  timestampMs: number;
  /** Equal for readings of the same devices with the same kinds of counter. */
  counterSetId: string;
  counterCount: number;
  /** The sum of the yield counters. */
  totalKwh: number;
  /** Whether stored energy reaches `totalKwh` only when it is discharged. */
  isBehindBattery: boolean;
  socPct: number | null;
  batteryCapacityKwh: number | null;
  gridImportKwh: number | null;
  gridExportKwh: number | null;
}

export const computeMaxYieldKwh = (kwp: number, durationMs: number): number => {
  const wholeDayCount = Math.floor(durationMs / MS_PER_DAY);
  const remainingHours = (durationMs % MS_PER_DAY) / MS_PER_HOUR;
  const remainderKwhPerKwp = Math.min(
    MAX_KWH_PER_KWP_AND_DAY,
    remainingHours * MAX_KWH_PER_KWP_AND_HOUR + COUNTER_STEP_KWH_PER_KWP,
  );
  return kwp * (wholeDayCount * MAX_KWH_PER_KWP_AND_DAY + remainderKwhPerKwp);
};

/** False after a reset, a wrap, a leap or a change of the devices. */
export const isContinuous = (
  earlier: CounterReading,
  later: CounterReading,
  kwp: number,
): boolean => {
  const increaseKwh = later.totalKwh - earlier.totalKwh;
  const durationMs = later.timestampMs - earlier.timestampMs;
  return (
    earlier.counterSetId === later.counterSetId &&
    increaseKwh >= 0 &&
    increaseKwh <= computeMaxYieldKwh(kwp, durationMs)
  );
};

/**
 * Keeps the first reading of each `intervalMs`, the last reading, and both
 * sides of each discontinuity. `readings` must be in ascending time order.
 */
export const thinCounterReadings = (
  readings: readonly CounterReading[],
  intervalMs: number,
  kwp: number,
): CounterReading[] => {
  const getIntervalIndex = ({ timestampMs }: CounterReading): number =>
    Math.floor(timestampMs / intervalMs);
  return readings.filter((reading, index) => {
    const previous = readings[index - 1];
    const next = readings[index + 1];
    return (
      !previous ||
      !next ||
      getIntervalIndex(previous) !== getIntervalIndex(reading) ||
      !isContinuous(previous, reading, kwp) ||
      !isContinuous(reading, next, kwp)
    );
  });
};
