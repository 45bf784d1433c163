import { CatmullRomCurve3, TubeGeometry } from 'three';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';

import { listArcDirections } from '@/components/house/sunDay';

import { toVector3 } from './orbit';

const LENGTH_SEGMENT_COUNT = 48;
const RADIAL_SEGMENT_COUNT = 5;

/** A tube, because OpenGL ES draws lines only one pixel wide. */
export const createArcGeometry = (
  date: IsoDate,
  location: Coordinates,
  radius: number,
): TubeGeometry =>
  new TubeGeometry(
    new CatmullRomCurve3(listArcDirections(date, location).map(toVector3)),
    LENGTH_SEGMENT_COUNT,
    radius,
    RADIAL_SEGMENT_COUNT,
  );
