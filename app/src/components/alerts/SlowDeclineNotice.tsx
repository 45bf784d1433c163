import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@sonnensoll/core/alerts';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { getSlowDecline } from '@/selectors/activeAlerts';
import type { SystemHistory } from '@/selectors/systemHistory';

export interface SlowDeclineNoticeProps {
  history: SystemHistory;
  alerts: Alert[];
  showsName: boolean;
}

export const SlowDeclineNotice: FC<SlowDeclineNoticeProps> = ({
  history,
  alerts,
  showsName,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const today = useToday();
  const decline =
    history.hasRecordedDays && getSlowDecline(history, alerts, today);
  const namePrefix = showsName ? `${history.system.name}: ` : '';
  return (
    decline && (
      <NoticeCard
        tone="info"
        icon="leaf"
        title={namePrefix + t('alerts.slowDecline.title')}
        message={t('alerts.slowDecline.message', {
          date: formatDate(decline.from),
          recent: formatPercent(100 * decline.recentRatio),
          baseline: formatPercent(100 * decline.baselineRatio),
        })}
      />
    )
  );
};
