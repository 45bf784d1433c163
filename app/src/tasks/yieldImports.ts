import type { IsoDate } from '@sonnensoll/core/calendar';
import { getYearRange, listYears } from '@sonnensoll/core/calendar';
import { roundToDecimals, sumBy } from '@sonnensoll/core/math';
import type { PvSystem } from '@sonnensoll/core/system';
import type { FileYields, ImportedPeriod } from '@sonnensoll/core/yieldFiles';
import { compareImports, hasChanges } from '@sonnensoll/core/yieldFiles';

import { listYieldImports } from '@/selectors/importSource';
import { getKnownYields } from '@/selectors/knownYields';
import { selectToday } from '@/selectors/state';
import type { StoredPeriod, YieldImport } from '@/storage/series/yieldImports';
import {
  importedPeriodSeries,
  yieldImportSeries,
} from '@/storage/series/yieldImports';
import type { SeriesStore } from '@/storage/SeriesStore';
import type { Task } from '@/store';
import { getOrCreate } from '@/utils/getOrCreate';
import { logger } from '@/utils/logger';
import { mergeRanges } from '@/utils/mergeRanges';

import { syncExpectations } from './syncExpectations';

const listStorageDates = (period: ImportedPeriod): IsoDate[] =>
  listYears(period).map((year, index) =>
    index === 0 ? period.from : getYearRange(year).from,
  );

const appendPeriods = (
  series: SeriesStore,
  systemId: string,
  periods: StoredPeriod[],
): void => {
  const stored = series.read(importedPeriodSeries, systemId);
  const changes = new Map<IsoDate, StoredPeriod[]>();
  for (const period of periods) {
    for (const date of listStorageDates(period)) {
      getOrCreate(changes, date, () => stored.get(date) ?? []).push(period);
    }
  }
  series.write(importedPeriodSeries, systemId, changes);
};

/** Deletes the periods of imports that were undone or never committed. */
const deleteOrphans = (series: SeriesStore, systemId: string): void => {
  const imports = listYieldImports(series.getSnapshot(), systemId);
  const importIds = new Set(imports.map(({ importId }) => importId));
  const changes = new Map<IsoDate, StoredPeriod[] | undefined>();
  const stored = series.read(importedPeriodSeries, systemId);
  for (const [date, periods] of stored.listEntries()) {
    const committed = periods.filter(({ importId }) => importIds.has(importId));
    if (committed.length < periods.length) {
      changes.set(date, committed.length > 0 ? committed : undefined);
    }
  }
  series.write(importedPeriodSeries, systemId, changes);
};

/** Orphans are invisible and the next import deletes them, so a failure is only logged. */
const tryDeleteOrphans = (series: SeriesStore, systemId: string): void => {
  try {
    deleteOrphans(series, systemId);
  } catch (error) {
    logger.warn('could not delete orphaned import periods', error);
  }
};

/**
 * Stores those of `files` that change anything, all or none, and returns their
 * records. Throws if storage is full.
 */
export const importYields =
  (system: PvSystem, files: readonly FileYields[]): Task<YieldImport[]> =>
  (dispatch, getState, { series, services }) => {
    const readSeries = series.getSnapshot();
    const importDate = selectToday(getState());
    const [newestImport] = listYieldImports(readSeries, system.id);
    const firstId = Math.max(
      services.clock.now(),
      (newestImport?.importId ?? 0) + 1,
    );
    const imports = compareImports(files, getKnownYields(readSeries, system))
      .filter(({ effect }) => hasChanges(effect))
      .map((file, index) => ({ ...file, importId: firstId + index }));
    const records = imports.flatMap(({ importId, fileName, periods }) => {
      const range = mergeRanges(periods);
      const kwh = roundToDecimals(
        sumBy(periods, period => period.kwh),
        3,
      );
      return range ? { importId, importDate, fileName, ...range, kwh } : [];
    });
    if (records.length === 0) {
      return [];
    }

    deleteOrphans(series, system.id);
    try {
      appendPeriods(
        series,
        system.id,
        imports.flatMap(({ importId, periods }) =>
          periods.map(period => ({ ...period, importId })),
        ),
      );
      // This single write is the commit: no period is visible before it.
      const sameDay = readSeries(yieldImportSeries, system.id).get(importDate);
      series.write(yieldImportSeries, system.id, [
        [importDate, [...(sameDay ?? []), ...records]],
      ]);
    } catch (error) {
      tryDeleteOrphans(series, system.id);
      throw error;
    }
    void dispatch(syncExpectations());
    return records;
  };

/** Leaves the yields as if the file had never been imported. Throws if storage is full. */
export const undoYieldImport =
  (systemId: string, { importId, importDate }: YieldImport): Task<void> =>
  (_dispatch, _getState, { series }) => {
    const remaining = series
      .read(yieldImportSeries, systemId)
      .get(importDate)
      ?.filter(record => record.importId !== importId);
    series.write(yieldImportSeries, systemId, [
      [importDate, remaining?.length ? remaining : undefined],
    ]);
    tryDeleteOrphans(series, systemId);
  };
