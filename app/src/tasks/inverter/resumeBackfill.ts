import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getYearRange,
} from '@sonnensoll/core/calendar';

import { inverterStateChanged } from '@/slices/inverters';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import type { Task } from '@/store';
import type { LogJob } from '@/types/inverterState';
import { createYielder } from '@/utils/createYielder';

/**
 * Queues the ranges of the log that a restored system lacks. A backup holds no
 * cursor, and reading all of a Fronius archive again takes an hour per year.
 */
export const resumeBackfill =
  (systemId: string): Task =>
  async (dispatch, _getState, { series }) => {
    const yieldIfDue = createYielder();
    const logJobs: LogJob[] = [];
    let lastCompleteDate: IsoDate | undefined;
    for (const year of series.listPeriods(inverterLogDaySeries, systemId)) {
      const completeDays = series
        .read(inverterLogDaySeries, systemId)
        .listEntries(getYearRange(Number(year)))
        .filter(([, { quality }]) => quality !== 'provisional');
      for (const [date] of completeDays) {
        const cursor = { date: addDays(date, -1), emptyDayCount: 0 };
        if (cursor.date !== lastCompleteDate) {
          logJobs.unshift({ cursor, oldestDate: lastCompleteDate });
        }
        lastCompleteDate = date;
      }
      await yieldIfDue();
    }
    if (lastCompleteDate) {
      const logPlannedAtMs = getDayStartMs(lastCompleteDate, GERMAN_TIME_ZONE);
      dispatch(inverterStateChanged({ systemId, logPlannedAtMs, logJobs }));
    }
  };
