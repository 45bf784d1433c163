import type { IsoDate } from '../calendar';
import {
  getDayStartMs,
  getLocalDate,
  listDates,
  MS_PER_HOUR,
} from '../calendar';
import type { GetSystemDay, SystemDay } from '../expectation';
import type { Coordinates } from '../location';
import { isAtLeast, sumBy, sumValues } from '../math';
import { computeClearSkyHoursKwhM2 } from '../solar';
import type { YieldQuality } from '../yields';
import { computeSpanWeights, reduceExcusedWeights } from '../yields';
import { computeMaxDischargeKwh } from './counterReading';
import type { CounterSegment } from './counterSegments';

const MAX_ESTIMATED_GAP_DAYS = 7;
const MIN_WEATHER_COVERAGE = 0.9;
// Wide enough for a roof in the sun while its weather station is under clouds.
const MAX_PLAUSIBLE_RATIO = 3;
const PLAUSIBILITY_MARGIN_KWH_PER_KWP = 1;
// What a hybrid may exceed the expectation by before its purchases are suspected.
const GRID_CHARGE_MARGIN_SHARE = 0.3;
const GRID_CHARGE_MARGIN_KWH_PER_KWP = 0.25;
/** A share of a day's light that is too small to matter. */
export const NEGLIGIBLE_DAY_SHARE = 0.02;
/** Keeps weights positive, so that a segment at night is split by time. */
const MIN_WEIGHT = 1e-6;

/** How a day's expected yield is distributed over its hours. */
export interface DayProfile {
  startMs: number;
  /** One value per hour from local midnight. They add up to 1. */
  hourShares: number[];
}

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

/** Uses the hourly expectation, or the sun's height until that has arrived. */
export const computeDayProfile = (
  date: IsoDate,
  systemDay: SystemDay | undefined,
  coordinates: Coordinates,
  timeZone: string,
): DayProfile => {
  const weights = (
    systemDay?.hours?.expectedKwh ??
    computeClearSkyHoursKwhM2(date, coordinates, timeZone)
  ).map(weight => Math.max(weight, MIN_WEIGHT));
  const totalWeight = sumValues(weights);
  return {
    startMs: getDayStartMs(date, timeZone),
    hourShares: weights.map(weight => weight / totalWeight),
  };
};

/** Returns the fraction of the hour that lies within `segment`. */
export const computeHourOverlap = (
  { start, end }: CounterSegment,
  hourStartMs: number,
): number => {
  const startMs = Math.max(start.timestampMs, hourStartMs);
  const endMs = Math.min(end.timestampMs, hourStartMs + MS_PER_HOUR);
  return Math.max(0, endMs - startMs) / MS_PER_HOUR;
};

const computeDayCoverage = (
  segment: CounterSegment,
  { startMs, hourShares }: DayProfile,
): number =>
  sumValues(
    hourShares.map(
      (share, hourIndex) =>
        share * computeHourOverlap(segment, startMs + hourIndex * MS_PER_HOUR),
    ),
  );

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

/**
 * An AC counter behind a battery cannot tell purchased energy from yield. Returns
 * the clear excess over `expectedKwh` that the segment's purchases can explain.
 * Local sunshine causes such an excess too, so it needs a night charge as evidence.
 */
const estimateGridChargeKwh = (
  { kwh, storedKwh, start, end, isNearNightCharge }: CounterSegment,
  expectedKwh: number,
  kwp: number,
): number => {
  if (!isNearNightCharge || storedKwh === null) {
    return 0;
  }
  const maxChargeKwh =
    start.gridImportKwh === null || end.gridImportKwh === null
      ? storedKwh
      : end.gridImportKwh - start.gridImportKwh;
  const chargeKwh = Math.min(maxChargeKwh, kwh - expectedKwh);
  const marginKwh =
    GRID_CHARGE_MARGIN_SHARE * expectedKwh +
    GRID_CHARGE_MARGIN_KWH_PER_KWP * kwp;
  return chargeKwh > marginKwh ? chargeKwh : 0;
};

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
  const gridChargeKwh = hasWeather
    ? estimateGridChargeKwh(
        segment,
        sumBy(days, day => day.finerKwh ?? day.weight),
        kwp,
      )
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
