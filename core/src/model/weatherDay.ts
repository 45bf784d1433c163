import type { IsoDate } from '../calendar';
import { sumValues } from '../math';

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

/** Returns the measured hours, or the total in proportion to the clear sky. */
export const getMeasuredHoursKwhM2 = (
  weatherDay: WeatherDay,
  clearSkyHoursKwhM2: readonly number[],
): number[] => {
  if ('totalKwhM2' in weatherDay) {
    const clearSkyIndex = weatherDay.totalKwhM2 / sumValues(clearSkyHoursKwhM2);
    return clearSkyHoursKwhM2.map(kwhM2 => kwhM2 * clearSkyIndex);
  }
  const { date, hourlyKwhM2 } = weatherDay;
  if (hourlyKwhM2.length !== clearSkyHoursKwhM2.length) {
    throw new RangeError(
      `hourlyKwhM2 of ${date} has ${hourlyKwhM2.length} values, expected ${clearSkyHoursKwhM2.length}`,
    );
  }
  // A pyranometer's thermal offset can give small negative values at night.
  return clearSkyHoursKwhM2.map((_, hourIndex) =>
    Math.max(0, hourlyKwhM2[hourIndex] ?? 0),
  );
};
