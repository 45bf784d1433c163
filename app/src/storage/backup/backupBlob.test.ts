import { createHash } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { webCryptoCipher as cipher } from '@sonnensoll/dev/client/browser/webCryptoCipher';

import type { Bytes } from '@/types/accountServices';

import { unpackBackup } from './backupBlob';
import {
  compressLines,
  decompressLines,
  MAX_UNPACKED_BYTES,
} from './compressedLines';
import { encryptPayload } from './envelope';

const CODE = 'AAAA-AAAA-AAAA-AAAA-AAAA-AAAA';
const MAGIC_LENGTH = 10;
const CHECKSUM_OFFSET = 19;
const MANIFEST = { createdAtMs: 0, systems: [], preferences: {} };
const CHUNK = {
  seriesName: 'meterReadings',
  systemId: 'house',
  period: '2026',
  rows: { '-03-01': [7] },
};

const createBlob = async (chunk: unknown = CHUNK) =>
  encryptPayload(
    cipher,
    CODE,
    await compressLines([MANIFEST, chunk].map(line => JSON.stringify(line))),
  );

const getFailureReason = (blob: Bytes, code = CODE) =>
  unpackBackup(cipher, code, blob).catch(error => error.reason);

test('lines survive compression', async () => {
  const lines = fc.array(
    fc
      .tuple(fc.string({ unit: 'grapheme' }), fc.nat(2000))
      .map(([text, count]) => JSON.stringify(text.repeat(count))),
  );
  await fc.assert(
    fc.asyncProperty(lines, async expectedLines => {
      const compressed = await compressLines(expectedLines);
      expect(await decompressLines(compressed)).toEqual(expectedLines);
      expect(inflateRawSync(compressed).toString().trim()).toBe(
        expectedLines.join('\n'),
      );
    }),
    { numRuns: 30 },
  );
});

// On Android, the decrypted buffer may be longer than the plaintext.
test('zero bytes after the compressed stream are ignored', async () => {
  const compressed = await compressLines(['first', 'second']);
  const padded = Buffer.concat([compressed, Buffer.alloc(5000)]);

  expect(await decompressLines(padded)).toEqual(['first', 'second']);
});

test('a wrong code is reported as such', async () => {
  expect(
    await getFailureReason(await createBlob(), CODE.replace('A', 'B')),
  ).toBe('wrongCode');
});

test('any changed byte is reported as damage', async () => {
  const blob = await createBlob();
  for (let offset = MAGIC_LENGTH; offset < blob.length; offset += 1) {
    const damagedBlob = blob.map((byte, index) =>
      index === offset ? byte ^ 1 : byte,
    );
    expect(await getFailureReason(damagedBlob)).toBe('damaged');
  }
});

test('any truncation is reported as damage', async () => {
  const blob = await createBlob();
  for (let length = MAGIC_LENGTH; length < blob.length; length += 1) {
    expect(await getFailureReason(blob.slice(0, length))).toBe('damaged');
  }
});

test('arbitrary bytes are not a backup', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async bytes => {
      expect(await getFailureReason(new Uint8Array(bytes))).toBe('notABackup');
    }),
  );
});

test('a higher format version is reported as too new', async () => {
  const blob = await createBlob();
  blob[MAGIC_LENGTH] = 2;
  const digest = createHash('sha256')
    .update(blob.subarray(0, CHECKSUM_OFFSET))
    .digest();
  blob.set(digest.subarray(0, 4), CHECKSUM_OFFSET);

  expect(await getFailureReason(blob)).toBe('tooNew');
});

test('an unknown series is reported as too new', async () => {
  const blob = await createBlob({ ...CHUNK, seriesName: 'heatPump' });
  expect(await getFailureReason(blob)).toBe('tooNew');
});

test.each([
  { rows: { '-03-01': 7 } },
  { rows: { '-02-30': [7] } },
  { period: '2026-03', rows: { '-01': [7] } },
])('a chunk with %j is reported as damage', async changes => {
  const blob = await createBlob({ ...CHUNK, ...changes });
  expect(await getFailureReason(blob)).toBe('damaged');
});

test('a small blob that unpacks beyond the limit is refused', async () => {
  const payload = deflateRawSync(Buffer.alloc(MAX_UNPACKED_BYTES + 1), {
    level: 1,
  });
  const blob = await encryptPayload(cipher, CODE, new Uint8Array(payload));

  expect(await getFailureReason(blob)).toBe('tooLarge');
});
