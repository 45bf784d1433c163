import type { PvSystem } from '@sonnensoll/core/system';

import { splitInputId } from '@/api/inverters/readings';
import { selectSystems } from '@/selectors/state';
import { systemSaved } from '@/slices/systems';
import type { Task } from '@/store';
import { saveInverterAccess } from '@/tasks/inverter/access';
import { testConnection } from '@/tasks/inverter/testConnection';
import { refreshAll } from '@/tasks/refreshAll';
import { deleteSystem } from '@/tasks/systems';

import { SIMULATED_HOME } from '../../server/inverters/roof';
import type { SimulatorStatus } from '../inverters/simulatorApi';
import { listSimulators } from '../inverters/simulatorApi';

const FACE_ID = 'south';

const createSystem = (
  { id, label, make, address, password }: SimulatorStatus,
  inverterKey: string,
): PvSystem => {
  const { coordinates, kwp, tiltDeg, azimuthDeg } = SIMULATED_HOME;
  return {
    id: `demo-${id}`,
    name: label,
    address: 'Lindenweg 7, 97999 Sonnenfeld',
    ...coordinates,
    kwp,
    faces: [
      { id: FACE_ID, tiltDeg, azimuthDeg, kwpShare: kwp, detected: false },
    ],
    source: 'inverter',
    inverter: {
      make,
      address,
      hasPassword: password !== undefined,
      strings: [1, 2].map(inputNumber => ({
        inputId: `${inverterKey}:${inputNumber}`,
        name: `String ${inputNumber}`,
        roofFaceId: FACE_ID,
        moduleCount: SIMULATED_HOME.modulesPerString,
        nominalVoltageV: SIMULATED_HOME.stringVoltageV,
      })),
      unusedInputIds: [`${inverterKey}:3`],
    },
    createdAtMs: 0,
  };
};

const addSimulatedSystem =
  (simulator: SimulatorStatus): Task =>
  async dispatch => {
    const { make, address, password = '' } = simulator;
    const result = await dispatch(
      testConnection({ make, address, password, passwordOwnerId: null }),
    );
    const inputId =
      'snapshot' in result ? result.snapshot.dcInputs[0]?.id : undefined;
    const { inverterKey } = splitInputId(inputId ?? '1:1');
    const system = createSystem(simulator, inverterKey);
    await dispatch(saveInverterAccess(system, password));
    dispatch(systemSaved(system));
  };

/** Replaces all systems with one per simulator, each with its two strings. */
export const loadInverterHome =
  (simulatorIds: string[]): Task =>
  async (dispatch, getState) => {
    const simulators = await listSimulators();
    for (const { id } of selectSystems(getState())) {
      await dispatch(deleteSystem(id));
    }
    for (const simulatorId of simulatorIds) {
      const simulator = simulators.find(({ id }) => id === simulatorId);
      if (!simulator) {
        throw new RangeError(`"${simulatorId}" is not a simulated inverter`);
      }
      await dispatch(addSimulatedSystem(simulator));
    }
    await dispatch(refreshAll());
  };
