import type { AccountApi } from '@/api/backend/accountApi';
import type { BackupApi } from '@/api/backend/backupApi';
import type { ExpectationApi } from '@/api/backend/expectationApi';
import type { GeodataApi } from '@/api/backend/geodataApi';

/** Every call rejects with a `BackendError`. */
export interface Backend {
  account: AccountApi;
  backup: BackupApi;
  expectation: ExpectationApi;
  geodata: GeodataApi;
}
