import type { FC } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { hasConflictingPeriods } from '@sonnensoll/core/yieldFiles';

import type { IconName } from '@/components/icons/iconPaths';
import { ListRow } from '@/components/styled/ListRow';
import { Column } from '@/components/styled/primitives';
import { RowSeparator } from '@/components/styled/RowSeparator';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/dimensions';
import type { ColorName } from '@/theme/palettes';

import { ConflictCard } from './ConflictCard';
import { describeFileProblem, describeSpans } from './importTexts';
import { QuestionCard } from './QuestionCard';
import type { DraftReview, DraftStatus } from './reviewDrafts';
import type { ImportDrafts } from './useImportDrafts';

export interface DraftListProps {
  drafts: ImportDrafts;
  onSelect: (draftId: number) => void;
}

const STATUS_ICONS: Record<
  DraftStatus,
  { icon: IconName; iconColor: ColorName }
> = {
  failed: { icon: 'alert-octagon', iconColor: 'error' },
  question: { icon: 'help', iconColor: 'primary' },
  empty: { icon: 'info', iconColor: 'onSurfaceVariant' },
  duplicate: { icon: 'info', iconColor: 'onSurfaceVariant' },
  ready: { icon: 'check-circle', iconColor: 'success' },
};

/** Several picked files, beneath the first open question among them. */
export const DraftList: FC<DraftListProps> = ({
  drafts: { reviews, editDraft, conflictRule, setConflictRule },
  onSelect,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [pending] = reviews.flatMap(({ draft }) =>
    draft.problem
      ? []
      : draft.preview.questions.map(question => ({ draft, question })),
  );
  const hasConflict = useMemo(() => hasConflictingPeriods(reviews), [reviews]);

  const describeReview = (review: DraftReview): string => {
    if (review.draft.problem) {
      return describeFileProblem(review.draft.problem, formatter);
    }
    if (review.status !== 'ready') {
      return t(`imports.status.${review.status}`);
    }
    const { replacedDayCount, overlappingDayCount } = review.effect;
    return [
      describeSpans(review.periods, formatter),
      replacedDayCount > 0 && t('imports.status.replacing'),
      overlappingDayCount > 0 && t('imports.status.overlapping'),
    ]
      .filter(Boolean)
      .join('\n');
  };

  return (
    <FlashList
      data={reviews}
      keyExtractor={({ draft }) => String(draft.id)}
      // Otherwise a new question would open above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Column style={(pending !== undefined || hasConflict) && styles.header}>
          {pending && (
            <QuestionCard
              {...pending}
              showsFileName
              onEdit={edit => editDraft(pending.draft, edit)}
            />
          )}
          {!pending && hasConflict && (
            <ConflictCard
              files={reviews}
              rule={conflictRule}
              onChange={setConflictRule}
            />
          )}
        </Column>
      }
      renderItem={({ item }) => (
        <ListRow
          {...STATUS_ICONS[item.status]}
          title={item.fileName}
          description={describeReview(item)}
          onPress={() => onSelect(item.draft.id)}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: SPACING, paddingBottom: 2 * SPACING },
});
