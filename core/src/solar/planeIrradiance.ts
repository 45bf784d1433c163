// Hay and Davies (1980), "Calculation of the solar radiation incident on an
// inclined surface", Proceedings of the First Canadian Solar Radiation Data
// Workshop, 59–72.

import type { Direction } from './direction';
import { computeIncidenceCosine } from './direction';

const GROUND_ALBEDO = 0.2;
/** sin 1°. Bounds the projection from the horizontal into the plane. */
const MIN_SIN_ELEVATION = 0.01745;

export interface SkyConditions {
  sun: Direction;
  /** Whether terrain blocks the beam and the circumsolar irradiance. */
  isSunHidden: boolean;
  /** On the horizontal. */
  globalWM2: number;
  /** On the horizontal. */
  diffuseWM2: number;
  /** Normal irradiance above the atmosphere. */
  extraterrestrialWM2: number;
}

/** Returns the share of an isotropic sky's irradiance that reaches the face. */
export const computeSkyViewFactor = (faceNormal: Direction): number =>
  (1 + faceNormal.up) / 2;

/** Sums beam, circumsolar, isotropic and ground-reflected irradiance. */
export const computePlaneIrradianceWM2 = (
  sky: SkyConditions,
  faceNormal: Direction,
): number => {
  const sinElevation = Math.max(sky.sun.up, MIN_SIN_ELEVATION);
  const beamWM2 = sky.globalWM2 - sky.diffuseWM2;
  const anisotropyIndex = beamWM2 / (sinElevation * sky.extraterrestrialWM2);
  const circumsolarWM2 = anisotropyIndex * sky.diffuseWM2;
  const projectionRatio = sky.isSunHidden
    ? 0
    : computeIncidenceCosine(sky.sun, faceNormal) / sinElevation;
  const skyViewFactor = computeSkyViewFactor(faceNormal);

  return (
    (beamWM2 + circumsolarWM2) * projectionRatio +
    (sky.diffuseWM2 - circumsolarWM2) * skyViewFactor +
    sky.globalWM2 * GROUND_ALBEDO * (1 - skyViewFactor)
  );
};
