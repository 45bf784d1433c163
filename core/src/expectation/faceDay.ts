import type { ExpectationDay } from '../api';
import { isAtLeast } from '../math';

const SUNNY_CLEAR_SKY_SHARE = 0.6;

/** One value per hour from local midnight. */
export interface FaceHours {
  expectedKwhPerKwp: number[];
  /** Measured ÷ clear-sky irradiation; null while the sun is down. */
  clearSkyIndex: (number | null)[];
}

/** What 1 kWp on one roof face should have produced on one day. */
export interface FaceDay {
  typicalKwhPerKwp: number;
  expectedKwhPerKwp: number;
  irradiationKwhM2: number;
  isSunny: boolean;
  /** Distance to the measurement; 0 when the backend names none. */
  distanceKm: number;
  /** Scales the day to its month's 1 km grid total. Absent without a grid. */
  gridFactor?: number;
  hours?: FaceHours;
}

const toFaceHours = (
  hours: NonNullable<ExpectationDay['hours']>,
): FaceHours => ({
  expectedKwhPerKwp: hours.expectedKwhPerKwp,
  clearSkyIndex: hours.clearSkyKwhM2.map((clearSkyKwhM2, hourIndex) =>
    clearSkyKwhM2 > 0
      ? (hours.irradiationKwhM2[hourIndex] ?? 0) / clearSkyKwhM2
      : null,
  ),
});

/** Applies expected = typical × (measured ÷ long-term mean) × planeFactor. */
export const toFaceDay = (day: ExpectationDay): FaceDay => ({
  typicalKwhPerKwp: day.typicalKwhPerKwp,
  expectedKwhPerKwp:
    day.typicalKwhPerKwp *
    (day.irradiationKwhM2 / day.longTermMeanKwhM2) *
    (day.planeFactor ?? 1),
  irradiationKwhM2: day.irradiationKwhM2,
  isSunny: isAtLeast(
    day.irradiationKwhM2 / day.clearSkyKwhM2,
    SUNNY_CLEAR_SKY_SHARE,
  ),
  distanceKm: day.distanceKm ?? 0,
  gridFactor: day.gridFactor,
  hours: day.hours && toFaceHours(day.hours),
});
