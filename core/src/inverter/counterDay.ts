import { sumBy } from '../math';
import type { DailyYield, YieldQuality } from '../yields';
import type { SegmentShare } from './spreadSegment';
import { NEGLIGIBLE_DAY_SHARE } from './spreadSegment';

const getDayQuality = (shares: readonly SegmentShare[]): YieldQuality => {
  const hasQuality = (quality: YieldQuality): boolean =>
    shares.some(share => share.quality === quality);
  const dayCoverage = sumBy(shares, share => share.dayCoverage);
  if (dayCoverage < 1 - NEGLIGIBLE_DAY_SHARE || hasQuality('provisional')) {
    return 'provisional';
  }
  if (
    hasQuality('spread') ||
    shares.some(({ segment }) => segment.isTimeShifted)
  ) {
    return 'spread';
  }
  return hasQuality('estimated') ? 'estimated' : 'measured';
};

/** Adds up the shares of one date. Undefined if a finer source has the day. */
export const computeCounterDay = (
  shares: readonly SegmentShare[],
): DailyYield | undefined => {
  if (shares.length === 0 || shares.some(share => share.isSuperseded)) {
    return undefined;
  }
  const kwh = sumBy(shares, share => share.kwh);
  return { kwh: Math.max(0, kwh), quality: getDayQuality(shares) };
};
