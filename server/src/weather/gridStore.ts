import { sql } from 'kysely';
import proj4 from 'proj4';

import type { IsoMonth } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';

import type { Database } from '../database/database';
import type { RadiationGrid } from './dwd/parseGrid';

/** WGS 84 to EPSG:31467: Gauss-Krüger zone 3 on the Potsdam datum. */
export const gridProjection = proj4(
  '+proj=tmerc +lon_0=9 +k=1 +x_0=3500000 +ellps=bessel +towgs84=598.1,73.7,418.2,0.202,0.045,-2.455,6.7 +units=m',
);

/** A rounded location on a coast or border can fall in a cell without data. */
const SEARCH_RADIUS_CELLS = 2;

export const saveGrid = async (
  database: Database,
  month: IsoMonth,
  { rows, ...georeference }: RadiationGrid,
): Promise<void> => {
  await database
    .insertInto('weatherGrids')
    .values({ month, ...georeference })
    .onConflict(conflict => conflict.column('month').doUpdateSet(georeference))
    .execute();
  await database
    .deleteFrom('weatherGridRows')
    .where('month', '=', month)
    .execute();
  await database
    .insertInto('weatherGridRows')
    .values(
      rows.map((cellsKwhM2, rowIndex) => ({ month, rowIndex, cellsKwhM2 })),
    )
    .execute();
};

/** Returns kWh/m² by month, from the nearest cell that has a value. */
export const loadGridTotals = async (
  database: Database,
  { lat, lon }: Coordinates,
  months: IsoMonth[],
): Promise<Map<IsoMonth, number>> => {
  const { x, y } = gridProjection.forward({ x: lon, y: lat });
  const radius = sql.lit(SEARCH_RADIUS_CELLS);
  const { rows } = await sql<{ month: IsoMonth; total: number }>`
    SELECT grid.month, nearest.total
    FROM weather_grids AS grid,
      LATERAL (
        SELECT
          floor((north_m - ${y}) / cell_size_m)::int AS row_index,
          floor((${x} - west_m) / cell_size_m)::int + 1 AS subscript
      ) AS center,
      LATERAL (
        SELECT cells_kwh_m2[center.subscript + column_offset] AS total
        FROM weather_grid_rows AS grid_row,
          generate_series(-${radius}, ${radius}) AS column_offset
        WHERE grid_row.month = grid.month
          AND grid_row.row_index
            BETWEEN center.row_index - ${radius} AND center.row_index + ${radius}
          AND cells_kwh_m2[center.subscript + column_offset] IS NOT NULL
        ORDER BY
          (grid_row.row_index - center.row_index) ^ 2 + column_offset ^ 2,
          grid_row.row_index,
          column_offset
        LIMIT 1
      ) AS nearest
    WHERE grid.month = ANY(${months})
  `.execute(database);
  return new Map(rows.map(({ month, total }) => [month, total]));
};
