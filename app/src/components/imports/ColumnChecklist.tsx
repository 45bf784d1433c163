import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { YieldColumn } from '@sonnensoll/core/yieldFiles';

import { OptionRow } from '@/components/forms/OptionRow';
import { Column } from '@/components/styled/primitives';

import { describeColumn } from './importTexts';

export interface ColumnChecklistProps {
  columns: YieldColumn[];
  selectedIds: number[];
  onChange: (selectedIds: number[]) => void;
}

export const ColumnChecklist: FC<ColumnChecklistProps> = ({
  columns,
  selectedIds,
  onChange,
}) => {
  const { t } = useTranslation();
  return (
    <Column $gap={0.5} role="group" aria-label={t('imports.mapping.columnIds')}>
      {columns.map(column => {
        const isChecked = selectedIds.includes(column.id);
        const otherIds = selectedIds.filter(id => id !== column.id);
        return (
          <OptionRow
            key={column.id}
            role="checkbox"
            label={describeColumn(column)}
            description={column.sampleValues.join(' · ')}
            isChecked={isChecked}
            onPress={() =>
              onChange(isChecked ? otherIds : [...otherIds, column.id])
            }
          />
        );
      })}
    </Column>
  );
};
