import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import {
  ignoreErrors,
  INVERTER_ERROR_REASONS,
} from '@/api/inverters/InverterError';
import { sumKnown, toCounterKwh } from '@/api/inverters/nullableMath';
import { optionalNumberSchema, requestJson } from '@/api/inverters/replies';

/** Newer firmware serves its web interface's data below "/api". */
const COMPONENT_PATHS = ['/api/components/readable', '/components/readable'];
const JOULES_PER_KWH = 3_600_000;

const trackerCountersSchema = z.object({
  PV_ENERGYACTIVE_ACTIVE_SUM_01_U64: optionalNumberSchema,
  PV_ENERGYACTIVE_ACTIVE_SUM_02_U64: optionalNumberSchema,
  PV_ENERGYACTIVE_ACTIVE_SUM_03_U64: optionalNumberSchema,
  PV_ENERGYACTIVE_ACTIVE_SUM_04_U64: optionalNumberSchema,
});

const componentsSchema = z.object({
  Body: z.object({
    Data: z.record(
      z.string(),
      z.object({ channels: trackerCountersSchema.optional() }),
    ),
  }),
});

/**
 * Reads the sum of a GEN24's tracker counters, which neither the battery nor
 * the grid can raise. The Solar API lacks them and this endpoint is not
 * documented, so any failure resolves to null.
 */
export const readPvCounterKwh = async (
  sendRequest: SendRequest,
): Promise<number | null> => {
  for (const path of COMPONENT_PATHS) {
    const reply = await ignoreErrors(
      [...INVERTER_ERROR_REASONS],
      requestJson(sendRequest, { path }, componentsSchema),
    );
    if (reply) {
      const totalsJoules = Object.values(reply.Body.Data).map(({ channels }) =>
        channels ? sumKnown(Object.values(channels)) : null,
      );
      return toCounterKwh(
        totalsJoules.find(joules => joules !== null),
        JOULES_PER_KWH,
      );
    }
  }
  return null;
};
