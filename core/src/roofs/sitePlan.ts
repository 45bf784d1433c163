import { z } from 'zod';

import type { Coordinates } from '../location';
import type { AreaResponse } from './areaApi';
import { decodeGeometry } from './areaApi';
import type { Building } from './building';
import { buildingSchema, createBuilding } from './building';
import type { PlanPoint } from './localFrame';
import { toPlanPoint } from './localFrame';
import type { Ring, Vector } from './vectors';
import { listEdges } from './vectors';

/**
 * "house": on the owner's building. "nearby": on a neighbour's.
 * "area": the centre of a cell, postcode or town, where no roof may be detected.
 */
export const locationPrecisionSchema = z.enum(['house', 'nearby', 'area']);

/** Buildings in metres east and north of `center`. */
export const sitePlanSchema = z.object({
  center: z.object({ lat: z.number(), lon: z.number() }),
  buildings: z.array(buildingSchema),
});

export type SitePlan = z.infer<typeof sitePlanSchema>;

export const SITE_PLAN_RADIUS_M = 50;

/** An address point may mark the entrance or the plot, not the house. */
const DEFAULT_SEARCH_RADIUS_M = 10;

/** Decodes the buildings that reach within `SITE_PLAN_RADIUS_M` of `center`. */
export const createSitePlan = (
  area: AreaResponse,
  center: Coordinates,
): SitePlan => ({
  center: { lat: center.lat, lon: center.lon },
  buildings: area.buildings.flatMap(building => {
    const [eastM, northM] = toPlanPoint(center, building);
    if (Math.hypot(eastM, northM) - building.radiusM > SITE_PLAN_RADIUS_M) {
      return [];
    }
    const polygons = decodeGeometry(building.geometry, [eastM, northM, 0]);
    return [createBuilding(building.id, polygons)];
  }),
});

/** Whether a ray from the point towards the east crosses the edge. */
const crossesEdge = (
  [eastM, northM]: PlanPoint,
  [start, end]: [Vector, Vector],
): boolean => {
  const fraction = (northM - start[1]) / (end[1] - start[1]);
  const spansNorthing = start[1] > northM !== end[1] > northM;
  return spansNorthing && eastM < start[0] + fraction * (end[0] - start[0]);
};

const computeEdgeDistanceM = (
  point: PlanPoint,
  [start, end]: [Vector, Vector],
): number => {
  const [edgeEast, edgeNorth] = [end[0] - start[0], end[1] - start[1]];
  const [east, north] = [point[0] - start[0], point[1] - start[1]];
  const lengthSquared = edgeEast ** 2 + edgeNorth ** 2;
  const projection =
    lengthSquared === 0
      ? 0
      : (east * edgeEast + north * edgeNorth) / lengthSquared;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(east - fraction * edgeEast, north - fraction * edgeNorth);
};

/** Seen from above. Returns 0 inside the polygon, by the even-odd rule. */
export const computePolygonDistanceM = (
  point: PlanPoint,
  rings: Ring[],
): number => {
  const edges = rings.flatMap(listEdges);
  const crossingCount = edges.filter(edge => crossesEdge(point, edge)).length;
  return crossingCount % 2 === 1
    ? 0
    : Math.min(...edges.map(edge => computeEdgeDistanceM(point, edge)));
};

/** Returns the roof at `point`, or the nearest within `searchRadiusM`. */
export const findRoofAt = (
  { buildings }: Pick<SitePlan, 'buildings'>,
  point: PlanPoint,
  searchRadiusM: number,
): { building: Building; faceId: string | null } | undefined =>
  buildings
    .flatMap(building =>
      building.polygons.map(({ faceId, rings }) => ({
        building,
        faceId,
        distanceM: computePolygonDistanceM(point, rings),
      })),
    )
    .filter(({ distanceM }) => distanceM <= searchRadiusM)
    .sort((first, second) => first.distanceM - second.distanceM)[0];

export const findBuildingAt = (
  plan: SitePlan,
  point: PlanPoint = [0, 0],
  searchRadiusM = DEFAULT_SEARCH_RADIUS_M,
): Building | null => findRoofAt(plan, point, searchRadiusM)?.building ?? null;

/** Lists the buildings by the distance of their outline from `point`. */
export const listBuildingsByDistance = (
  { buildings }: SitePlan,
  point: PlanPoint,
): { building: Building; distanceM: number }[] =>
  buildings
    .map(building => ({
      building,
      distanceM: Math.min(
        ...building.polygons.map(({ rings }) =>
          computePolygonDistanceM(point, rings),
        ),
      ),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
