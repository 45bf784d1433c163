import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import {
  ignoreUnsupported,
  InverterError,
} from '@/api/inverters/InverterError';
import {
  clampToNonNegative,
  divideValue,
  isPositive,
  subtractValues,
  sumAll,
  sumKnown,
  toCounterKwh,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type {
  Battery,
  DcInput,
  GridMeter,
  Snapshot,
  YieldCounter,
} from '@/api/inverters/readings';
import { createDcInput } from '@/api/inverters/readings';
import { requestJson } from '@/api/inverters/replies';

import { listPvInputNumbers } from './dcInputs';
import type { ProcessData } from './processData';
import { getProcessValue, readProcessData } from './processData';

const DEVICE_MODULE = 'devices:local';
const AC_MODULE = 'devices:local:ac';
const BATTERY_MODULE = 'devices:local:battery';
const STATISTIC_MODULE = 'scb:statistic:EnergyFlow';
const PV_TOTAL_NAMES = ['EnergyPv1', 'EnergyPv2', 'EnergyPv3'];

const getTotalId = (name: string): string => `Statistic:${name}:Total`;

// `Dc_P` is not among these because it includes the battery.
const IDS_BY_MODULE = {
  [DEVICE_MODULE]: ['Home_P', 'Grid_P'],
  [AC_MODULE]: ['P'],
  [BATTERY_MODULE]: ['P', 'SoC', 'Cycles', 'WorkCapacity'],
  'devices:local:pv1': ['P', 'U'],
  'devices:local:pv2': ['P', 'U'],
  'devices:local:pv3': ['P', 'U'],
  [STATISTIC_MODULE]: [
    ...PV_TOTAL_NAMES,
    'Yield',
    'EnergyHomeGrid',
    'EnergyHomePv',
    'EnergyHomeBat',
    'EnergyChargePv',
    'EnergyChargeGrid',
    'EnergyDischarge',
  ].map(getTotalId),
};

const getTotalWh = (data: ProcessData, name: string): number | null =>
  getProcessValue(data, STATISTIC_MODULE, getTotalId(name));

const sumTotalsKwh = (data: ProcessData, names: string[]): number | null =>
  toCounterKwh(sumKnown(names.map(name => getTotalWh(data, name))), WH_PER_KWH);

const readSerial = async (sendInSession: SendRequest): Promise<string> => {
  const settings = await ignoreUnsupported(
    requestJson(
      sendInSession,
      { path: `/api/v1/settings/${DEVICE_MODULE}/Properties:SerialNo` },
      z.array(z.object({ value: z.string() })),
    ),
  );
  return settings?.[0]?.value ?? 'inverter';
};

/** If the battery's module cannot be read, its energy statistic decides. */
const detectBattery = (data: ProcessData): boolean =>
  isPositive(
    sumKnown(
      ['SoC', 'Cycles'].map(id => getProcessValue(data, BATTERY_MODULE, id)),
    ) ?? getTotalWh(data, 'EnergyHomeBat'),
  );

const listDcInputs = (data: ProcessData, hasBattery: boolean): DcInput[] =>
  listPvInputNumbers(hasBattery).flatMap(inputNumber => {
    const moduleId = `${DEVICE_MODULE}:pv${inputNumber}`;
    if (!data.some(({ moduleid }) => moduleid === moduleId)) {
      return [];
    }
    const lifetimeWh = getTotalWh(data, `EnergyPv${inputNumber}`);
    return createDcInput('1', inputNumber, {
      // A dark input reads slightly below 0 W.
      powerW: clampToNonNegative(getProcessValue(data, moduleId, 'P')),
      voltageV: getProcessValue(data, moduleId, 'U'),
      lifetimeKwh: divideValue(lifetimeWh, WH_PER_KWH),
    });
  });

/** Old firmware has only `Yield`, which includes battery discharge. */
const getYieldCounter = (
  data: ProcessData,
  deviceId: string,
  hasBattery: boolean,
): YieldCounter => {
  const pvKwh = sumTotalsKwh(data, PV_TOTAL_NAMES);
  if (hasBattery && pvKwh !== null) {
    return { deviceId, kind: 'pv', lifetimeKwh: pvKwh };
  }
  return {
    deviceId,
    kind: hasBattery ? 'acWithBattery' : 'ac',
    lifetimeKwh: sumTotalsKwh(data, ['Yield']),
  };
};

const getMeter = (data: ProcessData): GridMeter => {
  const exportWh = subtractValues(
    getTotalWh(data, 'Yield'),
    sumAll([
      getTotalWh(data, 'EnergyHomePv'),
      getTotalWh(data, 'EnergyHomeBat') ?? 0,
    ]),
  );
  return {
    id: null,
    importKwh: sumTotalsKwh(data, ['EnergyHomeGrid', 'EnergyChargeGrid']),
    exportKwh: toCounterKwh(exportWh, WH_PER_KWH),
  };
};

const getBattery = (data: ProcessData): Battery => ({
  capacityKwh: toCounterKwh(
    getProcessValue(data, BATTERY_MODULE, 'WorkCapacity'),
    WH_PER_KWH,
  ),
  chargeKwh: sumTotalsKwh(data, ['EnergyChargePv', 'EnergyChargeGrid']),
  dischargeKwh: sumTotalsKwh(data, ['EnergyDischarge']),
});

export const readPlenticoreSnapshot = async (
  sendInSession: SendRequest,
): Promise<Snapshot> => {
  const data = await readProcessData(sendInSession, IDS_BY_MODULE);
  if (data.every(({ processdata }) => processdata.length === 0)) {
    throw new InverterError('noData', 'The device returned no process data');
  }
  const deviceId = await readSerial(sendInSession);

  const hasBattery = detectBattery(data);
  // A device without meter reports zeros for the house.
  const houseW = getProcessValue(data, DEVICE_MODULE, 'Home_P');
  const hasMeter = [houseW, getTotalWh(data, 'EnergyHomeGrid')].some(
    isPositive,
  );

  const acW = getProcessValue(data, AC_MODULE, 'P');
  const gridW =
    getProcessValue(data, DEVICE_MODULE, 'Grid_P') ??
    subtractValues(houseW, acW);
  const dcInputs = listDcInputs(data, hasBattery);
  return {
    pvW: sumAll(dcInputs.map(({ powerW }) => powerW)),
    acW,
    gridW: hasMeter ? gridW : null,
    houseW: hasMeter ? houseW : null,
    batteryW: hasBattery ? getProcessValue(data, BATTERY_MODULE, 'P') : null,
    socPct: hasBattery ? getProcessValue(data, BATTERY_MODULE, 'SoC') : null,
    dcInputs,
    yieldCounters: [getYieldCounter(data, deviceId, hasBattery)],
    meter: hasMeter ? getMeter(data) : null,
    battery: hasBattery ? getBattery(data) : null,
  };
};
