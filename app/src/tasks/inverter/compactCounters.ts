import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';
import { thinCounterReadings } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import { getEnergyHours } from '@/selectors/inverterHours';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import type { Task } from '@/store';

/** By this age a day's weather has arrived, so its hours no longer change. */
const COMPACTION_AGE_DAYS = 4;

/**
 * Reduces the days that have aged since `lastReadDate` to the readings that
 * their daily yield needs. Their hours are stored first, which takes less space.
 */
export const compactCounters =
  (system: PvSystem, lastReadDate: IsoDate, today: IsoDate): Task<void> =>
  (_dispatch, _getState, { series }) => {
    const days = series
      .read(inverterCounterSeries, system.id)
      .listEntries({
        from: addDays(lastReadDate, 1 - COMPACTION_AGE_DAYS),
        to: addDays(today, -COMPACTION_AGE_DAYS),
      })
      .filter(([, readings]) => readings.length > 2);
    const storedHours = series.read(inverterHourSeries, system.id);
    series.write(
      inverterHourSeries,
      system.id,
      days
        .filter(([date]) => storedHours.get(date) === undefined)
        .map(([date]) => [
          date,
          getEnergyHours(series.getSnapshot(), system, date),
        ]),
    );
    series.write(
      inverterCounterSeries,
      system.id,
      days.map(([date, readings]) => [
        date,
        thinCounterReadings(readings, Infinity, system.kwp),
      ]),
    );
  };
