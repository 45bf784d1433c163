import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';

/** PVGIS's long-term means start in the same year. */
export const FIRST_WEATHER_DATE = '2005-01-01';

/** In order of preference where one station has several. */
export const PRODUCTS = ['duett', '10min', 'hourly', 'daily'] as const;

export type Product = (typeof PRODUCTS)[number];

export interface Station extends Coordinates {
  stationId: number;
  elevationM: number;
}

/** Identifies the measurements of one product at one station. */
export interface SeriesKey {
  stationId: number;
  product: Product;
}

/** Global radiation of one day in Europe/Berlin. */
export interface StationDay {
  date: IsoDate;
  totalWhM2: number;
  /** One value per hour from local midnight; null for the daily product. */
  hourlyWhM2: number[] | null;
}

declare module '../database/database' {
  interface Tables {
    weatherStations: Station;
    weatherSeries: SeriesKey & { firstDate: IsoDate; lastDate: IsoDate };
    weatherDays: SeriesKey & StationDay;
    weatherGrids: {
      month: IsoMonth;
      westM: number;
      northM: number;
      cellSizeM: number;
    };
    weatherGridRows: {
      month: IsoMonth;
      rowIndex: number;
      cellsKwhM2: (number | null)[];
    };
    weatherFiles: { path: string; fingerprint: string };
    weatherVersion: { version: number };
  }
}
