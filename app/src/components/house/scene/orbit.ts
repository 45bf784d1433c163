import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

import type { Direction } from '@sonnensoll/core/solar';
import { computeFaceNormal, computeSunPosition } from '@sonnensoll/core/solar';
import type { PvSystem } from '@sonnensoll/core/system';

// Scene coordinates: x is east, y is north, z is up, and the ground has radius 1.

export interface Orbit {
  /** The compass direction from the house to the camera. */
  azimuthDeg: number;
  elevationDeg: number;
  zoom: number;
}

const FIELD_OF_VIEW_DEG = 23;
const CAMERA_DISTANCE = 5;
const TARGET_HEIGHT = 0.2;
const MIN_ELEVATION_DEG = 4;
const MAX_ELEVATION_DEG = 85;
const MIN_ZOOM = 1;
const MAX_ZOOM = 2.75;

/** From the south-east or south-west, the sun's paths would be seen edge-on. */
const EAST_VIEW: Orbit = { azimuthDeg: 112, elevationDeg: 28, zoom: 1 };
const WEST_VIEW: Orbit = { ...EAST_VIEW, azimuthDeg: 248 };

/** Shows the modules. If both views do, it has the sun behind the house, not in front. */
export const createInitialOrbit = (
  system: PvSystem,
  timestampMs: number,
): Orbit => {
  if (system.faces.every(({ azimuthDeg }) => azimuthDeg <= 150)) {
    return EAST_VIEW;
  }
  if (system.faces.every(({ azimuthDeg }) => azimuthDeg >= 210)) {
    return WEST_VIEW;
  }
  return computeSunPosition(timestampMs, system).azimuthDeg < 180
    ? WEST_VIEW
    : EAST_VIEW;
};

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
