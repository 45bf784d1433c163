import { weakMapMemoize } from '@reduxjs/toolkit';

import { getYearRange } from '@sonnensoll/core/calendar';
import type { KnownYields } from '@sonnensoll/core/yieldFiles';
import { pickBestYield } from '@sonnensoll/core/yields';

import type { Series } from '@/storage/Series';
import type { StoredPeriod, YieldImport } from '@/storage/series/yieldImports';
import {
  importedPeriodSeries,
  yieldImportSeries,
} from '@/storage/series/yieldImports';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { YieldSource } from '@/types/yieldSource';
import { mergeRanges } from '@/utils/mergeRanges';

type ImportSource = YieldSource & Pick<KnownYields, 'findImported'>;

const sortNewestFirst = <Entry extends { importId: number }>(
  entries: Entry[],
): Entry[] => entries.sort((first, second) => second.importId - first.importId);

const listRecords = weakMapMemoize(
  (series: Series<YieldImport[]>): readonly YieldImport[] =>
    sortNewestFirst(series.listEntries().flatMap(([, imports]) => imports)),
);

/** Returns a system's imports, newest first. */
export const listYieldImports = (
  readSeries: ReadSeries,
  systemId: string,
): readonly YieldImport[] =>
  listRecords(readSeries(yieldImportSeries, systemId));

const createImportSource = weakMapMemoize(
  (
    imports: readonly YieldImport[],
    series: Series<StoredPeriod[]>,
  ): ImportSource => {
    const importIds = new Set(imports.map(({ importId }) => importId));
    const selectCommitted = (periods: StoredPeriod[] = []): StoredPeriod[] =>
      sortNewestFirst(
        periods.filter(({ importId }) => importIds.has(importId)),
      );
    const findImported: ImportSource['findImported'] = ({ from, to }) =>
      pickBestYield(
        selectCommitted(series.get(from))
          .filter(period => period.from === from && period.to === to)
          .map(({ kwh, quality }) => ({ kwh, quality })),
      );
    return {
      range: mergeRanges(imports),
      spans: [],
      loadSpans: year =>
        selectCommitted(
          series
            .listEntries(getYearRange(year))
            .flatMap(([, periods]) => periods)
            .filter(({ from, to }) => from !== to),
        ),
      getRecordedDay:
        imports.length > 0
          ? date => findImported({ from: date, to: date })
          : undefined,
      findImported,
    };
  },
);

/** Between imports of the same period and quality, the newest wins. */
export const getImportSource = (
  readSeries: ReadSeries,
  systemId: string,
): ImportSource =>
  createImportSource(
    listYieldImports(readSeries, systemId),
    readSeries(importedPeriodSeries, systemId),
  );
