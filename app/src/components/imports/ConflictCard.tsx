import type { FC } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileYields } from '@sonnensoll/core/yieldFiles';
import { sumInverterFiles } from '@sonnensoll/core/yieldFiles';

import { RadioList } from '@/components/forms/RadioList';
import { AppText } from '@/components/styled/AppText';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Card, Column } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';

import { describeSpans } from './importTexts';
import type { ConflictRule } from './reviewDrafts';

export interface ConflictCardProps {
  files: readonly FileYields[];
  rule: ConflictRule | undefined;
  onChange: (rule: ConflictRule) => void;
}

const CONFLICT_RULES: ConflictRule[] = ['sum', 'maximum'];

/** Asks whether files with different yields for the same days are to be added. */
export const ConflictCard: FC<ConflictCardProps> = ({
  files,
  rule,
  onChange,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { periods, omittedDayCount } = useMemo(
    () => sumInverterFiles(files),
    [files],
  );
  return (
    <Card $color="primaryContainer">
      <Column $gap={0.5} {...LIVE_REGION_PROPS}>
        <AppText role="heading" variant="titleLarge" color="onPrimaryContainer">
          {t('imports.conflict.title')}
        </AppText>
        <AppText color="onPrimaryContainer">
          {t('imports.conflict.message')}
        </AppText>
      </Column>
      <RadioList
        label={t('imports.conflict.title')}
        options={CONFLICT_RULES.map(value => ({
          value,
          label: t(`imports.conflict.${value}.label`),
          description: t(`imports.conflict.${value}.description`),
        }))}
        value={rule}
        onChange={onChange}
      />
      {rule === 'sum' && (
        <Column $gap={0.5} {...LIVE_REGION_PROPS}>
          <AppText variant="titleMedium" color="onPrimaryContainer">
            {t('imports.conflict.total', {
              summary: describeSpans(periods, formatter),
            })}
          </AppText>
          {omittedDayCount > 0 && (
            <AppText color="onPrimaryContainer">
              {t('imports.conflict.omitted', {
                count: omittedDayCount,
                number: formatter.formatNumber(omittedDayCount),
              })}
            </AppText>
          )}
        </Column>
      )}
    </Card>
  );
};
