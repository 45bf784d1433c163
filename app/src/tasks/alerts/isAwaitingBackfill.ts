import type { Alert } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays, isInRange, listDates } from '@sonnensoll/core/calendar';

import type { SystemHistory } from '@/selectors/systemHistory';
import type { InverterState } from '@/types/inverterState';

/** A daily reading leaves one day unread, and one day cannot close an outage. */
const ROUTINE_UNREAD_DAY_COUNT = 1;

/**
 * Whether the inverter's log is about to deliver days that may close `alert`.
 * An unreachable inverter delivers none, and counter readings replace a log
 * that keeps failing, so neither delays a notification for good.
 */
export const isAwaitingBackfill = (
  alert: Alert,
  { status, logJobs }: InverterState,
  history: SystemHistory,
  today: IsoDate,
): boolean => {
  const isQueued = (date: IsoDate): boolean =>
    status === 'pending' ||
    (status === 'connected' &&
      logJobs.some(({ cursor, oldestDate = date }) =>
        isInRange(date, { from: oldestDate, to: cursor.date }),
      ));
  const lacksOnlyYield = (date: IsoDate): boolean => {
    const quality = history.getDailyYield(date)?.quality;
    return (
      quality !== 'measured' &&
      quality !== 'estimated' &&
      history.getSystemDay(date) !== undefined
    );
  };
  const unreadDates = listDates({
    from: addDays(alert.endDate, 1),
    to: addDays(today, -1),
  }).filter(date => isQueued(date) && lacksOnlyYield(date));
  return (
    alert.status === 'open' && unreadDates.length > ROUTINE_UNREAD_DAY_COUNT
  );
};
