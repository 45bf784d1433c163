import {
  countDaysBetween,
  getYear,
  MS_PER_MINUTE,
} from '@sonnensoll/core/calendar';

import { getLogDate } from '@/api/inverters/history';
import { getDescriptor, isInverterMake } from '@/api/inverters/registry';
import type { InverterSystem } from '@/selectors/inverterState';
import {
  isInverterSystem,
  selectInverterState,
} from '@/selectors/inverterState';
import { selectSystem } from '@/selectors/state';
import { inverterStateChanged } from '@/slices/inverters';
import type { Task } from '@/store';
import { syncExpectations } from '@/tasks/syncExpectations';
import type { LogJob } from '@/types/inverterState';
import type { AppServices } from '@/types/services';
import { getOrCreate } from '@/utils/getOrCreate';
import { logger } from '@/utils/logger';

import { getInverterConnection, isStillConfigured } from './access';
import { removeBatteryInputs } from './removeBatteryInputs';
import { storeLogPage } from './storeLogPage';

const LOG_REFRESH_INTERVAL_MS = 30 * MS_PER_MINUTE;
/** Older days are read as daily totals, which is faster. */
const MAX_DETAIL_AGE_DAYS = 366;

/** Puts the days since the last plan at the front of the queue. */
const planLogJobs =
  (systemId: string): Task<LogJob[]> =>
  (dispatch, getState, { services }) => {
    const nowMs = services.clock.now();
    const { logPlannedAtMs, logJobs } = selectInverterState(
      getState(),
      systemId,
    );
    if (Math.abs(nowMs - (logPlannedAtMs ?? 0)) < LOG_REFRESH_INTERVAL_MS) {
      return logJobs;
    }
    const cursor = { date: getLogDate(nowMs), emptyDayCount: 0 };
    const oldestDate =
      logPlannedAtMs === null ? undefined : getLogDate(logPlannedAtMs);
    const [firstJob, ...olderJobs] = logJobs;
    // Extending an adjoining job keeps the queue short while the log fails.
    const plannedJobs =
      firstJob && firstJob.cursor.date === oldestDate
        ? [{ ...firstJob, cursor }, ...olderJobs]
        : [{ cursor, oldestDate }, ...logJobs];
    dispatch(
      inverterStateChanged({
        systemId,
        logPlannedAtMs: nowMs,
        logJobs: plannedJobs,
      }),
    );
    return plannedJobs;
  };

/** Reads one page of `job`, which must be the first in the queue. */
const readLogPage =
  (system: InverterSystem, job: LogJob): Task =>
  async (dispatch, getState, { services, flushState }) => {
    const today = getLogDate(services.clock.now());
    const ageDays = countDaysBetween(job.cursor.date, today);
    const connection = await dispatch(getInverterConnection(system));
    const page = await connection.readHistoryPage({
      ...job,
      resolution: ageDays < MAX_DETAIL_AGE_DAYS ? 'interval' : 'day',
    });

    const { logJobs } = selectInverterState(getState(), system.id);
    const [firstJob, ...olderJobs] = logJobs;
    if (!isStillConfigured(getState(), system) || firstJob !== job) {
      return;
    }
    if (!page) {
      // If a password opens the log later, all of it is still to be read.
      dispatch(
        inverterStateChanged({
          systemId: system.id,
          hasLog: false,
          logPlannedAtMs: null,
          logJobs: [],
        }),
      );
      return flushState();
    }
    dispatch(storeLogPage(system, page));
    dispatch(removeBatteryInputs(system.id, page.batteryInputIds ?? []));
    // The cursor moves after the write, so a crash repeats the page.
    dispatch(
      inverterStateChanged({
        systemId: system.id,
        hasLog: true,
        logJobs: page.nextCursor
          ? [{ ...job, cursor: page.nextCursor }, ...olderJobs]
          : olderJobs,
      }),
    );
    await flushState();
    if (getYear(page.range.from) < getYear(today)) {
      void dispatch(syncExpectations());
    }
  };

/**
 * A log that shares its channel with the live values needs a session, which
 * would stay open if the app were suspended during the request.
 */
const canReadInBackground = ({ inverter: { make } }: InverterSystem): boolean =>
  isInverterMake(make) && getDescriptor(make).logRateLimit !== undefined;

const readPendingPages =
  (systemId: string): Task =>
  async (dispatch, getState, { services }) => {
    for (;;) {
      const system = selectSystem(getState(), systemId);
      const { hasLog, status } = selectInverterState(getState(), systemId);
      if (
        !isInverterSystem(system) ||
        hasLog === false ||
        // The address may now lead to a stranger's log.
        status === 'away' ||
        status === 'otherDevice' ||
        !(services.isInForeground() || canReadInBackground(system))
      ) {
        return;
      }
      const [job] = dispatch(planLogJobs(systemId));
      if (!job) {
        return;
      }
      await dispatch(readLogPage(system, job));
    }
  };

/** Concurrent callers share one back-fill per system instead of queueing more. */
const backfillsByRuntime = new Map<AppServices, Map<string, Promise<void>>>();

/**
 * Reads what is missing from the device's log, newest first, which can take an
 * hour. It never rejects: after a failure, the next call resumes at that page.
 */
export const backfillLog =
  (systemId: string): Task =>
  (dispatch, _getState, { services }) => {
    const runningBackfills = getOrCreate(
      backfillsByRuntime,
      services,
      () => new Map(),
    );
    return getOrCreate(runningBackfills, systemId, () =>
      dispatch(readPendingPages(systemId))
        .catch((error: unknown) => {
          logger.warn('inverter back-fill stopped', error);
        })
        .finally(() => runningBackfills.delete(systemId)),
    );
  };
