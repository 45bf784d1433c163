import type { IsoDate } from '../calendar';
import { getLocalDate, listDates } from '../calendar';
import type { GetSystemDay } from '../expectation';
import { isAtLeast, sumBy, sumValues } from '../math';
import type { YieldQuality } from '../yields';
import { computeSpanWeights, reduceExcusedWeights } from '../yields';
import { computeMaxDischargeKwh } from './counterReading';
import type { CounterSegment } from './counterSegments';
import type { DayProfile } from './dayProfile';
import { computeDayCoverage, MIN_WEIGHT } from './dayProfile';
import { estimateGridChargeKwh } from './gridCharge';

const MAX_ESTIMATED_GAP_DAYS = 7;
const MIN_WEATHER_COVERAGE = 0.9;
// Wide enough for a roof in the sun while its weather station is under clouds.
const MAX_PLAUSIBLE_RATIO = 3;
const PLAUSIBILITY_MARGIN_KWH_PER_KWP = 1;
/** A share of a day's light that is too small to matter. */
export const NEGLIGIBLE_DAY_SHARE = 0.02;
export interface SpreadContext {
  kwp: number;
  timeZone: string;
  getSystemDay: GetSystemDay;
  getDayProfile: (date: IsoDate) => DayProfile;
  /** Returns a day's yield from a source that is finer than `gapDayCount`. */
  getFinerKwh: (date: IsoDate, gapDayCount: number) => number | undefined;
  isExcused?: (date: IsoDate) => boolean;
}

/** The part of a segment that falls on one date. */
export interface SegmentShare {
  segment: CounterSegment;
  kwh: number;
  /** The share of the day's expected yield that lies within the segment. */
  dayCoverage: number;
  quality: YieldQuality;
  /** Whether `kwh` comes from a finer source. */
  isSuperseded: boolean;
}

const getGapQuality = (
  gapDayCount: number,
  isWeatherPending: boolean,
): YieldQuality => {
  if (isWeatherPending) {
    return 'provisional';
  }
  return gapDayCount <= MAX_ESTIMATED_GAP_DAYS ? 'estimated' : 'spread';
};

/** False if the weather makes a counter leap more likely than yield. */
const isPlausibleYield = (
  { kwh, storedKwh, end }: CounterSegment,
  expectedKwh: number,
  kwp: number,
): boolean =>
  kwh <=
  MAX_PLAUSIBLE_RATIO * expectedKwh +
    PLAUSIBILITY_MARGIN_KWH_PER_KWP * kwp +
    (storedKwh === null ? computeMaxDischargeKwh(end, kwp) : 0);

/** Returns each date's part of `kwh`. A shortfall goes to excused days first. */
const distributeEnergy = (
  kwh: number,
  days: { date: IsoDate; weight: number }[],
  isExcused: (date: IsoDate) => boolean,
): Map<IsoDate, number> => {
  const expectedWeights = days.map(day => day.weight);
  const reducedWeights = reduceExcusedWeights(
    expectedWeights,
    days.map(day => isExcused(day.date)),
    kwh,
  );
  const weights =
    sumValues(reducedWeights) > 0 ? reducedWeights : expectedWeights;
  const kwhPerWeight = kwh / sumValues(weights);
  return new Map(
    days.map(({ date }, index) => [date, (weights[index] ?? 0) * kwhPerWeight]),
  );
};

/**
 * Splits a segment's energy between its dates in proportion to the expectation.
 * Whole days that a finer source knows are subtracted first.
 */
export const spreadSegment = (
  segment: CounterSegment,
  {
    kwp,
    timeZone,
    getSystemDay,
    getDayProfile,
    getFinerKwh,
    isExcused = () => false,
  }: SpreadContext,
): Map<IsoDate, SegmentShare> => {
  const from = getLocalDate(segment.start.timestampMs, timeZone);
  const to = getLocalDate(segment.end.timestampMs, timeZone);
  const dates = listDates({ from, to });
  const gapDayCount = dates.length - 1;
  const { weights } = computeSpanWeights(dates, getSystemDay);
  const days = dates.map((date, index) => {
    const dayCoverage =
      date === from || date === to
        ? computeDayCoverage(segment, getDayProfile(date))
        : 1;
    const dayWeight = Math.max(weights[index] ?? 0, MIN_WEIGHT);
    const isWholeDay = dayCoverage >= 1 - NEGLIGIBLE_DAY_SHARE;
    return {
      date,
      dayCoverage,
      dayWeight,
      weight: dayCoverage * dayWeight,
      finerKwh: isWholeDay ? getFinerKwh(date, gapDayCount) : undefined,
    };
  });

  const totalWeight = sumBy(days, day => day.weight);
  const weatherCoverage =
    sumBy(days, day => (getSystemDay(day.date) ? day.dayCoverage : 0)) /
    sumBy(days, day => day.dayCoverage);
  const hasWeather = isAtLeast(weatherCoverage, MIN_WEATHER_COVERAGE);
  const expectedKwh = sumBy(days, day => day.finerKwh ?? day.weight);
  const gridChargeKwh = hasWeather
    ? estimateGridChargeKwh(segment, expectedKwh, kwp)
    : 0;
  const pvSegment = { ...segment, kwh: segment.kwh - gridChargeKwh };

  const openDays = days.filter(day => day.finerKwh === undefined);
  const remainingKwh = pvSegment.kwh - sumBy(days, day => day.finerKwh ?? 0);
  // A disagreement between two sources must not become the yield of a night.
  const kwhByDate = openDays.some(day => day.dayCoverage > NEGLIGIBLE_DAY_SHARE)
    ? distributeEnergy(remainingKwh, openDays, isExcused)
    : distributeEnergy(pvSegment.kwh, days, isExcused);

  // No weather can change the shares of a counter that stood still.
  const isWeatherPending = segment.kwh > 0 && !hasWeather;
  const gapQuality = getGapQuality(gapDayCount, isWeatherPending);
  const isPlausible =
    !hasWeather || isPlausibleYield(segment, totalWeight, kwp);
  const hasGridCharge =
    gridChargeKwh > 0 || (segment.isNightCharge && segment.isTimeShifted);

  return new Map(
    days.map(({ date, dayCoverage, dayWeight, weight, finerKwh }) => {
      const uncertainWeight = Math.min(weight, totalWeight - weight);
      const isExact = uncertainWeight <= NEGLIGIBLE_DAY_SHARE * dayWeight;
      const quality = isExact ? 'measured' : gapQuality;
      const share: SegmentShare = {
        segment: pvSegment,
        kwh: finerKwh ?? kwhByDate.get(date) ?? 0,
        dayCoverage,
        quality: isPlausible && !hasGridCharge ? quality : 'provisional',
        isSuperseded: finerKwh !== undefined,
      };
      return [date, share];
    }),
  );
};
