import { weakMapMemoize } from '@reduxjs/toolkit';

import { getYear, listYears } from '@sonnensoll/core/calendar';
import type {
  SystemArchive,
  SystemYear,
  YearFigures,
} from '@sonnensoll/core/history';
import {
  computeYearFigures,
  summarizeSystemYear,
} from '@sonnensoll/core/history';
import type { Tariffs } from '@sonnensoll/core/prices';
import type { PvSystem } from '@sonnensoll/core/system';
import type { YieldSpan } from '@sonnensoll/core/yields';

import type { SeriesStore } from '@/storage/SeriesStore';

import { getSystemTariffs } from './portfolio';
import { getSystemHistory } from './systemHistory';

/** The selected systems, and what their history is computed from. */
export interface HistoryScope {
  series: SeriesStore;
  systems: readonly PvSystem[];
  /** Those of the settings. A system may override them. */
  tariffs: Tariffs;
}

interface CachedYear {
  version: string;
  systemYear: SystemYear;
}

/** Returns an empty cache whenever one of the arguments changes. */
const getYearCache = weakMapMemoize<
  (...inputs: object[]) => Map<number, CachedYear>
>(() => new Map());

/**
 * Changes with every write that can affect `year`: to the years that its spans
 * reach, and to one more on each side for counter gaps across New Year.
 */
const getYearVersion = (
  series: SeriesStore,
  year: number,
  spans: readonly YieldSpan[],
): string => {
  const firstYear = Math.min(year, ...spans.map(({ from }) => getYear(from)));
  const lastYear = Math.max(year, ...spans.map(({ to }) => getYear(to)));
  const revisions = listYears({
    from: `${firstYear - 1}-01-01`,
    to: `${lastYear + 1}-12-31`,
  }).map(relatedYear => series.getYearRevision(relatedYear));
  return JSON.stringify([revisions, spans]);
};

/** Returns the same object until data of that year changes. */
export const getSystemYear = (
  { series, tariffs }: HistoryScope,
  system: PvSystem,
  year: number,
): SystemYear => {
  const readSeries = series.getSnapshot();
  const history = getSystemHistory(readSeries, system);
  const spans = history.listSpans(year);
  const version = getYearVersion(series, year, spans);
  const cache = getYearCache(series, system, tariffs);
  const cached = cache.get(year);
  if (cached?.version === version) {
    return cached.systemYear;
  }
  const systemYear = summarizeSystemYear(
    {
      ...history,
      spans,
      tariffs: getSystemTariffs(system, tariffs),
      getFeedInKwh: () => undefined,
    },
    year,
  );
  cache.set(year, { version, systemYear });
  return systemYear;
};

const combineSystemYears = weakMapMemoize(
  (year: number, ...systemYears: SystemYear[]) =>
    computeYearFigures(year, systemYears),
);

/** Returns undefined for a year without any yield. */
export const getYearFigures = (
  scope: HistoryScope,
  year: number,
): YearFigures | undefined =>
  combineSystemYears(
    year,
    ...scope.systems.map(system => getSystemYear(scope, system, year)),
  );

export const listSystemArchives = (
  scope: HistoryScope,
  years: readonly number[],
): SystemArchive[] =>
  scope.systems.map(system => ({
    system,
    tariffs: getSystemTariffs(system, scope.tariffs),
    years: years.map(year => getSystemYear(scope, system, year)),
  }));
