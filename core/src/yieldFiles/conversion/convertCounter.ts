import { getElapsedShare, MAX_MISSING_SHARE } from '../../solar';
import { mapPairs } from '../collections';
import type { Period } from './period';
import { createPeriod } from './period';
import type { Sample } from './readSamples';

/** Returns the epoch day at whose start a reading applies, if any. */
export type GetBoundaryDay = (reading: Sample) => number | undefined;

/** For occasional readings, which count from the nearest night. */
export const getNearestBoundary: GetBoundaryDay = ({ epochDay, timestampMs }) =>
  epochDay + Math.round(getElapsedShare(epochDay, timestampMs));

/** For a logger's readings, of which those in daylight separate no days. */
export const getNightBoundary: GetBoundaryDay = ({ epochDay, timestampMs }) => {
  const share = getElapsedShare(epochDay, timestampMs);
  return Math.min(share, 1 - share) <= MAX_MISSING_SHARE
    ? epochDay + Math.round(share)
    : undefined;
};

const listPartialPeriod = (
  start: Sample,
  end: Sample,
  epochDay: number,
): Period[] =>
  end.value > start.value
    ? [
        {
          ...createPeriod(epochDay, epochDay, end.value - start.value),
          isComplete: false,
        },
      ]
    : [];

/** Converts readings that never fall or leap to days, and spans across gaps. */
export const convertCounterRun = (
  run: Sample[],
  getBoundaryDay: GetBoundaryDay,
): Period[] => {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) {
    return [];
  }
  // Of a night's readings, the last before sunrise is the best; else the first.
  const boundaries = new Map<number, Sample>();
  run.forEach(reading => {
    const day = getBoundaryDay(reading);
    if (
      day !== undefined &&
      (!boundaries.has(day) || getElapsedShare(day, reading.timestampMs) === 0)
    ) {
      boundaries.set(day, boundaries.get(day) === first ? first : reading);
    }
  });

  const readings = [...boundaries.values()];
  return [
    ...listPartialPeriod(first, readings[0] ?? last, first.epochDay),
    ...mapPairs([...boundaries], ([startDay, start], [endDay, end]) =>
      createPeriod(startDay, endDay - 1, end.value - start.value),
    ),
    ...listPartialPeriod(readings.at(-1) ?? last, last, last.epochDay),
  ];
};
