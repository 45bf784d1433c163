import type { IsoDate } from '@sonnensoll/core/calendar';
import { MS_PER_HOUR } from '@sonnensoll/core/calendar';
import { groupBy } from '@sonnensoll/core/collections';
import type { EnergyHour } from '@sonnensoll/core/inverter';
import { createEnergyHour } from '@sonnensoll/core/inverter';
import { sumBy } from '@sonnensoll/core/math';

import { getRangeBounds } from '@/api/inverters/history';
import { sumKnown } from '@/api/inverters/nullableMath';
import type { LogDay, LogEntries, LogInterval } from '@/api/inverters/readings';

const MIN_HOUR_COVERAGE = 0.95;

interface DetailedDay {
  date: IsoDate;
  intervals: LogInterval[];
  hours: EnergyHour[];
}

/** Keyed by the start of the hour in which each interval starts. */
type IntervalsByHour = Map<number, LogInterval[]>;

const groupByHour = (intervals: LogInterval[]): IntervalsByHour =>
  groupBy(intervals, ({ startMs }) => startMs - (startMs % MS_PER_HOUR));

const listHourIntervals = (
  intervalsByHour: IntervalsByHour,
  date: IsoDate,
): LogInterval[][] => {
  const { startMs, endMs } = getRangeBounds({ from: date, to: date });
  return Array.from(
    { length: (endMs - startMs) / MS_PER_HOUR },
    (_, hourIndex) =>
      intervalsByHour.get(startMs + hourIndex * MS_PER_HOUR) ?? [],
  );
};

/** On a complete day, an hour with few intervals is one of dawn or dusk. */
const toEnergyHour = (
  intervals: LogInterval[],
  isPartialDay: boolean,
): EnergyHour => {
  const loggedMs = sumBy(intervals, ({ startMs, endMs }) => endMs - startMs);
  const hasGap = isPartialDay && loggedMs < MIN_HOUR_COVERAGE * MS_PER_HOUR;
  return createEnergyHour(channel => {
    if (hasGap) {
      return null;
    }
    if (channel === 'socPct') {
      return intervals.at(-1)?.socPct ?? null;
    }
    const field = channel === 'pvKwh' ? 'yieldKwh' : channel;
    return sumKnown(intervals.map(interval => interval[field]));
  }, false);
};

/** Returns the hours of those `days` for which the log has intervals. */
export const listDetailedDays = (
  days: LogDay[],
  { intervals, yieldKind }: LogEntries,
): DetailedDay[] => {
  // A hybrid's output follows the house load, so its hours are not PV yield.
  const intervalsByHour = groupByHour(
    yieldKind === 'acWithBattery'
      ? intervals.map(interval => ({ ...interval, yieldKwh: null }))
      : intervals,
  );
  return days
    .map(({ date, isPartial }) => {
      const hourIntervals = listHourIntervals(intervalsByHour, date);
      return {
        date,
        intervals: hourIntervals.flat(),
        hours: hourIntervals.map(hour => toEnergyHour(hour, isPartial)),
      };
    })
    .filter(day => day.intervals.length > 0);
};
