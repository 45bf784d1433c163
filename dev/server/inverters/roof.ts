import type { IsoDate } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import { sumValues } from '@sonnensoll/core/math';
import { computePlaneHoursKwhM2 } from '@sonnensoll/core/model';
import {
  computeClearSkyDay,
  computeFaceNormal,
  createHorizonTest,
} from '@sonnensoll/core/solar';

import { getSyntheticHoursKwhM2 } from '../../simulation/syntheticWeather';

/** Inputs 1 and 2 have one string each. Input 3 is unused or has the battery. */
export const SIMULATED_HOME = {
  coordinates: { lat: 49.79, lon: 9.95 },
  kwp: 6,
  tiltDeg: 30,
  azimuthDeg: 180,
  modulesPerString: 8,
  stringVoltageV: 272,
  batteryCapacityKwh: 7.7,
};

export const STEPS_PER_HOUR = 12;

const PERFORMANCE_RATIO = 0.83;

const FACE = {
  normal: computeFaceNormal(SIMULATED_HOME),
  isBehindHorizon: createHorizonTest([]),
};

/** Slopes the hour toward its neighbors and preserves its mean. */
const splitHour = (
  meanW: number,
  hourIndex: number,
  hoursW: number[],
): number[] => {
  const weights = Array.from({ length: STEPS_PER_HOUR }, (_, stepIndex) => {
    const offsetHours = (stepIndex + 0.5) / STEPS_PER_HOUR - 0.5;
    const neighborW = hoursW[hourIndex + Math.sign(offsetHours)] ?? 0;
    return meanW + (neighborW - meanW) * Math.abs(offsetHours);
  });
  const scale = meanW > 0 ? (meanW * STEPS_PER_HOUR) / sumValues(weights) : 0;
  return weights.map(weight => weight * scale);
};

const outputsByDate = new Map<IsoDate, number[]>();

/** Returns the healthy roof's AC power for each step from local midnight. */
export const getHealthyOutputsW = (date: IsoDate): number[] => {
  const outputsW =
    outputsByDate.get(date) ??
    computePlaneHoursKwhM2(
      getSyntheticHoursKwhM2(date, SIMULATED_HOME.coordinates),
      computeClearSkyDay(date, SIMULATED_HOME.coordinates, GERMAN_TIME_ZONE),
      FACE,
    )
      .map(kwhM2 => kwhM2 * SIMULATED_HOME.kwp * PERFORMANCE_RATIO * 1000)
      .flatMap(splitHour);
  outputsByDate.set(date, outputsW);
  return outputsW;
};
