import proj4 from 'proj4';

import type { Coordinates } from '@sonnensoll/core/location';
import { toDegrees, toRadians } from '@sonnensoll/core/location';

/** The zones of EPSG:25832 and EPSG:25833, which cover Germany. */
export type UtmZone = 32 | 33;

type UtmPoint = [eastingM: number, northingM: number];

const CONVERTERS = {
  32: proj4('+proj=utm +zone=32 +ellps=GRS80'),
  33: proj4('+proj=utm +zone=33 +ellps=GRS80'),
};

const CENTRAL_MERIDIANS_DEG = { 32: 9, 33: 15 };

export const isUtmZone = (zone: number): zone is UtmZone => zone in CONVERTERS;

export const convertFromUtm = (zone: UtmZone, point: UtmPoint): Coordinates => {
  const [lon, lat] = CONVERTERS[zone].inverse(point);
  return { lat, lon };
};

export const convertToUtm = (
  zone: UtmZone,
  { lat, lon }: Coordinates,
): UtmPoint => CONVERTERS[zone].forward<UtmPoint>([lon, lat]);

/** The meridian convergence: true azimuth minus grid azimuth. */
export const computeConvergenceDeg = (
  zone: UtmZone,
  { lat, lon }: Coordinates,
): number =>
  toDegrees(
    Math.atan(
      Math.tan(toRadians(lon - CENTRAL_MERIDIANS_DEG[zone])) *
        Math.sin(toRadians(lat)),
    ),
  );
