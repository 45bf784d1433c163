import { z } from 'zod';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import { sumIntervalsByDay } from '@/api/inverters/logDays';
import {
  clampToNonNegative,
  divideValue,
  MS_PER_SECOND,
  multiplyValues,
  subtractValues,
  sumAll,
  sumKnown,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type { DcInput, LogDay, LogInterval } from '@/api/inverters/readings';
import { createDcInput, createLogInterval } from '@/api/inverters/readings';

export const YIELD_CHANNEL = 'EnergyReal_WAC_Sum_Produced';
const IMPORT_CHANNEL = 'EnergyReal_WAC_Plus_Absolute';
const EXPORT_CHANNEL = 'EnergyReal_WAC_Minus_Absolute';
const INPUT_NUMBERS = [1, 2];
/** A Symo Hybrid logs its battery as string 2. */
export const BATTERY_INPUT_NUMBER = 2;
const DEFAULT_INTERVAL_MS = 5 * MS_PER_MINUTE;
const MAX_INTERVAL_MS = 35 * MS_PER_MINUTE;

export const DETAIL_CHANNELS = [
  YIELD_CHANNEL,
  IMPORT_CHANNEL,
  EXPORT_CHANNEL,
  ...INPUT_NUMBERS.map(number => `Voltage_DC_String_${number}`),
  ...INPUT_NUMBERS.map(number => `Current_DC_String_${number}`),
];

const nodeSchema = z.object({
  Start: z.iso.datetime({ offset: true }).transform(Date.parse),
  // `Values` is keyed by the seconds after `Start`, which may be negative.
  Data: z.record(
    z.string(),
    z.object({
      Values: z.record(z.string().regex(/^-?\d{1,8}$/), z.unknown()).nullable(),
    }),
  ),
});

/** Keyed by "inverter/<bus number>" or "meter:<serial>". */
export const archiveSchema = z.record(z.string(), nodeSchema);

type ArchiveNode = z.infer<typeof nodeSchema> & { key: string };

/** Lists the nodes whose name has `prefix`. `key` is the rest of the name. */
export const listNodes = (
  archive: z.infer<typeof archiveSchema>,
  prefix: string,
): ArchiveNode[] =>
  Object.entries(archive)
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, node]) => ({ ...node, key: name.slice(prefix.length) }));

const getValue = (
  { Start, Data }: ArchiveNode,
  channel: string,
  timestampMs: number,
): number | null => {
  const value = Data[channel]?.Values?.[(timestampMs - Start) / MS_PER_SECOND];
  return typeof value === 'number' && value >= 0 ? value : null;
};

const listTimestamps = (nodes: ArchiveNode[]): number[] => {
  const timestampsMs = nodes.flatMap(({ Start, Data }) =>
    DETAIL_CHANNELS.flatMap(channel =>
      Object.keys(Data[channel]?.Values ?? {}),
    ).map(seconds => Start + Number(seconds) * MS_PER_SECOND),
  );
  return [...new Set(timestampsMs)].sort((left, right) => left - right);
};

const getYieldKwh = (
  inverters: ArchiveNode[],
  timestampMs: number,
): number | null =>
  divideValue(
    sumKnown(inverters.map(node => getValue(node, YIELD_CHANNEL, timestampMs))),
    WH_PER_KWH,
  );

/** Maps the time of each meter record to the increase since the one before. */
const getCounterIncreasesKwh = (
  meter: ArchiveNode | undefined,
  channel: string,
): Map<number, number> => {
  const increasesKwh = new Map<number, number>();
  if (!meter) {
    return increasesKwh;
  }
  let startMs = 0;
  for (const endMs of listTimestamps([meter])) {
    const startWh = getValue(meter, channel, startMs);
    const endWh = getValue(meter, channel, endMs);
    if (
      startWh &&
      endWh &&
      endWh >= startWh &&
      endMs - startMs <= MAX_INTERVAL_MS
    ) {
      increasesKwh.set(endMs, (endWh - startWh) / WH_PER_KWH);
    }
    startMs = endMs;
  }
  return increasesKwh;
};

const listDcInputs = (
  node: ArchiveNode,
  timestampMs: number,
  inputNumbers: number[],
): DcInput[] =>
  inputNumbers
    .map(number => {
      const voltageV = getValue(
        node,
        `Voltage_DC_String_${number}`,
        timestampMs,
      );
      const currentA = getValue(
        node,
        `Current_DC_String_${number}`,
        timestampMs,
      );
      const powerW = multiplyValues(voltageV, currentA);
      return createDcInput(node.key, number, { powerW, voltageV });
    })
    .filter(({ voltageV }) => voltageV !== null);

const computePvKwh = (dcInputs: DcInput[], durationMs: number): number | null =>
  multiplyValues(
    sumKnown(dcInputs.map(({ powerW }) => powerW)),
    durationMs / MS_PER_HOUR / WH_PER_KWH,
  );

/** The logger writes each record at the end of its interval. */
export const toIntervals = (
  inverters: ArchiveNode[],
  meter: ArchiveNode | undefined,
  isHybrid: boolean,
): LogInterval[] => {
  const inputNumbers = INPUT_NUMBERS.filter(
    number => !isHybrid || number !== BATTERY_INPUT_NUMBER,
  );
  const importsKwh = getCounterIncreasesKwh(meter, IMPORT_CHANNEL);
  const exportsKwh = getCounterIncreasesKwh(meter, EXPORT_CHANNEL);
  const timestampsMs = listTimestamps(
    meter ? [...inverters, meter] : inverters,
  );

  return timestampsMs.map((endMs, index) => {
    const previousMs = timestampsMs[index - 1] ?? 0;
    const followsGap = endMs - previousMs > MAX_INTERVAL_MS;
    const startMs = followsGap ? endMs - DEFAULT_INTERVAL_MS : previousMs;
    const dcInputs = inverters.flatMap(node =>
      listDcInputs(node, endMs, inputNumbers),
    );
    const acKwh = getYieldKwh(inverters, endMs);
    const gridImportKwh = importsKwh.get(endMs) ?? null;
    const gridExportKwh = exportsKwh.get(endMs) ?? null;
    return createLogInterval({
      startMs,
      endMs,
      yieldKwh: isHybrid ? computePvKwh(dcInputs, endMs - startMs) : acKwh,
      gridImportKwh,
      gridExportKwh,
      houseKwh: clampToNonNegative(
        subtractValues(sumAll([acKwh, gridImportKwh]), gridExportKwh),
      ),
      dcInputs,
    });
  });
};

export const toDailySums = (inverters: ArchiveNode[]): LogDay[] =>
  sumIntervalsByDay(
    listTimestamps(inverters).map(timestampMs => {
      // After a clock change, an offset can miss local midnight by an hour.
      const noonMs = timestampMs + 12 * MS_PER_HOUR;
      const yieldKwh = getYieldKwh(inverters, timestampMs);
      return createLogInterval({ startMs: noonMs, endMs: noonMs, yieldKwh });
    }),
  );
