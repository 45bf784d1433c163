// The module models behind PVGIS's typical yield, for places where no PVGIS
// reply is recorded. Faiman (2008), Progress in Photovoltaics 16(4), 307–315.
// Huld et al. (2011), Solar Energy Materials and Solar Cells 95, 3359–3369.
// Martin and Ruiz (2001), the same journal, 70, 25–38.

import { sumBy } from '@sonnensoll/core/math';
import type { HorizontalIrradiation } from '@sonnensoll/core/model';
import { computePlaneHoursKwhM2 } from '@sonnensoll/core/model';
import type { ClearSkyDay } from '@sonnensoll/core/solar';
import {
  computeFaceNormal,
  computeIncidenceCosine,
} from '@sonnensoll/core/solar';
import type { FaceOrientation } from '@sonnensoll/core/system';

const SYSTEM_LOSS_FRACTION = 0.14;
/** U0 + U1 × wind speed, for free-standing modules at 1 m/s. */
const HEAT_LOSS_W_M2_K = 26.9 + 6.2;

const ANGULAR_LOSS_COEFFICIENT = 0.16;
/** Diffuse irradiance acts like a beam at about 60° of incidence. */
const DIFFUSE_INCIDENCE_COSINE = 0.5;

interface PlaneHour {
  incidentKwhM2: number;
  /** After reflection at the glass. */
  absorbedKwhM2: number;
}

const computeTransmittance = (incidenceCosine: number): number =>
  Math.expm1(-incidenceCosine / ANGULAR_LOSS_COEFFICIENT) /
  Math.expm1(-1 / ANGULAR_LOSS_COEFFICIENT);

export const listPlaneHours = (
  measured: HorizontalIrradiation,
  clearSky: ClearSkyDay,
  orientation: FaceOrientation,
): PlaneHour[] => {
  const normal = computeFaceNormal(orientation);
  const transposeHours = (isSunHidden: boolean): number[] =>
    computePlaneHoursKwhM2(
      measured.hourlyKwhM2,
      clearSky,
      {
        normal,
        isBehindHorizon: () => isSunHidden,
      },
      measured.dailyDiffuseFraction,
    );
  const diffuseHoursKwhM2 = transposeHours(true);

  return transposeHours(false).map((incidentKwhM2, hourIndex) => {
    const diffuseKwhM2 = diffuseHoursKwhM2[hourIndex] ?? 0;
    const steps = clearSky.steps.filter(step => step.hourIndex === hourIndex);
    const incidenceCosine = sumBy(
      steps,
      ({ sun }) => computeIncidenceCosine(sun, normal) / steps.length,
    );
    return {
      incidentKwhM2,
      absorbedKwhM2:
        (incidentKwhM2 - diffuseKwhM2) * computeTransmittance(incidenceCosine) +
        diffuseKwhM2 * computeTransmittance(DIFFUSE_INCIDENCE_COSINE),
    };
  });
};

export const computeModuleTemperatureC = (
  planeKwM2: number,
  airTemperatureC: number,
): number => airTemperatureC + (1000 * planeKwM2) / HEAT_LOSS_W_M2_K;

/** Returns the output of crystalline silicon modules after system losses. */
export const computeOutputKwPerKwp = (
  planeKwM2: number,
  moduleTemperatureC: number,
): number => {
  if (planeKwM2 <= 0) {
    return 0;
  }
  const logIrradiance = Math.log(planeKwM2);
  const deltaK = moduleTemperatureC - 25;
  const relativeEfficiency =
    1 -
    0.017237 * logIrradiance -
    0.040465 * logIrradiance ** 2 +
    deltaK *
      (-0.004702 + 0.000149 * logIrradiance + 0.00017 * logIrradiance ** 2) +
    0.000005 * deltaK ** 2;
  return (
    planeKwM2 * Math.max(0, relativeEfficiency) * (1 - SYSTEM_LOSS_FRACTION)
  );
};
