// The package's main entry would add every zone's rules (735 kB) to the app.
import moment from 'moment-timezone/moment-timezone.js';

import type { IsoDate } from './dates';
import {
  addDays,
  fromEpochDay,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toEpochDay,
} from './dates';
import packedZones from './packedZones.json' with { type: 'json' };

moment.tz.add(packedZones);

export const GERMAN_TIME_ZONE = 'Europe/Berlin';

const getZoneRules = (timeZone: string): moment.MomentZone => {
  const rules = moment.tz.zone(timeZone);
  if (!rules) {
    throw new RangeError(`timeZone "${timeZone}" is not loaded`);
  }
  return rules;
};

/** Returns local time minus UTC: +1 h in a German winter. */
export const getUtcOffsetMs = (timestampMs: number, timeZone: string): number =>
  -getZoneRules(timeZone).utcOffset(timestampMs) * MS_PER_MINUTE;

export const getLocalDate = (timestampMs: number, timeZone: string): IsoDate =>
  fromEpochDay(
    Math.floor(
      (timestampMs + getUtcOffsetMs(timestampMs, timeZone)) / MS_PER_DAY,
    ),
  );

/** Returns the Unix timestamp of local midnight at the start of `date`. */
export const getDayStartMs = (date: IsoDate, timeZone: string): number => {
  const wallClockMs = toEpochDay(date) * MS_PER_DAY;
  return (
    wallClockMs + getZoneRules(timeZone).parse(wallClockMs) * MS_PER_MINUTE
  );
};

/** Returns 24, or 23 and 25 on the days of a clock change. */
export const countHoursInDay = (date: IsoDate, timeZone: string): number =>
  (getDayStartMs(addDays(date, 1), timeZone) - getDayStartMs(date, timeZone)) /
  MS_PER_HOUR;
