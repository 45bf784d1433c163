import type { PoolClient } from 'pg';

import { sumBy } from '@sonnensoll/core/math';
import { encodeGeometry } from '@sonnensoll/core/roofs';

import { toCellId } from '../../geodata/cells';
import { importRecords } from '../../geodata/importRecords';
import { mergeAddresses, toAddressRow } from '../../places/mergeAddresses';
import type { Lod2Building } from '../../roofs/readLod2';
import { readLod2 } from '../../roofs/readLod2';
import type { Importer } from '../importer';

const RESIDENTIAL_PRIORITY = 1_000_000;

/** Outbuildings repeat the house's address, so the largest dwelling gets it. */
const computeAddressPriority = (building: Lod2Building): number =>
  (building.isResidential ? RESIDENTIAL_PRIORITY : 0) +
  Math.round(sumBy(building.roofPolygons, polygon => polygon.areaM2));

/** Replaces whole tiles, which removes demolished buildings. */
const mergeStaging = async (client: PoolClient): Promise<void> => {
  await client.query(`
    DELETE FROM buildings
    WHERE tile = ANY (ARRAY(SELECT DISTINCT tile FROM staging));

    INSERT INTO buildings
    SELECT DISTINCT ON (id) id, tile, cell_id, lat, lon, radius_m, geometry
    FROM staging
    ON CONFLICT (id) DO UPDATE
    SET (id, tile, cell_id, lat, lon, radius_m, geometry) = ROW(excluded.*);

    CREATE TEMPORARY TABLE staged_addresses ON COMMIT DROP AS
    SELECT DISTINCT ON (tile, town, postcode, street_key, house_number) address.*
    FROM staging, json_populate_recordset(NULL::addresses, address_rows) AS address
    ORDER BY tile, town, postcode, street_key, house_number, priority DESC;
  `);
  await mergeAddresses(client, 'staged_addresses');
};

const importer: Importer = {
  importFile: (path, context) =>
    importRecords(context, {
      kind: 'lod2',
      formatName: 'CityGML buildings with LoD2 roof surfaces',
      records: readLod2(path),
      allowsEmptyFile: true,
      stagingColumns: 'LIKE buildings, address_rows json',
      toStagingRow: building => [
        building.id,
        building.tile,
        toCellId(building),
        building.lat,
        building.lon,
        building.radiusM,
        encodeGeometry(
          building.roofPolygons.filter(polygon => polygon.areaM2 > 0),
        ),
        JSON.stringify(
          building.addresses.map(address =>
            toAddressRow(
              address,
              computeAddressPriority(building),
              building.tile,
            ),
          ),
        ),
      ],
      getCredit: building => building.credit,
      mergeStaging,
    }),
};

export default importer;
