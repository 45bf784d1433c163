import { weakMapMemoize } from '@reduxjs/toolkit';

import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  countDays,
  GERMAN_TIME_ZONE,
  getYear,
  isInRange,
} from '@sonnensoll/core/calendar';
import type { GetSystemDay } from '@sonnensoll/core/expectation';
import type {
  CounterReading,
  DayProfile,
  SegmentShare,
  SpreadContext,
} from '@sonnensoll/core/inverter';
import {
  computeCounterDay,
  computeDayProfile,
} from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';
import type { DailyYield, GetDailyYield } from '@sonnensoll/core/yields';
import { createYieldLedger, pickBestYield } from '@sonnensoll/core/yields';

import type { Series } from '@/storage/Series';
import type { ExcuseReason } from '@/storage/series/excusedDays';
import { excusedDaySeries } from '@/storage/series/excusedDays';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { YieldSource } from '@/types/yieldSource';
import { memoizeByDate } from '@/utils/memoizeByDate';
import { mergeRanges } from '@/utils/mergeRanges';

import { createShareLookup } from './counterShares';

export interface InverterSource extends YieldSource {
  getRecordedDay: GetDailyYield;
  listShares: (date: IsoDate) => SegmentShare[];
  getDayProfile: (date: IsoDate) => DayProfile;
}

/** Measured days are finer than any counter gap, and so are shorter spans. */
const createFinerLookup = (
  logDays: Series<DailyYield>,
  otherSources: YieldSource[],
  getSystemDay: GetSystemDay,
): SpreadContext['getFinerKwh'] => {
  const getMeasuredDay: GetDailyYield = date =>
    [
      logDays.get(date),
      ...otherSources.map(source => source.getRecordedDay?.(date)),
    ].find(day => day?.quality === 'measured');
  const spans = otherSources.flatMap(source => source.spans);
  const loadSpans = weakMapMemoize((year: number) =>
    otherSources.flatMap(source => source.loadSpans?.(year) ?? []),
  );
  const getLedgerDay = createYieldLedger({
    getRecordedDay: getMeasuredDay,
    spans,
    loadSpans,
    getSystemDay,
    isActiveOn: () => true,
  });
  return (date, gapDayCount) => {
    const hasFinerSpan = [...spans, ...loadSpans(getYear(date))].some(
      span => isInRange(date, span) && countDays(span) < gapDayCount,
    );
    return (hasFinerSpan ? getLedgerDay(date) : getMeasuredDay(date))?.kwh;
  };
};

const createInverterSource = weakMapMemoize(
  (
    system: PvSystem,
    getSystemDay: GetSystemDay,
    logDays: Series<DailyYield>,
    counters: Series<CounterReading[]>,
    excusedDays: Series<ExcuseReason>,
    ...otherSources: YieldSource[]
  ): InverterSource => {
    const getDayProfile = memoizeByDate(date =>
      computeDayProfile(date, getSystemDay(date), system, GERMAN_TIME_ZONE),
    );
    const listShares = createShareLookup(counters, system, {
      kwp: system.kwp,
      timeZone: GERMAN_TIME_ZONE,
      getSystemDay,
      getDayProfile,
      getFinerKwh: createFinerLookup(logDays, otherSources, getSystemDay),
      isExcused: date => excusedDays.get(date) !== undefined,
    });
    const counterRange = counters.getRange();
    // Readings of a single day are no history yet.
    const hasCounterHistory = counterRange?.from !== counterRange?.to;
    return {
      range: mergeRanges([
        logDays.getRange(),
        hasCounterHistory ? counterRange : undefined,
      ]),
      spans: [],
      getRecordedDay: memoizeByDate(date => {
        const logDay = logDays.get(date);
        return logDay?.quality === 'measured'
          ? logDay
          : pickBestYield([logDay, computeCounterDay(listShares(date))]);
      }),
      listShares,
      getDayProfile,
    };
  },
);

/** Derives days from the log and the counter readings, on first use. */
export const getInverterSource = (
  readSeries: ReadSeries,
  system: PvSystem,
  getSystemDay: GetSystemDay,
  otherSources: YieldSource[] = [],
): InverterSource =>
  createInverterSource(
    system,
    getSystemDay,
    readSeries(inverterLogDaySeries, system.id),
    readSeries(inverterCounterSeries, system.id),
    readSeries(excusedDaySeries, system.id),
    ...otherSources,
  );
