import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  getMonth,
  getMonthRange,
  getYearRange,
} from '@sonnensoll/core/calendar';

import type { Series } from '@/storage/Series';
import { typedMonthSeries } from '@/storage/series/typedMonths';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { YieldSource } from '@/types/yieldSource';

const createTypedMonthSource = weakMapMemoize(
  (series: Series<number>): YieldSource => {
    const firstDates = series.getRange();
    return {
      range: firstDates && {
        from: firstDates.from,
        to: getMonthRange(getMonth(firstDates.to)).to,
      },
      spans: [],
      loadSpans: year =>
        series
          .listEntries(getYearRange(year))
          .map(([date, kwh]) => ({ ...getMonthRange(getMonth(date)), kwh })),
    };
  },
);

export const getTypedMonthSource = (
  readSeries: ReadSeries,
  systemId: string,
): YieldSource =>
  createTypedMonthSource(readSeries(typedMonthSeries, systemId));
