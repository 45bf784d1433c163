import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  getMonthRange,
  isInRange,
  listDates,
  listMonths,
} from '@sonnensoll/core/calendar';

import type { Database } from '../database/database';
import { applyMonthlyGrid } from './applyMonthlyGrid';
import type { Observations, SiteDay } from './blendObservations';
import { blendObservations } from './blendObservations';
import { loadGridTotals } from './gridStore';
import type { RankedSeries, Site } from './rankSeries';
import { MAX_DISTANCE_KM, rankSeries } from './rankSeries';
import {
  findLatestWeatherDate,
  listSeriesAround,
  loadStationDays,
} from './stationStore';
import { FIRST_WEATHER_DATE } from './tables';

const MAX_OBSERVATIONS_PER_DAY = 3;

/** Finds, for each date, the first stations in `rankedSeries` that have data. */
const collectObservations = async (
  database: Database,
  rankedSeries: RankedSeries[],
  dates: IsoDate[],
): Promise<Map<IsoDate, Observations>> => {
  const observationsByDate = new Map<IsoDate, Observations>();
  for (const series of rankedSeries) {
    const neededDates = dates.filter(date => {
      const observations = observationsByDate.get(date) ?? [];
      return (
        observations.length < MAX_OBSERVATIONS_PER_DAY &&
        isInRange(date, series) &&
        observations.every(other => other.series.stationId !== series.stationId)
      );
    });
    if (neededDates.length === 0) {
      continue;
    }
    for (const day of await loadStationDays(database, series, neededDates)) {
      const observations = observationsByDate.get(day.date);
      if (observations) {
        observations.push({ series, day });
      } else {
        observationsByDate.set(day.date, [{ series, day }]);
      }
    }
  }
  return observationsByDate;
};

/** Returns the days of `range` that have weather, in ascending order. */
export const loadSiteDays = async (
  database: Database,
  site: Site,
  range: DateRange,
): Promise<SiteDay[]> => {
  const latestDate = await findLatestWeatherDate(database);
  if (
    latestDate === null ||
    range.from > latestDate ||
    range.to < FIRST_WEATHER_DATE
  ) {
    return [];
  }

  // Whole months, so that a day's scaling does not depend on `range`.
  const months = listMonths(range);
  const datesByMonth = new Map(
    months.map(month => [month, listDates(getMonthRange(month))]),
  );
  const dates = [...datesByMonth.values()].flat();
  const loadedRange = {
    from: dates[0] ?? range.from,
    to: dates.at(-1) ?? range.to,
  };

  const [allSeries, gridTotals] = await Promise.all([
    listSeriesAround(database, site, MAX_DISTANCE_KM, loadedRange),
    loadGridTotals(database, site, months),
  ]);
  const { primary, fallback } = rankSeries(allSeries, site);
  const primaryByDate = await collectObservations(database, primary, dates);
  const fallbackByDate = await collectObservations(
    database,
    fallback,
    dates.filter(date => !primaryByDate.has(date)),
  );

  return [...datesByMonth]
    .flatMap(([month, monthDates]) => {
      const days = monthDates
        .map(date => primaryByDate.get(date) ?? fallbackByDate.get(date))
        .filter(observations => observations !== undefined)
        .map(blendObservations);
      const totalKwhM2 = gridTotals.get(month);
      return totalKwhM2 === undefined
        ? days
        : applyMonthlyGrid(days, { month, coordinates: site, totalKwhM2 });
    })
    .filter(({ date }) => isInRange(date, range));
};
