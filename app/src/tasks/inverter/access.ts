import { weakMapMemoize } from '@reduxjs/toolkit';

import type { InverterSettings } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import { parseInverterAddress } from '@/api/inverters/address';
import type { InverterClient } from '@/api/inverters/client';
import { createInverterClient } from '@/api/inverters/client';
import type { InverterConnection } from '@/api/inverters/device';
import { InverterError } from '@/api/inverters/InverterError';
import { isInverterMake } from '@/api/inverters/registry';
import type { InverterSystem } from '@/selectors/inverterState';
import { isInverterSystem } from '@/selectors/inverterState';
import { selectSystem } from '@/selectors/state';
import {
  INITIAL_INVERTER_STATE,
  inverterStateChanged,
} from '@/slices/inverters';
import type { StoreState, Task } from '@/store';
import type { AppServices } from '@/types/services';

export const getPasswordKey = (systemId: string): string =>
  `inverterPassword.${systemId}`;

/** One client per process, because it holds each device's polling limits. */
export const getInverterClient = weakMapMemoize(
  ({ clock, sleep, cipher, keystore }: AppServices): InverterClient =>
    createInverterClient({
      now: clock.now,
      sleep,
      getRandomBytes: cipher.getRandomBytes,
      secretStore: keystore,
    }),
);

const isSameDevice = (
  left: InverterSettings | undefined,
  right: InverterSettings,
): boolean => left?.make === right.make && left.address === right.address;

/** False if `system` was deleted or given another source during a request. */
export const isStillConfigured = (
  state: StoreState,
  system: InverterSystem,
): boolean => {
  const current = selectSystem(state, system.id);
  return (
    isInverterSystem(current) && isSameDevice(current.inverter, system.inverter)
  );
};

/** Sends nothing. Rejects with `passwordRequired` if the keystore lacks it. */
export const getInverterConnection =
  ({ id, inverter }: InverterSystem): Task<Promise<InverterConnection>> =>
  async (_dispatch, _getState, { services }) => {
    const { make, address, hasPassword } = inverter;
    if (!isInverterMake(make)) {
      throw new InverterError('unsupportedDevice', `make "${make}" is unknown`);
    }
    const password = hasPassword
      ? await services.keystore.getItem(getPasswordKey(id))
      : null;
    if (hasPassword && password === null) {
      throw new InverterError(
        'passwordRequired',
        'The keystore has no password for this system',
      );
    }
    const client = getInverterClient(services);
    return client.getConnection({ make, address, password });
  };

const deleteDeviceSecrets = async (
  services: AppServices,
  { make, address }: InverterSettings,
): Promise<void> => {
  if (isInverterMake(make) && parseInverterAddress(address).isValid) {
    const client = getInverterClient(services);
    await client.getConnection({ make, address }).deleteSecrets();
  }
};

export const deleteInverterSecrets =
  (systemId: string): Task =>
  async (_dispatch, getState, { services }) => {
    const inverter = selectSystem(getState(), systemId)?.inverter;
    if (inverter) {
      await services.keystore.deleteItem(getPasswordKey(systemId));
      await deleteDeviceSecrets(services, inverter);
    }
  };

/**
 * Run it before `system` is saved. An empty `password` keeps the stored one.
 * New access data may open another log, so the back-fill starts again.
 */
export const saveInverterAccess =
  (system: PvSystem, password: string): Task =>
  async (dispatch, getState, { services }) => {
    if (!isInverterSystem(system)) {
      return;
    }
    const { id: systemId, inverter } = system;
    const previous = selectSystem(getState(), systemId)?.inverter;
    if (!inverter.hasPassword) {
      await services.keystore.deleteItem(getPasswordKey(systemId));
    } else if (password !== '') {
      await services.keystore.setItem(getPasswordKey(systemId), password);
    }
    if (previous && !isSameDevice(previous, inverter)) {
      await deleteDeviceSecrets(services, previous);
    }
    if (password !== '' || !isSameDevice(previous, inverter)) {
      dispatch(inverterStateChanged({ systemId, ...INITIAL_INVERTER_STATE }));
    }
  };
