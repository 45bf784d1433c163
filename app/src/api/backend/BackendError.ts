export class BackendError extends Error {
  constructor(
    /** The server's error code, or "unreachable" or "invalid_response". */
    readonly code: string,
    /** Undefined if no response arrived. */
    readonly statusCode?: number,
  ) {
    super(
      `backend request failed: code ${code}, status ${statusCode ?? 'none'}`,
    );
  }
}

export const isBackendUnreachable = (error: unknown): boolean =>
  error instanceof BackendError && error.statusCode === undefined;
