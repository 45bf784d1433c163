import type { ExpectationApi } from '@/api/backend/expectationApi';
import type { GeodataApi } from '@/api/backend/geodataApi';

/** Every call rejects with a `BackendError`. */
export interface Backend {
  expectation: ExpectationApi;
  geodata: GeodataApi;
}
