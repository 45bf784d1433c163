import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import moment from 'moment-timezone';
import { z } from 'zod';

export const numberCellSchema = z
  .string()
  .min(1)
  .transform(Number)
  .pipe(z.number());

/** An empty cell is missing, never zero. */
export const optionalNumberCellSchema = z
  .string()
  .transform(text => (text === '' ? undefined : Number(text)))
  .pipe(z.number().optional());

/** Parses ISO 8601 to Unix milliseconds. Without an offset it is local time. */
export const createTimestampCellSchema = (
  timeZone: string,
): z.ZodType<number, string> =>
  z
    .string()
    .transform(text => moment.tz(text, moment.ISO_8601, timeZone).valueOf())
    .pipe(z.number('must be an ISO 8601 timestamp'));

/** Reads a CSV file with a header line and validates each row. */
export const readCsvFile = <Row>(
  path: string,
  rowSchema: z.ZodType<Row>,
): Row[] => {
  const records: unknown[] = parse(readFileSync(path), {
    bom: true,
    columns: (names: string[]) => names.map(name => name.toLowerCase()),
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  return records.map((record, rowIndex) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      throw new Error(
        `${path}, data row ${rowIndex + 1}:\n${z.prettifyError(result.error)}`,
      );
    }
    return result.data;
  });
};
