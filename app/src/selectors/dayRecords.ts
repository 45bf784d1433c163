import { weakMapMemoize } from '@reduxjs/toolkit';

import type { DayRecord } from '@sonnensoll/core/alerts';
import { toYieldDay, YIELD_WINDOW_DAY_COUNT } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

import type { SystemHistory } from './systemHistory';

export const getDayRecord = (
  history: SystemHistory,
  date: IsoDate,
): DayRecord => ({
  dailyYield: history.getDailyYield(date),
  expectation: history.getSystemDay(date),
  isExcused: history.isExcused(date),
});

/** Finds the latest day whose yield and weather are precise enough for an alert. */
export const findLastComparedDate = weakMapMemoize(
  (history: SystemHistory, today: IsoDate): IsoDate | undefined => {
    if (!history.hasRecordedDays) {
      return undefined;
    }
    for (let ageDays = 0; ageDays < YIELD_WINDOW_DAY_COUNT; ageDays++) {
      const date = addDays(today, -ageDays);
      if (toYieldDay({ date, ...getDayRecord(history, date) })?.isReliable) {
        return date;
      }
    }
    return undefined;
  },
);
