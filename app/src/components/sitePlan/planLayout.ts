import type {
  Building,
  DetectedFace,
  PlanPoint,
  Ring,
  SitePlan,
} from '@sonnensoll/core/roofs';
import { computeBounds, findRoofAt } from '@sonnensoll/core/roofs';

import type { AerialImage } from '@/types/aerialImage';

/** Maps metres to points on the screen, with north at the top. */
export interface PlanViewport {
  width: number;
  height: number;
  /** Where the plan's origin is drawn. */
  originX: number;
  originY: number;
  pointsPerM: number;
}

export interface FaceLabel {
  face: DetectedFace;
  x: number;
  y: number;
}

export const LABEL_WIDTH = 50;
export const LABEL_HEIGHT = 46;

const LABEL_OFFSETS = [
  [0, 0],
  [0, LABEL_WIDTH],
  [0, -LABEL_WIDTH],
  [LABEL_WIDTH, 0],
  [-LABEL_WIDTH, 0],
] as const;

const MIN_VISIBLE_HEIGHT_M = 18;
const OVERVIEW_HEIGHT_M = 70;
const VISIBLE_HEIGHT_PER_RADIUS = 3;

/** Fits `building`. Without one, or if `isZoomedOut`, it shows the neighbourhood. */
export const createViewport = (
  { width, height }: Pick<PlanViewport, 'width' | 'height'>,
  building: Building | null,
  isZoomedOut: boolean,
): PlanViewport => {
  const bounds = building && computeBounds([building]);
  const [eastM, northM] = bounds?.center ?? [0, 0];
  const visibleHeightM = Math.max(
    bounds && !isZoomedOut ? MIN_VISIBLE_HEIGHT_M : OVERVIEW_HEIGHT_M,
    VISIBLE_HEIGHT_PER_RADIUS * (bounds?.radiusM ?? 0),
  );
  const pointsPerM = height / visibleHeightM;
  return {
    width,
    height,
    pointsPerM,
    originX: width / 2 - eastM * pointsPerM,
    originY: height / 2 + northM * pointsPerM,
  };
};

export const toScreenPoint = (
  { originX, originY, pointsPerM }: PlanViewport,
  [eastM, northM]: readonly [number, number, ...number[]],
): [x: number, y: number] => [
  originX + eastM * pointsPerM,
  originY - northM * pointsPerM,
];

export const fromScreenPoint = (
  { originX, originY, pointsPerM }: PlanViewport,
  x: number,
  y: number,
): PlanPoint => [(x - originX) / pointsPerM, (originY - y) / pointsPerM];

/** Places each label near its face's centre, or omits it if it would cover an earlier one. */
export const placeLabels = (
  viewport: PlanViewport,
  building: Building,
  faces: DetectedFace[],
): FaceLabel[] => {
  const labels: FaceLabel[] = [];
  const isFree = ({ x, y }: FaceLabel): boolean =>
    labels.every(
      label =>
        Math.abs(label.x - x) >= LABEL_WIDTH ||
        Math.abs(label.y - y) >= LABEL_HEIGHT,
    );
  const isOnFace = ({ face, x, y }: FaceLabel): boolean =>
    findRoofAt({ buildings: [building] }, fromScreenPoint(viewport, x, y), 0)
      ?.faceId === face.id;

  for (const face of faces) {
    const [x, y] = toScreenPoint(viewport, face.center);
    const label = LABEL_OFFSETS.map(([offsetX, offsetY]) => ({
      face,
      x: x + offsetX,
      y: y + offsetY,
    })).find(candidate => isFree(candidate) && isOnFace(candidate));
    if (label) {
      labels.push(label);
    }
  }
  return labels;
};

export const findAerialImage = (
  images: readonly AerialImage[],
  { center: { lat, lon } }: SitePlan,
): AerialImage | undefined =>
  images.find(
    ({ northWest, southEast }) =>
      southEast.lat <= lat &&
      lat <= northWest.lat &&
      northWest.lon <= lon &&
      lon <= southEast.lon,
  );

export const toPathData = (viewport: PlanViewport, rings: Ring[]): string =>
  rings
    .map(
      ring =>
        `M${ring
          .map(vertex =>
            toScreenPoint(viewport, vertex)
              .map(value => value.toFixed(1))
              .join(' '),
          )
          .join('L')}z`,
    )
    .join('');
