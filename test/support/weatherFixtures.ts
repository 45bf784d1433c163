import { onTestFinished } from 'vitest';

import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE, listDates } from '@sonnensoll/core/calendar';
import { sumValues } from '@sonnensoll/core/math';
import { computeClearSkyHoursKwhM2 } from '@sonnensoll/core/solar';
import {
  createZip,
  formatDuettFile,
  formatStationList,
} from '@sonnensoll/dev/server/weather/dwdFormats';
import type { ServedFile } from '@sonnensoll/dev/server/weather/dwdStandIn';
import type { StandInHandler } from '@sonnensoll/dev/server/weather/loopbackServer';
import { SYNTHETIC_ELEVATION_M } from '@sonnensoll/dev/server/weather/pvgisReplies';
import type { ServerOptions } from '@sonnensoll/server/createServer';
import type { Database } from '@sonnensoll/server/database/database';
import { importDwdFile } from '@sonnensoll/server/weather/importDwdFile';
import type { Station } from '@sonnensoll/server/weather/tables';

import type { TestDatabase } from './testDatabase';
import type { TestServer } from './testServer';
import { createTestServer, DEFAULT_QUERY } from './testServer';

export const JUNE: DateRange = {
  from: DEFAULT_QUERY.from,
  to: DEFAULT_QUERY.to,
};

const KM_PER_DEGREE_LATITUDE = 111.195;

/** Ways in which the DWD or PVGIS can fail. */
export const UPSTREAM_FAULTS: [string, StandInHandler][] = [
  ['never answers', () => undefined],
  ['stalls in the body', (_, response) => response.write('{')],
  ['drops the connection', (_, response) => response.destroy()],
  ['is overloaded', (_, response) => response.writeHead(529).end()],
  ['sends an empty body', (_, response) => response.end()],
  [
    'sends a firewall page',
    (_, response) => response.end('<html>Request Rejected</html>'),
  ],
];

/** Returns a station `distanceKm` north of the default query's location. */
export const createStation = (
  stationId: number,
  distanceKm: number,
): Station => ({
  stationId,
  lat: DEFAULT_QUERY.lat + distanceKm / KM_PER_DEGREE_LATITUDE,
  lon: DEFAULT_QUERY.lon,
  elevationM: SYNTHETIC_ELEVATION_M,
});

/** Formats days with the clear sky's shape. A null total marks a missing day. */
export const createDuettText = (
  station: Station,
  getKwhM2: (date: IsoDate) => number | null,
  range = JUNE,
): string =>
  formatDuettFile(station.stationId, listDates(range), date => {
    const totalKwhM2 = getKwhM2(date);
    const hours = computeClearSkyHoursKwhM2(date, station, GERMAN_TIME_ZONE);
    return hours.map(kwhM2 =>
      totalKwhM2 === null ? null : (kwhM2 * totalKwhM2) / sumValues(hours),
    );
  });

/** Lists a DUETT station list and one June file per station, at the DWD's paths. */
export const createDuettFiles = (
  stations: Station[],
  kwhM2: number,
): ServedFile[] => [
  {
    path: 'help/fg_duett_Beschreibung_Stationen.txt',
    modified: 'constant',
    createContent: () => formatStationList(stations),
  },
  ...stations.map(station => ({
    path: `derived_germany/climate/hourly/duett/radiation_global/recent/stundenwerte_duett_FG_${station.stationId}_akt.zip`,
    modified: `version ${kwhM2}`,
    createContent: () =>
      createZip(
        'produkt.txt',
        createDuettText(station, () => kwhM2),
      ),
  })),
];

export const importText = (
  database: Database,
  text: string,
  fileName = 'file.txt',
): Promise<string> =>
  importDwdFile(database, {
    fileName,
    bytes: Buffer.from(text),
    nowMs: Date.now(),
  });

/** Lets the tests of one file share a database, which is slow to create. */
export const clearWeather = async ({ pool }: TestDatabase): Promise<void> => {
  const tables = [
    'weather_days',
    'weather_series',
    'weather_stations',
    'weather_grids',
    'weather_files',
    'pvgis_sites',
    'pvgis_faces',
  ];
  await pool.query(tables.map(table => `DELETE FROM ${table}`).join(';'));
};

/** Creates a server that closes when the current test ends. */
export const createScopedServer = async (
  { databaseUrl }: Pick<TestDatabase, 'databaseUrl'>,
  options?: Partial<ServerOptions>,
): Promise<TestServer> => {
  const server = await createTestServer(databaseUrl, options);
  onTestFinished(server.close);
  return server;
};
