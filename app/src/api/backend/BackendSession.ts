/** Connects the HTTP client to the store, which is created after it. */
export class BackendSession {
  /** Sent as the bearer token of every backend request. */
  token: string | null = null;

  /** Called when the backend answers 401 to the current `token`. */
  onRejected?: () => void;
}
