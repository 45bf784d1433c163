import type { ImageSourcePropType } from 'react-native';

import type { Coordinates } from '@sonnensoll/core/location';

/** A bundled image with true north at the top. */
export interface AerialImage {
  source: ImageSourcePropType;
  northWest: Coordinates;
  southEast: Coordinates;
  credit: string;
}
