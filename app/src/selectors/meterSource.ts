import { weakMapMemoize } from '@reduxjs/toolkit';

import type { MeterReading } from '@sonnensoll/core/meter';
import { listMeterSpans } from '@sonnensoll/core/meter';

import type { Series } from '@/storage/Series';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { YieldSource } from '@/types/yieldSource';
import { mergeRanges } from '@/utils/mergeRanges';

const listValues = weakMapMemoize(
  (series: Series<MeterReading>): readonly MeterReading[] =>
    series.listEntries().map(([, reading]) => reading),
);

/** Returns a system's readings in ascending order of date. */
export const listMeterReadings = (
  readSeries: ReadSeries,
  systemId: string,
): readonly MeterReading[] =>
  listValues(readSeries(meterReadingSeries, systemId));

const createMeterSource = weakMapMemoize(
  (readings: readonly MeterReading[]): YieldSource => {
    const spans = listMeterSpans(readings);
    return { spans, range: mergeRanges([spans[0], spans.at(-1)]) };
  },
);

export const getMeterSource = (
  readSeries: ReadSeries,
  systemId: string,
): YieldSource => createMeterSource(listMeterReadings(readSeries, systemId));
