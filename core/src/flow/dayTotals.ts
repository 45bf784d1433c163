import { roundToDecimals, sumBy } from '../math';
import type { FlowReading } from './flowReading';
import { W_PER_KW } from './flowReading';
import { splitFlows, sumHouseLoad } from './splitFlows';

export interface DayTotals {
  /** The hours in which yield and grid are both known. Only these count. */
  hourCount: number;
  producedKwh: number;
  /** Yield that went to the house or the battery. */
  selfUseKwh: number;
  feedInKwh: number;
  purchaseKwh: number;
  consumedKwh: number;
  /** Consumption that was not purchased. */
  selfSuppliedKwh: number;
  /** Feed-in beyond the yield: from the battery or an unmeasured generator. */
  excessFeedInKwh: number;
  /** Null without yield. */
  selfUseShare: number | null;
  /** Null without consumption. */
  selfSufficiency: number | null;
  /** Set if the battery has unknown hours, so that it counts as part of the house. */
  isBatteryInHouse: boolean;
}

export interface BatteryTotals {
  hourCount: number;
  chargeKwh: number;
  dischargeKwh: number;
}

/** Rounds to the displayed 0.1 kWh, so that the derived figures add up on screen. */
const sumKwh = (
  hours: readonly FlowReading[],
  channel: Extract<keyof FlowReading, `${string}W`>,
): number =>
  roundToDecimals(sumBy(hours, hour => hour[channel] ?? 0) / W_PER_KW, 1);

const isBatteryKnown = (hour: FlowReading): boolean =>
  hour.batteryChargeW !== null && hour.batteryDischargeW !== null;

/** Returns undefined if no hour has both yield and grid. */
export const computeDayTotals = (
  allHours: readonly FlowReading[],
): DayTotals | undefined => {
  const hours = allHours.filter(
    ({ pvW, gridImportW, gridExportW }) =>
      pvW !== null && gridImportW !== null && gridExportW !== null,
  );
  if (hours.length === 0) {
    return undefined;
  }
  // A known discharge after an unknown charge would count that energy twice.
  const isBatteryInHouse = !hours.every(isBatteryKnown);
  const batteryHours = isBatteryInHouse ? [] : hours;
  const producedKwh = sumKwh(hours, 'pvW');
  const feedInKwh = sumKwh(hours, 'gridExportW');
  const purchaseKwh = sumKwh(hours, 'gridImportW');
  const consumedKwh = sumHouseLoad(
    splitFlows({
      pv: producedKwh,
      gridImport: purchaseKwh,
      gridExport: feedInKwh,
      batteryCharge: sumKwh(batteryHours, 'batteryChargeW'),
      batteryDischarge: sumKwh(batteryHours, 'batteryDischargeW'),
      loss: 0,
    }),
  );
  const selfUseKwh = Math.max(0, producedKwh - feedInKwh);
  const selfSuppliedKwh = Math.max(0, consumedKwh - purchaseKwh);
  return {
    hourCount: hours.length,
    producedKwh,
    selfUseKwh,
    feedInKwh,
    purchaseKwh,
    consumedKwh,
    selfSuppliedKwh,
    excessFeedInKwh: Math.max(0, feedInKwh - producedKwh),
    selfUseShare: producedKwh > 0 ? selfUseKwh / producedKwh : null,
    selfSufficiency: consumedKwh > 0 ? selfSuppliedKwh / consumedKwh : null,
    isBatteryInHouse,
  };
};

/** Returns undefined if the battery is known in no hour. */
export const computeBatteryTotals = (
  allHours: readonly FlowReading[],
): BatteryTotals | undefined => {
  const hours = allHours.filter(
    hour => isBatteryKnown(hour) && !hour.isAcOutput,
  );
  return hours.length === 0
    ? undefined
    : {
        hourCount: hours.length,
        chargeKwh: sumKwh(hours, 'batteryChargeW'),
        dischargeKwh: sumKwh(hours, 'batteryDischargeW'),
      };
};
