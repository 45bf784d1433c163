import type { IsoDate } from '@sonnensoll/core/calendar';
import type { CounterReading } from '@sonnensoll/core/inverter';
import { mergeByTimestamp } from '@sonnensoll/core/inverter';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { SeriesDefinition } from '@/storage/Series';

import { fromSecondOfDay, toSecondOfDay } from './secondOfDay';

type ReadingRow = [
  secondOfDay: number,
  counterSetId: string,
  counterCount: number,
  totalKwh: number,
  isBehindBattery: number | null,
  /** Import, export, state of charge and capacity. Empty if all are unknown. */
  ...equipmentValues: (number | null)[],
];

const encodeReading = (reading: CounterReading): ReadingRow => {
  const equipmentValues = [
    reading.gridImportKwh,
    reading.gridExportKwh,
    reading.socPct,
    reading.batteryCapacityKwh,
  ].map(value => (value === null ? null : roundToDecimals(value, 2)));
  return [
    toSecondOfDay(reading.timestampMs),
    reading.counterSetId,
    reading.counterCount,
    roundToDecimals(reading.totalKwh, 2),
    reading.isBehindBattery === null ? null : Number(reading.isBehindBattery),
    ...(equipmentValues.some(value => value !== null) ? equipmentValues : []),
  ];
};

const decodeReading = (
  [
    secondOfDay,
    counterSetId,
    counterCount,
    totalKwh,
    isBehindBattery,
    gridImportKwh = null,
    gridExportKwh = null,
    socPct = null,
    batteryCapacityKwh = null,
  ]: ReadingRow,
  date: IsoDate,
): CounterReading => ({
  timestampMs: fromSecondOfDay(secondOfDay, date),
  counterSetId,
  counterCount,
  totalKwh,
  isBehindBattery: isBehindBattery === null ? null : isBehindBattery === 1,
  gridImportKwh,
  gridExportKwh,
  socPct,
  batteryCapacityKwh,
});

/** Each day's counter readings in ascending time order. Owner: a system's id. */
export const inverterCounterSeries: SeriesDefinition<
  CounterReading[],
  ReadingRow[]
> = {
  name: 'inverterCounters',
  chunkPeriod: 'month',
  encode: readings => readings.map(encodeReading),
  decode: (rows, date) => rows.map(row => decodeReading(row, date)),
  merge: (local, restored) => mergeByTimestamp(restored, local),
};
