import {
  getMonthIndex,
  getMonthRange,
  getYearRange,
  listDates,
  listMonths,
} from '@sonnensoll/core/calendar';
import { groupBy } from '@sonnensoll/core/collections';
import { sumBy, sumValues } from '@sonnensoll/core/math';
import type { FaceClimate } from '@sonnensoll/core/model';
import {
  computeDailyClearnessIndex,
  toHorizontalIrradiation,
} from '@sonnensoll/core/model';
import { computeClearSkyDay } from '@sonnensoll/core/solar';
import type { FaceOrientation } from '@sonnensoll/core/system';

import type { FieldSystem } from './fieldSystem';
import type { FieldWeatherDay } from './fieldWeather';
import {
  computeModuleTemperatureC,
  computeOutputKwPerKwp,
  listPlaneHours,
} from './moduleModel';

const DEFAULT_AIR_TEMPERATURE_C = 10;
const WARMEST_HOUR_INDEX = 15;
const COMMON_YEAR_MONTHS = listMonths(getYearRange(2001));

interface DayTotals {
  monthIndex: number;
  kwhPerKwp: number;
  planeKwhM2: number;
  horizontalKwhM2: number;
}

/**
 * Returns an hour's air temperature minus the daily mean. The daily range is
 * that of Hargreaves and Samani (1982): clearness index = 0.16 × √range.
 */
const estimateDiurnalOffsetK = (
  hourIndex: number,
  clearnessIndex: number,
): number => {
  const rangeK = (clearnessIndex / 0.16) ** 2;
  const phaseRad = (2 * Math.PI * (hourIndex - WARMEST_HOUR_INDEX)) / 24;
  return (rangeK / 2) * Math.cos(phaseRad);
};

const computeDayTotals = (
  day: FieldWeatherDay,
  system: FieldSystem,
  orientation: FaceOrientation,
): DayTotals => {
  const clearSky = computeClearSkyDay(day.date, system, system.timeZone);
  const measured = toHorizontalIrradiation(day, clearSky);
  const horizontalKwhM2 = sumValues(measured.hourlyKwhM2);
  const clearnessIndex = computeDailyClearnessIndex(horizontalKwhM2, clearSky);
  const planeHours = listPlaneHours(measured, clearSky, orientation);
  const yieldHours = planeHours.map((hour, hourIndex) => {
    const airTemperatureC =
      day.hourlyTemperaturesC?.[hourIndex] ??
      (day.meanTemperatureC ?? DEFAULT_AIR_TEMPERATURE_C) +
        estimateDiurnalOffsetK(hourIndex, clearnessIndex);
    return computeOutputKwPerKwp(
      hour.absorbedKwhM2,
      computeModuleTemperatureC(hour.incidentKwhM2, airTemperatureC),
    );
  });
  return {
    monthIndex: getMonthIndex(day.date),
    kwhPerKwp: sumValues(yieldHours),
    planeKwhM2: sumBy(planeHours, hour => hour.incidentKwhM2),
    horizontalKwhM2,
  };
};

/** Derives what PVGIS would supply from the weather alone, without yields. */
export const deriveClimate = (
  weatherDays: readonly FieldWeatherDay[],
  system: FieldSystem,
  orientation: FaceOrientation,
): FaceClimate => {
  const days = weatherDays.map(day =>
    computeDayTotals(day, system, orientation),
  );
  const daysByMonth = groupBy(days, day => day.monthIndex);
  const listMonthlyTotals = (getValue: (day: DayTotals) => number): number[] =>
    COMMON_YEAR_MONTHS.map((month, monthIndex) => {
      // A month without weather is never evaluated, but its neighbours'
      // interpolation needs a value.
      const monthDays = daysByMonth.get(monthIndex) ?? days;
      const dailyMean = sumBy(monthDays, getValue) / monthDays.length;
      return dailyMean * listDates(getMonthRange(month)).length;
    });

  return {
    monthlyKwhPerKwp: listMonthlyTotals(day => day.kwhPerKwp),
    monthlyPlaneKwhM2: listMonthlyTotals(day => day.planeKwhM2),
    monthlyHorizontalKwhM2: listMonthlyTotals(day => day.horizontalKwhM2),
    horizon: [],
  };
};
