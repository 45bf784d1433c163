import type { PvSystem } from '@sonnensoll/core/system';

import { systemRemoved, systemSaved } from '@/slices/systems';
import { SYSTEM_SERIES } from '@/storage/series/systemSeries';
import type { Task } from '@/store';

import { deleteInverterSecrets } from './inverter/access';
import { refreshAll } from './refreshAll';

/** Adds or replaces a system. Rejects if it could not be written. */
export const saveSystem =
  (system: PvSystem): Task =>
  async (dispatch, _getState, { flushState }) => {
    dispatch(systemSaved(system));
    await flushState();
    void dispatch(refreshAll());
  };

export const deleteSystem =
  (systemId: string): Task =>
  async (dispatch, _getState, { series, flushState }) => {
    await dispatch(deleteInverterSecrets(systemId));
    // The system goes first: a crash must not leave it behind without its data.
    dispatch(systemRemoved(systemId));
    await flushState();
    SYSTEM_SERIES.forEach(definition => series.remove(definition, systemId));
    void dispatch(refreshAll());
  };
