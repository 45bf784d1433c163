import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import { getMonthRange, listDates } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { sumBy } from '@sonnensoll/core/math';

import { getSyntheticDayKwhM2 } from '../../simulation/syntheticWeather';

// Memoized, because a grid asks for the same month once per row.
const datesByMonth = new Map<IsoMonth, IsoDate[]>();

export const getSyntheticMonthKwhM2 = (
  month: IsoMonth,
  coordinates: Coordinates,
): number => {
  const dates = datesByMonth.get(month) ?? listDates(getMonthRange(month));
  datesByMonth.set(month, dates);
  return sumBy(dates, date => getSyntheticDayKwhM2(date, coordinates));
};
