import { gzipSync } from 'node:zlib';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { AREA_PATH, areaResponseSchema } from '@sonnensoll/core/roofs';
import { formatCityGmlFile } from '@sonnensoll/dev/server/demoTown/cityGmlFile';
import { importContent } from '@sonnensoll/dev/server/demoTown/importContent';
import { importDemoGeodata } from '@sonnensoll/dev/server/demoTown/importDemoGeodata';
import {
  DEMO_BUILDINGS,
  DEMO_TOWN,
} from '@sonnensoll/dev/server/demoTown/layout';
import { createZip } from '@sonnensoll/test/support/geodataFiles';
import { findHouse } from '@sonnensoll/test/support/geodataLookup';
import type { GeodataServer } from '@sonnensoll/test/support/geodataServer';
import { createGeodataServer } from '@sonnensoll/test/support/geodataServer';

import importer from '../cli/importers/lod2';

const TILE_NAME = 'LoD2_32_568_5515_1_BY.gml';
const HOUSE = DEMO_BUILDINGS.find(({ id }) => id === 'DEMO_HOUSE_7')!;
const GARAGE = DEMO_BUILDINGS.find(({ id }) => id === 'DEMO_GARAGE_7')!;
const TILE = formatCityGmlFile([GARAGE, HOUSE]);

let server: GeodataServer;

beforeAll(async () => {
  server = await createGeodataServer();
  await importDemoGeodata(server);
});
beforeEach(() =>
  server.pool.query('TRUNCATE buildings, addresses, street_lists'),
);
afterAll(() => server.close());

const importTile = (content: string | Uint8Array, fileName = TILE_NAME) =>
  importContent(server, importer, fileName, content);

const listBuildingIds = async () => {
  const area = areaResponseSchema.parse(
    await server.getJson(AREA_PATH, DEMO_TOWN.center),
  );
  return area.buildings.map(({ id }) => id).sort();
};

describe('LoD2 import', () => {
  it.each([
    ['tile.gml.gz', gzipSync(TILE)],
    ['tile.zip', createZip({ [`a/${TILE_NAME}`]: TILE, 'a/info.txt': 'Info' })],
    ['other-prefix.xml', TILE.replaceAll('bldg', 'ns2')],
  ])('reads %s', async (fileName, content) => {
    await importTile(content, fileName);

    expect(await listBuildingIds()).toEqual([GARAGE.id, HOUSE.id]);
  });

  it('accepts an empty tile', async () => {
    expect(await importTile(formatCityGmlFile([]))).toBe(
      '0 records imported, 0 skipped',
    );
  });

  it.each([
    ['a non-numeric coordinate', TILE.replace('"3">', '"3">x')],
    ['a missing coordinate', TILE.replace(/"3">\S+/, '"3">')],
    ['an impossible height', TILE.replace(/("3">\S+ \S+) \S+/, '$1 1e20')],
    ['malformed text', TILE.replace('Sonnenfeld', 'Sonnen&#1;feld')],
  ])('skips a building with %s', async (_, content) => {
    expect(await importTile(content)).toBe('1 records imported, 1 skipped');
  });

  it.each([
    ['the file is truncated', TILE.slice(0, -100), TILE_NAME],
    ['unexpected end of file', gzipSync(TILE).subarray(0, -20), 'tile.gml.gz'],
    [
      'srsName must be',
      TILE.replace('ETRS89_UTM32', 'DE_DHDN_3GK4'),
      TILE_NAME,
    ],
    ['expected the root <CityModel>', '<html></html>', TILE_NAME],
    ['must contain a root element', '', TILE_NAME],
    ['nested more than', `<CityModel>${'<a>'.repeat(200)}`, TILE_NAME],
    ['no archive member', createZip({ 'info.txt': 'Info' }), 'tile.zip'],
  ])('reports "%s"', async (message, content, fileName) => {
    await expect(importTile(content, fileName)).rejects.toThrow(message);
  });

  it('names a truncated archive member and keeps the earlier data', async () => {
    await importTile(TILE);
    const archive = createZip({
      [TILE_NAME]: formatCityGmlFile([HOUSE]),
      'second.gml': TILE.slice(0, -100),
    });

    await expect(importTile(archive, 'tiles.zip')).rejects.toThrow(
      'second.gml',
    );
    expect(await listBuildingIds()).toEqual([GARAGE.id, HOUSE.id]);
  });

  it('removes a building that the new edition of its tile lacks', async () => {
    await importTile(TILE);
    await importTile(formatCityGmlFile([HOUSE]));

    expect(await listBuildingIds()).toEqual([HOUSE.id]);
  });

  it('keeps the buildings of two files that share a generic name', async () => {
    await importTile(formatCityGmlFile([GARAGE]), 'export.gml');
    await importTile(formatCityGmlFile([HOUSE]), 'export.gml');

    expect(await listBuildingIds()).toEqual([GARAGE.id, HOUSE.id]);
  });

  it('gives a shared address to the dwelling, not a larger outbuilding', async () => {
    await importTile(
      formatCityGmlFile([HOUSE, { ...GARAGE, center: [0, 50], lengthM: 40 }]),
    );

    const { building } = await findHouse(server, 'Lindenweg 7, Sonnenfeld');
    expect(building?.id).toBe(HOUSE.id);
  });

  it('serves a garage that lies across the edge of the cell', async () => {
    // The cell ends 360 m east of the town's centre.
    await importTile(
      formatCityGmlFile([
        { ...HOUSE, center: [350, 0] },
        { ...GARAGE, center: [375, 0] },
      ]),
    );

    const { plan } = await findHouse(server, 'Lindenweg 7, Sonnenfeld');
    expect(plan.buildings).toHaveLength(2);
  });
});
