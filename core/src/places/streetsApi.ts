import { z } from 'zod';

export const STREETS_PATH = '/v1/streets';

/** The streets of every town that reaches the surroundings of a location. */
export const streetsResponseSchema = z.object({
  cells: z.array(
    z.object({
      lat: z.number(),
      lon: z.number(),
      /** `null` when the imported file names no town. */
      town: z.string().nullable(),
      /**
       * A text table. Columns: street, postcode, lowest and highest even house
       * number, lowest and highest odd house number.
       */
      streets: z.string(),
    }),
  ),
});

export type StreetsResponse = z.infer<typeof streetsResponseSchema>;
