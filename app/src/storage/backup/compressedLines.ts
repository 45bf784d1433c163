import { concatBytes } from '@noble/hashes/utils.js';
import { DecodeUTF8, Deflate, Inflate, strToU8 } from 'fflate';

import type { Bytes } from '@/types/accountServices';
import { createYielder } from '@/utils/createYielder';

import { assertSizeLimit } from './BackupError';

/** Enforced in both directions, so that every backup written can be restored. */
export const MAX_UNPACKED_BYTES = 128 * 1024 * 1024;

// Each step takes a few milliseconds in an interpreter.
const DEFLATE_STEP_BYTES = 8000;
const INFLATE_STEP_BYTES = 4096;

/** Joins `lines` with line feeds and compresses them as raw DEFLATE. */
export const compressLines = async (
  lines: Iterable<string>,
  yieldIfDue = createYielder(),
): Promise<Bytes> => {
  const outputParts: Uint8Array[] = [];
  const deflate = new Deflate({ level: 1 }, part => outputParts.push(part));
  let unpackedByteCount = 0;
  for (const line of lines) {
    const bytes = strToU8(`${line}\n`);
    unpackedByteCount += bytes.length;
    assertSizeLimit(unpackedByteCount, MAX_UNPACKED_BYTES);
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_STEP_BYTES) {
      deflate.push(bytes.subarray(offset, offset + DEFLATE_STEP_BYTES));
      // Otherwise fflate buffers the first 96 KiB and compresses them in one step.
      deflate.flush();
      await yieldIfDue();
    }
  }
  deflate.push(new Uint8Array(), true);
  return concatBytes(...outputParts);
};

/** The inverse of `compressLines`. Throws if `compressed` is malformed. */
export const decompressLines = async (
  compressed: Uint8Array,
): Promise<string[]> => {
  const yieldIfDue = createYielder();
  const lines: string[] = [];
  let currentLine = '';
  const decoder = new DecodeUTF8(text => {
    const [continuation = '', ...nextLines] = text.split('\n');
    currentLine += continuation;
    for (const nextLine of nextLines) {
      if (currentLine !== '') {
        lines.push(currentLine);
      }
      currentLine = nextLine;
    }
  });
  let unpackedByteCount = 0;
  const inflate = new Inflate((bytes, isFinal) => {
    unpackedByteCount += bytes.length;
    assertSizeLimit(unpackedByteCount, MAX_UNPACKED_BYTES);
    decoder.push(bytes, isFinal);
  });
  for (
    let offset = 0;
    offset < compressed.length;
    offset += INFLATE_STEP_BYTES
  ) {
    const endOffset = offset + INFLATE_STEP_BYTES;
    inflate.push(
      compressed.subarray(offset, endOffset),
      endOffset >= compressed.length,
    );
    await yieldIfDue();
  }
  return lines;
};
