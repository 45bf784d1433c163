import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import {
  ignoreErrors,
  ignoreUnsupported,
  InverterError,
} from '@/api/inverters/InverterError';
import {
  multiplyValues,
  toCounterKwh,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type { DcInput, PowerFlow, Snapshot } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';
import { optionalNumberSchema } from '@/api/inverters/replies';

import { readBattery, readMeter } from './components';
import type { SiteData } from './powerFlow';
import { hasBattery, isGen24, readSiteData, toPowerFlow } from './powerFlow';
import { readPvCounterKwh } from './pvCounter';
import { callSolarApi } from './solarApi';

const DEFAULT_BUS_NUMBER = '1';
const INPUT_SUFFIXES = ['', '_2', '_3', '_4'];

const inverterValuesSchema = z.record(
  z.string(),
  z.object({ Value: optionalNumberSchema }).nullable(),
);

const inverterInfoSchema = z.record(
  z.string(),
  z.object({ UniqueID: z.string().optional() }),
);

type InverterValues = z.infer<typeof inverterValuesSchema>;
type InverterInfo = z.infer<typeof inverterInfoSchema>;

/** A sleeping inverter times out on the bus, which yields `busy`. */
const readInverterValues = (
  sendRequest: SendRequest,
  busNumber: string,
): Promise<InverterValues | null> =>
  ignoreErrors(
    ['unsupportedDevice', 'invalidReply', 'busy'],
    callSolarApi(
      sendRequest,
      {
        path: `GetInverterRealtimeData.cgi?Scope=Device&DeviceId=${busNumber}&DataCollection=CommonInverterData`,
      },
      inverterValuesSchema,
    ),
  );

const readInverterInfo = (
  sendRequest: SendRequest,
): Promise<InverterInfo | null> =>
  ignoreUnsupported(
    callSolarApi(
      sendRequest,
      { path: 'GetInverterInfo.cgi' },
      inverterInfoSchema,
    ),
  );

const getDeviceId = (info: InverterInfo | null, busNumber: string): string =>
  info?.[busNumber]?.UniqueID ?? `inverter-${busNumber}`;

const listDcInputs = (busNumber: string, values: InverterValues): DcInput[] => {
  const inputs = INPUT_SUFFIXES.map((suffix, index) => {
    const voltageV = values[`UDC${suffix}`]?.Value ?? null;
    const powerW = multiplyValues(voltageV, values[`IDC${suffix}`]?.Value);
    return createDcInput(busNumber, index + 1, { powerW, voltageV });
  }).filter(({ voltageV }) => voltageV !== null);
  // A Datamanager has one live value for the whole DC side. Its id must differ
  // from that of tracker 1 in the archive.
  return 'UDC_2' in values
    ? inputs
    : inputs.map(input => ({ ...input, id: `${busNumber}:all`, isSum: true }));
};

const readSiteSnapshot = async (
  sendRequest: SendRequest,
  site: SiteData,
): Promise<Snapshot> => {
  const flow = toPowerFlow(site);
  const inverters = Object.entries(site.Inverters);
  const soleInverterWh = inverters.length === 1 ? site.Site.E_Total : null;
  const readings = [];
  for (const [busNumber, { E_Total }] of inverters) {
    const values = (await readInverterValues(sendRequest, busNumber)) ?? {};
    const lifetimeWh = E_Total ?? values.TOTAL_ENERGY?.Value ?? soleInverterWh;
    readings.push({ busNumber, values, lifetimeWh });
  }
  const info = await readInverterInfo(sendRequest);
  // A GEN24 answers only for itself, so this counter belongs to the one reading.
  const pvCounterKwh =
    isGen24(site) && hasBattery(flow)
      ? await readPvCounterKwh(sendRequest)
      : null;
  const acKind = hasBattery(flow) ? 'acWithBattery' : 'ac';

  return {
    ...flow,
    dcInputs: readings.flatMap(({ busNumber, values }) =>
      listDcInputs(busNumber, values),
    ),
    yieldCounters: readings.map(({ busNumber, lifetimeWh }) => ({
      deviceId: getDeviceId(info, busNumber),
      kind: pvCounterKwh === null ? acKind : 'pv',
      lifetimeKwh: pvCounterKwh ?? toCounterKwh(lifetimeWh, WH_PER_KWH),
    })),
    meter: flow.gridW === null ? null : await readMeter(sendRequest),
    battery: hasBattery(flow) ? await readBattery(sendRequest) : null,
  };
};

/** For loggers whose firmware predates the power flow call. */
const readInverterSnapshot = async (
  sendRequest: SendRequest,
): Promise<Snapshot> => {
  const values = await readInverterValues(sendRequest, DEFAULT_BUS_NUMBER);
  if (!values) {
    throw new InverterError('apiDisabled', 'The Solar API serves no live data');
  }
  const info = await readInverterInfo(sendRequest);
  // PAC is absent while the inverter is idle.
  const acW = values.PAC?.Value ?? 0;
  return {
    ...NO_METER_OR_BATTERY,
    pvW: acW,
    acW,
    dcInputs: listDcInputs(DEFAULT_BUS_NUMBER, values),
    yieldCounters: [
      {
        deviceId: getDeviceId(info, DEFAULT_BUS_NUMBER),
        kind: 'ac',
        lifetimeKwh: toCounterKwh(values.TOTAL_ENERGY?.Value, WH_PER_KWH),
      },
    ],
  };
};

export const readSnapshot = async (
  sendRequest: SendRequest,
): Promise<Snapshot> => {
  const site = await ignoreErrors(
    ['unsupportedDevice'],
    readSiteData(sendRequest),
  );
  return site
    ? readSiteSnapshot(sendRequest, site)
    : readInverterSnapshot(sendRequest);
};

export const readPowerFlow = async (
  sendRequest: SendRequest,
): Promise<PowerFlow> => {
  const site = await ignoreErrors(
    ['unsupportedDevice'],
    readSiteData(sendRequest),
  );
  return site ? toPowerFlow(site) : readInverterSnapshot(sendRequest);
};
