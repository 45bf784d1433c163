import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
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

/** Reads a CSV file with a header line and validates each row. */
export const readCsvFile = <Row>(
  path: string,
  rowSchema: z.ZodType<Row>,
): Row[] => {
  const records: unknown[] = parse(readFileSync(path), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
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
