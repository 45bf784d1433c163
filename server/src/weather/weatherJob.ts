import type PgBoss from 'pg-boss';

import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import type { SyncDependencies } from './syncWeather';
import { syncWeather } from './syncWeather';

const QUEUE_NAME = 'weather-sync';
const CRON = '*/20 * * * *';
/** A longer back-fill continues in the next run, after that run's new days. */
const TIMEOUT_MINUTES = 18;

/** Schedules the DWD sync, and queues a first run at once. */
export const registerWeatherJob = async (
  boss: PgBoss,
  dependencies: SyncDependencies & { shutdownSignal: AbortSignal },
): Promise<void> => {
  await boss.createQueue(QUEUE_NAME, {
    name: QUEUE_NAME,
    // At most one waiting and one running job, across all servers.
    policy: 'stately',
    retryLimit: 0,
    // Frees the queue after the server that ran the job was killed.
    expireInMinutes: TIMEOUT_MINUTES + 1,
  });
  await boss.schedule(QUEUE_NAME, CRON);
  await boss.send(QUEUE_NAME, {});
  await boss.work(QUEUE_NAME, async () => {
    const timeoutSignal = AbortSignal.timeout(TIMEOUT_MINUTES * MS_PER_MINUTE);
    const signal = AbortSignal.any([
      dependencies.shutdownSignal,
      timeoutSignal,
    ]);
    const result = await syncWeather(dependencies, { signal });
    dependencies.logger.info(
      { ...result, timedOut: timeoutSignal.aborted },
      'DWD sync ended',
    );
  });
};
