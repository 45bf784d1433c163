import type { Database } from '../database/database';

/** Call in every transaction that changes weather data: it invalidates caches. */
export const incrementWeatherVersion = async (
  database: Database,
): Promise<void> => {
  await database
    .updateTable('weatherVersion')
    .set(builder => ({ version: builder('version', '+', 1) }))
    .execute();
};

/**
 * Returns a function that reads the current version. At most one query runs at
 * a time. Callers that arrive during it share the next one, so no caller gets
 * a version that was read before its call.
 */
export const createWeatherVersionReader = (
  database: Database,
): (() => Promise<number>) => {
  const query = database.selectFrom('weatherVersion').select('version');
  let runningRead: Promise<unknown> = Promise.resolve();
  let nextRead: Promise<number> | undefined;

  const startNextRead = async (): Promise<number> => {
    nextRead = undefined;
    const read = query.executeTakeFirstOrThrow();
    runningRead = read;
    return (await read).version;
  };

  return () => (nextRead ??= runningRead.then(startNextRead, startNextRead));
};
