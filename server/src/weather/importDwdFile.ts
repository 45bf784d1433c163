import type { IsoMonth } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';

import type { Database } from '../database/database';
import { buildStationDays } from './buildStationDays';
import type { RadiationGrid } from './dwd/parseGrid';
import type { ProductFile } from './dwd/parseProductFile';
import type { DwdDocument } from './dwd/readDwdFile';
import { readDwdFile } from './dwd/readDwdFile';
import { saveGrid } from './gridStore';
import { findStation, saveSeriesUpdate, saveStations } from './stationStore';
import type { Station } from './tables';
import { FIRST_WEATHER_DATE } from './tables';
import { incrementWeatherVersion } from './weatherVersion';

interface DwdImport {
  fileName: string;
  bytes: Buffer;
  nowMs: number;
}

const MONTHLY_GRID_NAME_PATTERN =
  /monthly_radiation_global_(\d{4})(0[1-9]|1[0-2])(?!\d)/i;
const MAX_MONTH_KWH_M2 = 300;

const formatStationId = (stationId: number): string =>
  String(stationId).padStart(5, '0');

const importProductFile = async (
  database: Database,
  file: ProductFile,
  nowMs: number,
): Promise<string> => {
  const stationLabel = `station ${formatStationId(file.stationId)}`;
  const station = await findStation(database, file.stationId);
  if (!station) {
    throw new Error(
      `the position of ${stationLabel} is unknown: import its station list (*_Beschreibung_Stationen.txt) together with this file`,
    );
  }
  const update = buildStationDays(file, station, {
    from: FIRST_WEATHER_DATE,
    to: getLocalDate(nowMs, GERMAN_TIME_ZONE),
  });
  await saveSeriesUpdate(database, file, update);
  return `${stationLabel} (${file.product}): ${update.days.length} days since ${FIRST_WEATHER_DATE} stored, ${update.invalidDates.length} incomplete or implausible days skipped`;
};

/** Station lists take precedence, so the order of imports does not matter. */
const importGeography = async (
  database: Database,
  station: Station,
): Promise<string> => {
  if (!(await findStation(database, station.stationId))) {
    await saveStations(database, [station]);
  }
  return `position of station ${formatStationId(station.stationId)} read`;
};

const parseGridMonth = (fileName: string): IsoMonth => {
  const [, year, month] = MONTHLY_GRID_NAME_PATTERN.exec(fileName) ?? [];
  if (!year || !month) {
    throw new Error(
      'only monthly grids are imported, expected the name grids_germany_monthly_radiation_global_YYYYMM',
    );
  }
  return `${year}-${month}`;
};

const importGrid = async (
  database: Database,
  grid: RadiationGrid,
  month: IsoMonth,
): Promise<string> => {
  const isTooHigh = (kwhM2: number | null): boolean =>
    kwhM2 !== null && kwhM2 > MAX_MONTH_KWH_M2;
  if (grid.rows.some(row => row.some(isTooHigh))) {
    throw new Error(
      `the grid has cells above ${MAX_MONTH_KWH_M2} kWh/m², which is impossible for one month`,
    );
  }
  await saveGrid(database, month, grid);
  return `grid of ${month} stored`;
};

const importDocument = async (
  database: Database,
  document: DwdDocument,
  { fileName, nowMs }: DwdImport,
): Promise<string> => {
  switch (document.kind) {
    case 'stationList':
      await saveStations(database, document.stations);
      return `${document.stations.length} stations stored`;
    case 'geography':
      return importGeography(database, document.station);
    case 'product':
      return importProductFile(database, document.file, nowMs);
    case 'grid':
      return importGrid(database, document.grid, parseGridMonth(fileName));
  }
};

/** Stores one DWD file in one transaction and returns a summary. */
export const importDwdFile = async (
  database: Database,
  dwdImport: DwdImport,
): Promise<string> => {
  const documents = await readDwdFile(dwdImport.bytes);
  // Measurements need the station's position, which the same archive may hold.
  const orderedDocuments = [
    ...documents.filter(({ kind }) => kind !== 'product'),
    ...documents.filter(({ kind }) => kind === 'product'),
  ];
  return database.transaction().execute(async transaction => {
    // First, because its row lock also serializes concurrent imports.
    await incrementWeatherVersion(transaction);
    const summaries: string[] = [];
    for (const document of orderedDocuments) {
      summaries.push(await importDocument(transaction, document, dwdImport));
    }
    return summaries.join('; ');
  });
};
