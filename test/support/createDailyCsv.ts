import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

/** Returns one row for each of `values`, from `firstDate` on. */
export const createDailyCsv = (
  firstDate: IsoDate,
  values: (number | string)[],
  heading = 'Ertrag (kWh)',
): string =>
  [
    `Datum;${heading}`,
    ...values.map((value, index) => `${addDays(firstDate, index)};${value}`),
  ].join('\n');
