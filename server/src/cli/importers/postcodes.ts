import { importRecords } from '../../geodata/importRecords';
import { readGeoNames } from '../../places/readGeoNames';
import type { Importer } from '../importer';

const importer: Importer = {
  importFile: (path, context) =>
    importRecords(context, {
      kind: 'postcodes',
      formatName: 'the 12 columns of a GeoNames table for Germany',
      records: readGeoNames(path),
      stagingColumns: 'LIKE places',
      toStagingRow: place => [
        place.postcode,
        place.town,
        place.state,
        place.lat,
        place.lon,
      ],
      getCredit: () => ({
        provider: 'GeoNames (geonames.org)',
        license: 'CC BY 4.0',
      }),
      mergeStaging: client =>
        client.query(`
          DELETE FROM places WHERE postcode IN (SELECT postcode FROM staging);
          INSERT INTO places SELECT DISTINCT ON (postcode, town) * FROM staging;
        `),
    }),
};

export default importer;
