import type { DateRange, IsoDate } from '../calendar';
import type { YieldSpan } from '../yields';
import type { DateOrder } from './cells/dates';
import type { DecimalMark } from './cells/numbers';
import type { YieldUnit } from './cells/units';
import type { RowPeriod, ValueKind } from './mapping/yieldMapping';

/** Answered by setting `columnIds`, or the mapping field named by `code`. */
export type MappingQuestion =
  | { code: 'column' | 'onlyFeedIn'; labels: string[] }
  | { code: 'dateOrder'; example: string; options: DateOrder[] }
  | { code: 'unit'; example: string; options: YieldUnit[] }
  | { code: 'decimalMark'; example: string; options: DecimalMark[] }
  | { code: 'kind'; options: ValueKind[] }
  | { code: 'rowPeriod'; options: RowPeriod[] };

/** Answered by passing `remainingRange`, or by listing `code` as confirmed. */
export interface BoundaryQuestion extends YieldSpan {
  code: 'lowFirstPeriod' | 'lowLastPeriod' | 'openLastPeriod';
  /** The import's range without the doubtful periods. Empty if `from` is after `to`. */
  remainingRange: DateRange;
}

/** Answered by changing the mapping, or by listing `code` as confirmed. */
export type ConfirmationQuestion =
  | {
      code: 'unreadableRows' | 'conflictingRows';
      count: number;
      rowNumber: number;
      text: string;
    }
  | {
      code: 'implausiblyHigh';
      count: number;
      date: IsoDate;
      kwh: number;
      maxKwh: number;
    }
  | { code: 'implausiblyLow'; kwhPerDay: number }
  | { code: 'erraticCounter'; count: number }
  | BoundaryQuestion;

export type YieldQuestion = MappingQuestion | ConfirmationQuestion;

/** Returns the English text. The app translates the code and its parameters. */
export const formatYieldQuestion = (question: YieldQuestion): string => {
  switch (question.code) {
    case 'column':
      return `Which column holds the yield: "${question.labels.join('", "')}"?`;
    case 'onlyFeedIn':
      return `The file has no generation column, only feed-in ("${question.labels.join('", "')}"). Feed-in is the yield only if the system feeds in everything. Does it?`;
    case 'dateOrder':
      return `The order of day and month in "${question.example}" is ambiguous. Which comes first?`;
    case 'unit':
      return `The file states no usable unit for values such as ${question.example}. Is it ${question.options.join(', ')}?`;
    case 'decimalMark':
      return `The number "${question.example}" is ambiguous. Does its mark separate decimals or thousands?`;
    case 'kind':
      return question.options.includes('power')
        ? 'The unit says energy, but the values look like power readings. Which are they?'
        : 'Are the values the yield of each period or meter readings, and if readings, from the start or the end of the period?';
    case 'rowPeriod':
      return 'The dates are far apart. Is each value the yield of a day, a month, a quarter, a year or the time since the previous row?';
    case 'unreadableRows':
      return `Row ${question.rowNumber} has "${question.text}", which is not a valid date or yield. Import without such rows (${question.count})?`;
    case 'conflictingRows':
      return `Row ${question.rowNumber} repeats "${question.text}" with another value. Import without such dates (${question.count})?`;
    case 'implausiblyHigh':
      return `${question.kwh} kWh from ${question.date} is more than the possible ${question.maxKwh} kWh. Check the column and unit, or import without such values (${question.count})?`;
    case 'implausiblyLow':
      return `${question.kwhPerDay} kWh per day is very little. Are the column and unit right?`;
    case 'erraticCounter':
      return `The meter readings fall or leap ${question.count} times. Check the column and unit, or import without these steps?`;
    case 'lowFirstPeriod':
    case 'lowLastPeriod':
      return `${question.kwh} kWh from ${question.from} to ${question.to} is low for the season. Is this period complete?`;
    case 'openLastPeriod':
      return `The file ends with a total from ${question.from} to ${question.to}. Was it exported after that period?`;
  }
};
