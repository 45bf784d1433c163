import type { DateRange } from '../calendar';
import { countDaysBetween } from '../calendar';
import { isAtLeast, sumBy } from '../math';
import type { Alert } from './alert';
import { MAX_EVIDENCE_SPAN_DAYS } from './finding';
import type { AlertInput } from './inputs';
import type { YieldDay } from './yieldDay';
import { listWindowRecords, toYieldDay } from './yieldDay';

const MIN_EXPECTED_KWH_PER_KWP = 1.5;
const RECENT_DAY_COUNT = 14;
const BASELINE_DAY_COUNT = 60;
const DECLINE_RATIO = 0.9;

/** The range is that of the recent days. */
export interface SlowDecline extends DateRange {
  /** Actual ÷ expected energy over the recent days. */
  recentRatio: number;
  /** The same over the days before them. */
  baselineRatio: number;
}

const computeRatio = (days: readonly YieldDay[]): number =>
  sumBy(days, day => day.actualKwh) / sumBy(days, day => day.expectedKwh);

/**
 * Finds a drop against the system's own recent past, as soiling or new shade
 * causes. It is too often wrong for a notification, so it is not an alert.
 */
export const findSlowDecline = (
  input: Pick<AlertInput, 'today' | 'getDay'>,
  alerts: readonly Alert[],
): SlowDecline | undefined => {
  const explainedDates = new Set(
    alerts
      .filter(
        ({ status, type }) =>
          status !== 'withdrawn' && type !== 'batteryToGrid',
      )
      .flatMap(alert => alert.days.filter(day => day.missingKwh > 0))
      .map(day => day.date),
  );
  const days = listWindowRecords(input)
    .flatMap(record => toYieldDay(record) ?? [])
    .filter(
      day =>
        day.isReliable &&
        isAtLeast(day.expectedKwhPerKwp, MIN_EXPECTED_KWH_PER_KWP) &&
        !explainedDates.has(day.date),
    );
  const recentDays = days.slice(-RECENT_DAY_COUNT);
  const baselineDays = days
    .slice(0, -RECENT_DAY_COUNT)
    .slice(-BASELINE_DAY_COUNT);
  const from = recentDays[0]?.date;
  const to = recentDays.at(-1)?.date;
  if (
    from === undefined ||
    to === undefined ||
    baselineDays.length < BASELINE_DAY_COUNT ||
    countDaysBetween(to, input.today) >= MAX_EVIDENCE_SPAN_DAYS
  ) {
    return undefined;
  }

  const recentRatio = computeRatio(recentDays);
  const baselineRatio = computeRatio(baselineDays);
  return isAtLeast(recentRatio, DECLINE_RATIO * baselineRatio)
    ? undefined
    : { from, to, recentRatio, baselineRatio };
};
