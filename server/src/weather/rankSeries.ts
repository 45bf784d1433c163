import type { Coordinates } from '@sonnensoll/core/location';
import { computeDistanceKm } from '@sonnensoll/core/location';

import type { Series } from './stationStore';
import { PRODUCTS } from './tables';

export interface Site extends Coordinates {
  elevationM: number;
}

export interface RankedSeries extends Series {
  distanceKm: number;
  /** Includes a penalty for the difference in elevation. */
  effectiveDistanceKm: number;
}

const MAX_PRIMARY_DISTANCE_KM = 50;
const MAX_SERIES_PER_PRODUCT = 8;
/** A summit above the fog says little about the valley: 100 m count as 10 km. */
const PENALTY_KM_PER_ELEVATION_M = 0.1;

const compareDistance = (left: RankedSeries, right: RankedSeries): number =>
  left.effectiveDistanceKm - right.effectiveDistanceKm ||
  left.stationId - right.stationId;

const isPrimary = ({ product, effectiveDistanceKm }: RankedSeries): boolean =>
  product === 'duett' && effectiveDistanceKm <= MAX_PRIMARY_DISTANCE_KM;

/** Splits into nearby DUETT points and the fallback, each nearest first. */
export const rankSeries = (
  allSeries: Series[],
  site: Site,
  maxDistanceKm: number,
): { primary: RankedSeries[]; fallback: RankedSeries[] } => {
  const reachable = allSeries
    .map(series => {
      const distanceKm = computeDistanceKm(site, series);
      const penaltyKm =
        (series.elevationM - site.elevationM) * PENALTY_KM_PER_ELEVATION_M;
      const effectiveDistanceKm = Math.hypot(distanceKm, penaltyKm);
      return { distanceKm, effectiveDistanceKm, ...series };
    })
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort(compareDistance);
  // The sort is stable, so one station's products keep the order of PRODUCTS.
  const ranked = PRODUCTS.flatMap(product =>
    reachable
      .filter(series => series.product === product)
      .slice(0, MAX_SERIES_PER_PRODUCT),
  ).sort(compareDistance);
  return {
    primary: ranked.filter(isPrimary),
    fallback: ranked.filter(series => !isPrimary(series)),
  };
};
