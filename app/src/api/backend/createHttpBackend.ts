import type { Backend } from '@/types/backend';

import { createExpectationApi } from './expectationApi';
import { createGeodataApi } from './geodataApi';
import { createHttpClient } from './httpClient';

export const createHttpBackend = (baseUrl: string): Backend => {
  const client = createHttpClient(baseUrl);
  return {
    expectation: createExpectationApi(client),
    geodata: createGeodataApi(client),
  };
};
