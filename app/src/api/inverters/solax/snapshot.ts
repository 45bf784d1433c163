import { z } from 'zod';

import { sumBy } from '@sonnensoll/core/math';

import { InverterError } from '@/api/inverters/InverterError';
import { toCounterKwh } from '@/api/inverters/nullableMath';
import type { Snapshot, YieldKind } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';

import type { Layout } from './layouts';
import { LAYOUTS } from './layouts';

const WORD_RANGE = 0x1_0000;
const INVERTER_SERIAL_INDEX = 2;

/** `sn` is never read: the dongle's serial is also its default password. */
export const realTimeDataSchema = z.object({
  type: z.union([z.number(), z.string()]),
  Data: z.array(z.number()),
  Information: z.array(z.unknown()).default([]),
});

const toSigned = (word: number): number =>
  word >= WORD_RANGE / 2 ? word - WORD_RANGE : word;

const getYieldKind = (
  { isLifetimePvSide }: Layout,
  hasBattery: boolean,
): YieldKind => {
  if (isLifetimePvSide) {
    return 'pv';
  }
  return hasBattery ? 'acWithBattery' : 'ac';
};

export const toSnapshot = ({
  type,
  Data,
  Information,
}: z.infer<typeof realTimeDataSchema>): Snapshot => {
  if (Data.every(word => word === 0)) {
    throw new InverterError('noData', 'The dongle sent only zeros');
  }
  const layout = LAYOUTS[Number(type)];
  if (!layout) {
    throw new InverterError(
      'unsupportedDevice',
      `SolaX inverter type ${String(type).slice(0, 30)} is not supported`,
    );
  }
  const getWord = (index: number): number => {
    const word = Data[index];
    if (word === undefined) {
      throw new InverterError('invalidReply', `Data has no index ${index}`);
    }
    return word;
  };

  const serial = Information[INVERTER_SERIAL_INDEX];
  const voltagesV = layout.inputVoltage.map(index => getWord(index) / 10);
  const lifetime =
    getWord(layout.lifetime) + WORD_RANGE * getWord(layout.lifetime + 1);
  const socPct = layout.stateOfCharge ? getWord(layout.stateOfCharge) : 0;
  return {
    ...NO_METER_OR_BATTERY,
    socPct: socPct > 0 ? socPct : null,
    pvW: sumBy(layout.inputPower, getWord),
    acW: sumBy(layout.acPower, index => toSigned(getWord(index))),
    dcInputs: layout.inputPower.map((wordIndex, inputIndex) =>
      createDcInput('1', inputIndex + 1, {
        powerW: getWord(wordIndex),
        voltageV: voltagesV[inputIndex] ?? null,
      }),
    ),
    yieldCounters: [
      {
        deviceId: typeof serial === 'string' ? serial : 'inverter',
        kind: getYieldKind(layout, socPct > 0),
        lifetimeKwh: toCounterKwh(lifetime, 10),
      },
    ],
  };
};
