import type { PvSystem } from '@sonnensoll/core/system';

import type { DraftEdit } from '@/components/imports/draftEdits';
import { editDrafts } from '@/components/imports/draftEdits';
import type {
  ImportDraft,
  ParsedDraft,
} from '@/components/imports/importDrafts';
import { openDrafts } from '@/components/imports/importDrafts';
import type {
  ConflictRule,
  DraftReview,
} from '@/components/imports/reviewDrafts';
import {
  listFilesToStore,
  reviewDrafts,
} from '@/components/imports/reviewDrafts';
import type { AppRuntime } from '@/runtime';
import { getRuntime } from '@/runtime';
import { getKnownYields } from '@/selectors/knownYields';
import { systemSaved } from '@/slices/systems';
import type { YieldImport } from '@/storage/series/yieldImports';
import { importYields } from '@/tasks/yieldImports';
import type { PickedFile } from '@/types/services';
import type { KeyValueStore } from '@/types/storage';

import { createFakeServices } from '../fakes/fakeServices';

export const IMPORT_DATE = '2026-09-10';

interface ImportEnvironment extends AppRuntime {
  openFiles: (...files: PickedFile[]) => Promise<ImportDraft[]>;
  editFirstDraft: (
    drafts: ImportDraft[],
    edit: DraftEdit,
  ) => Promise<ImportDraft[]>;
  getReviews: (drafts: ImportDraft[]) => DraftReview[];
  storeDrafts: (
    drafts: ImportDraft[],
    conflictRule?: ConflictRule,
  ) => YieldImport[];
}

export const createPickedFile = (
  fileName: string,
  content: string,
): PickedFile => ({
  fileName,
  sizeBytes: content.length,
  readBytes: () => Promise.resolve(new TextEncoder().encode(content)),
});

/** Runs the steps of the import screen without the screen. */
export const createImportEnvironment = async (
  system: PvSystem,
  keyValueStore?: KeyValueStore,
): Promise<ImportEnvironment> => {
  const clock = { now: (): number => Date.parse(`${IMPORT_DATE}T10:00Z`) };
  const runtime = await getRuntime(createFakeServices(clock, keyValueStore));
  runtime.store.dispatch(systemSaved(system));
  await runtime.flushState();
  const context = { kwp: system.kwp, today: IMPORT_DATE };
  const ignoreProgress = (): Promise<void> => Promise.resolve();
  const getReviews = (drafts: ImportDraft[]): DraftReview[] =>
    reviewDrafts(drafts, getKnownYields(runtime.series.getSnapshot(), system));
  return {
    ...runtime,
    openFiles: (...files) => openDrafts(files, context, ignoreProgress),
    editFirstDraft: (drafts, edit) =>
      editDrafts(
        drafts,
        { edited: drafts[0] as ParsedDraft, edit },
        context,
        ignoreProgress,
      ),
    getReviews,
    storeDrafts: (drafts, conflictRule) =>
      runtime.store.dispatch(
        importYields(
          system,
          listFilesToStore(getReviews(drafts), conflictRule),
        ),
      ),
  };
};
