// Registers every time zone, since field systems may be outside Germany.
import 'moment-timezone';

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import type { IsoDate } from '@sonnensoll/core/calendar';

import { optionalNumberCellSchema, readCsvFile } from './csvFile';

const faceSchema = z.object({
  tiltDeg: z.number().min(0).max(90),
  azimuthDeg: z.number().min(0).max(360),
  kwpShare: z.number().positive(),
});

const fieldSystemSchema = z.object({
  lat: z.number().min(-65).max(65),
  lon: z.number().min(-180).max(180),
  kwp: z.number().positive(),
  powerLimitKw: z.number().positive().optional(),
  timeZone: z.string(),
  faces: z
    .array(faceSchema)
    .min(1)
    .transform(faces =>
      faces.map((face, index) => ({
        ...face,
        id: `face-${index + 1}`,
        detected: false,
      })),
    ),
});

export type FieldSystem = z.infer<typeof fieldSystemSchema>;

const yieldRowSchema = z.object({
  date: z.iso.date(),
  kwh: optionalNumberCellSchema.optional(),
  kwh_per_kwp: optionalNumberCellSchema.optional(),
});

const getRequiredPath = (directory: string, fileName: string): string => {
  const path = join(directory, fileName);
  if (!existsSync(path)) {
    throw new Error(
      `${directory} is not a field data directory: ${fileName} is missing`,
    );
  }
  return path;
};

export const readFieldSystem = (directory: string): FieldSystem => {
  const path = getRequiredPath(directory, 'system.json');
  const text = new TextDecoder().decode(readFileSync(path));
  const result = fieldSystemSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    throw new Error(`${path}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
};

export const readDailyKwh = (
  directory: string,
  system: FieldSystem,
): Map<IsoDate, number> => {
  const path = getRequiredPath(directory, 'daily_yield.csv');
  const kwhByDate = new Map<IsoDate, number>();
  for (const row of readCsvFile(path, yieldRowSchema)) {
    if (row.kwh !== undefined) {
      kwhByDate.set(row.date, row.kwh);
    } else if (row.kwh_per_kwp !== undefined) {
      kwhByDate.set(row.date, row.kwh_per_kwp * system.kwp);
    }
  }
  if (kwhByDate.size === 0) {
    throw new Error(`${path} has no values in a column kwh or kwh_per_kwp`);
  }
  return kwhByDate;
};
