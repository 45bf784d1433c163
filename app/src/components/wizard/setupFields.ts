import { z } from 'zod';

import type { SitePlan } from '@sonnensoll/core/roofs';
import { locationPrecisionSchema } from '@sonnensoll/core/roofs';

import type { FaceFormValues } from './systemForm';

export const locationSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  origin: z.enum(['address', 'device', 'saved']),
  precision: locationPrecisionSchema,
  suggestionId: z.string().optional(),
  /** Is saved instead of the typed text. */
  officialAddress: z.string().optional(),
});

export type FormLocation = z.infer<typeof locationSchema>;

export interface PowerTexts {
  kwp: string;
  startDate: string;
  powerLimitKw: string;
}

/** The form's values that come from official data and need no validation. */
export interface LookupValues {
  registerUnit: {
    id: string;
    /** Unset for a saved system. */
    kwp?: number;
    /** What the fields held before the unit filled them in. */
    typedTexts?: PowerTexts;
  } | null;
  /** Applies only while its centre is the form's location. */
  sitePlan: SitePlan | null;
  /** The faces as the app last filled them in. Any difference is the owner's edit. */
  suggestedFaces: FaceFormValues[] | null;
}
