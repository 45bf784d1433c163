import type { IsoDate } from '../calendar';
import { countDaysBetween } from '../calendar';
import { isAtLeast, sumBy } from '../math';
import type { Alert, AlertDay } from './alert';
import { listCountedDays } from './alert';
import type { MonitoredString } from './inputs';
import { FAULT_RATIO } from './rules/underperformance';

/** Yields reach back over a counter gap of this length, and string samples do not. */
const MAX_UNOBSERVED_DAYS = 7;
/** A single low day cannot open an alert of its own. */
const MAX_UNEXPLAINED_DAY_COUNT = 1;

type StringSize = Pick<MonitoredString, 'id' | 'moduleCount'>;

const isAffectedDate = (alert: Alert, date: IsoDate): boolean =>
  countDaysBetween(date, alert.startDate) <= MAX_UNOBSERVED_DAYS &&
  (alert.status === 'open' ||
    (alert.status === 'closed' && date < alert.endDate));

/** Returns the share of the system's output that a string alert costs. */
const computeLostShare = (
  alert: Alert,
  strings: readonly StringSize[],
): number => {
  const pvString = strings.find(({ id }) => id === alert.stringId);
  if (!pvString) {
    return 0;
  }
  const ratio = listCountedDays(alert).at(-1)?.ratio ?? 0;
  const totalModuleCount = sumBy(strings, ({ moduleCount }) => moduleCount);
  return ((1 - ratio) * pvString.moduleCount) / totalModuleCount;
};

/**
 * Lists the string alerts that account for an `underperform` alert. The list is
 * empty if the remaining modules also deliver too little.
 */
export const listStringCauses = (
  alert: Alert,
  alerts: readonly Alert[],
  strings: readonly StringSize[],
): Alert[] => {
  if (alert.type !== 'underperform') {
    return [];
  }
  const days = listCountedDays(alert);
  const causes = alerts.filter(
    cause =>
      cause.stringId !== undefined &&
      days.some(({ date }) => isAffectedDate(cause, date)),
  );
  const isExplained = ({ date, ratio }: AlertDay): boolean => {
    const lostShare = sumBy(
      causes.filter(cause => isAffectedDate(cause, date)),
      cause => computeLostShare(cause, strings),
    );
    return isAtLeast(ratio ?? 0, FAULT_RATIO * (1 - lostShare));
  };
  const unexplainedDays = days.filter(day => !isExplained(day));
  return unexplainedDays.length <= MAX_UNEXPLAINED_DAY_COUNT ? causes : [];
};
