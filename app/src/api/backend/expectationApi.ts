import type {
  ExpectationQuery,
  ExpectationResponse,
} from '@sonnensoll/core/api';
import {
  EXPECTATION_PATH,
  expectationResponseSchema,
} from '@sonnensoll/core/api';

import type { HttpClient } from './httpClient';

export interface ExpectationApi {
  getDays: (query: ExpectationQuery) => Promise<ExpectationResponse>;
}

export const createExpectationApi = (client: HttpClient): ExpectationApi => ({
  getDays: query =>
    client.requestJson(expectationResponseSchema, {
      url: EXPECTATION_PATH,
      params: query,
    }),
});
