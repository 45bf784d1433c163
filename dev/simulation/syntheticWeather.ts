import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  GERMAN_TIME_ZONE,
  getMonthIndex,
  toEpochDay,
} from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { sumValues } from '@sonnensoll/core/math';
import { computeClearSkyHoursKwhM2 } from '@sonnensoll/core/solar';

/** Measured ÷ clear-sky irradiation from January, set to give German totals. */
const MEAN_CLEAR_SKY_INDEXES = [
  0.52, 0.57, 0.63, 0.67, 0.65, 0.66, 0.66, 0.66, 0.66, 0.6, 0.51, 0.49,
];
const MIN_CLEAR_SKY_INDEX = 0.12;
const SPELL_DAY_COUNT = 4;
/** Weather moves from west to east. */
const DELAY_DAYS_PER_DEGREE = 0.02;
const REFERENCE_LEAP_YEAR = 2020;

/** Maps an integer to a reproducible pseudo-random value from -1 to 1. */
const getNoise = (seed: number): number => {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  const remixed = Math.imul(mixed ^ (mixed >>> 12), 0x297a2d39);
  return (remixed ^ (remixed >>> 15)) / 2 ** 31;
};

const interpolateNoise = (position: number): number => {
  const seed = Math.floor(position);
  const fraction = position - seed;
  return getNoise(seed) * (1 - fraction) + getNoise(seed + 1) * fraction;
};

/** Returns the largest deviation that keeps the index within its bounds. */
const getMaxAmplitude = (clearSkyIndex: number): number =>
  Math.min(1 - clearSkyIndex, clearSkyIndex - MIN_CLEAR_SKY_INDEX);

const getClearSkyIndex = (date: IsoDate, { lon }: Coordinates): number => {
  const timeDays = toEpochDay(date) - (lon - 10) * DELAY_DAYS_PER_DEGREE;
  // From -1 (overcast) to 1 (cloudless), with a mean of 0.
  const sunshine = Math.tanh(
    2 * interpolateNoise(timeDays / SPELL_DAY_COUNT) +
      1.2 * interpolateNoise(timeDays),
  );
  const meanIndex = MEAN_CLEAR_SKY_INDEXES[getMonthIndex(date)] ?? 0;
  return meanIndex + sunshine * getMaxAmplitude(meanIndex);
};

// Memoized across years, since the stand-ins generate two decades of days.
const clearSkyTotals = new Map<string, number>();

const getClearSkyKwhM2 = (date: IsoDate, { lat, lon }: Coordinates): number => {
  const referenceDate = `${REFERENCE_LEAP_YEAR}${date.slice(4)}`;
  const key = `${referenceDate} ${lat} ${lon}`;
  let totalKwhM2 = clearSkyTotals.get(key);
  if (totalKwhM2 === undefined) {
    totalKwhM2 = sumValues(
      computeClearSkyHoursKwhM2(referenceDate, { lat, lon }, GERMAN_TIME_ZONE),
    );
    clearSkyTotals.set(key, totalKwhM2);
  }
  return totalKwhM2;
};

/** Returns a deterministic day total of global irradiation on the horizontal. */
export const getSyntheticDayKwhM2 = (
  date: IsoDate,
  coordinates: Coordinates,
): number =>
  getClearSkyIndex(date, coordinates) * getClearSkyKwhM2(date, coordinates);

/** Returns that total by hour from midnight in Europe/Berlin: 23 to 25 values. */
export const getSyntheticHoursKwhM2 = (
  date: IsoDate,
  coordinates: Coordinates,
): number[] => {
  const clearSkyIndex = getClearSkyIndex(date, coordinates);
  // Broken cloud varies most from hour to hour.
  const amplitude = getMaxAmplitude(clearSkyIndex);
  const firstEpochHour = toEpochDay(date) * 24;
  const weights = computeClearSkyHoursKwhM2(
    date,
    coordinates,
    GERMAN_TIME_ZONE,
  ).map((kwhM2, hourIndex) => {
    const sunshine = Math.tanh(
      2 * interpolateNoise((firstEpochHour + hourIndex) / 2),
    );
    return kwhM2 * (clearSkyIndex + sunshine * amplitude);
  });
  const scale = getSyntheticDayKwhM2(date, coordinates) / sumValues(weights);
  return weights.map(weight => weight * scale);
};
