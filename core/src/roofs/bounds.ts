import { extent, mean } from 'simple-statistics';

import type { Building } from './building';
import type { PlanPoint } from './localFrame';
import type { Vector } from './vectors';

/** An upright cylinder on the ground. */
export interface BuildingBounds {
  center: PlanPoint;
  radiusM: number;
  heightM: number;
}

export const listVertices = ({ polygons }: Building): Vector[] =>
  polygons.flatMap(({ rings }) => rings.flat());

/** `buildings` must not be empty. */
export const computeBounds = (
  buildings: readonly Building[],
): BuildingBounds => {
  const vertices = buildings.flatMap(listVertices);
  const eastM = mean(extent(vertices.map(vertex => vertex[0])));
  const northM = mean(extent(vertices.map(vertex => vertex[1])));
  return {
    center: [eastM, northM],
    radiusM: Math.max(
      ...vertices.map(vertex =>
        Math.hypot(vertex[0] - eastM, vertex[1] - northM),
      ),
    ),
    heightM: Math.max(...vertices.map(vertex => vertex[2])),
  };
};
