/** Only workbooks have number cells. Their date cells become ISO 8601 text. */
export type Cell = string | number;

export type Row = readonly Cell[];

export interface Table {
  /** The sheet name. Empty for a text file. */
  name: string;
  rows: readonly Row[];
}

/** Headings are searched for in this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** Trims a cell and removes the text markers of spreadsheets: ="…" and '…. */
export const getCellText = (cell: Cell | undefined): string => {
  const text = String(cell ?? '').trim();
  return text.startsWith('=') || text.startsWith("'")
    ? text.replace(/^="(.*)"$|^'/, '$1')
    : text;
};

export const listCellIndexes = (rows: readonly Row[]): number[] => {
  const length = rows.reduce((max, row) => Math.max(max, row.length), 0);
  return Array.from({ length }, (_, index) => index);
};

export const joinCellTexts = (cells: readonly (Cell | undefined)[]): string =>
  cells
    .map(getCellText)
    .filter(text => text !== '')
    .join(' ');
