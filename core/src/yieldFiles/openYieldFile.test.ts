import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { addDays } from '../calendar';
import { YieldFileError } from './errors';
import { openYieldFile } from './openYieldFile';
import { importKwh, previewContent } from './testSupport';

const createWorkbook = (
  sheets: Record<string, unknown[][]>,
  bookType: 'xlsx' | 'xls' | 'ods' = 'xlsx',
) => {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
};

const createArchive = (byteCount: number, declaredByteCount: number) => {
  const archive = Buffer.from(
    zipSync({ 'sheet.xml': new Uint8Array(byteCount) }),
  );
  const centralHeaderOffset = archive.indexOf('PK\x01\x02');
  archive.writeUInt32LE(declaredByteCount, centralHeaderOffset + 24);
  return archive;
};

describe('workbooks', () => {
  const HEADER = ['Datum', 'Ertrag (kWh)'];

  it.each(['xlsx', 'xls', 'ods'] as const)(
    'reads date and number cells from %s',
    async bookType => {
      const dateCell = { t: 'n', v: 45444, z: 'm/d/yy' };
      const bytes = createWorkbook(
        { Daten: [HEADER, [dateCell, 21.688]] },
        bookType,
      );
      expect(await importKwh(bytes)).toEqual({ '2024-06-01': 21.688 });
    },
  );

  it('joins one sheet per year', async () => {
    const bytes = createWorkbook({
      Info: [['Unsere Anlage']],
      2023: [HEADER, ['31.12.2023', 5]],
      2024: [HEADER, ['1.1.2024', 4]],
    });
    expect(await importKwh(bytes)).toEqual({
      '2023-12-31': 5,
      '2024-01-01': 4,
    });
  });
});

it.each([
  ['utf8', '\ufeff'],
  ['utf16le', '\ufeff'],
  ['latin1', ''],
] as const)('reads %s text', async (encoding, byteOrderMark) => {
  const bytes = Buffer.from(
    `${byteOrderMark}Monat;Erträge kWh\nMärz 2024;500`,
    encoding,
  );
  expect(await importKwh(bytes)).toEqual({ '2024-03-01/2024-03-31': 500 });
});

it('lists the columns with sample values', async () => {
  const { columns } = await openYieldFile(
    Buffer.from('Datum;Notiz;PV (Wh)\n1.6.2024;neu;0\n2.6.2024;;700'),
  );
  expect(columns).toMatchObject([
    { id: 0, label: 'PV (Wh)', unit: 'Wh', sampleValues: ['700'] },
  ]);
});

describe('a file of several chunks', () => {
  const createLines = (note: string) => [
    'Datum;Ertrag kWh;Notiz',
    ...Array.from(
      { length: 1500 },
      (_, index) => `${addDays('2020-01-01', index)};7;${note}`,
    ),
  ];

  it('keeps quoted line breaks together', async () => {
    const lines = createLines(`"${'note\n'.repeat(100)}"`);
    expect(Object.keys(await importKwh(lines))).toHaveLength(1500);
  });

  it('reports ascending progress up to 1', async () => {
    const lines = createLines('note '.repeat(100));
    const fractions: number[] = [];
    await openYieldFile(Buffer.from(lines.join('\n')), {
      onProgress: async fraction => void fractions.push(fraction),
    });
    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([
      ...fractions.slice(0, -1).sort((a, b) => a - b),
      1,
    ]);
  });
});

describe('bad input', () => {
  it.each<[string, () => string | Uint8Array]>([
    ['fileTooLarge', () => new Uint8Array(60_000_001)],
    ['tooManyRows', () => '\n'.repeat(1_200_001)],
    ['tooManyColumns', () => `1.6.2024${';1'.repeat(1001)}`],
    [
      'unpackedTooLarge',
      () => zipSync({ 'sheet.xml': new Uint8Array(50_000_001) }, { level: 0 }),
    ],
    [
      'unreadableWorkbook',
      () => createWorkbook({ Daten: [[1]] }).slice(0, 500),
    ],
    ['unsupportedFormat', () => '%PDF-1.7'],
    ['unbalancedQuote', () => 'Datum;kWh\n1.6.2024;5\n2.6.2024;"6\n3.6.2024;7'],
    ['noDatedValues', () => ''],
  ])('is refused with %s', async (code, createContent) => {
    await expect(previewContent(createContent())).rejects.toMatchObject({
      problem: { code },
    });
  });

  it('stops inflating an archive that understates its size', async () => {
    await expect(
      openYieldFile(createArchive(100_000, 10)),
    ).rejects.toMatchObject({ cause: expect.any(RangeError) });
  });

  it('fails only with a YieldFileError', async () => {
    const cell = fc.constantFrom(
      '',
      'Datum',
      'Jahr',
      'Monat',
      'PV kWh',
      'PV W',
      'Stand Wh',
      'Mai',
      '2024',
      '1.6.2024',
      '06/13/24',
      '2024-07',
      '12:00',
      '0',
      '5',
      '-3',
      '1.234',
      '1e999',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(cell, { maxLength: 4 })),
        async rows => {
          await previewContent(rows.map(row => row.join(';'))).catch(error =>
            expect(error).toBeInstanceOf(YieldFileError),
          );
        },
      ),
      { numRuns: 300 },
    );
  });
});
