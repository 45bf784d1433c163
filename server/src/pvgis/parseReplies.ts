import { z } from 'zod';

import { sumBy } from '@sonnensoll/core/math';
import type { FaceClimate } from '@sonnensoll/core/model';

export type PvgisFace = Pick<
  FaceClimate,
  'monthlyKwhPerKwp' | 'monthlyPlaneKwhM2'
>;

export interface HorizontalMeans extends Pick<
  FaceClimate,
  'monthlyHorizontalKwhM2'
> {
  elevationM: number;
}

/** PVGIS measures azimuths from south, the compass from north. */
export const SOUTH_AZIMUTH_DEG = 180;

const MONTHS = Array.from({ length: 12 }, (_, monthIndex) => monthIndex + 1);
const MAX_MONTH_KWH_M2 = 400;

const monthSchema = z.int().min(1).max(12);
const irradiationSchema = z.number().min(0).max(MAX_MONTH_KWH_M2);

const hasWholeYears = (rows: { month: number }[]): boolean =>
  rows.length > 0 &&
  rows.length % MONTHS.length === 0 &&
  rows.every(
    ({ month }, rowIndex) => month === MONTHS[rowIndex % MONTHS.length],
  );
const WHOLE_YEARS_MESSAGE = 'expected the months 1 to 12 in order';

const errorReplySchema = z.object({ message: z.string(), status: z.number() });

const pvCalcSchema = z
  .object({
    inputs: z.object({
      pv_module: z.object({ peak_power: z.number().positive() }),
    }),
    outputs: z.object({
      monthly: z.object({
        fixed: z
          .array(
            z.object({
              month: monthSchema,
              E_m: z.number().min(0),
              'H(i)_m': irradiationSchema,
            }),
          )
          .length(MONTHS.length)
          .refine(hasWholeYears, WHOLE_YEARS_MESSAGE)
          .refine(
            rows => rows.some(row => row.E_m > 0),
            'expected a positive yield',
          ),
      }),
    }),
  })
  .refine(
    ({ inputs, outputs }) =>
      outputs.monthly.fixed.every(
        row => row.E_m / inputs.pv_module.peak_power <= MAX_MONTH_KWH_M2,
      ),
    `expected at most ${MAX_MONTH_KWH_M2} kWh/kWp a month`,
  );

const mrCalcSchema = z.object({
  inputs: z.object({ location: z.object({ elevation: z.number() }) }),
  outputs: z.object({
    monthly: z
      .array(
        z.object({
          month: monthSchema,
          'H(h)_m': irradiationSchema.positive(),
        }),
      )
      .refine(hasWholeYears, WHOLE_YEARS_MESSAGE),
  }),
});

const horizonSchema = z.object({
  outputs: z.object({
    horizon_profile: z
      .array(
        z.object({
          A: z.number().min(-180).max(180),
          H_hor: z.number().min(-90).max(90),
        }),
      )
      .nonempty(),
  }),
});

/** Errors never quote the body, which can echo the location. */
const parseReply = <Reply>(
  text: string,
  tool: string,
  schema: z.ZodType<Reply>,
): Reply => {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Error(`invalid ${tool} reply: expected complete JSON in UTF-8`);
  }
  const errorReply = errorReplySchema.safeParse(json);
  if (errorReply.success) {
    throw new Error(`PVGIS refused the request: ${errorReply.data.message}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    const [issue = ''] = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(`invalid ${tool} reply: ${issue}`);
  }
  return result.data;
};

export const parsePvCalcReply = (text: string): PvgisFace => {
  const { inputs, outputs } = parseReply(text, 'PVcalc', pvCalcSchema);
  const rows = outputs.monthly.fixed;
  return {
    monthlyKwhPerKwp: rows.map(row => row.E_m / inputs.pv_module.peak_power),
    monthlyPlaneKwhM2: rows.map(row => row['H(i)_m']),
  };
};

/** Averages each month over the reply's years. */
export const parseMrCalcReply = (text: string): HorizontalMeans => {
  const { inputs, outputs } = parseReply(text, 'MRcalc', mrCalcSchema);
  return {
    elevationM: inputs.location.elevation,
    monthlyHorizontalKwhM2: MONTHS.map(month => {
      const rows = outputs.monthly.filter(row => row.month === month);
      return sumBy(rows, row => row['H(h)_m']) / rows.length;
    }),
  };
};

export const parseHorizonReply = (text: string): FaceClimate['horizon'] =>
  parseReply(text, 'printhorizon', horizonSchema).outputs.horizon_profile.map(
    point => ({
      azimuthDeg: point.A + SOUTH_AZIMUTH_DEG,
      elevationDeg: point.H_hor,
    }),
  );
