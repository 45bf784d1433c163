import { toRadians } from '@sonnensoll/core/location';
import type { PlanPoint, Ring, Vector } from '@sonnensoll/core/roofs';
import { rotateClockwise } from '@sonnensoll/core/roofs';

/** An invented town. All plan points are in metres from `DEMO_TOWN.center`. */
export const DEMO_TOWN = {
  name: 'Sonnenfeld',
  /** The real postcode of Igersheim: importing GeoNames replaces the town. */
  postcode: '97999',
  center: { lat: 49.79, lon: 9.95 },
  /** A straight street from west to east through the centre. */
  street: { name: 'Lindenweg', westM: -110, eastM: 110, widthM: 6 },
};

export interface DemoBuilding {
  id: string;
  houseNumber: string;
  isGarage: boolean;
  center: PlanPoint;
  roofShape: 'gable' | 'hip' | 'monoPitch' | 'flat';
  tiltDeg: number;
  /** The true azimuth of the main roof face. */
  azimuthDeg: number;
  /** Along the main face's eaves. */
  lengthM: number;
  widthM: number;
  eavesHeightM: number;
}

// prettier-ignore
const HOUSE_ROWS = [
  // number, east, north, roof, tilt, azimuth, length, width, eaves, garage
  ['1',  -84,  16, 'gable',     30, 180, 12,  9, 5.5, true],
  ['3',  -56,  17, 'gable',     42,  90, 12,  9, 3.5, false],
  ['5',  -28,  16, 'hip',       25, 180, 14, 10, 3,   true],
  ['7',    0,  16, 'gable',     38, 170, 13, 10, 5,   true],
  ['9',   28,  17, 'monoPitch', 12, 185, 11,  8, 5.5, false],
  ['11',  56,  18, 'gable',     45, 135, 11,  8, 3.5, true],
  ['13',  84,  16, 'flat',       0, 180, 12, 10, 6.5, true],
  ['2',  -82, -17, 'gable',     35, 265, 13,  9, 5.5, true],
  ['4',  -54, -16, 'hip',       22, 190, 12, 11, 6,   false],
  ['6',  -30, -16, 'gable',     40, 180,  7, 10, 5.5, false],
  ['6a', -23, -16, 'gable',     40, 180,  7, 10, 5.5, true],
  ['8',    4, -17, 'gable',     48, 205, 11,  9, 3.5, true],
  ['10',  32, -16, 'gable',     28, 175, 15, 10, 3,   false],
  ['12',  58, -18, 'hip',       32, 100, 14, 10, 5.5, true],
] as const;

const GARAGE_OFFSET_M = 11;

export const DEMO_BUILDINGS = HOUSE_ROWS.flatMap((row): DemoBuilding[] => {
  const [houseNumber, eastM, northM, roofShape, tiltDeg, azimuthDeg, ...rest] =
    row;
  const [lengthM, widthM, eavesHeightM, hasGarage] = rest;
  const house: DemoBuilding = {
    id: `DEMO_HOUSE_${houseNumber}`,
    houseNumber,
    isGarage: false,
    center: [eastM, northM],
    roofShape,
    tiltDeg,
    azimuthDeg,
    lengthM,
    widthM,
    eavesHeightM,
  };
  const garage: DemoBuilding = {
    id: `DEMO_GARAGE_${houseNumber}`,
    houseNumber,
    isGarage: true,
    center: [eastM + GARAGE_OFFSET_M, Math.sign(northM) * GARAGE_OFFSET_M],
    roofShape: roofShape === 'gable' ? 'monoPitch' : 'flat',
    tiltDeg: roofShape === 'gable' ? 10 : 0,
    azimuthDeg: 180,
    lengthM: 5.5,
    widthM: 6,
    eavesHeightM: 2.5,
  };
  return hasGarage ? [house, garage] : [house];
});

/** The roof around the origin, with the main face towards the south. */
const listUnrotatedRings = (building: DemoBuilding): Ring[] => {
  const { roofShape, eavesHeightM } = building;
  const halfLengthM = building.lengthM / 2;
  const halfWidthM = building.widthM / 2;
  const riseM = halfWidthM * Math.tan(toRadians(building.tiltDeg));
  const southWest: Vector = [-halfLengthM, -halfWidthM, eavesHeightM];
  const southEast: Vector = [halfLengthM, -halfWidthM, eavesHeightM];
  const hasRidge = roofShape === 'gable' || roofShape === 'hip';
  const northHeightM = hasRidge ? eavesHeightM : eavesHeightM + 2 * riseM;
  const northEast: Vector = [halfLengthM, halfWidthM, northHeightM];
  const northWest: Vector = [-halfLengthM, halfWidthM, northHeightM];
  if (!hasRidge) {
    return [[southWest, southEast, northEast, northWest]];
  }

  const halfRidgeM = halfLengthM - (roofShape === 'hip' ? halfWidthM : 0);
  const ridgeWest: Vector = [-halfRidgeM, 0, eavesHeightM + riseM];
  const ridgeEast: Vector = [halfRidgeM, 0, eavesHeightM + riseM];
  const mainRings = [
    [southWest, southEast, ridgeEast, ridgeWest],
    [northEast, northWest, ridgeWest, ridgeEast],
  ];
  const hipRings = [
    [southEast, northEast, ridgeEast],
    [northWest, southWest, ridgeWest],
  ];
  return roofShape === 'hip' ? [...mainRings, ...hipRings] : mainRings;
};

/** Returns one ring for each roof face, in metres from the town's centre. */
export const listRoofRings = (building: DemoBuilding): Ring[] =>
  listUnrotatedRings(building).map(ring =>
    ring.map(([localEastM, localNorthM, heightM]) => {
      const [eastM, northM] = rotateClockwise(
        [localEastM, localNorthM],
        building.azimuthDeg - 180,
      );
      return [building.center[0] + eastM, building.center[1] + northM, heightM];
    }),
  );

/** The drawn aerial image extends this far from the town's centre. */
export const AERIAL_HALF_WIDTH_M = 125;
export const AERIAL_HALF_HEIGHT_M = 56;
