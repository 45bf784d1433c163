import { roundToDecimals } from '../math';
import { computeBounds, listVertices } from './bounds';
import type { Building } from './building';
import type { SitePlan } from './sitePlan';
import { listBuildingsByDistance } from './sitePlan';
import type { Vector } from './vectors';

const MAX_NEIGHBOR_DISTANCE_M = 30;

/** About 15 kB of JSON. */
const MAX_NEIGHBOR_VERTEX_COUNT = 300;

/** Lists the buildings that have one of `faces`. */
export const listBuildingsWithFaces = (
  buildings: readonly Building[],
  faces: readonly { id: string }[],
): Building[] =>
  buildings.filter(building =>
    building.faces.some(({ id }) => faces.some(face => face.id === id)),
  );

const roundToCentimeters = ([eastM, northM, upM]: Vector): Vector => [
  roundToDecimals(eastM, 2),
  roundToDecimals(northM, 2),
  roundToDecimals(upM, 2),
];

const roundBuilding = ({ id, faces, polygons }: Building): Building => ({
  id,
  faces: faces.map(face => ({
    ...face,
    center: roundToCentimeters(face.center),
  })),
  polygons: polygons.map(({ faceId, rings }) => ({
    faceId,
    rings: rings.map(ring => ring.map(roundToCentimeters)),
  })),
});

/**
 * Reduces `plan` for storage to the buildings with one of `faces` and their
 * nearest neighbours. Returns undefined if no building has one of `faces`.
 */
export const cropSitePlan = (
  plan: SitePlan,
  faces: readonly { id: string }[],
): SitePlan | undefined => {
  const buildings = listBuildingsWithFaces(plan.buildings, faces);
  if (buildings.length === 0) {
    return undefined;
  }
  const { center } = computeBounds(buildings);
  let remainingVertexCount = MAX_NEIGHBOR_VERTEX_COUNT;
  for (const { building, distanceM } of listBuildingsByDistance(plan, center)) {
    const vertexCount = listVertices(building).length;
    if (
      !buildings.includes(building) &&
      distanceM <= MAX_NEIGHBOR_DISTANCE_M &&
      vertexCount <= remainingVertexCount
    ) {
      buildings.push(building);
      remainingVertexCount -= vertexCount;
    }
  }
  return { center: plan.center, buildings: buildings.map(roundBuilding) };
};
