import { extent } from 'simple-statistics';

import type { Building, DetectedFace } from './building';
import { computePolygonDistanceM } from './sitePlan';
import type { Ring, Vector } from './vectors';
import {
  computeCrossProduct,
  computeDotProduct,
  listEdges,
  scaleVector,
  subtractVectors,
  sumVectors,
  toOrientation,
  toUnitNormal,
} from './vectors';

export const MODULE_WIDTH_M = 1.14;
export const MODULE_LENGTH_M = 1.74;
const MODULE_KWP = 0.41;
const MAX_MODULE_COUNT = 300;
const MAX_GRID_SIZE = 40;
const EDGE_MARGIN_M = 0.15;
const MOUNTING_HEIGHT_M = 0.1;

export const estimateModuleCount = (kwp: number): number =>
  Math.min(MAX_MODULE_COUNT, Math.max(1, Math.round(kwp / MODULE_KWP)));

/** The direction of a row: along the eaves, or a flat roof's longest edge. */
const computeRowAxis = (face: DetectedFace, rings: Ring[]): Vector => {
  const [longestEdge] = rings
    .flatMap(listEdges)
    .map(edge => subtractVectors(...edge))
    .sort((first, second) => Math.hypot(...second) - Math.hypot(...first));
  const azimuthDeg =
    face.tiltDeg === 0 && longestEdge
      ? toOrientation(longestEdge).azimuthDeg
      : face.azimuthDeg - 90;
  return toUnitNormal({ tiltDeg: 90, azimuthDeg });
};

/** Centres as many cells as fit into the range, and lists the middle ones first. */
const listCellStarts = (
  [min, max]: [number, number],
  cellSize: number,
): number[] => {
  const cellCount = Math.min(
    MAX_GRID_SIZE,
    Math.floor((max - min - 2 * EDGE_MARGIN_M) / cellSize),
  );
  return Array.from(
    { length: cellCount },
    (_, index) => index - (cellCount - 1) / 2,
  )
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .map(offset => (min + max) / 2 + (offset - 0.5) * cellSize);
};

/** Lists the grid cells inside `polygons`, column by column. */
const listGridCells = (
  polygons: Ring[][],
  widthM: number,
  lengthM: number,
): Ring[] => {
  const vertices = polygons.flat(2);
  const getRange = (axis: 0 | 1 | 2): [number, number] =>
    extent(vertices.map(vertex => vertex[axis]));
  const rowStarts = listCellStarts(getRange(1), lengthM);
  const z = getRange(2)[1] + MOUNTING_HEIGHT_M;
  const isOnFace = ([x, y]: Vector): boolean =>
    polygons.some(rings => computePolygonDistanceM([x, y], rings) === 0);
  return listCellStarts(getRange(0), widthM)
    .flatMap(x =>
      rowStarts.map((y): Ring => [
        [x, y, z],
        [x + widthM, y, z],
        [x + widthM, y + lengthM, z],
        [x, y + lengthM, z],
      ]),
    )
    .filter(corners => corners.every(isOnFace));
};

/**
 * Returns an illustrative grid of modules for `kwp`, as rectangles just above
 * `face`. Modules that do not fit are omitted.
 */
export const layOutModules = (
  building: Building,
  face: DetectedFace,
  kwp: number,
): Ring[] => {
  const polygons = building.polygons
    .filter(({ faceId }) => faceId === face.id)
    .map(({ rings }) => rings);
  const normal = toUnitNormal(face);
  const rowAxis = computeRowAxis(face, polygons.flat());
  const slopeAxis = computeCrossProduct(normal, rowAxis);
  const toFaceFrame = (point: Vector): Vector => [
    computeDotProduct(point, rowAxis),
    computeDotProduct(point, slopeAxis),
    computeDotProduct(point, normal),
  ];
  const toSiteFrame = ([x, y, z]: Vector): Vector =>
    sumVectors([
      scaleVector(rowAxis, x),
      scaleVector(slopeAxis, y),
      scaleVector(normal, z),
    ]);

  const outlines = polygons.map(rings =>
    rings.map(ring => ring.map(toFaceFrame)),
  );
  const moduleCount = estimateModuleCount(kwp);
  const portrait = listGridCells(outlines, MODULE_WIDTH_M, MODULE_LENGTH_M);
  const landscape = listGridCells(outlines, MODULE_LENGTH_M, MODULE_WIDTH_M);
  const cells =
    portrait.length >= Math.min(moduleCount, landscape.length)
      ? portrait
      : landscape;
  return cells.slice(0, moduleCount).map(cell => cell.map(toSiteFrame));
};
