import type PgBoss from 'pg-boss';

import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';

import { runReceiptJob } from './receiptJob';
import type { WakeUpJobOptions } from './wakeUpJob';
import { runWakeUpJob } from './wakeUpJob';

export const WAKE_UP_QUEUE = 'push-wake-up';

const PUSH_JOBS = [
  // The 12:00 run wakes every phone. Later runs resume after a crash or outage.
  { name: WAKE_UP_QUEUE, cron: '*/20 12-14 * * *', runJob: runWakeUpJob },
  { name: 'push-receipts', cron: '50 * * * *', runJob: runReceiptJob },
];

/** Above the 30 minutes that the paced wake-up of a million phones takes. */
const JOB_TIMEOUT_SECONDS = 2 * 60 * 60;

export const registerPushJobs = async (
  boss: PgBoss,
  options: WakeUpJobOptions,
): Promise<void> => {
  for (const { name, cron, runJob } of PUSH_JOBS) {
    // The schedule is the retry: pg-boss's own could wake the phones at night.
    await boss.createQueue(name, {
      name,
      retryLimit: 0,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
    });
    await boss.schedule(name, cron, {}, { tz: GERMAN_TIME_ZONE });
    await boss.work(name, () => runJob(options));
  }
};
