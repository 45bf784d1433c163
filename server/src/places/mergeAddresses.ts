import type { PoolClient } from 'pg';

import { toStreetKey } from '@sonnensoll/core/places';
import type { Address } from '@sonnensoll/core/roofs';

import { toCellId } from '../geodata/cells';

/**
 * Returns a row of the table "addresses", with its keys in column order. Of two
 * rows for one address, the one with the higher `priority` is kept. `source`
 * identifies the file across its editions.
 */
export const toAddressRow = (
  address: Address,
  priority: number,
  source: string | null,
): Record<string, string | number | null> => ({
  cell_id: toCellId(address),
  street_key: toStreetKey(address.street),
  house_number: address.houseNumber,
  town: address.town ?? '',
  street: address.street,
  postcode: address.postcode,
  lat: address.lat,
  lon: address.lon,
  priority,
  source,
});

/**
 * Upserts the rows of `stagingTable` into "addresses", and rebuilds the street
 * lists of their cells in the format of `streetsResponseSchema`. Addresses that
 * their source no longer lists are deleted, but only in the staged cells and
 * towns, because files of different towns may share a name.
 */
export const mergeAddresses = async (
  client: PoolClient,
  stagingTable: 'staging' | 'staged_addresses',
): Promise<void> => {
  await client.query(String.raw`
    DELETE FROM addresses
    WHERE cell_id = ANY (ARRAY(SELECT DISTINCT cell_id FROM ${stagingTable}))
      AND (cell_id, town, source) IN (SELECT cell_id, town, source FROM ${stagingTable})
      AND NOT EXISTS (
        SELECT FROM ${stagingTable} AS staged
        WHERE (staged.cell_id, staged.street_key, staged.house_number, staged.town)
          = (addresses.cell_id, addresses.street_key, addresses.house_number, addresses.town)
      );

    INSERT INTO addresses
    SELECT DISTINCT ON (cell_id, street_key, house_number, town) *
    FROM ${stagingTable}
    ORDER BY cell_id, street_key, house_number, town, priority DESC
    ON CONFLICT (cell_id, street_key, house_number, town) DO UPDATE
    SET street = excluded.street,
        postcode = coalesce(excluded.postcode, addresses.postcode),
        lat = excluded.lat,
        lon = excluded.lon,
        priority = excluded.priority,
        source = excluded.source
    WHERE excluded.priority >= addresses.priority
      OR excluded.source = addresses.source;

    WITH street_rows AS (
      SELECT cell_id, town, street_key, format(
        E'%s\t%s\t%s\t%s\t%s\t%s',
        min(street),
        CASE WHEN min(postcode) = max(postcode) THEN min(postcode) END,
        min(number) FILTER (WHERE number % 2 = 0),
        max(number) FILTER (WHERE number % 2 = 0),
        min(number) FILTER (WHERE number % 2 = 1),
        max(number) FILTER (WHERE number % 2 = 1)
      ) AS line
      FROM addresses, CAST(substring(house_number FROM '^\d+') AS integer) AS number
      WHERE cell_id = ANY (ARRAY(SELECT DISTINCT cell_id FROM ${stagingTable}))
      GROUP BY cell_id, town, street_key
    )
    INSERT INTO street_lists
    SELECT cell_id, town, string_agg(line, E'\n' ORDER BY street_key)
    FROM street_rows
    GROUP BY cell_id, town
    ON CONFLICT (cell_id, town) DO UPDATE SET streets = excluded.streets;
  `);
};
