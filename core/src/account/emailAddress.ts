import { z } from 'zod';

const MAX_EMAIL_ADDRESS_LENGTH = 254;

const LOCAL_ATOM = "[a-z0-9_'&=+-]+";
// zod's default pattern rejects internationalised domains such as müller.de.
const DOMAIN_LABEL = '[a-z0-9ß-öø-ž-]{1,63}';
const EMAIL_ADDRESS_PATTERN = new RegExp(
  `^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+$`,
);

/** Removes all whitespace and lower-cases the address, then validates it. */
export const emailAddressSchema = z
  .string()
  .overwrite(input => input.replace(/\s/g, ''))
  .toLowerCase()
  .normalize()
  .max(MAX_EMAIL_ADDRESS_LENGTH)
  .pipe(z.email({ pattern: EMAIL_ADDRESS_PATTERN }));
