// Turns several rows per day into days.
import { median } from 'simple-statistics';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../calendar';
import { groupBy } from '../../collections';
import { getElapsedShare, MAX_MISSING_SHARE } from '../../solar';
import { mapPairs, selectProbes } from '../collections';
import type { Period } from './period';
import { createPeriod } from './period';
import type { Sample } from './readSamples';

type DaySamples = [Sample, ...Sample[]];

/** The time from a sample on that is accounted for, and its energy. */
type MeasureInterval = (
  sample: Sample,
  gapMs: number,
  nextValue: number,
) => { durationMs: number; kwh: number };

const MAX_STEP_MS = MS_PER_HOUR;
const MAX_INTERPOLATED_GAP_MS = 15 * MS_PER_MINUTE;
const MIN_REGULAR_SHARE = 0.8;

const describeSteps = (
  samples: Sample[],
): { stepMs: number; isRegular: boolean } => {
  const gaps = selectProbes(
    mapPairs(
      samples,
      (previous, next) => next.timestampMs - previous.timestampMs,
    ),
  );
  const stepMs = gaps.length > 0 ? Math.min(MAX_STEP_MS, median(gaps)) : 0;
  const regularCount = gaps.filter(gapMs => gapMs % stepMs === 0).length;
  return { stepMs, isRegular: regularCount >= MIN_REGULAR_SHARE * gaps.length };
};

const mapDays = (
  samples: Sample[],
  measureDay: (
    daySamples: DaySamples,
    epochDay: number,
  ) => { kwh: number; missingShare: number },
): Period[] =>
  [...groupBy(samples, ({ epochDay }) => epochDay)].map(
    ([epochDay, daySamples]) => {
      const { kwh, missingShare } = measureDay(daySamples, epochDay);
      return {
        ...createPeriod(epochDay, epochDay, kwh),
        isComplete: missingShare <= MAX_MISSING_SHARE,
      };
    },
  );

const sumIntervals = (
  samples: Sample[],
  measureInterval: MeasureInterval,
): Period[] =>
  mapDays(samples, (daySamples, epochDay) => {
    let kwh = 0;
    let missingShare = getElapsedShare(epochDay, daySamples[0].timestampMs);
    daySamples.forEach((sample, index) => {
      const next = daySamples[index + 1];
      const nextMs = next?.timestampMs ?? Infinity;
      const interval = measureInterval(
        sample,
        nextMs - sample.timestampMs,
        next?.value ?? 0,
      );
      const endMs = sample.timestampMs + interval.durationMs;
      kwh += interval.kwh;
      if (endMs < nextMs) {
        missingShare +=
          getElapsedShare(epochDay, nextMs) - getElapsedShare(epochDay, endMs);
      }
    });
    return { kwh, missingShare };
  });

/** A row lasts until the next one, unless rows are missing between them. */
const getRowDurationMs = (gapMs: number, stepMs: number): number =>
  gapMs < 1.5 * stepMs ? gapMs : stepMs;

export const sumIntervalEnergy = (samples: Sample[]): Period[] => {
  const { stepMs } = describeSteps(samples);
  return sumIntervals(samples, ({ value }, gapMs) => ({
    durationMs: getRowDurationMs(gapMs, stepMs),
    kwh: value,
  }));
};

/**
 * Rows at regular steps are interval means. Rows at irregular times are
 * instantaneous readings, which are integrated by the trapezoidal rule.
 */
export const integratePower = (samples: Sample[]): Period[] => {
  const { stepMs, isRegular } = describeSteps(samples);
  const maxGapMs = Math.max(MAX_INTERPOLATED_GAP_MS, 1.5 * stepMs);
  const isolatedRowMs = isRegular ? stepMs : 0;
  return sumIntervals(samples, ({ value }, gapMs, nextValue) => {
    const durationMs = gapMs <= maxGapMs ? gapMs : isolatedRowMs;
    const meanKw = isRegular ? value : (value + nextValue) / 2;
    return { durationMs, kwh: (meanKw * durationMs) / MS_PER_HOUR };
  });
};

/**
 * Takes each day's highest reading after noon: a day counter may show the
 * previous day's total until the inverter starts, and zero after it stops.
 */
export const readDayCounter = (samples: Sample[]): Period[] =>
  mapDays(samples, (daySamples, epochDay) => {
    const afternoon = daySamples.filter(
      ({ timestampMs }) => getElapsedShare(epochDay, timestampMs) >= 0.5,
    );
    const highest = afternoon.reduce(
      (best, sample) => (sample.value >= best.value ? sample : best),
      afternoon[0] ?? daySamples.at(-1) ?? daySamples[0],
    );
    return {
      kwh: highest.value,
      missingShare: 1 - getElapsedShare(epochDay, highest.timestampMs),
    };
  });
