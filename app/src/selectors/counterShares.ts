import { weakMapMemoize } from '@reduxjs/toolkit';

import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import {
  addDays,
  addMonths,
  getDayStartMs,
  getMonth,
  getMonthRange,
  isInRange,
} from '@sonnensoll/core/calendar';
import type {
  CounterReading,
  CounterSegment,
  PvSite,
  SegmentShare,
  SpreadContext,
} from '@sonnensoll/core/inverter';
import { listCounterSegments, spreadSegment } from '@sonnensoll/core/inverter';

import type { Series } from '@/storage/Series';

/** Returns a lookup that loads only a date's month and the months next to it. */
export const createShareLookup = (
  counters: Series<CounterReading[]>,
  site: PvSite,
  context: SpreadContext,
): ((date: IsoDate) => SegmentShare[]) => {
  const range = counters.getRange();
  if (!range) {
    return () => [];
  }
  const monthRange = { from: getMonth(range.from), to: getMonth(range.to) };

  const listReadings = weakMapMemoize((month: IsoMonth) =>
    counters
      .listEntries(getMonthRange(month))
      .flatMap(([, readings]) => readings),
  );

  const listAdjacentReadings = (
    month: IsoMonth,
    direction: -1 | 1,
  ): CounterReading[] => {
    const adjacentMonth = addMonths(month, direction);
    if (!isInRange(adjacentMonth, monthRange)) {
      return [];
    }
    const readings = listReadings(adjacentMonth);
    return readings.length > 0
      ? readings
      : listAdjacentReadings(adjacentMonth, direction);
  };

  const listSegments = weakMapMemoize((month: IsoMonth) =>
    listCounterSegments(
      [
        ...listAdjacentReadings(month, -1),
        ...listReadings(month),
        ...listAdjacentReadings(month, 1),
      ],
      site,
    ),
  );

  const getSharesByDate = weakMapMemoize((segment: CounterSegment) =>
    spreadSegment(segment, context),
  );

  return date => {
    if (!isInRange(date, range)) {
      return [];
    }
    const dayStartMs = getDayStartMs(date, context.timeZone);
    const dayEndMs = getDayStartMs(addDays(date, 1), context.timeZone);
    return listSegments(getMonth(date))
      .filter(
        ({ start, end }) =>
          start.timestampMs < dayEndMs && end.timestampMs > dayStartMs,
      )
      .flatMap(segment => getSharesByDate(segment).get(date) ?? []);
  };
};
