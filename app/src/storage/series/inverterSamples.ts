import type { ContactAttempt, StringSample } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import type { DaySamples } from '@sonnensoll/core/inverter';
import { mergeDaySamples } from '@sonnensoll/core/inverter';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { SeriesDefinition } from '@/storage/Series';

import { fromSecondOfDay, toSecondOfDay } from './secondOfDay';

/** The indexes are stored, so the order must never change. */
const NETWORKS: readonly ContactAttempt['network'][] = [
  'home',
  'homeSubnet',
  'other',
];

/** `values` holds the power and the voltage of each of the row's `inputIds`. */
type StringRow = [secondOfDay: number, ...values: (number | null)[]];

type BatteryRow = [
  secondOfDay: number,
  pvW: number,
  gridW: number,
  batteryW: number,
  socPct: number,
];

type ContactRow = [secondOfDay: number, isSuccess: 0 | 1, networkIndex: number];

type Row = [
  inputIds: string[],
  stringRows: StringRow[],
  batteryRows: BatteryRow[],
  contactRows: ContactRow[],
];

const encodeStringSample = (
  { timestampMs, inputs }: StringSample,
  inputIds: string[],
): StringRow => [
  toSecondOfDay(timestampMs),
  ...inputIds.flatMap(id => {
    const input = inputs.find(({ inputId }) => inputId === id);
    const voltageV = input?.voltageV ?? null;
    return [
      input ? Math.round(input.powerW) : null,
      voltageV === null ? null : roundToDecimals(voltageV, 1),
    ];
  }),
];

const decodeStringSample = (
  [secondOfDay, ...values]: StringRow,
  inputIds: string[],
  date: IsoDate,
): StringSample => ({
  timestampMs: fromSecondOfDay(secondOfDay, date),
  inputs: inputIds.flatMap((inputId, index) => {
    const powerW = values[2 * index] ?? null;
    const voltageV = values[2 * index + 1] ?? null;
    return powerW === null ? [] : [{ inputId, powerW, voltageV }];
  }),
});

/** The alert rules' input, kept for their window only. Owner: a system's id. */
export const inverterSampleSeries: SeriesDefinition<DaySamples, Row> = {
  name: 'inverterSamples',
  chunkPeriod: 'day',
  encode: ({ stringSamples, batterySamples, contactAttempts }) => {
    const inputs = stringSamples.flatMap(sample => sample.inputs);
    const inputIds = [...new Set(inputs.map(({ inputId }) => inputId))];
    return [
      inputIds,
      stringSamples.map(sample => encodeStringSample(sample, inputIds)),
      batterySamples.map(sample => [
        toSecondOfDay(sample.timestampMs),
        Math.round(sample.pvW),
        Math.round(sample.gridW),
        Math.round(sample.batteryW),
        roundToDecimals(sample.socPct, 1),
      ]),
      contactAttempts.map(attempt => [
        toSecondOfDay(attempt.timestampMs),
        attempt.isSuccess ? 1 : 0,
        NETWORKS.indexOf(attempt.network),
      ]),
    ];
  },
  decode: ([inputIds, stringRows, batteryRows, contactRows], date) => ({
    stringSamples: stringRows.map(row =>
      decodeStringSample(row, inputIds, date),
    ),
    batterySamples: batteryRows.map(
      ([secondOfDay, pvW, gridW, batteryW, socPct]) => ({
        timestampMs: fromSecondOfDay(secondOfDay, date),
        pvW,
        gridW,
        batteryW,
        socPct,
      }),
    ),
    contactAttempts: contactRows.map(
      ([secondOfDay, isSuccess, networkIndex]) => ({
        timestampMs: fromSecondOfDay(secondOfDay, date),
        isSuccess: isSuccess === 1,
        network: NETWORKS[networkIndex] ?? 'other',
      }),
    ),
  }),
  merge: mergeDaySamples,
};
