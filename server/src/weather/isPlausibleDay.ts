import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { computeDailyClearnessIndex } from '@sonnensoll/core/model';
import { computeClearSkyDay } from '@sonnensoll/core/solar';

import type { StationDay } from './tables';

/** The darkest overcast days still have about 0.03. */
const MIN_CLEARNESS_INDEX = 0.01;
/** The irradiation above the atmosphere. */
const MAX_CLEARNESS_INDEX = 1;
/** In Germany, the hours from local midnight to 03:00 are dark all year. */
const DARK_HOUR_COUNT = 3;
/** Well above a pyranometer's zero offset. */
const MAX_DARK_HOUR_WH_M2 = 30;

/** Returns false for a sensor that is dead, stuck at a value or wrongly scaled. */
export const isPlausibleDay = (
  { date, totalWhM2, hourlyWhM2 }: StationDay,
  coordinates: Coordinates,
): boolean => {
  const clearnessIndex = computeDailyClearnessIndex(
    totalWhM2 / 1000,
    computeClearSkyDay(date, coordinates, GERMAN_TIME_ZONE),
  );
  const darkHoursWhM2 = hourlyWhM2?.slice(0, DARK_HOUR_COUNT) ?? [];
  return (
    clearnessIndex >= MIN_CLEARNESS_INDEX &&
    clearnessIndex <= MAX_CLEARNESS_INDEX &&
    darkHoursWhM2.every(whM2 => whM2 <= MAX_DARK_HOUR_WH_M2)
  );
};
