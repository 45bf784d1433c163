import { expect, test } from 'vitest';

import { buildFace } from '@sonnensoll/test/support/builders';

import type { RoofFace } from '../system';
import { computeSystemDay } from './systemDay';

const DATE = '2026-06-01';
const east = buildFace({ id: 'east', kwpShare: 2 });
const west = buildFace({ id: 'west', kwpShare: 1 });

const getFaceDay = ({ id }: RoofFace) => ({
  typicalKwhPerKwp: 1,
  expectedKwhPerKwp: 1,
  irradiationKwhM2: 1,
  isSunny: true,
  distanceKm: 0,
  hours: {
    expectedKwhPerKwp: id === 'east' ? [0.9, 0.1] : [0.2, 0.8],
    clearSkyIndex: [1, 1],
  },
});

test('faces add up by their kWp', () => {
  expect(
    computeSystemDay({ faces: [east, west] }, DATE, getFaceDay)?.expectedKwh,
  ).toBe(3);
});

test('the power limit clips the sum of the faces per hour', () => {
  const day = computeSystemDay(
    { faces: [east, west], powerLimitKw: 1.5 },
    DATE,
    getFaceDay,
  );
  expect(day?.expectedKwh).toBeCloseTo(1.5 + 1);
});

test('nothing is clipped without hourly values', () => {
  const day = computeSystemDay(
    { faces: [east], powerLimitKw: 0.1 },
    DATE,
    face => ({ ...getFaceDay(face), hours: undefined }),
  );
  expect(day?.expectedKwh).toBe(2);
});

test('a face does not count before its start date', () => {
  const faces = [east, { ...west, startDate: '2026-06-02' }];
  expect(computeSystemDay({ faces }, DATE, getFaceDay)?.expectedKwh).toBe(2);
});

test('a system has no expectation before its start date', () => {
  expect(
    computeSystemDay(
      { faces: [east], startDate: '2026-06-02' },
      DATE,
      getFaceDay,
    ),
  ).toBeUndefined();
});

test('a day is missing if one face lacks weather', () => {
  const day = computeSystemDay({ faces: [east, west] }, DATE, face =>
    face.id === 'east' ? getFaceDay(face) : undefined,
  );
  expect(day).toBeUndefined();
});
