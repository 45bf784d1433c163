import { importRecords } from '../../geodata/importRecords';
import { mergeAddresses, toAddressRow } from '../../places/mergeAddresses';
import { readAddresses, readFileCredit } from '../../places/readAddresses';
import type { Importer } from '../importer';

/** Above the priority of any address that a building model states. */
const OFFICIAL_PRIORITY = 1_000_000_000;

const importer: Importer = {
  importFile: async (path, context) => {
    const fileCredit = await readFileCredit(path);
    return importRecords(context, {
      kind: 'addresses',
      formatName:
        'HK-DE 5 rows, or GeoJSON points in longitude and latitude with a street and a house number',
      records: readAddresses(path),
      stagingColumns: 'LIKE addresses',
      toStagingRow: address =>
        Object.values(toAddressRow(address, OFFICIAL_PRIORITY)),
      getCredit: address => address.state ?? fileCredit,
      mergeStaging: client => mergeAddresses(client, 'staging'),
    });
  },
};

export default importer;
