import { z } from 'zod';

import { inverterSettingsSchema } from '../inverter/inverterSettings';
import { tariffsSchema } from '../prices';
import { locationPrecisionSchema, sitePlanSchema } from '../roofs/sitePlan';

export const MAX_SYSTEM_COUNT = 20;
export const MAX_FACE_COUNT = 12;
export const MAX_SYSTEM_KWP = 1000;

const roofFaceSchema = z.object({
  id: z.string(),
  tiltDeg: z.number().min(0).max(90),
  /** Clockwise from true north: 180 is south. */
  azimuthDeg: z.number().min(0).lt(360),
  /** In kWp. The shares of a system's faces add up to its `kwp`. */
  kwpShare: z.number().positive(),
  detected: z.boolean(),
  /** First day of production, for a face that was added later. */
  startDate: z.iso.date().optional(),
});

export type RoofFace = z.infer<typeof roofFaceSchema>;

export type FaceOrientation = Pick<RoofFace, 'tiltDeg' | 'azimuthDeg'>;

export const pvSystemSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** Unset means "area". */
  locationPrecision: locationPrecisionSchema.optional(),
  /** The owner's buildings and their neighbours. A detected face has its id from here. */
  sitePlan: sitePlanSchema.optional(),
  /** The unit's number in the market master data register. */
  registerUnitId: z.string().optional(),
  kwp: z.number().positive().max(MAX_SYSTEM_KWP),
  faces: z.array(roofFaceSchema).min(1).max(MAX_FACE_COUNT),
  /** First day of production. Unset means no bound. */
  startDate: z.iso.date().optional(),
  /** AC limit from the inverter's size or a feed-in cap. */
  powerLimitKw: z.number().positive().optional(),
  source: z.enum(['inverter', 'manual']),
  /** Stays after a switch to manual entry, so that the owner can switch back. */
  inverter: inverterSettingsSchema.optional(),
  /** Each schedule that is set overrides the one in the settings. */
  tariffs: tariffsSchema.partial().optional(),
  /** Share of the yield that is used at home, for days without an energy meter. */
  selfUseShare: z.number().min(0).max(1).optional(),
  purchasePriceEur: z.number().positive().optional(),
  createdAtMs: z.number(),
});

export type PvSystem = z.infer<typeof pvSystemSchema>;
