import type { Cell } from '../table/table';
import { getCellText } from '../table/table';
import type { YieldUnit } from './units';
import { parseUnit } from './units';

export type DecimalMark = '.' | ',';

export interface ParsedNumber {
  /** The value by the file's decimal mark. They differ only as in "1.234". */
  values: Record<DecimalMark, number>;
  /** The decimal mark that this cell proves, as "1,5" and "1.234.567" do. */
  provenMark?: DecimalMark;
  /** The mark in a cell such as "1.234". */
  ambiguousMark?: DecimalMark;
  /** A unit within the cell, as in "12 kWh". */
  unit?: YieldUnit;
}

const MAX_NUMBER_LENGTH = 40;
const NUMBER_WITH_UNIT = /^([-+]?[\d.,]*\d[.,]?(?:e[-+]?\d+)?)([km]?wh|k?w)?$/i;
const GROUPING_SPACE = /[\s'’](?=\d{3}(?!\d))|\s+(?=[a-z]+\)?$)/gi;
/** "(17.2)" and "17.2-". In "17,-" the dash stands for zero decimals. */
const ACCOUNTING_NEGATIVE = /^(?:\((.+)\)|(.*\d)-)(?=[a-z]*$)/i;
// A number with an exponent has no thousands separators.
const POINT_NOTATION = /^[-+]?(\d*|[1-9]\d{0,2}(,\d{3})+(?!e))(\.\d*)?(e.*)?$/i;
const COMMA_NOTATION = /^[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+(?!e))(,\d*)?(e.*)?$/i;

const parseDigits = (digits: string): ParsedNumber | undefined => {
  const pointValue = POINT_NOTATION.test(digits)
    ? Number(digits.replace(/,/g, ''))
    : undefined;
  const commaValue = COMMA_NOTATION.test(digits)
    ? Number(digits.replace(/\./g, '').replace(',', '.'))
    : undefined;
  if (pointValue !== undefined && commaValue !== undefined) {
    const values = { '.': pointValue, ',': commaValue };
    return pointValue === commaValue
      ? { values }
      : { values, ambiguousMark: digits.includes('.') ? '.' : ',' };
  }
  const value = pointValue ?? commaValue;
  if (value === undefined) {
    return undefined;
  }
  return {
    values: { '.': value, ',': value },
    provenMark: pointValue === undefined ? ',' : '.',
  };
};

const normalizeNumberText = (text: string): string =>
  text
    .replace(GROUPING_SPACE, '')
    .replace('−', '-')
    .replace(ACCOUNTING_NEGATIVE, '-$1$2');

export const parseNumber = (
  cell: Cell | undefined,
): ParsedNumber | undefined => {
  if (typeof cell === 'number' || /^\d{1,15}$/.test(cell ?? '')) {
    return { values: { '.': Number(cell), ',': Number(cell) } };
  }
  const text = getCellText(cell);
  if (text.length > MAX_NUMBER_LENGTH) {
    return undefined;
  }
  const match =
    NUMBER_WITH_UNIT.exec(text) ??
    NUMBER_WITH_UNIT.exec(normalizeNumberText(text));
  const parsed = match?.[1] === undefined ? undefined : parseDigits(match[1]);
  return parsed && match?.[2]
    ? { ...parsed, unit: parseUnit(match[2]) }
    : parsed;
};

export const isNumberCell = (cell: Cell | undefined): boolean =>
  parseNumber(cell) !== undefined;
