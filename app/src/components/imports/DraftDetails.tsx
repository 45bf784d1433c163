import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';

import type { DraftEdit } from './draftEdits';
import { DraftSummary } from './DraftSummary';
import { describeFileProblem } from './importTexts';
import { MappingSection } from './MappingSection';
import { QuestionCard } from './QuestionCard';
import type { DraftReview } from './reviewDrafts';
import type { ImportDrafts } from './useImportDrafts';

export interface DraftDetailsProps {
  review: DraftReview;
  onEdit: ImportDrafts['editDraft'];
}

/** One file's error, or its question or result beside its mapping. */
export const DraftDetails: FC<DraftDetailsProps> = ({ review, onEdit }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, status } = review;
  if (draft.problem) {
    return (
      <NoticeCard
        tone="error"
        icon="alert-octagon"
        title={t('imports.status.failed')}
        message={describeFileProblem(draft.problem, formatter)}
      />
    );
  }
  const { questions, yields } = draft.preview;
  const applyEdit = (edit: DraftEdit): void => void onEdit(draft, edit);

  return (
    <Columns
      start={
        <>
          {(status === 'duplicate' || status === 'empty') && (
            <NoticeCard
              tone="info"
              icon="info"
              title={t(`imports.status.${status}`)}
              message={t(`imports.statusMessages.${status}`)}
            />
          )}
          {questions[0] ? (
            <QuestionCard
              draft={draft}
              question={questions[0]}
              onEdit={applyEdit}
            />
          ) : (
            yields && <DraftSummary review={review} yields={yields} />
          )}
        </>
      }
      end={<MappingSection draft={draft} onEdit={applyEdit} />}
    />
  );
};
