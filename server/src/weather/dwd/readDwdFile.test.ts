import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createZip } from '@sonnensoll/dev/server/weather/dwdFormats';

import { parseListing } from './parseListing';
import { parseProductFile } from './parseProductFile';
import { readDwdFile } from './readDwdFile';

const DUETT_HEADER = 'STATIONS_ID;MESS_DATUM;QN_952;FG_DUETT;FG_UN_DUETT;eor';
const DUETT_TEXT = `${DUETT_HEADER}\r\n  18001;2025060111;  503;  180;  9;eor\r\n  18001;2025060112;  503;  216;  9;eor\r\n`;
const GRID_TEXT =
  'NCOLS 2\nNROWS 2\nXLLCORNER 3280500\nYLLCORNER 5237500\nCELLSIZE 1000\nNODATA_VALUE -999\n-999 150.5\n160 170\n';
const LIST_HEADER =
  'Stations_id von_datum bis_datum Stationshoehe geoBreite geoLaenge Stationsname Bundesland Abgabe\r\r\n--- ---\r\r\n';

const readText = (text: string) => readDwdFile(Buffer.from(text, 'latin1'));

describe('product files', () => {
  test.each([
    ['duett', DUETT_HEADER, '7;2025060111;503;36;9;eor', '2025-06-01T11:00Z'],
    [
      '10min',
      'STATIONS_ID;MESS_DATUM;  QN;DS_10;GS_10;SD_10;LS_10;eor',
      '7;202506011110;3;1.0;36.0;0.1;-999;eor',
      '2025-06-01T11:10Z',
    ],
    [
      'hourly',
      'STATIONS_ID;MESS_DATUM;QN_592;ATMO_LBERG;FD_LBERG;FG_LBERG;SD_LBERG;ZENIT;MESS_DATUM_WOZ;eor',
      '7;2025060111:28;1;-999;1.0;36.0;60;30.1;2025060112:00;eor',
      '2025-06-01T11:28Z',
    ],
    [
      'daily',
      'STATIONS_ID;MESS_DATUM;QN_592;ATMO_STRAHL;FD_STRAHL;FG_STRAHL;SD_STRAHL;eor',
      '7;20250601;1;-999;1.00;36.00;2.7;eor',
      '2025-06-01T00:00Z',
    ],
  ])(
    'converts %s global radiation to Wh/m²',
    async (product, header, row, time) => {
      const file = await parseProductFile(`${header}\n${row}`);

      expect(file).toMatchObject({ product, stationId: 7 });
      expect(file.whM2ByTimestamp.get(Date.parse(time))).toBeCloseTo(100);
    },
  );

  test.each(['-999', '-9999', '9999'])(
    'reads the value %s as missing',
    async value => {
      const file = await parseProductFile(
        `${DUETT_HEADER}\n7;2025060111;500;${value};-999;eor`,
      );

      expect([...file.whM2ByTimestamp.values()]).toEqual([null]);
    },
  );

  test.each([
    ['18001;2025060113;503;18', /line 4: truncated/],
    ['18001;2025060113;503;;9;eor', /line 4: FG_DUETT is ""/],
    ['18001;2025023013;503;18;9;eor', /line 4: MESS_DATUM/],
    ['18002;2025060113;503;18;9;eor', /rows of 1 station, found 2/],
  ])('rejects a file with the row %s', async (row, message) => {
    await expect(readText(DUETT_TEXT + row)).rejects.toThrow(message);
  });

  test('truncation at any offset never changes a value', async () => {
    const { whM2ByTimestamp } = await parseProductFile(DUETT_TEXT);

    for (let length = 0; length <= DUETT_TEXT.length; length += 1) {
      const file = await parseProductFile(DUETT_TEXT.slice(0, length)).catch(
        () => undefined,
      );
      expect([...whM2ByTimestamp]).toEqual(
        expect.arrayContaining([...(file?.whM2ByTimestamp ?? [])]),
      );
    }
  });
});

