import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildFace } from '@sonnensoll/test/support/builders';

import { createBuilding } from './building';
import { cropSitePlan } from './cropSitePlan';
import { createHouseModel } from './houseModel';
import { createRoofPolygon } from './roofPolygon';
import { computePolygonDistanceM } from './sitePlan';
import type { Ring } from './vectors';
import { computeDotProduct, toUnitNormal } from './vectors';

const createTriangle = (eastM: number): Ring => [
  [eastM, 0, 3],
  [eastM + 12, 0, 3],
  [eastM + 6, 6, 7],
];

const createPlan = (eastingsM: number[]) => ({
  center: { lat: 50, lon: 10 },
  buildings: eastingsM.map(eastM =>
    createBuilding(`${eastM}`, [createRoofPolygon([createTriangle(eastM)])]),
  ),
});

const DETECTED_FACE = buildFace({ id: '0/0', kwpShare: 20 });

describe('createHouseModel', () => {
  it('orients the modules of a schematic house like the face', () => {
    fc.assert(
      fc.property(
        fc.nat(90),
        fc.nat(359),
        fc.integer({ min: 1, max: 1000 }),
        (tiltDeg, azimuthDeg, kwpShare) => {
          const face = buildFace({ tiltDeg, azimuthDeg, kwpShare });

          const [corners] = createHouseModel([face], undefined).modules;

          const moduleNormal = toUnitNormal(createRoofPolygon([corners!]));
          expect(
            Math.abs(computeDotProduct(moduleNormal, toUnitNormal(face))),
          ).toBeCloseTo(1, 6);
        },
      ),
    );
  });

  it('draws 24 modules for 9.84 kWp', () => {
    expect(
      createHouseModel([buildFace({ kwpShare: 9.84 })], undefined).modules,
    ).toHaveLength(24);
  });

  it('puts an east and a west face on one schematic building', () => {
    const faces = [
      buildFace({ id: 'east', azimuthDeg: 90 }),
      buildFace({ id: 'west', azimuthDeg: 270 }),
    ];

    expect(createHouseModel(faces, undefined).ownBuildings).toHaveLength(1);
  });

  it('keeps modules inside a triangular face', () => {
    const corners = createHouseModel(
      [DETECTED_FACE],
      createPlan([0]),
    ).modules.flat();

    const distancesM = corners.map(([eastM, northM]) =>
      computePolygonDistanceM([eastM, northM], [createTriangle(0)]),
    );
    expect(corners).not.toHaveLength(0);
    expect(Math.max(...distancesM)).toBeLessThan(0.1);
  });

  it('counts faces that are not on the official building', () => {
    expect(
      createHouseModel([DETECTED_FACE, buildFace()], createPlan([0]))
        .omittedFaceCount,
    ).toBe(1);
  });
});

describe('cropSitePlan', () => {
  it('keeps the own building and close neighbours', () => {
    const plan = cropSitePlan(createPlan([45, 15, 0]), [DETECTED_FACE]);

    expect(plan?.buildings.map(({ id }) => id)).toEqual(['0', '15']);
  });

  it('limits the neighbours to 300 vertices', () => {
    const eastingsM = Array.from({ length: 150 }, (_, index) => index / 10);

    expect(
      cropSitePlan(createPlan(eastingsM), [DETECTED_FACE])?.buildings,
    ).toHaveLength(101);
  });

  it('keeps nothing if no face is on the plan', () => {
    expect(cropSitePlan(createPlan([0]), [buildFace()])).toBeUndefined();
  });
});
