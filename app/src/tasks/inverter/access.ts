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

/**
 * Rejects with `passwordRequired` if the keystore lacks the password, and with
 * `otherDevice` if the device at the address must not receive it.
 */
export const getInverterConnection =
  (
    { id, inverter }: InverterSystem,
    { acceptsNewDevice } = { acceptsNewDevice: false },
  ): Task<Promise<InverterConnection>> =>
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
    const connection = client.getConnection({ make, address, password });
    await (acceptsNewDevice
      ? connection.verifyMake()
      : connection.verifyDevice());
    return connection;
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
 * Another address has another log, so the back-fill starts again.
 */
export const saveInverterAccess =
  (system: PvSystem, password: string): Task =>
  async (dispatch, getState, { services }) => {
    if (!isInverterSystem(system)) {
      return;
    }
    const { id: systemId, inverter } = system;
    const { inverter: previous, kwp: previousKwp = system.kwp } =
      selectSystem(getState(), systemId) ?? {};
    if (!inverter.hasPassword) {
      await services.keystore.deleteItem(getPasswordKey(systemId));
    } else if (password !== '') {
      await services.keystore.setItem(getPasswordKey(systemId), password);
    }
    if (previous && !isSameDevice(previous, inverter)) {
      await deleteDeviceSecrets(services, previous);
    }
    if (!isSameDevice(previous, inverter)) {
      dispatch(inverterStateChanged({ systemId, ...INITIAL_INVERTER_STATE }));
    } else if (password !== '') {
      // A password may open the log, and the owner may be on a new Wi-Fi.
      dispatch(
        inverterStateChanged({
          systemId,
          status: 'pending',
          homeWifi: null,
          hasLog: null,
        }),
      );
    }
    if (system.kwp > previousKwp) {
      // Logged days above the limit of the previous power were discarded.
      dispatch(
        inverterStateChanged({ systemId, logPlannedAtMs: null, logJobs: [] }),
      );
    }
  };
