import { groupBy } from '../../collections';
import { sumBy } from '../../math';
import { getColumnRole, hasTrait } from '../cells/headings';
import { isNumberCell } from '../cells/numbers';
import { selectProbes } from '../collections';
import { assertColumnCount } from '../limits';
import { getCellText } from '../table/table';
import { detectSign } from './detectSign';
import type { DatedRow, DatedTable, UndatedRow } from './readDatedTable';

/** One quantity over time: a column, or one device's rows of a column. */
export interface Series {
  heading: string;
  /** The device or sheet that distinguishes series with the same heading. */
  qualifier: string;
  cellIndex: number;
  /** The factor that makes generation positive. */
  sign: 1 | -1;
  qualityCellIndex: number | undefined;
  rows: DatedRow[];
  undatedRows: UndatedRow[];
}

/** In long format, a key column says which device or sensor a row is from. */
const findKeyIndex = ({ headings, rows }: DatedTable): number | undefined =>
  [...headings]
    .filter(([, heading]) => hasTrait(heading, 'deviceKey'))
    .map(([cellIndex]) => {
      const keys = selectProbes(rows).map(({ cells }) =>
        getCellText(cells[cellIndex]),
      );
      return { cellIndex, keys, keyCount: new Set(keys).size };
    })
    .filter(
      ({ keys, keyCount }) =>
        !keys.some(isNumberCell) || keyCount <= keys.length / 2,
    )
    .sort((a, b) => b.keyCount - a.keyCount)[0]?.cellIndex;

const isSensorId = (key: string): boolean => /^[a-z_]+[.:]\w+$/.test(key);

/** Devices that share no date are one series: one replaced the other. */
const groupRowsByKey = (
  rows: DatedRow[],
  keyIndex: number | undefined,
): Map<string, DatedRow[]> => {
  if (keyIndex === undefined) {
    return new Map([['', rows]]);
  }
  const rowsByKey = groupBy(rows, ({ cells }) => getCellText(cells[keyIndex]));
  const countDates = (group: DatedRow[]): number =>
    new Set(group.map(({ date }) => date)).size;
  const areConcurrent =
    sumBy([...rowsByKey.values()], countDates) > countDates(rows);
  return areConcurrent || [...rowsByKey.keys()].some(isSensorId)
    ? rowsByKey
    : new Map([['', rows]]);
};

const listTableSeries = (table: DatedTable): Series[] => {
  const keyIndex = findKeyIndex(table);
  const keyHeading = table.headings.get(keyIndex ?? -1) ?? '';
  const rowsByKey = groupRowsByKey(table.rows, keyIndex);
  const headings = [...table.headings].filter(
    ([cellIndex]) => cellIndex !== keyIndex,
  );
  assertColumnCount(rowsByKey.size * headings.length);
  const qualityCellIndex = headings.find(([, heading]) =>
    hasTrait(heading, 'quality'),
  )?.[0];

  return [...rowsByKey].flatMap(([key, rows]) =>
    headings
      .filter(([cellIndex]) =>
        rows.some(({ cells }) => isNumberCell(cells[cellIndex])),
      )
      .map(([cellIndex, heading]) => {
        // Under a heading such as "state", a sensor's ID names the quantity.
        const isNamedByKey =
          isSensorId(key) && getColumnRole(heading) === 'generic';
        const deviceName = isNamedByKey ? '' : `${keyHeading} ${key}`;
        return {
          heading: isNamedByKey ? `${key} ${heading}` : heading,
          qualifier: rowsByKey.size > 1 ? deviceName : table.name,
          cellIndex,
          sign: detectSign(rows, cellIndex),
          qualityCellIndex,
          rows,
          undatedRows: table.undatedRows,
        };
      }),
  );
};

const isContinuation = (series: Series, next: Series): boolean => {
  if (series.heading !== next.heading || series.cellIndex !== next.cellIndex) {
    return false;
  }
  // A counter's sheet may start with the last reading of the previous sheet.
  const dateTexts = new Set(series.rows.map(({ date }) => date.text));
  const sharedRowCount = next.rows.filter(({ date }) =>
    dateTexts.has(date.text),
  ).length;
  return sharedRowCount <= 1 && sharedRowCount < next.rows.length;
};

/** Joins sheets that continue each other, such as one sheet per year. */
export const listSeries = (tables: DatedTable[]): Series[] => {
  const seriesList: Series[] = [];
  for (const table of tables) {
    const earlierSeries = [...seriesList];
    for (const next of listTableSeries(table)) {
      const series = earlierSeries.find(candidate =>
        isContinuation(candidate, next),
      );
      if (series) {
        series.rows = series.rows.concat(next.rows);
        series.undatedRows = series.undatedRows.concat(next.undatedRows);
      } else {
        seriesList.push(next);
      }
    }
    assertColumnCount(seriesList.length);
  }
  return seriesList;
};
