// Terrain shading as in PVGIS: the horizon blocks the sun and leaves the rest
// of the sky unchanged. Šúri and Hofierka (2004), "A new GIS-based solar
// radiation model and its application to photovoltaic assessments",
// Transactions in GIS 8(2), 175–190.

import { toRadians } from '../location';
import type { Direction, SkyPosition } from './direction';
import { toSkyPosition } from './direction';

/** Returns whether the terrain hides the sun. */
export type HorizonTest = (sun: Direction) => boolean;

/** `points` must be sorted by azimuth and enclose `azimuthDeg`. */
const interpolateElevationDeg = (
  points: readonly SkyPosition[],
  azimuthDeg: number,
): number => {
  const endIndex = points.findIndex(point => point.azimuthDeg > azimuthDeg);
  const start = points[endIndex - 1];
  const end = points[endIndex];
  if (!start || !end) {
    throw new RangeError(`azimuthDeg ${azimuthDeg} is outside the horizon`);
  }
  const fraction =
    (azimuthDeg - start.azimuthDeg) / (end.azimuthDeg - start.azimuthDeg);
  return (
    start.elevationDeg + fraction * (end.elevationDeg - start.elevationDeg)
  );
};

/** `horizon` has azimuths from 0 to 360 in any order. Empty means flat. */
export const createHorizonTest = (
  horizon: readonly SkyPosition[],
): HorizonTest => {
  const points = [...horizon].sort(
    (left, right) => left.azimuthDeg - right.azimuthDeg,
  );
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return () => false;
  }
  const closedPoints = [
    { ...last, azimuthDeg: last.azimuthDeg - 360 },
    ...points,
    { ...first, azimuthDeg: first.azimuthDeg + 360 },
  ];
  const maxSinElevation = Math.sin(
    toRadians(Math.max(...points.map(point => point.elevationDeg))),
  );

  return sun => {
    if (sun.up >= maxSinElevation) {
      return false;
    }
    const { elevationDeg, azimuthDeg } = toSkyPosition(sun);
    return elevationDeg < interpolateElevationDeg(closedPoints, azimuthDeg);
  };
};
