/**
 * The HTTP status of each error code of the account API. Only a bad session
 * token is a 401, because the app signs out on that status.
 */
export const ACCOUNT_ERROR_STATUS = {
  /** The code does not match; further attempts may remain. */
  wrong_code: 400,
  /** The link belongs to another phone's request, or to an earlier one. */
  wrong_link: 400,
  /** The sign-in request or Apple nonce is expired, used or unknown. */
  sign_in_expired: 400,
  invalid_apple_token: 400,
  /** The SMTP server permanently refused the recipient. */
  email_rejected: 400,
  invalid_session: 401,
  backup_not_found: 404,
  /** The stored backup is not the revision that the request names. */
  backup_conflict: 409,
  backup_too_large: 413,
  too_many_sign_in_requests: 429,
  /** No more codes are accepted, but the link in the mail still works. */
  too_many_code_attempts: 429,
  mail_unavailable: 503,
  apple_unavailable: 503,
} as const;

export type AccountErrorCode = keyof typeof ACCOUNT_ERROR_STATUS;
