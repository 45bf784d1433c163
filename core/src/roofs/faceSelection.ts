import { roundToDecimals, sumBy, sumValues } from '../math';
import { MAX_FACE_COUNT } from '../system';
import type { DetectedFace } from './building';
import { computeDotProduct, toUnitNormal } from './vectors';

/** About 5 m² of modules, which cover some 70 % of a face. */
const ROOF_AREA_M2_PER_KWP = 7;

/** Dormers and porches are smaller than this share of the largest face. */
const MIN_RELATIVE_AREA = 0.2;

const IDEAL_NORMAL = toUnitNormal({ tiltDeg: 35, azimuthDeg: 180 });

/** Just below east and west, because a flat part is usually an annex. */
const FLAT_SUITABILITY = 0.5;
const MIN_SUITABILITY = 0.45;
const SIMILAR_SUITABILITY_GAP = 0.1;

/** The cosine to the ideal plane. At 35°: south 1, east 0.67, north 0.34. */
const rateSuitability = (face: DetectedFace): number =>
  face.tiltDeg === 0
    ? FLAT_SUITABILITY
    : computeDotProduct(toUnitNormal(face), IDEAL_NORMAL);

/**
 * Guesses which faces carry a system of `kwp`: the sunniest until the modules
 * fit, and any equally sunny one, such as the other half of an east-west roof.
 */
export const preselectFaces = (
  faces: readonly DetectedFace[],
  kwp: number,
): DetectedFace[] => {
  const largestAreaM2 = Math.max(...faces.map(face => face.areaM2));
  const candidates = faces
    .filter(face => face.areaM2 >= MIN_RELATIVE_AREA * largestAreaM2)
    .sort((first, second) => rateSuitability(second) - rateSuitability(first))
    .filter(
      (face, index) => index === 0 || rateSuitability(face) >= MIN_SUITABILITY,
    )
    .slice(0, MAX_FACE_COUNT);

  let missingAreaM2 = kwp * ROOF_AREA_M2_PER_KWP;
  for (const candidate of candidates) {
    missingAreaM2 -= candidate.areaM2;
    if (missingAreaM2 <= 0) {
      const threshold = rateSuitability(candidate) - SIMILAR_SUITABILITY_GAP;
      return candidates.filter(face => rateSuitability(face) >= threshold);
    }
  }
  return candidates;
};

/** Rounds down to 0.01 kWp, unless the result would be 0. */
const truncateKwp = (kwp: number): number =>
  Math.floor(roundToDecimals(kwp * 100, 6)) / 100 || kwp;

/** Adds each face's `kwpShare`. The largest face takes the rounding remainder. */
export const shareKwpByArea = <Face extends { areaM2: number }>(
  faces: readonly Face[],
  kwp: number,
): (Face & { kwpShare: number })[] => {
  const areasM2 = faces.map(face => face.areaM2);
  const largestIndex = areasM2.indexOf(Math.max(...areasM2));
  const computeShare = (face: Face): number =>
    truncateKwp((kwp * face.areaM2) / sumValues(areasM2));
  const remainderKwp = kwp - sumBy(faces, computeShare);
  return faces.map((face, index) => ({
    ...face,
    kwpShare: roundToDecimals(
      computeShare(face) + (index === largestIndex ? remainderKwp : 0),
      9,
    ),
  }));
};
