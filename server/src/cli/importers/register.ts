import { importRecords } from '../../geodata/importRecords';
import { readRegister } from '../../register/readRegister';
import type { Importer } from '../importer';

const CREDIT = {
  provider: 'Bundesnetzagentur, Marktstammdatenregister',
  license: 'dl-de/by-2-0',
};

const importer: Importer = {
  importFile: (path, context) =>
    importRecords(context, {
      kind: 'register',
      formatName:
        'solar units with an id, a five-digit postcode and a gross power',
      records: readRegister(path),
      stagingColumns: 'LIKE register_units',
      toStagingRow: unit => [
        unit.id,
        unit.postcode,
        unit.kwp,
        unit.powerLimitKw,
        unit.startDate,
        unit.moduleCount,
        unit.orientation,
        unit.isPlugIn,
        unit.isDecommissioned,
      ],
      getCredit: () => CREDIT,
      // Inserting in postcode order keeps the rows of a lookup on few pages.
      mergeStaging: client =>
        client.query(`
          INSERT INTO register_units
          SELECT * FROM (SELECT DISTINCT ON (id) * FROM staging) AS units
          ORDER BY postcode
          ON CONFLICT (id) DO UPDATE
          SET (id, postcode, kwp, power_limit_kw, start_date, module_count,
               orientation, is_plug_in, is_decommissioned) = ROW(excluded.*)
          WHERE register_units IS DISTINCT FROM excluded
        `),
    }),
};

export default importer;
