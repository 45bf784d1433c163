import { sql } from 'kysely';

import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { toRadians } from '@sonnensoll/core/location';

import type { Database } from '../database/database';
import type { SeriesUpdate } from './buildStationDays';
import type { SeriesKey, Station, StationDay } from './tables';

/** A station's product, with the first and last date that it has data for. */
export type Series = SeriesKey & Station & DateRange;

const KM_PER_DEGREE_LATITUDE = 111;

export const saveStations = async (
  database: Database,
  stations: Station[],
): Promise<void> => {
  await database
    .insertInto('weatherStations')
    .values(stations)
    .onConflict(conflict =>
      conflict.column('stationId').doUpdateSet(builder => ({
        lat: builder.ref('excluded.lat'),
        lon: builder.ref('excluded.lon'),
        elevationM: builder.ref('excluded.elevationM'),
      })),
    )
    .execute();
};

export const findStation = (
  database: Database,
  stationId: number,
): Promise<Station | undefined> =>
  database
    .selectFrom('weatherStations')
    .selectAll()
    .where('stationId', '=', stationId)
    .executeTakeFirst();

/** Replaces stored days by `days` and deletes those on `invalidDates`. */
export const saveSeriesUpdate = async (
  database: Database,
  { stationId, product }: SeriesKey,
  { days, invalidDates }: SeriesUpdate,
): Promise<void> => {
  const firstDate = days[0]?.date;
  const lastDate = days.at(-1)?.date;
  if (firstDate && lastDate) {
    await database
      .insertInto('weatherSeries')
      .values({ stationId, product, firstDate, lastDate })
      .onConflict(conflict =>
        conflict.columns(['stationId', 'product']).doUpdateSet({
          firstDate: sql`least(weather_series.first_date, excluded.first_date)`,
          lastDate: sql`greatest(weather_series.last_date, excluded.last_date)`,
        }),
      )
      .execute();
  }
  await sql`
    DELETE FROM weather_days
    WHERE station_id = ${stationId} AND product = ${product}
      AND date = ANY(${invalidDates})
  `.execute(database);
  // The DWD republishes 550 days daily; the WHERE clause skips unchanged ones.
  await sql`
    INSERT INTO weather_days AS stored
      (station_id, product, date, total_wh_m2, hourly_wh_m2)
    SELECT ${stationId}, ${product}, day.*
    FROM jsonb_to_recordset(${JSON.stringify(days)})
      AS day (date date, "totalWhM2" smallint, "hourlyWhM2" smallint[])
    ON CONFLICT (station_id, product, date) DO UPDATE
    SET total_wh_m2 = excluded.total_wh_m2, hourly_wh_m2 = excluded.hourly_wh_m2
    WHERE (stored.total_wh_m2, stored.hourly_wh_m2)
      IS DISTINCT FROM (excluded.total_wh_m2, excluded.hourly_wh_m2)
  `.execute(database);
};

/** Lists the series that overlap `range`, in a box of ±`radiusKm`. */
export const listSeriesAround = (
  database: Database,
  { lat, lon }: Coordinates,
  radiusKm: number,
  range: DateRange,
): Promise<Series[]> => {
  const latRadius = radiusKm / KM_PER_DEGREE_LATITUDE;
  const lonRadius = latRadius / Math.cos(toRadians(lat));
  return database
    .selectFrom('weatherSeries as series')
    .innerJoin(
      'weatherStations as station',
      'station.stationId',
      'series.stationId',
    )
    .selectAll('station')
    .select(['product', 'firstDate as from', 'lastDate as to'])
    .where(builder => builder.between('lat', lat - latRadius, lat + latRadius))
    .where(builder => builder.between('lon', lon - lonRadius, lon + lonRadius))
    .where('firstDate', '<=', range.to)
    .where('lastDate', '>=', range.from)
    .execute();
};

export const loadStationDays = async (
  database: Database,
  { stationId, product }: SeriesKey,
  { from, to }: DateRange,
): Promise<StationDay[]> => {
  // One JSON value decodes faster than rows with array columns.
  const { rows } = await sql<{ days: StationDay[] | null }>`
    SELECT json_agg(day) AS days
    FROM (
      SELECT date, total_wh_m2 AS "totalWhM2", hourly_wh_m2 AS "hourlyWhM2"
      FROM weather_days
      WHERE station_id = ${stationId} AND product = ${product}
        AND date BETWEEN ${from} AND ${to}
    ) AS day
  `.execute(database);
  return rows[0]?.days ?? [];
};

export const findLatestWeatherDate = async (
  database: Database,
): Promise<IsoDate | null> => {
  const { latestDate } = await database
    .selectFrom('weatherSeries')
    .select(builder =>
      builder.fn.max<IsoDate | null>('lastDate').as('latestDate'),
    )
    .executeTakeFirstOrThrow();
  return latestDate;
};
