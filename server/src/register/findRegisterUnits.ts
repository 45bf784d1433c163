import { sql } from 'kysely';

import type { Coordinates } from '@sonnensoll/core/location';
import { toRadians } from '@sonnensoll/core/location';
import type { RegisterResponse } from '@sonnensoll/core/register';

import type { Database } from '../database/database';
import { computeCellBounds } from '../geodata/cells';

const SEARCH_MARGIN_M = 15_000;
const POSTCODE_COUNT = 8;

/** In degrees of latitude. Every postcode inside the cell ties at this value. */
const CELL_RADIUS_DEG = 0.007;

/**
 * Returns the units of the postcodes nearest to `cell`, because the register
 * has no coordinates for home systems. Postcodes at one distance all count.
 */
export const findRegisterUnits = async (
  database: Database,
  cell: Coordinates,
): Promise<RegisterResponse> => {
  const { southWest, northEast } = computeCellBounds(cell, SEARCH_MARGIN_M);
  const lonScale = Math.cos(toRadians(cell.lat));
  const { rows } = await sql<RegisterResponse['postcodes'][number]>`
    WITH distances AS (
      SELECT postcode, min(
        sqrt((lat - ${cell.lat}) ^ 2 + ((lon - ${cell.lon}) * ${lonScale}) ^ 2)
      ) AS distance_deg
      FROM places
      WHERE lat BETWEEN ${southWest.lat} AND ${northEast.lat}
        AND lon BETWEEN ${southWest.lon} AND ${northEast.lon}
      GROUP BY postcode
    ), nearest AS (
      SELECT * FROM distances
      ORDER BY greatest(distance_deg, ${CELL_RADIUS_DEG})
      FETCH FIRST ${sql.lit(POSTCODE_COUNT)} ROWS WITH TIES
    )
    SELECT postcode, (
      SELECT coalesce(string_agg(concat(
        id, E'\t', kwp, E'\t', power_limit_kw, E'\t', start_date, E'\t',
        module_count, E'\t', orientation, E'\t', is_plug_in::integer
      ), E'\n'), '')
      FROM register_units
      WHERE postcode = nearest.postcode COLLATE "C" AND NOT is_decommissioned
    ) AS units
    FROM nearest
    ORDER BY distance_deg, postcode
  `.execute(database);
  return { postcodes: rows };
};
