import type {
  FileYields,
  ImportedPeriod,
  ImportEffect,
  KnownYields,
} from '@sonnensoll/core/yieldFiles';
import {
  compareImports,
  hasChanges,
  hasConflictingPeriods,
  listImportedPeriods,
  removeLowerValues,
  sumInverterFiles,
} from '@sonnensoll/core/yieldFiles';

import type { ImportDraft } from './importDrafts';

export type DraftStatus =
  'failed' | 'question' | 'empty' | 'duplicate' | 'ready';

/** What counts where picked files state different yields for one period. */
export type ConflictRule = 'sum' | 'maximum';

export interface DraftReview {
  draft: ImportDraft;
  fileName: string;
  status: DraftStatus;
  /** Empty while a question is open. */
  periods: ImportedPeriod[];
  effect: ImportEffect;
}

const listStorablePeriods = (draft: ImportDraft): ImportedPeriod[] =>
  !draft.problem && draft.preview.yields && draft.preview.questions.length === 0
    ? listImportedPeriods(draft.preview.yields)
    : [];

const getStatus = ({
  draft,
  periods,
  effect,
}: Omit<DraftReview, 'status'>): DraftStatus => {
  if (draft.problem) {
    return 'failed';
  }
  if (draft.preview.questions.length > 0) {
    return 'question';
  }
  if (periods.length === 0) {
    return 'empty';
  }
  return hasChanges(effect) ? 'ready' : 'duplicate';
};

/** Says what importing `drafts` in this order would do. */
export const reviewDrafts = (
  drafts: readonly ImportDraft[],
  known: KnownYields,
): DraftReview[] => {
  const files = drafts.map(draft => ({
    draft,
    fileName: draft.fileName,
    periods: listStorablePeriods(draft),
  }));
  // Conflicting files do not replace each other: a ConflictRule combines them.
  const reviews = hasConflictingPeriods(files)
    ? files.flatMap(file => compareImports([file], known))
    : compareImports(files, known);
  return reviews.map(review => ({ ...review, status: getStatus(review) }));
};

/**
 * Returns no file while any question is open: a file that is stored later would
 * replace the others instead of being added to them.
 */
export const listFilesToStore = (
  reviews: readonly DraftReview[],
  conflictRule: ConflictRule | undefined,
): FileYields[] => {
  if (reviews.some(({ status }) => status === 'question')) {
    return [];
  }
  if (!hasConflictingPeriods(reviews)) {
    return reviews.filter(({ status }) => status === 'ready');
  }
  if (conflictRule === undefined) {
    return [];
  }
  const files =
    conflictRule === 'sum'
      ? [sumInverterFiles(reviews)]
      : removeLowerValues(reviews);
  return files.filter(({ periods }) => periods.length > 0);
};
