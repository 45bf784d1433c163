import type { AccountErrorCode } from '@sonnensoll/core/account';

import { BackendError } from './BackendError';

export const hasErrorCode = (error: unknown, code: AccountErrorCode): boolean =>
  error instanceof BackendError && error.code === code;
