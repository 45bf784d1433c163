import { z } from 'zod';

import type { InverterSettings } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import { parseInverterAddress } from '@/api/inverters/address';
import { getDescriptor, INVERTER_MAKES } from '@/api/inverters/registry';
import { i18n } from '@/translations/i18n';
import { allowEmpty, createDecimalSchema } from '@/utils/fieldSchemas';

const MAX_MODULE_COUNT = 200;

export interface InputFormValues {
  inputId: string;
  /** Unset until the owner has answered. */
  usage: 'string' | 'unused' | '';
  name: string;
  roofFaceId: string;
  moduleCount: string;
  nominalVoltageV: string;
}

export interface SourceFormValues {
  source: PvSystem['source'];
  inverter: {
    /** Empty lets the connection test detect it. */
    make: string;
    address: string;
    password: string;
    hasStoredPassword: boolean;
    /** Null while the system is being added. */
    savedSystemId: string | null;
    inputs: InputFormValues[];
  };
}

export const inverterAddressSchema = z.string().transform((text, context) => {
  const parsed = parseInverterAddress(text);
  if (!parsed.isValid) {
    context.addIssue(i18n.t(`inverter.address.errors.${parsed.problem}`));
    return z.NEVER;
  }
  return parsed.address;
});

const moduleCountSchema = z
  .string()
  .transform(Number)
  .refine(
    count => Number.isInteger(count) && count >= 1 && count <= MAX_MODULE_COUNT,
    {
      error: () =>
        i18n.t('inverter.inputs.moduleCountInvalid', { max: MAX_MODULE_COUNT }),
    },
  );

const inputSchema = z.discriminatedUnion(
  'usage',
  [
    z.object({ usage: z.literal('unused'), inputId: z.string() }),
    z.object({
      usage: z.literal('string'),
      inputId: z.string(),
      name: z
        .string()
        .trim()
        .min(1, { error: () => i18n.t('common.fieldErrors.empty') }),
      roofFaceId: z.string(),
      moduleCount: moduleCountSchema,
      nominalVoltageV: allowEmpty(
        createDecimalSchema({ min: 10, max: 1500, unit: 'V' }),
      ),
    }),
  ],
  { error: () => i18n.t('inverter.inputs.usageMissing') },
);

const inverterSourceSchema = z
  .object({
    source: z.literal('inverter'),
    faces: z.array(z.object({ id: z.string() })),
    inverter: z.object({
      address: inverterAddressSchema,
      make: z.enum(INVERTER_MAKES, {
        error: () => i18n.t('inverter.make.missing'),
      }),
      password: z.string(),
      hasStoredPassword: z.boolean(),
      inputs: z.array(inputSchema),
    }),
  })
  .superRefine(({ faces, inverter }, context) => {
    const isPasswordMissing =
      getDescriptor(inverter.make).password === 'required' &&
      inverter.password === '' &&
      !inverter.hasStoredPassword;
    if (isPasswordMissing) {
      context.addIssue({
        code: 'custom',
        path: ['inverter', 'password'],
        message: i18n.t('common.fieldErrors.empty'),
      });
    }
    inverter.inputs.forEach((input, index) => {
      const isFaceMissing =
        input.usage === 'string' &&
        faces.length > 1 &&
        !faces.some(({ id }) => id === input.roofFaceId);
      if (isFaceMissing) {
        context.addIssue({
          code: 'custom',
          path: ['inverter', 'inputs', index, 'roofFaceId'],
          message: i18n.t('inverter.inputs.faceMissing'),
        });
      }
    });
  });

const toInverterSettings = ({
  faces,
  inverter: { make, address, password, hasStoredPassword, inputs },
}: z.infer<typeof inverterSourceSchema>): InverterSettings => {
  const soleFaceId = faces.length === 1 ? faces[0]?.id : undefined;
  return {
    make,
    address,
    hasPassword:
      getDescriptor(make).password !== 'none' &&
      (password !== '' || hasStoredPassword),
    strings: inputs
      .filter(input => input.usage === 'string')
      .map(({ inputId, name, roofFaceId, moduleCount, nominalVoltageV }) => ({
        inputId,
        name,
        roofFaceId: soleFaceId ?? roofFaceId,
        moduleCount,
        nominalVoltageV: nominalVoltageV ?? null,
      })),
    unusedInputIds: inputs
      .filter(input => input.usage === 'unused')
      .map(input => input.inputId),
  };
};

/** With manual entry the result has no `inverter`, so the stored one is kept. */
export const sourceStepSchema = z
  .discriminatedUnion('source', [
    z.object({ source: z.literal('manual') }),
    inverterSourceSchema,
  ])
  .transform((values): Pick<PvSystem, 'source' | 'inverter'> =>
    values.source === 'manual'
      ? values
      : { source: values.source, inverter: toInverterSettings(values) },
  );
