import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { faultSchema, timeSchema } from './faults';
import type { SimulatedInverters } from './simulatedInverters';

/** Register it with `app.register(simulatedInverterRoutes, { simulators })`. */
export const simulatedInverterRoutes: FastifyPluginCallbackZod<{
  simulators: SimulatedInverters;
}> = (app, { simulators }, done) => {
  app.setValidatorCompiler(validatorCompiler);

  const getStatus = (): object => ({
    now: new Date(simulators.getTimeMs()).toISOString(),
    inverters: simulators.inverters.map(inverter => ({
      ...inverter,
      faults: simulators.getFaults(inverter.id),
      activeFaults: simulators.getActiveFaults(inverter.id),
    })),
  });

  const schema = {
    params: z.object({ id: z.enum(simulators.inverters.map(({ id }) => id)) }),
    body: z.strictObject({
      // The clock is shared by all inverters.
      now: timeSchema.optional(),
      faults: z.array(faultSchema).optional(),
    }),
  };

  app.get('/dev/inverters', getStatus);
  app.put(
    '/dev/inverters',
    {
      schema: {
        body: z.strictObject({ now: timeSchema, isBlocked: z.boolean() }),
      },
    },
    ({ body }) => {
      simulators.setTimeMs(Date.parse(body.now));
      simulators.setBlocked(body.isBlocked);
      return getStatus();
    },
  );
  app.put('/dev/inverters/:id', { schema }, ({ params, body }) => {
    if (body.now) {
      simulators.setTimeMs(Date.parse(body.now));
    }
    if (body.faults) {
      simulators.setFaults(params.id, body.faults);
    }
    return getStatus();
  });
  done();
};
