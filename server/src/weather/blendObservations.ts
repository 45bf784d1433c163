import type { IsoDate } from '@sonnensoll/core/calendar';
import { sumBy, sumValues } from '@sonnensoll/core/math';

import type { RankedSeries } from './rankSeries';
import type { Product, StationDay } from './tables';

export interface Observation {
  series: RankedSeries;
  day: StationDay;
}

/** Nearest first. */
export type Observations = [Observation, ...Observation[]];

/** The weather of one day, interpolated to a site. */
export interface SiteDay {
  date: IsoDate;
  source: Product;
  distanceKm: number;
  totalKwhM2: number;
  /** Each hour's share of the total, if any observation has hours. */
  hourlyShares?: number[];
  gridFactor?: number;
  isScaledToGrid?: boolean;
}

/** Locations are rounded to about 1 km, so a smaller distance means nothing. */
const MIN_DISTANCE_KM = 1;

const getWeight = ({ series }: Observation): number =>
  1 / Math.max(series.effectiveDistanceKm, MIN_DISTANCE_KM) ** 2;

const blendHourlyShares = (
  observations: Observations,
): number[] | undefined => {
  const weightedHours: number[] = [];
  for (const observation of observations) {
    const weight = getWeight(observation);
    observation.day.hourlyWhM2?.forEach((whM2, hourIndex) => {
      weightedHours[hourIndex] =
        (weightedHours[hourIndex] ?? 0) + weight * whM2;
    });
  }
  const total = sumValues(weightedHours);
  return total > 0 ? weightedHours.map(value => value / total) : undefined;
};

/** Averages one date's observations, weighted by inverse squared distance. */
export const blendObservations = (observations: Observations): SiteDay => {
  const [nearest] = observations;
  const totalWhM2 =
    sumBy(observations, item => getWeight(item) * item.day.totalWhM2) /
    sumBy(observations, getWeight);
  return {
    date: nearest.day.date,
    source: nearest.series.product,
    distanceKm: nearest.series.distanceKm,
    totalKwhM2: totalWhM2 / 1000,
    hourlyShares: blendHourlyShares(observations),
  };
};
