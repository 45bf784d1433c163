import { sumBy } from '../math';
import type { FaceOrientation } from '../system';
import type { Ring, Vector } from './vectors';
import {
  computeCrossProduct,
  listEdges,
  scaleVector,
  sumVectors,
  toOrientation,
} from './vectors';

export interface RoofPolygon extends FaceOrientation {
  /** The sloped area without holes. */
  areaM2: number;
  /** The exterior, counterclockwise from above, then the clockwise holes. */
  rings: Ring[];
}

/** Below this tilt an azimuth is measurement noise. */
export const MAX_FLAT_TILT_DEG = 1;

/** Newell's method: the normal, with the ring's area as its length. */
const computeAreaVector = (ring: Ring): Vector =>
  scaleVector(
    sumVectors(listEdges(ring).map(edge => computeCrossProduct(...edge))),
    0.5,
  );

const computeAreaM2 = (ring: Ring): number =>
  Math.hypot(...computeAreaVector(ring));

const orientCounterclockwise = (ring: Ring): Ring =>
  computeAreaVector(ring)[2] < 0 ? [...ring].reverse() : [...ring];

/** Measures a polygon whose rings, exterior first, have any winding order. */
export const createRoofPolygon = (rings: Ring[]): RoofPolygon => {
  const [exterior = [], ...holes] = rings.map(orientCounterclockwise);
  const { tiltDeg, azimuthDeg } = toOrientation(computeAreaVector(exterior));
  return {
    tiltDeg,
    azimuthDeg,
    areaM2: Math.max(0, computeAreaM2(exterior) - sumBy(holes, computeAreaM2)),
    rings: [exterior, ...holes.map(hole => hole.reverse())],
  };
};
