import type { FaultType } from './faults';
import { SIMULATED_HOME, STEPS_PER_HOUR } from './roof';

export const BATTERY_CAPACITY_WH = SIMULATED_HOME.batteryCapacityKwh * 1000;
export const BATTERY_RESERVE_WH = 0.05 * BATTERY_CAPACITY_WH;

const INVERTER_EFFICIENCY = 0.98;
const MAX_BATTERY_W = 3500;
const FAULTY_DISCHARGE_W = 1500;
const BASE_LOAD_W = 220;
const LOAD_PEAKS = [
  { hour: 7, widthHours: 0.8, powerW: 900 },
  { hour: 12.5, widthHours: 0.7, powerW: 1100 },
  { hour: 19, widthHours: 1.8, powerW: 1200 },
];

/** Import and discharge are positive. The inputs and the battery are DC. */
export interface Powers {
  input1W: number;
  input2W: number;
  pvW: number;
  acW: number;
  houseW: number;
  gridW: number;
  batteryW: number;
}

interface Conditions {
  healthyOutputW: number;
  hourOfDay: number;
  /** Null without a battery. */
  storedWh: number | null;
  faults: FaultType[];
}

const computeHouseW = (hourOfDay: number): number =>
  LOAD_PEAKS.reduce(
    (loadW, { hour, widthHours, powerW }) =>
      loadW + powerW * Math.exp(-(((hourOfDay - hour) / widthHours) ** 2)),
    BASE_LOAD_W,
  );

const limitBatteryW = (requestedW: number, storedWh: number): number => {
  const dischargeLimitW = (storedWh - BATTERY_RESERVE_WH) * STEPS_PER_HOUR;
  const chargeLimitW = (BATTERY_CAPACITY_WH - storedWh) * STEPS_PER_HOUR;
  return Math.trunc(
    requestedW > 0
      ? Math.min(requestedW, MAX_BATTERY_W, dischargeLimitW)
      : -Math.min(-requestedW, MAX_BATTERY_W, chargeLimitW),
  );
};

export const computePowers = ({
  healthyOutputW,
  hourOfDay,
  storedWh,
  faults,
}: Conditions): Powers => {
  const outputFactor = faults.includes('halfOutput') ? 0.5 : 1;
  const stringW = (outputFactor * healthyOutputW) / INVERTER_EFFICIENCY / 2;
  const input1W = faults.includes('outage') ? 0 : stringW;
  const input2W = faults.includes('deadString') ? 0 : input1W;
  const pvW = input1W + input2W;
  const houseW = computeHouseW(hourOfDay);
  const requestedW = faults.includes('batteryToGrid')
    ? FAULTY_DISCHARGE_W
    : houseW / INVERTER_EFFICIENCY - pvW;
  const batteryW = storedWh === null ? 0 : limitBatteryW(requestedW, storedWh);
  const acW = (pvW + batteryW) * INVERTER_EFFICIENCY;
  return { input1W, input2W, pvW, acW, houseW, gridW: houseW - acW, batteryW };
};

export const toDcValues = (
  powerW: number,
): { powerW: number; voltageV: number; currentA: number } => ({
  powerW,
  voltageV: powerW > 0 ? SIMULATED_HOME.stringVoltageV : 0,
  currentA: powerW / SIMULATED_HOME.stringVoltageV,
});

/** Returns the two strings and the unused input. */
export const listDcValues = ({
  input1W,
  input2W,
}: Powers): ReturnType<typeof toDcValues>[] =>
  [input1W, input2W, 0].map(toDcValues);
