import type { ExpectationDay } from '../api';
import type { Coordinates } from '../location';
import { sumValues } from '../math';
import {
  computeClearSkyDay,
  computeFaceNormal,
  createHorizonTest,
} from '../solar';
import type { FaceOrientation } from '../system';
import { computePlaneHoursKwhM2 } from './planeIrradiation';
import type { FaceClimate, TypicalDay } from './typicalDays';
import { createTypicalDayLookup } from './typicalDays';
import type { WeatherDay } from './weatherDay';
import { toHorizontalIrradiation } from './weatherDay';

/** Resolves 0.1 Wh, which is 0.1 % of a dark December day. */
const OUTPUT_SCALE = 10_000;

export interface ExpectationInput {
  coordinates: Coordinates;
  orientation: FaceOrientation;
  timeZone: string;
  climate: FaceClimate;
  weatherDays: readonly WeatherDay[];
  includeHours: boolean;
}

const roundOutput = (value: number): number =>
  Math.round(value * OUTPUT_SCALE) / OUTPUT_SCALE;

/** Returns measured ÷ mean in the plane, over the same on the horizontal. */
const computePlaneFactor = (
  planeKwhM2: number,
  horizontalKwhM2: number,
  typical: TypicalDay,
): number => {
  if (horizontalKwhM2 === 0 || typical.planeKwhM2 === 0) {
    return 1;
  }
  const planeRatio = planeKwhM2 / typical.planeKwhM2;
  const horizontalRatio = horizontalKwhM2 / typical.horizontalKwhM2;
  return planeRatio / horizontalRatio;
};

/** Returns one row per entry of `weatherDays`, in the same order. */
export const computeExpectationDays = ({
  coordinates,
  orientation,
  timeZone,
  climate,
  weatherDays,
  includeHours,
}: ExpectationInput): ExpectationDay[] => {
  const getTypicalDay = createTypicalDayLookup(climate);
  const face = {
    normal: computeFaceNormal(orientation),
    isBehindHorizon: createHorizonTest(climate.horizon),
  };

  return weatherDays.map(weatherDay => {
    const { date, source, distanceKm } = weatherDay;
    const typical = getTypicalDay(date);
    const clearSky = computeClearSkyDay(date, coordinates, timeZone);
    const measured = toHorizontalIrradiation(weatherDay, clearSky);
    const planeHours = computePlaneHoursKwhM2(
      measured.hourlyKwhM2,
      clearSky,
      face,
      measured.dailyDiffuseFraction,
    );
    const irradiationKwhM2 = sumValues(measured.hourlyKwhM2);
    const performanceRatio =
      typical.planeKwhM2 > 0 ? typical.kwhPerKwp / typical.planeKwhM2 : 0;

    return {
      date,
      irradiationKwhM2: roundOutput(irradiationKwhM2),
      longTermMeanKwhM2: roundOutput(typical.horizontalKwhM2),
      clearSkyKwhM2: roundOutput(sumValues(clearSky.hourlyKwhM2)),
      typicalKwhPerKwp: roundOutput(typical.kwhPerKwp),
      planeFactor: roundOutput(
        computePlaneFactor(sumValues(planeHours), irradiationKwhM2, typical),
      ),
      source,
      distanceKm,
      hours: includeHours
        ? {
            irradiationKwhM2: measured.hourlyKwhM2.map(roundOutput),
            clearSkyKwhM2: clearSky.hourlyKwhM2.map(roundOutput),
            expectedKwhPerKwp: planeHours.map(kwhM2 =>
              roundOutput(kwhM2 * performanceRatio),
            ),
          }
        : undefined,
    };
  });
};
