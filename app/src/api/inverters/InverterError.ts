export const INVERTER_ERROR_REASONS = [
  /** The address is malformed or outside the home network. */
  'invalidAddress',
  /** No connection. A denied local network permission looks the same. */
  'unreachable',
  'timeout',
  /** The local API is switched off on the device. */
  'apiDisabled',
  'passwordRequired',
  'wrongPassword',
  /** The device has locked the account after failed logins. */
  'locked',
  'sessionsFull',
  /** The device insists on HTTPS with its own certificate. */
  'httpsRequired',
  /** Another make, or a model or endpoint that the driver does not know. */
  'unsupportedDevice',
  /** The device at the address is not the one that was read before. */
  'otherDevice',
  /** A temporary failure inside the device, such as HTTP 429 or 5xx. */
  'busy',
  /** A well-formed reply without any measurement. */
  'noData',
  'invalidReply',
] as const;

export type InverterErrorReason = (typeof INVERTER_ERROR_REASONS)[number];

/**
 * Safe to log. It has no `cause`, because an axios error carries the request
 * and with it the password.
 */
export class InverterError extends Error {
  override readonly name = 'InverterError';
  readonly reason: InverterErrorReason;

  constructor(reason: InverterErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export const hasReason = (
  error: unknown,
  ...reasons: InverterErrorReason[]
): boolean => error instanceof InverterError && reasons.includes(error.reason);

/** Resolves to null if `operation` fails for one of `reasons`. */
export const ignoreErrors = async <Result>(
  reasons: InverterErrorReason[],
  operation: Promise<Result>,
): Promise<Result | null> => {
  try {
    return await operation;
  } catch (error) {
    if (hasReason(error, ...reasons)) {
      return null;
    }
    throw error;
  }
};

/**
 * Resolves to null if the firmware lacks the endpoint. Transient errors still
 * reject, so that ids and counter kinds do not change between two reads.
 */
export const ignoreUnsupported = <Result>(
  operation: Promise<Result>,
): Promise<Result | null> =>
  ignoreErrors(['unsupportedDevice', 'invalidReply'], operation);
