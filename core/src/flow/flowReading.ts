import type { EnergyHour } from '../inverter';

export const W_PER_KW = 1000;

/** Non-negative powers at an instant, or an hour's means. Null is unknown. */
export interface FlowReading {
  pvW: number | null;
  gridImportW: number | null;
  gridExportW: number | null;
  /** 0 without a battery. */
  batteryChargeW: number | null;
  batteryDischargeW: number | null;
  lossW: number;
  socPct: number | null;
  /**
   * Set if `pvW` was measured behind a battery. That battery's powers are then
   * part of `pvW`, and count as 0.
   */
  isAcOutput: boolean;
}

/** Import and discharge are positive. */
interface LivePowers {
  pvW: number | null;
  acW: number | null;
  gridW: number | null;
  houseW: number | null;
  batteryW: number | null;
  socPct: number | null;
}

const getPositivePart = (powerW: number | null): number | null =>
  powerW === null ? null : Math.max(0, powerW);

const getNegativePart = (powerW: number | null): number | null =>
  powerW === null ? null : Math.max(0, -powerW);

export const convertLivePowers = (
  powers: LivePowers,
  hasBattery: boolean,
): FlowReading => {
  const { gridW, houseW } = powers;
  const batteryW = hasBattery ? powers.batteryW : 0;
  const pvW = powers.pvW ?? (hasBattery ? null : powers.acW);
  // Derived from the device's own house load, so that both displays agree.
  const acW = houseW === null || gridW === null ? powers.acW : houseW - gridW;
  return {
    pvW: getPositivePart(pvW),
    gridImportW: getPositivePart(gridW),
    gridExportW: getNegativePart(gridW),
    batteryChargeW: getNegativePart(batteryW),
    batteryDischargeW: getPositivePart(batteryW),
    lossW:
      pvW === null || batteryW === null || acW === null
        ? 0
        : Math.max(0, pvW + batteryW - acW),
    socPct: powers.socPct,
    isAcOutput: false,
  };
};

const toMeanPowerW = (hourKwh: number | null): number | null =>
  hourKwh === null ? null : Math.max(0, hourKwh) * W_PER_KW;

export const convertEnergyHour = (
  hour: EnergyHour,
  hasBattery: boolean,
): FlowReading => {
  // A hybrid whose log omits the battery logs its output instead of PV.
  const isAcOutput =
    hasBattery &&
    !hour.isEstimated &&
    hour.pvKwh !== null &&
    hour.batteryChargeKwh === null;
  const isBatterySeparate = hasBattery && !isAcOutput;
  return {
    pvW: toMeanPowerW(hour.pvKwh),
    gridImportW: toMeanPowerW(hour.gridImportKwh),
    gridExportW: toMeanPowerW(hour.gridExportKwh),
    batteryChargeW: isBatterySeparate ? toMeanPowerW(hour.batteryChargeKwh) : 0,
    batteryDischargeW: isBatterySeparate
      ? toMeanPowerW(hour.batteryDischargeKwh)
      : 0,
    lossW: 0,
    socPct: hour.socPct,
    isAcOutput,
  };
};
