import { GERMAN_TIME_ZONE, getLocalDate } from '../calendar';
import type { Coordinates } from '../location';
import { isAtLeast } from '../math';
import { computeSunTimes } from '../solar';

const MIN_SUNNY_INDEX = 0.6;
const MIN_PARTLY_CLOUDY_INDEX = 0.35;

/** `pending`: the sun is up, and its light has not been reported yet. */
export type SkyCondition =
  'sunny' | 'partlyCloudy' | 'cloudy' | 'night' | 'pending';

export interface Sky {
  condition: SkyCondition;
  /** 0 at sunrise and 1 at sunset. Outside this range at night. */
  daylightProgress: number;
}

const classifyDaylight = (
  clearSkyIndex: number | null | undefined,
): SkyCondition => {
  if (clearSkyIndex === undefined) {
    return 'pending';
  }
  if (clearSkyIndex === null) {
    return 'night';
  }
  if (isAtLeast(clearSkyIndex, MIN_SUNNY_INDEX)) {
    return 'sunny';
  }
  return isAtLeast(clearSkyIndex, MIN_PARTLY_CLOUDY_INDEX)
    ? 'partlyCloudy'
    : 'cloudy';
};

/** `clearSkyIndex` is undefined without weather, and null for an hour without light. */
export const computeSky = (
  timestampMs: number,
  coordinates: Coordinates,
  clearSkyIndex?: number | null,
): Sky => {
  const { sunriseMs, sunsetMs } = computeSunTimes(
    getLocalDate(timestampMs, GERMAN_TIME_ZONE),
    coordinates,
    GERMAN_TIME_ZONE,
  );
  const isSunUp = timestampMs >= sunriseMs && timestampMs <= sunsetMs;
  return {
    condition: isSunUp ? classifyDaylight(clearSkyIndex) : 'night',
    daylightProgress: (timestampMs - sunriseMs) / (sunsetMs - sunriseMs),
  };
};
