import type { DateRange, IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import {
  addDays,
  addMonths,
  getMonth,
  listDates,
  listMonths,
} from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import type { DwdFeed } from '@sonnensoll/server/weather/dwd/feeds';
import { DWD_FEEDS } from '@sonnensoll/server/weather/dwd/feeds';
import { gridProjection } from '@sonnensoll/server/weather/gridStore';
import type { Station } from '@sonnensoll/server/weather/tables';
import { FIRST_WEATHER_DATE } from '@sonnensoll/server/weather/tables';

import {
  getSyntheticDayKwhM2,
  getSyntheticHoursKwhM2,
} from '../../simulation/syntheticWeather';
import {
  createZip,
  formatDailyFile,
  formatDuettFile,
  formatGrid,
  formatStationList,
} from './dwdFormats';
import type { ServedFile } from './dwdStandIn';
import { SYNTHETIC_ELEVATION_M } from './pvgisReplies';
import { getSyntheticMonthKwhM2 } from './syntheticMonth';

/** Every location in Germany is within the server's reach of one of these. */
const STATION_SITES: Record<string, Coordinates> = {
  Würzburg: { lat: 49.77, lon: 9.96 },
  Essen: { lat: 51.4, lon: 6.97 },
  Berlin: { lat: 52.47, lon: 13.4 },
  Hamburg: { lat: 53.63, lon: 9.99 },
  München: { lat: 48.16, lon: 11.54 },
  Stuttgart: { lat: 48.83, lon: 9.2 },
  Dresden: { lat: 51.13, lon: 13.75 },
  Schleswig: { lat: 54.53, lon: 9.55 },
  Rostock: { lat: 54.08, lon: 12.3 },
  Oldenburg: { lat: 53.05, lon: 7.9 },
  Braunschweig: { lat: 52.29, lon: 10.45 },
  Gießen: { lat: 50.6, lon: 8.64 },
  Jena: { lat: 50.93, lon: 11.58 },
  Trier: { lat: 49.75, lon: 6.66 },
  Straubing: { lat: 48.83, lon: 12.56 },
  Konstanz: { lat: 47.7, lon: 9.13 },
};

const FIRST_DUETT_DATE = '2024-04-01';
const RECENT_MONTH_COUNT = 14;
/** The real grid's extent, with 20 km cells in place of 1 km. */
const GRID = { westM: 3_280_500, northM: 6_117_500, cellSizeM: 20_000 };
const GRID_COLUMN_COUNT = 33;
const GRID_ROW_COUNT = 44;

const listStations = (firstStationId: number): Station[] =>
  Object.values(STATION_SITES).map((coordinates, siteIndex) => ({
    ...coordinates,
    stationId: firstStationId + siteIndex,
    elevationM: SYNTHETIC_ELEVATION_M,
  }));

const DUETT_STATIONS = listStations(18_000);
const DAILY_STATIONS = listStations(17_000);

const createStationList = (
  { stationListPath = '' }: DwdFeed,
  stations: Station[],
): ServedFile => ({
  path: stationListPath,
  modified: FIRST_WEATHER_DATE,
  createContent: () => formatStationList(stations),
});

const listDuettFiles = (
  { directory }: DwdFeed,
  suffix: string,
  range: DateRange,
): ServedFile[] =>
  DUETT_STATIONS.map(station => ({
    path: `${directory}stundenwerte_duett_FG_${station.stationId}_${suffix}.zip`,
    modified: range.to,
    createContent: () =>
      createZip(
        'produkt_fg_duett.txt',
        formatDuettFile(station.stationId, listDates(range), date =>
          getSyntheticHoursKwhM2(date, station),
        ),
      ),
  }));

const listDailyFiles = (range: DateRange): ServedFile[] =>
  DAILY_STATIONS.map(station => ({
    path: `${DWD_FEEDS.dailyStations.directory}tageswerte_ST_${station.stationId}_row.zip`,
    modified: range.to,
    createContent: () =>
      createZip(
        'produkt_st_tag.txt',
        formatDailyFile(station.stationId, listDates(range), date =>
          getSyntheticDayKwhM2(date, station),
        ),
      ),
  }));

/** A month's total hardly depends on longitude, so each row has one value. */
const computeGridRows = (month: IsoMonth): number[][] =>
  Array.from({ length: GRID_ROW_COUNT }, (_, rowIndex) => {
    const { x: lon, y: lat } = gridProjection.inverse({
      x: GRID.westM + (GRID_COLUMN_COUNT / 2) * GRID.cellSizeM,
      y: GRID.northM - (rowIndex + 0.5) * GRID.cellSizeM,
    });
    return new Array<number>(GRID_COLUMN_COUNT).fill(
      getSyntheticMonthKwhM2(month, { lat, lon }),
    );
  });

const createGridFile = (month: IsoMonth): ServedFile => {
  const name = `grids_germany_monthly_radiation_global_${month.replace('-', '')}`;
  return {
    path: `${DWD_FEEDS.monthlyGrids.directory}${name}.zip`,
    modified: month,
    createContent: () =>
      createZip(
        `${name}.asc`,
        formatGrid({ ...GRID, rows: computeGridRows(month) }),
      ),
  };
};

/** Lists synthetic DWD files from 2005 up to and including `today`. */
export const listSyntheticDwdFiles = (today: IsoDate): ServedFile[] => {
  const getMonthStart = (monthOffset: number): IsoDate =>
    `${addMonths(getMonth(today), monthOffset)}-01`;
  const firstRecentDate = getMonthStart(-RECENT_MONTH_COUNT);
  const historicalRange = {
    from: FIRST_DUETT_DATE,
    to: addDays(firstRecentDate, -1),
  };
  return [
    createStationList(DWD_FEEDS.duettRecent, DUETT_STATIONS),
    createStationList(DWD_FEEDS.dailyStations, DAILY_STATIONS),
    ...listDuettFiles(DWD_FEEDS.duettRecent, 'akt', {
      from: firstRecentDate,
      to: today,
    }),
    ...(historicalRange.from <= historicalRange.to
      ? listDuettFiles(DWD_FEEDS.duettHistorical, 'hist', historicalRange)
      : []),
    ...listDailyFiles({
      from: FIRST_WEATHER_DATE,
      to: addDays(FIRST_DUETT_DATE, -1),
    }),
    // The DWD publishes a grid more than a month late.
    ...listMonths({ from: FIRST_WEATHER_DATE, to: getMonthStart(-2) }).map(
      createGridFile,
    ),
  ];
};
