import type { Migration } from 'kysely';
import { sql } from 'kysely';

const migration: Migration = {
  up: async database => {
    await sql`
      CREATE TABLE weather_stations (
        station_id integer PRIMARY KEY,
        lat float8 NOT NULL,
        lon float8 NOT NULL,
        elevation_m float8 NOT NULL
      );

      CREATE TABLE weather_series (
        station_id integer NOT NULL REFERENCES weather_stations,
        product text NOT NULL,
        first_date date NOT NULL,
        last_date date NOT NULL,
        PRIMARY KEY (station_id, product)
      );

      CREATE TABLE weather_days (
        station_id integer NOT NULL,
        product text NOT NULL,
        date date NOT NULL,
        total_wh_m2 smallint NOT NULL,
        hourly_wh_m2 smallint[],
        PRIMARY KEY (station_id, product, date)
      );

      CREATE TABLE weather_grids (
        month text PRIMARY KEY,
        west_m float8 NOT NULL,
        north_m float8 NOT NULL,
        cell_size_m float8 NOT NULL
      );

      CREATE TABLE weather_grid_rows (
        month text NOT NULL REFERENCES weather_grids ON DELETE CASCADE,
        row_index integer NOT NULL,
        cells_kwh_m2 real[] NOT NULL,
        PRIMARY KEY (month, row_index)
      );

      CREATE TABLE weather_files (
        path text PRIMARY KEY,
        fingerprint text NOT NULL
      );

      CREATE TABLE weather_version (version integer NOT NULL);
      INSERT INTO weather_version VALUES (0);

      CREATE TABLE pvgis_sites (
        lat float8 NOT NULL,
        lon float8 NOT NULL,
        site jsonb NOT NULL,
        PRIMARY KEY (lat, lon)
      );

      CREATE TABLE pvgis_faces (
        lat float8 NOT NULL,
        lon float8 NOT NULL,
        tilt_deg smallint NOT NULL,
        azimuth_deg smallint NOT NULL,
        face jsonb NOT NULL,
        PRIMARY KEY (lat, lon, tilt_deg, azimuth_deg)
      );
    `.execute(database);
  },
};

export default migration;
