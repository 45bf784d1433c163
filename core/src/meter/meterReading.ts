import type { IsoDate } from '../calendar';
import { addDays } from '../calendar';
import type { YieldSpan } from '../yields';

export const MAX_COUNTER_KWH = 99_999_999;

/** A generation meter's counter at the start of `date`. One per date. */
export interface MeterReading {
  date: IsoDate;
  /** After an exchange, the counter of the new meter. */
  counterKwh: number;
  /** Set if the meter was exchanged on `date`. */
  exchange?: { oldCounterKwh: number | null };
}

/** Returns the energy between two readings; null if an exchange hides it. */
export const computeEnergyKwh = (
  earlier: MeterReading,
  later: MeterReading,
): number | null => {
  const endCounterKwh = later.exchange
    ? later.exchange.oldCounterKwh
    : later.counterKwh;
  return endCounterKwh === null ? null : endCounterKwh - earlier.counterKwh;
};

/** `readings` must be in ascending order of date. */
export const listMeterSpans = (
  readings: readonly MeterReading[],
): YieldSpan[] =>
  readings.flatMap((later, index) => {
    const earlier = readings[index - 1];
    const kwh = earlier ? computeEnergyKwh(earlier, later) : null;
    return earlier && kwh !== null && kwh >= 0
      ? [{ from: earlier.date, to: addDays(later.date, -1), kwh }]
      : [];
  });

/**
 * Returns the reading that must change when `removed` is deleted. Without the
 * exchange marker, counters of two different meters would be subtracted.
 */
export const findExchangeSuccessor = (
  readings: readonly MeterReading[],
  removed: MeterReading,
): MeterReading | undefined => {
  const next = readings.find(({ date }) => date > removed.date);
  return (
    removed.exchange && next && { ...next, exchange: { oldCounterKwh: null } }
  );
};

/** Both bounds are exclusive, and may be given in either order. */
export const hasReadingBetween = (
  readings: readonly MeterReading[],
  firstDate: IsoDate,
  secondDate: IsoDate,
): boolean =>
  readings.some(
    ({ date }) =>
      (firstDate < date && date < secondDate) ||
      (secondDate < date && date < firstDate),
  );
