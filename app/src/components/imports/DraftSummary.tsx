import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@sonnensoll/core/math';
import type { ImportedYields } from '@sonnensoll/core/yieldFiles';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Card, Column, Fill, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { mergeRanges } from '@/utils/mergeRanges';

import { describeRange } from './importTexts';
import { PeriodBars } from './PeriodBars';
import type { DraftReview } from './reviewDrafts';

export interface DraftSummaryProps {
  review: DraftReview;
  yields: ImportedYields;
}

/** The total, the period, and what is new, known or left out. */
export const DraftSummary: FC<DraftSummaryProps> = ({
  review: { periods, effect },
  yields: { importedKwh, skipped },
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const range = mergeRanges(periods);
  const { empty, unreadable, conflicting } = skipped.rowCounts;
  const invalidCount =
    unreadable +
    conflicting +
    skipped.impossiblePeriodCount +
    skipped.counterBreakCount;
  const facts = [
    ['new', 'plus', effect.newDayCount],
    ['replaced', 'refresh', effect.replacedDayCount],
    ['overlapping', 'info', effect.overlappingDayCount],
    ['identical', 'check', effect.identicalDayCount],
    ['partial', 'clock-outline', skipped.partialPeriods.length],
    ['invalid', 'close', invalidCount],
    ['empty', 'close', empty],
  ] as const;
  const partialEnergy = formatter.formatKwh(
    sumBy(skipped.partialPeriods, ({ kwh }) => kwh),
  );

  return (
    <Card>
      <Column $gap={0} {...LIVE_REGION_PROPS}>
        <AppText variant="headlineMedium">
          {formatter.formatKwh(importedKwh)}
        </AppText>
        {range && (
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {describeRange(range, formatter)}
          </AppText>
        )}
      </Column>
      {range && periods.length > 1 && (
        <PeriodBars periods={periods} {...range} />
      )}
      {facts
        .filter(([, , count]) => count > 0)
        .map(([name, icon, count]) => (
          <Row key={name}>
            <Icon name={icon} size={20} />
            <Fill>
              <AppText>
                {t(`imports.facts.${name}`, {
                  count,
                  number: formatter.formatNumber(count),
                  energy: partialEnergy,
                })}
              </AppText>
            </Fill>
          </Row>
        ))}
      {effect.replacedDayCount > 0 && (
        <AppText color="onSurfaceVariant">{t('imports.conflict.hint')}</AppText>
      )}
    </Card>
  );
};
