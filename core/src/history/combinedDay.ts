import type { DateRange, IsoDate } from '../calendar';
import { countDays } from '../calendar';
import { sumBy } from '../math';
import type { PvSystem } from '../system';
import type { HistoryDay } from './historyDay';
import { hasStarted } from './historyDay';
import type { SystemYear } from './systemYear';

/** A date on which at least one of the selected systems has a yield. */
export interface CombinedDay {
  date: IsoDate;
  kwh: number;
  systemDays: HistoryDay[];
  /** Systems that had started, but have no yield on this date. */
  missingSystems: PvSystem[];
}

export const combineDays = (
  systemYears: readonly SystemYear[],
): CombinedDay[] => {
  const systems = systemYears.map(({ system, days }) => ({
    system,
    daysByDate: new Map(days.map(day => [day.date, day])),
  }));
  const dates = new Set(
    systems.flatMap(({ daysByDate }) => [...daysByDate.keys()]),
  );
  return [...dates].sort().map(date => {
    const systemDays: HistoryDay[] = [];
    const missingSystems: PvSystem[] = [];
    for (const { system, daysByDate } of systems) {
      const day = daysByDate.get(date);
      if (day) {
        systemDays.push(day);
      } else if (hasStarted(system, date)) {
        missingSystems.push(system);
      }
    }
    const kwh = sumBy(systemDays, day => day.value.kwh);
    return { date, kwh, systemDays, missingSystems };
  });
};

export const isWholeDay = ({ systemDays }: CombinedDay): boolean =>
  systemDays.every(day => !day.isPartDay);

/** Whether `days` hold a whole day of every started system for all of `range`. */
export const coversRange = (
  days: readonly CombinedDay[],
  range: DateRange,
): boolean =>
  days.length === countDays(range) &&
  days.every(day => day.missingSystems.length === 0 && isWholeDay(day));
