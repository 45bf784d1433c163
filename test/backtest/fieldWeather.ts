import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import {
  countHoursInDay,
  getLocalDate,
  getMonth,
  getMonthRange,
  listDates,
} from '@sonnensoll/core/calendar';
import { groupBy } from '@sonnensoll/core/collections';
import { sumBy, sumValues } from '@sonnensoll/core/math';
import type { WeatherDay } from '@sonnensoll/core/model';
import { computeClearSkyHoursKwhM2 } from '@sonnensoll/core/solar';

import {
  createTimestampCellSchema,
  optionalNumberCellSchema,
  readCsvFile,
} from './csvFile';
import type { FieldSystem } from './fieldSystem';

export type FieldWeatherDay = WeatherDay & {
  hourlyTemperaturesC?: (number | undefined)[];
  meanTemperatureC?: number;
};

export interface FieldWeather {
  resolution: 'hour' | 'day' | 'month';
  days: FieldWeatherDay[];
}

type WeatherReader = (path: string, system: FieldSystem) => FieldWeatherDay[];

const totalRowSchema = z.object({
  date: z.iso.date(),
  ghi_kwh_m2: optionalNumberCellSchema,
  temp_c: optionalNumberCellSchema.optional(),
});

const readHourlyWeather: WeatherReader = (path, { timeZone }) => {
  const rowSchema = z.object({
    hour_start: createTimestampCellSchema(timeZone),
    ghi_w_m2: optionalNumberCellSchema,
    temp_c: optionalNumberCellSchema.optional(),
  });
  const hours = readCsvFile(path, rowSchema)
    .flatMap(({ hour_start: startMs, ghi_w_m2: wM2, temp_c: temperatureC }) =>
      wM2 === undefined ? [] : [{ startMs, kwhM2: wM2 / 1000, temperatureC }],
    )
    .sort((left, right) => left.startMs - right.startMs);

  return [...groupBy(hours, hour => getLocalDate(hour.startMs, timeZone))]
    .filter(([date, { length }]) => length === countHoursInDay(date, timeZone))
    .map(([date, dayHours]) => ({
      date,
      hourlyKwhM2: dayHours.map(hour => hour.kwhM2),
      hourlyTemperaturesC: dayHours.map(hour => hour.temperatureC),
    }));
};

const readDailyWeather: WeatherReader = path =>
  readCsvFile(path, totalRowSchema).flatMap(
    ({ date, ghi_kwh_m2: totalKwhM2, temp_c: temperatureC }) =>
      totalKwhM2 === undefined
        ? []
        : [{ date, totalKwhM2, meanTemperatureC: temperatureC }],
  );

/** Distributes each month's total over its days by the clear sky. */
const readMonthlyWeather: WeatherReader = (path, system) =>
  readCsvFile(path, totalRowSchema).flatMap(row => {
    if (row.ghi_kwh_m2 === undefined) {
      return [];
    }
    const days = listDates(getMonthRange(getMonth(row.date))).map(date => ({
      date,
      clearSkyKwhM2: sumValues(
        computeClearSkyHoursKwhM2(date, system, system.timeZone),
      ),
    }));
    const clearSkyIndex =
      row.ghi_kwh_m2 / sumBy(days, day => day.clearSkyKwhM2);
    return days.map(({ date, clearSkyKwhM2 }) => ({
      date,
      totalKwhM2: clearSkyKwhM2 * clearSkyIndex,
      meanTemperatureC: row.temp_c,
    }));
  });

/** In order of preference. */
const WEATHER_FORMATS = [
  { prefix: 'hourly_weather', resolution: 'hour', read: readHourlyWeather },
  { prefix: 'daily_weather', resolution: 'day', read: readDailyWeather },
  { prefix: 'monthly_ghi', resolution: 'month', read: readMonthlyWeather },
] as const;

export const readFieldWeather = (
  directory: string,
  system: FieldSystem,
): FieldWeather => {
  const fileNames = readdirSync(directory);
  for (const { prefix, resolution, read } of WEATHER_FORMATS) {
    const fileName = fileNames.find(name => name.startsWith(prefix));
    if (fileName) {
      const days = read(join(directory, fileName), system);
      days.sort((left, right) => left.date.localeCompare(right.date));
      return { resolution, days };
    }
  }
  const patterns = WEATHER_FORMATS.map(({ prefix }) => `${prefix}*.csv`);
  throw new Error(`${directory} has none of ${patterns.join(', ')}`);
};
