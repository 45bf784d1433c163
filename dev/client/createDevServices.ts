import { Platform } from 'react-native';

import { createNativeServices } from '@/native/createNativeServices';
import type { AppServices, Clock } from '@/types/services';

import { getTableExpectation } from '../expectationTable';
import { API_URL } from './apiUrl';
import { createBrowserServices } from './browser/createBrowserServices';
import { DEMO_AERIAL_IMAGE } from './demo/demoAerialImage';
import { getDevSettings, updateDevSettings } from './devSettings';
import { addSimulators } from './inverters/addSimulators';
import { createLocalBilling } from './localBilling';
import {
  addOfflineSwitchToBackend,
  addOfflineSwitchToNetwork,
} from './offlineSwitch';

/** The real adapters on a phone or the browser's stand-ins, under the panel's control. */
export const createDevServices = (): AppServices => {
  const services =
    Platform.OS === 'web'
      ? createBrowserServices(API_URL)
      : createNativeServices(API_URL);
  const { backend } = services;
  const clock: Clock = {
    now: () => services.clock.now() + getDevSettings().clockOffsetMs,
  };
  return {
    ...services,
    aerialImages: [DEMO_AERIAL_IMAGE],
    clock,
    homeNetwork: addSimulators(services.homeNetwork, clock),
    network: addOfflineSwitchToNetwork(services.network),
    backend: addOfflineSwitchToBackend({
      ...backend,
      expectation: {
        getDays: query =>
          getDevSettings().usesExpectationTable
            ? Promise.resolve(getTableExpectation(query))
            : backend.expectation.getDays(query),
      },
    }),
    billing: createLocalBilling(
      {
        load: () => getDevSettings().entitlement,
        save: entitlement => updateDevSettings({ entitlement }),
      },
      clock,
    ),
  };
};
