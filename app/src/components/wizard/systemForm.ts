import { z } from 'zod';

import { sumBy } from '@sonnensoll/core/math';
import { MAX_SYSTEM_KWP } from '@sonnensoll/core/system';

import { i18n } from '@/translations/i18n';
import type { WizardStep } from '@/types/navigation';
import {
  allowEmpty,
  createDecimalSchema,
  dateFieldSchema,
} from '@/utils/fieldSchemas';
import { getFormatter } from '@/utils/getFormatter';

import type { LookupValues } from './setupFields';
import { locationSchema } from './setupFields';
import type { SourceFormValues } from './sourceForm';
import { sourceStepSchema } from './sourceForm';

export const WIZARD_STEPS: readonly WizardStep[] = [
  'address',
  'power',
  'roofs',
  'source',
];

const SHARE_TOLERANCE_KWP = 0.015;
/** A limit this many times the system's power was typed in W, not kW. */
const MAX_LIMIT_TO_KWP_RATIO = 10;

export const kwpSchema = createDecimalSchema({
  min: 0.05,
  max: MAX_SYSTEM_KWP,
  unit: 'kWp',
});

export const tiltSchema = createDecimalSchema({ min: 0, max: 90, unit: '°' });

export const azimuthSchema = createDecimalSchema({
  min: 0,
  max: 360,
  unit: '°',
}).transform(azimuthDeg => azimuthDeg % 360);

const addressStepSchema = z.object({
  address: z.string().trim(),
  location: locationSchema.nullable().transform((location, context) => {
    if (!location) {
      context.addIssue(i18n.t('wizard.address.locationMissing'));
      return z.NEVER;
    }
    return location;
  }),
});

const powerStepSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, { error: () => i18n.t('common.fieldErrors.empty') }),
    kwp: kwpSchema,
    startDate: allowEmpty(dateFieldSchema),
    powerLimitKw: allowEmpty(
      createDecimalSchema({ min: 0.05, max: MAX_SYSTEM_KWP, unit: 'kW' }),
    ),
  })
  .refine(
    ({ kwp, powerLimitKw = 0 }) => powerLimitKw <= MAX_LIMIT_TO_KWP_RATIO * kwp,
    {
      path: ['powerLimitKw'],
      error: () => i18n.t('wizard.power.limitTooHigh'),
    },
  );

const faceSchema = z.object({
  id: z.string(),
  tiltDeg: tiltSchema,
  azimuthDeg: azimuthSchema,
  /** Empty for a lone face, which takes the system's whole power. */
  kwpShare: allowEmpty(kwpSchema),
  startDate: allowEmpty(dateFieldSchema),
  detected: z.boolean(),
});

const roofsStepSchema = z
  .object({
    kwp: kwpSchema,
    faces: z
      .array(faceSchema)
      .min(1, { error: () => i18n.t('wizard.roofs.noFaces') }),
  })
  .superRefine(({ kwp, faces }, context) => {
    if (faces.length <= 1) {
      return;
    }
    const emptyIndex = faces.findIndex(face => face.kwpShare === undefined);
    const totalKwp = sumBy(faces, face => face.kwpShare ?? 0);
    const { formatKwp } = getFormatter(i18n.language);
    if (emptyIndex !== -1) {
      context.addIssue({
        code: 'custom',
        path: ['faces', emptyIndex, 'kwpShare'],
        message: i18n.t('common.fieldErrors.empty'),
      });
    } else if (Math.abs(totalKwp - kwp) > SHARE_TOLERANCE_KWP) {
      context.addIssue({
        code: 'custom',
        path: ['faces', faces.length - 1, 'kwpShare'],
        message: i18n.t('wizard.roofs.shareMismatch', {
          total: formatKwp(totalKwp),
          kwp: formatKwp(kwp),
        }),
      });
    }
  });

export const STEP_SCHEMAS = {
  address: addressStepSchema,
  power: powerStepSchema,
  roofs: roofsStepSchema,
  source: sourceStepSchema,
} satisfies Record<WizardStep, z.ZodType>;

export type FaceFormValues = z.input<typeof faceSchema>;

export type SystemFormValues = LookupValues &
  z.input<typeof addressStepSchema> &
  z.input<typeof powerStepSchema> &
  z.input<typeof roofsStepSchema> &
  SourceFormValues;
