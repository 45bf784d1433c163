/** Crockford's base 32, which omits the look-alikes I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 120 bits, so the key needs no slow derivation. */
export const RECOVERY_CODE_LENGTH = 24;

const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`);

const insertHyphens = (characters: string): string =>
  characters.replace(/.{4}(?!$)/g, '$&-');

/** `randomBytes` must hold `RECOVERY_CODE_LENGTH` bytes. Each gives 5 bits. */
export const createRecoveryCode = (randomBytes: Uint8Array): string =>
  insertHyphens(
    Array.from(randomBytes, byte => ALPHABET[byte % ALPHABET.length]).join(''),
  );

/** Returns the canonical spelling of `input`, or undefined if it is malformed. */
export const parseRecoveryCode = (input: string): string | undefined => {
  const characters = input
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(characters) ? insertHyphens(characters) : undefined;
};
