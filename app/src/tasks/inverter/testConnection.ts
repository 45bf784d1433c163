import type { Snapshot } from '@/api/inverters/readings';
import type { InverterMake } from '@/api/inverters/registry';
import type { Task } from '@/store';
import type { InverterProblem } from '@/types/inverterState';

import { getInverterClient, getPasswordKey } from './access';
import { diagnoseFailure } from './diagnoseFailure';

interface ConnectionTest {
  /** Null detects the make. */
  make: InverterMake | null;
  address: string;
  password: string;
  /** The system whose stored password is used if `password` is empty. */
  passwordOwnerId: string | null;
}

export type ConnectionTestResult =
  | { make: InverterMake; snapshot: Snapshot }
  | { make: InverterMake | null; problem: InverterProblem | 'unknownMake' };

/** Only for the owner's explicit request: it sends a rejected password again. */
export const testConnection =
  (test: ConnectionTest): Task<Promise<ConnectionTestResult>> =>
  async (_dispatch, _getState, { services }) => {
    const { address, passwordOwnerId } = test;
    const client = getInverterClient(services);
    let { make } = test;
    // Asking first keeps the request from failing behind the permission prompt.
    if ((await services.homeNetwork.checkAccess()) === 'denied') {
      return { make, problem: 'localNetworkDenied' };
    }
    try {
      make ??= await client.detectMake(address);
      if (make === null) {
        return { make, problem: 'unknownMake' };
      }
      const password =
        test.password === '' && passwordOwnerId !== null
          ? await services.keystore.getItem(getPasswordKey(passwordOwnerId))
          : test.password;
      const connection = client.getConnection({ make, address, password });
      await connection.allowPasswordRetry();
      const snapshot = await connection.readSnapshot();
      await connection.rememberDevice();
      return { make, snapshot };
    } catch (error) {
      return { make, problem: await diagnoseFailure(error, services) };
    }
  };
