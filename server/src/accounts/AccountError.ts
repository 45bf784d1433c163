import type { AccountErrorCode } from '@sonnensoll/core/account';
import { ACCOUNT_ERROR_STATUS } from '@sonnensoll/core/account';

import { HttpError } from '../http/HttpError';

export class AccountError extends HttpError {
  constructor(code: AccountErrorCode, message: string) {
    super(ACCOUNT_ERROR_STATUS[code], code, message);
  }
}
