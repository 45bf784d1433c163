import { z } from 'zod';

const roundedCoordinateSchema = z
  .string()
  .regex(
    /^-?\d{1,3}(\.\d{1,2}0{0,15})?$/,
    'must be a number with at most two decimals',
  )
  .transform(Number);

/** Query parameters of every endpoint that takes a location. */
export const roundedLocationQuerySchema = z.strictObject({
  lat: roundedCoordinateSchema,
  lon: roundedCoordinateSchema,
});
