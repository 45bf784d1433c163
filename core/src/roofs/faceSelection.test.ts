import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumValues } from '../math';
import type { DetectedFace } from './building';
import { preselectFaces, shareKwpByArea } from './faceSelection';

const createFace = (
  id: string,
  azimuthDeg: number,
  areaM2 = 50,
  tiltDeg = 35,
): DetectedFace => ({
  id,
  azimuthDeg,
  areaM2,
  tiltDeg,
  center: [0, 0, 0],
});

const NORTH = createFace('north', 0);
const EAST = createFace('east', 88);
const SOUTH = createFace('south', 180);
const WEST = createFace('west', 268);

const preselectIds = (faces: DetectedFace[], kwp: number) =>
  preselectFaces(faces, kwp).map(face => face.id);

const computeShares = (areasM2: number[], kwp: number) =>
  shareKwpByArea(
    areasM2.map(areaM2 => ({ areaM2 })),
    kwp,
  ).map(face => face.kwpShare);

describe('preselectFaces', () => {
  it('selects only the south face when the modules fit on it', () => {
    expect(preselectIds([NORTH, EAST, SOUTH, WEST], 6)).toEqual(['south']);
  });

  it('adds east and west, but not north, for a large system', () => {
    expect(preselectIds([NORTH, EAST, SOUTH, WEST], 30)).toEqual([
      'south',
      'west',
      'east',
    ]);
  });

  it('selects both halves of an east-west roof', () => {
    expect(preselectIds([EAST, WEST], 5)).toEqual(['west', 'east']);
  });

  it('ignores a south-facing dormer', () => {
    expect(preselectIds([WEST, createFace('dormer', 180, 6)], 5)).toEqual([
      'west',
    ]);
  });

  it('prefers a pitched roof to a flat annex', () => {
    expect(preselectIds([createFace('annex', 180, 40, 0), WEST], 5)).toEqual([
      'west',
    ]);
  });

  it('selects a north face that is the only one', () => {
    expect(preselectIds([NORTH], 5)).toEqual(['north']);
  });
});

describe('shareKwpByArea', () => {
  it('shares in proportion to area', () => {
    expect(computeShares([30, 60], 10)).toEqual([3.33, 6.67]);
  });

  it('gives positive shares that add up to the system power', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 2, max: 2000 }), {
          minLength: 1,
          maxLength: 12,
        }),
        fc.integer({ min: 100, max: 100_000 }),
        (areasM2, powerW) => {
          const shares = computeShares(areasM2, powerW / 1000);

          expect(Math.min(...shares)).toBeGreaterThan(0);
          expect(sumValues(shares)).toBeCloseTo(powerW / 1000, 7);
        },
      ),
    );
  });
});
