import type { Coordinates } from '@sonnensoll/core/location';
import { normalizeHouseNumber } from '@sonnensoll/core/places';
import type { Address } from '@sonnensoll/core/roofs';

import { roundPosition } from '../geodata/cells';
import {
  cleanName,
  isPlausiblePosition,
  parsePostcode,
} from '../geodata/fields';

/** The text of an address as a file states it. */
export type AddressFields = Partial<
  Record<'street' | 'houseNumber' | 'suffix' | 'postcode' | 'town', string>
>;

/** Excludes placeholders such as "### unbekannt", and undecodable bytes. */
const STREET_PATTERN = /^[\p{L}\d'"][^\uFFFD]*$/u;
const HOUSE_NUMBER_PATTERN = /^\d{1,4}([^\d.,].{0,10})?$/;

/** Returns `null` unless there is a street, a house number and a position. */
export const parseAddress = (
  fields: AddressFields,
  position: Coordinates,
): Address | null => {
  const street = cleanName(fields.street);
  // The number 12 with the suffix 1 is "12/1", not "121".
  const suffix = cleanName(fields.suffix).replace(/^\d/, '/$&');
  const houseNumber = normalizeHouseNumber(
    cleanName(fields.houseNumber) + suffix,
  );
  if (
    !STREET_PATTERN.test(street) ||
    !HOUSE_NUMBER_PATTERN.test(houseNumber) ||
    !isPlausiblePosition(position)
  ) {
    return null;
  }
  // Official names may carry a title: "Stadt Pirna", "Dresden, Stadt".
  const town = cleanName(fields.town).replace(/^(Stadt|Gemeinde) |,.*/g, '');
  return {
    street,
    houseNumber,
    postcode: parsePostcode(cleanName(fields.postcode)),
    town: town === '' ? null : town,
    ...roundPosition(position),
  };
};
