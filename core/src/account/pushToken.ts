import { z } from 'zod';

/** PUT sets the session's push token; DELETE removes it. */
export const PUSH_TOKEN_PATH = '/v1/push-token';

/** The whole payload of the daily push, identical for every phone. */
export const WAKE_UP_PUSH_DATA = { type: 'wake-up' } as const;

export const pushTokenRequestSchema = z.object({
  pushToken: z
    .string()
    .regex(
      /^Expo(nent)?PushToken\[[!-~]{1,200}\]$/,
      'must be an Expo push token',
    ),
});
