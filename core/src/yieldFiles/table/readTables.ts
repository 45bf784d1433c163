import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { YieldFileError } from '../errors';
import { assertRowCount, assertYieldFileSize } from '../limits';
import type { ProgressCallback } from '../progress';
import { readDelimitedText } from './readDelimitedText';
import { hasScriptRecords, readScriptRecords } from './readScriptRecords';
import type { Table } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const FORMAT_PROBE_LENGTH = 4096;

const hasSignature = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, index) => bytes[index] === byte);

const assertLineCount = (text: string): void => {
  const lineEnd = text.includes('\n') ? '\n' : '\r';
  let index = text.indexOf(lineEnd);
  for (let lineCount = 1; index >= 0; lineCount += 1) {
    assertRowCount(lineCount);
    index = text.indexOf(lineEnd, index + 1);
  }
};

/** Chooses the parser by content, since portals mislabel their files. */
export const readTables = async (
  bytes: Uint8Array,
  onProgress: ProgressCallback,
): Promise<Table[]> => {
  assertYieldFileSize(bytes.length);
  await onProgress(0);

  const isZip = hasSignature(bytes, ZIP_SIGNATURE);
  if (isZip || hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    // Imported on demand, so that app start does not evaluate SheetJS.
    const { readWorkbook } = await import('./readWorkbook');
    return readWorkbook(bytes, { isZip });
  }

  // The WHATWG "decode" algorithm: UTF-8, or the encoding named by a BOM.
  const text = legacyHookDecode(bytes, 'utf-8');
  const head = text.slice(0, FORMAT_PROBE_LENGTH);
  if (head.includes('\0') || /^\s*(%PDF|<[!?a-z]|\[?\s*\{)/i.test(head)) {
    throw new YieldFileError({ code: 'unsupportedFormat' });
  }
  assertLineCount(text);
  const readRows = hasScriptRecords(head)
    ? readScriptRecords
    : readDelimitedText;
  const rows = await readRows(text.replace(/\r\n?/g, '\n'), onProgress);
  return [{ name: '', rows }];
};
