import { sql } from 'kysely';

import type { Coordinates } from '@sonnensoll/core/location';
import type { StreetsResponse } from '@sonnensoll/core/places';

import type { Database } from '../database/database';
import {
  CELL_ROW_STRIDE,
  computeCellBounds,
  listCellIds,
  toCellCenter,
  toCellId,
} from '../geodata/cells';

/** A postcode's position may lie this far from its town's nearest address. */
const TOWN_SEARCH_MARGIN_M = 3000;

/** Covers Berlin from its centre, and excludes distant towns of one name. */
const TOWN_EXTENT_MARGIN_M = 30_000;

/** Returns all streets of the towns that have an address or postcode near `cell`. */
export const findStreets = async (
  database: Database,
  cell: Coordinates,
): Promise<StreetsResponse> => {
  const nearby = computeCellBounds(cell, TOWN_SEARCH_MARGIN_M);
  const extent = computeCellBounds(cell, TOWN_EXTENT_MARGIN_M);
  const firstId = toCellId(extent.southWest);
  const lastId = toCellId(extent.northEast);
  const { rows } = await sql<{
    cellId: number;
    town: string | null;
    streets: string;
  }>`
    SELECT cell_id, nullif(town, '') AS town, streets
    FROM street_lists
    WHERE town = ANY (ARRAY(
        SELECT town FROM street_lists WHERE cell_id = ANY (${listCellIds(nearby)})
        UNION
        SELECT town FROM places
        WHERE lat BETWEEN ${nearby.southWest.lat} AND ${nearby.northEast.lat}
          AND lon BETWEEN ${nearby.southWest.lon} AND ${nearby.northEast.lon}
      ))
      AND cell_id BETWEEN ${firstId} AND ${lastId}
      AND cell_id % ${CELL_ROW_STRIDE}
        BETWEEN ${firstId % CELL_ROW_STRIDE} AND ${lastId % CELL_ROW_STRIDE}
    ORDER BY cell_id, town
  `.execute(database);
  return {
    cells: rows.map(({ cellId, town, streets }) => {
      // A spread of the centre would take a fifth of a city's response time.
      const { lat, lon } = toCellCenter(cellId);
      return { lat, lon, town, streets };
    }),
  };
};
