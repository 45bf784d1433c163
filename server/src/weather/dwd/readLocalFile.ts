import { readFile, stat } from 'node:fs/promises';

import { assertFileSize } from './readDwdFile';

/** Reads a DWD file from disk, refusing an oversized one before loading it. */
export const readLocalFile = async (path: string): Promise<Buffer> => {
  const stats = await stat(path);
  if (stats.isDirectory()) {
    throw new Error('expected a file, found a directory: pass the files in it');
  }
  assertFileSize(stats.size);
  return readFile(path);
};
