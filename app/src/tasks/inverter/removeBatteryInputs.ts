import {
  isInverterSystem,
  selectInverterState,
} from '@/selectors/inverterState';
import { selectSystem } from '@/selectors/state';
import { inverterStateChanged } from '@/slices/inverters';
import { systemSaved } from '@/slices/systems';
import type { Task } from '@/store';

/**
 * Data from 0.1.0 may list a battery as a string. It gets no samples, so nothing
 * could close its alerts. The next check withdraws those of a removed string.
 */
export const removeBatteryInputs =
  (systemId: string, inputIds: string[]): Task<void> =>
  (dispatch, getState) => {
    const system = selectSystem(getState(), systemId);
    if (!isInverterSystem(system) || inputIds.length === 0) {
      return;
    }
    const inputs = selectInverterState(getState(), systemId).inputs.filter(
      ({ id }) => !inputIds.includes(id),
    );
    dispatch(inverterStateChanged({ systemId, inputs }));

    const { inverter } = system;
    const strings = inverter.strings.filter(
      ({ inputId }) => !inputIds.includes(inputId),
    );
    if (strings.length < inverter.strings.length) {
      dispatch(systemSaved({ ...system, inverter: { ...inverter, strings } }));
    }
  };
