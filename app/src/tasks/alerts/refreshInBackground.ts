import type { Task } from '@/store';
import { refreshAll } from '@/tasks/refreshAll';
import { syncExpectations } from '@/tasks/syncExpectations';

import { checkAlerts } from './checkAlerts';

/** iOS grants about 30 seconds, which include the app's start and the check. */
const REFRESH_TIMEOUT_MS = 22_000;

const waitForAll = (
  operations: Promise<unknown>[],
  timeoutMs: number,
): Promise<'settled' | 'timeout'> =>
  new Promise(resolve => {
    const timer = setTimeout(() => resolve('timeout'), timeoutMs);
    void Promise.allSettled(operations).then(() => {
      clearTimeout(timer);
      resolve('settled');
    });
  });

/** Refreshes without the UI. On timeout, it checks the data that has arrived. */
export const refreshInBackground =
  ({ isForced } = { isForced: false }): Task =>
  async (dispatch, _getState, { flushState }) => {
    // `refreshAll` waits for the inverters first, so the weather loads in parallel.
    const outcome = await waitForAll(
      [dispatch(refreshAll()), dispatch(syncExpectations({ isForced }))],
      REFRESH_TIMEOUT_MS,
    );
    if (outcome === 'timeout') {
      await dispatch(checkAlerts());
      await flushState();
    }
  };
