import type { IsoMonth } from '@sonnensoll/core/calendar';
import {
  GERMAN_TIME_ZONE,
  getMonthIndex,
  getYear,
  listMonths,
} from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { sumBy, sumValues } from '@sonnensoll/core/math';
import { computePlaneHoursKwhM2 } from '@sonnensoll/core/model';
import { computeClearSkyDay, computeFaceNormal } from '@sonnensoll/core/solar';
import type { FaceOrientation } from '@sonnensoll/core/system';

import {
  getSyntheticDayKwhM2,
  getSyntheticHoursKwhM2,
} from '../../simulation/syntheticWeather';
import { getSyntheticMonthKwhM2 } from './syntheticMonth';

/** The simulated country is flat. */
export const SYNTHETIC_ELEVATION_M = 200;

const CLIMATE_MONTHS = listMonths({ from: '2005-01-01', to: '2023-12-31' });
/** Yield per kWp ÷ irradiation in the plane, from January. Heat lowers it. */
const PERFORMANCE_RATIOS = [
  0.85, 0.85, 0.84, 0.81, 0.79, 0.78, 0.77, 0.77, 0.79, 0.81, 0.83, 0.84,
];
/** Transposing all 19 years would cost five times as much CPU time. */
const SAMPLED_DAYS_OF_MONTH = ['03', '08', '13', '18', '23', '28'];

/** Returns irradiation in the plane ÷ on the horizontal, over `months`. */
const computeTranspositionRatio = (
  months: IsoMonth[],
  coordinates: Coordinates,
  orientation: FaceOrientation,
): number => {
  const face = {
    normal: computeFaceNormal(orientation),
    isBehindHorizon: (): boolean => false,
  };
  const dates = months.flatMap(month =>
    SAMPLED_DAYS_OF_MONTH.map(day => `${month}-${day}`),
  );
  const planeKwhM2 = sumBy(dates, date =>
    sumValues(
      computePlaneHoursKwhM2(
        getSyntheticHoursKwhM2(date, coordinates),
        computeClearSkyDay(date, coordinates, GERMAN_TIME_ZONE),
        face,
      ),
    ),
  );
  return (
    planeKwhM2 / sumBy(dates, date => getSyntheticDayKwhM2(date, coordinates))
  );
};

export const createPvCalcReply = (
  coordinates: Coordinates,
  orientation: FaceOrientation,
): object => {
  const fixed = PERFORMANCE_RATIOS.map((performanceRatio, monthIndex) => {
    const months = CLIMATE_MONTHS.filter(
      month => getMonthIndex(month) === monthIndex,
    );
    const horizontalKwhM2 =
      sumBy(months, month => getSyntheticMonthKwhM2(month, coordinates)) /
      months.length;
    const planeKwhM2 =
      horizontalKwhM2 *
      computeTranspositionRatio(months, coordinates, orientation);
    return {
      month: monthIndex + 1,
      E_m: planeKwhM2 * performanceRatio,
      'H(i)_m': planeKwhM2,
    };
  });
  return {
    inputs: { pv_module: { peak_power: 1 } },
    outputs: { monthly: { fixed } },
  };
};

export const createMrCalcReply = (coordinates: Coordinates): object => ({
  inputs: { location: { elevation: SYNTHETIC_ELEVATION_M } },
  outputs: {
    monthly: CLIMATE_MONTHS.map(month => ({
      year: getYear(month),
      month: getMonthIndex(month) + 1,
      'H(h)_m': getSyntheticMonthKwhM2(month, coordinates),
    })),
  },
});

export const createHorizonReply = (): object => ({
  outputs: {
    horizon_profile: Array.from({ length: 49 }, (_, pointIndex) => ({
      A: pointIndex * 7.5 - 180,
      H_hor: 0,
    })),
  },
});
