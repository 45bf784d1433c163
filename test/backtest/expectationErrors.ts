import { getMonth, getMonthRange, listDates } from '@sonnensoll/core/calendar';
import { groupBy } from '@sonnensoll/core/collections';
import { roundToDecimals, sumBy } from '@sonnensoll/core/math';

import type { ComparedDay } from './comparedDays';

const MIN_MONTH_COVERAGE = 0.8;

/** Returns the mean of |actual ÷ expected − 1|, or null without periods. */
const computeMeanErrorPct = (periods: ComparedDay[][]): number | null => {
  if (periods.length === 0) {
    return null;
  }
  const errorSum = sumBy(periods, days => {
    const actualKwh = sumBy(days, day => day.actualKwh);
    const expectedKwh = sumBy(days, day => day.expectation.expectedKwh);
    return Math.abs(actualKwh / expectedKwh - 1);
  });
  return roundToDecimals((100 * errorSum) / periods.length, 2);
};

export const computeMonthlyErrorPct = (
  days: readonly ComparedDay[],
): number | null =>
  computeMeanErrorPct(
    [...groupBy(days, day => getMonth(day.date))]
      .filter(
        ([month, { length }]) =>
          length >= MIN_MONTH_COVERAGE * listDates(getMonthRange(month)).length,
      )
      .map(([, monthDays]) => monthDays),
  );

export const computeSunnyDayErrorPct = (
  days: readonly ComparedDay[],
): number | null =>
  computeMeanErrorPct(
    days.filter(day => day.expectation.isSunny).map(day => [day]),
  );
