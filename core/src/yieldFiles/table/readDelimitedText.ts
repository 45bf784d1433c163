import Papa from 'papaparse';

import { sumBy } from '../../math';
import { isNumberCell } from '../cells/numbers';
import { isTimestamp } from '../cells/timestamps';
import { YieldFileError } from '../errors';
import { assertCellCount, assertRowCount } from '../limits';
import type { ProgressCallback } from '../progress';
import type { Row } from './table';
import { getCellText } from './table';

/** By precedence. The comma is last because it is also a decimal mark. */
const DELIMITERS = [';', '\t', '|', ','];
const DELIMITER_PROBE_LENGTH = 500_000;
const DELIMITER_PROBE_ROW_COUNT = 200;
const CHUNK_LENGTH = 250_000;

/** Whether `row` has a number, or a timestamp whose values are all missing. */
const isDataRow = (row: Row): boolean => {
  const texts = row.map(getCellText).filter(text => /\d/.test(text));
  return (
    row.length > 1 &&
    texts.length > 0 &&
    (texts.some(isNumberCell) || texts.every(isTimestamp))
  );
};

/** Papa Parse's own detection is misled by title rows and decimal commas. */
const detectDelimiter = (text: string): string => {
  const dataRowCounts = DELIMITERS.map(
    delimiter =>
      Papa.parse<Row>(text.slice(0, DELIMITER_PROBE_LENGTH), {
        delimiter,
        newline: '\n',
        preview: DELIMITER_PROBE_ROW_COUNT,
      }).data.filter(isDataRow).length,
  );
  const minRowCount = Math.max(...dataRowCounts) / 2;
  return (
    DELIMITERS[dataRowCounts.findIndex(count => count > minRowCount)] ?? ','
  );
};

/** Parses whole lines from `start`, and more if a quoted cell spans the cut. */
const parseChunk = (
  text: string,
  delimiter: string,
  start: number,
  minLength: number,
): Papa.ParseResult<Row> & { end: number } => {
  const lineEnd = text.indexOf('\n', start + minLength);
  const end = lineEnd < 0 ? text.length : lineEnd;
  const result = Papa.parse<Row>(text.slice(start, end), {
    delimiter,
    newline: '\n',
  });
  return result.errors[0]?.code === 'MissingQuotes' && end < text.length
    ? parseChunk(text, delimiter, start, minLength * 2)
    : { ...result, end };
};

/** `text` must have LF line ends. */
export const readDelimitedText = async (
  text: string,
  onProgress: ProgressCallback,
): Promise<Row[]> => {
  const delimiter = detectDelimiter(text);
  const rows: Row[] = [];
  let cellCount = 0;
  let start = 0;
  while (start < text.length) {
    const { data, errors, end } = parseChunk(
      text,
      delimiter,
      start,
      CHUNK_LENGTH,
    );
    if (errors[0]) {
      const rowNumber = rows.length + (errors[0].row ?? 0) + 1;
      throw new YieldFileError({ code: 'unbalancedQuote', rowNumber });
    }
    data.forEach(row => rows.push(row));
    cellCount += sumBy(data, row => row.length);
    assertRowCount(rows.length);
    assertCellCount(cellCount);
    await onProgress(end / text.length);
    start = end + 1;
  }
  return rows;
};
