import { z } from 'zod';

import type { IsoDate, IsoMonth } from '../calendar';
import { getMonthRange, listDates } from '../calendar';
import { sumBy } from '../math';

const priceScheduleSchema = z.object({
  /** Applies before the first change. */
  initialEurPerKwh: z.number().nonnegative(),
  /** In ascending order of `fromDate`. */
  changes: z.array(
    z.object({ fromDate: z.iso.date(), eurPerKwh: z.number().nonnegative() }),
  ),
});

export type PriceSchedule = z.infer<typeof priceScheduleSchema>;

export const tariffsSchema = z.object({
  electricity: priceScheduleSchema,
  feedIn: priceScheduleSchema,
});

export type Tariffs = z.infer<typeof tariffsSchema>;

export const getPriceEurPerKwh = (
  schedule: PriceSchedule,
  date: IsoDate,
): number =>
  schedule.changes.filter(({ fromDate }) => fromDate <= date).at(-1)
    ?.eurPerKwh ?? schedule.initialEurPerKwh;

/** Returns the mean over the days of `month`. */
export const getMonthPriceEurPerKwh = (
  schedule: PriceSchedule,
  month: IsoMonth,
): number => {
  if (!schedule.changes.some(({ fromDate }) => fromDate.startsWith(month))) {
    return getPriceEurPerKwh(schedule, `${month}-01`);
  }
  const dates = listDates(getMonthRange(month));
  return sumBy(dates, date => getPriceEurPerKwh(schedule, date)) / dates.length;
};

/** Sets the price from `fromDate` until the next change, or for all time if unset. */
export const applyPrice = (
  schedule: PriceSchedule,
  eurPerKwh: number,
  fromDate: IsoDate | undefined,
): PriceSchedule =>
  fromDate === undefined
    ? { initialEurPerKwh: eurPerKwh, changes: [] }
    : {
        ...schedule,
        changes: [
          ...schedule.changes.filter(change => change.fromDate < fromDate),
          { fromDate, eurPerKwh },
          ...schedule.changes.filter(change => change.fromDate > fromDate),
        ],
      };

export const removePriceChange = (
  schedule: PriceSchedule,
  fromDate: IsoDate,
): PriceSchedule => ({
  ...schedule,
  changes: schedule.changes.filter(change => change.fromDate !== fromDate),
});
