import { classifyNetwork } from '@sonnensoll/core/inverter';

import type { PowerFlow } from '@/api/inverters/readings';
import { getDescriptor, isInverterMake } from '@/api/inverters/registry';
import type { InverterSystem } from '@/selectors/inverterState';
import { selectInverterState } from '@/selectors/inverterState';
import type { Task } from '@/store';
import { logger } from '@/utils/logger';

import { getInverterConnection } from './access';
import { syncInverter } from './syncInverters';

/** How long a reading stays live while its successor is overdue. */
const STALE_TIMEOUT_MS = 6000;

const readPowerFlow =
  (system: InverterSystem): Task<Promise<PowerFlow | undefined>> =>
  async (dispatch, getState, { services }) => {
    try {
      // The status may still be `connected` just after the phone left home.
      const { homeWifi } = selectInverterState(getState(), system.id);
      const wouldExposePassword =
        system.inverter.hasPassword &&
        classifyNetwork(await services.homeNetwork.getWifi(), homeWifi) ===
          'other';
      if (wouldExposePassword) {
        return undefined;
      }
      const connection = await dispatch(getInverterConnection(system));
      return await connection.readPowerFlow();
    } catch (error) {
      logger.warn('live power flow request failed', error);
      return undefined;
    }
  };

/**
 * Polls at the make's interval until the returned function is called.
 * `onChange` gets undefined as soon as the latest reading is no longer live.
 */
export const pollPowerFlow =
  (
    system: InverterSystem,
    onChange: (powers: PowerFlow | undefined) => void,
  ): Task<() => void> =>
  dispatch => {
    let isStopped = false;
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let staleTimer: ReturnType<typeof setTimeout> | undefined;

    const runPoll = async (intervalMs: number): Promise<void> => {
      staleTimer = setTimeout(() => onChange(undefined), STALE_TIMEOUT_MS);
      const powers = await dispatch(readPowerFlow(system));
      clearTimeout(staleTimer);
      if (isStopped) {
        return;
      }
      onChange(powers);
      if (!powers) {
        // A full reading finds the cause and updates the connection status.
        void dispatch(syncInverter(system.id));
      }
      pollTimer = setTimeout(() => void runPoll(intervalMs), intervalMs);
    };

    const { make } = system.inverter;
    if (isInverterMake(make)) {
      void runPoll(getDescriptor(make).pollIntervalMs);
    }
    return () => {
      isStopped = true;
      clearTimeout(pollTimer);
      clearTimeout(staleTimer);
      onChange(undefined);
    };
  };
