import type {
  ImportedPeriod,
  ImportEffect,
  KnownYields,
} from '@sonnensoll/core/yieldFiles';
import {
  compareImports,
  hasChanges,
  listImportedPeriods,
} from '@sonnensoll/core/yieldFiles';

import type { ImportDraft } from './importDrafts';

export type DraftStatus =
  'failed' | 'question' | 'empty' | 'duplicate' | 'ready';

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
): DraftReview[] =>
  compareImports(
    drafts.map(draft => ({
      draft,
      fileName: draft.fileName,
      periods: listStorablePeriods(draft),
    })),
    known,
  ).map(review => ({ ...review, status: getStatus(review) }));
