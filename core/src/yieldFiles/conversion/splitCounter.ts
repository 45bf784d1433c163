import { quantile } from 'simple-statistics';

import { MS_PER_DAY, MS_PER_HOUR } from '../../calendar';
import { mapPairs } from '../collections';
import { getMaxKwhPerDay } from './listConfirmations';
import type { Sample } from './readSamples';

/** A day's maximum takes at least this many hours to accumulate. */
const FULL_LOAD_HOURS = 8;
/** A step is a leap above this multiple of the counter's own good days. */
const LEAP_FACTOR = 8;
const MIN_LEAP_KWH_PER_DAY = 100;

/** Removes readings that leave the counter's course and return to it. */
const removeOutliers = (readings: Sample[]): Sample[] => {
  const plateaus: [Sample, ...Sample[]][] = [];
  readings.forEach(reading => {
    const plateau = plateaus.at(-1);
    if (plateau?.[0].value === reading.value) {
      plateau.push(reading);
    } else {
      plateaus.push([reading]);
    }
  });

  const kept: typeof plateaus = [];
  plateaus.forEach((plateau, index) => {
    const { value } = plateau[0];
    const previousValue = kept.at(-1)?.[0].value ?? 0;
    const isFall = value < previousValue;
    const isDropout =
      isFall && (plateaus[index + 1]?.[0].value ?? 0) >= previousValue;
    if (isDropout) {
      return;
    }
    const followsSpike =
      isFall && value >= (kept.at(-2)?.[0].value ?? Infinity);
    if (followsSpike) {
      kept.pop();
    }
    kept.push(plateau);
  });
  return kept.flat();
};

/** Without the system's power, the counter's own days give the limit. */
const estimateMaxKwhPerDay = (readings: Sample[]): number => {
  const dayStarts = readings.filter(
    ({ epochDay }, index) => epochDay !== readings[index - 1]?.epochDay,
  );
  const dailyRates = mapPairs(
    dayStarts,
    (previous, next) =>
      (next.value - previous.value) / (next.epochDay - previous.epochDay),
  ).filter(rate => rate > 0);
  if (dailyRates.length === 0) {
    return getMaxKwhPerDay();
  }
  return Math.min(
    getMaxKwhPerDay(),
    Math.max(MIN_LEAP_KWH_PER_DAY, LEAP_FACTOR * quantile(dailyRates, 0.6)),
  );
};

/**
 * A counter that stood still before a leap was frozen, and one that stands
 * still after a reset is not counting yet. Neither is a yield of zero.
 */
const trimAtBreaks = (
  run: Sample[],
  index: number,
  runs: Sample[][],
): Sample[] => {
  const values = run.map(({ value }) => value);
  const start = index > 0 ? values.lastIndexOf(values[0] ?? 0) : 0;
  const end =
    index < runs.length - 1
      ? values.indexOf(values.at(-1) ?? 0) + 1
      : run.length;
  return run.slice(start, end);
};

/** Splits `readings` into runs without a reset or a leap. */
export const splitCounter = (
  readings: Sample[],
  kwp: number | undefined,
): Sample[][] => {
  const validReadings = removeOutliers(readings);
  const maxKwhPerDay =
    kwp === undefined
      ? estimateMaxKwhPerDay(validReadings)
      : getMaxKwhPerDay(kwp);
  const isPossibleStep = (previous: Sample, next: Sample): boolean => {
    const durationMs = Math.max(
      MS_PER_HOUR,
      next.timestampMs - previous.timestampMs,
    );
    const dayCount = Math.max(
      durationMs / MS_PER_DAY,
      Math.min(1, durationMs / (FULL_LOAD_HOURS * MS_PER_HOUR)),
    );
    return (
      next.value >= previous.value &&
      next.value - previous.value <= maxKwhPerDay * dayCount
    );
  };

  const runs: Sample[][] = [];
  validReadings.forEach((reading, index) => {
    const previous = validReadings[index - 1];
    if (previous && isPossibleStep(previous, reading)) {
      runs.at(-1)?.push(reading);
    } else {
      runs.push([reading]);
    }
  });
  return runs.map(trimAtBreaks);
};
