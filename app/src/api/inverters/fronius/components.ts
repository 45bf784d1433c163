import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import { ignoreErrors } from '@/api/inverters/InverterError';
import { sumAll, toCounterKwh, WH_PER_KWH } from '@/api/inverters/nullableMath';
import type { Battery, GridMeter } from '@/api/inverters/readings';
import { optionalNumberSchema } from '@/api/inverters/replies';

import { callSolarApi } from './solarApi';

const GRID_LOCATION = 0;
const LOAD_LOCATION = 1;

const meterSchema = z.object({
  Details: z.object({ Serial: z.string().trim().optional() }).optional(),
  Meter_Location_Current: optionalNumberSchema,
  EnergyReal_WAC_Plus_Absolute: optionalNumberSchema,
  EnergyReal_WAC_Minus_Absolute: optionalNumberSchema,
});

const storageSchema = z.object({
  Controller: z.object({
    Capacity_Maximum: optionalNumberSchema,
    DesignedCapacity: optionalNumberSchema,
  }),
});

/** A failing meter or battery must not cost the yield reading. */
const listComponents = async <Component>(
  sendRequest: SendRequest,
  endpoint: string,
  schema: z.ZodType<Component>,
): Promise<Component[]> => {
  const components = await ignoreErrors(
    ['unsupportedDevice', 'invalidReply', 'busy'],
    callSolarApi(
      sendRequest,
      { path: `${endpoint}?Scope=System` },
      z.record(z.string(), schema),
    ),
  );
  return Object.values(components ?? {});
};

export const readMeter = async (
  sendRequest: SendRequest,
): Promise<GridMeter> => {
  const meters = await listComponents(
    sendRequest,
    'GetMeterRealtimeData.cgi',
    meterSchema,
  );
  const [gridMeter, loadMeter] = [GRID_LOCATION, LOAD_LOCATION].map(location =>
    meters.find(meter => meter.Meter_Location_Current === location),
  );
  const serial = (gridMeter ?? loadMeter)?.Details?.Serial;
  // The counters of a meter in the load path are not import and export.
  return {
    id: serial && serial !== 'n.a.' ? serial : null,
    importKwh: toCounterKwh(
      gridMeter?.EnergyReal_WAC_Plus_Absolute,
      WH_PER_KWH,
    ),
    exportKwh: toCounterKwh(
      gridMeter?.EnergyReal_WAC_Minus_Absolute,
      WH_PER_KWH,
    ),
  };
};

/** Lists the serials of meters that measure a load or another generator. */
export const listNonGridMeterSerials = async (
  sendRequest: SendRequest,
): Promise<string[]> => {
  const meters = await listComponents(
    sendRequest,
    'GetMeterRealtimeData.cgi',
    meterSchema,
  );
  return meters
    .filter(meter => meter.Meter_Location_Current !== GRID_LOCATION)
    .flatMap(meter => meter.Details?.Serial ?? []);
};

export const readBattery = async (
  sendRequest: SendRequest,
): Promise<Battery> => {
  const storages = await listComponents(
    sendRequest,
    'GetStorageRealtimeData.cgi',
    storageSchema,
  );
  const capacitiesWh = storages.map(
    ({ Controller }) =>
      Controller.Capacity_Maximum ?? Controller.DesignedCapacity,
  );
  return {
    capacityKwh: toCounterKwh(sumAll(capacitiesWh), WH_PER_KWH),
    chargeKwh: null,
    dischargeKwh: null,
  };
};
