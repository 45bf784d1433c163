import { basename } from 'node:path';

import type { Address } from '@sonnensoll/core/roofs';

import { cleanName } from '../geodata/fields';
import type { Credit } from '../geodata/importRecords';
import {
  listSourceFiles,
  readFirstChunk,
  readSourceFiles,
} from '../geodata/sourceFiles';
import type { State } from '../geodata/states';
import { readGeoJsonAddresses } from './readGeoJsonAddresses';
import { readHouseCoordinates } from './readHouseCoordinates';

/** Reads HK-DE or GeoJSON addresses. Yields `null` for each skipped record. */
export const readAddresses = (
  path: string,
): AsyncGenerator<(Address & { state?: State }) | null> =>
  readSourceFiles(path, /\.(txt|csv|(geo)?json)$/i, file =>
    /json$/i.test(file.name)
      ? readGeoJsonAddresses(file)
      : readHouseCoordinates(file),
  );

/**
 * Returns the credit for addresses that name no state: the lines "Quelle:" and
 * "Lizenz:" of a text file in the same archive, or else the file's name.
 */
export const readFileCredit = async (path: string): Promise<Credit> => {
  for await (const file of listSourceFiles(path, /\.txt$/i)) {
    const text = file.isArchiveMember ? await readFirstChunk(file) : '';
    const provider = /^Quelle:(.+)/m.exec(text)?.[1];
    const license = /^Lizenz:(.+)/m.exec(text)?.[1];
    if (provider) {
      return {
        provider: cleanName(provider),
        license: cleanName(license) || null,
      };
    }
  }
  return { provider: basename(path), license: null };
};
