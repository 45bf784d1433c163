import {
  getColumnRole,
  MAX_HEADING_LENGTH,
  normalizeHeading,
} from '../cells/headings';
import { isNumberCell } from '../cells/numbers';
import type { ParsedTimestamp } from '../cells/timestamps';
import { createTimestampParser } from '../cells/timestamps';
import { parseUnit } from '../cells/units';
import { selectProbes } from '../collections';
import { assertColumnCount } from '../limits';
import type { ProgressCallback } from '../progress';
import { forEachWithProgress } from '../progress';
import type { Row, Table } from '../table/table';
import { getCellText, joinCellTexts, listCellIndexes } from '../table/table';
import { findDateSource } from './findDateSource';
import { reshapeRows } from './reshapeRows';

export interface DatedRow extends ParsedTimestamp {
  rowNumber: number;
  cells: Row;
}

/** A row below the header without a valid date: a sum, a note or a typo. */
export interface UndatedRow {
  rowNumber: number;
  cells: Row;
  dateText: string;
}

export interface DatedTable {
  name: string;
  dateHeading: string;
  /** By cell index, for every column that is not part of the timestamp. */
  headings: Map<number, string>;
  rows: DatedRow[];
  undatedRows: UndatedRow[];
}

const MAX_HEADER_ROW_COUNT = 4;

const getTexts = (cells: Row, cellIndexes: number[]): string[] =>
  cellIndexes
    .map(index => getCellText(cells[index]))
    .filter(text => text !== '');

/**
 * Collects header rows upwards from the data until one names the columns, so
 * that rows of units are included and title rows are not.
 */
const selectHeaderRows = (
  rowsAboveData: UndatedRow[],
  dateIndexes: number[],
  valueIndexes: number[],
): UndatedRow[] => {
  const candidates = rowsAboveData
    .filter(({ cells }) => !getTexts(cells, valueIndexes).every(isNumberCell))
    .slice(-MAX_HEADER_ROW_COUNT);
  const isNameRow = ({ cells }: UndatedRow): boolean => {
    const names = getTexts(cells, valueIndexes).filter(
      text =>
        !parseUnit(normalizeHeading(text)) &&
        !/^([[(].*[\])]|[^a-z]*[a-z]?|k?wh?\/.*|hz|eur)$/i.test(text),
    );
    return (
      (names.length > 0 &&
        getTexts(cells, dateIndexes).some(text => !/yy/i.test(text))) ||
      names.some(name => getColumnRole(name) === 'generation')
    );
  };
  return candidates.slice(
    Math.max(0, candidates.map(isNameRow).lastIndexOf(true)),
  );
};

/** Finds the dates and the header. Returns undefined if there is no data. */
export const readDatedTable = async (
  table: Table,
  fileName: string,
  onProgress: ProgressCallback,
): Promise<DatedTable | undefined> => {
  const names = [table.name, fileName];
  const rows = reshapeRows(table.rows, names);
  const cellIndexes = listCellIndexes(selectProbes(rows));
  assertColumnCount(cellIndexes.length);
  const dateSource = findDateSource(rows, names);
  if (!dateSource) {
    return undefined;
  }

  const parseTimestamp = createTimestampParser();
  const datedRows: DatedRow[] = [];
  const undatedRows: UndatedRow[] = [];
  await forEachWithProgress(rows, onProgress, (cells, rowIndex) => {
    const dateText = dateSource.getText(rowIndex);
    const timestamp = parseTimestamp(dateText);
    const rowNumber = rowIndex + 1;
    if (timestamp) {
      datedRows.push({
        rowNumber,
        cells,
        date: timestamp.date,
        time: timestamp.time,
      });
    } else if (cells.length > 1) {
      undatedRows.push({ rowNumber, cells, dateText });
    }
  });

  const valueIndexes = cellIndexes.filter(
    index => !dateSource.cellIndexes.includes(index),
  );
  const firstValueRowNumber =
    datedRows.find(({ cells }) =>
      valueIndexes.some(index => isNumberCell(cells[index])),
    )?.rowNumber ?? 0;
  const headerRows = selectHeaderRows(
    undatedRows.filter(({ rowNumber }) => rowNumber < firstValueRowNumber),
    dateSource.cellIndexes,
    valueIndexes,
  );
  const headerRowNumber = headerRows.at(-1)?.rowNumber ?? 0;
  const getHeading = (index: number): string =>
    joinCellTexts(headerRows.map(({ cells }) => cells[index])).slice(
      0,
      MAX_HEADING_LENGTH,
    );
  return {
    name: table.name,
    dateHeading: joinCellTexts(dateSource.cellIndexes.map(getHeading)),
    headings: new Map(valueIndexes.map(index => [index, getHeading(index)])),
    rows: datedRows.filter(row => row.rowNumber > headerRowNumber),
    undatedRows: undatedRows.filter(row => row.rowNumber > headerRowNumber),
  };
};
