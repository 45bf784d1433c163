import type { ColumnRole } from './cells/headings';
import { findHeadingUnit, getColumnRole } from './cells/headings';
import type { ParsedNumber } from './cells/numbers';
import { parseNumber } from './cells/numbers';
import type { YieldUnit } from './cells/units';
import { preferMatching, selectProbes } from './collections';
import { YieldFileError } from './errors';
import type { Series } from './layout/listSeries';
import { listSeries } from './layout/listSeries';
import type { DatedTable } from './layout/readDatedTable';
import { readDatedTable } from './layout/readDatedTable';
import type { ProgressCallback } from './progress';
import { ignoreProgress, scaleProgress } from './progress';
import { readTables } from './table/readTables';
import { getCellText, joinCellTexts } from './table/table';

/** A column of numbers that the user can choose as the yield. */
export interface YieldColumn {
  /** The index in `YieldFile.columns`. */
  id: number;
  /** Empty if the file has no header. */
  label: string;
  role: ColumnRole;
  /** The unit that the heading or the cells state. */
  unit: YieldUnit | undefined;
  /** A few cells as written in the file, other than zero if possible. */
  sampleValues: string[];
  /** Internal to the reader. */
  series: Series;
  /** Internal to the reader. */
  probes: ParsedNumber[];
}

/** Holds every row of the file, so keep it out of Redux and route params. */
export interface YieldFile {
  dateHeading: string;
  /** The first date as written in the file. */
  sampleDate: string;
  columns: YieldColumn[];
}

interface OpenOptions {
  /** Supplies the date, month or year if the rows lack it. */
  fileName?: string;
  onProgress?: ProgressCallback;
}

const SAMPLE_VALUE_COUNT = 3;

const describeColumn = (
  series: Series,
  id: number,
  seriesList: Series[],
): YieldColumn => {
  const { heading, qualifier, cellIndex, rows } = series;
  const numberCells = selectProbes(rows).flatMap(({ cells }) => {
    const number = parseNumber(cells[cellIndex]);
    return number ? { number, text: getCellText(cells[cellIndex]) } : [];
  });
  const probes = numberCells.map(({ number }) => number);
  const isHeadingShared = seriesList.some(
    other => other !== series && other.heading === heading,
  );
  return {
    id,
    label: isHeadingShared ? joinCellTexts([qualifier, heading]) : heading,
    role: getColumnRole(heading),
    unit: findHeadingUnit(heading) ?? probes.find(({ unit }) => unit)?.unit,
    sampleValues: preferMatching(
      numberCells,
      ({ number }) => number.values['.'] !== 0,
    )
      .slice(0, SAMPLE_VALUE_COUNT)
      .map(({ text }) => text),
    series,
    probes,
  };
};

/** Parses a CSV, Excel or Solar-Log file. Rejects with a YieldFileError. */
export const openYieldFile = async (
  bytes: Uint8Array,
  { fileName = '', onProgress = ignoreProgress }: OpenOptions = {},
): Promise<YieldFile> => {
  const tables = await readTables(bytes, scaleProgress(onProgress, 0, 2));
  const onDateProgress = scaleProgress(onProgress, 1, 2);
  const datedTables: DatedTable[] = [];
  for (const [index, table] of tables.entries()) {
    const datedTable = await readDatedTable(
      table,
      fileName,
      scaleProgress(onDateProgress, index, tables.length),
    );
    if (datedTable) {
      datedTables.push(datedTable);
    }
  }
  const columns = listSeries(datedTables).map(describeColumn);
  if (!datedTables[0] || columns.length === 0) {
    throw new YieldFileError({ code: 'noDatedValues' });
  }
  const { dateHeading, rows } = datedTables[0];
  return { dateHeading, sampleDate: rows[0]?.date.text ?? '', columns };
};
