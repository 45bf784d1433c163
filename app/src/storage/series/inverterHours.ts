import { countHoursInDay, GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import type { EnergyHour, HourChannel } from '@sonnensoll/core/inverter';
import { createEnergyHour, HOUR_CHANNELS } from '@sonnensoll/core/inverter';

import type { SeriesDefinition } from '@/storage/Series';

import { packIntegers, unpackIntegers } from './packedIntegers';

/** One packed column per channel. */
type Row = [isEstimated: 0 | 1, ...columns: string[]];

const UNITS_PER_KWH = 100;

/** Rounds the running total, so that small hours still add up to the day. */
const toEnergyUnits = (valuesKwh: (number | null)[]): (number | null)[] => {
  let totalUnits = 0;
  return valuesKwh.map(kwh => {
    const previousUnits = Math.round(totalUnits);
    totalUnits += (kwh ?? 0) * UNITS_PER_KWH;
    return kwh === null ? null : Math.round(totalUnits) - previousUnits;
  });
};

const encodeColumn = (hours: EnergyHour[], channel: HourChannel): string => {
  const values = hours.map(hour => hour[channel]);
  const integers =
    channel === 'socPct'
      ? values.map(socPct => (socPct === null ? null : Math.round(socPct)))
      : toEnergyUnits(values);
  return packIntegers(integers);
};

/** Each day's 23 to 25 hours, for the replay. Owner: a system's id. */
export const inverterHourSeries: SeriesDefinition<EnergyHour[], Row> = {
  name: 'inverterHours',
  chunkPeriod: 'month',
  encode: hours => [
    hours.some(hour => hour.isEstimated) ? 1 : 0,
    ...HOUR_CHANNELS.map(channel => encodeColumn(hours, channel)),
  ],
  decode: ([isEstimated, ...columns], date) => {
    const hourCount = countHoursInDay(date, GERMAN_TIME_ZONE);
    const integerColumns = columns.map(text => unpackIntegers(text, hourCount));
    return Array.from({ length: hourCount }, (_, hourIndex) =>
      createEnergyHour(channel => {
        const integer =
          integerColumns[HOUR_CHANNELS.indexOf(channel)]?.[hourIndex] ?? null;
        return integer === null || channel === 'socPct'
          ? integer
          : integer / UNITS_PER_KWH;
      }, isEstimated === 1),
    );
  },
};
