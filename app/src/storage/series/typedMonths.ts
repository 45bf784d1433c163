import type { SeriesDefinition } from '@/storage/Series';

/** Owner: a system's id. Holds a month's kWh under its first date. */
export const typedMonthSeries: SeriesDefinition<number, [kwh: number]> = {
  name: 'typedMonths',
  chunkPeriod: 'year',
  encode: kwh => [kwh],
  decode: ([kwh]) => kwh,
};
