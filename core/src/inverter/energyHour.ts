export const HOUR_CHANNELS = [
  'pvKwh',
  'gridImportKwh',
  'gridExportKwh',
  'batteryChargeKwh',
  'batteryDischargeKwh',
  'socPct',
] as const;

export type HourChannel = (typeof HOUR_CHANNELS)[number];

/** One local hour. Null is unknown, and `socPct` is the hour's last value. */
export interface EnergyHour extends Record<HourChannel, number | null> {
  /** Whether the values were spread between two counter readings. */
  isEstimated: boolean;
}

export const createEnergyHour = (
  getValue: (channel: HourChannel) => number | null,
  isEstimated: boolean,
): EnergyHour => ({
  pvKwh: getValue('pvKwh'),
  gridImportKwh: getValue('gridImportKwh'),
  gridExportKwh: getValue('gridExportKwh'),
  batteryChargeKwh: getValue('batteryChargeKwh'),
  batteryDischargeKwh: getValue('batteryDischargeKwh'),
  socPct: getValue('socPct'),
  isEstimated,
});

export const hasKnownValue = (hour: EnergyHour): boolean =>
  HOUR_CHANNELS.some(channel => hour[channel] !== null);

export const hasPvValue = ({ pvKwh }: EnergyHour): boolean => pvKwh !== null;
