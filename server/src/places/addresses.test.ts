import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  ATTRIBUTIONS_PATH,
  attributionsResponseSchema,
} from '@sonnensoll/core/places';
import { importContent } from '@sonnensoll/dev/server/demoTown/importContent';
import { importDemoGeodata } from '@sonnensoll/dev/server/demoTown/importDemoGeodata';
import { createZip } from '@sonnensoll/test/support/geodataFiles';
import { findHouse } from '@sonnensoll/test/support/geodataLookup';
import type { GeodataServer } from '@sonnensoll/test/support/geodataServer';
import { createGeodataServer } from '@sonnensoll/test/support/geodataServer';

import importer from '../cli/importers/addresses';

const HEADER =
  'nba;oid;qua;landschl;land;regbezschl;regbez;kreisschl;kreis;gmdschl;gmd;ottschl;ott;strschl;str;hnr;adz;zone;ostwert;nordwert';
const ROW =
  'N;ID1;A;11;Berlin;0;;00;;000;Berlin;0001;;00001;Teststraße;15;A;33;390000.000;5820000.000';
const POSITION = {
  lat: expect.closeTo(52.519, 3),
  lon: expect.closeTo(13.379, 3),
};

let server: GeodataServer;

beforeAll(async () => {
  server = await createGeodataServer();
  await importDemoGeodata(server);
});
beforeEach(() => server.pool.query('TRUNCATE addresses, street_lists'));
afterAll(() => server.close());

const importFile = (content: string | Uint8Array, fileName = 'adressen.txt') =>
  importContent(server, importer, fileName, content);

const findAddress = async (text = 'Teststr. 15a, Berlin') =>
  (await findHouse(server, text)).address;

const quoteFields = (line: string) => `"${line.replaceAll(';', '","')}"`;

const formatGeoJson = (properties: object) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [
      {
        properties,
        geometry: { type: 'Point', coordinates: [13.379, 52.519] },
      },
    ],
  });

describe('HK-DE import', () => {
  it.each([
    [
      'a header and postcodes',
      `${HEADER};postplz\r\n${ROW};10115\r\n`,
      '10115',
    ],
    ['postcodes without a header', `${ROW};10115;Berlin;;Mitte\n`, '10115'],
    ['a date in the postcode column', `${ROW};2026-07-01\n`, null],
    ['commas and quotes', [HEADER, ROW].map(quoteFields).join('\n'), null],
    ['decimal commas', ROW.replaceAll('.', ','), null],
  ])('reads a file with %s', async (_, content, postcode) => {
    await importFile(content);

    expect(await findAddress()).toMatchObject({ ...POSITION, postcode });
  });

  it('ignores the notes in an archive', async () => {
    const archive = createZip({ 'info.txt': 'Stand: 2026', 'hk.txt': ROW });

    expect(await importFile(archive, 'hk.zip')).toBe(
      '1 records imported, 0 skipped',
    );
  });

  it.each([
    ['the house number 0', ROW.replace(';15;A;', ';0;;')],
    ['no easting', ROW.replace('390000.000', '')],
    ['an artificial number', ROW.replace(';A;11;', ';C;08;')],
  ])('skips a row with %s', async (_, row) => {
    expect(await importFile(`${row}\n${ROW}`)).toBe(
      '1 records imported, 1 skipped',
    );
  });

  it('finds a street 20 km from the centre of its town', async () => {
    const distantRow = ROW.replace('Test', 'Rand').replace('390000', '410000');
    await importFile(`${ROW}\n${distantRow}`);

    expect(await findAddress('Randstr. 15a, Berlin')).toMatchObject({
      street: 'Randstraße',
    });
  });
});

describe('a second import', () => {
  const renamedRow = ROW.replace('Teststraße', 'Neue Allee');

  const listStreets = async () => {
    const { rows } = await server.pool.query<{ street: string }>(
      'SELECT street FROM addresses ORDER BY street',
    );
    return rows.map(({ street }) => street);
  };

  it('deletes an address that the new edition lacks', async () => {
    await importFile(ROW, 'hk_2025-07-01.txt');
    await importFile(renamedRow, 'hk_2026-07-01.txt');

    expect(await listStreets()).toEqual(['Neue Allee']);
  });

  it('keeps the addresses of another file in the same town', async () => {
    await importFile(ROW, 'bezirk1.txt');
    await importFile(renamedRow, 'bezirk2.txt');

    expect(await listStreets()).toEqual(['Neue Allee', 'Teststraße']);
  });

  it('keeps the addresses of another town from a file of the same name', async () => {
    await importFile(ROW);
    await importFile(renamedRow.replace('000;Berlin', '000;Teltow'));

    expect(await listStreets()).toEqual(['Neue Allee', 'Teststraße']);
  });
});

describe('GeoJSON import', () => {
  const content = formatGeoJson({ street: 'Teststraße', number: '15a' });

  it.each([
    { strname: 'Teststraße', hsnr: '15', hsnrzu: 'A' },
    { STR: 'Teststraße', HNR: 15, ADZ: 'a', PLZ: null },
    { 'addr:street': 'Teststraße', 'addr:housenumber': '15 a' },
  ])('reads the properties %j', async properties => {
    await importFile(formatGeoJson(properties), 'adressen.geojson');

    expect(await findAddress()).toMatchObject(POSITION);
  });

  it('rejects a truncated file', async () => {
    await expect(
      importFile(content.slice(0, -2), 'adressen.geojson'),
    ).rejects.toThrow(/Parser/);
  });

  it('takes the attribution from a note in the archive', async () => {
    const note = 'Quelle: Testamt\r\nLizenz: CC0\r\n';
    await importFile(
      createZip({ 'a.geojson': content, 'a.txt': note }),
      'a.zip',
    );

    const { attributions } = attributionsResponseSchema.parse(
      await server.getJson(ATTRIBUTIONS_PATH),
    );
    expect(attributions).toContainEqual(
      expect.objectContaining({ provider: 'Testamt', license: 'CC0' }),
    );
  });
});
