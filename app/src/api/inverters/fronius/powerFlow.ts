import { z } from 'zod';

import { sumBy } from '@sonnensoll/core/math';

import type { SendRequest } from '@/api/inverters/http';
import { divideValue, negateValue, sumAll } from '@/api/inverters/nullableMath';
import type { PowerFlow } from '@/api/inverters/readings';
import { optionalNumberSchema } from '@/api/inverters/replies';

import { callSolarApi } from './solarApi';

/** GEN24, Tauro and Verto, which have no archive. */
const GEN24_DEVICE_TYPE = 1;
const SYMO_HYBRID_DEVICE_TYPES = [82, 83, 99];

const siteSchema = z.object({
  Site: z.object({
    P_PV: optionalNumberSchema,
    P_Grid: optionalNumberSchema,
    P_Load: optionalNumberSchema,
    P_Akku: optionalNumberSchema,
    E_Total: optionalNumberSchema,
  }),
  Inverters: z
    .record(
      z.string().regex(/^\d{1,2}$/),
      z.object({
        DT: optionalNumberSchema,
        P: optionalNumberSchema,
        SOC: optionalNumberSchema,
        E_Total: optionalNumberSchema,
        Battery_Mode: z.string().nullish(),
      }),
    )
    .default({}),
});

/** `Inverters` is keyed by each inverter's number on the bus. */
export type SiteData = z.infer<typeof siteSchema>;

export const readSiteData = (sendRequest: SendRequest): Promise<SiteData> =>
  callSolarApi(
    sendRequest,
    { path: 'GetPowerFlowRealtimeData.fcgi' },
    siteSchema,
  );

export const toPowerFlow = ({ Site, Inverters }: SiteData): PowerFlow => {
  const inverters = Object.values(Inverters);
  // Up to firmware 1.17, a GEN24 without battery reports an SOC of 0.
  const socValues = inverters
    .filter(({ SOC }) => SOC !== null)
    .filter(({ SOC, Battery_Mode }) => SOC !== 0 || Battery_Mode !== 'disabled')
    .map(({ SOC }) => SOC);
  return {
    // The API defines null as "not running" for both powers.
    pvW: Site.P_PV ?? 0,
    acW: sumBy(inverters, ({ P }) => P ?? 0),
    gridW: Site.P_Grid,
    houseW: negateValue(Site.P_Load),
    batteryW: Site.P_Akku,
    socPct: divideValue(sumAll(socValues), socValues.length),
  };
};

export const isGen24 = ({ Inverters }: SiteData): boolean =>
  Object.values(Inverters).some(({ DT }) => DT === GEN24_DEVICE_TYPE);

export const hasBattery = ({ batteryW, socPct }: PowerFlow): boolean =>
  batteryW !== null || socPct !== null;

/** For sites with an archive. A sleeping battery is absent from the power flow. */
export const isSymoHybrid = (site: SiteData): boolean =>
  hasBattery(toPowerFlow(site)) ||
  Object.values(site.Inverters).some(
    ({ DT }) => DT !== null && SYMO_HYBRID_DEVICE_TYPES.includes(DT),
  );
