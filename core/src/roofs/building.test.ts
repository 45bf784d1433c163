import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { encodeGeometry } from './areaApi';
import { createBuilding } from './building';
import { rotateClockwise, toCoordinates } from './localFrame';
import { createRoofPolygon } from './roofPolygon';
import { createSitePlan, findBuildingAt } from './sitePlan';
import type { Ring } from './vectors';
import { listWalls } from './walls';

/** A rectangle that rises 3 m over 4 m towards the north, so it faces south. */
const createSlope = (westM: number, eastM: number, eavesM = 3): Ring => [
  [westM, -4, eavesM],
  [eastM, -4, eavesM],
  [eastM, 0, eavesM + 3],
  [westM, 0, eavesM + 3],
];

const createFlatSquare = (halfM: number): Ring => [
  [-halfM, -halfM, 3],
  [halfM, -halfM, 3],
  [halfM, halfM, 3],
  [-halfM, halfM, 3],
];

const NORTH_SLOPE: Ring = createSlope(0, 10).map(([east, north, up]) => [
  east,
  -north,
  up,
]);

const buildFromRings = (...rings: Ring[]) =>
  createBuilding(
    'house',
    rings.map(ring => createRoofPolygon([ring])),
  );

describe('createRoofPolygon', () => {
  it('measures a slope at any rotation and in either winding order', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -179, max: 179 }),
        fc.boolean(),
        (angleDeg, isReversed) => {
          const ring: Ring = createSlope(0, 10).map(([east, north, up]) => [
            ...rotateClockwise([east, north], angleDeg),
            up,
          ]);

          const polygon = createRoofPolygon([
            isReversed ? ring.reverse() : ring,
          ]);

          expect(polygon.tiltDeg).toBeCloseTo(36.87);
          expect(polygon.azimuthDeg).toBeCloseTo(180 + angleDeg);
          expect(polygon.areaM2).toBeCloseTo(50);
        },
      ),
    );
  });

  it('subtracts holes from the area', () => {
    expect(
      createRoofPolygon([createFlatSquare(5), createFlatSquare(1)]).areaM2,
    ).toBe(96);
  });
});

describe('createBuilding', () => {
  it('merges coplanar polygons into one face', () => {
    const { faces } = buildFromRings(createSlope(0, 9.9), createSlope(9.9, 10));

    expect(faces).toMatchObject([
      { tiltDeg: 36.9, azimuthDeg: 180, areaM2: 50 },
    ]);
  });

  it('keeps parallel polygons at different heights apart', () => {
    expect(
      buildFromRings(createSlope(0, 5), createSlope(5, 10, 5)).faces,
    ).toHaveLength(2);
  });

  it.each([
    ['small', createFlatSquare(0.6)],
    ['narrow', createSlope(10, 10.5, 5)],
  ])('keeps a %s sliver as a polygon without a face', (_, sliver) => {
    const { polygons } = buildFromRings(createSlope(0, 10), sliver);

    expect(polygons.map(polygon => polygon.faceId)).toEqual(['house/0', null]);
  });

  it('gives a flat roof the azimuth of south', () => {
    expect(buildFromRings(createFlatSquare(3)).faces).toMatchObject([
      { tiltDeg: 0, azimuthDeg: 180 },
    ]);
  });
});

describe('listWalls', () => {
  const walls = listWalls(buildFromRings(createSlope(0, 10), NORTH_SLOPE));

  it('puts no wall under the ridge', () => {
    expect(walls).toHaveLength(6);
  });

  it('extends the eaves to the ground, counterclockwise from outside', () => {
    expect(walls).toContainEqual([
      [0, -4, 3],
      [0, -4, 0],
      [10, -4, 0],
      [10, -4, 3],
    ]);
  });
});

describe('site plan', () => {
  const center = { lat: 50, lon: 10 };
  const encodeBuilding = (id: string, eastM: number, ...rings: Ring[]) => ({
    id,
    ...toCoordinates(center, [eastM, 0]),
    radiusM: 15,
    geometry: encodeGeometry([createRoofPolygon(rings)]),
  });
  const buildings = [
    encodeBuilding('block', 0, createFlatSquare(10), createFlatSquare(5)),
    encodeBuilding('shed', 0, createFlatSquare(2)),
    encodeBuilding('garage', 30, createFlatSquare(3)),
    encodeBuilding('barn', 200, createFlatSquare(10)),
  ];
  const plan = createSitePlan({ addresses: '', buildings }, center);

  it('omits distant buildings', () => {
    expect(plan.buildings.map(({ id }) => id)).toEqual([
      'block',
      'shed',
      'garage',
    ]);
  });

  it.each([
    ['under a roof', 7, 'block'],
    ['in a courtyard', 0, 'shed'],
    ['beside a building', 25, 'garage'],
    ['far from any building', 50, undefined],
  ])('finds the building of a point %s', (_, eastM, expectedId) => {
    expect(findBuildingAt(plan, [eastM, 0])?.id).toBe(expectedId);
  });
});
