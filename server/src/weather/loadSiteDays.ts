import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  getMonthRange,
  isInRange,
  listDates,
  listMonths,
} from '@sonnensoll/core/calendar';

import type { Database } from '../database/database';
import { applyMonthlyGrid } from './applyMonthlyGrid';
import type { Observation, Observations, SiteDay } from './blendObservations';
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

/** `dates` must be ascending and not empty. */
const getEnclosingRange = (dates: IsoDate[]): DateRange => ({
  from: dates[0] ?? '',
  to: dates.at(-1) ?? '',
});

const addObservation = (
  observationsByDate: Map<IsoDate, Observations>,
  observation: Observation,
): void => {
  const { series, day } = observation;
  const observations = observationsByDate.get(day.date);
  if (!observations) {
    observationsByDate.set(day.date, [observation]);
  } else if (
    observations.length < MAX_OBSERVATIONS_PER_DAY &&
    observations.every(other => other.series.stationId !== series.stationId)
  ) {
    observations.push(observation);
  }
};

/** Finds, for each date, the first stations in `rankedSeries` that have data. */
const collectObservations = async (
  database: Database,
  rankedSeries: RankedSeries[],
  dates: IsoDate[],
): Promise<Map<IsoDate, Observations>> => {
  const observationsByDate = new Map<IsoDate, Observations>();
  const remainingSeries = [...rankedSeries];
  let incompleteDates = dates;
  while (incompleteDates.length > 0 && remainingSeries.length > 0) {
    const range = getEnclosingRange(incompleteDates);
    const batch = remainingSeries
      .splice(0, MAX_OBSERVATIONS_PER_DAY)
      .map(async series => {
        const days = await loadStationDays(database, series, range);
        return days.map(day => ({ series, day }));
      });
    for (const observation of (await Promise.all(batch)).flat()) {
      addObservation(observationsByDate, observation);
    }
    incompleteDates = incompleteDates.filter(
      date => observationsByDate.get(date)?.length !== MAX_OBSERVATIONS_PER_DAY,
    );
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
  const dates = [...datesByMonth.values()]
    .flat()
    .filter(date => date <= latestDate);
  const loadedRange = getEnclosingRange(dates);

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
