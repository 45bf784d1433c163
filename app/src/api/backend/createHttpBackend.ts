import type { Backend } from '@/types/backend';
import type { AppServices } from '@/types/services';

import { createAccountApi } from './accountApi';
import { BackendSession } from './BackendSession';
import { createBackupApi } from './backupApi';
import { createExpectationApi } from './expectationApi';
import { createGeodataApi } from './geodataApi';
import { createHttpClient } from './httpClient';

export const createHttpBackend = (
  baseUrl: string,
  session = new BackendSession(),
): Backend => {
  const client = createHttpClient(baseUrl, session);
  return {
    account: createAccountApi(client),
    backup: createBackupApi(client),
    expectation: createExpectationApi(client),
    geodata: createGeodataApi(client),
  };
};

export const createBackendServices = (
  baseUrl: string,
): Pick<AppServices, 'backend' | 'session'> => {
  const session = new BackendSession();
  return { backend: createHttpBackend(baseUrl, session), session };
};
