import type { EnergyHour } from '../inverter';
import { isAtLeast, sumBy } from '../math';

const MIN_YIELD_COVERAGE = 0.95;

/**
 * Returns a day's grid export, or undefined unless the metered hours hold nearly
 * all of `yieldKwh`. Night hours may be unknown, because many inverters sleep.
 */
export const sumMeteredFeedInKwh = (
  hours: readonly Pick<EnergyHour, 'pvKwh' | 'gridExportKwh'>[],
  yieldKwh: number,
): number | undefined => {
  const meteredHours = hours.filter(hour => hour.gridExportKwh !== null);
  const isCovered =
    meteredHours.length === hours.length ||
    isAtLeast(
      sumBy(meteredHours, hour => hour.pvKwh ?? 0),
      MIN_YIELD_COVERAGE * yieldKwh,
    );
  return meteredHours.length > 0 && isCovered
    ? sumBy(meteredHours, hour => hour.gridExportKwh ?? 0)
    : undefined;
};
