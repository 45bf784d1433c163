import { sql } from 'kysely';

import type { Coordinates } from '@sonnensoll/core/location';
import type { AreaResponse } from '@sonnensoll/core/roofs';
import { SITE_PLAN_RADIUS_M } from '@sonnensoll/core/roofs';

import type { Database } from '../database/database';
import { computeCellBounds, listCellIds, toCellId } from '../geodata/cells';

/** Buildings are selected by their centre, which may lie outside the plan. */
const LARGE_BUILDING_RADIUS_M = 30;

const findBuildings = async (
  database: Database,
  cell: Coordinates,
): Promise<AreaResponse['buildings']> => {
  const bounds = computeCellBounds(
    cell,
    SITE_PLAN_RADIUS_M + LARGE_BUILDING_RADIUS_M,
  );
  const { southWest, northEast } = bounds;
  // Without plugins, which would copy every row to rename its keys.
  const { rows } = await sql<AreaResponse['buildings'][number]>`
    SELECT id, lat, lon, radius_m AS "radiusM", geometry
    FROM buildings
    WHERE cell_id = ANY(${listCellIds(bounds)})
      AND lat BETWEEN ${southWest.lat} AND ${northEast.lat}
      AND lon BETWEEN ${southWest.lon} AND ${northEast.lon}
  `.execute(database.withoutPlugins());
  return rows;
};

/** Official positions come first, because the phone takes the first match. */
const findAddressTable = async (
  database: Database,
  cell: Coordinates,
): Promise<string> => {
  const { rows } = await sql<{ addresses: string | null }>`
    SELECT string_agg(
      concat_ws(E'\t', street, house_number, coalesce(postcode, ''), town, lat, lon),
      E'\n' ORDER BY priority DESC
    ) AS addresses
    FROM addresses
    WHERE cell_id = ${toCellId(cell)}
  `.execute(database);
  return rows[0]?.addresses ?? '';
};

/** Returns the addresses in `cell`, and the buildings around each of them. */
export const findArea = async (
  database: Database,
  cell: Coordinates,
): Promise<AreaResponse> => {
  const [addresses, buildings] = await Promise.all([
    findAddressTable(database, cell),
    findBuildings(database, cell),
  ]);
  return { addresses, buildings };
};
