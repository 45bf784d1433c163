import { basename } from 'node:path';

import { importRecords } from '../../geodata/importRecords';
import { mergeAddresses, toAddressRow } from '../../places/mergeAddresses';
import { readAddresses, readFileCredit } from '../../places/readAddresses';
import type { Importer } from '../importer';

/** Above the priority of any address that a building model states. */
const OFFICIAL_PRIORITY = 1_000_000_000;

/** As in "hauskoordinaten_2022-10-05.zip". */
const EDITION_DATE_PATTERN = /20\d\d-?[01]\d(-?[0-3]\d)?/;

const importer: Importer = {
  importFile: async (path, context) => {
    const fileCredit = await readFileCredit(path);
    const source = basename(path).replace(EDITION_DATE_PATTERN, '');
    return importRecords(context, {
      kind: 'addresses',
      formatName:
        'HK-DE 5 rows, or GeoJSON points in longitude and latitude with a street and a house number',
      records: readAddresses(path),
      stagingColumns: 'LIKE addresses',
      toStagingRow: address =>
        Object.values(toAddressRow(address, OFFICIAL_PRIORITY, source)),
      getCredit: address => address.state ?? fileCredit,
      mergeStaging: client => mergeAddresses(client, 'staging'),
    });
  },
};

export default importer;
