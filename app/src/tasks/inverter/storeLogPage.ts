import {
  computeMaxYieldKwh,
  hasKnownValue,
  hasPvValue,
} from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';
import type { DailyYield } from '@sonnensoll/core/yields';

import type { HistoryPage } from '@/api/inverters/history';
import { getLogDate, getRangeBounds } from '@/api/inverters/history';
import type { LogDay, YieldKind } from '@/api/inverters/readings';
import { selectInverterState } from '@/selectors/inverterState';
import { inverterStateChanged } from '@/slices/inverters';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { truncateToSecond } from '@/storage/series/secondOfDay';
import type { Task } from '@/store';

import { listDetailedDays } from './logHours';
import { mergeKnownInputs } from './mergeKnownInputs';
import { storeSamples, toStringSamples } from './samples';

const ROUNDING_TOLERANCE_KWH = 0.001;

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

/** Idempotent. Throws if storage is full. */
export const storeLogPage =
  (system: PvSystem, page: HistoryPage): Task<void> =>
  (dispatch, getState, { series, services }) => {
    const storedDays = series.read(inverterLogDaySeries, system.id);
    const storedHours = series.read(inverterHourSeries, system.id);
    const isPvLog = page.yieldKind !== 'acWithBattery';
    const today = getLogDate(services.clock.now());
    const days = page.days
      .filter(day => isPossibleYield(day, system))
      .filter(day => canReplace(day, storedDays.get(day.date)));
    const detailedDays = listDetailedDays(days, page);

    series.write(
      inverterHourSeries,
      system.id,
      detailedDays
        .filter(({ hours }) => hours.some(hasKnownValue))
        // Hours stored from the counters have the PV yield that a hybrid's log lacks.
        .filter(
          ({ date }) => isPvLog || !storedHours.get(date)?.some(hasPvValue),
        )
        .map(({ date, hours }) => [date, hours]),
    );
    // No log shows a discharge into the grid, so battery samples are live only.
    for (const { date, intervals } of detailedDays) {
      const stringSamples = intervals.flatMap(({ startMs, dcInputs }) =>
        toStringSamples(truncateToSecond(startMs), dcInputs),
      );
      dispatch(storeSamples(system.id, date, { stringSamples }));
    }
    series.write(
      inverterLogDaySeries,
      system.id,
      days
        // A hybrid's output since midnight includes yesterday's yield.
        .filter(({ date }) => isPvLog || date < today)
        .map(day => [day.date, toDailyYield(day, page.yieldKind)]),
    );
    const inputs = mergeKnownInputs(
      selectInverterState(getState(), system.id).inputs,
      page.intervals.flatMap(({ dcInputs }) => dcInputs),
    );
    dispatch(inverterStateChanged({ systemId: system.id, inputs }));
  };
