import { z } from 'zod';

import type { DriverContext } from '@/api/inverters/driver';
import type { SendRequest } from '@/api/inverters/http';
import { createJsonPost } from '@/api/inverters/http';
import { ignoreErrors, InverterError } from '@/api/inverters/InverterError';
import {
  divideValue,
  sumAll,
  toCounterKwh,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type { DcInput, Snapshot, YieldCounter } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';

import { callWebConnect, runInSession } from './session';

const KEYS = {
  acW: '6100_40263F00',
  pvW: '6100_0046C200',
  acWh: '6400_00260100',
  pvWh: '6400_0046C300',
  inputW: '6380_40251E00',
  inputCentivolts: '6380_40451F00',
  socPct: '6100_00295A00',
};

// Keys that this driver does not use hold texts and lists of tags.
const entrySchema = z
  .object({
    val: z.union([z.number(), z.string(), z.array(z.unknown()), z.null()]),
  })
  .transform(({ val }) => (typeof val === 'number' ? val : null));

/** Firmwares send one entry, a list, or lists keyed by device class. */
const valueListSchema = z.union([
  z.array(entrySchema),
  entrySchema.transform(value => [value]),
  z.record(z.string(), z.array(entrySchema)).transform(listsByClass => {
    const lists = Object.values(listsByClass);
    const filledList = lists.find(list => list.some(value => value !== null));
    return filledList ?? lists[0] ?? [];
  }),
]);

const devicesSchema = z.record(
  z.string(),
  z.record(z.string(), valueListSchema),
);

type Devices = z.infer<typeof devicesSchema>;
type DeviceValues = Devices[string];

export const readValues = (sendInSession: SendRequest): Promise<Devices> =>
  callWebConnect(
    sendInSession,
    createJsonPost('/dyn/getValues.json', {
      destDev: [],
      keys: Object.values(KEYS),
    }),
    devicesSchema,
  );

export const DASHBOARD_REQUEST = createJsonPost('/dyn/getDashValues.json', {
  destDev: [],
  keys: [],
});

export const readDashboard = (sendRequest: SendRequest): Promise<Devices> =>
  callWebConnect(sendRequest, DASHBOARD_REQUEST, devicesSchema, {
    401: 'passwordRequired',
    403: 'passwordRequired',
    404: 'httpsRequired',
    503: 'sessionsFull',
  });

/** The public dashboard has power and yield, but no DC inputs. */
const readDevices = async ({
  sendRequest,
  password,
}: DriverContext): Promise<Devices> => {
  const devices =
    password === null
      ? null
      : await ignoreErrors(
          ['unsupportedDevice'],
          runInSession(sendRequest, password, readValues),
        );
  return devices ?? readDashboard(sendRequest);
};

export const hasBattery = (values: DeviceValues): boolean =>
  typeof values[KEYS.socPct]?.[0] === 'number';

/** An idle device reports null. A key that it lacks is unknown. */
const getPowerW = (values: DeviceValues, key: string): number | null =>
  values[key] ? (values[key][0] ?? 0) : null;

const listDcInputs = (values: DeviceValues, deviceIndex = 0): DcInput[] =>
  (values[KEYS.inputW] ?? []).map((powerW, index) =>
    createDcInput(String(deviceIndex + 1), index + 1, {
      powerW: powerW ?? 0,
      voltageV: divideValue(values[KEYS.inputCentivolts]?.[index], 100),
    }),
  );

const getPvPowerW = (values: DeviceValues): number | null =>
  values[KEYS.pvW]?.[0] ??
  sumAll(listDcInputs(values).map(({ powerW }) => powerW)) ??
  getPowerW(values, hasBattery(values) ? KEYS.pvW : KEYS.acW);

const getYieldCounter = (
  deviceId: string,
  values: DeviceValues,
): YieldCounter => {
  const pvWh = values[KEYS.pvWh]?.[0] ?? null;
  // A hybrid has the key even while its battery is off.
  if (KEYS.socPct in values && pvWh !== null) {
    return {
      deviceId,
      kind: 'pv',
      lifetimeKwh: toCounterKwh(pvWh, WH_PER_KWH),
    };
  }
  return {
    deviceId,
    kind: hasBattery(values) ? 'acWithBattery' : 'ac',
    lifetimeKwh: toCounterKwh(values[KEYS.acWh]?.[0], WH_PER_KWH),
  };
};

export const readSnapshot = async (
  context: DriverContext,
): Promise<Snapshot> => {
  const devices = await readDevices(context);
  const deviceValues = Object.values(devices);
  if (deviceValues.length === 0) {
    throw new InverterError('noData', 'WebConnect lists no device');
  }
  return {
    ...NO_METER_OR_BATTERY,
    pvW: sumAll(deviceValues.map(getPvPowerW)),
    acW: sumAll(deviceValues.map(values => getPowerW(values, KEYS.acW))),
    dcInputs: deviceValues.flatMap(listDcInputs),
    yieldCounters: Object.entries(devices).map(([deviceId, values]) =>
      getYieldCounter(deviceId, values),
    ),
  };
};
