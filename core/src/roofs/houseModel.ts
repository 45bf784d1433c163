import type { RoofFace } from '../system';
import type { BuildingBounds } from './bounds';
import { computeBounds } from './bounds';
import type { Building } from './building';
import { listBuildingsWithFaces } from './cropSitePlan';
import { layOutModules } from './moduleLayout';
import { createSimpleBuildings } from './simpleHouse';
import type { SitePlan } from './sitePlan';
import type { Ring } from './vectors';

export interface HouseModel {
  /** `false` for schematic buildings that were derived from the faces. */
  isOfficial: boolean;
  ownBuildings: Building[];
  neighborBuildings: Building[];
  /** Encloses `ownBuildings`. */
  bounds: BuildingBounds;
  modules: Ring[];
  /** The number of faces that are on none of the buildings. */
  omittedFaceCount: number;
}

export const createHouseModel = (
  faces: readonly RoofFace[],
  sitePlan: SitePlan | undefined,
): HouseModel => {
  const planBuildings = sitePlan?.buildings ?? [];
  const officialBuildings = listBuildingsWithFaces(planBuildings, faces);
  const isOfficial = officialBuildings.length > 0;
  const ownBuildings = isOfficial
    ? officialBuildings
    : createSimpleBuildings(faces);
  const modulesByFace = ownBuildings.flatMap(building =>
    building.faces.flatMap(buildingFace => {
      const face = faces.find(({ id }) => id === buildingFace.id);
      return face ? [layOutModules(building, buildingFace, face.kwpShare)] : [];
    }),
  );
  return {
    isOfficial,
    ownBuildings,
    neighborBuildings: planBuildings.filter(
      building => isOfficial && !ownBuildings.includes(building),
    ),
    bounds: computeBounds(ownBuildings),
    modules: modulesByFace.flat(),
    omittedFaceCount: faces.length - modulesByFace.length,
  };
};
