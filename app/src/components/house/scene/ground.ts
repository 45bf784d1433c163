import {
  CircleGeometry,
  CylinderGeometry,
  Group,
  Mesh,
  MeshLambertMaterial,
  PlaneGeometry,
  RingGeometry,
} from 'three';

import type { ScenePalette } from '@/theme/scenePalettes';

const SEGMENT_COUNT = 96;
const THICKNESS = 0.06;
const TICK_COUNT = 24;
const MARKING_HEIGHT = 0.002;

/** A disc with a compass scale on its rim. */
export const createGround = (palette: ScenePalette): Group => {
  const markingMaterial = new MeshLambertMaterial({ color: palette.compass });
  const ticks = Array.from({ length: TICK_COUNT }, (_, index) =>
    new PlaneGeometry(0.008, 0.05)
      .translate(0, 0.96, 0)
      .rotateZ((2 * Math.PI * index) / TICK_COUNT),
  );
  const markings = [new RingGeometry(0.98, 1, SEGMENT_COUNT), ...ticks].map(
    geometry =>
      new Mesh(geometry.translate(0, 0, MARKING_HEIGHT), markingMaterial),
  );
  const surface = new Mesh(
    new CircleGeometry(1, SEGMENT_COUNT),
    new MeshLambertMaterial({ color: palette.ground }),
  );
  surface.receiveShadow = true;
  const edge = new Mesh(
    new CylinderGeometry(1, 0.985, THICKNESS, SEGMENT_COUNT, 1, true)
      .rotateX(Math.PI / 2)
      .translate(0, 0, -THICKNESS / 2),
    new MeshLambertMaterial({ color: palette.groundEdge }),
  );
  return new Group().add(surface, edge, ...markings);
};
