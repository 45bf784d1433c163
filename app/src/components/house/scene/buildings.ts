import {
  BufferGeometry,
  DoubleSide,
  Group,
  Mesh,
  MeshLambertMaterial,
  Quaternion,
  ShapeUtils,
  Vector2,
  Vector3,
} from 'three';

import type { Building, HouseModel, Ring } from '@sonnensoll/core/roofs';
import {
  computeBounds,
  computeMeanPoint,
  createRoofPolygon,
  listWalls,
} from '@sonnensoll/core/roofs';

import type { ScenePalette } from '@/theme/scenePalettes';

import { toUnitVector } from './orbit';

const MIN_GROUND_RADIUS_M = 11;
const GROUND_RADIUS_PER_HOUSE_RADIUS = 1.5;
const MAX_NEIGHBOR_DISTANCE_RATIO = 0.7;
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];
const FRAME_SCALE = 0.985;
const GLASS_SCALE = 0.94;
const GLASS_OFFSET_M = 0.02;

const selectVertices = (vertices: Vector3[], indices: number[]): Vector3[] =>
  indices.flatMap(index => vertices[index] ?? []);

const toVertices = (ring: Ring): Vector3[] =>
  ring.map(point => new Vector3(...point));

const computeNormal = (rings: Ring[]): Vector3 => {
  const { azimuthDeg, tiltDeg } = createRoofPolygon(rings);
  return toUnitVector(azimuthDeg, 90 - tiltDeg);
};

/** Triangulates each polygon in its own plane, because it may be vertical. */
const triangulateRoofs = ({ polygons }: Building): Vector3[] =>
  polygons.flatMap(({ rings }) => {
    const rotation = new Quaternion().setFromUnitVectors(
      computeNormal(rings),
      new Vector3(0, 0, 1),
    );
    const [exterior = [], ...holes] = rings.map(ring =>
      toVertices(ring).map(vertex =>
        new Vector2().copy(vertex.applyQuaternion(rotation)),
      ),
    );
    return selectVertices(
      toVertices(rings.flat()),
      ShapeUtils.triangulateShape(exterior, holes).flat(),
    );
  });

const triangulateWalls = (building: Building): Vector3[] =>
  listWalls(building).flatMap(wall =>
    selectVertices(toVertices(wall), QUAD_INDICES),
  );

/** Scales a module about its centre and moves it along its normal. */
const triangulateModule = (
  corners: Ring,
  scale: number,
  offsetM: number,
): Vector3[] => {
  const center = new Vector3(...computeMeanPoint(corners));
  const normal = computeNormal([corners]);
  const vertices = toVertices(corners).map(vertex =>
    vertex.lerp(center, 1 - scale).addScaledVector(normal, offsetM),
  );
  return selectVertices(vertices, QUAD_INDICES);
};

const createMesh = (vertices: Vector3[], color: string): Mesh => {
  const geometry = new BufferGeometry().setFromPoints(vertices);
  geometry.computeVertexNormals();
  const mesh = new Mesh(
    geometry,
    new MeshLambertMaterial({ color, shadowSide: DoubleSide }),
  );
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
};

/** Returns the buildings, centred on the owner's and scaled to the ground. */
export const createBuildings = (
  model: HouseModel,
  palette: ScenePalette,
): Group => {
  const { ownBuildings, modules, bounds } = model;
  const center = new Vector2(...bounds.center);
  const groundRadiusM = Math.max(
    MIN_GROUND_RADIUS_M,
    GROUND_RADIUS_PER_HOUSE_RADIUS * Math.hypot(bounds.radiusM, bounds.heightM),
  );
  const neighbors = model.neighborBuildings.filter(building => {
    const { center: neighborCenter, radiusM } = computeBounds([building]);
    return (
      center.distanceTo(new Vector2(...neighborCenter)) - radiusM <
      MAX_NEIGHBOR_DISTANCE_RATIO * groundRadiusM
    );
  });
  // Keeps a neighbour that reaches past the rim on the ground, as a closed solid.
  const clampToGround = ({ x, y, z }: Vector3): Vector3 => {
    const position = new Vector2(x, y)
      .sub(center)
      .clampLength(0, groundRadiusM)
      .add(center);
    return new Vector3(position.x, position.y, z);
  };

  const group = new Group().add(
    createMesh(ownBuildings.flatMap(triangulateWalls), palette.wall),
    createMesh(ownBuildings.flatMap(triangulateRoofs), palette.roof),
    createMesh(
      neighbors.flatMap(triangulateWalls).map(clampToGround),
      palette.neighborWall,
    ),
    createMesh(
      neighbors.flatMap(triangulateRoofs).map(clampToGround),
      palette.neighborRoof,
    ),
    createMesh(
      modules.flatMap(corners => triangulateModule(corners, FRAME_SCALE, 0)),
      palette.moduleFrame,
    ),
    createMesh(
      modules.flatMap(corners =>
        triangulateModule(corners, GLASS_SCALE, GLASS_OFFSET_M),
      ),
      palette.module,
    ),
  );
  group.scale.setScalar(1 / groundRadiusM);
  group.position.set(center.x, center.y, 0).divideScalar(-groundRadiusM);
  return group;
};
