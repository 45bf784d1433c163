import { z } from 'zod';

import { countDaysBetween } from '../calendar';
import { roundedLocationQuerySchema } from './roundedLocation';

/** The error code for a location without land nearby. A retry cannot succeed. */
export const LOCATION_OVER_SEA_CODE = 'location_over_sea';

export const EXPECTATION_PATH = '/v1/expectation';
const MAX_EXPECTATION_DAY_COUNT = 366;

const wholeDegreesSchema = z
  .string()
  .regex(/^\d{1,3}$/, 'must be a whole number of degrees')
  .transform(Number);

export const expectationQuerySchema = roundedLocationQuerySchema
  .extend({
    tiltDeg: wholeDegreesSchema.pipe(z.number().max(90)),
    azimuthDeg: wholeDegreesSchema.pipe(z.number().max(359)),
    from: z.iso.date(),
    to: z.iso.date(),
    resolution: z.enum(['day', 'hour']).default('day'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before "from"',
  })
  .refine(
    ({ from, to }) =>
      !(countDaysBetween(from, to) >= MAX_EXPECTATION_DAY_COUNT),
    {
      path: ['to'],
      error: `the range may span at most ${MAX_EXPECTATION_DAY_COUNT} days`,
    },
  );

export type ExpectationQuery = z.output<typeof expectationQuerySchema>;

/** One value per hour from local midnight: 24, or 23 and 25 at clock changes. */
const hourlyValuesSchema = z.array(z.number().nonnegative()).min(23).max(25);

const expectationHoursSchema = z.object({
  irradiationKwhM2: hourlyValuesSchema,
  clearSkyKwhM2: hourlyValuesSchema,
  /** Sums to the day's expected yield per kWp. */
  expectedKwhPerKwp: hourlyValuesSchema,
});

/** Irradiation values are on the horizontal. */
const expectationDaySchema = z.object({
  date: z.iso.date(),
  irradiationKwhM2: z.number().nonnegative(),
  longTermMeanKwhM2: z.number().positive(),
  clearSkyKwhM2: z.number().positive(),
  typicalKwhPerKwp: z.number().nonnegative(),
  /** Moves measured ÷ mean from the horizontal into the face's plane. Default 1. */
  planeFactor: z.number().nonnegative().optional(),
  /** The DWD product that contributed most, such as "duett". */
  source: z.string().optional(),
  distanceKm: z.number().nonnegative().optional(),
  /** Scales the day to its month's 1 km grid total. Absent without a grid. */
  gridFactor: z.number().positive().optional(),
  hours: expectationHoursSchema.optional(),
});

export type ExpectationDay = z.infer<typeof expectationDaySchema>;

/** Days in ascending order. A day without weather data is absent. */
export const expectationResponseSchema = z.object({
  days: z.array(expectationDaySchema).max(MAX_EXPECTATION_DAY_COUNT),
});

export type ExpectationResponse = z.infer<typeof expectationResponseSchema>;
