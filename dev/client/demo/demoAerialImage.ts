import { toCoordinates } from '@sonnensoll/core/roofs';

import type { AerialImage } from '@/types/aerialImage';

import {
  AERIAL_HALF_HEIGHT_M,
  AERIAL_HALF_WIDTH_M,
  DEMO_TOWN,
} from '../../server/demoTown/layout';
import source from './lindenweg.jpg';

export const DEMO_AERIAL_IMAGE: AerialImage = {
  source,
  northWest: toCoordinates(DEMO_TOWN.center, [
    -AERIAL_HALF_WIDTH_M,
    AERIAL_HALF_HEIGHT_M,
  ]),
  southEast: toCoordinates(DEMO_TOWN.center, [
    AERIAL_HALF_WIDTH_M,
    -AERIAL_HALF_HEIGHT_M,
  ]),
  credit: 'Sonnenfeld (Demo)',
};
