import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import {
  isPositive,
  multiplyValues,
  negateValue,
  subtractValues,
  sumKnown,
  toCounterKwh,
} from '@/api/inverters/nullableMath';
import type { Snapshot } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';
import { requestJson } from '@/api/inverters/replies';

import { listPvInputNumbers } from './dcInputs';

const DXS_IDS = {
  serial: 16_777_728,
  acW: 67_109_120,
  pvW: 33_556_736,
  lifetimeKwh: 251_658_753,
  batteryV: 33_556_226,
  batteryA: 33_556_238,
  isDischarging: 33_556_230,
  socPct: 33_556_229,
};
const INPUT_VOLTAGE_IDS = [33_555_202, 33_555_458, 33_555_714];
const INPUT_POWER_IDS = [33_555_203, 33_555_459, 33_555_715];
/** The house load covered by PV, by the battery and by the grid. */
const HOUSE_POWER_IDS = [83_886_336, 83_886_592, 83_886_848];

const QUERY = [
  ...Object.values(DXS_IDS),
  ...INPUT_VOLTAGE_IDS,
  ...INPUT_POWER_IDS,
  ...HOUSE_POWER_IDS,
]
  .map(id => `dxsEntries=${id}`)
  .join('&');

const replySchema = z.object({
  dxsEntries: z
    .array(
      z.object({
        dxsId: z.number(),
        value: z.union([z.number(), z.string(), z.null()]),
      }),
    )
    .min(1),
});

type GetNumber = (dxsId: number | undefined) => number | null;

/** Without its consumption sensor, a PIKO reports a house load of 0 W. */
const getMeterValues = (getNumber: GetNumber): Partial<Snapshot> => {
  const houseW = sumKnown(HOUSE_POWER_IDS.map(getNumber));
  if (!isPositive(houseW)) {
    return {};
  }
  return {
    houseW,
    gridW: subtractValues(houseW, getNumber(DXS_IDS.acW)),
    meter: { id: null, importKwh: null, exportKwh: null },
  };
};

const getBatteryValues = (getNumber: GetNumber): Partial<Snapshot> => {
  const powerW = multiplyValues(
    getNumber(DXS_IDS.batteryV),
    getNumber(DXS_IDS.batteryA),
  );
  return {
    batteryW: getNumber(DXS_IDS.isDischarging) ? powerW : negateValue(powerW),
    socPct: getNumber(DXS_IDS.socPct),
    battery: { capacityKwh: null, chargeKwh: null, dischargeKwh: null },
  };
};

export const readPikoSnapshot = async (
  sendRequest: SendRequest,
): Promise<Snapshot> => {
  const { dxsEntries } = await requestJson(
    sendRequest,
    { path: `/api/dxs.json?${QUERY}` },
    replySchema,
  );
  const getValue = (id: number | undefined): string | number | null =>
    dxsEntries.find(({ dxsId }) => dxsId === id)?.value ?? null;
  const getNumber: GetNumber = id => {
    const value = getValue(id);
    return typeof value === 'number' ? value : null;
  };

  const hasBattery = isPositive(getNumber(DXS_IDS.socPct));
  const dcInputs = listPvInputNumbers(hasBattery)
    .map((inputNumber, index) =>
      createDcInput('1', inputNumber, {
        powerW: getNumber(INPUT_POWER_IDS[index]),
        voltageV: getNumber(INPUT_VOLTAGE_IDS[index]),
      }),
    )
    .filter(({ powerW }) => powerW !== null);
  return {
    ...NO_METER_OR_BATTERY,
    ...getMeterValues(getNumber),
    ...(hasBattery && getBatteryValues(getNumber)),
    pvW:
      getNumber(DXS_IDS.pvW) ?? sumKnown(dcInputs.map(({ powerW }) => powerW)),
    acW: getNumber(DXS_IDS.acW),
    dcInputs,
    yieldCounters: [
      {
        deviceId: String(getValue(DXS_IDS.serial) ?? 'inverter'),
        kind: hasBattery ? 'acWithBattery' : 'ac',
        lifetimeKwh: toCounterKwh(getNumber(DXS_IDS.lifetimeKwh), 1),
      },
    ],
  };
};
