import type { Migration } from 'kysely';
import { sql } from 'kysely';

// Keys use the "C" collation, which compares bytes and so speeds up imports.
const migration: Migration = {
  up: async database => {
    await sql`
      CREATE TABLE attributions (
        kind text NOT NULL,
        provider text NOT NULL,
        license text,
        imported_at timestamptz NOT NULL,
        PRIMARY KEY (kind, provider)
      );

      CREATE INDEX places_position ON places (lat, lon);

      CREATE TABLE addresses (
        cell_id integer NOT NULL,
        street_key text COLLATE "C" NOT NULL,
        house_number text COLLATE "C" NOT NULL,
        town text COLLATE "C" NOT NULL,
        street text NOT NULL,
        postcode text,
        lat float8 NOT NULL,
        lon float8 NOT NULL,
        priority integer NOT NULL,
        PRIMARY KEY (cell_id, street_key, house_number, town)
      );

      CREATE TABLE street_lists (
        cell_id integer NOT NULL,
        town text COLLATE "C" NOT NULL,
        streets text NOT NULL,
        PRIMARY KEY (cell_id, town)
      );
      CREATE INDEX street_lists_town ON street_lists (town, cell_id);

      CREATE TABLE buildings (
        id text COLLATE "C" PRIMARY KEY,
        tile text COLLATE "C",
        cell_id integer NOT NULL,
        lat float8 NOT NULL,
        lon float8 NOT NULL,
        radius_m integer NOT NULL,
        geometry text NOT NULL
      );
      CREATE INDEX buildings_position ON buildings (cell_id, lat, lon);
      CREATE INDEX buildings_tile ON buildings (tile);

      CREATE TABLE register_units (
        id text COLLATE "C" PRIMARY KEY,
        postcode text COLLATE "C" NOT NULL,
        kwp float8 NOT NULL,
        power_limit_kw float8,
        start_date date,
        module_count integer,
        orientation text,
        is_plug_in boolean NOT NULL,
        is_decommissioned boolean NOT NULL
      );
      CREATE INDEX register_units_postcode ON register_units (postcode);
    `.execute(database);
  },
};

export default migration;
