import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  fromEpochDay,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  isInRange,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { isAtLeast, sumBy, sumValues } from '@sonnensoll/core/math';
import { computeClearSkyHoursKwhM2 } from '@sonnensoll/core/solar';

import type { ProductFile } from './dwd/parseProductFile';
import { isPlausibleDay } from './isPlausibleDay';
import type { StationDay } from './tables';

export interface SeriesUpdate {
  /** In ascending order. */
  days: StationDay[];
  /** Dates that the file reports in full, but without enough valid values. */
  invalidDates: IsoDate[];
}

interface HourBucket {
  whM2: number;
  /** Share of the hour for which the file has rows. */
  reportedShare: number;
  /** Share of the hour for which those rows have a value. */
  measuredShare: number;
}

/** A `partial` day is one that the file starts, ends or pauses in. */
type DayResult = StationDay | 'invalid' | 'partial';

const EMPTY_BUCKET: HourBucket = {
  whM2: 0,
  reportedShare: 0,
  measuredShare: 0,
};
const MIN_CLEAR_SKY_COVERAGE = 0.95;

/** Splits each interval among the clock hours that it overlaps. */
const groupByEpochHour = ({
  intervalMs,
  whM2ByTimestamp,
}: ProductFile): Map<number, HourBucket> => {
  const buckets = new Map<number, HourBucket>();
  for (const [endMs, whM2] of whM2ByTimestamp) {
    const startHour = (endMs - intervalMs) / MS_PER_HOUR;
    const endHour = endMs / MS_PER_HOUR;
    for (let hour = Math.floor(startHour); hour < endHour; hour += 1) {
      const overlap = Math.min(endHour, hour + 1) - Math.max(startHour, hour);
      const bucket = buckets.get(hour) ?? { ...EMPTY_BUCKET };
      buckets.set(hour, bucket);
      bucket.reportedShare += overlap;
      if (whM2 !== null) {
        bucket.measuredShare += overlap;
        bucket.whM2 += (whM2 * overlap) / (endHour - startHour);
      }
    }
  }
  return buckets;
};

const createDay = (
  date: IsoDate,
  totalWhM2: number,
  hourlyWhM2?: number[],
): StationDay => ({
  date,
  totalWhM2: Math.round(totalWhM2),
  hourlyWhM2: hourlyWhM2?.map(Math.round) ?? null,
});

/** Fills gaps at the clear-sky index of the day's measured part. */
const buildHourlyDay = (
  date: IsoDate,
  bucketsByEpochHour: Map<number, HourBucket>,
  coordinates: Coordinates,
): DayResult => {
  const clearSkyHours = computeClearSkyHoursKwhM2(
    date,
    coordinates,
    GERMAN_TIME_ZONE,
  );
  const clearSkyTotal = sumValues(clearSkyHours);
  const firstEpochHour = getDayStartMs(date, GERMAN_TIME_ZONE) / MS_PER_HOUR;
  const hours = clearSkyHours.map((clearSkyKwhM2, hourIndex) => ({
    bucket: bucketsByEpochHour.get(firstEpochHour + hourIndex) ?? EMPTY_BUCKET,
    weight: clearSkyKwhM2 / clearSkyTotal,
  }));
  const reported = sumBy(
    hours,
    hour => hour.weight * hour.bucket.reportedShare,
  );
  const measured = sumBy(
    hours,
    hour => hour.weight * hour.bucket.measuredShare,
  );
  if (!isAtLeast(reported, MIN_CLEAR_SKY_COVERAGE)) {
    return 'partial';
  }
  if (!isAtLeast(measured, MIN_CLEAR_SKY_COVERAGE)) {
    return 'invalid';
  }

  const totalWhM2 = sumBy(hours, hour => hour.bucket.whM2) / measured;
  const hourlyWhM2 = hours.map(
    ({ bucket, weight }) =>
      bucket.whM2 + Math.max(0, 1 - bucket.measuredShare) * weight * totalWhM2,
  );
  return createDay(date, totalWhM2, hourlyWhM2);
};

/** In Germany, a UTC date has the same daylight hours as that local date. */
const listUtcDates = ({ whM2ByTimestamp }: ProductFile): IsoDate[] => {
  const epochDays = new Set<number>();
  for (const timestampMs of whM2ByTimestamp.keys()) {
    epochDays.add(Math.floor(timestampMs / MS_PER_DAY));
  }
  return [...epochDays].map(fromEpochDay).sort();
};

const createDayBuilder = (
  file: ProductFile,
  coordinates: Coordinates,
): ((date: IsoDate) => DayResult) => {
  if (file.product === 'daily') {
    return date => {
      const whM2 = file.whM2ByTimestamp.get(Date.parse(date));
      return typeof whM2 === 'number' ? createDay(date, whM2) : 'invalid';
    };
  }
  const bucketsByEpochHour = groupByEpochHour(file);
  return date => buildHourlyDay(date, bucketsByEpochHour, coordinates);
};

/** Aggregates the rows of `file` into the complete local days within `range`. */
export const buildStationDays = (
  file: ProductFile,
  coordinates: Coordinates,
  range: DateRange,
): SeriesUpdate => {
  const buildDay = createDayBuilder(file, coordinates);
  const dates = listUtcDates(file).filter(date => isInRange(date, range));
  const update: SeriesUpdate = { days: [], invalidDates: [] };
  for (const date of dates) {
    const result = buildDay(date);
    if (result === 'partial') {
      continue;
    }
    if (result === 'invalid' || !isPlausibleDay(result, coordinates)) {
      update.invalidDates.push(date);
    } else {
      update.days.push(result);
    }
  }
  return update;
};