describe('zip archives', () => {
  const archive = createZip('produkt_fg_duett.txt', DUETT_TEXT);

  test('gives the same result as the unpacked file', async () => {
    expect(await readDwdFile(archive)).toEqual(await readText(DUETT_TEXT));
  });

  test('rejects a truncated archive', async () => {
    await expect(readDwdFile(archive.subarray(0, -30))).rejects.toThrow(
      /cannot unpack/,
    );
  });

  test('rejects an archive without a relevant member', async () => {
    await expect(readDwdFile(createZip('readme.txt', 'text'))).rejects.toThrow(
      /has no produkt/,
    );
  });

  test('a corrupted byte never changes the result', async () => {
    const expected = await readDwdFile(archive);

    await fc.assert(
      fc.asyncProperty(
        fc.nat(archive.length - 1),
        fc.integer({ min: 48, max: 57 }),
        async (offset, digit) => {
          const corrupted = Buffer.from(archive).fill(
            digit,
            offset,
            offset + 1,
          );
          expect(await readDwdFile(corrupted).catch(() => expected)).toEqual(
            expected,
          );
        },
      ),
    );
  });
});

describe('stations', () => {
  test('reads a list with Latin-1 names and a negative elevation', async () => {
    const line =
      '00044 20070208 20250528   -2   52.9336    8.2370 Bad Großen, Ost   Niedersachsen  Frei\r\r\n';

    expect(await readText(LIST_HEADER + line)).toEqual([
      {
        kind: 'stationList',
        stations: [{ stationId: 44, elevationM: -2, lat: 52.9336, lon: 8.237 }],
      },
    ]);
  });

  test('rejects a list that ends within a longitude', async () => {
    await expect(
      readText(`${LIST_HEADER}00044 20070208 20250528 44 52.9336 8.2`),
    ).rejects.toThrow(/line 3/);
  });

  test('takes the latest site from the geography metadata', async () => {
    const text =
      'Stations_id;Stationshoehe;Geogr.Breite;Geogr.Laenge;von_datum;bis_datum;Stationsname\n7;90.0;49.1;8.1;19500101;19991231;A\n7;96.5;49.2;8.2;20000101;  ;A\n';

    expect(await readText(text)).toEqual([
      {
        kind: 'geography',
        station: { stationId: 7, elevationM: 96.5, lat: 49.2, lon: 8.2 },
      },
    ]);
  });
});

describe('grids', () => {
  test.each(['', '[header]\nJahr=2020\n[ASCII-Raster-Format]\n'])(
    'reads a grid after the preamble %j',
    async preamble => {
      expect(await readText(preamble + GRID_TEXT)).toEqual([
        {
          kind: 'grid',
          grid: {
            westM: 3_280_500,
            northM: 5_239_500,
            cellSizeM: 1000,
            rows: [
              [null, 150.5],
              [160, 170],
            ],
          },
        },
      ]);
    },
  );

  test('rejects a grid that lacks cells', async () => {
    await expect(readText(GRID_TEXT.slice(0, -5))).rejects.toThrow(/truncated/);
  });
});

describe('directory listings', () => {
  const listing =
    '<html><h1>Index of /a/</h1><pre><a href="../">../</a>\n<a href="long_name.zip">long..&gt;</a> 29-Mar-2025 08:55     70523\n</pre></html>';

  test('reads the full name, time and size of each file', () => {
    expect(parseListing(listing)).toEqual([
      { name: 'long_name.zip', fingerprint: '29-Mar-2025 08:55 70523' },
    ]);
  });

  test('rejects a truncated listing', () => {
    expect(() => parseListing(listing.slice(0, -20))).toThrow(/not a complete/);
  });
});

test('rejects arbitrary bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async bytes => {
      await expect(readDwdFile(Buffer.from(bytes))).rejects.toThrow(
        /unknown format|cannot unpack/,
      );
    }),
  );
});
