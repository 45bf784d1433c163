import type { SecretStore } from './driver';
import { ignoreErrors, InverterError } from './InverterError';

/** Stored for a device that has taken its password but tells nothing without it. */
const UNIDENTIFIABLE = 'unidentifiable';

/** Keeps a password from a stranger's device that has the same address. */
export interface IdentityCheck {
  /** Rejects with `otherDevice` unless the remembered device answers. */
  verifyDevice: () => Promise<void>;
  /** The same, but any device of the make passes. Only for the owner's request. */
  verifyMake: () => Promise<void>;
  /** Call it after the device has accepted the password. */
  rememberDevice: () => Promise<void>;
}

export const NO_IDENTITY_CHECK: IdentityCheck = {
  verifyDevice: () => Promise.resolve(),
  verifyMake: () => Promise.resolve(),
  rememberDevice: () => Promise.resolve(),
};

const createMismatchError = (): InverterError =>
  new InverterError(
    'otherDevice',
    'The identity of the device does not match, so the password was not sent',
  );

/** `readIdentity` sends no password, and resolves to null for another make. */
export const createIdentityCheck = (
  readIdentity: () => Promise<string | null>,
  secretStore: SecretStore,
  identityKey: string,
): IdentityCheck => {
  const requireIdentity = async (stored: string | null): Promise<string> => {
    const identity = stored === UNIDENTIFIABLE ? stored : await readIdentity();
    if (identity === null) {
      throw createMismatchError();
    }
    return identity;
  };

  return {
    verifyDevice: async () => {
      const stored = await secretStore.getItem(identityKey);
      const identity = await requireIdentity(stored);
      if (stored === null) {
        await secretStore.setItem(identityKey, identity);
      } else if (identity !== stored) {
        throw createMismatchError();
      }
    },
    verifyMake: async () => {
      await requireIdentity(await secretStore.getItem(identityKey));
    },
    rememberDevice: async () => {
      // Some devices drop a request that lacks the password.
      const identity = await ignoreErrors(
        ['unreachable', 'timeout', 'busy'],
        readIdentity(),
      );
      await secretStore.setItem(identityKey, identity ?? UNIDENTIFIABLE);
    },
  };
};
