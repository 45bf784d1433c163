// A coarse clear-day curve for the centre of Germany. It only decides whether
// a gap in a file or a log can hide a relevant share of a day's energy.
import { MS_PER_DAY, MS_PER_HOUR } from '../calendar';

/** A day that lacks more than this share of its energy is incomplete. */
export const MAX_MISSING_SHARE = 0.03;

const SOLAR_NOON_UTC_HOURS = 11.3;
const MEAN_DAY_LENGTH_HOURS = 12.2;
const DAY_LENGTH_AMPLITUDE_HOURS = 4.2;
const SUMMER_SOLSTICE_EPOCH_DAY = 171;
const DAYS_PER_YEAR = 365.2425;

/** Returns the share, 0 to 1, of the day's energy before `timestampMs`. */
export const getElapsedShare = (
  epochDay: number,
  timestampMs: number,
): number => {
  const seasonAngle =
    (2 * Math.PI * (epochDay - SUMMER_SOLSTICE_EPOCH_DAY)) / DAYS_PER_YEAR;
  const dayLengthHours =
    MEAN_DAY_LENGTH_HOURS + DAY_LENGTH_AMPLITUDE_HOURS * Math.cos(seasonAngle);
  const utcHours = (timestampMs - epochDay * MS_PER_DAY) / MS_PER_HOUR;
  const daylightFraction = Math.min(
    1,
    Math.max(0, 0.5 + (utcHours - SOLAR_NOON_UTC_HOURS) / dayLengthHours),
  );
  // The integral of a sin² power curve from sunrise.
  return (
    daylightFraction - Math.sin(2 * Math.PI * daylightFraction) / (2 * Math.PI)
  );
};
