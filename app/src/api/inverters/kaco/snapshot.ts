import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import {
  ignoreErrors,
  ignoreUnsupported,
  InverterError,
} from '@/api/inverters/InverterError';
import {
  divideValue,
  isPositive,
  multiplyValues,
  sumAll,
  sumKnown,
  toCounterKwh,
} from '@/api/inverters/nullableMath';
import type { DcInput, Snapshot, YieldCounter } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';
import { optionalNumberSchema, requestJson } from '@/api/inverters/replies';

const MAX_INVERTER_COUNT = 20;
const COUNTER_UNITS_PER_KWH = 10;

// A register with all bits set has no value.
const longSchema = optionalNumberSchema.transform(value =>
  value === 0xffff_ffff ? null : value,
);
const wordSchema = longSchema.transform(value =>
  value === 0xffff ? null : value,
);

const listedInverterSchema = z.object({
  isn: z.string(),
  pac: longSchema,
  eto: longSchema,
});

const liveDataSchema = z.object({
  /** 0 while the dongle has no current values of the inverter. */
  flg: z.number(),
  pac: longSchema,
  eto: longSchema,
  vpv: z.array(wordSchema).default([]),
  ipv: z.array(wordSchema).default([]),
});

const hybridDataSchema = z.object({
  ppv: longSchema,
  etopv: longSchema,
  soc: wordSchema,
});

type ListedInverter = z.infer<typeof listedInverterSchema>;

interface InverterReading {
  pvW: number | null;
  acW: number | null;
  dcInputs: DcInput[];
  yieldCounter: YieldCounter;
}

export const listInverters = async (
  sendRequest: SendRequest,
): Promise<ListedInverter[]> => {
  const { inv } = await requestJson(
    sendRequest,
    { path: '/getdev.cgi?device=2' },
    z.object({ inv: z.array(listedInverterSchema).max(MAX_INVERTER_COUNT) }),
  );
  return inv;
};

const listDcInputs = (
  deviceId: string,
  { vpv, ipv }: z.infer<typeof liveDataSchema>,
): DcInput[] =>
  vpv
    .map((decivolts, index) => {
      const voltageV = divideValue(decivolts, 10);
      const powerW = multiplyValues(voltageV, divideValue(ipv[index], 100));
      return createDcInput(deviceId, index + 1, { powerW, voltageV });
    })
    .filter(({ voltageV }) => voltageV !== null);

/** `listed` is null if the dongle has no device list. */
const readInverter = async (
  sendRequest: SendRequest,
  listed: ListedInverter | null,
): Promise<InverterReading> => {
  const deviceId = listed?.isn ?? 'inverter';
  const serialQuery = listed ? `&sn=${encodeURIComponent(listed.isn)}` : '';
  const live = await ignoreErrors(
    ['unsupportedDevice'],
    requestJson(
      sendRequest,
      { path: `/getdevdata.cgi?device=2${serialQuery}` },
      liveDataSchema,
    ),
  );
  // Some LAN sticks lack the live data but have the totals in their list.
  if (!live && !isPositive(listed?.eto)) {
    throw new InverterError(
      'unsupportedDevice',
      'The dongle serves no live data',
    );
  }
  const hybrid = await ignoreUnsupported(
    requestJson(
      sendRequest,
      { path: `/getdevdata.cgi?device=4${serialQuery}` },
      hybridDataSchema,
    ),
  );

  const isStale = live?.flg === 0;
  const totals = isStale ? null : (live ?? listed);
  const acW = totals?.pac ?? null;
  const dcInputs = live && !isStale ? listDcInputs(deviceId, live) : [];
  const inputsW = sumKnown(dcInputs.map(({ powerW }) => powerW));
  const isHybrid = [hybrid?.etopv, hybrid?.soc].some(isPositive);
  return {
    pvW: isHybrid ? (hybrid?.ppv ?? inputsW) : (inputsW ?? acW),
    acW,
    dcInputs,
    yieldCounter: {
      deviceId,
      kind: isHybrid ? 'pv' : 'ac',
      lifetimeKwh: toCounterKwh(
        isHybrid ? hybrid?.etopv : totals?.eto,
        COUNTER_UNITS_PER_KWH,
      ),
    },
  };
};

export const readSnapshot = async (
  sendRequest: SendRequest,
): Promise<Snapshot> => {
  const inverters = await ignoreErrors(
    ['unsupportedDevice'],
    listInverters(sendRequest),
  );
  if (inverters?.length === 0) {
    throw new InverterError('noData', 'The dongle lists no inverter');
  }
  const readings: InverterReading[] = [];
  for (const listed of inverters ?? [null]) {
    readings.push(await readInverter(sendRequest, listed));
  }
  return {
    ...NO_METER_OR_BATTERY,
    pvW: sumAll(readings.map(({ pvW }) => pvW)),
    acW: sumAll(readings.map(({ acW }) => acW)),
    dcInputs: readings.flatMap(({ dcInputs }) => dcInputs),
    yieldCounters: readings.map(({ yieldCounter }) => yieldCounter),
  };
};
