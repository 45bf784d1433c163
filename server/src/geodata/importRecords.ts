import { pipeline } from 'node:stream/promises';

import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import type { Attribution } from '@sonnensoll/core/places';

import type { ImportContext } from '../cli/importer';

type CopyValue = string | number | boolean | null;

export type Credit = Omit<Attribution, 'kind'>;

interface ImportPlan<Item> {
  kind: Attribution['kind'];
  /** Names the expected format in the error for a file of another format. */
  formatName: string;
  /** `null` stands for an invalid record, which is counted and skipped. */
  records: AsyncIterable<Item | null>;
  /** Whether a file without any record is valid. */
  allowsEmptyFile?: boolean;
  /** The SQL column definitions of the temporary table "staging". */
  stagingColumns: string;
  toStagingRow: (record: Item) => CopyValue[];
  getCredit: (record: Item) => Credit;
  /** Moves the rows of "staging" into the permanent tables. */
  mergeStaging: (client: PoolClient) => Promise<unknown>;
}

interface ImportTotals {
  validCount: number;
  skippedCount: number;
  licensesByProvider: Map<string, string | null>;
}

/** Small, because pending rows keep the input that they were sliced from. */
const COPY_CHUNK_LENGTH = 8192;
const PROGRESS_RECORD_INTERVAL = 50_000;

const formatCsvField = (value: CopyValue): string =>
  typeof value === 'string'
    ? `"${value.replaceAll('"', '""')}"`
    : String(value ?? '');

const copyToStaging = async <Item>(
  client: PoolClient,
  plan: ImportPlan<Item>,
  reportProgress: ImportContext['reportProgress'],
): Promise<ImportTotals> => {
  const totals: ImportTotals = {
    validCount: 0,
    skippedCount: 0,
    licensesByProvider: new Map(),
  };
  async function* generateCsvChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const record of plan.records) {
      if (record === null) {
        totals.skippedCount += 1;
        continue;
      }
      const { provider, license } = plan.getCredit(record);
      totals.licensesByProvider.set(provider, license);
      totals.validCount += 1;
      if (totals.validCount % PROGRESS_RECORD_INTERVAL === 0) {
        reportProgress(`${totals.validCount} records read`);
      }
      chunk += `${plan.toStagingRow(record).map(formatCsvField).join(',')}\n`;
      if (chunk.length >= COPY_CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }

  await client.query(
    `CREATE TEMPORARY TABLE staging (${plan.stagingColumns}) ON COMMIT DROP`,
  );
  await pipeline(
    generateCsvChunks,
    client.query(copyFrom('COPY staging FROM STDIN (FORMAT csv)')),
  );
  return totals;
};

/**
 * Streams `plan.records` into PostgreSQL in one transaction, so readers see the
 * earlier data until the whole file has been read. Returns a summary.
 */
export const importRecords = async <Item>(
  { pool, reportProgress }: ImportContext,
  plan: ImportPlan<Item>,
): Promise<string> => {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const { validCount, skippedCount, licensesByProvider } =
      await copyToStaging(client, plan, reportProgress);
    if (validCount === 0 && (skippedCount > 0 || !plan.allowsEmptyFile)) {
      throw new Error(
        `the file has no valid record (${skippedCount} skipped); expected ${plan.formatName}`,
      );
    }
    // Parallel imports update shared rows, so only one merges at a time.
    await client.query('LOCK TABLE attributions IN EXCLUSIVE MODE');
    await plan.mergeStaging(client);
    for (const [provider, license] of licensesByProvider) {
      await client.query(
        `INSERT INTO attributions VALUES ($1, $2, $3, clock_timestamp())
         ON CONFLICT (kind, provider) DO UPDATE
         SET license = excluded.license, imported_at = excluded.imported_at`,
        [plan.kind, provider, license],
      );
    }
    await client.query('COMMIT');
    client.release();
    return `${validCount} records imported, ${skippedCount} skipped`;
  } catch (error) {
    // Closing the connection rolls back, even in the middle of a COPY.
    client.release(true);
    throw error;
  }
};
