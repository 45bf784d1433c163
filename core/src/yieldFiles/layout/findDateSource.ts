import type { HeadingTrait } from '../cells/headings';
import { hasTrait } from '../cells/headings';
import { isNumberCell, parseNumber } from '../cells/numbers';
import {
  createTimestampParser,
  formatSerialDate,
  formatUnixTime,
  parseTime,
} from '../cells/timestamps';
import { selectProbes } from '../collections';
import type { Row } from '../table/table';
import {
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  joinCellTexts,
  listCellIndexes,
} from '../table/table';
import { areShortMonths, parseShortMonth } from './shortMonths';
import type { TitleDates } from './titleDates';
import { findTitleDates } from './titleDates';

/** The cells that make up a row's timestamp. */
interface DateSource {
  cellIndexes: number[];
  getText: (rowIndex: number) => string;
}

const MIN_SERIAL_DAYS = 30_000;
const MAX_SERIAL_DAYS = 100_000;
const MIN_UNIX_SECONDS = 1e9;
const MAX_UNIX_SECONDS = 1e10;

const findHeadingIndex = (
  rows: readonly Row[],
  trait: HeadingTrait,
): number | undefined =>
  rows
    .map(row => row.findIndex(cell => hasTrait(getCellText(cell), trait)))
    .filter(index => index >= 0)
    .pop();

const createColumnSource = (
  rows: readonly Row[],
  cellIndex: number,
): DateSource => ({
  cellIndexes: [cellIndex],
  getText: rowIndex => getCellText(rows[rowIndex]?.[cellIndex]),
});

const createConstantSource = (
  text: string | undefined,
): DateSource | undefined =>
  text === undefined ? undefined : { cellIndexes: [], getText: () => text };

const mapSource = (
  source: DateSource | undefined,
  mapText: (text: string) => string,
): DateSource | undefined =>
  source && {
    ...source,
    getText: rowIndex => mapText(source.getText(rowIndex)),
  };

const joinSources = (
  left: DateSource | undefined,
  separator: string,
  right: DateSource | undefined,
): DateSource | undefined =>
  left &&
  right && {
    cellIndexes: [...left.cellIndexes, ...right.cellIndexes],
    getText: rowIndex =>
      `${left.getText(rowIndex)}${separator}${right.getText(rowIndex)}`.trim(),
  };

/** Sheets often state the year only beside its first month. */
const fillDown = (source: DateSource, rows: readonly Row[]): DateSource => {
  const texts: string[] = [];
  let lastNumberText = '';
  rows.forEach((_, rowIndex) => {
    const text = source.getText(rowIndex);
    lastNumberText = isNumberCell(text) ? text : lastNumberText;
    texts.push(text || lastNumberText);
  });
  return { ...source, getText: rowIndex => texts[rowIndex] ?? '' };
};

/** Formats a spreadsheet's serial date or a Unix time in s or ms. */
const formatNumericTimestamp = (text: string): string => {
  const value = Number(text.replace(',', '.'));
  if (value >= MIN_UNIX_SECONDS) {
    return `${formatUnixTime(value < MAX_UNIX_SECONDS ? value * 1000 : value)}Z`;
  }
  return value >= MIN_SERIAL_DAYS && value < MAX_SERIAL_DAYS
    ? formatSerialDate(value)
    : text;
};

/** A spreadsheet may write the year 2023 as "2023.0" or "2.023". */
const formatInteger = (text: string): string => {
  const values = Object.values(parseNumber(text)?.values ?? {});
  return values.find(Number.isInteger)?.toString() ?? text;
};

const listCompositeSources = (
  rows: readonly Row[],
  headerRows: readonly Row[],
  titleDates: TitleDates,
  columns: DateSource[],
): (DateSource | undefined)[] => {
  const findColumn = (trait: HeadingTrait): DateSource | undefined =>
    columns[findHeadingIndex(headerRows, trait) ?? -1];
  const yearColumn = mapSource(findColumn('year'), formatInteger);
  const monthColumn = mapSource(findColumn('month'), formatInteger);
  const year = yearColumn
    ? fillDown(yearColumn, rows)
    : createConstantSource(titleDates.year);
  const month = joinSources(year, '-', monthColumn);
  const day = joinSources(
    month ?? createConstantSource(titleDates.month),
    '-',
    mapSource(findColumn('day'), formatInteger),
  );
  return [
    day,
    month,
    monthColumn ? undefined : mapSource(yearColumn, text => `${text}-01-01`),
    mapSource(findColumn('timestamp'), formatNumericTimestamp),
    joinSources(columns[0], ' ', createConstantSource(titleDates.year)),
  ];
};

/**
 * Returns the source with the most distinct timestamps. `names` are the sheet
 * name and the file name, which may state the day, the month or the year.
 */
export const findDateSource = (
  rows: readonly Row[],
  names: string[],
): DateSource | undefined => {
  const probeIndexes = selectProbes(rows.map((_, index) => index));
  const selectBest = (
    candidates: (DateSource | undefined)[],
    isValid: (text: string) => boolean,
  ): DateSource | undefined => {
    const sources = candidates.filter(source => source !== undefined);
    const counts = sources.map(({ cellIndexes, getText }) => {
      const valueRowIndexes = probeIndexes.filter(
        rowIndex =>
          isValid(getText(rowIndex)) &&
          rows[rowIndex]?.some(
            (cell, index) => !cellIndexes.includes(index) && isNumberCell(cell),
          ),
      );
      return new Set(valueRowIndexes.map(getText)).size;
    });
    return sources[counts.indexOf(Math.max(1, ...counts))];
  };

  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerRows = topRows.filter(row => !row.some(isNumberCell));
  const titleRows = topRows.slice(
    0,
    topRows.findIndex(row => row.slice(1).some(isNumberCell)),
  );
  const titleDates = findTitleDates([
    joinCellTexts(titleRows.flat()),
    ...names,
  ]);
  const columns = listCellIndexes(selectProbes(rows)).map(index =>
    createColumnSource(rows, index),
  );
  const shortMonthColumns = columns
    .filter(({ getText }) => areShortMonths(probeIndexes.map(getText)))
    .map(column => mapSource(column, text => parseShortMonth(text) ?? text));

  const parseTimestamp = createTimestampParser();
  const isValidTimestamp = (text: string): boolean =>
    parseTimestamp(text) !== undefined;
  const date = selectBest(
    [
      ...columns,
      ...shortMonthColumns,
      ...listCompositeSources(rows, headerRows, titleDates, columns),
    ],
    isValidTimestamp,
  );
  const time =
    selectBest(
      columns,
      text => /[:m]/i.test(text) && parseTime(text) !== undefined,
    ) ??
    mapSource(
      columns[findHeadingIndex(headerRows, 'hour') ?? -1],
      text => `${text}:00`,
    );
  const dateTime = joinSources(
    date ?? createConstantSource(titleDates.date),
    ' ',
    time,
  );
  // A time column elsewhere in the row may be that of the day's peak.
  const isTimeAdjacent = date?.cellIndexes.some(index =>
    time?.cellIndexes.includes(index + 1),
  );
  return selectBest(
    isTimeAdjacent ? [dateTime, date] : [date, dateTime],
    isValidTimestamp,
  );
};
