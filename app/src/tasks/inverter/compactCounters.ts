import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';
import type { CounterReading } from '@sonnensoll/core/inverter';
import { compactCounterReadings, hasPvValue } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import { getEnergyHours } from '@/selectors/inverterHours';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import type { Task } from '@/store';

/** By this age a day's weather has arrived, so its hours no longer change. */
const FINAL_HOURS_AGE_DAYS = 4;
/** The first hours of the next day still need a day's last reading. */
const COMPACTION_AGE_DAYS = FINAL_HOURS_AGE_DAYS + 1;

/**
 * Reduces the days that have aged since `lastReadDate` to the readings that
 * their daily yield needs. Their hours are stored first, which takes less space.
 */
export const compactCounters =
  (system: PvSystem, lastReadDate: IsoDate, today: IsoDate): Task<void> =>
  (_dispatch, _getState, { series }) => {
    const listAgedDays = (ageDays: number): [IsoDate, CounterReading[]][] =>
      series
        .read(inverterCounterSeries, system.id)
        .listEntries({
          from: addDays(lastReadDate, 1 - ageDays),
          to: addDays(today, -ageDays),
        })
        .filter(([, readings]) => readings.length > 2);

    const storedHours = series.read(inverterHourSeries, system.id);
    series.write(
      inverterHourSeries,
      system.id,
      listAgedDays(FINAL_HOURS_AGE_DAYS)
        .filter(([date]) => !storedHours.get(date)?.some(hasPvValue))
        .map(([date]) => [
          date,
          getEnergyHours(series.getSnapshot(), system, date),
        ]),
    );
    series.write(
      inverterCounterSeries,
      system.id,
      listAgedDays(COMPACTION_AGE_DAYS).map(([date, readings]) => [
        date,
        compactCounterReadings(readings, system),
      ]),
    );
  };
