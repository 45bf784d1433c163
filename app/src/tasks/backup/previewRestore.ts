import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';
import { MAX_SYSTEM_COUNT, pvSystemSchema } from '@sonnensoll/core/system';

import { selectSystem, selectSystems } from '@/selectors/state';
import { preferencesSchema } from '@/slices/preferences';
import { BackupError } from '@/storage/backup/BackupError';
import type { BackupChunk, BackupContents } from '@/storage/backup/contents';
import {
  isSameJson,
  mergeChunk,
  mergePreferences,
} from '@/storage/backup/merge';
import type { Task } from '@/store';
import { createYielder } from '@/utils/createYielder';

export interface SystemPreview {
  /** The system as it will be after the restore. */
  system: PvSystem;
  isNew: boolean;
  /** The phone's setup stays, although the backup's differs. */
  hasDifferentSetup: boolean;
  addedDayCount: number;
  addedRange: DateRange | undefined;
  /** Days on which the phone's value stays, although the backup's differs. */
  keptDayCount: number;
}

export interface RestorePreview {
  systems: SystemPreview[];
  /** Systems that only the phone has. */
  localSystems: PvSystem[];
  addsPreferences: boolean;
  hasDifferentPreferences: boolean;
}

const previewSystem =
  (
    restoredSystem: PvSystem,
    chunks: BackupChunk[],
    yieldIfDue: () => Promise<void>,
  ): Task<Promise<SystemPreview>> =>
  async (_dispatch, getState, { series }) => {
    const { id } = restoredSystem;
    const addedDates = new Set<IsoDate>();
    const keptDates = new Set<IsoDate>();
    for (const chunk of chunks.filter(({ systemId }) => systemId === id)) {
      const localRows = series.readChunk(chunk.definition, id, chunk.period);
      const merge = mergeChunk(localRows, chunk);
      merge.addedDates.forEach(date => addedDates.add(date));
      merge.keptDates.forEach(date => keptDates.add(date));
      await yieldIfDue();
    }
    const sortedDates = [...addedDates].sort();
    const [from, to] = [sortedDates[0], sortedDates.at(-1)];
    const localSystem = selectSystem(getState(), id);
    return {
      system: localSystem ?? restoredSystem,
      isNew: !localSystem,
      // Parsing gives both sides the same key order.
      hasDifferentSetup:
        localSystem !== undefined &&
        !isSameJson(pvSystemSchema.parse(localSystem), restoredSystem),
      addedDayCount: addedDates.size,
      addedRange: from && to ? { from, to } : undefined,
      keptDayCount: keptDates.size,
    };
  };

/** Describes what restoring `contents` would do. Writes nothing. */
export const previewRestore =
  (contents: BackupContents): Task<Promise<RestorePreview>> =>
  async (dispatch, getState) => {
    const localSystems = selectSystems(getState()).filter(
      system => !contents.systems.some(({ id }) => id === system.id),
    );
    const systemCount = localSystems.length + contents.systems.length;
    if (systemCount > MAX_SYSTEM_COUNT) {
      throw new BackupError(
        'tooManySystems',
        `${systemCount} systems exceed the limit of ${MAX_SYSTEM_COUNT}`,
      );
    }

    const yieldIfDue = createYielder();
    const systems: SystemPreview[] = [];
    for (const system of contents.systems) {
      systems.push(
        await dispatch(previewSystem(system, contents.chunks, yieldIfDue)),
      );
    }

    const localPreferences = preferencesSchema.parse(getState().preferences);
    const preferences = mergePreferences(
      localPreferences,
      contents.preferences,
    );
    return {
      systems,
      localSystems,
      addsPreferences: !isSameJson(preferences, localPreferences),
      hasDifferentPreferences: !isSameJson(preferences, {
        ...preferences,
        ...contents.preferences,
      }),
    };
  };
