import type { Building } from './building';
import type { Ring, Vector } from './vectors';
import { listEdges } from './vectors';

const projectToGround = ([eastM, northM]: Vector): Vector => [eastM, northM, 0];

/**
 * Returns a quadrilateral from each outer roof edge down to the ground,
 * counterclockwise from outside. LoD2 roofs have no overhang, so these are the
 * building's walls.
 */
export const listWalls = ({ polygons }: Pick<Building, 'polygons'>): Ring[] => {
  const edges = polygons.flatMap(({ rings }) => rings.flatMap(listEdges));
  const edgeKeys = new Set(edges.map(edge => edge.join()));
  // Two polygons that meet at a ridge traverse it in opposite directions.
  return edges
    .filter(([start, end]) => !edgeKeys.has([end, start].join()))
    .map(([start, end]) => [
      start,
      projectToGround(start),
      projectToGround(end),
      end,
    ]);
};
