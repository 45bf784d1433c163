import type { DayComparison, DayRecord } from '@sonnensoll/core/alerts';
import { compareDay } from '@sonnensoll/core/alerts';
import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { listDates } from '@sonnensoll/core/calendar';

import { getDayRecord } from './dayRecords';
import type { SystemHistory } from './systemHistory';

export interface ComparedDay extends DayComparison<
  DayRecord & { systemName: string }
> {
  date: IsoDate;
}

export const listComparedDays = (
  histories: readonly SystemHistory[],
  range: DateRange,
): ComparedDay[] =>
  listDates(range).map(date => {
    const records = histories
      .filter(history => history.isActiveOn(date))
      .map(history => ({
        ...getDayRecord(history, date),
        systemName: history.system.name,
      }));
    return { date, ...compareDay(records) };
  });
