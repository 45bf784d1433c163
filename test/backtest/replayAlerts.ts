import type { Alert, AlertInput } from '@sonnensoll/core/alerts';
import { evaluateAlerts } from '@sonnensoll/core/alerts';
import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  countDaysBetween,
  isInRange,
} from '@sonnensoll/core/calendar';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { FieldSystem } from './fieldSystem';

/** The result does not depend on the interval, which the unit tests show. */
const CHECK_INTERVAL_DAYS = 21;
export const DAYS_PER_YEAR = 365.25;

type ReplayData = Pick<AlertInput, 'getDay' | 'inverter'>;

export interface DelaySummary {
  foundPct: number;
  within5DaysPct: number;
  /** Null if the faults that were not found reach this quantile. */
  medianDays: number | null;
  p90Days: number | null;
}

/** Yields the alerts after each check, until a check has covered all of `range`. */
function* runChecks(
  system: FieldSystem,
  data: ReplayData,
  range: DateRange,
): Generator<Alert[]> {
  let alerts: Alert[] = [];
  let today = range.from;
  while (today <= range.to) {
    today = addDays(today, CHECK_INTERVAL_DAYS);
    alerts = evaluateAlerts({
      ...data,
      systemId: 'backtest',
      coordinates: system,
      timeZone: system.timeZone,
      today,
      storedAlerts: alerts,
    });
    yield alerts;
  }
}

export const replayAlerts = (
  system: FieldSystem,
  data: ReplayData,
  range: DateRange,
): Alert[] => [...runChecks(system, data, range)].at(-1) ?? [];

/**
 * Returns on which day of a fault that lasts for `faultRange` a matching alert
 * opens, counting from 1, or Infinity if none does.
 */
export const measureDelayDays = (
  system: FieldSystem,
  data: ReplayData,
  faultRange: DateRange,
  isMatch: (alert: Alert) => boolean,
): number => {
  for (const alerts of runChecks(system, data, faultRange)) {
    const alert = alerts.find(
      candidate =>
        isMatch(candidate) && isInRange(candidate.openedDate, faultRange),
    );
    if (alert) {
      return countDaysBetween(faultRange.from, alert.openedDate) + 1;
    }
  }
  return Infinity;
};

export const summarizeDelays = (delaysDays: number[]): DelaySummary | null => {
  if (delaysDays.length === 0) {
    return null;
  }
  const sortedDays = [...delaysDays].sort((left, right) => left - right);
  // Nearest rank, since interpolating with Infinity gives NaN.
  const getQuantile = (share: number): number | null => {
    const days =
      sortedDays[Math.ceil(share * sortedDays.length) - 1] ?? Infinity;
    return Number.isFinite(days) ? days : null;
  };
  const getPct = (predicate: (days: number) => boolean): number =>
    roundToDecimals(
      (100 * sortedDays.filter(predicate).length) / sortedDays.length,
      1,
    );
  return {
    foundPct: getPct(Number.isFinite),
    within5DaysPct: getPct(days => days <= 5),
    medianDays: getQuantile(0.5),
    p90Days: getQuantile(0.9),
  };
};

/** `dates` must be ascending. */
export const getDateRange = (dates: readonly IsoDate[]): DateRange => {
  const from = dates[0];
  const to = dates.at(-1);
  if (from === undefined || to === undefined) {
    throw new RangeError('dates is empty');
  }
  return { from, to };
};

/** Lists a fault of `durationDays` from every `stepCount`-th date that has room. */
export const listFaultRanges = (
  dates: readonly IsoDate[],
  stepCount: number,
  durationDays: number,
): DateRange[] =>
  dates
    .filter((_, index) => index % stepCount === 0)
    .map(from => ({ from, to: addDays(from, durationDays - 1) }))
    .filter(({ to }) => to <= getDateRange(dates).to);
