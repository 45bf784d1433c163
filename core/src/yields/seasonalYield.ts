import type { IsoDate } from '../calendar';
import { toEpochDay } from '../calendar';

// Rough curves for a German roof, for use while no weather data is at hand.

const DAYS_PER_YEAR = 365.2425;
const WINTER_SOLSTICE_EPOCH_DAY = -10;

/** Returns -1 at the winter solstice and 1 at the summer solstice. */
const getSeasonPhase = (date: IsoDate): number =>
  -Math.cos(
    (2 * Math.PI * (toEpochDay(date) - WINTER_SOLSTICE_EPOCH_DAY)) /
      DAYS_PER_YEAR,
  );

export const estimateTypicalKwhPerKwp = (date: IsoDate): number =>
  2.7 + 1.95 * getSeasonPhase(date);

export const estimateCloudlessKwhPerKwp = (date: IsoDate): number =>
  6 + 2 * getSeasonPhase(date);
