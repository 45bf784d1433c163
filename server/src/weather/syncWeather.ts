import PQueue from 'p-queue';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import { getErrorMessage } from '../getErrorMessage';
import type { DwdClient } from './dwd/dwdClient';
import type { DwdFeed } from './dwd/feeds';
import { DWD_FEEDS } from './dwd/feeds';
import { importDwdFile } from './importDwdFile';

export interface SyncDependencies {
  database: Database;
  dwd: DwdClient;
  getNowMs: () => number;
  logger: Logger;
}

interface SyncOptions {
  feeds?: DwdFeed[];
  signal?: AbortSignal;
}

interface SyncResult {
  importedCount: number;
  failedCount: number;
}

interface RemoteFile {
  path: string;
  fingerprint?: string;
}

const DOWNLOAD_CONCURRENCY = 3;

/** Lists new and changed files by descending name, so the newest grid is first. */
const listChangedFiles = async (
  { database, dwd }: SyncDependencies,
  { directory, fileNamePattern }: DwdFeed,
  signal?: AbortSignal,
): Promise<RemoteFile[]> => {
  const listedFiles = await dwd.listFiles(directory, signal);
  const importedFiles = await database
    .selectFrom('weatherFiles')
    .selectAll()
    .where('path', '^@', directory)
    .execute();
  const fingerprintByPath = new Map(
    importedFiles.map(({ path, fingerprint }) => [path, fingerprint]),
  );
  return listedFiles
    .filter(({ name }) => fileNamePattern.test(name))
    .map(({ name, fingerprint }) => ({ path: directory + name, fingerprint }))
    .filter(
      ({ path, fingerprint }) => fingerprintByPath.get(path) !== fingerprint,
    )
    .sort((left, right) => right.path.localeCompare(left.path));
};

/** Records the fingerprint last, so that an interrupted import is repeated. */
const importRemoteFile = async (
  { database, dwd, getNowMs }: SyncDependencies,
  { path, fingerprint }: RemoteFile,
  signal?: AbortSignal,
): Promise<void> => {
  const bytes = await dwd.downloadFile(path, signal);
  await importDwdFile(database, { fileName: path, bytes, nowMs: getNowMs() });
  if (fingerprint) {
    await database
      .insertInto('weatherFiles')
      .values({ path, fingerprint })
      .onConflict(conflict =>
        conflict.column('path').doUpdateSet({ fingerprint }),
      )
      .execute();
  }
};

/**
 * Imports every new or changed DWD file until `signal` aborts. A failed file or
 * listing is logged, does not stop the others, and is retried by the next run.
 */
export const syncWeather = async (
  dependencies: SyncDependencies,
  { feeds = Object.values(DWD_FEEDS), signal }: SyncOptions = {},
): Promise<SyncResult> => {
  const { logger } = dependencies;
  const result: SyncResult = { importedCount: 0, failedCount: 0 };
  const queue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });

  const runStep = async (
    path: string,
    step: () => Promise<void>,
  ): Promise<void> => {
    try {
      signal?.throwIfAborted();
      await step();
    } catch (error) {
      if (!signal?.aborted) {
        result.failedCount += 1;
        logger.warn({ path }, `DWD import failed: ${getErrorMessage(error)}`);
      }
    }
  };
  const importFile = (file: RemoteFile): Promise<void> =>
    runStep(file.path, async () => {
      await importRemoteFile(dependencies, file, signal);
      result.importedCount += 1;
    });

  for (const feed of feeds) {
    await runStep(feed.directory, async () => {
      const files = await listChangedFiles(dependencies, feed, signal);
      if (files.length > 0 && feed.stationListPath) {
        await importFile({ path: feed.stationListPath });
      }
      await queue.addAll(files.map(file => () => importFile(file)));
    });
  }
  return result;
};
