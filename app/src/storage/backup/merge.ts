import type { IsoDate } from '@sonnensoll/core/calendar';

import type { Preferences } from '@/slices/preferences';
import { DEFAULT_PREFERENCES } from '@/slices/preferences';
import type { Chunk } from '@/storage/Series';

import type { BackupChunk } from './contents';

interface ChunkMerge {
  rows: Chunk;
  /** Dates that gain data from the backup. */
  addedDates: IsoDate[];
  /** Dates whose local row stays, although the backup's differs. */
  keptDates: IsoDate[];
}

/** Compares by serialization, so objects must have the same key order. */
export const isSameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

export const mergeChunk = (
  localRows: Chunk,
  { definition, period, rows: restoredRows }: BackupChunk,
): ChunkMerge => {
  const mergeRow = (
    localRow: unknown,
    restoredRow: unknown,
    date: IsoDate,
  ): unknown =>
    definition.merge
      ? definition.encode(
          definition.merge(
            definition.decode(localRow, date),
            definition.decode(restoredRow, date),
          ),
        )
      : localRow;

  const rows = { ...restoredRows, ...localRows };
  const addedDates: IsoDate[] = [];
  const keptDates: IsoDate[] = [];
  for (const [dateSuffix, restoredRow] of Object.entries(restoredRows)) {
    const date = period + dateSuffix;
    const localRow = localRows[dateSuffix];
    if (localRow === undefined) {
      addedDates.push(date);
    } else if (!isSameJson(localRow, restoredRow)) {
      const mergedRow = mergeRow(localRow, restoredRow, date);
      if (isSameJson(mergedRow, localRow)) {
        keptDates.push(date);
      } else {
        rows[dateSuffix] = mergedRow;
        addedDates.push(date);
      }
    }
  }
  return { rows, addedDates, keptDates };
};

/** Takes each field from `restored`, unless the owner has changed it locally. */
const fillDefaults = <Fields extends object>(
  local: Fields,
  restored: Partial<Fields>,
  defaults: Fields,
): Fields => {
  const merged = { ...local };
  for (const key of Object.keys(restored) as (keyof Fields)[]) {
    if (isSameJson(local[key], defaults[key])) {
      merged[key] = restored[key] ?? local[key];
    }
  }
  return merged;
};

export const mergePreferences = (
  local: Preferences,
  restored: Partial<Preferences>,
): Preferences => ({
  ...fillDefaults(local, restored, DEFAULT_PREFERENCES),
  tariffs: fillDefaults(
    local.tariffs,
    restored.tariffs ?? {},
    DEFAULT_PREFERENCES.tariffs,
  ),
});
