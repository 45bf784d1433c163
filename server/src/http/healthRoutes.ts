import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { errorResponseSchema } from '@sonnensoll/core/api';

import type { Database } from '../database/database';
import { findLatestWeatherDate } from '../weather/stationStore';

const healthResponseSchema = z.object({
  status: z.literal('ok'),
  latestWeatherDate: z.iso.date().nullable(),
});

export const healthRoutes: FastifyPluginCallbackZod<{ database: Database }> = (
  app,
  { database },
  done,
) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Succeeds while the database answers',
        response: { 200: healthResponseSchema, default: errorResponseSchema },
      },
    },
    async () => ({
      status: 'ok' as const,
      latestWeatherDate: await findLatestWeatherDate(database),
    }),
  );
  done();
};
