import { toRadians } from '../location';
import type { RoofFace } from '../system';
import type { Building } from './building';
import type { PlanPoint } from './localFrame';
import { rotateClockwise } from './localFrame';
import {
  estimateModuleCount,
  MODULE_LENGTH_M,
  MODULE_WIDTH_M,
} from './moduleLayout';
import type { Ring, Vector } from './vectors';
import { computeMeanPoint } from './vectors';

/** A symmetric roof: a face, and the opposite one if the system has it. */
type Gable = [front: RoofFace, back?: RoofFace];

interface GableSize {
  slopeLengthM: number;
  halfLengthM: number;
  halfDepthM: number;
}

const MAX_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 16;
const COLUMNS_PER_ROW = 3;
const ROOF_MARGIN_M = 1;
const MIN_HALF_DEPTH_M = 2.5;
const MIN_HALF_LENGTH_M = 3.5;
const EAVES_HEIGHT_M = 3.5;
const BUILDING_GAP_M = 1;

const areOpposite = (first: RoofFace, second: RoofFace): boolean =>
  first.tiltDeg === second.tiltDeg &&
  Math.round(Math.abs(first.azimuthDeg - second.azimuthDeg)) === 180;

const groupIntoGables = (faces: readonly RoofFace[]): Gable[] => {
  const gables: Gable[] = [];
  for (const face of [...faces].sort(
    (first, second) => second.kwpShare - first.kwpShare,
  )) {
    const gable = gables.find(
      ([front, back]) => !back && areOpposite(front, face),
    );
    if (gable) {
      gable[1] = face;
    } else {
      gables.push([face]);
    }
  }
  return gables;
};

const computeGableSize = ({ kwpShare, tiltDeg }: RoofFace): GableSize => {
  const moduleCount = estimateModuleCount(kwpShare);
  const rowCount = Math.min(
    MAX_ROW_COUNT,
    Math.ceil(Math.sqrt(moduleCount / COLUMNS_PER_ROW)),
  );
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.ceil(moduleCount / rowCount),
  );
  const slopeLengthM = rowCount * MODULE_LENGTH_M + ROOF_MARGIN_M;
  return {
    slopeLengthM,
    halfLengthM: Math.max(
      MIN_HALF_LENGTH_M,
      (columnCount * MODULE_WIDTH_M) / 2 + ROOF_MARGIN_M,
    ),
    halfDepthM: Math.max(
      MIN_HALF_DEPTH_M,
      slopeLengthM * Math.cos(toRadians(tiltDeg)),
    ),
  };
};

const createGableBuilding = (
  [front, back]: Gable,
  { slopeLengthM, halfLengthM, halfDepthM }: GableSize,
  center: PlanPoint,
): Building => {
  const tiltRad = toRadians(front.tiltDeg);
  const topHeightM = EAVES_HEIGHT_M + slopeLengthM * Math.sin(tiltRad);
  // Steep faces do not meet at a ridge, which leaves a flat top between them.
  const halfTopDepthM = halfDepthM - slopeLengthM * Math.cos(tiltRad);

  /** Extrudes a line of the cross-section, given from south to north. */
  const createRing = (
    [startNorthM, startHeightM]: [number, number],
    [endNorthM, endHeightM]: [number, number],
  ): Ring => {
    const corners: Ring = [
      [-halfLengthM, startNorthM, startHeightM],
      [halfLengthM, startNorthM, startHeightM],
      [halfLengthM, endNorthM, endHeightM],
      [-halfLengthM, endNorthM, endHeightM],
    ];
    return corners.map(([localEastM, localNorthM, heightM]): Vector => {
      const [eastM, northM] = rotateClockwise(
        [localEastM, localNorthM],
        front.azimuthDeg - 180,
      );
      return [center[0] + eastM, center[1] + northM, heightM];
    });
  };
  const parts = [
    {
      face: front,
      ring: createRing(
        [-halfDepthM, EAVES_HEIGHT_M],
        [-halfTopDepthM, topHeightM],
      ),
    },
    {
      face: back,
      ring: createRing(
        [halfTopDepthM, topHeightM],
        [halfDepthM, EAVES_HEIGHT_M],
      ),
    },
  ];
  if (halfTopDepthM > 0) {
    parts.push({
      face: undefined,
      ring: createRing(
        [-halfTopDepthM, topHeightM],
        [halfTopDepthM, topHeightM],
      ),
    });
  }
  const areaM2 = 2 * halfLengthM * slopeLengthM;
  return {
    id: front.id,
    faces: parts.flatMap(({ face, ring }) =>
      face ? [{ ...face, areaM2, center: computeMeanPoint(ring) }] : [],
    ),
    polygons: parts.map(({ face, ring }) => ({
      faceId: face?.id ?? null,
      rings: [ring],
    })),
  };
};

/** Creates a row of schematic buildings whose roofs have `faces`, with their ids. */
export const createSimpleBuildings = (
  faces: readonly RoofFace[],
): Building[] => {
  const buildings: Building[] = [];
  let westEdgeM = 0;
  for (const gable of groupIntoGables(faces)) {
    const size = computeGableSize(gable[0]);
    const azimuthRad = toRadians(gable[0].azimuthDeg);
    const halfWidthM =
      size.halfLengthM * Math.abs(Math.cos(azimuthRad)) +
      size.halfDepthM * Math.abs(Math.sin(azimuthRad));
    buildings.push(
      createGableBuilding(gable, size, [westEdgeM + halfWidthM, 0]),
    );
    westEdgeM += 2 * halfWidthM + BUILDING_GAP_M;
  }
  return buildings;
};
