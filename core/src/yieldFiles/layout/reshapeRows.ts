// Converts tables whose dates run across the columns to one row per date.
import { parseMonthName } from '../cells/dates';
import { findHeadingUnit, getColumnRole, hasTrait } from '../cells/headings';
import { isNumberCell } from '../cells/numbers';
import { isTimestamp } from '../cells/timestamps';
import { selectProbes } from '../collections';
import { assertCellCount, assertColumnCount } from '../limits';
import type { Cell, Row } from '../table/table';
import {
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  joinCellTexts,
  listCellIndexes,
} from '../table/table';
import { findTitleDates, YEAR_IN_TEXT } from './titleDates';

interface GridValue {
  dateText: string;
  heading: string;
  cell: Cell | undefined;
}

/** A longer table has its dates in a column. */
const MAX_RESHAPED_ROW_COUNT = 500;
const MIN_MONTH_LABEL_COUNT = 3;
const MIN_DAYS_PER_MONTH = 28;

const findYear = (cell: Cell | undefined): string | undefined => {
  const text = getCellText(cell).replace(/_/g, ' ');
  return /^\D*\d{4}\D*$/.test(text) ? text.match(YEAR_IN_TEXT)?.[0] : undefined;
};

const findMonth = (cell: Cell | undefined): number | undefined =>
  parseMonthName(getCellText(cell));

const countTimestamps = (cells: Row): number =>
  new Set(
    selectProbes(cells)
      .filter(cell => !isNumberCell(cell))
      .map(getCellText)
      .filter(isTimestamp),
  ).size;

const transposeRows = (rows: readonly Row[]): Row[] => {
  const cellIndexes = listCellIndexes(rows);
  assertCellCount(cellIndexes.length * rows.length);
  return cellIndexes.map(index => rows.map(row => row[index] ?? ''));
};

/** Of a grid's `title`, the unit applies to all values, and so does a role. */
const buildGridRows = (
  values: GridValue[],
  title: string,
): Row[] | undefined => {
  const filledValues = values.filter(({ cell }) => getCellText(cell) !== '');
  const headings = [...new Set(filledValues.map(({ heading }) => heading))];
  assertColumnCount(headings.length);
  assertCellCount(headings.length * filledValues.length);
  const unit = findHeadingUnit(title) ?? '';
  const defaultHeading = getColumnRole(title) === 'unknown' ? unit : title;
  const completeHeading = (heading: string): string =>
    findHeadingUnit(heading) ? heading : `${heading} ${unit}`;
  return filledValues.length === 0
    ? undefined
    : [
        [
          'Date',
          ...headings.map(heading =>
            heading === '' ? defaultHeading : completeHeading(heading),
          ),
        ],
        ...filledValues.map(({ dateText, heading, cell = '' }) => [
          dateText,
          ...headings.map(candidate => (candidate === heading ? cell : '')),
        ]),
      ];
};

/** Years in `header`, and a month name or number in each row. */
const listYearColumnValues = (
  header: Row,
  body: readonly Row[],
): GridValue[] => {
  const firstYearIndex = header.findIndex(findYear);
  const isDataRow = header.some(
    cell =>
      findMonth(cell) !== undefined || (isNumberCell(cell) && !findYear(cell)),
  );
  if (firstYearIndex < 1 || isDataRow) {
    return [];
  }
  const monthIndex = header.findIndex(cell =>
    hasTrait(getCellText(cell), 'month'),
  );
  return body.flatMap(row => {
    const month =
      findMonth(row.slice(0, firstYearIndex).find(findMonth)) ??
      Number(row[monthIndex]);
    return header.flatMap((label, index) => {
      const year = findYear(label);
      return year && month
        ? {
            dateText: `${year}-${month}`,
            heading: getCellText(label).replace(year, '').trim(),
            cell: row[index],
          }
        : [];
    });
  });
};

/** Month names in `header`, and a year or a day of `titleYear` in each row. */
const listMonthColumnValues = (
  header: Row,
  body: readonly Row[],
  titleYear: string | undefined,
): GridValue[] => {
  const months = header.map(findMonth);
  if (months.filter(Boolean).length < MIN_MONTH_LABEL_COUNT) {
    return [];
  }
  return body.flatMap(row => {
    const label = joinCellTexts(row.slice(0, months.findIndex(Boolean)));
    const rowYear = findYear(label);
    const day = titleYear && /^(\d\d?)\.?$/.exec(label)?.[1];
    return months.flatMap((month, index) => {
      if (month && rowYear) {
        return {
          dateText: `${rowYear}-${month}`,
          heading: label.replace(rowYear, '').trim(),
          cell: row[index],
        };
      }
      return month && day
        ? {
            dateText: `${titleYear}-${month}-${day}`,
            heading: '',
            cell: row[index],
          }
        : [];
    });
  });
};

const hasDayNumbers = (header: Row): boolean => {
  const numbers = header.filter(isNumberCell).map(Number);
  return (
    numbers.length >= MIN_DAYS_PER_MONTH &&
    numbers.every((day, index) => day === index + 1)
  );
};

const reshapeAtHeader = (
  rows: readonly Row[],
  headerIndex: number,
  names: string[],
): Row[] | undefined => {
  const titleRows = rows.slice(0, headerIndex);
  const [header = [], ...body] = rows.slice(headerIndex);
  if (!body.find(row => joinCellTexts(row) !== '')?.some(isNumberCell)) {
    return undefined;
  }
  if (countTimestamps(header) > 1 && !body.some(countTimestamps)) {
    const labelCount = header.findIndex(cell => isTimestamp(getCellText(cell)));
    return transposeRows(
      [header, ...body].map(row => [
        joinCellTexts(row.slice(0, labelCount)),
        ...row.slice(labelCount),
      ]),
    );
  }
  if (hasDayNumbers(header)) {
    return [
      ...titleRows,
      ...transposeRows([['Day', ...header.slice(1)], ...body]),
    ];
  }
  const title = joinCellTexts([...titleRows.flat(), header[0]]);
  const { year } = findTitleDates([title, ...names]);
  return buildGridRows(
    [
      ...listYearColumnValues(header, body),
      ...listMonthColumnValues(header, body, year),
    ],
    title,
  );
};

/** `names` are the sheet name and the file name, which may state the year. */
export const reshapeRows = (
  rows: readonly Row[],
  names: string[],
): readonly Row[] => {
  const isDatedRow = (row: Row): boolean =>
    row.some(isNumberCell) && countTimestamps(row) > 0;
  if (rows.length > MAX_RESHAPED_ROW_COUNT || rows.some(isDatedRow)) {
    return rows;
  }
  for (
    let index = 0;
    index < Math.min(rows.length, HEADER_SEARCH_ROW_COUNT);
    index += 1
  ) {
    const reshapedRows = reshapeAtHeader(rows, index, names);
    if (reshapedRows) {
      return reshapedRows;
    }
  }
  return rows;
};
