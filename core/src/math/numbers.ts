const FLOAT_TOLERANCE = 1e-9;

export const sumValues = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const sumBy = <Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number => items.reduce((total, item) => total + getValue(item), 0);

export const roundToDecimals = (value: number, decimalCount: number): number =>
  Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;

/** `value >= threshold`, where floating-point error does not count as less. */
export const isAtLeast = (value: number, threshold: number): boolean =>
  value >= threshold - FLOAT_TOLERANCE;
