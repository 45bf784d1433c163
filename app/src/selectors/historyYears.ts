import { weakMapMemoize } from '@reduxjs/toolkit';

import { getYear, isInRange, listYears } from '@sonnensoll/core/calendar';
import type {
  HistorySource,
  SystemArchive,
  SystemYear,
  YearFigures,
} from '@sonnensoll/core/history';
import {
  computeYearFigures,
  createSharedFeedInLookup,
  summarizeSystemYear,
  sumMeteredFeedInKwh,
} from '@sonnensoll/core/history';
import type { Tariffs } from '@sonnensoll/core/prices';
import type { PvSystem } from '@sonnensoll/core/system';

import type { ReadSeries, SeriesStore } from '@/storage/SeriesStore';

import type { GridMember } from './gridConnections';
import { listSystemsSharingMeter } from './gridConnections';
import { listYieldImports } from './importSource';
import { getEnergyHourRange, getEnergyHours } from './inverterHours';
import { getSystemTariffs } from './portfolio';
import type { SystemHistory } from './systemHistory';
import { getSystemHistory } from './systemHistory';

/** The selected systems, and what their history is computed from. */
export interface HistoryScope {
  series: SeriesStore;
  systems: readonly PvSystem[];
  /** Includes unselected systems, which may share a grid meter with the others. */
  gridMembers: readonly GridMember[];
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
  { listSpans, yieldRange }: SystemHistory,
  year: number,
): string => {
  const spans = listSpans(year);
  const firstYear = Math.min(year, ...spans.map(({ from }) => getYear(from)));
  const lastYear = Math.max(year, ...spans.map(({ to }) => getYear(to)));
  const revisions = listYears({
    from: `${firstYear - 1}-01-01`,
    to: `${lastYear + 1}-12-31`,
  }).map(relatedYear => series.getYearRevision(relatedYear));
  // The first counter reading after a pause of years fills all of them.
  const hasLaterYield = yieldRange && getYear(yieldRange.to) > year;
  return JSON.stringify([revisions, spans, hasLaterYield]);
};

const createFeedInLookup = (
  readSeries: ReadSeries,
  system: PvSystem,
): HistorySource['getFeedInKwh'] => {
  const range = getEnergyHourRange(readSeries, system.id);
  return (date, yieldKwh) =>
    range && isInRange(date, range)
      ? sumMeteredFeedInKwh(getEnergyHours(readSeries, system, date), yieldKwh)
      : undefined;
};

/** Returns the same object until data of that year changes. */
export const getSystemYear = (
  { series, gridMembers, tariffs }: HistoryScope,
  system: PvSystem,
  year: number,
): SystemYear => {
  const readSeries = series.getSnapshot();
  const history = getSystemHistory(readSeries, system);
  const siteHistories = [
    history,
    ...listSystemsSharingMeter(readSeries, system, gridMembers).map(other =>
      getSystemHistory(readSeries, other),
    ),
  ];
  const siteSystems = siteHistories.map(member => member.system);
  const version = siteHistories
    .map(member => getYearVersion(series, member, year))
    .join();
  // An import's record is stored under today, but switches on any past year.
  const imports = siteSystems.map(({ id }) => listYieldImports(readSeries, id));
  const cache = getYearCache(series, tariffs, ...siteSystems, ...imports);
  const cached = cache.get(year);
  if (cached?.version === version) {
    return cached.systemYear;
  }
  const systemYear = summarizeSystemYear(
    {
      ...history,
      spans: history.listSpans(year),
      tariffs: getSystemTariffs(system, tariffs),
      getFeedInKwh: createSharedFeedInLookup(
        siteHistories.map(member => ({
          ...member,
          getFeedInKwh: createFeedInLookup(readSeries, member.system),
        })),
      ),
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
