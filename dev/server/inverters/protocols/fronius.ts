import type { DeviceHandler, DeviceReply } from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';
import { BATTERY_CAPACITY_WH, listDcValues, toDcValues } from '../powerBalance';
import type { SimulatedDevice } from '../simulatedDevice';
import type { HomeState } from '../timeline';
import { getArchiveData } from './froniusArchive';

interface FroniusOptions {
  serial: string;
  /** The simulated GEN24 has a battery, and the Datamanager has none. */
  isGen24: boolean;
  meterSerial: string | null;
}

const NOT_SUPPORTED_CODE = 11;

const wrapData = (data: object | null): DeviceReply => ({
  body: {
    Body: { Data: data ?? {} },
    Head: { Status: { Code: data ? 0 : NOT_SUPPORTED_CODE } },
  },
});

const getPowerFlowData = (
  { powers, counters, socPct }: HomeState,
  { isGen24, meterSerial }: FroniusOptions,
): object => {
  const pvW = isGen24 ? powers.pvW : powers.acW;
  return {
    Inverters: {
      1: {
        P: powers.acW,
        E_Total: counters.acWh,
        ...(isGen24
          ? { DT: 1, SOC: socPct, Battery_Mode: 'normal' }
          : { DT: 110 }),
      },
    },
    Site: {
      E_Total: counters.acWh,
      P_PV: pvW > 0 ? pvW : null,
      P_Akku: isGen24 ? powers.batteryW : null,
      P_Grid: meterSerial ? powers.gridW : null,
      P_Load: meterSerial ? -powers.houseW : null,
    },
  };
};

const getInverterData = (
  { powers, counters }: HomeState,
  isGen24: boolean,
): object => {
  const data: Record<string, object> = {
    PAC: { Unit: 'W', Value: powers.acW },
    TOTAL_ENERGY: { Unit: 'Wh', Value: counters.acWh },
  };
  const inputs = isGen24 ? listDcValues(powers) : [toDcValues(powers.pvW)];
  inputs.forEach(({ voltageV, currentA }, index) => {
    const suffix = index === 0 ? '' : `_${index + 1}`;
    data[`UDC${suffix}`] = { Unit: 'V', Value: voltageV };
    data[`IDC${suffix}`] = { Unit: 'A', Value: currentA };
  });
  return data;
};

const getMeterData = ({ counters }: HomeState, serial: string): object => ({
  0: {
    Details: { Serial: serial },
    Meter_Location_Current: 0,
    EnergyReal_WAC_Plus_Absolute: Math.round(counters.importWh),
    EnergyReal_WAC_Minus_Absolute: Math.round(counters.exportWh),
  },
});

const STORAGE_DATA = {
  0: { Controller: { Capacity_Maximum: BATTERY_CAPACITY_WH } },
};

export const createFroniusHandler =
  (device: SimulatedDevice, options: FroniusOptions): DeviceHandler =>
  ({ path, query }) => {
    const { serial, isGen24, meterSerial } = options;
    switch (path) {
      case '/solar_api/GetAPIVersion.cgi':
        return { body: { APIVersion: 1, BaseURL: '/solar_api/v1/' } };
      case '/solar_api/v1/GetPowerFlowRealtimeData.fcgi':
        return wrapData(getPowerFlowData(device.getState(), options));
      case '/solar_api/v1/GetInverterRealtimeData.cgi':
        return wrapData(getInverterData(device.getState(), isGen24));
      case '/solar_api/v1/GetInverterInfo.cgi':
        return wrapData({ 1: { UniqueID: serial } });
      case '/solar_api/v1/GetMeterRealtimeData.cgi':
        return wrapData(
          meterSerial ? getMeterData(device.getState(), meterSerial) : {},
        );
      case '/solar_api/v1/GetStorageRealtimeData.cgi':
        return wrapData(isGen24 ? STORAGE_DATA : {});
      case '/solar_api/v1/GetArchiveData.cgi':
        return isGen24
          ? NOT_FOUND
          : wrapData(getArchiveData(device, query, meterSerial));
      default:
        return NOT_FOUND;
    }
  };
