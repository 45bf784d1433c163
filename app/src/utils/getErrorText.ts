import { BackendError, isBackendUnreachable } from '@/api/backend/BackendError';
import { hasErrorCode } from '@/api/backend/hasErrorCode';
import { BackupError } from '@/storage/backup/BackupError';
import { i18n } from '@/translations/i18n';

const TRANSLATED_ERROR_CODES = [
  'wrong_code',
  'wrong_link',
  'sign_in_expired',
  'invalid_apple_token',
  'email_rejected',
  'invalid_session',
  'backup_conflict',
  'too_many_sign_in_requests',
  'too_many_code_attempts',
  'mail_unavailable',
  'apple_unavailable',
] as const;

/** Explains a failed account or backup operation to the owner. */
export const getErrorText = (error: unknown): string => {
  if (error instanceof BackupError) {
    return i18n.t(`backup.errors.${error.reason}`);
  }
  if (isBackendUnreachable(error)) {
    return i18n.t('account.errors.unreachable');
  }
  if (error instanceof BackendError) {
    const errorCode = TRANSLATED_ERROR_CODES.find(code =>
      hasErrorCode(error, code),
    );
    return i18n.t(`account.errors.${errorCode ?? 'server'}`);
  }
  return i18n.t('account.errors.device');
};
