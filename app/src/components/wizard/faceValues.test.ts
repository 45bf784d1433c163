import { describe, expect, test } from 'vitest';

import { createBuilding, createRoofPolygon } from '@sonnensoll/core/roofs';
import {
  DEMO_BUILDINGS,
  listRoofRings,
} from '@sonnensoll/dev/server/demoTown/layout';

import { getFormatter } from '@/utils/getFormatter';

import {
  adaptShares,
  createFaceValues,
  findOwnBuilding,
  toFaceValues,
} from './faceValues';
import { toDeviceLocation } from './setupFields';
import { createEmptyValues, toSystemFields } from './systemFormMapping';

const formatter = getFormatter('en');
const CENTER = { lat: 50, lon: 10 };
const HOUSE = createBuilding(
  'house',
  listRoofRings({ ...DEMO_BUILDINGS[0]!, center: [0, 0] }).map(ring =>
    createRoofPolygon([ring]),
  ),
);

const VALUES = {
  ...createEmptyValues('House', 'face'),
  kwp: '9',
  location: toDeviceLocation({ ...CENTER, accuracyM: 5 }),
  sitePlan: { center: CENTER, buildings: [HOUSE] },
};

describe('findOwnBuilding', () => {
  test('an accurate device position finds the building', () => {
    expect(findOwnBuilding(VALUES)).toBe(HOUSE);
  });

  test.each([35, 2000, null])(
    'a device accuracy of %s m finds none',
    accuracyM => {
      const location = toDeviceLocation({ ...CENTER, accuracyM });

      expect(findOwnBuilding({ ...VALUES, location })).toBeNull();
    },
  );
});

describe('adaptShares', () => {
  const addThirdFace = (shares: string[]) => {
    const faces = shares.map((kwpShare, index) => ({
      ...createFaceValues(`${index}`),
      kwpShare,
    }));
    return adaptShares(
      [...faces, createFaceValues('new')],
      { ...VALUES, faces },
      formatter,
    ).map(face => face.kwpShare);
  };

  test('automatic shares are distributed again', () => {
    expect(addThirdFace(['4.5', '4.5'])).toEqual(['3', '3', '3']);
  });

  test('typed shares are kept', () => {
    expect(addThirdFace(['6', '2'])).toEqual(['6', '2', '']);
  });
});

describe('toSystemFields', () => {
  const faces = [toFaceValues(HOUSE.faces[0]!, formatter)];

  test('a detected face is saved with its building', () => {
    expect(toSystemFields({ ...VALUES, faces })).toMatchObject({
      sitePlan: { buildings: [{ id: 'house' }] },
      faces: [{ detected: true }],
    });
  });

  test('a changed location drops the building and keeps the face', () => {
    const location = { ...VALUES.location, lat: 51 };

    expect(toSystemFields({ ...VALUES, faces, location })).toMatchObject({
      sitePlan: undefined,
      faces: [{ tiltDeg: 30, detected: false }],
    });
  });
});
