import type { IsoMonth } from '@sonnensoll/core/calendar';
import { getMonthRange } from '@sonnensoll/core/calendar';

import { typedMonthSeries } from '@/storage/series/typedMonths';
import type { Task } from '@/store';

import { syncExpectations } from './syncExpectations';

/** An undefined `kwh` deletes the month. */
export type MonthChange = [month: IsoMonth, kwh: number | undefined];

/** Throws if storage is full. */
export const saveTypedMonths =
  (systemId: string, changes: readonly MonthChange[]): Task<void> =>
  (dispatch, _getState, { series }) => {
    series.write(
      typedMonthSeries,
      systemId,
      changes.map(([month, kwh]) => [getMonthRange(month).from, kwh]),
    );
    void dispatch(syncExpectations());
  };
