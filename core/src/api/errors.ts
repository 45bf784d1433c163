import { z } from 'zod';

/** The body of every response with a status of 400 or above. */
export const errorResponseSchema = z.object({
  /** Stable identifier in snake case, such as "outside_germany". */
  code: z.string(),
  message: z.string(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
