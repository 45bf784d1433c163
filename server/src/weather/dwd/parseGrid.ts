import { parseDecimal } from './textFields';

/** A raster in Gauss-Krüger zone 3 coordinates (EPSG:31467). */
export interface RadiationGrid {
  westM: number;
  northM: number;
  cellSizeM: number;
  /** kWh/m², rows from north to south. Null marks a cell without data. */
  rows: (number | null)[][];
}

const HEADER_LINE_COUNT = 6;

const splitWords = (line: string): string[] => line.trim().split(/\s+/);

/** Parses an Esri ASCII raster, with or without the DWD's preamble. */
export const parseGrid = (text: string): RadiationGrid => {
  const lines = text
    .slice(text.search(/^NCOLS\s/im))
    .trim()
    .split('\n');
  const header = new Map(
    lines.slice(0, HEADER_LINE_COUNT).map(line => {
      const [key, value] = splitWords(line.toUpperCase());
      return [key, value];
    }),
  );
  const getHeaderValue = (key: string): number =>
    parseDecimal(header.get(key), key);
  const columnCount = getHeaderValue('NCOLS');
  const rowCount = getHeaderValue('NROWS');
  const cellSizeM = getHeaderValue('CELLSIZE');
  const noDataValue = getHeaderValue('NODATA_VALUE');
  if (cellSizeM <= 0) {
    throw new Error(`CELLSIZE is ${cellSizeM}, expected a positive number`);
  }

  const rows = lines.slice(HEADER_LINE_COUNT).map(line =>
    splitWords(line).map(field => {
      const kwhM2 = parseDecimal(field, 'a grid cell');
      return kwhM2 === noDataValue || kwhM2 <= 0 ? null : kwhM2;
    }),
  );
  if (
    rows.length !== rowCount ||
    rows.some(row => row.length !== columnCount)
  ) {
    throw new Error(
      `truncated or malformed grid, expected ${rowCount} rows of ${columnCount} cells`,
    );
  }
  return {
    westM: getHeaderValue('XLLCORNER'),
    northM: getHeaderValue('YLLCORNER') + rowCount * cellSizeM,
    cellSizeM,
    rows,
  };
};
