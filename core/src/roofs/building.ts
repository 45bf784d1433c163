import { z } from 'zod';

import { toRadians } from '../location';
import { roundToDecimals, sumBy } from '../math';
import { ringsSchema, vectorSchema } from './areaApi';
import type { RoofPolygon } from './roofPolygon';
import { MAX_FLAT_TILT_DEG } from './roofPolygon';
import type { Vector } from './vectors';
import {
  computeDotProduct,
  computeMeanPoint,
  listEdges,
  scaleVector,
  subtractVectors,
  sumVectors,
  toOrientation,
  toUnitNormal,
} from './vectors';

const detectedFaceSchema = z.object({
  /** Unique across buildings. */
  id: z.string(),
  tiltDeg: z.number(),
  /** Clockwise from true north. A flat roof has 180. */
  azimuthDeg: z.number(),
  areaM2: z.number(),
  /** The middle of the face's largest polygon, for a label. */
  center: vectorSchema,
});

export type DetectedFace = z.infer<typeof detectedFaceSchema>;

/** Plain JSON, so the app can store it. Heights are above the ground. */
export const buildingSchema = z.object({
  id: z.string(),
  /** What the owner chooses from, largest first. */
  faces: z.array(detectedFaceSchema),
  /** The whole roof, for drawing. A sliver has no `faceId`. */
  polygons: z.array(
    z.object({ faceId: z.string().nullable(), rings: ringsSchema }),
  ),
});

export type Building = z.infer<typeof buildingSchema>;

/** Coplanar polygons. `normal` and `center` are those of the largest. */
interface RoofPlane {
  normal: Vector;
  center: Vector;
  areaM2: number;
  polygons: RoofPolygon[];
}

const MIN_COPLANAR_COSINE = Math.cos(toRadians(3));
const MAX_COPLANAR_OFFSET_M = 0.3;

/** A face must have room for one module. */
const MIN_FACE_AREA_M2 = 2;
const MIN_FACE_WIDTH_M = 0.5;

const compareAreasDescending = (
  first: { areaM2: number },
  second: { areaM2: number },
): number => second.areaM2 - first.areaM2;

const groupCoplanarPolygons = (polygons: RoofPolygon[]): RoofPlane[] => {
  const planes: RoofPlane[] = [];
  for (const polygon of [...polygons].sort(compareAreasDescending)) {
    const normal = toUnitNormal(polygon);
    const center = computeMeanPoint(polygon.rings[0] ?? []);
    const plane = planes.find(
      candidate =>
        computeDotProduct(candidate.normal, normal) >= MIN_COPLANAR_COSINE &&
        Math.abs(
          computeDotProduct(
            candidate.normal,
            subtractVectors(center, candidate.center),
          ),
        ) <= MAX_COPLANAR_OFFSET_M,
    );
    if (plane) {
      plane.polygons.push(polygon);
      plane.areaM2 += polygon.areaM2;
    } else {
      planes.push({
        normal,
        center,
        areaM2: polygon.areaM2,
        polygons: [polygon],
      });
    }
  }
  return planes.sort(compareAreasDescending);
};

/** Twice the area over the perimeter, which is the width of a long strip. */
const estimateWidthM = ({ areaM2, rings }: RoofPolygon): number =>
  (2 * areaM2) /
  sumBy(rings.flatMap(listEdges), edge =>
    Math.hypot(...subtractVectors(...edge)),
  );

const isSliver = ({ areaM2, polygons }: RoofPlane): boolean =>
  areaM2 < MIN_FACE_AREA_M2 ||
  polygons.every(polygon => estimateWidthM(polygon) < MIN_FACE_WIDTH_M);

const createFace = (id: string, plane: RoofPlane): DetectedFace => {
  const { tiltDeg, azimuthDeg } = toOrientation(
    sumVectors(
      plane.polygons.map(polygon =>
        scaleVector(toUnitNormal(polygon), polygon.areaM2),
      ),
    ),
  );
  const isFlat = tiltDeg < MAX_FLAT_TILT_DEG;
  return {
    id,
    tiltDeg: isFlat ? 0 : roundToDecimals(tiltDeg, 1),
    azimuthDeg: isFlat ? 180 : roundToDecimals(azimuthDeg, 1) % 360,
    areaM2: roundToDecimals(plane.areaM2, 1),
    center: plane.center,
  };
};

/** Merges coplanar polygons into faces, and makes no face of a sliver. */
export const createBuilding = (
  id: string,
  polygons: RoofPolygon[],
): Building => {
  const building: Building = { id, faces: [], polygons: [] };
  for (const plane of groupCoplanarPolygons(polygons)) {
    const faceId = isSliver(plane) ? null : `${id}/${building.faces.length}`;
    if (faceId !== null) {
      building.faces.push(createFace(faceId, plane));
    }
    building.polygons.push(
      ...plane.polygons.map(({ rings }) => ({ faceId, rings })),
    );
  }
  return building;
};
