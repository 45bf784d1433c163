import type { FC } from 'react';
import { memo } from 'react';
import { Path } from 'react-native-svg';

import { toRadians } from '@sonnensoll/core/location';
import type { Building, DetectedFace } from '@sonnensoll/core/roofs';

import { useScenePalette } from '@/hooks/useScenePalette';

import type { PlanViewport } from './planLayout';
import { toPathData } from './planLayout';

export interface RoofLayerProps {
  buildings: Building[];
  activeBuildingId: string | undefined;
  viewport: PlanViewport;
  /** Set over an aerial image. */
  isOutlineOnly: boolean;
}

const LIGHT_AZIMUTH_DEG = 215;

/** Relief shading, which makes the shape of a roof readable from above. */
const computeOpacity = (face: DetectedFace | undefined): number =>
  face && face.tiltDeg > 0
    ? 0.8 - 0.2 * Math.cos(toRadians(face.azimuthDeg - LIGHT_AZIMUTH_DEG))
    : 0.7;

/** Memoized, because a town centre has hundreds of polygons. */
export const RoofLayer: FC<RoofLayerProps> = memo(
  ({ buildings, activeBuildingId, viewport, isOutlineOnly }) => {
    const palette = useScenePalette();
    return buildings.flatMap(({ id, faces, polygons }) =>
      polygons.map(({ faceId, rings }, index) => (
        <Path
          key={`${id}/${index}`}
          d={toPathData(viewport, rings)}
          fill={id === activeBuildingId ? palette.roof : palette.planNeighbor}
          fillOpacity={
            isOutlineOnly
              ? 0
              : computeOpacity(faces.find(face => face.id === faceId))
          }
          fillRule="evenodd"
          stroke={palette.planOutline}
          strokeWidth={id === activeBuildingId ? 2 : 1}
          strokeLinejoin="round"
        />
      )),
    );
  },
);
