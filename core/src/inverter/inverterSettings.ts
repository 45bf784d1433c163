import { z } from 'zod';

const pvStringSchema = z.object({
  /** The DC input that the string is connected to. Also identifies the string. */
  inputId: z.string(),
  name: z.string(),
  roofFaceId: z.string(),
  moduleCount: z.int().positive(),
  /** MPP voltage of the whole string at 25 °C; null if unknown. */
  nominalVoltageV: z.number().positive().nullable(),
});

export const inverterSettingsSchema = z.object({
  /** A key of the app's driver registry. */
  make: z.string(),
  address: z.string(),
  /** The password itself is in the keystore, so a restored system lacks it. */
  hasPassword: z.boolean(),
  strings: z.array(pvStringSchema),
  /** DC inputs that have no modules, according to the owner. */
  unusedInputIds: z.array(z.string()),
});

export type InverterSettings = z.infer<typeof inverterSettingsSchema>;
