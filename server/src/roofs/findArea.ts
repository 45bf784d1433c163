import { sql } from 'kysely';

import type { Coordinates } from '@sonnensoll/core/location';
import type { AreaResponse } from '@sonnensoll/core/roofs';
import { SITE_PLAN_RADIUS_M } from '@sonnensoll/core/roofs';

import type { Database } from '../database/database';
import { computeCellBounds, listCellIds, toCellId } from '../geodata/cells';

/** Buildings are selected by their centre, which may lie outside the plan. */
const LARGE_BUILDING_RADIUS_M = 30;

const findBuildings = (
  database: Database,
  cell: Coordinates,
): Promise<AreaResponse['buildings']> => {
  const bounds = computeCellBounds(
    cell,
    SITE_PLAN_RADIUS_M + LARGE_BUILDING_RADIUS_M,
  );
  return database
    .selectFrom('buildings')
    .select(['id', 'lat', 'lon', 'radiusM', 'geometry'])
    .where('cellId', 'in', listCellIds(bounds))
    .where('lat', '>=', bounds.southWest.lat)
    .where('lat', '<=', bounds.northEast.lat)
    .where('lon', '>=', bounds.southWest.lon)
    .where('lon', '<=', bounds.northEast.lon)
    .execute();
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
