import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledCard } from '@/components/styled/TitledCard';
import { useFormatter } from '@/hooks/useFormatter';
import type { SystemPreview } from '@/tasks/backup/previewRestore';

import { PreviewLine } from './PreviewLine';

export const SystemPreviewCard: FC<SystemPreview> = ({
  system,
  isNew,
  hasDifferentSetup,
  addedDayCount,
  addedRange,
  keptDayCount,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatKwp, formatNumber } = useFormatter();
  const isUnchanged =
    !isNew && !hasDifferentSetup && addedDayCount + keptDayCount === 0;
  return (
    <TitledCard title={system.name} subtitle={formatKwp(system.kwp)}>
      {isNew && (
        <PreviewLine kind="added" text={t('backup.preview.newSystem')} />
      )}
      {addedRange && (
        <PreviewLine
          kind="added"
          text={t('backup.preview.addedDays', {
            count: addedDayCount,
            days: formatNumber(addedDayCount),
            from: formatDate(addedRange.from),
            to: formatDate(addedRange.to),
          })}
        />
      )}
      {keptDayCount > 0 && (
        <PreviewLine
          kind="different"
          text={t('backup.preview.keptDays', {
            count: keptDayCount,
            days: formatNumber(keptDayCount),
          })}
        />
      )}
      {hasDifferentSetup && (
        <PreviewLine kind="different" text={t('backup.preview.keptSetup')} />
      )}
      {isUnchanged && (
        <PreviewLine kind="unchanged" text={t('backup.preview.unchanged')} />
      )}
    </TitledCard>
  );
};
