import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Records } from '@sonnensoll/core/history';

import { TitledCard } from '@/components/styled/TitledCard';
import { ValueRow } from '@/components/styled/ValueRow';
import { useFormatter } from '@/hooks/useFormatter';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

export interface RecordsCardProps {
  records: Records;
}

const RECORD_KINDS = ['day', 'month', 'year'] as const;

export const RecordsCard: FC<RecordsCardProps> = ({ records }) => {
  const { t } = useTranslation();
  const { formatDate, formatKwh, formatMonth } = useFormatter();
  const periodNames = {
    day: records.day && formatDate(records.day.date),
    month: records.month && formatMonth(records.month.month),
    year: records.year && String(records.year.year),
  };
  return (
    <TitledCard title={t('history.records.title')}>
      {RECORD_KINDS.map(kind => (
        <ValueRow
          key={kind}
          isTotal
          label={t(`history.records.${kind}`)}
          value={records[kind] ? formatKwh(records[kind].kwh) : UNKNOWN_VALUE}
          caption={periodNames[kind] ?? t(`history.records.missing.${kind}`)}
        />
      ))}
    </TitledCard>
  );
};
