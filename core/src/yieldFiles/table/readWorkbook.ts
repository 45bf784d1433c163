import type { CellObject, WorkBook } from '@e965/xlsx';
import { read, SSF } from '@e965/xlsx';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { MS_PER_DAY } from '../../calendar';
import { sumBy } from '../../math';
import { formatSerialDate } from '../cells/timestamps';
import { memoize } from '../collections';
import { YieldFileError } from '../errors';
import { assertCellCount, assertRowCount, assertUnpackedSize } from '../limits';
import type { Cell, Table } from './table';

interface SparseSheet {
  name: string;
  rows: ((CellObject | undefined)[] | undefined)[];
}

const INFLATE_CHUNK_BYTES = 4096;
const DATE_1904_OFFSET_DAYS =
  (Date.UTC(1904, 0, 1) - Date.UTC(1899, 11, 30)) / MS_PER_DAY;

const numberFormats = SSF as { is_date: (format: string) => boolean };

/** SheetJS inflates without a limit, so the size is verified beforehand. */
const assertArchiveSize = (bytes: Uint8Array): void => {
  let declaredByteCount = 0;
  unzipSync(bytes, {
    filter: entry => {
      declaredByteCount += entry.originalSize;
      return false;
    },
  });
  assertUnpackedSize(declaredByteCount);

  let inflatedByteCount = 0;
  const archive = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      inflatedByteCount += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += INFLATE_CHUNK_BYTES) {
    archive.push(bytes.subarray(start, start + INFLATE_CHUNK_BYTES));
    if (inflatedByteCount > declaredByteCount) {
      throw new RangeError(
        `Archive exceeds its declared size of ${declaredByteCount} bytes`,
      );
    }
  }
};

const parseWorkbook = (bytes: Uint8Array, isZip: boolean): WorkBook => {
  try {
    if (isZip) {
      assertArchiveSize(bytes);
    }
    return read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (cause) {
    throw cause instanceof YieldFileError
      ? cause
      : new YieldFileError({ code: 'unreadableWorkbook' }, { cause });
  }
};

export const readWorkbook = (
  bytes: Uint8Array,
  { isZip }: { isZip: boolean },
): Table[] => {
  const workbook = parseWorkbook(bytes, isZip);
  const offsetDays = workbook.Workbook?.WBProps?.date1904
    ? DATE_1904_OFFSET_DAYS
    : 0;
  const isDateFormat = memoize(numberFormats.is_date);

  const convertCell = (cell: CellObject | undefined): Cell => {
    if (cell?.t !== 'n' || typeof cell.v !== 'number') {
      return typeof cell?.v === 'string' ? cell.v : '';
    }
    if (typeof cell.z !== 'string' || !isDateFormat(cell.z)) {
      return cell.v;
    }
    const timestamp = formatSerialDate(cell.v + offsetDays);
    const isTimeOfDay = cell.v < 1;
    return isTimeOfDay
      ? timestamp.slice(11)
      : timestamp.replace(' 00:00:00', '');
  };

  const sheets: SparseSheet[] = workbook.SheetNames.map(name => ({
    name,
    rows: workbook.Sheets[name]?.['!data'] ?? [],
  }));
  assertRowCount(sumBy(sheets, ({ rows }) => rows.length));
  assertCellCount(
    sumBy(sheets, ({ rows }) => sumBy(rows, row => row?.length ?? 0)),
  );
  return sheets.map(({ name, rows }) => ({
    name,
    rows: Array.from(rows, row => Array.from(row ?? [], convertCell)),
  }));
};
