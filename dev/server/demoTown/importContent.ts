import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Importer } from '@sonnensoll/server/cli/importer';
import type { DatabaseConnection } from '@sonnensoll/server/database/database';

type FileContent = Parameters<typeof writeFile>[1];

/** Writes `content` to a file that exists until `readFile` has settled. */
export const withTemporaryFile = async <Result>(
  fileName: string,
  content: FileContent,
  readFile: (path: string) => Promise<Result>,
): Promise<Result> => {
  const directory = await mkdtemp(join(tmpdir(), 'sonnensoll-'));
  try {
    const path = join(directory, fileName);
    await writeFile(path, content);
    return await readFile(path);
  } finally {
    await rm(directory, { recursive: true });
  }
};

/** Runs `importer` on a temporary file and returns its summary. */
export const importContent = (
  { database, pool }: DatabaseConnection,
  importer: Importer,
  fileName: string,
  content: FileContent,
): Promise<string> =>
  withTemporaryFile(fileName, content, path =>
    importer.importFile(path, {
      database,
      pool,
      reportProgress: () => undefined,
    }),
  );
