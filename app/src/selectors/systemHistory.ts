import { weakMapMemoize } from '@reduxjs/toolkit';

import type { DateRange, IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import { doRangesOverlap, getYearRange } from '@sonnensoll/core/calendar';
import type { GetSystemDay } from '@sonnensoll/core/expectation';
import type { FaceDay } from '@sonnensoll/core/expectation';
import {
  computeSystemDay,
  listActiveFaces,
} from '@sonnensoll/core/expectation';
import type { PvSystem } from '@sonnensoll/core/system';
import type { MonthSummary, SystemTimeline } from '@sonnensoll/core/verdict';
import { summarizeMonth } from '@sonnensoll/core/verdict';
import type { YieldSpan } from '@sonnensoll/core/yields';
import { createYieldLedger, pickBestYield } from '@sonnensoll/core/yields';

import type { Series } from '@/storage/Series';
import type { ExcuseReason } from '@/storage/series/excusedDays';
import { excusedDaySeries } from '@/storage/series/excusedDays';
import { faceDaySeries } from '@/storage/series/faceDays';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { YieldSource } from '@/types/yieldSource';
import { getFaceKey } from '@/utils/getFaceKey';
import { memoizeByDate } from '@/utils/memoizeByDate';
import { mergeRanges } from '@/utils/mergeRanges';

import { getImportSource } from './importSource';
import { getInverterSource } from './inverterSource';
import { getMeterSource } from './meterSource';
import { getTypedMonthSource } from './typedMonthSource';

/** A system's yields and expectations, computed on demand and memoized. */
export interface SystemHistory extends SystemTimeline {
  system: PvSystem;
  /** From the first to the last day with a yield. */
  yieldRange: DateRange | undefined;
  /** False if all yields are known only as spans, such as meter readings. */
  hasRecordedDays: boolean;
  /** Lists the spans of all sources that overlap `year`. */
  listSpans: (year: number) => YieldSpan[];
  getMonthSummary: (month: IsoMonth, today: IsoDate) => MonthSummary;
}

/** Lists a system's sources. Between days of equal quality, the first wins. */
const listYieldSources = (
  readSeries: ReadSeries,
  system: PvSystem,
  getSystemDay: GetSystemDay,
): YieldSource[] => {
  const otherSources = [
    getMeterSource(readSeries, system.id),
    getTypedMonthSource(readSeries, system.id),
    getImportSource(readSeries, system.id),
  ];
  return [
    getInverterSource(readSeries, system, getSystemDay, otherSources),
    ...otherSources,
  ];
};

const createExpectationLookup = weakMapMemoize(
  (system: PvSystem, ...faceSeries: Series<FaceDay>[]): GetSystemDay =>
    memoizeByDate(date =>
      computeSystemDay(system, date, face =>
        faceSeries[system.faces.indexOf(face)]?.get(date),
      ),
    ),
);

/** Returns the same function until the system or its cached weather changes. */
export const getExpectationLookup = (
  readSeries: ReadSeries,
  system: PvSystem,
): GetSystemDay =>
  createExpectationLookup(
    system,
    ...system.faces.map(face =>
      readSeries(faceDaySeries, getFaceKey(system, face)),
    ),
  );

const listSourceSpans = weakMapMemoize(
  (source: YieldSource, year: number): YieldSpan[] =>
    source.spans
      .filter(span => doRangesOverlap(span, getYearRange(year)))
      .concat(source.loadSpans?.(year) ?? []),
);

const createSystemHistory = weakMapMemoize(
  (
    system: PvSystem,
    getSystemDay: GetSystemDay,
    excusedDays: Series<ExcuseReason>,
    ...sources: YieldSource[]
  ): SystemHistory => {
    const isActiveOn = (date: IsoDate): boolean =>
      listActiveFaces(system, date).length > 0;
    const isExcused = (date: IsoDate): boolean =>
      excusedDays.get(date) !== undefined;
    const timeline: SystemTimeline = {
      getSystemDay,
      isActiveOn,
      isExcused,
      getDailyYield: createYieldLedger({
        getRecordedDay: date =>
          pickBestYield(sources.map(source => source.getRecordedDay?.(date))),
        spans: sources.flatMap(source => source.spans),
        loadSpans: year =>
          sources.flatMap(source => source.loadSpans?.(year) ?? []),
        getSystemDay,
        isActiveOn,
        isExcused,
      }),
    };
    return {
      ...timeline,
      system,
      hasRecordedDays: sources.some(
        source => source.getRecordedDay && source.range,
      ),
      yieldRange: mergeRanges(sources.map(source => source.range)),
      listSpans: year =>
        sources.flatMap(source => listSourceSpans(source, year)),
      getMonthSummary: weakMapMemoize((month: IsoMonth, today: IsoDate) =>
        summarizeMonth(timeline, month, today),
      ),
    };
  },
);

export const getSystemHistory = (
  readSeries: ReadSeries,
  system: PvSystem,
): SystemHistory => {
  const getSystemDay = getExpectationLookup(readSeries, system);
  return createSystemHistory(
    system,
    getSystemDay,
    readSeries(excusedDaySeries, system.id),
    ...listYieldSources(readSeries, system, getSystemDay),
  );
};
