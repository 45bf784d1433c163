import type { IsoDate } from '../calendar';
import { getMonthIndex, getYear } from '../calendar';
import { sumValues } from '../math';
import type { SkyPosition } from '../solar';
import { fitMonthlyCurve } from './monthlyCurve';

/** PVGIS's long-term means for one face. Each series runs from January. */
export interface FaceClimate {
  /** E_m of a 1 kWp system. */
  monthlyKwhPerKwp: number[];
  /** H(i)_m, which includes the shading by `horizon`. */
  monthlyPlaneKwhM2: number[];
  /** H(h)_m, averaged over the years. */
  monthlyHorizontalKwhM2: number[];
  /** With compass azimuths. Empty means flat. */
  horizon: SkyPosition[];
}

export interface TypicalDay {
  kwhPerKwp: number;
  planeKwhM2: number;
  horizontalKwhM2: number;
}

/** Values by month index, then by day index within the month. */
type YearSeries = number[][];

type TypicalYear = Record<keyof TypicalDay, YearSeries>;

const COMMON_YEAR_DAY_COUNTS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const LEAP_YEAR_DAY_COUNTS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const isLeapYear = (year: number): boolean =>
  year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

const divideOrZero = (dividend = 0, divisor = 0): number =>
  divisor > 0 ? dividend / divisor : 0;

/**
 * Distributes each monthly total over the month's days, such that value ÷
 * weight changes smoothly through the year.
 */
const distributeTotals = (
  monthlyTotals: readonly number[],
  weights: YearSeries,
): YearSeries => {
  const getRate = fitMonthlyCurve(
    weights.map((dayWeights, monthIndex) =>
      divideOrZero(monthlyTotals[monthIndex], sumValues(dayWeights)),
    ),
  );
  return weights.map((dayWeights, monthIndex) => {
    const values = dayWeights.map(
      (weight, dayIndex) =>
        weight * getRate(monthIndex, (dayIndex + 0.5) / dayWeights.length),
    );
    const scale = divideOrZero(monthlyTotals[monthIndex], sumValues(values));
    return values.map(value => value * scale);
  });
};

const computeTypicalYear = (
  climate: FaceClimate,
  dayCounts: readonly number[],
): TypicalYear => {
  const equalWeights = dayCounts.map(dayCount =>
    new Array<number>(dayCount).fill(1),
  );
  const planeKwhM2 = distributeTotals(climate.monthlyPlaneKwhM2, equalWeights);
  return {
    // Weighting by irradiation keeps yield ÷ irradiation smooth, also where a
    // high horizon makes both change steeply.
    kwhPerKwp: distributeTotals(climate.monthlyKwhPerKwp, planeKwhM2),
    planeKwhM2,
    horizontalKwhM2: distributeTotals(
      climate.monthlyHorizontalKwhM2,
      equalWeights,
    ),
  };
};

/** The days of every month add up to that month's values in `climate`. */
export const createTypicalDayLookup = (
  climate: FaceClimate,
): ((date: IsoDate) => TypicalDay) => {
  const commonYear = computeTypicalYear(climate, COMMON_YEAR_DAY_COUNTS);
  const leapYear = computeTypicalYear(climate, LEAP_YEAR_DAY_COUNTS);

  return date => {
    const year = isLeapYear(getYear(date)) ? leapYear : commonYear;
    const monthIndex = getMonthIndex(date);
    const dayIndex = Number(date.slice(8)) - 1;
    return {
      kwhPerKwp: year.kwhPerKwp[monthIndex]?.[dayIndex] ?? 0,
      planeKwhM2: year.planeKwhM2[monthIndex]?.[dayIndex] ?? 0,
      horizontalKwhM2: year.horizontalKwhM2[monthIndex]?.[dayIndex] ?? 0,
    };
  };
};
