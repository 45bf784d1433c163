import type { Coordinates } from '../location';
import type { AreaResponse } from './areaApi';
import { decodeGeometry } from './areaApi';
import type { Building } from './building';
import { createBuilding } from './building';
import type { PlanPoint } from './localFrame';
import { toPlanPoint } from './localFrame';
import type { Ring, Vector } from './vectors';
import { listEdges } from './vectors';

/** Buildings in metres east and north of `center`. */
export interface SitePlan {
  center: Coordinates;
  buildings: Building[];
}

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
const computePolygonDistanceM = (point: PlanPoint, rings: Ring[]): number => {
  const edges = rings.flatMap(listEdges);
  const crossingCount = edges.filter(edge => crossesEdge(point, edge)).length;
  return crossingCount % 2 === 1
    ? 0
    : Math.min(...edges.map(edge => computeEdgeDistanceM(point, edge)));
};

/** Returns the building at `point`, or the nearest within `searchRadiusM`. */
export const findBuildingAt = (
  { buildings }: SitePlan,
  point: PlanPoint = [0, 0],
  searchRadiusM = DEFAULT_SEARCH_RADIUS_M,
): Building | null => {
  const [nearest] = buildings
    .flatMap(building =>
      building.polygons.map(({ rings }) => ({
        building,
        distanceM: computePolygonDistanceM(point, rings),
      })),
    )
    .filter(({ distanceM }) => distanceM <= searchRadiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.building ?? null;
};
