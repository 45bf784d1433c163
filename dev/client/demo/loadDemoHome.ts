import type { IsoMonth } from '@sonnensoll/core/calendar';
import {
  addMonths,
  getMonth,
  getMonthRange,
  listDates,
} from '@sonnensoll/core/calendar';
import { roundToDecimals, sumValues } from '@sonnensoll/core/math';
import type { MeterReading } from '@sonnensoll/core/meter';
import { computeSpanWeights } from '@sonnensoll/core/yields';

import { selectSystems, selectToday } from '@/selectors/state';
import { getExpectationLookup } from '@/selectors/systemHistory';
import { systemSaved } from '@/slices/systems';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import type { Task } from '@/store';
import { syncExpectations } from '@/tasks/syncExpectations';
import { deleteSystem } from '@/tasks/systems';

import type { DemoHomeName, DemoSystem } from './demoHomes';
import { DEMO_HOMES } from './demoHomes';

const AGEING_PER_MONTH = 0.005 / 12;

const getHealthyRatio = (monthsAgo: number): number =>
  0.97 + monthsAgo * AGEING_PER_MONTH + 0.04 * Math.sin(monthsAgo * 2.4);

const loadDemoSystem =
  ({ system, monthCount, recentRatios }: DemoSystem): Task =>
  async (dispatch, getState, { series }) => {
    const currentMonth = getMonth(selectToday(getState()));
    const createEntry = (
      month: IsoMonth,
      counterKwh: number,
    ): [string, MeterReading] => {
      const date = `${month}-01`;
      return [date, { date, counterKwh: roundToDecimals(counterKwh, 1) }];
    };

    // A first and a last reading make the app fetch the weather between them.
    const firstEntry = createEntry(addMonths(currentMonth, -monthCount), 0);
    series.write(meterReadingSeries, system.id, [
      firstEntry,
      createEntry(currentMonth, 0),
    ]);
    dispatch(systemSaved(system));
    await dispatch(syncExpectations());

    const getSystemDay = getExpectationLookup(series.getSnapshot(), system);
    const entries = [];
    let counterKwh = 0;
    for (let monthsAgo = monthCount; monthsAgo > 0; monthsAgo -= 1) {
      const month = addMonths(currentMonth, -monthsAgo);
      const expectedKwh = sumValues(
        computeSpanWeights(listDates(getMonthRange(month)), getSystemDay)
          .weights,
      );
      counterKwh +=
        expectedKwh *
        (recentRatios[monthsAgo - 1] ?? getHealthyRatio(monthsAgo));
      entries.push(createEntry(addMonths(month, 1), counterKwh));
    }
    series.write(meterReadingSeries, system.id, entries);
  };

/** Replaces all systems with a home whose readings follow the backend's weather. */
export const loadDemoHome =
  (name: DemoHomeName): Task =>
  async (dispatch, getState, { flushState }) => {
    for (const { id } of selectSystems(getState())) {
      await dispatch(deleteSystem(id));
    }
    for (const demoSystem of DEMO_HOMES[name]) {
      await dispatch(loadDemoSystem(demoSystem));
    }
    await flushState();
  };
