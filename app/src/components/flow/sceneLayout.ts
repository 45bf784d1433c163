import type { LinkName } from '@sonnensoll/core/flow';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 262;
/** Centres the house and the pylon when no battery stands on their left. */
const NO_BATTERY_OFFSET_X = 32;

export const getSceneOffsetX = (hasBattery: boolean): number =>
  hasBattery ? 0 : NO_BATTERY_OFFSET_X;

export const getSceneViewBox = (hasBattery: boolean): string =>
  `${getSceneOffsetX(hasBattery)} 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;

interface CableLayout {
  /** Runs in the direction of the link's name. */
  path: string;
  /** A point on `path`, and the direction there, clockwise from the right. */
  arrow: { x: number; y: number; angleDeg: number };
}

export const CABLE_LAYOUTS: Record<LinkName, CableLayout> = {
  modulesToInverter: {
    path: 'M118 120V180',
    arrow: { x: 118, y: 154, angleDeg: 90 },
  },
  inverterToBattery: {
    path: 'M102 196H93q-9 0-9 9v14q0 9-9 9H50',
    arrow: { x: 68, y: 228, angleDeg: 180 },
  },
  inverterToHouse: {
    path: 'M134 192H196',
    arrow: { x: 165, y: 192, angleDeg: 0 },
  },
  inverterToGrid: {
    path: 'M118 216v14q0 12 12 12H312q12 0 12-12V150',
    arrow: { x: 224, y: 242, angleDeg: 0 },
  },
  gridToHouse: {
    path: 'M324 146H301q-10 0-10 10v14q0 10-10 10H250',
    arrow: { x: 273, y: 180, angleDeg: 180 },
  },
};
