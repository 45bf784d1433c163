import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import { ignoreUnsupported } from '@/api/inverters/InverterError';
import {
  multiplyValues,
  negateValue,
  sumAll,
  toCounterKwh,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type { DcInput, Snapshot } from '@/api/inverters/readings';
import { createDcInput, NO_METER_OR_BATTERY } from '@/api/inverters/readings';
import { parseReply } from '@/api/inverters/replies';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  isArray: tagName => ['Measurement', 'Yield'].includes(tagName),
});

/** An idle device omits `Value`, or sends "nan" or "-nan". */
const valueSchema = z
  .string()
  .default('')
  .transform(text =>
    Number.isFinite(parseFloat(text)) ? parseFloat(text) : null,
  );

const measurementsSchema = z.object({
  Serial: z.string().default('inverter'),
  Measurements: z.object({
    Measurement: z.array(z.object({ Type: z.string(), Value: valueSchema })),
  }),
});

const yieldsSchema = z.object({
  Yields: z.object({
    Yield: z.array(
      z.object({
        Type: z.string(),
        Slot: z.string(),
        YieldValue: z.object({ Value: valueSchema }),
      }),
    ),
  }),
});

const readDeviceElement = async <Device>(
  sendRequest: SendRequest,
  path: string,
  deviceSchema: z.ZodType<Device>,
): Promise<Device> =>
  parseReply(
    await sendRequest({ path }),
    z.object({ root: z.object({ Device: deviceSchema }) }),
    // The parser accepts a truncated document.
    text => (text.includes('</root>') ? xmlParser.parse(text) : null),
  ).root.Device;

const readLifetimeKwh = async (
  sendRequest: SendRequest,
): Promise<number | null> => {
  const device = await ignoreUnsupported(
    readDeviceElement(sendRequest, '/yields.xml', yieldsSchema),
  );
  const total = device?.Yields.Yield.find(
    ({ Type, Slot }) => Type === 'Produced' && Slot === 'Total',
  );
  return toCounterKwh(total?.YieldValue.Value, WH_PER_KWH);
};

/** A model with one input has no number in its measurement types. */
const listDcInputs = (values: Map<string, number | null>): DcInput[] =>
  (values.has('DC_Voltage1') ? ['1', '2', '3'] : [''])
    .filter(suffix => values.has(`DC_Voltage${suffix}`))
    .map((suffix, index) => {
      const voltageV = values.get(`DC_Voltage${suffix}`) ?? null;
      const powerW =
        multiplyValues(voltageV, values.get(`DC_Current${suffix}`)) ?? 0;
      return createDcInput('1', index + 1, { powerW, voltageV });
    });

export const readPikoMpSnapshot = async (
  sendRequest: SendRequest,
): Promise<Snapshot> => {
  const { Serial, Measurements } = await readDeviceElement(
    sendRequest,
    '/measurements.xml',
    measurementsSchema,
  );
  const lifetimeKwh = await readLifetimeKwh(sendRequest);

  const values = new Map(
    Measurements.Measurement.map(({ Type, Value }) => [Type, Value]),
  );
  const acW = values.has('AC_Power') ? (values.get('AC_Power') ?? 0) : null;
  const gridW = negateValue(values.get('GridPower'));
  const dcInputs = listDcInputs(values);
  return {
    ...NO_METER_OR_BATTERY,
    pvW: sumAll(dcInputs.map(({ powerW }) => powerW)),
    acW,
    gridW,
    houseW: sumAll([acW, gridW]),
    dcInputs,
    yieldCounters: [{ deviceId: Serial, kind: 'ac', lifetimeKwh }],
    meter:
      gridW === null ? null : { id: null, importKwh: null, exportKwh: null },
  };
};
