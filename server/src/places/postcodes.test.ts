import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {
  createPlaceIndex,
  matchPlaces,
  PLACES_PATH,
} from '@sonnensoll/core/places';
import { importContent } from '@sonnensoll/dev/server/demoTown/importContent';
import { importDemoGeodata } from '@sonnensoll/dev/server/demoTown/importDemoGeodata';
import type { GeodataServer } from '@sonnensoll/test/support/geodataServer';
import { createGeodataServer } from '@sonnensoll/test/support/geodataServer';

import importer from '../cli/importers/postcodes';

let server: GeodataServer;

beforeAll(async () => {
  server = await createGeodataServer();
  await importDemoGeodata(server);
});
afterAll(() => server.close());

const formatRow = (
  postcode: string,
  town: string,
  stateCode = 'BY',
  accuracy = '4',
) =>
  `DE\t${postcode}\t${town}\tBavaria\t${stateCode}\t\t\t\t09679\t49.7\t9.9\t${accuracy}\n`;

const importRows = (...rows: string[]) =>
  importContent(server, importer, 'DE.txt', rows.join(''));

const findPlaces = async (text: string) => {
  const response = await server.app.inject(PLACES_PATH);
  return matchPlaces(createPlaceIndex(response.json()), text);
};

describe('postcode import', () => {
  it('answers 503 before the first import', async () => {
    const emptyServer = await createGeodataServer();
    onTestFinished(() => emptyServer.close());

    expect((await emptyServer.app.inject(PLACES_PATH)).statusCode).toBe(503);
  });

  it('serves an imported place with the German name of its state', async () => {
    await importRows(formatRow('97001', 'Ahornfeld'));

    expect(await findPlaces('97001')).toMatchObject([
      { town: 'Ahornfeld', state: 'Bayern', lat: 49.7, lon: 9.9 },
    ]);
  });

  it('skips large customers but not towns without an accuracy', async () => {
    const summary = await importRows(
      formatRow('97002', 'Niederkassel', 'BY', ''),
      formatRow('97003', 'Muster Versand', '02', ''),
      formatRow('97004', 'Muster GmbH', 'BY', ''),
    );

    expect(summary).toBe('1 records imported, 2 skipped');
  });

  it('replaces the towns of a postcode that is imported again', async () => {
    await importRows(formatRow('97005', 'Altname'));
    await importRows(formatRow('97005', 'Neuname'));

    expect(await findPlaces('97005')).toMatchObject([{ town: 'Neuname' }]);
  });

  it('imports nothing from a truncated file', async () => {
    await expect(
      importRows(formatRow('97006', 'Birkenau'), 'DE\t97007\tBuch'),
    ).rejects.toThrow('truncated');
    expect(await findPlaces('97006')).toEqual([]);
  });

  it('rejects a file that is not UTF-8', async () => {
    const content = Buffer.from(formatRow('97008', 'Mühlfeld'), 'latin1');

    await expect(
      importContent(server, importer, 'DE.txt', content),
    ).rejects.toThrow('not valid UTF-8');
  });
});

describe('places endpoint', () => {
  const revalidate = async (etag?: string) => {
    const headers = { 'if-none-match': etag };
    return (await server.app.inject({ url: PLACES_PATH, headers })).statusCode;
  };

  it('keeps its ETag when the same data is imported again', async () => {
    const { headers } = await server.app.inject(PLACES_PATH);
    await importDemoGeodata(server);

    expect(await revalidate(headers.etag)).toBe(304);
  });

  it('changes its ETag when the data changes', async () => {
    const { headers } = await server.app.inject(PLACES_PATH);
    await importRows(formatRow('97009', 'Erlenfeld'));

    expect(await revalidate(headers.etag)).toBe(200);
  });
});
