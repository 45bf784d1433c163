/**
 * Long lists travel as one tab-separated string, because validating thousands
 * of JSON objects takes seconds on a JavaScript engine without a JIT.
 */
export const encodeTextTable = (
  rows: readonly (readonly (string | number | null)[])[],
): string => rows.map(row => row.join('\t')).join('\n');

/** The inverse of `encodeTextTable`. A `null` field comes back as "". */
export const decodeTextTable = (table: string): string[][] =>
  table === '' ? [] : table.split('\n').map(line => line.split('\t'));
