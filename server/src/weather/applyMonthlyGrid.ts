import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import {
  GERMAN_TIME_ZONE,
  getMonthRange,
  listDates,
} from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { sumBy, sumValues } from '@sonnensoll/core/math';
import { computeClearSkyHoursKwhM2 } from '@sonnensoll/core/solar';

import type { SiteDay } from './blendObservations';

interface GridCell {
  month: IsoMonth;
  coordinates: Coordinates;
  totalKwhM2: number;
}

/** Below this, the missing days make the comparison with the grid unreliable. */
const MIN_MONTH_COVERAGE = 0.8;

/** Returns the share of the month's clear-sky energy that falls on `days`. */
const computeCoverage = (
  days: SiteDay[],
  { month, coordinates }: GridCell,
): number => {
  const dates = listDates(getMonthRange(month));
  if (days.length === dates.length) {
    return 1;
  }
  const computeClearSkyKwhM2 = (date: IsoDate): number =>
    sumValues(computeClearSkyHoursKwhM2(date, coordinates, GERMAN_TIME_ZONE));
  return (
    sumBy(days, ({ date }) => computeClearSkyKwhM2(date)) /
    sumBy(dates, computeClearSkyKwhM2)
  );
};

/**
 * Relates the days of one month to the grid's total. Station days are scaled to
 * it. A month with DUETT keeps its values and carries the ratio as `gridFactor`.
 */
export const applyMonthlyGrid = (
  days: SiteDay[],
  cell: GridCell,
): SiteDay[] => {
  const coverage = computeCoverage(days, cell);
  if (coverage < MIN_MONTH_COVERAGE) {
    return days;
  }
  const gridFactor =
    (cell.totalKwhM2 * coverage) / sumBy(days, day => day.totalKwhM2);
  // V8 is several times slower at adding a property after a spread than before.
  return days.some(({ source }) => source === 'duett')
    ? days.map(day => ({ gridFactor, ...day }))
    : days.map(day => ({
        ...day,
        totalKwhM2: day.totalKwhM2 * gridFactor,
        gridFactor: 1,
        isScaledToGrid: true,
      }));
};
