import type { DateOrder, ParsedDate } from '../cells/dates';
import { hasTrait } from '../cells/headings';
import { parseNumber } from '../cells/numbers';
import { preferMatching } from '../collections';
import type { Series } from '../layout/listSeries';
import type { YieldColumn, YieldFile } from '../openYieldFile';
import type { MappingQuestion } from '../questions';
import { getCellText } from '../table/table';
import { createColumnQuestion, detectColumns } from './detectColumns';
import { listDateOrders } from './detectDateOrder';
import { detectDecimalMark } from './detectDecimalMark';
import { listValueKinds } from './detectKind';
import { detectRowPeriod } from './detectRowPeriod';
import type { YieldMapping } from './yieldMapping';
import { listUnits } from './yieldMapping';

type MappingResult =
  | { mapping: YieldMapping; question?: undefined }
  | { mapping: Partial<YieldMapping>; question: MappingQuestion };

const getOnlyOption = <Option>(options: Option[]): Option | undefined =>
  options.length === 1 ? options[0] : undefined;

/** Omits the months among days, which may label subtotals. */
const listDistinctDates = (columns: YieldColumn[]): ParsedDate[] => {
  const dates = new Set<ParsedDate>();
  for (const rows of new Set(columns.map(({ series }) => series.rows))) {
    rows.forEach(({ date }) => dates.add(date));
  }
  return preferMatching([...dates], ({ precision }) => precision === 'day');
};

const hasValidDate = ({ rows }: Series, dateOrder: DateOrder): boolean =>
  rows.some(({ date }) => date.epochDays[dateOrder] !== undefined);

const findAmbiguousNumber = ({
  rows,
  cellIndex,
}: Series): string | undefined => {
  const row = rows.find(
    ({ cells }) => parseNumber(cells[cellIndex])?.ambiguousMark,
  );
  return row && getCellText(row.cells[cellIndex]);
};

/**
 * Completes `choices` from the file, up to the first field that is ambiguous.
 * Each field depends on those before it.
 */
export const resolveMapping = (
  { columns, dateHeading }: YieldFile,
  choices: Partial<YieldMapping>,
): MappingResult => {
  const dates = listDistinctDates(columns);
  const dateOrders = listDateOrders(dates, dateHeading);
  const dateOrder = choices.dateOrder ?? getOnlyOption(dateOrders);
  if (
    !dateOrder ||
    !columns.every(({ series }) => hasValidDate(series, dateOrder))
  ) {
    const [example] = preferMatching(
      dates,
      ({ epochDays }) => epochDays.dayFirst !== epochDays.monthFirst,
    );
    return {
      mapping: choices,
      question: {
        code: 'dateOrder',
        example: example?.text ?? '',
        options: dateOrders,
      },
    };
  }

  const columnIds =
    choices.columnIds ?? detectColumns(columns, dateOrder).map(({ id }) => id);
  const selectedColumns = columns.filter(({ id }) => columnIds.includes(id));
  const [column] = selectedColumns;
  if (!column) {
    return {
      mapping: { ...choices, dateOrder },
      question: createColumnQuestion(columns),
    };
  }

  const { series } = column;
  const rowPeriod =
    choices.rowPeriod ??
    detectRowPeriod(
      series,
      listDistinctDates([column]),
      dateOrder,
      columns.some(({ label }) => hasTrait(label, 'counter')),
    );
  const units = listUnits(rowPeriod);
  const unit =
    choices.unit ??
    units.find(option =>
      selectedColumns.every(selected => selected.unit === option),
    );
  const mapping = { ...choices, dateOrder, columnIds, rowPeriod, unit };
  if (!unit) {
    return {
      mapping,
      question: {
        code: 'unit',
        example: column.sampleValues[0] ?? '',
        options: units,
      },
    };
  }

  const knownMark =
    choices.decimalMark ?? detectDecimalMark(column, columns, unit, rowPeriod);
  const example = knownMark
    ? undefined
    : selectedColumns
        .map(selected => findAmbiguousNumber(selected.series))
        .find(Boolean);
  if (example) {
    return {
      mapping,
      question: { code: 'decimalMark', example, options: [',', '.'] },
    };
  }
  const decimalMark = knownMark ?? '.';

  const kinds = listValueKinds(series, {
    dateOrder,
    unit,
    decimalMark,
    rowPeriod,
  });
  const kind = choices.kind ?? getOnlyOption(kinds);
  if (!kind) {
    return {
      mapping: { ...mapping, decimalMark },
      question: { code: 'kind', options: kinds },
    };
  }
  if (!rowPeriod && kind === 'energy') {
    return {
      mapping: { ...mapping, decimalMark, kind },
      question: {
        code: 'rowPeriod',
        options: ['day', 'month', 'quarter', 'year', 'sincePreviousRow'],
      },
    };
  }
  return {
    mapping: {
      columnIds,
      dateOrder,
      unit,
      decimalMark,
      kind,
      rowPeriod: rowPeriod ?? 'sincePreviousRow',
    },
  };
};
