import type { DateOrder } from '../cells/dates';
import type { DecimalMark } from '../cells/numbers';
import type { YieldUnit } from '../cells/units';
import { isPowerUnit, YIELD_UNITS } from '../cells/units';

/**
 * - `energy`: the energy of each row's period.
 * - `power`: the power at, or the mean power from, each row's time.
 * - `counter`: a cumulative reading at the row's time, or at the start of its
 *   day or month.
 * - `closingCounter`: a cumulative reading at the end of the day or month.
 * - `dayCounter`: a cumulative reading that restarts every day.
 */
export const VALUE_KINDS = [
  'energy',
  'power',
  'counter',
  'closingCounter',
  'dayCounter',
] as const;

export type ValueKind = (typeof VALUE_KINDS)[number];

/** The time that one row stands for. */
export const ROW_PERIODS = [
  'intraday',
  'day',
  'month',
  'quarter',
  'year',
  'sincePreviousRow',
] as const;

export type RowPeriod = (typeof ROW_PERIODS)[number];

/** Power needs several rows a day to give an energy. */
export const listUnits = (rowPeriod: RowPeriod | undefined): YieldUnit[] =>
  YIELD_UNITS.filter(unit => rowPeriod === 'intraday' || !isPowerUnit(unit));

export interface YieldMapping {
  /** Several columns, such as one per inverter, are added up. */
  columnIds: number[];
  dateOrder: DateOrder;
  unit: YieldUnit;
  decimalMark: DecimalMark;
  kind: ValueKind;
  rowPeriod: RowPeriod;
}
