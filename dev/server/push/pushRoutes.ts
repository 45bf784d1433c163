import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { HttpError } from '@sonnensoll/server/http/HttpError';
import type { WakeUpJobOptions } from '@sonnensoll/server/push/wakeUpJob';
import { runWakeUpJob } from '@sonnensoll/server/push/wakeUpJob';

import type { PushStandIn } from './pushStandIn';

interface PushRoutesOptions {
  push: PushStandIn;
  jobOptions: WakeUpJobOptions;
}

/** `nowMs` runs the job on another day, since a phone is woken once a day. */
const runRequestSchema = z
  .object({ nowMs: z.int().nonnegative().optional() })
  .nullish();

export const pushRoutes: FastifyPluginCallbackZod<PushRoutesOptions> = (
  app,
  { push, jobOptions },
  done,
) => {
  app.get(
    '/dev/push/messages',
    { schema: { querystring: z.object({ token: z.string() }) } },
    request => push.takeMessages(request.query.token),
  );

  app.post(
    '/dev/push/run',
    { schema: { body: runRequestSchema } },
    async request => {
      const getNowMs = (): number =>
        request.body?.nowMs ?? jobOptions.getNowMs();
      const summary = await runWakeUpJob({ ...jobOptions, getNowMs });
      if (!summary) {
        throw new HttpError(409, 'job_running', 'the job is already running');
      }
      return summary;
    },
  );

  done();
};
