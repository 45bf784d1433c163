import { closeSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';

import { readLocalFile } from '../../weather/dwd/readLocalFile';
import { importDwdFile } from '../../weather/importDwdFile';
import type { Importer } from '../importer';

/** A station list's header, a geography header, or an archive's first member. */
const POSITIONS_PATTERN = /geoBreite|Geogr\.Breite|Metadaten_/i;
const HEADER_BYTE_COUNT = 256;

const hasStationPositions = (path: string): boolean => {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  try {
    const descriptor = openSync(path, 'r');
    readSync(descriptor, header);
    closeSync(descriptor);
  } catch {
    // `importFile` reports the unreadable path.
    return false;
  }
  return POSITIONS_PATTERN.test(header.toString());
};

const importer: Importer = {
  sortPaths: paths => [
    ...paths.filter(hasStationPositions),
    ...paths.filter(path => !hasStationPositions(path)),
  ],
  importFile: async (path, { database }) =>
    importDwdFile(database, {
      fileName: basename(path),
      bytes: await readLocalFile(path),
      nowMs: Date.now(),
    }),
};

export default importer;
