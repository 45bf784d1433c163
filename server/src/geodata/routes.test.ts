import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  ATTRIBUTIONS_PATH,
  attributionsResponseSchema,
  STREETS_PATH,
} from '@sonnensoll/core/places';
import { REGISTER_PATH } from '@sonnensoll/core/register';
import {
  AREA_PATH,
  areaResponseSchema,
  findBuildingAt,
} from '@sonnensoll/core/roofs';
import { importDemoGeodata } from '@sonnensoll/dev/server/demoTown/importDemoGeodata';
import {
  DEMO_BUILDINGS,
  DEMO_TOWN,
} from '@sonnensoll/dev/server/demoTown/layout';
import { findHouse } from '@sonnensoll/test/support/geodataLookup';
import type { GeodataServer } from '@sonnensoll/test/support/geodataServer';
import { createGeodataServer } from '@sonnensoll/test/support/geodataServer';

let server: GeodataServer;

beforeAll(async () => {
  server = await createGeodataServer();
  await importDemoGeodata(server);
});
afterAll(() => server.close());

describe('demo town', () => {
  it.each(DEMO_BUILDINGS.filter(building => !building.isGarage))(
    'detects the main roof face of Lindenweg $houseNumber',
    async ({ houseNumber, tiltDeg, azimuthDeg }) => {
      const { building } = await findHouse(
        server,
        `Lindenweg ${houseNumber}, Sonnenfeld`,
      );

      expect(building?.faces).toContainEqual(
        expect.objectContaining({ tiltDeg, azimuthDeg }),
      );
    },
  );

  it('shows the garage beside the house', async () => {
    const { plan } = await findHouse(server, 'Lindenweg 7 97999');

    expect(findBuildingAt(plan, [11, -5], 0)?.id).toBe('DEMO_GARAGE_7');
  });

  it('adds no building when it is imported again', async () => {
    await importDemoGeodata(server);

    const area = areaResponseSchema.parse(
      await server.getJson(AREA_PATH, DEMO_TOWN.center),
    );
    expect(area.buildings).toHaveLength(DEMO_BUILDINGS.length);
  });

  it('has an attribution for each kind of data', async () => {
    const { attributions } = attributionsResponseSchema.parse(
      await server.getJson(ATTRIBUTIONS_PATH),
    );

    expect(attributions.map(({ kind }) => kind)).toEqual([
      'addresses',
      'lod2',
      'postcodes',
      'register',
    ]);
  });
});

describe.each([
  [STREETS_PATH, { cells: [] }],
  [AREA_PATH, { addresses: '', buildings: [] }],
  [REGISTER_PATH, { postcodes: [] }],
])('%s', (path, emptyResponse) => {
  it('is empty where nothing was imported', async () => {
    expect(await server.getJson(path, { lat: 53, lon: 11 })).toEqual(
      emptyResponse,
    );
  });

  it.each([
    ['three decimals', 'lat=49.791&lon=9.95'],
    ['a location outside Germany', 'lat=40&lon=9.95'],
    ['any other parameter', 'lat=49.79&lon=9.95&street=Lindenweg'],
  ])('refuses %s', async (_, query) => {
    const response = await server.app.inject(`${path}?${query}`);

    expect(response.statusCode).toBe(400);
  });
});
