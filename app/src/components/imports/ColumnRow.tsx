import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseDialog } from '@/components/modals/BaseDialog';
import { ListRow } from '@/components/styled/ListRow';

import type { ColumnChecklistProps } from './ColumnChecklist';
import { ColumnChecklist } from './ColumnChecklist';
import { describeColumn } from './importTexts';

/** Shows the yield columns, and opens a dialog to choose others. */
export const ColumnRow: FC<ColumnChecklistProps> = ({
  columns,
  selectedIds,
  onChange,
}) => {
  const { t } = useTranslation();
  const [pendingIds, setPendingIds] = useState<number[]>();
  const title = t('imports.mapping.columnIds');

  const applySelection = (columnIds: number[]): void => {
    setPendingIds(undefined);
    onChange(columnIds);
  };

  return (
    <>
      <ListRow
        icon="chart-bar"
        title={title}
        description={columns
          .filter(({ id }) => selectedIds.includes(id))
          .map(describeColumn)
          .join(' + ')}
        onPress={() => setPendingIds(selectedIds)}
      />
      {pendingIds && (
        <BaseDialog
          title={title}
          message={t('imports.questions.column.message')}
          confirm={{
            label: t('common.apply'),
            isDisabled: pendingIds.length === 0,
            onPress: () => applySelection(pendingIds),
          }}
          onDismiss={() => setPendingIds(undefined)}
        >
          <ColumnChecklist
            columns={columns}
            selectedIds={pendingIds}
            onChange={setPendingIds}
          />
        </BaseDialog>
      )}
    </>
  );
};
