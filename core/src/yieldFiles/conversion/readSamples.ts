import { fromEpochDay, getMonth } from '../../calendar';
import type { YieldQuality } from '../../yields';
import type { ParsedDate } from '../cells/dates';
import { parseNumber } from '../cells/numbers';
import type { Series } from '../layout/listSeries';
import type { DatedRow } from '../layout/readDatedTable';
import { readValue } from '../mapping/readValue';
import type { YieldMapping } from '../mapping/yieldMapping';
import type { ProgressCallback } from '../progress';
import { forEachWithProgress } from '../progress';
import { parseQualityLabel } from '../qualityLabels';
import { getCellText } from '../table/table';
import type { LocalTime } from './localTime';
import { createTimeResolver } from './localTime';

export interface Sample extends LocalTime {
  /** In kWh or kW. */
  value: number;
  quality: YieldQuality;
  row: DatedRow;
}

export interface SkippedRow {
  reason: 'empty' | 'summary' | 'duplicate' | 'unreadable' | 'conflicting';
  rowNumber: number;
  text: string;
}

export interface SampleResult {
  /** Oldest first. */
  samples: Sample[];
  skippedRows: SkippedRow[];
}

/** An inverter's own consumption at night, in kW or kWh, is no yield. */
const MAX_STANDBY_CONSUMPTION = 0.1;
const PLACEHOLDER =
  /^(#.*|[-–—_?./x]* ?(k?wh?)?|nan|[nk][./]? ?[av]\.?|null|none|undefined|unknown|unavailable)$/i;
const SUMMARY_LABEL =
  /^\D*$|^\d{4}$|sum|total|gesamt|jahr|year|quart|\bq\d|\bkw ?\d|woche|week|mittel|schnitt|average|mean/i;

const listUndatedRows = ({ undatedRows, cellIndex }: Series): SkippedRow[] =>
  undatedRows
    .filter(({ cells }) => parseNumber(cells[cellIndex]))
    .map(({ rowNumber, dateText }) => ({
      reason: SUMMARY_LABEL.test(
        dateText.replace(/^\d{4}-(?=\D|$)|-01-01$/g, ''),
      )
        ? 'summary'
        : 'unreadable',
      rowNumber,
      text: dateText,
    }));

/** A month's row is a subtotal if that month also has rows for its days. */
const findSubtotalDates = (
  rows: DatedRow[],
  { dateOrder }: YieldMapping,
): Set<ParsedDate> => {
  const dates = [...new Set(rows.map(({ date }) => date))];
  const getMonthKey = ({ epochDays }: ParsedDate): string =>
    getMonth(fromEpochDay(epochDays[dateOrder] ?? 0));
  const monthsWithDays = new Set(
    dates.filter(({ precision }) => precision === 'day').map(getMonthKey),
  );
  return new Set(
    dates.filter(
      date =>
        date.precision === 'month' && monthsWithDays.has(getMonthKey(date)),
    ),
  );
};

const orderOldestFirst = (
  rows: DatedRow[],
  { dateOrder }: YieldMapping,
): DatedRow[] => {
  const [first, last] = [rows[0], rows.at(-1)];
  const dayDifference =
    (last?.date.epochDays[dateOrder] ?? 0) -
    (first?.date.epochDays[dateOrder] ?? 0);
  const isNewestFirst =
    (dayDifference ||
      (last?.time?.clockMs ?? 0) - (first?.time?.clockMs ?? 0)) < 0;
  return isNewestFirst ? [...rows].reverse() : rows;
};

/**
 * Small negative values are standby consumption, which is zero yield, only if
 * the column's generation exceeds them. A column that has only such values may
 * be either, so they are skipped like larger negative values.
 */
const resolveNegativeValues = (
  { samples, skippedRows }: SampleResult,
  { cellIndex, sign }: Series,
): SampleResult => {
  const maxValue = samples.reduce((max, { value }) => Math.max(max, value), 0);
  const isWrittenNegative = ({ value }: Sample): boolean => sign * value < 0;
  const hasGeneration =
    sign < 0
      ? maxValue > MAX_STANDBY_CONSUMPTION
      : samples.every(({ value }) => value >= 0 || -value < maxValue);
  if (hasGeneration) {
    return {
      samples: samples.map(sample =>
        sample.value > 0 ? sample : { ...sample, value: 0 },
      ),
      skippedRows,
    };
  }
  return {
    samples: samples.filter(sample => !isWrittenNegative(sample)),
    skippedRows: skippedRows.concat(
      samples.filter(isWrittenNegative).map(({ row }) => ({
        reason: 'unreadable',
        rowNumber: row.rowNumber,
        text: getCellText(row.cells[cellIndex]),
      })),
    ),
  };
};

export const readSamples = async (
  series: Series,
  mapping: YieldMapping,
  timeZone: string,
  onProgress: ProgressCallback,
): Promise<SampleResult> => {
  const { rows, cellIndex, qualityCellIndex } = series;
  const { dateOrder, rowPeriod } = mapping;
  const subtotalDates = findSubtotalDates(rows, mapping);
  const minValue = rowPeriod === 'intraday' ? -MAX_STANDBY_CONSUMPTION : 0;
  const resolveTime = createTimeResolver(timeZone);
  const samples: Sample[] = [];
  const skippedRows = listUndatedRows(series);

  await forEachWithProgress(
    orderOldestFirst(rows, mapping),
    onProgress,
    row => {
      const { rowNumber, cells, date, time } = row;
      const value = readValue(cells, series, mapping);
      const writtenEpochDay = date.epochDays[dateOrder];
      if (value === undefined || value < minValue || value === Infinity) {
        const text = getCellText(cells[cellIndex]);
        skippedRows.push({
          reason: PLACEHOLDER.test(text) ? 'empty' : 'unreadable',
          rowNumber,
          text,
        });
      } else if (writtenEpochDay === undefined) {
        skippedRows.push({ reason: 'unreadable', rowNumber, text: date.text });
      } else if (subtotalDates.has(date)) {
        skippedRows.push({ reason: 'summary', rowNumber, text: date.text });
      } else {
        const { epochDay, timestampMs } = resolveTime(writtenEpochDay, time);
        const quality =
          qualityCellIndex === undefined
            ? 'measured'
            : parseQualityLabel(getCellText(cells[qualityCellIndex]));
        samples.push({
          epochDay,
          timestampMs,
          value,
          quality,
          row,
        });
      }
    },
  );
  samples.sort((a, b) => a.timestampMs - b.timestampMs);
  return resolveNegativeValues({ samples, skippedRows }, series);
};
