import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  getMonth,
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
import { rankSeries } from './rankSeries';
import {
  findLatestWeatherDate,
  listSeriesAround,
  loadStationDays,
} from './stationStore';
import { FIRST_WEATHER_DATE } from './tables';

const MAX_OBSERVATIONS_PER_DAY = 3;
const MAX_DISTANCE_KM = 150;
/**
 * For stations that only distribute a grid's monthly total over the days. In
 * 2005, Düsseldorf had no station within `MAX_DISTANCE_KM`.
 */
const MAX_SCALED_DISTANCE_KM = 300;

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

/** Takes each date from nearby DUETT points, or else from any other series. */
const loadObservations = async (
  database: Database,
  site: Site,
  dates: IsoDate[],
  maxDistanceKm: number,
): Promise<Map<IsoDate, Observations>> => {
  if (dates.length === 0) {
    return new Map();
  }
  const allSeries = await listSeriesAround(
    database,
    site,
    maxDistanceKm,
    getEnclosingRange(dates),
  );
  const { primary, fallback } = rankSeries(allSeries, site, maxDistanceKm);
  const primaryByDate = await collectObservations(database, primary, dates);
  const fallbackByDate = await collectObservations(
    database,
    fallback,
    dates.filter(date => !primaryByDate.has(date)),
  );
  return new Map([...fallbackByDate, ...primaryByDate]);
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

  const [nearbyByDate, gridTotals] = await Promise.all([
    loadObservations(database, site, dates, MAX_DISTANCE_KM),
    loadGridTotals(database, site, months),
  ]);
  const distantByDate = await loadObservations(
    database,
    site,
    dates.filter(
      date => !nearbyByDate.has(date) && gridTotals.has(getMonth(date)),
    ),
    MAX_SCALED_DISTANCE_KM,
  );

  return [...datesByMonth]
    .flatMap(([month, monthDates]) => {
      const days = monthDates
        .map(date => nearbyByDate.get(date) ?? distantByDate.get(date))
        .filter(observations => observations !== undefined)
        .map(blendObservations);
      const totalKwhM2 = gridTotals.get(month);
      return totalKwhM2 === undefined
        ? days
        : applyMonthlyGrid(days, { month, coordinates: site, totalKwhM2 });
    })
    .filter(
      ({ date, isScaledToGrid }) => nearbyByDate.has(date) || isScaledToGrid,
    )
    .filter(({ date }) => isInRange(date, range));
};
