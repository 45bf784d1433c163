import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { YieldQuestion } from '@sonnensoll/core/yieldFiles';

import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { Column } from '@/components/styled/primitives';

import { ColumnChecklist } from './ColumnChecklist';
import type { DraftEdit } from './draftEdits';
import type { ParsedDraft } from './importDrafts';
import { describeOption } from './mappingOptions';

export interface QuestionAnswersProps {
  draft: ParsedDraft;
  question: YieldQuestion;
  onEdit: (edit: DraftEdit) => unknown;
}

/** Nothing is preselected, so that every answer is the owner's own. */
export const QuestionAnswers: FC<QuestionAnswersProps> = ({
  draft,
  question,
  onEdit,
}) => {
  const { t } = useTranslation();
  const [columnIds, setColumnIds] = useState<number[]>([]);

  if ('options' in question) {
    return (
      <Column $gap={0.5}>
        {question.options
          .map(describeOption)
          .map(({ value, label, description }) => (
            <ListRow
              key={value}
              title={label}
              description={description}
              onPress={() => onEdit({ choices: { [question.code]: value } })}
            />
          ))}
      </Column>
    );
  }
  if ('labels' in question) {
    return (
      <>
        <ColumnChecklist
          columns={draft.file.columns}
          selectedIds={columnIds}
          onChange={setColumnIds}
        />
        <AppButton
          label={t(`imports.questions.${question.code}.confirm`)}
          isDisabled={columnIds.length === 0}
          onPress={() => onEdit({ choices: { columnIds } })}
        />
      </>
    );
  }
  const confirmQuestion = (): unknown =>
    onEdit({ confirmedCode: question.code });
  if ('remainingRange' in question) {
    return (
      <Column $gap={0.5}>
        <ListRow
          title={t('imports.boundary.omit')}
          description={t('imports.boundary.omitDescription')}
          onPress={() => onEdit({ range: question.remainingRange })}
        />
        <ListRow
          title={t('imports.boundary.keep')}
          description={t('imports.boundary.keepDescription')}
          onPress={confirmQuestion}
        />
      </Column>
    );
  }
  return (
    <AppButton
      label={t(`imports.questions.${question.code}.confirm`)}
      onPress={confirmQuestion}
    />
  );
};
