import type { DateRange } from '@sonnensoll/core/calendar';
import { listDates } from '@sonnensoll/core/calendar';

import type { ExcuseReason } from '@/storage/series/excusedDays';
import { excusedDaySeries } from '@/storage/series/excusedDays';
import type { Task } from '@/store';

import { checkAlerts } from './checkAlerts';

/** An undefined `reason` makes the days count again. Rejects if storage is full. */
export const setExcuseReason =
  (
    systemIds: readonly string[],
    range: DateRange,
    reason: ExcuseReason | undefined,
  ): Task =>
  async (dispatch, _getState, { series }) => {
    const entries = listDates(range).map(date => [date, reason] as const);
    for (const systemId of systemIds) {
      series.write(excusedDaySeries, systemId, entries);
    }
    await dispatch(checkAlerts());
  };
