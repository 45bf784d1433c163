import { toDegrees, toRadians } from '../location';
import type { FaceOrientation } from '../system';

/** A point in metres, or a direction. */
export type Vector = [east: number, north: number, up: number];

/** A polygon's boundary. The first vertex is not repeated at the end. */
export type Ring = Vector[];

export const addVectors = (first: Vector, second: Vector): Vector => [
  first[0] + second[0],
  first[1] + second[1],
  first[2] + second[2],
];

export const scaleVector = (vector: Vector, factor: number): Vector => [
  vector[0] * factor,
  vector[1] * factor,
  vector[2] * factor,
];

export const subtractVectors = (first: Vector, second: Vector): Vector =>
  addVectors(first, scaleVector(second, -1));

export const sumVectors = (vectors: Vector[]): Vector =>
  vectors.reduce(addVectors, [0, 0, 0]);

export const computeDotProduct = (first: Vector, second: Vector): number =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

export const computeCrossProduct = (first: Vector, second: Vector): Vector => [
  first[1] * second[2] - first[2] * second[1],
  first[2] * second[0] - first[0] * second[2],
  first[0] * second[1] - first[1] * second[0],
];

export const computeMeanPoint = (points: Vector[]): Vector =>
  scaleVector(sumVectors(points), 1 / points.length);

export const listEdges = (ring: Ring): [start: Vector, end: Vector][] =>
  ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);

export const toUnitNormal = ({
  tiltDeg,
  azimuthDeg,
}: FaceOrientation): Vector => [
  Math.sin(toRadians(tiltDeg)) * Math.sin(toRadians(azimuthDeg)),
  Math.sin(toRadians(tiltDeg)) * Math.cos(toRadians(azimuthDeg)),
  Math.cos(toRadians(tiltDeg)),
];

export const toOrientation = ([east, north, up]: Vector): FaceOrientation => ({
  tiltDeg: toDegrees(Math.atan2(Math.hypot(east, north), up)),
  azimuthDeg: (toDegrees(Math.atan2(east, north)) + 360) % 360,
});
