import type { IsoDate } from '@sonnensoll/core/calendar';
import { MS_PER_HOUR } from '@sonnensoll/core/calendar';
import type { EnergyHour } from '@sonnensoll/core/inverter';
import {
  computeMaxYieldKwh,
  createEnergyHour,
  hasKnownValue,
  hasPvValue,
} from '@sonnensoll/core/inverter';
import { sumBy } from '@sonnensoll/core/math';
import type { PvSystem } from '@sonnensoll/core/system';
import type { DailyYield } from '@sonnensoll/core/yields';

import type { HistoryPage } from '@/api/inverters/history';
import { getLogDate, getRangeBounds } from '@/api/inverters/history';
import { sumKnown } from '@/api/inverters/nullableMath';
import type { LogDay, LogInterval, YieldKind } from '@/api/inverters/readings';
import { selectInverterState } from '@/selectors/inverterState';
import { inverterStateChanged } from '@/slices/inverters';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { truncateToSecond } from '@/storage/series/secondOfDay';
import type { Task } from '@/store';
import { getOrCreate } from '@/utils/getOrCreate';

import { mergeKnownInputs } from './mergeKnownInputs';
import { storeSamples, toStringSamples } from './samples';

const MIN_HOUR_COVERAGE = 0.95;
const ROUNDING_TOLERANCE_KWH = 0.001;

/** Keyed by the start of the hour in which each interval starts. */
type IntervalsByHour = Map<number, LogInterval[]>;

const groupByHour = (intervals: LogInterval[]): IntervalsByHour => {
  const intervalsByHour: IntervalsByHour = new Map();
  for (const interval of intervals) {
    const hourStartMs = interval.startMs - (interval.startMs % MS_PER_HOUR);
    getOrCreate(intervalsByHour, hourStartMs, () => []).push(interval);
  }
  return intervalsByHour;
};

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

const toDailyYield = (
  { yieldKwh: kwh, isPartial }: LogDay,
  yieldKind: YieldKind,
): DailyYield => {
  if (isPartial) {
    return { kwh, quality: 'provisional' };
  }
  // These logs have no state of charge, so only the sum of many days is right.
  return {
    kwh,
    quality: yieldKind === 'acWithBattery' ? 'spread' : 'measured',
  };
};

/** A device overwrites the oldest part of its log, which the app still has. */
const canReplace = (day: LogDay, stored: DailyYield | undefined): boolean =>
  !day.isPartial ||
  stored === undefined ||
  (stored.quality === 'provisional' &&
    day.yieldKwh >= stored.kwh - ROUNDING_TOLERANCE_KWH);

const isPossibleYield = (
  { date, yieldKwh }: LogDay,
  system: PvSystem,
): boolean => {
  const { startMs, endMs } = getRangeBounds({ from: date, to: date });
  return yieldKwh <= computeMaxYieldKwh(system, startMs, endMs);
};

/** A hybrid's output follows the house load, so its hours are not PV yield. */
const listPvIntervals = ({
  intervals,
  yieldKind,
}: HistoryPage): LogInterval[] =>
  yieldKind === 'acWithBattery'
    ? intervals.map(interval => ({ ...interval, yieldKwh: null }))
    : intervals;

/** Idempotent. Throws if storage is full. */
export const storeLogPage =
  (system: PvSystem, page: HistoryPage): Task<void> =>
  (dispatch, getState, { series, services }) => {
    const storedDays = series.read(inverterLogDaySeries, system.id);
    const storedHours = series.read(inverterHourSeries, system.id);
    const isHybridOutput = page.yieldKind === 'acWithBattery';
    const today = getLogDate(services.clock.now());
    const intervalsByHour = groupByHour(listPvIntervals(page));
    const days = page.days
      .filter(day => isPossibleYield(day, system))
      .filter(day => canReplace(day, storedDays.get(day.date)))
      .map(day => ({
        ...day,
        hourIntervals: listHourIntervals(intervalsByHour, day.date),
      }));
    const detailedDays = days.filter(({ hourIntervals }) =>
      hourIntervals.some(intervals => intervals.length > 0),
    );

    series.write(
      inverterHourSeries,
      system.id,
      detailedDays
        // Hours that were stored from the counters have the PV yield that this log lacks.
        .filter(
          ({ date }) =>
            !isHybridOutput || !storedHours.get(date)?.some(hasPvValue),
        )
        .map(({ date, hourIntervals, isPartial }): [IsoDate, EnergyHour[]] => [
          date,
          hourIntervals.map(intervals => toEnergyHour(intervals, isPartial)),
        ])
        .filter(([, hours]) => hours.some(hasKnownValue)),
    );
    // No log shows a discharge into the grid, so battery samples are live only.
    for (const { date, hourIntervals } of detailedDays) {
      const stringSamples = hourIntervals
        .flat()
        .flatMap(({ startMs, dcInputs }) =>
          toStringSamples(truncateToSecond(startMs), dcInputs),
        );
      dispatch(storeSamples(system.id, date, { stringSamples }));
    }
    series.write(
      inverterLogDaySeries,
      system.id,
      days
        // A hybrid's output since midnight includes yesterday's yield.
        .filter(({ date }) => !isHybridOutput || date < today)
        .map(day => [day.date, toDailyYield(day, page.yieldKind)]),
    );
    const inputs = mergeKnownInputs(
      selectInverterState(getState(), system.id).inputs,
      page.intervals.flatMap(({ dcInputs }) => dcInputs),
    );
    dispatch(inverterStateChanged({ systemId: system.id, inputs }));
  };
