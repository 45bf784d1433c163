import { strToU8, zipSync } from 'fflate';

import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  countHoursInDay,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  MS_PER_HOUR,
} from '@sonnensoll/core/calendar';
import type { RadiationGrid } from '@sonnensoll/server/weather/dwd/parseGrid';
import type { Station } from '@sonnensoll/server/weather/tables';

const J_CM2_PER_KWH_M2 = 360;
const MISSING_VALUE = '-999';

const joinLines = (lines: string[]): string => `${lines.join('\r\n')}\r\n`;

const formatRadiation = (kwhM2: number | null): string =>
  kwhM2 === null ? MISSING_VALUE : (kwhM2 * J_CM2_PER_KWH_M2).toFixed(1);

// Memoized, because every station's file repeats the same timestamps.
const hourEndsByDate = new Map<IsoDate, string[]>();

/** Lists the end of each hour of a local day as YYYYMMDDHH in UTC. */
const listHourEnds = (date: IsoDate): string[] => {
  let hourEnds = hourEndsByDate.get(date);
  if (!hourEnds) {
    const dayStartMs = getDayStartMs(date, GERMAN_TIME_ZONE);
    hourEnds = Array.from(
      { length: countHoursInDay(date, GERMAN_TIME_ZONE) },
      (_, hourIndex) =>
        new Date(dayStartMs + (hourIndex + 1) * MS_PER_HOUR)
          .toISOString()
          .slice(0, 13)
          .replace(/\D/g, ''),
    );
    hourEndsByDate.set(date, hourEnds);
  }
  return hourEnds;
};

export const formatStationList = (stations: Station[]): string =>
  joinLines([
    'Stations_id von_datum bis_datum Stationshoehe geoBreite geoLaenge Stationsname Bundesland',
    '----------- --------- --------- ------------- --------- --------- ------------ ----------',
    ...stations.map(
      ({ stationId, elevationM, lat, lon }) =>
        `${stationId} 20050101 20991231 ${elevationM} ${lat.toFixed(4)} ${lon.toFixed(4)} Simulation Deutschland`,
    ),
  ]);

/** `getHoursKwhM2` returns one value per hour from midnight in Europe/Berlin. */
export const formatDuettFile = (
  stationId: number,
  dates: IsoDate[],
  getHoursKwhM2: (date: IsoDate) => (number | null)[],
): string =>
  joinLines([
    'STATIONS_ID;MESS_DATUM;QN_952;FG_DUETT;FG_UN_DUETT;eor',
    ...dates.flatMap(date => {
      const hoursKwhM2 = getHoursKwhM2(date);
      return listHourEnds(date).map(
        (timestamp, hourIndex) =>
          `      ${stationId};${timestamp};  503;${formatRadiation(hoursKwhM2[hourIndex] ?? null)};    5;eor`,
      );
    }),
  ]);

export const formatDailyFile = (
  stationId: number,
  dates: IsoDate[],
  getKwhM2: (date: IsoDate) => number | null,
): string =>
  joinLines([
    'STATIONS_ID;MESS_DATUM;QN_592;ATMO_STRAHL;FD_STRAHL;FG_STRAHL;SD_STRAHL;eor',
    ...dates.map(
      date =>
        `      ${stationId};${date.replaceAll('-', '')};    1;-999;-999;${formatRadiation(getKwhM2(date))};-999;eor`,
    ),
  ]);

export const formatGrid = ({
  westM,
  northM,
  cellSizeM,
  rows,
}: RadiationGrid): string =>
  joinLines([
    '[header]',
    'Titel_2=Monatssumme',
    '[ASCII-Raster-Format]',
    `NCOLS ${rows[0]?.length ?? 0}`,
    `NROWS ${rows.length}`,
    `XLLCORNER ${westM}`,
    `YLLCORNER ${northM - rows.length * cellSizeM}`,
    `CELLSIZE ${cellSizeM}`,
    `NODATA_VALUE ${MISSING_VALUE}`,
    ...rows.map(row =>
      row.map(kwhM2 => kwhM2?.toFixed(1) ?? MISSING_VALUE).join(' '),
    ),
  ]);

export const createZip = (memberName: string, text: string): Buffer =>
  Buffer.from(zipSync({ [memberName]: strToU8(text) }, { level: 0 }));
