import { toDegrees, toRadians } from '../location';
import type { FaceOrientation } from '../system';

/** A unit vector in the local horizontal frame. */
export interface Direction {
  east: number;
  north: number;
  up: number;
}

export interface SkyPosition {
  /** Above the horizontal plane, without atmospheric refraction. */
  elevationDeg: number;
  /** Clockwise from true north: 180 is south. */
  azimuthDeg: number;
}

export const toSkyPosition = ({ east, north, up }: Direction): SkyPosition => ({
  elevationDeg: toDegrees(Math.atan2(up, Math.sqrt(east ** 2 + north ** 2))),
  azimuthDeg: (toDegrees(Math.atan2(east, north)) + 360) % 360,
});

export const computeFaceNormal = ({
  tiltDeg,
  azimuthDeg,
}: FaceOrientation): Direction => ({
  east: Math.sin(toRadians(tiltDeg)) * Math.sin(toRadians(azimuthDeg)),
  north: Math.sin(toRadians(tiltDeg)) * Math.cos(toRadians(azimuthDeg)),
  up: Math.cos(toRadians(tiltDeg)),
});

/** Returns the cosine of the angle of incidence, or 0 behind the face. */
export const computeIncidenceCosine = (
  sun: Direction,
  faceNormal: Direction,
): number =>
  Math.max(
    0,
    sun.east * faceNormal.east +
      sun.north * faceNormal.north +
      sun.up * faceNormal.up,
  );
