import type { Coordinates } from '../location';
import { toRadians } from '../location';

/** Metres towards true east and true north of an origin. */
export type PlanPoint = [eastM: number, northM: number];

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

/** From the ellipsoid's meridional and prime-vertical radii of curvature. */
const computeMetersPerDegree = (latDeg: number): Coordinates => {
  const latRad = toRadians(latDeg);
  const factor = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const primeVerticalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(factor);
  const meridionalRadiusM =
    (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / factor;
  return {
    lat: toRadians(1) * meridionalRadiusM,
    lon: toRadians(1) * primeVerticalRadiusM * Math.cos(latRad),
  };
};

/** Accurate to centimetres within a few hundred metres of `origin`. */
export const toPlanPoint = (
  origin: Coordinates,
  position: Coordinates,
): PlanPoint => {
  const metersPerDegree = computeMetersPerDegree(origin.lat);
  return [
    (position.lon - origin.lon) * metersPerDegree.lon,
    (position.lat - origin.lat) * metersPerDegree.lat,
  ];
};

/** The inverse of `toPlanPoint`. */
export const toCoordinates = (
  origin: Coordinates,
  [eastM, northM]: PlanPoint,
): Coordinates => {
  const metersPerDegree = computeMetersPerDegree(origin.lat);
  return {
    lat: origin.lat + northM / metersPerDegree.lat,
    lon: origin.lon + eastM / metersPerDegree.lon,
  };
};

/** Rotates about the origin, which adds `angleDeg` to the point's azimuth. */
export const rotateClockwise = (
  [eastM, northM]: PlanPoint,
  angleDeg: number,
): PlanPoint => {
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  return [eastM * cosine + northM * sine, northM * cosine - eastM * sine];
};
