import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

import type { Direction } from '@sonnensoll/core/solar';
import { computeFaceNormal } from '@sonnensoll/core/solar';
import type { FaceOrientation } from '@sonnensoll/core/system';

// Scene coordinates: x is east, y is north, z is up, and the ground has radius 1.

export interface Orbit {
  /** The compass direction from the house to the camera. */
  azimuthDeg: number;
  elevationDeg: number;
  zoom: number;
}

const FIELD_OF_VIEW_DEG = 23;
const CAMERA_DISTANCE = 5;
const TARGET_HEIGHT = 0.28;
const MIN_ELEVATION_DEG = 4;
const MAX_ELEVATION_DEG = 85;
const MIN_ZOOM = 1;
const MAX_ZOOM = 2.75;

/** From low in the south, the sun's paths arch over the house. */
const INITIAL_ELEVATION_DEG = 14;
const SOUTH_EAST_VIEW_DEG = 153;
const SOUTH_WEST_VIEW_DEG = 207;

export const createInitialOrbit = (faces: FaceOrientation[]): Orbit => ({
  azimuthDeg: faces.every(({ azimuthDeg }) => azimuthDeg < SOUTH_EAST_VIEW_DEG)
    ? SOUTH_EAST_VIEW_DEG
    : SOUTH_WEST_VIEW_DEG,
  elevationDeg: INITIAL_ELEVATION_DEG,
  zoom: 1,
});

export const toVector3 = ({ east, north, up }: Direction): Vector3 =>
  new Vector3(east, north, up);

export const toUnitVector = (azimuthDeg: number, elevationDeg = 0): Vector3 =>
  toVector3(computeFaceNormal({ azimuthDeg, tiltDeg: 90 - elevationDeg }));

/** Adds the angles of `change` and multiplies by its zoom. */
export const moveOrbit = (
  orbit: Orbit,
  { azimuthDeg = 0, elevationDeg = 0, zoom = 1 }: Partial<Orbit>,
): Orbit => ({
  azimuthDeg: orbit.azimuthDeg + azimuthDeg,
  elevationDeg: MathUtils.clamp(
    orbit.elevationDeg + elevationDeg,
    MIN_ELEVATION_DEG,
    MAX_ELEVATION_DEG,
  ),
  zoom: MathUtils.clamp(orbit.zoom * zoom, MIN_ZOOM, MAX_ZOOM),
});

export const createCamera = (
  { azimuthDeg, elevationDeg, zoom }: Orbit,
  aspectRatio: number,
): PerspectiveCamera => {
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEG / zoom,
    aspectRatio,
    CAMERA_DISTANCE / 2,
    CAMERA_DISTANCE * 2,
  );
  const target = new Vector3(0, 0, TARGET_HEIGHT);
  camera.up.set(0, 0, 1);
  camera.position
    .copy(target)
    .addScaledVector(toUnitVector(azimuthDeg, elevationDeg), CAMERA_DISTANCE);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  return camera;
};
