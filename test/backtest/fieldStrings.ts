import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import type { StringSample } from '@sonnensoll/core/alerts';

import {
  createTimestampCellSchema,
  optionalNumberCellSchema,
  readCsvFile,
} from './csvFile';

const POWER_COLUMN_PATTERN = /^p(\d+)_w$/;

/** Reads every strings*.csv, with the columns time, p1_w, u1_v, p2_w and so on. */
export const readStringSamples = (
  directory: string,
  timeZone: string,
): StringSample[] => {
  const rowSchema = z
    .object({ time: createTimestampCellSchema(timeZone) })
    .catchall(optionalNumberCellSchema);

  return readdirSync(directory)
    .filter(name => name.startsWith('strings') && name.endsWith('.csv'))
    .flatMap(name => readCsvFile(join(directory, name), rowSchema))
    .map(row => ({
      timestampMs: row.time,
      inputs: Object.entries<number | undefined>(row).flatMap(
        ([column, powerW]) => {
          const inputId = POWER_COLUMN_PATTERN.exec(column)?.[1];
          return inputId === undefined || powerW === undefined
            ? []
            : [{ inputId, powerW, voltageV: row[`u${inputId}_v`] ?? null }];
        },
      ),
    }))
    .filter(sample => sample.inputs.length > 0)
    .sort((left, right) => left.timestampMs - right.timestampMs);
};
