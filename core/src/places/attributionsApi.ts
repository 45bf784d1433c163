import { z } from 'zod';

export const ATTRIBUTIONS_PATH = '/v1/attributions';

const attributionSchema = z.object({
  kind: z.enum(['postcodes', 'addresses', 'lod2', 'register']),
  /** The credit in the wording that the data's owner asks for. */
  provider: z.string(),
  /** `null` when the imported file does not state one. */
  license: z.string().nullable(),
});

export type Attribution = z.infer<typeof attributionSchema>;

export const attributionsResponseSchema = z.object({
  attributions: z.array(
    attributionSchema.extend({ importedAt: z.iso.datetime() }),
  ),
});

export type AttributionsResponse = z.infer<typeof attributionsResponseSchema>;
