// Perez, Ineichen, Seals, Michalsky and Stewart (1990), "Modeling daylight
// availability and irradiance components from direct and global irradiance",
// Solar Energy 44(5), 271–289.

import type { Direction } from './direction';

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

interface SkyAnisotropy {
  /** F1: the share of diffuse irradiance that comes from around the sun. */
  circumsolarShare: number;
  /** F2: negative where the horizon is darker than the rest of the sky. */
  horizonBrightening: number;
}

/** The constant, the factor of brightness and the factor of the zenith angle. */
type Coefficients = readonly [number, number, number];

interface ClearnessBin {
  upperBound: number;
  f1: Coefficients;
  f2: Coefficients;
}

// prettier-ignore
const CLEARNESS_BINS: readonly ClearnessBin[] = [
  { upperBound: 1.065,    f1: [-0.008,  0.588, -0.062], f2: [-0.060,  0.072, -0.022] },
  { upperBound: 1.23,     f1: [ 0.130,  0.683, -0.151], f2: [-0.019,  0.066, -0.029] },
  { upperBound: 1.5,      f1: [ 0.330,  0.487, -0.221], f2: [ 0.055, -0.064, -0.026] },
  { upperBound: 1.95,     f1: [ 0.568,  0.187, -0.295], f2: [ 0.109, -0.152, -0.014] },
  { upperBound: 2.8,      f1: [ 0.873, -0.392, -0.362], f2: [ 0.226, -0.462,  0.001] },
  { upperBound: 4.5,      f1: [ 1.132, -1.237, -0.412], f2: [ 0.288, -0.823,  0.056] },
  { upperBound: 6.2,      f1: [ 1.060, -1.600, -0.359], f2: [ 0.264, -1.127,  0.131] },
  { upperBound: Infinity, f1: [ 0.678, -0.327, -0.250], f2: [ 0.156, -1.377,  0.251] },
];

const ISOTROPIC_SKY = { circumsolarShare: 0, horizonBrightening: 0 };

/** Relative air mass of a homogeneous spherical atmosphere. */
const computeAirMass = (sinElevation: number): number => {
  const radiusToHeightRatio = 708;
  const projection = radiusToHeightRatio * sinElevation;
  return (
    Math.sqrt(projection * projection + 2 * radiusToHeightRatio + 1) -
    projection
  );
};

export const computeSkyAnisotropy = ({
  sun,
  globalWM2,
  diffuseWM2,
  extraterrestrialWM2,
}: SkyConditions): SkyAnisotropy => {
  const zenithRad = Math.acos(sun.up);
  const zenithTerm = 1.041 * zenithRad * zenithRad * zenithRad;
  const beamNormalWM2 = (globalWM2 - diffuseWM2) / sun.up;
  const clearness = 1 + beamNormalWM2 / (diffuseWM2 * (1 + zenithTerm));
  const bin = CLEARNESS_BINS.find(({ upperBound }) => clearness < upperBound);
  if (!bin || sun.up <= 0) {
    return ISOTROPIC_SKY;
  }

  const { f1, f2 } = bin;
  const brightness =
    (diffuseWM2 * computeAirMass(sun.up)) / extraterrestrialWM2;
  return {
    circumsolarShare: Math.max(
      0,
      f1[0] + f1[1] * brightness + f1[2] * zenithRad,
    ),
    horizonBrightening: f2[0] + f2[1] * brightness + f2[2] * zenithRad,
  };
};
