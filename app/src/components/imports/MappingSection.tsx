import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@sonnensoll/core/calendar';

import { ChoiceRow } from '@/components/forms/ChoiceRow';
import type { IconName } from '@/components/icons/iconPaths';
import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useFormatter } from '@/hooks/useFormatter';

import { ColumnRow } from './ColumnRow';
import type { DraftEdit } from './draftEdits';
import type { ParsedDraft } from './importDrafts';
import { describeRange } from './importTexts';
import type { OptionField } from './mappingOptions';
import { describeOption, listOptionValues } from './mappingOptions';
import { RangeDialog } from './RangeDialog';

export interface MappingSectionProps {
  draft: ParsedDraft;
  onEdit: (edit: DraftEdit) => void;
}

const MAIN_FIELDS: [OptionField, IconName][] = [
  ['unit', 'bolt'],
  ['kind', 'meter'],
];
const ALL_FIELDS: [OptionField, IconName][] = [
  ...MAIN_FIELDS,
  ['rowPeriod', 'clock-outline'],
  ['dateOrder', 'calendar-blank'],
  ['decimalMark', 'sliders'],
];

/** Shows how a file is read, and lets the owner change each part. */
export const MappingSection: FC<MappingSectionProps> = ({
  draft: { file, answers, preview },
  onEdit,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const { mapping, yields } = preview;
  if (!mapping.columnIds) {
    return null;
  }
  const fileRange = yields && { from: yields.first, to: yields.last };

  const applyRange = (range: DateRange): void => {
    setIsRangeOpen(false);
    onEdit({ range });
  };

  return (
    <ListSection title={t('imports.mapping.title')}>
      <ColumnRow
        columns={file.columns}
        selectedIds={mapping.columnIds}
        onChange={columnIds => onEdit({ choices: { columnIds } })}
      />
      {fileRange && (
        <ListRow
          icon="calendar"
          title={t('imports.range.title')}
          description={describeRange(answers.range ?? fileRange, formatter)}
          onPress={() => setIsRangeOpen(true)}
        />
      )}
      {(isExpanded ? ALL_FIELDS : MAIN_FIELDS)
        .filter(([field]) => mapping[field] !== undefined)
        .map(([field, icon]) => (
          <ChoiceRow
            key={field}
            icon={icon}
            label={t(`imports.mapping.${field}`)}
            options={listOptionValues(field, mapping).map(describeOption)}
            value={mapping[field]}
            onChange={value => onEdit({ choices: { [field]: value } })}
          />
        ))}
      {!isExpanded && (
        <AppButton
          mode="text"
          icon="chevron-down"
          label={t('imports.mapping.more')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isRangeOpen && fileRange && (
        <RangeDialog
          range={answers.range ?? fileRange}
          fileRange={fileRange}
          onApply={applyRange}
          onDismiss={() => setIsRangeOpen(false)}
        />
      )}
    </ListSection>
  );
};
