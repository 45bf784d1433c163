/** The encrypted store exists, but the keystore holds no key for it. */
export class StoreKeyMissingError extends Error {}

/** The store was written by a later version of the app. */
export class StoreTooNewError extends Error {}
