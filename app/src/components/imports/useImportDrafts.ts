import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';
import type { ProgressCallback } from '@sonnensoll/core/yieldFiles';

import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { getKnownYields } from '@/selectors/knownYields';
import type { YieldImport } from '@/storage/series/yieldImports';
import { importYields } from '@/tasks/yieldImports';
import { logger } from '@/utils/logger';
import { showToast, trySave } from '@/utils/toast';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { DraftEdit } from './draftEdits';
import { editDrafts } from './draftEdits';
import type { ImportDraft, ParsedDraft } from './importDrafts';
import { openDrafts } from './importDrafts';
import type { ConflictRule, DraftReview } from './reviewDrafts';
import { listFilesToStore, reviewDrafts } from './reviewDrafts';

export interface ImportDrafts {
  reviews: DraftReview[];
  /** The completed fraction of the running operation, if there is one. */
  progress: number | undefined;
  /** The files imported from the current selection. */
  newImports: YieldImport[];
  conflictRule: ConflictRule | undefined;
  canImport: boolean;
  setConflictRule: (rule: ConflictRule) => void;
  pickFiles: () => Promise<void>;
  editDraft: (draft: ParsedDraft, edit: DraftEdit) => Promise<void>;
  removeDraft: (draft: ImportDraft) => void;
  discardDrafts: () => void;
  importReadyDrafts: () => Promise<void>;
}

/** Keeps picked files in component state, because they are too large for Redux. */
export const useImportDrafts = (system: PvSystem): ImportDrafts => {
  const { t } = useTranslation();
  const { services, series, store } = useRuntime();
  const context = { kwp: system.kwp, today: useToday() };
  const [drafts, setDrafts] = useState<ImportDraft[]>([]);
  const [progress, setProgress] = useState<number>();
  const [newImports, setNewImports] = useState<YieldImport[]>([]);
  const [conflictRule, setConflictRule] = useState<ConflictRule>();
  const reviews = useMemo(
    () => reviewDrafts(drafts, getKnownYields(series.getSnapshot(), system)),
    [drafts, series, system],
  );
  const filesToStore = useMemo(
    () => listFilesToStore(reviews, conflictRule),
    [reviews, conflictRule],
  );

  const reportProgress: ProgressCallback = fraction => {
    setProgress(fraction);
    return yieldToEventLoop();
  };

  const runWithProgress = async (
    operation: () => Promise<unknown>,
  ): Promise<void> => {
    if (progress !== undefined) {
      return;
    }
    try {
      await reportProgress(0);
      await operation();
    } catch (error) {
      logger.error('import operation failed', error);
      showToast(t('imports.operationFailed'));
    } finally {
      setProgress(undefined);
    }
  };

  const pickFiles = async (): Promise<void> => {
    const pickedFiles = await services.files
      .pickFiles({ allowsMultiple: true })
      .catch(() => showToast(t('imports.operationFailed')));
    if (pickedFiles?.length) {
      setNewImports([]);
      setConflictRule(undefined);
      await runWithProgress(async () =>
        setDrafts(await openDrafts(pickedFiles, context, reportProgress)),
      );
    }
  };

  const storeReadyDrafts = (): void => {
    const records = store.dispatch(importYields(system, filesToStore));
    if (records.length === 0) {
      showToast(t('imports.status.duplicate'));
    }
    setNewImports(records);
    setDrafts([]);
  };

  return {
    reviews,
    progress,
    newImports,
    conflictRule,
    canImport: filesToStore.length > 0,
    setConflictRule,
    pickFiles,
    editDraft: (edited, edit) =>
      runWithProgress(async () =>
        setDrafts(
          await editDrafts(drafts, { edited, edit }, context, reportProgress),
        ),
      ),
    removeDraft: removed =>
      setDrafts(drafts.filter(draft => draft !== removed)),
    discardDrafts: () => setDrafts([]),
    importReadyDrafts: () => runWithProgress(() => trySave(storeReadyDrafts)),
  };
};
