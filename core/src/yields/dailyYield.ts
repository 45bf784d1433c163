import type { DateRange, IsoDate } from '../calendar';

/**
 * How a day's energy is known, which decides what it may be used for.
 *
 * - `measured`: counted for this very day. Usable for everything.
 * - `estimated`: share of a counter gap of up to 7 days. No records.
 * - `spread`: share of a longer span. Feeds monthly verdicts, but no alerts.
 * - `provisional`: a part day, or a share of a span that still lacks weather.
 *   Counts for totals only.
 */
export type YieldQuality = 'measured' | 'estimated' | 'spread' | 'provisional';

export interface DailyYield {
  kwh: number;
  quality: YieldQuality;
  /** Set on a day that got its energy from a `YieldSpan`. */
  isSpanShare?: true;
}

/** A date without an entry is unknown, never zero. */
export type DailyYields = ReadonlyMap<IsoDate, DailyYield>;

/** Energy that is known only as a total over whole days. */
export interface YieldSpan extends DateRange {
  kwh: number;
}

export type GetDailyYield = (date: IsoDate) => DailyYield | undefined;

const QUALITY_RANKS: Record<YieldQuality, number> = {
  measured: 0,
  estimated: 1,
  spread: 2,
  provisional: 3,
};

/** Returns the first of the candidates that have the best quality. */
export const pickBestYield = (
  candidates: readonly (DailyYield | undefined)[],
): DailyYield | undefined =>
  candidates.reduce(
    (best, candidate) =>
      candidate &&
      (!best || QUALITY_RANKS[candidate.quality] < QUALITY_RANKS[best.quality])
        ? candidate
        : best,
    undefined,
  );
