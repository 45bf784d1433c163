import type { DriverDescriptor, InverterDriver } from './driver';
import { froniusDriver } from './fronius';
import { hoymilesDriver } from './hoymiles';
import { kacoDriver } from './kaco';
import { kostalDriver } from './kostal';
import { smaDriver } from './sma';
import { solaxDriver } from './solax';

export const DRIVERS = {
  fronius: froniusDriver,
  kostal: kostalDriver,
  sma: smaDriver,
  solax: solaxDriver,
  kaco: kacoDriver,
  hoymiles: hoymilesDriver,
} satisfies Record<string, InverterDriver>;

export type InverterMake = keyof typeof DRIVERS;

export const INVERTER_MAKES = Object.keys(DRIVERS) as InverterMake[];

export const isInverterMake = (text: string): text is InverterMake =>
  INVERTER_MAKES.some(make => make === text);

export const getDescriptor = (make: InverterMake): DriverDescriptor =>
  DRIVERS[make].descriptor;
