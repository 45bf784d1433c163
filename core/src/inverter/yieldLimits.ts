import { MS_PER_DAY, MS_PER_HOUR } from '../calendar';
import type { Coordinates } from '../location';
import { computeCrossingTimes, computeSunPath } from '../solar';

/** Below this elevation, twilight is too weak for any inverter. */
const MIN_DAYLIGHT_ELEVATION_DEG = -3;
// Above what modules of any orientation deliver, at the peak and over a whole day.
const MAX_PEAK_KW_PER_KWP = 1.5;
const MAX_MEAN_KW_PER_KWP = 0.65;
/** How far the best hours of a day can run ahead of that mean. */
const MAX_EXCESS_KWH_PER_KWP = 3;

/** What limits a system's yield in any weather. */
export interface PvSite extends Coordinates {
  kwp: number;
}

/** Returns an upper bound of the yield from `startMs` to `endMs`: 0 at night. */
export const computeMaxYieldKwh = (
  site: PvSite,
  startMs: number,
  endMs: number,
): number => {
  let daylightHours = 0;
  let wholeDaysDaylightHours = 0;
  let dayMs = startMs;
  do {
    const path = computeSunPath(dayMs, site);
    const { sunriseMs, sunsetMs } = computeCrossingTimes(
      path,
      MIN_DAYLIGHT_ELEVATION_DEG,
    );
    const overlapMs = Math.min(endMs, sunsetMs) - Math.max(startMs, sunriseMs);
    if (overlapMs > 0) {
      daylightHours += overlapMs / MS_PER_HOUR;
      wholeDaysDaylightHours += (sunsetMs - sunriseMs) / MS_PER_HOUR;
    }
    dayMs = path.solarNoonMs + MS_PER_DAY;
  } while (dayMs - MS_PER_DAY / 2 < endMs);
  const maxKwhPerKwp = Math.min(
    MAX_PEAK_KW_PER_KWP * daylightHours,
    MAX_MEAN_KW_PER_KWP * daylightHours + MAX_EXCESS_KWH_PER_KWP,
    MAX_MEAN_KW_PER_KWP * wholeDaysDaylightHours,
  );
  return site.kwp * maxKwhPerKwp;
};
