import { decode, encode } from 'vlq';

const NULL_CODE = 0;

/**
 * Packs non-negative integers as base64 VLQ, which halves their JSON. The code
 * -n stands for n zeros, and trailing nulls are omitted.
 */
export const packIntegers = (values: readonly (number | null)[]): string => {
  const codes: number[] = [];
  for (const value of values) {
    const lastCode = codes.at(-1) ?? NULL_CODE;
    if (value === null || value > 0) {
      codes.push(value ?? NULL_CODE);
    } else if (lastCode < 0) {
      codes[codes.length - 1] = lastCode - 1;
    } else {
      codes.push(-1);
    }
  }
  while (codes.at(-1) === NULL_CODE) {
    codes.pop();
  }
  return encode(codes);
};

/** The inverse of `packIntegers`. `length` restores the trailing nulls. */
export const unpackIntegers = (
  text: string,
  length: number,
): (number | null)[] => {
  const values = new Array<number | null>(length).fill(null);
  let index = 0;
  for (const code of decode(text)) {
    if (code < 0) {
      values.fill(0, index, index - code);
      index -= code;
    } else {
      values[index] = code === NULL_CODE ? null : code;
      index += 1;
    }
  }
  return values;
};
