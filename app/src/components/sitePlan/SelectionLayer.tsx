import type { FC } from 'react';
import { Path } from 'react-native-svg';

import type { Building } from '@sonnensoll/core/roofs';

import { useScenePalette } from '@/hooks/useScenePalette';

import type { PlanViewport } from './planLayout';
import { toPathData } from './planLayout';

export interface SelectionLayerProps {
  buildings: Building[];
  selectedFaceIds: string[];
  viewport: PlanViewport;
}

export const SelectionLayer: FC<SelectionLayerProps> = ({
  buildings,
  selectedFaceIds,
  viewport,
}) => {
  const palette = useScenePalette();
  const rings = buildings
    .flatMap(({ polygons }) => polygons)
    .filter(({ faceId }) => faceId !== null && selectedFaceIds.includes(faceId))
    .flatMap(polygon => polygon.rings);
  return (
    rings.length > 0 && (
      <Path
        d={toPathData(viewport, rings)}
        fill={palette.module}
        fillOpacity={0.85}
        stroke={palette.sun}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    )
  );
};
