export type DecimalResult =
  { value: number } | { error: 'empty' | 'notANumber' | 'ambiguous' };

export interface DecimalOptions {
  /** A unit that may follow the number, in any letter case. */
  unit?: string;
  /** Settles "9.840": it is 9.84 if 9840 would reach this bound. */
  max?: number;
}

const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_DOT = /^\d{1,3}(\.\d{3})+(,\d*)?$/;
const GROUPED_BY_COMMA = /^\d{1,3}(,\d{3})+(\.\d*)?$/;
const GROUPED_OR_DECIMAL = /^(?!0[.,])\d{1,3}[.,]\d{3}$/;
const SPACE_OR_APOSTROPHE_GROUP = /(\d)[\s'’](?=\d{3}(\D|$))/g;

const stripUnit = (text: string, unit: string): string =>
  unit && text.toLowerCase().endsWith(unit.toLowerCase())
    ? text.slice(0, -unit.length).trim()
    : text;

/** Parses a typed non-negative number in German or English notation. */
export const parseDecimal = (
  text: string,
  { unit = '', max = Infinity }: DecimalOptions = {},
): DecimalResult => {
  const digits = stripUnit(text.trim(), unit).replace(
    SPACE_OR_APOSTROPHE_GROUP,
    '$1',
  );
  if (digits === '') {
    return { error: 'empty' };
  }
  if (
    GROUPED_OR_DECIMAL.test(digits) &&
    Number(digits.replace(/[.,]/, '')) < max
  ) {
    return { error: 'ambiguous' };
  }
  if (UNGROUPED.test(digits)) {
    return { value: Number(digits.replace(',', '.')) };
  }
  if (GROUPED_BY_DOT.test(digits)) {
    return { value: Number(digits.replaceAll('.', '').replace(',', '.')) };
  }
  if (GROUPED_BY_COMMA.test(digits)) {
    return { value: Number(digits.replaceAll(',', '')) };
  }
  return { error: 'notANumber' };
};
