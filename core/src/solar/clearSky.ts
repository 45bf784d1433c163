// Haurwitz (1945), "Insolation in relation to cloudiness and cloud density",
// Journal of Meteorology 2(3), 154–166.

import type { IsoDate } from '../calendar';
import {
  getDayStartMs,
  getUtcOffsetMs,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '../calendar';
import type { Coordinates } from '../location';
import { toRadians } from '../location';
import type { Direction } from './direction';
import { computeApparentSinElevation } from './refraction';
import {
  computeCrossingTimes,
  computeSunDirection,
  computeSunPath,
} from './sunPosition';

const STEPS_PER_HOUR = 2;

/** An integration step during which the sun is up, sampled at its midpoint. */
export interface DaylightStep {
  /** Counted from local midnight. */
  hourIndex: number;
  durationHours: number;
  sun: Direction;
  clearSkyWM2: number;
}

export interface ClearSkyDay {
  steps: DaylightStep[];
  /** Horizontal irradiation, one value per hour from local midnight. */
  hourlyKwhM2: number[];
  extraterrestrialWM2: number;
}

const computeHaurwitzWM2 = (sinElevation: number): number => {
  if (sinElevation <= 0) {
    return 0;
  }
  const apparentSin = computeApparentSinElevation(sinElevation);
  return 1098 * apparentSin * Math.exp(-0.059 / apparentSin);
};

/** Returns the global horizontal irradiance under a cloudless sky. */
export const computeClearSkyWM2 = (elevationDeg: number): number =>
  computeHaurwitzWM2(Math.sin(toRadians(elevationDeg)));

/**
 * Divides the sunlit part of each hour into steps, so that the hours of sunrise
 * and sunset are never sampled with the sun below the horizontal.
 */
export const computeClearSkyDay = (
  date: IsoDate,
  coordinates: Coordinates,
  timeZone: string,
): ClearSkyDay => {
  const dayStartMs = getDayStartMs(date, timeZone);
  // countHoursInDay would parse the date again, at a fifth of the model's time.
  const clockChangeMs =
    getUtcOffsetMs(dayStartMs + MS_PER_DAY, timeZone) -
    getUtcOffsetMs(dayStartMs, timeZone);
  const hourCount = (MS_PER_DAY - clockChangeMs) / MS_PER_HOUR;
  const path = computeSunPath(dayStartMs + MS_PER_DAY / 2, coordinates);
  const { sunriseMs, sunsetMs } = computeCrossingTimes(path, 0);

  const steps: DaylightStep[] = [];
  const hourlyKwhM2: number[] = [];
  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
    const hourStartMs = dayStartMs + hourIndex * MS_PER_HOUR;
    const startMs = Math.max(hourStartMs, sunriseMs);
    const endMs = Math.min(hourStartMs + MS_PER_HOUR, sunsetMs);
    const stepCount = startMs < endMs ? STEPS_PER_HOUR : 0;
    const stepMs = (endMs - startMs) / STEPS_PER_HOUR;
    const durationHours = stepMs / MS_PER_HOUR;

    let hourKwhM2 = 0;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const midpointMs = startMs + (stepIndex + 0.5) * stepMs;
      const sun = computeSunDirection(path, midpointMs);
      const clearSkyWM2 = computeHaurwitzWM2(sun.up);
      steps.push({ hourIndex, durationHours, sun, clearSkyWM2 });
      hourKwhM2 += (clearSkyWM2 * durationHours) / 1000;
    }
    hourlyKwhM2.push(hourKwhM2);
  }
  return { steps, hourlyKwhM2, extraterrestrialWM2: path.extraterrestrialWM2 };
};

/** Returns 24 values from local midnight, or 23 and 25 at clock changes. */
export const computeClearSkyHoursKwhM2 = (
  date: IsoDate,
  coordinates: Coordinates,
  timeZone: string,
): number[] => computeClearSkyDay(date, coordinates, timeZone).hourlyKwhM2;
