import type { IsoDate } from '@sonnensoll/core/calendar';
import { getYear } from '@sonnensoll/core/calendar';

import { getOrCreate } from '@/utils/getOrCreate';

import type { JsonSource } from './readJson';
import { readJson } from './readJson';
import { replayRedoLog, runWithRedoLog } from './redoLog';
import type { Chunk, SeriesDefinition } from './Series';
import { getChunkPeriod, Series } from './Series';

/** Returns the same `Series` object until that series changes. */
export type ReadSeries = <Value>(
  definition: SeriesDefinition<Value>,
  ownerId: string,
) => Series<Value>;

const KEY_PREFIX = 'series/';

const getSeriesKey = (
  { name }: SeriesDefinition<unknown>,
  ownerId: string,
): string => `${KEY_PREFIX}${name}/${ownerId}/`;

/** Returns null for an empty chunk, which is not stored. */
const serializeChunk = (chunk: Chunk): string | null => {
  const text = JSON.stringify(chunk);
  return text === '{}' ? null : text;
};

const validateChunk = (json: unknown): Chunk => {
  if (
    typeof json !== 'object' ||
    json === null ||
    Array.isArray(json) ||
    !Object.values(json).every(Array.isArray)
  ) {
    throw new TypeError('chunk is not an object of arrays');
  }
  return json as Chunk;
};

/**
 * Stores dated series in chunks at `series/<name>/<ownerId>/<period>`, so that
 * a write touches only the periods it changes. Every row must be an array.
 */
export class SeriesStore {
  private readonly periodsBySeriesKey = new Map<string, Set<string>>();
  private readonly seriesBySeriesKey = new Map<string, Series<unknown>>();
  private readonly chunksByKey = new Map<string, Chunk>();
  private readonly revisionsByYear = new Map<number, number>();
  private readonly listeners = new Set<
    (definition: SeriesDefinition<unknown>) => void
  >();
  private snapshot = this.createSnapshot();

