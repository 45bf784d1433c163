import type { FC } from 'react';
import { Image } from 'react-native-svg';

import type { Coordinates } from '@sonnensoll/core/location';
import { toPlanPoint } from '@sonnensoll/core/roofs';

import type { AerialImage } from '@/types/aerialImage';

import type { PlanViewport } from './planLayout';
import { toScreenPoint } from './planLayout';

export interface AerialLayerProps {
  image: AerialImage;
  origin: Coordinates;
  viewport: PlanViewport;
}

export const AerialLayer: FC<AerialLayerProps> = ({
  image,
  origin,
  viewport,
}) => {
  const [left, top] = toScreenPoint(
    viewport,
    toPlanPoint(origin, image.northWest),
  );
  const [right, bottom] = toScreenPoint(
    viewport,
    toPlanPoint(origin, image.southEast),
  );
  return (
    <Image
      href={image.source}
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      preserveAspectRatio="none"
    />
  );
};
