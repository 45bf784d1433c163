import { countDaysBetween, listDates } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';

import { getRangeBounds } from '@/api/inverters/history';

import { toDcValues } from '../powerBalance';
import { STEPS_PER_HOUR } from '../roof';
import type { SimulatedDevice } from '../simulatedDevice';
import type { HomeState } from '../timeline';

const MAX_DAY_COUNT = 16;

type Channels = Record<string, (record: HomeState) => number>;

const getYieldWh = ({ powers }: HomeState): number =>
  powers.acW / STEPS_PER_HOUR;

const INVERTER_CHANNELS: Channels = {
  EnergyReal_WAC_Sum_Produced: getYieldWh,
  Voltage_DC_String_1: ({ powers }) => toDcValues(powers.input1W).voltageV,
  Current_DC_String_1: ({ powers }) => toDcValues(powers.input1W).currentA,
  Voltage_DC_String_2: ({ powers }) => toDcValues(powers.input2W).voltageV,
  Current_DC_String_2: ({ powers }) => toDcValues(powers.input2W).currentA,
};

const METER_CHANNELS: Channels = {
  EnergyReal_WAC_Plus_Absolute: ({ counters }) => Math.round(counters.importWh),
  EnergyReal_WAC_Minus_Absolute: ({ counters }) =>
    Math.round(counters.exportWh),
};

/** Returns `Body.Data`, or null if the query spans too many days. */
export const getArchiveData = (
  device: SimulatedDevice,
  query: URLSearchParams,
  meterSerial: string | null,
): object | null => {
  const range = {
    from: query.get('StartDate') ?? '',
    to: query.get('EndDate') ?? '',
  };
  if (countDaysBetween(range.from, range.to) >= MAX_DAY_COUNT) {
    return null;
  }
  const { startMs, endMs } = getRangeBounds(range);
  const Start = new Date(startMs).toISOString();
  const toOffset = (timestampMs: number): number =>
    (timestampMs - startMs) / 1000;

  if (query.get('SeriesType') === 'DailySum') {
    const Values: Record<number, number> = {};
    for (const date of listDates(range)) {
      const day = getRangeBounds({ from: date, to: date });
      const records = device.listRecords(day.startMs, day.endMs - 1);
      if (records.length > 0) {
        Values[toOffset(day.startMs)] = sumBy(records, getYieldWh);
      }
    }
    return {
      'inverter/1': {
        Start,
        Data: { EnergyReal_WAC_Sum_Produced: { Values } },
      },
    };
  }

  const records = device.listRecords(startMs, endMs - 1);
  const createNode = (channels: Channels): object => {
    const Data: Record<string, object> = {};
    for (const [name, getValue] of Object.entries(channels)) {
      if (query.getAll('Channel').includes(name)) {
        const entries = records.map(
          record => [toOffset(record.timestampMs), getValue(record)] as const,
        );
        Data[name] = { Values: Object.fromEntries(entries) };
      }
    }
    return { Start, Data };
  };
  return {
    'inverter/1': createNode(INVERTER_CHANNELS),
    ...(meterSerial !== null && {
      [`meter:${meterSerial}`]: createNode(METER_CHANNELS),
    }),
  };
};
