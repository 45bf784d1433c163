import {
  isInverterSystem,
  selectInverterState,
} from '@/selectors/inverterState';
import { selectSystems } from '@/selectors/state';
import { statusChanged } from '@/slices/status';
import type { Task } from '@/store';
import { logger } from '@/utils/logger';

import { backfillLog } from './backfillLog';
import { listDeviceIds } from './deviceIds';
import { readInverter } from './readInverter';

/** iOS grants a background run about 30 seconds. */
const MAX_WAIT_MS = 20_000;

/** Reads one inverter and starts its back-fill without waiting for that. Never rejects. */
export const syncInverter =
  (systemId: string, options?: { isOwnerRequest: boolean }): Task =>
  async (dispatch, getState) => {
    const previous = selectInverterState(getState(), systemId).snapshot;
    try {
      await dispatch(readInverter(systemId, options));
    } catch (error) {
      logger.error('could not store the inverter reading', error);
      dispatch(statusChanged({ hasUnsavedChanges: true }));
    }
    const { snapshot, deviceIds } = selectInverterState(getState(), systemId);
    if (snapshot === null || snapshot === previous) {
      return;
    }
    // A logger whose inverters sleep cannot be told from a stranger's.
    if (deviceIds.length === 0 || listDeviceIds(snapshot).length > 0) {
      void dispatch(backfillLog(systemId));
    }
  };

/**
 * Syncs all inverters in parallel. It resolves after `MAX_WAIT_MS` at the
 * latest, and a slower reading is stored when it arrives. Never rejects.
 */
export const syncInverters = (): Task => (dispatch, getState) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    const syncs = selectSystems(getState())
      .filter(isInverterSystem)
      .map(({ id }) => dispatch(syncInverter(id)));
    void Promise.all(syncs).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
