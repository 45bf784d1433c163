import type { ClearSkyDay, Direction, HorizonTest } from '../solar';
import {
  computeDiffuseFraction,
  computePlaneIrradianceWM2,
  computeSkyViewFactor,
} from '../solar';

/**
 * Irradiation above this multiple of the clear sky cannot have come from the
 * sun's position in that hour: it is twilight or has a shifted timestamp. It
 * counts as isotropic, since a low sun would multiply it on a steep face.
 */
const MAX_CLEAR_SKY_INDEX = 1.2;

export interface FaceGeometry {
  normal: Direction;
  isBehindHorizon: HorizonTest;
}

/**
 * Transposes a day's hourly horizontal irradiation into a face's plane. Without
 * `dailyDiffuseFraction`, each step's fraction follows from its own clearness.
 */
export const computePlaneHoursKwhM2 = (
  measuredHoursKwhM2: readonly number[],
  { steps, hourlyKwhM2, extraterrestrialWM2 }: ClearSkyDay,
  face: FaceGeometry,
  dailyDiffuseFraction?: number,
): number[] => {
  const planeHoursKwhM2 = measuredHoursKwhM2.map((kwhM2, hourIndex) => {
    const limitKwhM2 = MAX_CLEAR_SKY_INDEX * (hourlyKwhM2[hourIndex] ?? 0);
    return Math.max(0, kwhM2 - limitKwhM2) * computeSkyViewFactor(face.normal);
  });

  for (const { hourIndex, durationHours, sun, clearSkyWM2 } of steps) {
    const clearSkyKwhM2 = hourlyKwhM2[hourIndex] ?? 0;
    if (clearSkyWM2 === 0 || clearSkyKwhM2 === 0) {
      continue;
    }
    const clearSkyIndex = (measuredHoursKwhM2[hourIndex] ?? 0) / clearSkyKwhM2;
    const globalWM2 =
      clearSkyWM2 * Math.min(clearSkyIndex, MAX_CLEAR_SKY_INDEX);
    const diffuseFraction =
      dailyDiffuseFraction ??
      computeDiffuseFraction(globalWM2 / (extraterrestrialWM2 * sun.up));
    const planeWM2 = computePlaneIrradianceWM2(
      {
        sun,
        isSunHidden: face.isBehindHorizon(sun),
        globalWM2,
        diffuseWM2: globalWM2 * diffuseFraction,
        extraterrestrialWM2,
      },
      face.normal,
    );
    planeHoursKwhM2[hourIndex] =
      (planeHoursKwhM2[hourIndex] ?? 0) + (planeWM2 * durationHours) / 1000;
  }
  return planeHoursKwhM2;
};
