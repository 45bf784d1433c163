import { sumValues } from '@sonnensoll/core/math';

type Operand = number | null | undefined;

export const WH_PER_KWH = 1000;
export const MS_PER_SECOND = 1000;

const isKnown = (value: Operand): value is number => typeof value === 'number';

export const isPositive = (value: Operand): boolean => (value ?? 0) > 0;

/** Returns null if `values` is empty or any of them is unknown. */
export const sumAll = (values: Operand[]): number | null =>
  values.length > 0 && values.every(isKnown) ? sumValues(values) : null;

/** Returns null only if none of `values` is known. */
export const sumKnown = (values: Operand[]): number | null =>
  sumAll(values.filter(isKnown));

export const subtractValues = (left: Operand, right: Operand): number | null =>
  isKnown(left) && isKnown(right) ? left - right : null;

export const negateValue = (value: Operand): number | null =>
  subtractValues(0, value);

export const multiplyValues = (left: Operand, right: Operand): number | null =>
  isKnown(left) && isKnown(right) ? left * right : null;

export const divideValue = (value: Operand, divisor: number): number | null =>
  isKnown(value) ? value / divisor : null;

export const clampToNonNegative = (value: Operand): number | null =>
  isKnown(value) ? Math.max(0, value) : null;

/** Converts a lifetime counter to kWh. A counter of 0 is no reading. */
export const toCounterKwh = (
  value: Operand,
  unitsPerKwh: number,
): number | null =>
  isPositive(value) ? divideValue(value, unitsPerKwh) : null;