  constructor(private readonly source: JsonSource) {
    replayRedoLog(source);
    for (const key of source.keyValueStore.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) {
        const periodIndex = key.lastIndexOf('/') + 1;
        this.getPeriods(key.slice(0, periodIndex)).add(key.slice(periodIndex));
      }
    }
  }

  /** Returns a reader whose identity changes with every write, for React. */
  getSnapshot = (): ReadSeries => this.snapshot;

  subscribe = (
    listener: (definition: SeriesDefinition<unknown>) => void,
  ): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  read<Value>(
    definition: SeriesDefinition<Value>,
    ownerId: string,
  ): Series<Value> {
    const seriesKey = getSeriesKey(definition, ownerId);
    return getOrCreate(
      this.seriesBySeriesKey,
      seriesKey,
      () =>
        new Series(definition, this.listPeriods(definition, ownerId), period =>
          this.loadChunk(seriesKey, period),
        ),
    ) as Series<Value>;
  }

  /**
   * Sets each date's value, or deletes it where the value is undefined. Chunks
   * are written in the order of their first entry. Throws if storage is full.
   */
  write<Value>(
    definition: SeriesDefinition<Value>,
    ownerId: string,
    entries: Iterable<readonly [IsoDate, Value | undefined]>,
  ): void {
    const chunksByPeriod = this.buildChunks(definition, ownerId, entries);
    for (const [period, chunk] of chunksByPeriod) {
      this.saveChunk(definition, ownerId, period, chunk);
    }
  }

  /** Like `write`, but the next start completes it after a kill between chunks. */
  writeAtomically<Value>(
    definition: SeriesDefinition<Value>,
    ownerId: string,
    entries: readonly (readonly [IsoDate, Value | undefined])[],
  ): void {
    const { keyValueStore } = this.source;
    const chunksByPeriod = this.buildChunks(definition, ownerId, entries);
    const redoEntries = [...chunksByPeriod].map(([period, chunk]) => {
      const key = getSeriesKey(definition, ownerId) + period;
      const oldText = keyValueStore.getString(key) ?? null;
      return { key, oldText, newText: serializeChunk(chunk) };
    });
    const writeEntries = (): void => this.write(definition, ownerId, entries);
    if (redoEntries.length > 1) {
      runWithRedoLog(keyValueStore, redoEntries, writeEntries);
    } else {
      writeEntries();
    }
  }

  /** Returns the chunks that `entries` change, by period, without storing them. */
  private buildChunks<Value>(
    definition: SeriesDefinition<Value>,
    ownerId: string,
    entries: Iterable<readonly [IsoDate, Value | undefined]>,
  ): Map<string, Chunk> {
    const seriesKey = getSeriesKey(definition, ownerId);
    const chunksByPeriod = new Map<string, Record<string, unknown>>();
    for (const [date, value] of entries) {
      const period = getChunkPeriod(definition, date);
      const chunk = getOrCreate(chunksByPeriod, period, () => ({
        ...this.loadChunk(seriesKey, period),
      }));
      chunk[date.slice(period.length)] =
        value === undefined ? undefined : definition.encode(value);
    }
    return chunksByPeriod;
  }

  remove(definition: SeriesDefinition<unknown>, ownerId: string): void {
    for (const period of this.listPeriods(definition, ownerId)) {
      this.saveChunk(definition, ownerId, period, {});
    }
  }

  /** Lists the periods that have a chunk, without those found damaged. */
  listPeriods(
    definition: SeriesDefinition<unknown>,
    ownerId: string,
  ): string[] {
    return [...this.getPeriods(getSeriesKey(definition, ownerId))].sort();
  }

  /** Counts the writes since start-up to dates in `year`, over all series. */
  getYearRevision(year: number): number {
    return this.revisionsByYear.get(year) ?? 0;
  }

  /** Reads a chunk without caching it, for a pass over all of a series. */
  readChunk(
    definition: SeriesDefinition<unknown>,
    ownerId: string,
    period: string,
  ): Chunk {
    return this.parseChunk(getSeriesKey(definition, ownerId), period);
  }

  private createSnapshot(): ReadSeries {
    return (definition, ownerId) => this.read(definition, ownerId);
  }

  private getPeriods(seriesKey: string): Set<string> {
    return getOrCreate(this.periodsBySeriesKey, seriesKey, () => new Set());
  }

  private loadChunk(seriesKey: string, period: string): Chunk {
    return getOrCreate(this.chunksByKey, seriesKey + period, () =>
      this.parseChunk(seriesKey, period),
    );
  }

  private parseChunk(seriesKey: string, period: string): Chunk {
    const chunk = readJson(this.source, seriesKey + period, validateChunk);
    if (!chunk) {
      this.getPeriods(seriesKey).delete(period);
    }
    return chunk ?? {};
  }

  /** Replaces a whole chunk. Throws if storage is full. */
  saveChunk(
    definition: SeriesDefinition<unknown>,
    ownerId: string,
    period: string,
    chunk: Chunk,
  ): void {
    const { keyValueStore } = this.source;
    const seriesKey = getSeriesKey(definition, ownerId);
    const key = seriesKey + period;
    const text = serializeChunk(chunk);
    if (text === (keyValueStore.getString(key) ?? null)) {
      return;
    }
    if (text === null) {
      keyValueStore.remove(key);
      this.getPeriods(seriesKey).delete(period);
    } else {
      keyValueStore.set(key, text);
      this.getPeriods(seriesKey).add(period);
    }
    const year = getYear(period);
    this.revisionsByYear.set(year, this.getYearRevision(year) + 1);
    this.chunksByKey.delete(key);
    this.seriesBySeriesKey.delete(seriesKey);
    this.snapshot = this.createSnapshot();
    this.listeners.forEach(listener => listener(definition));
  }
}
