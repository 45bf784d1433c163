// Michalsky (1988), "The Astronomical Almanac's algorithm for approximate solar
// position (1950–2050)", Solar Energy 40(3), 227–235.

import type { IsoDate } from '../calendar';
import { getDayStartMs, MS_PER_DAY } from '../calendar';
import type { Coordinates } from '../location';
import { toDegrees, toRadians } from '../location';
import type { Direction, SkyPosition } from './direction';
import { toSkyPosition } from './direction';

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
const MEAN_MOTION_DEG_PER_DAY = 0.9856474;
const SOLAR_CONSTANT_W_M2 = 1366.1;
/** Refraction and the disc's radius make the sun visible from this elevation. */
const SUNRISE_ELEVATION_DEG = -0.833;

/** The terms that all sun positions of one day at one location share. */
export interface SunPath {
  solarNoonMs: number;
  noonSinDeclination: number;
  sinDeclinationChangePerDay: number;
  sinLatitude: number;
  cosLatitude: number;
  /** Normal irradiance above the atmosphere. */
  extraterrestrialWM2: number;
}

interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** Returns the path of the day whose noon is nearest to `timestampMs`. */
export const computeSunPath = (
  timestampMs: number,
  { lat, lon }: Coordinates,
): SunPath => {
  const meanNoonDay =
    Math.round((timestampMs - J2000_EPOCH_MS) / MS_PER_DAY + lon / 360) -
    lon / 360;
  const meanLongitudeDeg = 280.46 + MEAN_MOTION_DEG_PER_DAY * meanNoonDay;
  const meanAnomalyRad = toRadians(357.528 + 0.9856003 * meanNoonDay);
  const eclipticLongitudeRad = toRadians(
    meanLongitudeDeg +
      1.915 * Math.sin(meanAnomalyRad) +
      0.02 * Math.sin(2 * meanAnomalyRad),
  );
  const sinLongitude = Math.sin(eclipticLongitudeRad);
  const cosLongitude = Math.cos(eclipticLongitudeRad);
  const obliquityRad = toRadians(23.439 - 0.0000004 * meanNoonDay);
  const rightAscensionDeg = toDegrees(
    Math.atan2(Math.cos(obliquityRad) * sinLongitude, cosLongitude),
  );
  const revolutions = (meanLongitudeDeg - rightAscensionDeg) / 360;
  const equationOfTimeDays = revolutions - Math.round(revolutions);
  const distanceAu = 1.00014 - 0.01671 * Math.cos(meanAnomalyRad);

  return {
    solarNoonMs:
      J2000_EPOCH_MS + (meanNoonDay - equationOfTimeDays) * MS_PER_DAY,
    noonSinDeclination: Math.sin(obliquityRad) * sinLongitude,
    sinDeclinationChangePerDay:
      Math.sin(obliquityRad) *
      cosLongitude *
      toRadians(MEAN_MOTION_DEG_PER_DAY),
    sinLatitude: Math.sin(toRadians(lat)),
    cosLatitude: Math.cos(toRadians(lat)),
    extraterrestrialWM2: SOLAR_CONSTANT_W_M2 / distanceAu ** 2,
  };
};

/** `timestampMs` must be within half a day of the path's noon. */
export const computeSunDirection = (
  path: SunPath,
  timestampMs: number,
): Direction => {
  const daysSinceNoon = (timestampMs - path.solarNoonMs) / MS_PER_DAY;
  const hourAngleRad = 2 * Math.PI * daysSinceNoon;
  const sinDeclination =
    path.noonSinDeclination + path.sinDeclinationChangePerDay * daysSinceNoon;
  const cosDeclination = Math.sqrt(1 - sinDeclination * sinDeclination);
  const meridianComponent = cosDeclination * Math.cos(hourAngleRad);
  return {
    east: -cosDeclination * Math.sin(hourAngleRad),
    north:
      path.cosLatitude * sinDeclination - path.sinLatitude * meridianComponent,
    up:
      path.sinLatitude * sinDeclination + path.cosLatitude * meridianComponent,
  };
};

export const computeSunPosition = (
  timestampMs: number,
  coordinates: Coordinates,
): SkyPosition =>
  toSkyPosition(
    computeSunDirection(computeSunPath(timestampMs, coordinates), timestampMs),
  );

/**
 * Returns when the sun's centre crosses `elevationDeg`. Both times are solar
 * noon if it stays below, and they are a day apart if it stays above.
 */
export const computeCrossingTimes = (
  path: SunPath,
  elevationDeg: number,
): SunTimes => {
  const cosHourAngle =
    (Math.sin(toRadians(elevationDeg)) -
      path.sinLatitude * path.noonSinDeclination) /
    (path.cosLatitude * Math.sqrt(1 - path.noonSinDeclination ** 2));
  const hourAngleRad = Math.acos(Math.max(-1, Math.min(1, cosHourAngle)));
  const halfDurationMs = (hourAngleRad / (2 * Math.PI)) * MS_PER_DAY;
  return {
    sunriseMs: Math.round(path.solarNoonMs - halfDurationMs),
    sunsetMs: Math.round(path.solarNoonMs + halfDurationMs),
  };
};

/** Returns the visible sunrise and sunset, as an almanac lists them. */
export const computeSunTimes = (
  date: IsoDate,
  coordinates: Coordinates,
  timeZone: string,
): SunTimes =>
  computeCrossingTimes(
    computeSunPath(getDayStartMs(date, timeZone) + MS_PER_DAY / 2, coordinates),
    SUNRISE_ELEVATION_DEG,
  );
