import { z } from 'zod';

import { roundToDecimals } from '../math';
import type { RoofPolygon } from './roofPolygon';
import type { Vector } from './vectors';
import { addVectors, scaleVector } from './vectors';

export const AREA_PATH = '/v1/area';

/** The content of one rounded cell. */
export const areaResponseSchema = z.object({
  /** A text table. Columns: street, house number, postcode, town, lat, lon. */
  addresses: z.string(),
  /** Includes a margin around the cell. */
  buildings: z.array(
    z.object({
      id: z.string(),
      lat: z.number(),
      lon: z.number(),
      /** The distance from `lat`, `lon` to the furthest roof vertex. */
      radiusM: z.number(),
      /** A string, so that the phone parses only the buildings it shows. */
      geometry: z.string(),
    }),
  ),
});

export type AreaResponse = z.infer<typeof areaResponseSchema>;

export const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);

export const ringsSchema = z.array(z.array(vectorSchema));

/** For each polygon: tilt, azimuth, area, and rings in centimetres. */
const geometrySchema = z.array(
  z.tuple([z.number(), z.number(), z.number(), ringsSchema]),
);

const CM_PER_M = 100;

/**
 * Encodes polygons whose origin is the building's position at ground level.
 * Their angles travel too, because rounded vertices would distort them.
 */
export const encodeGeometry = (polygons: RoofPolygon[]): string =>
  JSON.stringify(
    polygons.map(({ tiltDeg, azimuthDeg, areaM2, rings }) => [
      ...[tiltDeg, azimuthDeg, areaM2].map(value => roundToDecimals(value, 2)),
      rings.map(ring =>
        ring.map(point => scaleVector(point, CM_PER_M).map(Math.round)),
      ),
    ]),
  );

export const decodeGeometry = (
  geometry: string,
  offset: Vector,
): RoofPolygon[] =>
  geometrySchema
    .parse(JSON.parse(geometry))
    .map(([tiltDeg, azimuthDeg, areaM2, rings]) => ({
      tiltDeg,
      azimuthDeg,
      areaM2,
      rings: rings.map(ring =>
        ring.map(point => addVectors(scaleVector(point, 1 / CM_PER_M), offset)),
      ),
    }));
