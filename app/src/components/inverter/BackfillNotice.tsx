import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, countDaysBetween } from '@sonnensoll/core/calendar';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useInverterState } from '@/hooks/useInverterState';
import { useToday } from '@/hooks/useToday';

/** Reading yesterday and today again is routine, and needs no notice. */
const ROUTINE_DAY_COUNT = 2;

export interface BackfillNoticeProps {
  systemId: string;
}

/** No device tells how long its log is, so progress is a date, not a share. */
export const BackfillNotice: FC<BackfillNoticeProps> = ({ systemId }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { status, logJobs } = useInverterState(systemId);
  const job = logJobs.find(
    ({ oldestDate }) =>
      !oldestDate || countDaysBetween(oldestDate, today) > ROUTINE_DAY_COUNT,
  );
  if (!job || status !== 'connected') {
    return null;
  }
  return (
    <NoticeCard
      tone="info"
      icon="download"
      title={t('inverter.backfill.title')}
      message={
        job.cursor.date < today
          ? t('inverter.backfill.progress', {
              date: formatDate(addDays(job.cursor.date, 1)),
            })
          : t('inverter.backfill.starting')
      }
    />
  );
};
