import { MS_PER_HOUR } from '../calendar';
import { isAtLeast, sumBy, sumValues } from '../math';
import type { CounterSegment } from './counterSegments';
import type { DayProfile } from './dayProfile';
import { computeHourOverlap } from './dayProfile';
import type { EnergyHour, HourChannel } from './energyHour';
import { createEnergyHour } from './energyHour';
import type { SegmentShare } from './spreadSegment';

// The longest gaps between two readings that still say something about an hour.
const MAX_PV_GAP_HOURS = 8 * 24;
const MAX_GRID_GAP_HOURS = 36;
const MAX_BATTERY_GAP_HOURS = 3;
/** Above any house connection, so more is a counter leap. */
const MAX_GRID_KW = 200;

/** What one segment contributes to one hour. */
interface HourPart extends Record<HourChannel, number | null> {
  overlap: number;
}

const getDurationHours = ({ start, end }: CounterSegment): number =>
  (end.timestampMs - start.timestampMs) / MS_PER_HOUR;

const computeGridKwh = (
  segment: CounterSegment,
  counter: 'gridImportKwh' | 'gridExportKwh',
  fraction: number,
): number | null => {
  const startKwh = segment.start[counter];
  const endKwh = segment.end[counter];
  const durationHours = getDurationHours(segment);
  const isUsable =
    startKwh !== null &&
    endKwh !== null &&
    durationHours <= MAX_GRID_GAP_HOURS &&
    endKwh >= startKwh &&
    endKwh - startKwh <= MAX_GRID_KW * durationHours;
  return isUsable ? (endKwh - startKwh) * fraction : null;
};

const computeSocPct = (
  segment: CounterSegment,
  hourEndMs: number,
): number | null => {
  const { start, end } = segment;
  if (end.timestampMs <= hourEndMs) {
    return end.socPct;
  }
  if (
    start.socPct === null ||
    end.socPct === null ||
    getDurationHours(segment) > MAX_BATTERY_GAP_HOURS
  ) {
    return null;
  }
  const elapsedFraction =
    (hourEndMs - start.timestampMs) / (end.timestampMs - start.timestampMs);
  return start.socPct + (end.socPct - start.socPct) * elapsedFraction;
};

/** Returns the yield that `share` contributes to the hour at `hourIndex`. */
export const computeShareHourKwh = (
  { segment, kwh, dayCoverage }: SegmentShare,
  { startMs, hourShares }: DayProfile,
  hourIndex: number,
): number => {
  const coveredShare =
    (hourShares[hourIndex] ?? 0) *
    computeHourOverlap(segment, startMs + hourIndex * MS_PER_HOUR);
  return coveredShare > 0 ? (Math.max(0, kwh) * coveredShare) / dayCoverage : 0;
};

const computeHourPart = (
  share: SegmentShare,
  profile: DayProfile,
  hourIndex: number,
): HourPart => {
  const { segment } = share;
  const hourStartMs = profile.startMs + hourIndex * MS_PER_HOUR;
  const durationHours = getDurationHours(segment);
  const overlap = computeHourOverlap(segment, hourStartMs);
  const pvKwh = computeShareHourKwh(share, profile, hourIndex);
  const timeFraction = overlap / durationHours;
  const yieldFraction = segment.kwh > 0 ? pvKwh / segment.kwh : timeFraction;
  const storedKwh =
    segment.storedKwh !== null && durationHours <= MAX_BATTERY_GAP_HOURS
      ? segment.storedKwh * timeFraction
      : null;
  return {
    overlap,
    pvKwh: durationHours <= MAX_PV_GAP_HOURS ? pvKwh : null,
    gridImportKwh: computeGridKwh(segment, 'gridImportKwh', timeFraction),
    gridExportKwh: computeGridKwh(segment, 'gridExportKwh', yieldFraction),
    batteryChargeKwh: storedKwh === null ? null : Math.max(0, storedKwh),
    batteryDischargeKwh: storedKwh === null ? null : Math.max(0, -storedKwh),
    socPct: computeSocPct(segment, hourStartMs + MS_PER_HOUR),
  };
};

const combineParts = (
  parts: readonly HourPart[],
  channel: HourChannel,
): number | null => {
  const knownParts = parts.filter(part => part[channel] !== null);
  const values = knownParts.map(part => part[channel] ?? 0);
  if (channel === 'socPct') {
    return values.at(-1) ?? null;
  }
  const knownFraction = sumBy(knownParts, part => part.overlap);
  return isAtLeast(knownFraction, 1) ? sumValues(values) : null;
};

/**
 * Estimates a day's hours from its segment shares. Yield and export follow the
 * expectation, import and battery follow time. An hour with a gap is unknown.
 */
export const computeCounterHours = (
  shares: readonly SegmentShare[],
  profile: DayProfile,
): EnergyHour[] =>
  profile.hourShares.map((_, hourIndex) => {
    const parts = shares
      .map(share => computeHourPart(share, profile, hourIndex))
      .filter(part => part.overlap > 0);
    return createEnergyHour(channel => combineParts(parts, channel), true);
  });
