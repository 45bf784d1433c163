import { Readable } from 'node:stream';

import { parse } from 'csv-parse';

import type { SourceFile } from './sourceFiles';
import { readFirstChunk } from './sourceFiles';

const DELIMITERS = [';', '\t', ',', '|'];
const MAX_ROW_LENGTH = 100_000;

/** Returns the most frequent delimiter in `sample`. */
const findDelimiter = (sample: string): string | undefined =>
  [...DELIMITERS].sort(
    (first, second) => sample.split(second).length - sample.split(first).length,
  )[0];

/**
 * Streams the table in `file`, which starts at the first row with at least
 * `minColumnCount` columns. Throws if the table's last row is incomplete.
 */
export async function* readDelimitedRows(
  file: SourceFile,
  minColumnCount: number,
): AsyncGenerator<string[]> {
  const parser = parse({
    bom: true,
    delimiter: findDelimiter(await readFirstChunk(file)),
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  Readable.from(file.readText())
    .on('error', error => parser.destroy(error))
    .pipe(parser);

  let firstColumnCount = 0;
  let lastColumnCount = 0;
  for await (const row of parser as AsyncIterable<string[]>) {
    if (firstColumnCount === 0 && row.length < minColumnCount) {
      continue;
    }
    if (row.some(field => field.includes('\uFFFD'))) {
      throw new Error('the file is not valid UTF-8');
    }
    firstColumnCount ||= row.length;
    lastColumnCount = row.length;
    yield row.map(field => field.trim());
  }
  if (lastColumnCount < firstColumnCount) {
    throw new Error(
      `the file is truncated: its last row has ${lastColumnCount} of ${firstColumnCount} columns`,
    );
  }
}
