import type { Direction } from './direction';
import { computeIncidenceCosine } from './direction';
import type { SkyConditions } from './skyAnisotropy';
import { computeSkyAnisotropy } from './skyAnisotropy';

const GROUND_ALBEDO = 0.2;
/** sin 5°. Bounds the projection from the horizontal into the plane. */
const MIN_SIN_ELEVATION = 0.08716;

/** Returns the share of an isotropic sky's irradiance that reaches the face. */
export const computeSkyViewFactor = (faceNormal: Direction): number =>
  (1 + faceNormal.up) / 2;

/** Sums the beam, the three sky parts of the Perez model, and the ground. */
export const computePlaneIrradianceWM2 = (
  sky: SkyConditions,
  faceNormal: Direction,
): number => {
  const { circumsolarShare, horizonBrightening } = computeSkyAnisotropy(sky);
  const beamWM2 = sky.globalWM2 - sky.diffuseWM2;
  const circumsolarWM2 = circumsolarShare * sky.diffuseWM2;
  const projectionRatio = sky.isSunHidden
    ? 0
    : computeIncidenceCosine(sky.sun, faceNormal) /
      Math.max(sky.sun.up, MIN_SIN_ELEVATION);
  const skyViewFactor = computeSkyViewFactor(faceNormal);
  const sinTilt = Math.sqrt(1 - faceNormal.up * faceNormal.up);

  return Math.max(
    0,
    (beamWM2 + circumsolarWM2) * projectionRatio +
      (sky.diffuseWM2 - circumsolarWM2) * skyViewFactor +
      sky.diffuseWM2 * horizonBrightening * sinTilt +
      sky.globalWM2 * GROUND_ALBEDO * (1 - skyViewFactor),
  );
};
