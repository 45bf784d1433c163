import type { HomeNetwork } from '@/types/homeNetwork';
import type { Clock } from '@/types/services';
import { logger } from '@/utils/logger';

import { getDevSettings } from '../devSettings';
import { listSimulators, setSimulatorEnvironment } from './simulatorApi';

const logFailure = (error: unknown): void => {
  logger.warn('the simulated inverters are not reachable', error);
};

/** Puts the simulated inverters and the panel's switches on `homeNetwork`. */
export const addSimulators = (
  homeNetwork: HomeNetwork,
  clock: Clock,
): HomeNetwork => {
  // `getWifi` or `checkAccess` precedes every reading, so both call this.
  const syncSimulators = (): Promise<unknown> =>
    setSimulatorEnvironment(
      clock.now(),
      getDevSettings().isLocalNetworkDenied,
    ).catch(logFailure);
  return {
    ...homeNetwork,
    getWifi: async () => {
      await syncSimulators();
      return getDevSettings().isOffline ? null : homeNetwork.getWifi();
    },
    checkAccess: async () => {
      await syncSimulators();
      return getDevSettings().isLocalNetworkDenied
        ? 'denied'
        : homeNetwork.checkAccess();
    },
    discoverInverters: onFound => {
      listSimulators().then(
        simulators =>
          simulators.forEach(({ label, address, make }) =>
            onFound({ name: label, address, make }),
          ),
        logFailure,
      );
      return homeNetwork.discoverInverters(onFound);
    },
  };
};
