import { YieldFileError } from './errors';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_FILE_MEGABYTES = 60;
const MAX_UNPACKED_MEGABYTES = 50;
const MAX_ROW_COUNT = 1_200_000;
const MAX_CELL_COUNT = 12_000_000;
const MAX_COLUMN_COUNT = 1000;

const assertSize = (
  byteCount: number,
  code: 'fileTooLarge' | 'selectionTooLarge' | 'unpackedTooLarge',
  maxMegabytes: number,
): void => {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new YieldFileError({ code, maxMegabytes });
  }
};

/** Throws a YieldFileError. Call it before loading a file into memory. */
export const assertYieldFileSize = (byteCount: number): void =>
  assertSize(byteCount, 'fileTooLarge', MAX_FILE_MEGABYTES);

/** Files that are previewed together stay in memory, so they share one limit. */
export const assertSelectionSize = (byteCount: number): void =>
  assertSize(byteCount, 'selectionTooLarge', MAX_FILE_MEGABYTES);

export const assertUnpackedSize = (byteCount: number): void =>
  assertSize(byteCount, 'unpackedTooLarge', MAX_UNPACKED_MEGABYTES);

export const assertRowCount = (rowCount: number): void => {
  if (rowCount > MAX_ROW_COUNT) {
    throw new YieldFileError({
      code: 'tooManyRows',
      maxRowCount: MAX_ROW_COUNT,
    });
  }
};

export const assertCellCount = (cellCount: number): void => {
  if (cellCount > MAX_CELL_COUNT) {
    throw new YieldFileError({
      code: 'tooManyCells',
      maxCellCount: MAX_CELL_COUNT,
    });
  }
};

export const assertColumnCount = (columnCount: number): void => {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new YieldFileError({
      code: 'tooManyColumns',
      maxColumnCount: MAX_COLUMN_COUNT,
    });
  }
};
