export type BackupErrorReason =
  | 'notABackup'
  | 'damaged'
  | 'tooNew'
  | 'tooLarge'
  | 'wrongCode'
  | 'tooManySystems';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export const isBackupError = (
  error: unknown,
  reason: BackupErrorReason,
): boolean => error instanceof BackupError && error.reason === reason;

export const assertSizeLimit = (sizeBytes: number, maxBytes: number): void => {
  if (sizeBytes > maxBytes) {
    throw new BackupError(
      'tooLarge',
      `${sizeBytes} bytes exceed the limit of ${maxBytes}`,
    );
  }
};
