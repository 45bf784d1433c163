import { z } from 'zod';

import { getRangeBounds } from '@/api/inverters/history';

import type {
  DeviceHandler,
  DeviceReply,
  DeviceRequest,
} from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';
import { BATTERY_CAPACITY_WH, toDcValues } from '../powerBalance';
import type { SimulatedDevice } from '../simulatedDevice';
import type { HomeState } from '../timeline';
import { requirePlenticoreLogin } from './plenticoreLogin';

export type ValuesByModule = Record<string, Record<string, number>>;

const BATTERY_VOLTAGE_V = 310;

const selectionSchema = z.array(
  z.object({ moduleid: z.string(), processdataids: z.array(z.string()) }),
);
const logRequestSchema = z.object({ begin: z.iso.date(), end: z.iso.date() });

/** GET lists the ids. POST returns values, or 404 if any id is unknown. */
export const answerProcessData = (
  modules: ValuesByModule,
  { method, body }: DeviceRequest,
): DeviceReply => {
  if (method === 'GET') {
    return {
      body: Object.entries(modules).map(([moduleid, values]) => ({
        moduleid,
        processdataids: Object.keys(values),
      })),
    };
  }
  const selected = selectionSchema
    .parse(JSON.parse(body))
    .map(({ moduleid, processdataids }) => ({
      moduleid,
      processdata: processdataids.map(id => ({
        id,
        unit: '',
        value: modules[moduleid]?.[id],
      })),
    }));
  const hasUnknownId = selected.some(({ processdata }) =>
    processdata.some(({ value }) => value === undefined),
  );
  return hasUnknownId ? NOT_FOUND : { body: selected };
};

const getModules = ({
  powers,
  counters,
  socPct,
}: HomeState): ValuesByModule => ({
  'devices:local': {
    Dc_P: powers.pvW + powers.batteryW,
    Home_P: powers.houseW,
    Grid_P: powers.gridW,
  },
  'devices:local:ac': { P: powers.acW },
  'devices:local:pv1': {
    P: powers.input1W,
    U: toDcValues(powers.input1W).voltageV,
  },
  'devices:local:pv2': {
    P: powers.input2W,
    U: toDcValues(powers.input2W).voltageV,
  },
  'devices:local:battery': {
    P: powers.batteryW,
    SoC: Math.round(socPct),
    WorkCapacity: BATTERY_CAPACITY_WH,
  },
  'scb:statistic:EnergyFlow': {
    'Statistic:Yield:Total': counters.acWh,
    'Statistic:EnergyPv1:Total': counters.input1Wh,
    'Statistic:EnergyPv2:Total': counters.input2Wh,
    'Statistic:EnergyPv3:Total': 0,
    'Statistic:EnergyHomeGrid:Total': counters.importWh,
    'Statistic:EnergyHomeBat:Total': counters.dischargeWh,
    'Statistic:EnergyHomePv:Total':
      counters.acWh - counters.exportWh - counters.dischargeWh,
    'Statistic:EnergyChargePv:Total': counters.chargeWh,
    'Statistic:EnergyDischarge:Total': counters.dischargeWh,
  },
});

const LOG_COLUMNS: Record<string, (record: HomeState) => number> = {
  Zeit: ({ timestampMs }) => timestampMs / 1000,
  'DC1 U': ({ powers }) => toDcValues(powers.input1W).voltageV,
  'DC1 P': ({ powers }) => powers.input1W,
  'DC2 U': ({ powers }) => toDcValues(powers.input2W).voltageV,
  'DC2 P': ({ powers }) => powers.input2W,
  'DC3 U': () => BATTERY_VOLTAGE_V,
  'DC3 P': ({ powers }) => powers.batteryW,
  'AC1 P': ({ powers }) => powers.acW / 3,
  'AC2 P': ({ powers }) => powers.acW / 3,
  'AC3 P': ({ powers }) => powers.acW / 3,
  'HC2 P': ({ powers }) => Math.min(powers.houseW, powers.acW, powers.pvW),
  'HC3 P': ({ powers }) => Math.max(0, powers.gridW),
  'SOC H': ({ socPct }) => socPct,
};

const createLogFile = (device: SimulatedDevice, body: string): string => {
  const { begin, end } = logRequestSchema.parse(JSON.parse(body));
  const { startMs, endMs } = getRangeBounds({ from: begin, to: end });
  const rows = device
    .listRecords(startMs, endMs - 1)
    .map(record =>
      Object.values(LOG_COLUMNS).map(getValue => Math.round(getValue(record))),
    );
  return [
    ['Wechselrichter Logdaten'],
    ['akt. Zeit:', Math.floor(device.now() / 1000)],
    [],
    Object.keys(LOG_COLUMNS),
    ...rows,
  ]
    .map(cells => `${cells.join('\t')}\r\n`)
    .join('');
};

export const createPlenticoreHandler = (
  device: SimulatedDevice,
  password: string,
): DeviceHandler =>
  requirePlenticoreLogin(password, request => {
    switch (request.path) {
      case '/api/v1/processdata':
        return answerProcessData(getModules(device.getState()), request);
      case '/api/v1/settings/devices:local/Properties:SerialNo':
        return { body: [{ id: 'Properties:SerialNo', value: '92000SIM0001' }] };
      case '/api/v1/logdata/download':
        return { body: createLogFile(device, request.body) };
      default:
        return NOT_FOUND;
    }
  });
