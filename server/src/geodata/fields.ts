import type { Coordinates } from '@sonnensoll/core/location';

const MAX_NAME_LENGTH = 200;

/** Parses a decimal point or comma. Returns NaN, never 0, for an empty field. */
export const parseDecimal = (text = ''): number => {
  if (text.trim() === '') {
    return NaN;
  }
  return Number(
    /,\d*$/.test(text) ? text.replaceAll('.', '').replace(',', '.') : text,
  );
};

/** Restores the leading zero that spreadsheets remove. */
export const parsePostcode = (text = ''): string | null =>
  /^\d{4,5}$/.test(text) ? text.padStart(5, '0') : null;

/** Collapses whitespace and control characters, which delimit text tables. */
export const cleanName = (text = ''): string =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .normalize();

/** A bounding-box test that detects swapped axes and wrong projections. */
export const isPlausiblePosition = ({ lat, lon }: Coordinates): boolean =>
  lat >= 47 && lat <= 55.2 && lon >= 5.7 && lon <= 15.2;
