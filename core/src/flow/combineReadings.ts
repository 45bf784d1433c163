import { sumValues } from '../math';
import type { FlowReading } from './flowReading';

export interface SystemEquipment {
  hasBattery: boolean;
  batteryCapacityKwh: number | null;
}

type SystemReading = FlowReading & SystemEquipment;

/** Returns null if the value of any item is unknown. */
export const sumIfKnown = <Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): number | null => {
  const values = items.map(getValue);
  return values.every(value => value !== null) ? sumValues(values) : null;
};

/** Weights by capacity, or equally if a capacity is unknown. */
const combineSocPct = (batteries: readonly SystemReading[]): number | null => {
  if (batteries.length === 0) {
    return null;
  }
  const totalKwh = sumIfKnown(batteries, battery => battery.batteryCapacityKwh);
  return sumIfKnown(batteries, ({ socPct, batteryCapacityKwh }) => {
    const weight = totalKwh
      ? (batteryCapacityKwh ?? 0) / totalKwh
      : 1 / batteries.length;
    return socPct === null ? null : socPct * weight;
  });
};

/** Adds up all modules and batteries, and one grid meter per site. */
export const combineReadings = (
  readingsBySite: readonly SystemReading[][],
): FlowReading => {
  const readings = readingsBySite.flat();
  const meters = readingsBySite.map(siteReadings =>
    siteReadings.find(
      ({ gridImportW, gridExportW }) =>
        gridImportW !== null && gridExportW !== null,
    ),
  );
  return {
    pvW: sumIfKnown(readings, reading => reading.pvW),
    gridImportW: sumIfKnown(meters, meter => meter?.gridImportW ?? null),
    gridExportW: sumIfKnown(meters, meter => meter?.gridExportW ?? null),
    batteryChargeW: sumIfKnown(readings, reading => reading.batteryChargeW),
    batteryDischargeW: sumIfKnown(
      readings,
      reading => reading.batteryDischargeW,
    ),
    lossW: sumValues(readings.map(reading => reading.lossW)),
    socPct: combineSocPct(readings.filter(reading => reading.hasBattery)),
    isAcOutput: readings.some(reading => reading.isAcOutput),
  };
};
