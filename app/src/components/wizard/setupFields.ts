import { z } from 'zod';

import type { SitePlan } from '@sonnensoll/core/roofs';
import {
  locationPrecisionSchema,
  SITE_PLAN_RADIUS_M,
} from '@sonnensoll/core/roofs';

import type { DevicePosition } from '@/types/services';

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

const MAX_HOUSE_ACCURACY_M = 20;

const getDevicePrecision = (
  accuracyM: number | null,
): FormLocation['precision'] => {
  if (accuracyM === null || accuracyM > SITE_PLAN_RADIUS_M) {
    return 'area';
  }
  return accuracyM > MAX_HOUSE_ACCURACY_M ? 'nearby' : 'house';
};

export const toDeviceLocation = ({
  lat,
  lon,
  accuracyM,
}: DevicePosition): FormLocation => ({
  lat,
  lon,
  origin: 'device',
  precision: getDevicePrecision(accuracyM),
});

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
