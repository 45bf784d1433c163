import type { Station } from '../tables';
import { parseDecimal, splitFields } from './textFields';

// ID, first date, last date, elevation, latitude, longitude, start of the name.
const STATION_LINE_PATTERN =
  /^\s*(\d{1,5})\s+\d{8}\s+\d{8}\s+(-?\d{1,4})\s+(\d\d\.\d+)\s+(\d\d?\.\d+)\s+\S/;
const HEADER_OR_BLANK_PATTERN = /^\s*Stations_id|^[-\s]*$/i;

/** Parses a `*_Beschreibung_Stationen.txt` file. */
export const parseStationList = (text: string): Station[] => {
  const stationsById = new Map<number, Station>();
  for (const [lineIndex, line] of text.split('\n').entries()) {
    if (HEADER_OR_BLANK_PATTERN.test(line)) {
      continue;
    }
    const match = STATION_LINE_PATTERN.exec(line);
    if (!match) {
      throw new Error(
        `line ${lineIndex + 1}: expected a station's ID, dates, elevation, latitude, longitude and name`,
      );
    }
    const [, stationId, elevationM, lat, lon] = match;
    stationsById.set(Number(stationId), {
      stationId: Number(stationId),
      elevationM: Number(elevationM),
      lat: Number(lat),
      lon: Number(lon),
    });
  }
  if (stationsById.size === 0) {
    throw new Error('the station list is empty');
  }
  return [...stationsById.values()];
};

/** Parses `Metadaten_Geographie_*.txt`, whose last row is the current site. */
export const parseStationGeography = (text: string): Station => {
  const lastLine = text.trim().split('\n').at(-1) ?? '';
  const [stationId, elevationM, lat, lon, firstDate] = splitFields(lastLine);
  if (firstDate === undefined) {
    throw new Error('the last row of the station geography is truncated');
  }
  return {
    stationId: parseDecimal(stationId, 'Stations_id'),
    elevationM: parseDecimal(elevationM, 'Stationshoehe'),
    lat: parseDecimal(lat, 'Geogr.Breite'),
    lon: parseDecimal(lon, 'Geogr.Laenge'),
  };
};
