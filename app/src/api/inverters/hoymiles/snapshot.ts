import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';

import type { DriverContext } from '@/api/inverters/driver';
import { ignoreErrors, InverterError } from '@/api/inverters/InverterError';
import { sumKnown, toCounterKwh } from '@/api/inverters/nullableMath';
import type { DcInput, Snapshot } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';
import { optionalNumberSchema, requestJson } from '@/api/inverters/replies';

export const STATUS_PATH = '/api/livedata/status';

const MAX_INVERTER_COUNT = 50;

const fieldSchema = z
  .object({ v: optionalNumberSchema })
  .optional()
  .transform(field => field?.v ?? null);

/** `YieldDay` is ignored: a restart wipes it, and midnight may not. */
const channelSchema = z.object({
  Power: fieldSchema,
  Voltage: fieldSchema,
  YieldTotal: fieldSchema,
});

const channelsSchema = z
  .record(z.string().regex(/^\d+$/), channelSchema)
  .optional();

const inverterSchema = z.object({
  serial: z.string(),
  reachable: z.boolean(),
  AC: channelsSchema,
  DC: channelsSchema,
  INV: channelsSchema,
});

export const statusSchema = z.object({
  inverters: z.array(inverterSchema).max(MAX_INVERTER_COUNT),
  total: channelSchema.optional(),
});

type Inverter = z.infer<typeof inverterSchema>;
type Status = z.infer<typeof statusSchema>;

const readStatus = (
  { sendRequest, password }: DriverContext,
  query = '',
): Promise<Status> => {
  const path = STATUS_PATH + query;
  if (password === null) {
    return requestJson(sendRequest, { path }, statusSchema, {
      401: 'passwordRequired',
    });
  }
  const credentials = base64.encode(utf8ToBytes(`admin:${password}`));
  const headers = { Authorization: `Basic ${credentials}` };
  return requestJson(sendRequest, { path, headers }, statusSchema, {
    401: 'wrongPassword',
  });
};

/** Old firmware has the channels in the list, new firmware only on request. */
const addChannels = async (
  context: DriverContext,
  inverter: Inverter,
): Promise<Inverter> => {
  if (inverter.DC) {
    return inverter;
  }
  const status = await ignoreErrors(
    ['unsupportedDevice'],
    readStatus(context, `?inv=${encodeURIComponent(inverter.serial)}`),
  );
  return (
    status?.inverters.find(({ serial }) => serial === inverter.serial) ??
    inverter
  );
};

const getLifetimeKwh = ({ INV, AC }: Inverter): number | null =>
  toCounterKwh(INV?.['0']?.YieldTotal ?? AC?.['0']?.YieldTotal, 1);

const listDcInputs = (inverter: Inverter, isCurrent: boolean): DcInput[] =>
  Object.entries(inverter.DC ?? {}).map(([index, channel]) =>
    createDcInput(inverter.serial, Number(index) + 1, {
      powerW: isCurrent ? channel.Power : null,
      voltageV: isCurrent ? channel.Voltage : null,
      // After a restart of the box, all counters are 0 until first contact.
      lifetimeKwh:
        getLifetimeKwh(inverter) === null ? null : channel.YieldTotal,
    }),
  );

/** The last resort, since `total` drops while one inverter is missing. */
const toTotalSnapshot = ({ inverters, total }: Status): Snapshot => {
  const isCurrent =
    total?.Power === 0 || inverters.every(({ reachable }) => reachable);
  return {
    ...NO_METER_OR_BATTERY,
    pvW: null,
    acW: isCurrent ? (total?.Power ?? null) : null,
    dcInputs: [],
    yieldCounters: [
      {
        deviceId: inverters.map(({ serial }) => serial).join('+'),
        kind: 'ac',
        lifetimeKwh: toCounterKwh(total?.YieldTotal, 1),
        mayHaveBattery: true,
      },
    ],
  };
};

const toSnapshot = ({ inverters, total }: Status): Snapshot => {
  // The box repeats the last values of an unreachable inverter. They are still
  // true only if all inverters went silent at 0 W, as they do at dusk.
  const isAsleep =
    total?.Power === 0 && inverters.every(({ reachable }) => !reachable);
  const isCurrent = ({ reachable }: Inverter): boolean => reachable || isAsleep;
  const dcInputs = inverters.flatMap(inverter =>
    listDcInputs(inverter, isCurrent(inverter)),
  );
  return {
    ...NO_METER_OR_BATTERY,
    pvW: sumKnown(dcInputs.map(({ powerW }) => powerW)),
    acW: sumKnown(
      inverters.filter(isCurrent).map(({ AC }) => AC?.['0']?.Power),
    ),
    dcInputs,
    yieldCounters: inverters.map(inverter => ({
      deviceId: inverter.serial,
      kind: 'ac',
      lifetimeKwh: getLifetimeKwh(inverter),
      isStale: !inverter.reachable,
      mayHaveBattery: true,
    })),
  };
};

export const readSnapshot = async (
  context: DriverContext,
): Promise<Snapshot> => {
  const status = await readStatus(context);
  if (status.inverters.length === 0) {
    throw new InverterError('noData', 'OpenDTU lists no inverter');
  }
  const inverters: Inverter[] = [];
  for (const inverter of status.inverters) {
    inverters.push(await addChannels(context, inverter));
  }
  return inverters.some(({ DC }) => DC)
    ? toSnapshot({ ...status, inverters })
    : toTotalSnapshot(status);
};
