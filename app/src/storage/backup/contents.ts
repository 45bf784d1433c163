import { z } from 'zod';

import { pvSystemSchema } from '@sonnensoll/core/system';

import { preferencesSchema } from '@/slices/preferences';
import type { Chunk, SeriesDefinition } from '@/storage/Series';
import { getChunkPeriod } from '@/storage/Series';
import { SYSTEM_SERIES } from '@/storage/series/systemSeries';
import type { SeriesStore } from '@/storage/SeriesStore';
import { createYielder } from '@/utils/createYielder';

import { BackupError } from './BackupError';

const manifestSchema = z.object({
  createdAtMs: z.number(),
  systems: z.array(pvSystemSchema),
  /** An older backup lacks the preferences that were added since. */
  preferences: preferencesSchema.partial(),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

const chunkLineSchema = z.object({
  seriesName: z.string(),
  systemId: z.string(),
  period: z.string(),
  rows: z.record(z.string(), z.custom(Array.isArray)),
});

const dateSchema = z.iso.date();

export interface BackupChunk {
  definition: SeriesDefinition<unknown>;
  systemId: string;
  period: string;
  rows: Chunk;
}

export interface BackupContents extends BackupManifest {
  chunks: BackupChunk[];
}

/** Yields JSON lines: `manifest`, then each chunk of its systems' series. */
export function* serializeContents(
  manifest: BackupManifest,
  series: SeriesStore,
): Generator<string> {
  yield JSON.stringify(manifest);
  for (const { id: systemId } of manifest.systems) {
    for (const definition of SYSTEM_SERIES) {
      for (const period of series.listPeriods(definition, systemId)) {
        yield JSON.stringify({
          seriesName: definition.name,
          systemId,
          period,
          rows: series.readChunk(definition, systemId, period),
        });
      }
    }
  }
}

const parseChunkLine = (line: string): BackupChunk => {
  const { seriesName, ...chunk } = chunkLineSchema.parse(JSON.parse(line));
  const definition = SYSTEM_SERIES.find(({ name }) => name === seriesName);
  if (!definition) {
    throw new BackupError('tooNew', `series "${seriesName}" is unknown`);
  }
  for (const dateSuffix of Object.keys(chunk.rows)) {
    const date = dateSchema.parse(chunk.period + dateSuffix);
    if (getChunkPeriod(definition, date) !== chunk.period) {
      throw new RangeError(`"${chunk.period}" is not the period of ${date}`);
    }
  }
  return { ...chunk, definition };
};

/** The inverse of `serializeContents`. Throws if a line is malformed. */
export const parseContents = async (
  lines: string[],
): Promise<BackupContents> => {
  const yieldIfDue = createYielder();
  const [manifestLine = '', ...chunkLines] = lines;
  const manifest = manifestSchema.parse(JSON.parse(manifestLine));
  const chunks: BackupChunk[] = [];
  for (const line of chunkLines) {
    chunks.push(parseChunkLine(line));
    await yieldIfDue();
  }
  return { ...manifest, chunks };
};
