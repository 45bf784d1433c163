import type { IsoDate } from '../calendar';
import { sumBy, sumValues } from '../math';
import type { ClearSkyDay } from '../solar';
import { computeDailyDiffuseFraction } from '../solar';

/** Measured global irradiation on the horizontal, for one complete local day. */
export type WeatherDay = {
  date: IsoDate;
  source?: string;
  distanceKm?: number;
} & (
  | {
      /** One value per hour from local midnight, without gaps. */
      hourlyKwhM2: ArrayLike<number>;
    }
  | { totalKwhM2: number }
);

export interface HorizontalIrradiation {
  /** One value per hour from local midnight. */
  hourlyKwhM2: number[];
  /** Set where the hours are estimates, and too even to derive it from. */
  dailyDiffuseFraction?: number;
}

/** Returns `totalKwhM2` ÷ the day's extraterrestrial irradiation. */
export const computeDailyClearnessIndex = (
  totalKwhM2: number,
  { steps, extraterrestrialWM2 }: ClearSkyDay,
): number =>
  (1000 * totalKwhM2) /
  sumBy(steps, step => extraterrestrialWM2 * step.sun.up * step.durationHours);

const spreadDailyTotal = (
  totalKwhM2: number,
  clearSky: ClearSkyDay,
): HorizontalIrradiation => {
  const clearSkyIndex = totalKwhM2 / sumValues(clearSky.hourlyKwhM2);
  return {
    hourlyKwhM2: clearSky.hourlyKwhM2.map(kwhM2 => kwhM2 * clearSkyIndex),
    dailyDiffuseFraction: computeDailyDiffuseFraction(
      computeDailyClearnessIndex(totalKwhM2, clearSky),
      sumBy(clearSky.steps, step => step.durationHours),
    ),
  };
};

export const toHorizontalIrradiation = (
  weatherDay: WeatherDay,
  clearSky: ClearSkyDay,
): HorizontalIrradiation => {
  if ('totalKwhM2' in weatherDay) {
    return spreadDailyTotal(weatherDay.totalKwhM2, clearSky);
  }
  const { date, hourlyKwhM2 } = weatherDay;
  if (hourlyKwhM2.length !== clearSky.hourlyKwhM2.length) {
    throw new RangeError(
      `hourlyKwhM2 of ${date} has ${hourlyKwhM2.length} values, expected ${clearSky.hourlyKwhM2.length}`,
    );
  }
  return {
    // A pyranometer's thermal offset can give small negative values at night.
    hourlyKwhM2: clearSky.hourlyKwhM2.map((_, hourIndex) =>
      Math.max(0, hourlyKwhM2[hourIndex] ?? 0),
    ),
  };
};
